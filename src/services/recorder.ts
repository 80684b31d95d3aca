import { v4 as createUuid } from "uuid";
import { FLUSH_INTERVAL_MS } from "@/src/constants/rules";
import { getLocalDate, getLocalHour } from "@/src/lib/localTime";
import { createEmptyRecord } from "@/src/lib/statistics";
import {
  addSpans,
  extractWholeSeconds,
  type PendingTime,
} from "@/src/lib/timeAccounting";
import type { MonitoredSpan } from "@/src/lib/warningRule";
import type { Persistence } from "@/src/store/persistence/persistence";
import { addToDayRecord } from "@/src/store/slices/recordsSlice";
import type { AppStore } from "@/src/store/store";
import type { DeviceState } from "@/src/types/device";
import type { WarningChannel } from "@/src/types/model";

/** Accumulates monitored time in memory and moves it, with the warnings, into storage. */
export class Recorder {
  private pendingTime: PendingTime = new Map();
  private flushDueMs = 0;

  constructor(
    private readonly store: AppStore,
    private readonly persistence: Persistence,
  ) {}

  recordTime(spans: MonitoredSpan[], device: DeviceState): void {
    const { thresholdDeg } = this.store.getState().settings;
    this.pendingTime = addSpans(this.pendingTime, spans, device, thresholdDeg);
  }

  recordWarning(
    angleDeg: number,
    channel: WarningChannel,
    device: DeviceState,
  ): Promise<void> {
    const date = getLocalDate(device);
    this.store.dispatch(
      addToDayRecord({
        ...createEmptyRecord(date),
        warningCount: 1,
        updatedAt: device.epochMs,
      }),
    );
    this.persistence.warningLog.addEvent(
      {
        id: createUuid(),
        date,
        at: device.epochMs,
        angleDeg: Math.round(angleDeg),
        channel,
      },
      getLocalHour(device),
    );
    return this.flushRecords(device);
  }

  isFlushDue(device: DeviceState): boolean {
    return device.elapsedRealtimeMs >= this.flushDueMs;
  }

  flushRecords(device: DeviceState): Promise<void> {
    const { increments, remainder } = extractWholeSeconds(this.pendingTime);
    this.pendingTime = remainder;
    this.flushDueMs = device.elapsedRealtimeMs + FLUSH_INTERVAL_MS;
    for (const increment of increments) {
      this.store.dispatch(
        addToDayRecord({
          ...increment,
          warningCount: 0,
          updatedAt: device.epochMs,
        }),
      );
    }
    return this.persistence.flushWrites();
  }

  deleteAllRecords(): Promise<void> {
    this.pendingTime = new Map();
    return this.persistence.deleteAllRecords();
  }
}
