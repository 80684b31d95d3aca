import type { SystemSettings } from "@/src/types/services";
import type { FakeAppVisibility } from "./fakeAppVisibility";
import { FaultInjector } from "./faultInjector";

type SettingsPage =
  | "batteryExclusion"
  | "battery"
  | "app"
  | "notifications"
  | "warningChannel"
  | "doNotDisturb"
  | "overlay";

/** A system page covers the app until `closePage` is called. */
export class FakeSystemSettings implements SystemSettings {
  readonly faults = new FaultInjector<"isBatteryOptimized" | "openPage">();
  batteryOptimized = true;
  currentPage: SettingsPage | null = null;

  constructor(private readonly appVisibility: FakeAppVisibility) {}

  isBatteryOptimized(): Promise<boolean> {
    return this.faults.runCall(
      "isBatteryOptimized",
      () => this.batteryOptimized,
    );
  }

  openBatteryExclusionDialog = (): Promise<void> =>
    this.openPage("batteryExclusion");
  openBatterySettings = (): Promise<void> => this.openPage("battery");
  openAppSettings = (): Promise<void> => this.openPage("app");
  openNotificationSettings = (): Promise<void> =>
    this.openPage("notifications");
  openWarningChannelSettings = (): Promise<void> =>
    this.openPage("warningChannel");
  openDoNotDisturbSettings = (): Promise<void> => this.openPage("doNotDisturb");
  openOverlaySettings = (): Promise<void> => this.openPage("overlay");

  closePage(): void {
    this.currentPage = null;
    this.appVisibility.setVisible(true);
  }

  private openPage(page: SettingsPage): Promise<void> {
    return this.faults.runCall("openPage", () => {
      this.currentPage = page;
      this.appVisibility.setVisible(false);
    });
  }
}
