import type { ReactNode } from "react";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import {
  WARNING_STYLE_TEXT,
  SWITCH_TEXT,
} from "@/src/constants/strings/settings";
import { useOverlaySwitch } from "@/src/hooks/useOverlaySwitch";
import AppDialog from "../common/AppDialog";
import Panel from "../common/Panel";
import Section from "../common/Section";
import SettingSwitchRow from "./SettingSwitchRow";
import SwitchRow from "./SwitchRow";

export default function WarningStyleSection(): ReactNode {
  const overlaySwitch = useOverlaySwitch();

  return (
    <Section title={WARNING_STYLE_TEXT.section}>
      <Panel containsRows>
        <SettingSwitchRow settingName="soundOn" icon="volume-high" />
        <SettingSwitchRow settingName="vibrationOn" icon="vibrate" />
        <SwitchRow
          icon="dock-top"
          text={SWITCH_TEXT.overlayOn}
          isOn={overlaySwitch.isOn}
          onChange={overlaySwitch.setSwitch}
        />
      </Panel>
      {overlaySwitch.isExplanationVisible && (
        <AppDialog
          title={WARNING_STYLE_TEXT.overlayDialogTitle}
          body={WARNING_STYLE_TEXT.overlayDialogBody}
          confirmAction={{
            label: COMMON_TEXT.openSettings,
            onPress: () => void overlaySwitch.requestPermission(),
          }}
          onDismiss={overlaySwitch.cancelRequest}
        />
      )}
    </Section>
  );
}
