/** A local calendar date as `YYYY-MM-DD`. */
export type LocalDate = string;

export type IntervalSec = 5 | 10 | 20 | 30;
export type ThemeSetting = "light" | "dark" | "auto";

export interface Settings {
  thresholdDeg: number;
  intervalSec: IntervalSec;
  soundOn: boolean;
  vibrationOn: boolean;
  overlayOn: boolean;
  stationarySleepOn: boolean;
  backoffOn: boolean;
  /** Whether Monitor has offered `backoffOn`. It does so once. */
  backoffOffer: "notDue" | "due" | "answered";
  dailyPauseOn: boolean;
  /** Minutes after local midnight. The period may cross midnight. */
  dailyPauseStartMinute: number;
  dailyPauseEndMinute: number;
  theme: ThemeSetting;
  noticeAcknowledged: boolean;
  notifPermissionAsked: boolean;
}

type MonitorStatus = "stopped" | "monitoring" | "paused" | "sleeping";

export type SleepReason =
  "screenOff" | "locked" | "call" | "covered" | "faceDown" | "stationary";

/** The status with its details, as the status chip and the persistent notification show it. */
export interface StatusSnapshot {
  status: MonitorStatus;
  /** ISO datetime. Null unless `status` is `paused`. */
  pausedUntil: string | null;
  /** Null unless `status` is `sleeping`. */
  sleepReason: SleepReason | null;
  sensorUnavailable: boolean;
}

export type StartError = "permissionDenied" | "startFailed";

export interface MonitorState extends StatusSnapshot {
  sessionStartedAt: number | null;
  stoppedBySystem: boolean;
  startError: StartError | null;
}

export interface DayRecord {
  date: LocalDate;
  monitoredSec: number;
  belowSec: number;
  warningCount: number;
  updatedAt: number;
}

export type DayRecordsByDate = Record<LocalDate, DayRecord>;

export type WarningChannel = "notification" | "overlay";

export interface WarningEvent {
  id: string;
  date: LocalDate;
  at: number;
  angleDeg: number;
  channel: WarningChannel;
}

export type Band = "lookingDown" | "slightlyLow" | "good";

export type PauseDuration = "fifteenMinutes" | "oneHour" | "untilTomorrow";

export type StorageFault = "readFailed" | "newerFormat" | "writeFailed";
