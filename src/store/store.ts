import { combineReducers, configureStore, type Store } from "@reduxjs/toolkit";
import type { MonitorState, Settings } from "@/src/types/model";
import type { ErrorReporter, KeyValueStorage } from "@/src/types/services";
import { GuardedStorage } from "./persistence/guardedStorage";
import {
  createPersistedReducer,
  persistedSlices,
} from "./persistence/persistedSlices";
import { Persistence } from "./persistence/persistence";
import type { RecordsState } from "./slices/recordsSlice";
import storageReducer, {
  setContentRepaired,
  setStorageFaults,
} from "./slices/storageSlice";

export interface RootState {
  settings: Settings;
  monitor: MonitorState;
  records: RecordsState;
  storage: ReturnType<typeof storageReducer>;
}

export type AppStore = Store<RootState>;

/** Creates the store and starts its rehydration. */
export function createAppStore(
  keyValueStorage: KeyValueStorage,
  errorReporter: ErrorReporter,
): { store: AppStore; persistence: Persistence } {
  const storage = new GuardedStorage(keyValueStorage, {
    onError: errorReporter.report,
    onFaultsChange: (faults) => store.dispatch(setStorageFaults(faults)),
    onContentRepaired: () => store.dispatch(setContentRepaired(true)),
  });
  const store: AppStore = configureStore({
    reducer: combineReducers({
      settings: createPersistedReducer(persistedSlices.settings, storage),
      monitor: createPersistedReducer(persistedSlices.monitor, storage),
      records: createPersistedReducer(persistedSlices.records, storage),
      storage: storageReducer,
    }),
    // The app has no thunks, and redux-persist's actions fail the default serializability check.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: false, serializableCheck: false }),
  });
  return { store, persistence: new Persistence(store, storage) };
}
