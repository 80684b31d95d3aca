import { COMMON_TEXT } from "@/src/constants/strings/common";
import { runReportingErrors } from "@/src/services/runReportingErrors";
import type { SettingsPage } from "@/src/types/services";
import { useRuntime } from "./useRuntime";
import { useSnackbar } from "./useSnackbar";
import { useWarningOptions } from "./useWarningOptions";

interface SystemActions {
  /** Resolves false when no page opens. */
  openSettingsPage: (page: SettingsPage) => Promise<boolean>;
  shareText: (message: string) => Promise<void>;
}

/** Actions that leave the app. A failed one is reported and explained in a snackbar. */
export function useSystemActions(): SystemActions {
  const { systemSettings, sharing, errorReporter } = useRuntime().services;
  const showSnackbar = useSnackbar();
  const warningOptions = useWarningOptions();

  function openPage(page: SettingsPage): Promise<boolean> {
    return runReportingErrors(errorReporter, () =>
      systemSettings.openPage(page, warningOptions),
    );
  }

  return {
    openSettingsPage: async (page) => {
      // Manufacturers omit some pages. App info always exists and links to the app's other settings.
      const isOpen = (await openPage(page)) || (await openPage("app"));
      if (!isOpen) showSnackbar(COMMON_TEXT.settingsPageFailed);
      return isOpen;
    },
    shareText: async (message) => {
      const isOpen = await runReportingErrors(errorReporter, () =>
        sharing.shareText(message),
      );
      if (!isOpen) showSnackbar(COMMON_TEXT.shareFailed);
    },
  };
}
