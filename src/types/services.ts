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

export type SettingsPage =
  | "app"
  | "notifications"
  | "warningChannel"
  | "doNotDisturb"
  | "batteryExclusion"
  | "overlay";

export interface SystemSettings {
  isBatteryOptimized(): Promise<boolean>;
  /** `warningOptions` selects the channel of the `warningChannel` page. Rejects when the phone lacks the page. */
  openPage(page: SettingsPage, warningOptions: WarningOptions): Promise<void>;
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

export type IconStyle = "light" | "dark";

export interface SystemNavigationBar {
  setIconStyle(style: IconStyle): void;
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
  navigationBar: SystemNavigationBar;
  buildInfo: BuildInfo;
  errorReporter: ErrorReporter;
  BannerSlot: ComponentType;
}
