// docs/detection.md, docs/architecture.md and docs/storage.md describe these rules.
import type { IntervalSec } from "@/src/types/model";
import { MINUTE_MS, SECOND_MS } from "./time";

// Angles
export const UPRIGHT_DEG = 90;
export const MIN_THRESHOLD_DEG = 20;
export const MAX_THRESHOLD_DEG = 60;
export const SLIGHTLY_LOW_BAND_DEG = 10;
export const HYSTERESIS_DEG = 3;

// Sampling
export const SAMPLE_PERIOD_MS = 100;
export const BACKGROUND_UPDATE_INTERVAL_MS = SECOND_MS;
export const FILTER_ALPHA = 0.2;
export const SENSOR_TIMEOUT_MS = 5 * SECOND_MS;

// Sleep
export const FACE_DOWN_Z_G = -0.7;
export const FACE_DOWN_DELAY_MS = 2 * SECOND_MS;
export const STATIONARY_MAX_ANGLE_DEG = 10;
export const STATIONARY_WINDOW_MS = 3 * SECOND_MS;
export const STATIONARY_MAX_DEVIATION_G = 0.008;

// Warnings
export const INTERVAL_OPTIONS_SEC: readonly IntervalSec[] = [5, 10, 20, 30];
export const WARNING_DURATION_MS = 4 * SECOND_MS;
export const BACKOFF_MAX_DELAY_MS = 5 * MINUTE_MS;
export const BACKOFF_RESET_MS = 30 * SECOND_MS;
export const BACKOFF_OFFER_WARNING_COUNT = 10;

// Notifications
export const ANGLE_NOTIFICATION_INTERVAL_MS = 10 * SECOND_MS;
export const ANGLE_NOTIFICATION_MIN_CHANGE_DEG = 3;
export const WATCHDOG_DELAY_MS = 60 * MINUTE_MS;
export const WATCHDOG_RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

// Records
export const FLUSH_INTERVAL_MS = 25 * SECOND_MS;
export const RETENTION_DAY_COUNT = 90;
