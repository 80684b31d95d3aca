import { shallowEqual } from "react-redux";
import type { WarningOptions } from "@/src/types/notifier";
import { useAppSelector } from "./useStore";

/** Identifies the notification channel that warnings use under the current settings. */
export function useWarningOptions(): WarningOptions {
  return useAppSelector(
    ({ settings }) => ({
      soundOn: settings.soundOn,
      vibrationOn: settings.vibrationOn,
      headsUp: !settings.overlayOn,
    }),
    shallowEqual,
  );
}
