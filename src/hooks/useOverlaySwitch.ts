import { useEffect, useEffectEvent, useState } from "react";
import { WARNING_STYLE_TEXT } from "@/src/constants/strings/settings";
import { useRuntime } from "./useRuntime";
import { useSnackbar } from "./useSnackbar";
import { useAppSelector, useUpdateSettings } from "./useStore";
import { useSystemActions } from "./useSystemActions";

interface OverlaySwitch {
  isOn: boolean;
  isExplanationVisible: boolean;
  setSwitch: (isOn: boolean) => void;
  requestPermission: () => Promise<void>;
  cancelRequest: () => void;
}

/** The switch shows as on during the permission request. `overlayOn` is set only once the permission is granted. */
export function useOverlaySwitch(): OverlaySwitch {
  const { overlay, appVisibility } = useRuntime().services;
  const overlayOn = useAppSelector((state) => state.settings.overlayOn);
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const { openSettingsPage } = useSystemActions();
  const [step, setStep] = useState<"idle" | "explaining" | "awaitingReturn">(
    "idle",
  );

  // The system page returns no result, so the permission is checked when the app is visible again.
  const handleVisibilityChange = useEffectEvent((isVisible: boolean) => {
    if (!isVisible || step !== "awaitingReturn") return;
    setStep("idle");
    if (overlay.hasPermission()) updateSettings({ overlayOn: true });
    else showSnackbar(WARNING_STYLE_TEXT.overlayDenied);
  });

  useEffect(() => {
    const subscription = appVisibility.addListener((isVisible) =>
      handleVisibilityChange(isVisible),
    );
    return () => subscription.remove();
  }, [appVisibility]);

  return {
    isOn: overlayOn || step !== "idle",
    isExplanationVisible: step === "explaining",
    setSwitch: (isOn) => {
      const needsPermission = isOn && !overlay.hasPermission();
      setStep(needsPermission ? "explaining" : "idle");
      if (!needsPermission) updateSettings({ overlayOn: isOn });
    },
    requestPermission: async () => {
      setStep("awaitingReturn");
      if (!(await openSettingsPage("overlay"))) setStep("idle");
    },
    cancelRequest: () => setStep("idle"),
  };
}
