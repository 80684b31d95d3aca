import { COMMON_TEXT } from "@/src/constants/strings/common";
import { runReportingErrors } from "@/src/services/runReportingErrors";
import type { SettingsPage } from "@/src/types/services";
import { useRuntime } from "./useRuntime";
import { useSnackbar } from "./useSnackbar";
import { useWarningOptions } from "./useWarningOptions";

interface SystemActions {
  openSettingsPage: (page: SettingsPage) => Promise<boolean>;
  shareText: (message: string) => Promise<boolean>;
}

/** Actions that leave the app. A failed one is reported, explained in a snackbar, and resolves false. */
export function useSystemActions(): SystemActions {
  const { systemSettings, sharing, errorReporter } = useRuntime().services;
  const showSnackbar = useSnackbar();
  const warningOptions = useWarningOptions();

  async function runAction(
    action: () => Promise<void>,
    failureMessage: string,
  ): Promise<boolean> {
    const succeeded = await runReportingErrors(errorReporter, action);
    if (!succeeded) showSnackbar(failureMessage);
    return succeeded;
  }

  return {
    openSettingsPage: (page) =>
      runAction(
        () => systemSettings.openPage(page, warningOptions),
        COMMON_TEXT.settingsPageFailed,
      ),
    shareText: (message) =>
      runAction(() => sharing.shareText(message), COMMON_TEXT.shareFailed),
  };
}
