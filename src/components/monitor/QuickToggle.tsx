import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";
import { MONITOR_TEXT } from "@/src/constants/strings/monitor";
import { SWITCH_TEXT } from "@/src/constants/strings/settings";
import { useSnackbar } from "@/src/hooks/useSnackbar";
import { useAppSelector, useUpdateSettings } from "@/src/hooks/useStore";
import { MIN_TOUCH_TARGET } from "@/src/ui/styles/metrics";

const ICONS = {
  soundOn: { on: "volume-high", off: "volume-off" },
  vibrationOn: { on: "vibrate", off: "vibrate-off" },
};

export default function QuickToggle({
  settingName,
}: {
  settingName: keyof typeof ICONS;
}): ReactNode {
  const isOn = useAppSelector((state) => state.settings[settingName]);
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const { title } = SWITCH_TEXT[settingName];

  function toggleSetting(): void {
    updateSettings({ [settingName]: !isOn });
    showSnackbar(MONITOR_TEXT.formatToggleState(title, !isOn));
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={title}
      icon={ICONS[settingName][isOn ? "on" : "off"]}
      selected={isOn}
      style={styles.button}
      onPress={toggleSetting}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    margin: 0,
  },
});
