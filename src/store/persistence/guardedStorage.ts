import { Mutex } from "async-mutex";
import type { StorageFault } from "@/src/types/model";
import type { KeyValueStorage } from "@/src/types/services";
import { decodeRow, encodeRow, NewerFormatError } from "./rowFormat";
import type { FieldSchemas } from "./schemas";
import { createBackupKey } from "./storageKeys";

interface StorageListener {
  onError(error: unknown): void;
  onFaultsChange(faults: StorageFault[]): void;
  onContentRepaired(): void;
}

/**
 * Runs storage operations in order and handles their faults. On its own, redux-persist answers a
 * failed read by overwriting the row with defaults, and never retries a failed write.
 */
export class GuardedStorage {
  private readonly mutex = new Mutex();
  private readonly faultsByKey = new Map<string, StorageFault>();
  private readonly unsavedTextByKey = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly listener: StorageListener,
  ) {}

  /** Resolves null when the row is unreadable. Writes to `key` are then blocked until a read succeeds. */
  readRow<Row>(
    key: string,
    schemas: FieldSchemas<Row>,
  ): Promise<Partial<Row> | null> {
    return this.mutex.runExclusive(() => this.loadRow(key, schemas));
  }

  async writeRow(key: string, text: string): Promise<void> {
    // Checked before queueing: `text` lacks the stored data even if a queued read succeeds first.
    const fault = this.faultsByKey.get(key);
    if (fault === "readFailed" || fault === "newerFormat") return;
    await this.mutex.runExclusive(() => this.saveText(key, text));
  }

  /** Reads and rewrites a row as one operation. Does not call `transform` when the row is unreadable. */
  updateRow<Row>(
    key: string,
    schemas: FieldSchemas<Row>,
    transform: (row: Partial<Row>) => Partial<Row>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const row = await this.loadRow(key, schemas);
      if (row) await this.saveText(key, encodeRow(transform(row)));
    });
  }

  /** Runs after every pending write. Rejects when the rows could not be removed. */
  removeRows(matchesKey: (key: string) => boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const keys = (await this.storage.getAllKeys()).filter(matchesKey);
      if (keys.length > 0) await this.storage.multiRemove(keys);
      for (const key of [...this.faultsByKey.keys()].filter(matchesKey)) {
        this.unsavedTextByKey.delete(key);
        this.setFault(key, undefined);
      }
    });
  }

  retryFailedWrites(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const [key, text] of [...this.unsavedTextByKey]) {
        await this.saveText(key, text);
      }
    });
  }

  listKeysWithFailedRead(): string[] {
    return [...this.faultsByKey.keys()].filter(
      (key) => this.faultsByKey.get(key) === "readFailed",
    );
  }

  private async loadRow<Row>(
    key: string,
    schemas: FieldSchemas<Row>,
  ): Promise<Partial<Row> | null> {
    const unsavedText = this.unsavedTextByKey.get(key);
    if (unsavedText !== undefined)
      return decodeRow(unsavedText, schemas).fields;

    try {
      const text = await this.storage.getItem(key);
      if (text === null) {
        this.setFault(key, undefined);
        return {};
      }
      const { fields, hasInvalidContent } = decodeRow(text, schemas);
      if (hasInvalidContent) {
        // A failed backup counts as a failed read, which leaves the original row in place.
        await this.storage.setItem(createBackupKey(key), text);
        await this.saveText(key, encodeRow(fields));
        this.listener.onError(
          new Error(
            `Storage key "${key}" held invalid content and was backed up`,
          ),
        );
        this.listener.onContentRepaired();
      } else {
        this.setFault(key, undefined);
      }
      return fields;
    } catch (error) {
      this.listener.onError(error);
      this.setFault(
        key,
        error instanceof NewerFormatError ? "newerFormat" : "readFailed",
      );
      return null;
    }
  }

  private async saveText(key: string, text: string): Promise<void> {
    try {
      await this.storage.setItem(key, text);
      this.unsavedTextByKey.delete(key);
      this.setFault(key, undefined);
    } catch (error) {
      this.listener.onError(error);
      this.unsavedTextByKey.set(key, text);
      this.setFault(key, "writeFailed");
    }
  }

  private setFault(key: string, fault: StorageFault | undefined): void {
    if (this.faultsByKey.get(key) === fault) return;
    if (fault) this.faultsByKey.set(key, fault);
    else this.faultsByKey.delete(key);
    this.listener.onFaultsChange([...new Set(this.faultsByKey.values())]);
  }
}
