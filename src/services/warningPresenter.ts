import { WARNING_DURATION_MS } from "@/src/constants/rules";
import { WARNING_MESSAGE } from "@/src/constants/strings/notifications";
import { updateSettings } from "@/src/store/slices/settingsSlice";
import type { AppStore } from "@/src/store/store";
import type { DeviceState } from "@/src/types/device";
import type { WarningChannel } from "@/src/types/model";
import type { Services } from "@/src/types/services";
import type { NotificationQueue } from "./notificationQueue";
import { runReportingErrors } from "./runReportingErrors";

interface PresentedWarning {
  channel: WarningChannel;
  /** Resolves false when the notification was rejected. */
  delivery: Promise<boolean>;
}

/** Shows a warning as the overlay banner where possible, and otherwise as a heads-up notification. */
export class WarningPresenter {
  private dismissalCount = 0;

  constructor(
    private readonly services: Pick<Services, "overlay" | "errorReporter">,
    private readonly store: AppStore,
    private readonly notifications: NotificationQueue,
  ) {}

  async showWarning(device: DeviceState): Promise<PresentedWarning> {
    const { soundOn, vibrationOn } = this.store.getState().settings;
    const initialDismissalCount = this.dismissalCount;
    const isBannerShown = await this.showBanner(device);

    const wasDismissed = this.dismissalCount !== initialDismissalCount;
    const needsNotification =
      !wasDismissed && (!isBannerShown || soundOn || vibrationOn);
    return {
      channel: isBannerShown ? "overlay" : "notification",
      delivery: needsNotification
        ? this.notifications.showWarning({
            soundOn,
            vibrationOn,
            headsUp: !isBannerShown,
          })
        : Promise.resolve(true),
    };
  }

  dismissWarning(): void {
    const { overlay, errorReporter } = this.services;
    this.dismissalCount += 1;
    void runReportingErrors(errorReporter, () => overlay.hideBanner());
    void this.notifications.cancelWarning();
  }

  disableOverlayIfRevoked(): void {
    if (
      this.store.getState().settings.overlayOn &&
      !this.services.overlay.hasPermission()
    ) {
      this.store.dispatch(updateSettings({ overlayOn: false }));
    }
  }

  private async showBanner(device: DeviceState): Promise<boolean> {
    try {
      this.disableOverlayIfRevoked();
      // Do Not Disturb silences a notification but would not hide a window.
      if (!this.store.getState().settings.overlayOn || device.doNotDisturbOn)
        return false;
      return await this.services.overlay.showBanner(
        WARNING_MESSAGE,
        WARNING_DURATION_MS,
      );
    } catch (error) {
      this.services.errorReporter.report(error);
      return false;
    }
  }
}
