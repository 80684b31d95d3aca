import type { SettingsPage, SystemSettings } from "@/src/types/services";
import type { FakeAppVisibility } from "./fakeAppVisibility";
import { FaultInjector } from "./faultInjector";

/** A system page covers the app until `closePage` is called. */
export class FakeSystemSettings implements SystemSettings {
  readonly faults = new FaultInjector<keyof SystemSettings>();
  readonly missingPages = new Set<SettingsPage>();
  batteryOptimized = true;
  currentPage: SettingsPage | null = null;

  constructor(private readonly appVisibility: FakeAppVisibility) {}

  isBatteryOptimized(): Promise<boolean> {
    return this.faults.runCall(
      "isBatteryOptimized",
      () => this.batteryOptimized,
    );
  }

  openPage(page: SettingsPage): Promise<void> {
    return this.faults.runCall("openPage", () => {
      if (this.missingPages.has(page)) {
        throw new Error(`No Activity found for page "${page}"`);
      }
      this.currentPage = page;
      this.appVisibility.setVisible(false);
    });
  }

  closePage(): void {
    this.currentPage = null;
    this.appVisibility.setVisible(true);
  }
}
