import { useCallback, useRef, useState } from "react";
import { SECOND_MS } from "@/src/constants/time";
import type { ReadingListener } from "@/src/services/monitorLoop";
import type { SensorStatus } from "@/src/types/systemStatus";
import { useLiveReadings } from "./useLiveReadings";
import { useRuntime } from "./useRuntime";

const MEASUREMENT_DURATION_MS = 2 * SECOND_MS;
/** Updates arrive every 100 ms while the screen is visible, so a longer gap means that it was hidden. */
const MAX_UPDATE_GAP_MS = 500;

export function useSensorStatus(): SensorStatus {
  const { device } = useRuntime().services;
  const [sampleRateHz, setSampleRateHz] = useState<number | null>(null);
  const [proximityNear, setProximityNear] = useState(false);
  const [doNotDisturbOn, setDoNotDisturbOn] = useState(false);
  const measurement = useRef({ startMs: 0, sampleCount: 0 });
  const lastUpdateMs = useRef(-Infinity);

  const handleReading = useCallback<ReadingListener>((_angleDeg, update) => {
    setProximityNear(update.proximityNear);
    setDoNotDisturbOn(update.doNotDisturbOn);

    const nowMs = update.elapsedRealtimeMs;
    const followsGap = nowMs - lastUpdateMs.current > MAX_UPDATE_GAP_MS;
    lastUpdateMs.current = nowMs;
    if (followsGap) {
      measurement.current = { startMs: nowMs, sampleCount: 0 };
      return;
    }

    measurement.current.sampleCount += update.samples.length;
    const { startMs, sampleCount } = measurement.current;
    if (nowMs - startMs >= MEASUREMENT_DURATION_MS) {
      setSampleRateHz((sampleCount * SECOND_MS) / (nowMs - startMs));
      measurement.current = { startMs: nowMs, sampleCount: 0 };
    }
  }, []);
  useLiveReadings(handleReading);

  return {
    hasAccelerometer: device.hasAccelerometer(),
    sampleRateHz,
    proximityNear,
    doNotDisturbOn,
  };
}
