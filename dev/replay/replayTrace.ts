import { setImmediate } from "node:timers/promises";
import type { Settings } from "@/src/types/model";
import { FakePhone } from "@/test/fakes/fakePhone";
import { VirtualClock } from "@/test/fakes/virtualClock";
import { readStoredRecords, startInBackground } from "@/test/helpers/phone";
import type { TraceRow } from "./parseTrace";

interface ReplayResult {
  warningCount: number;
  warningTimesMs: number[];
  monitoredSec: number;
  belowSec: number;
}

const START_EPOCH_MS = Date.UTC(2027, 0, 1, 12);

/** Plays `rows` through the production controller and a fresh store, in the background, in virtual time. */
export async function replayTrace(
  rows: TraceRow[],
  settings: Partial<Settings>,
): Promise<ReplayResult> {
  const firstTimeMs = rows[0]?.timeMs ?? 0;
  const lastTimeMs = rows.at(-1)?.timeMs ?? 0;
  const clock = new VirtualClock(START_EPOCH_MS, setImmediate);

  // Created before the device's timers, so that a row precedes an update that is due at the same time.
  let rowIndex = 0;
  const rowTimer = clock.createTimer(async () => {
    const row = rows[rowIndex++];
    rowTimer.dueMs = (rows[rowIndex]?.timeMs ?? Infinity) - firstTimeMs;
    if (row) await applyRow(phone, row);
  });

  const phone = new FakePhone(clock);
  phone.device.motion = null;
  await startInBackground(settings, phone);

  rowTimer.dueMs = 0;
  await clock.advanceTime(lastTimeMs - firstTimeMs);
  await phone.launchProcess().controller.stopMonitoring();

  const records = readStoredRecords(phone);
  return {
    warningCount: records.reduce((sum, record) => sum + record.warningCount, 0),
    warningTimesMs: phone.notifier.warningCalls.map(
      (call) => firstTimeMs + call.elapsedRealtimeMs,
    ),
    monitoredSec: records.reduce((sum, record) => sum + record.monitoredSec, 0),
    belowSec: records.reduce((sum, record) => sum + record.belowSec, 0),
  };
}

async function applyRow(
  { device, clock }: FakePhone,
  row: TraceRow,
): Promise<void> {
  device.setCovered(row.proximityNear);
  device.setScreenOn(row.screenOn);
  // Lets the controller handle a state change, and enable the sensors, before this row's sample.
  await clock.flushPromises();
  device.pushSample(row);
}
