import type { ComponentType } from "react";
import type { DeviceSensors, Overlay, Subscription } from "./device";
import type { Notifier, WarningOptions } from "./notifier";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Each `open` call rejects when the phone lacks that settings Activity. */
export interface SystemSettings {
  isBatteryOptimized(): Promise<boolean>;
  openBatteryExclusionDialog(): Promise<void>;
  openBatterySettings(): Promise<void>;
  openAppSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openWarningChannelSettings(options: WarningOptions): Promise<void>;
  openDoNotDisturbSettings(): Promise<void>;
  openOverlaySettings(): Promise<void>;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): Subscription;
}

export interface AppVisibility {
  isVisible(): boolean;
  addListener(listener: (isVisible: boolean) => void): Subscription;
}

export interface BuildInfo {
  appVersion: string;
  androidVersion: string;
  manufacturer: string;
  model: string;
}

export interface ErrorReporter {
  /** Never throws. */
  report: (error: unknown) => void;
}

/** Everything outside the app. The entry point creates it and passes it in. */
export interface Services {
  device: DeviceSensors;
  notifier: Notifier;
  overlay: Overlay;
  systemSettings: SystemSettings;
  storage: KeyValueStorage;
  sharing: Sharing;
  connectivity: Connectivity;
  appVisibility: AppVisibility;
  buildInfo: BuildInfo;
  errorReporter: ErrorReporter;
  BannerSlot: ComponentType;
}
