import { KEY_PREFIX } from "redux-persist";
import { v4 as createUuid } from "uuid";
import type { LocalDate } from "@/src/types/model";

const EVENT_KEY_PREFIX = "warningEvents:";

export function getSliceKey(sliceName: string): string {
  return `${KEY_PREFIX}${sliceName}`;
}

export function getEventKey(date: LocalDate, hour: number): string {
  return `${EVENT_KEY_PREFIX}${date}T${String(hour).padStart(2, "0")}`;
}

/** A backup key starts with its source key, so the predicates below match backups too. */
export function createBackupKey(key: string): string {
  return `${key}:backup:${createUuid()}`;
}

export function isRecordKey(key: string): boolean {
  return (
    key.startsWith(getSliceKey("records")) || key.startsWith(EVENT_KEY_PREFIX)
  );
}

export function isEventKeyBefore(key: string, date: LocalDate): boolean {
  return key.startsWith(EVENT_KEY_PREFIX) && key < `${EVENT_KEY_PREFIX}${date}`;
}
