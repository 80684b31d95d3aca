import type { ReactNode } from "react";
import { SWITCH_TEXT } from "@/src/constants/strings/settings";
import { useAppSelector, useUpdateSettings } from "@/src/hooks/useStore";
import SwitchRow from "./SwitchRow";

interface Props {
  settingName: keyof typeof SWITCH_TEXT;
  icon: string;
}

export default function SettingSwitchRow({
  settingName,
  icon,
}: Props): ReactNode {
  const isOn = useAppSelector((state) => state.settings[settingName]);
  const updateSettings = useUpdateSettings();

  return (
    <SwitchRow
      icon={icon}
      text={SWITCH_TEXT[settingName]}
      isOn={isOn}
      onChange={(value) => updateSettings({ [settingName]: value })}
    />
  );
}
