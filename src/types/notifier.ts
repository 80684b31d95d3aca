export type PermissionResult = "granted" | "denied";

export type NotificationAction = "pause" | "resume" | "stop";

export interface PersistentContent {
  text: string;
  actions: NotificationAction[];
}

export interface WarningOptions {
  soundOn: boolean;
  vibrationOn: boolean;
  /** False when the overlay shows the message and the notification only supplies sound and vibration. */
  headsUp: boolean;
}

export type NotifierEvent =
  | NotificationAction
  | "bodyPressed"
  | "persistentDismissed"
  | "watchdogDelivered"
  | "blockStateChanged";

/** Calls that overlap can finish in any order, so the caller serializes them. */
export interface Notifier {
  requestPermission(): Promise<PermissionResult>;
  getPermission(): Promise<PermissionResult>;
  isWarningChannelBlocked(options: WarningOptions): Promise<boolean>;
  /** Resolves once the foreground service runs. Call it only while the app is visible. */
  startService(content: PersistentContent): Promise<void>;
  showPersistent(content: PersistentContent): Promise<void>;
  /** Also removes the persistent notification. */
  stopService(): Promise<void>;
  showWarning(options: WarningOptions): Promise<void>;
  cancelWarning(): Promise<void>;
  /** Schedules the "monitoring stopped" notification and removes earlier ones, pending or delivered. */
  renewWatchdog(triggerEpochMs: number): Promise<void>;
  /** Displays that notification now instead, and removes earlier ones. */
  showWatchdog(): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  cancelAll(): Promise<void>;
  /** In the background, the headless task lasts until the handler's promise settles. */
  setEventHandler(handler: (event: NotifierEvent) => Promise<void>): void;
}
