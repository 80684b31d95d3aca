import { HOURS_PER_DAY } from "@/src/constants/time";
import type { LocalDate, WarningEvent } from "@/src/types/model";
import type { GuardedStorage } from "./guardedStorage";
import { eventRowSchemas } from "./schemas";
import { getEventKey } from "./storageKeys";

/** Stores WarningEvents outside Redux, one row per local hour, to stay under Android's row size limit. */
export class WarningLog {
  private readonly pendingEventsByKey = new Map<string, WarningEvent[]>();

  constructor(private readonly storage: GuardedStorage) {}

  addEvent(event: WarningEvent, localHour: number): void {
    const key = getEventKey(event.date, localHour);
    const pendingEvents = this.pendingEventsByKey.get(key) ?? [];
    this.pendingEventsByKey.set(key, [...pendingEvents, event]);
  }

  /** Events whose row is unreadable stay pending until a later flush. */
  async flushEvents(): Promise<void> {
    for (const key of this.pendingEventsByKey.keys()) {
      await this.storage.updateRow(key, eventRowSchemas, ({ events = [] }) => {
        const pendingEvents = this.pendingEventsByKey.get(key) ?? [];
        this.pendingEventsByKey.delete(key);
        return { events: [...events, ...pendingEvents] };
      });
    }
  }

  discardPendingEvents(): void {
    this.pendingEventsByKey.clear();
  }

  /** Returns one count per local hour of `date`. Rejects when a row is unreadable. */
  countWarningsByHour(date: LocalDate): Promise<number[]> {
    const keys = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
      getEventKey(date, hour),
    );
    return Promise.all(keys.map((key) => this.countEvents(key)));
  }

  private async countEvents(key: string): Promise<number> {
    const row = await this.storage.readRow(key, eventRowSchemas);
    if (!row) throw new Error(`Storage key "${key}" is unreadable`);
    return row.events?.length ?? 0;
  }
}
