import type { Store } from "@reduxjs/toolkit";
import { Mutex } from "async-mutex";
import { persistStore, REHYDRATE, type Persistor } from "redux-persist";
import { getOldestRetainedDate } from "@/src/lib/retention";
import type { WallClock } from "@/src/types/device";
import {
  clearRecords,
  deleteRecordsBefore,
  recordStartup,
  type RecordsState,
} from "../slices/recordsSlice";
import { finishRehydration } from "../slices/storageSlice";
import type { GuardedStorage } from "./guardedStorage";
import { persistedSlices } from "./persistedSlices";
import { eventRowSchemas } from "./schemas";
import { getSliceKey, isEventKeyBefore, isRecordKey } from "./storageKeys";
import { WarningLog } from "./warningLog";

/** Operations that span the Redux slices and the warning log. */
export class Persistence {
  readonly warningLog: WarningLog;
  private readonly persistor: Persistor;
  private readonly rehydration: Promise<void>;
  /** Ensures that a retried row is merged once, before the next flush and never after its deletion. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly store: Store<{ records: RecordsState }>,
    private readonly storage: GuardedStorage,
  ) {
    this.warningLog = new WarningLog(storage);
    this.persistor = persistStore(store);
    this.rehydration = new Promise((resolve) => {
      this.persistor.subscribe(() => {
        if (!this.persistor.getState().bootstrapped) return;
        store.dispatch(finishRehydration());
        resolve();
      });
    });
  }

  waitForRehydration(): Promise<void> {
    return this.rehydration;
  }

  /**
   * Retries failed reads and writes, and writes all pending changes. Never rejects: faults go to the storage slice.
   * redux-persist's own writes wait for a JS timer, which may not run in the background.
   */
  async flushWrites(): Promise<void> {
    await this.retryFailedReads();
    await Promise.all([
      this.storage.retryFailedWrites(),
      this.persistor.flush(),
      this.warningLog.flushEvents(),
    ]);
  }

  async applyRetention(clock: WallClock): Promise<void> {
    this.store.dispatch(recordStartup(clock.epochMs));
    const oldestDate = getOldestRetainedDate(
      clock,
      this.store.getState().records.clockJumpAt,
    );
    if (oldestDate === null) return;
    this.store.dispatch(deleteRecordsBefore(oldestDate));
    await this.storage.removeRows((key) => isEventKeyBefore(key, oldestDate));
  }

  /** Removes the DayRecords, the events and their backups. Rejects when the rows could not be removed. */
  async deleteAllRecords(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      this.warningLog.discardPendingEvents();
      this.store.dispatch(clearRecords());
      await this.storage.removeRows(isRecordKey);
    });
    await this.flushWrites();
  }

  private retryFailedReads(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const key of this.storage.listKeysWithFailedRead()) {
        const slice = Object.values(persistedSlices).find(
          ({ name }) => getSliceKey(name) === key,
        );
        const stored = await this.storage.readRow<object>(
          key,
          slice?.schemas ?? eventRowSchemas,
        );
        if (slice && stored) {
          this.store.dispatch({
            type: REHYDRATE,
            key: slice.name,
            payload: stored,
          });
        }
      }
    });
  }
}
