import type { Reducer } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";
import type { MonitorState, Settings } from "@/src/types/model";
import monitorReducer, { mergeStoredMonitor } from "../slices/monitorSlice";
import recordsReducer, {
  mergeStoredRecords,
  type RecordsState,
} from "../slices/recordsSlice";
import settingsReducer, { mergeStoredSettings } from "../slices/settingsSlice";
import type { GuardedStorage } from "./guardedStorage";
import { encodeRow, FORMAT_VERSION } from "./rowFormat";
import {
  monitorSchemas,
  recordsSchemas,
  settingsSchemas,
  type FieldSchemas,
} from "./schemas";

interface PersistedSlice<State> {
  name: string;
  reducer: Reducer<State>;
  /** Fields without a schema are not stored. */
  schemas: FieldSchemas<State>;
  mergeStored: (stored: Partial<State>, current: State) => State;
}

export const persistedSlices: {
  settings: PersistedSlice<Settings>;
  monitor: PersistedSlice<MonitorState>;
  records: PersistedSlice<RecordsState>;
} = {
  settings: {
    name: "settings",
    reducer: settingsReducer,
    schemas: settingsSchemas,
    mergeStored: mergeStoredSettings,
  },
  monitor: {
    name: "monitor",
    reducer: monitorReducer,
    schemas: monitorSchemas,
    mergeStored: mergeStoredMonitor,
  },
  records: {
    name: "records",
    reducer: recordsReducer,
    schemas: recordsSchemas,
    mergeStored: mergeStoredRecords,
  },
};

export function createPersistedReducer<State>(
  slice: PersistedSlice<State>,
  storage: GuardedStorage,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      version: FORMAT_VERSION,
      whitelist: Object.keys(slice.schemas),
      // The default timeout replaces the stored state with defaults after a read of 5 s.
      timeout: 0,
      storage: {
        getItem: async (key: string) => {
          const stored = await storage.readRow(key, slice.schemas);
          return stored && encodeRow(stored);
        },
        setItem: (key: string, text: string) => storage.writeRow(key, text),
        removeItem: (key: string) =>
          storage.removeRows((storedKey) => storedKey === key),
      },
      stateReconciler: (stored: Partial<State>, _previous, current) =>
        slice.mergeStored(stored, current),
    },
    slice.reducer,
  );
  return reducer as Reducer<State>;
}
