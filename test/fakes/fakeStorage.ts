import type { KeyValueStorage } from "@/src/types/services";
import { FaultInjector } from "./faultInjector";

const BYTES_PER_MB = 1024 * 1024;
export const MAX_ROW_BYTES = 2 * BYTES_PER_MB;

/** AsyncStorage on Android: an oversized row can be written but not read, and the database has a size limit. */
export class FakeStorage implements KeyValueStorage {
  readonly faults = new FaultInjector<keyof KeyValueStorage>();
  readonly unreadableKeys = new Set<string>();
  readonly readKeys: string[] = [];
  maxDatabaseBytes = 300 * BYTES_PER_MB;
  writeCount = 0;
  private readonly valuesByKey = new Map<string, string>();
  /** The app stores ASCII only, so a string's length is its size. */
  private databaseBytes = 0;

  get rows(): ReadonlyMap<string, string> {
    return this.valuesByKey;
  }

  /** Seeds or corrupts a row, bypassing faults, limits and counters. */
  setRow(key: string, value: string): void {
    this.databaseBytes += value.length - this.getRowBytes(key);
    this.valuesByKey.set(key, value);
  }

  getItem(key: string): Promise<string | null> {
    return this.faults.runCall("getItem", () => {
      this.readKeys.push(key);
      if (this.unreadableKeys.has(key))
        throw new Error(`Disk I/O error for key "${key}"`);
      if (this.getRowBytes(key) > MAX_ROW_BYTES)
        throw new Error("Row too big to fit into CursorWindow");
      return this.valuesByKey.get(key) ?? null;
    });
  }

  setItem(key: string, value: string): Promise<void> {
    return this.faults.runCall("setItem", () => {
      if (
        this.databaseBytes - this.getRowBytes(key) + value.length >
        this.maxDatabaseBytes
      ) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      this.writeCount += 1;
      this.setRow(key, value);
    });
  }

  getAllKeys(): Promise<readonly string[]> {
    return this.faults.runCall("getAllKeys", () => [
      ...this.valuesByKey.keys(),
    ]);
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.faults.runCall("multiRemove", () => {
      for (const key of keys) {
        this.databaseBytes -= this.getRowBytes(key);
        this.valuesByKey.delete(key);
        this.unreadableKeys.delete(key);
      }
    });
  }

  private getRowBytes(key: string): number {
    return this.valuesByKey.get(key)?.length ?? 0;
  }
}
