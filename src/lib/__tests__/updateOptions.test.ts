import { INITIAL_DETECTION_STATE } from "../detection";
import { updateTilt } from "../tilt";
import { getUpdateOptions } from "../updateOptions";
import { INITIAL_WARNING_STATE } from "../warningRule";

test.each([
  [30, 2000, 1000],
  [30, 9400, 600],
  [30, 9990, 100],
  [30, 10_000, 100],
  [42, 60_000, 1000],
])(
  "at %i°, %i ms after belowSince, the background interval is %i ms",
  (angleDeg, elapsedRealtimeMs, expectedIntervalMs) => {
    const tilt = {
      ...updateTilt(null, { elapsedRealtimeMs, x: 0, y: 0, z: 1 }, 0),
      angleDeg,
    };

    const options = getUpdateOptions({
      isStarted: true,
      isPaused: false,
      hasLiveView: false,
      device: { screenOn: true, keyguardLocked: false, elapsedRealtimeMs },
      detection: {
        ...INITIAL_DETECTION_STATE,
        tilt,
        warningState: { ...INITIAL_WARNING_STATE, belowSinceMs: 0 },
      },
      settings: { thresholdDeg: 40, intervalSec: 10, backoffOn: false },
    });

    expect(options).toEqual({
      updateIntervalMs: expectedIntervalMs,
      sensorsEnabled: true,
    });
  },
);
