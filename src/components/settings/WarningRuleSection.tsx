import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  INTERVAL_OPTIONS_SEC,
  MAX_THRESHOLD_DEG,
  MIN_THRESHOLD_DEG,
} from "@/src/constants/rules";
import { WARNING_RULE_TEXT } from "@/src/constants/strings/settings";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useAppSelector, useUpdateSettings } from "@/src/hooks/useStore";
import { MIN_TOUCH_TARGET } from "@/src/ui/styles/metrics";
import Panel from "../common/Panel";
import Section from "../common/Section";
import SegmentedChoice from "../common/SegmentedChoice";
import ControlRow from "./ControlRow";
import SettingSwitchRow from "./SettingSwitchRow";

const INTERVAL_OPTIONS = INTERVAL_OPTIONS_SEC.map((value) => ({
  value,
  label: WARNING_RULE_TEXT.formatIntervalOption(value),
}));

export default function WarningRuleSection(): ReactNode {
  const { colors } = useAppTheme();
  const thresholdDeg = useAppSelector((state) => state.settings.thresholdDeg);
  const intervalSec = useAppSelector((state) => state.settings.intervalSec);
  const updateSettings = useUpdateSettings();
  const thresholdDescription = WARNING_RULE_TEXT.formatThreshold(thresholdDeg);

  return (
    <Section title={WARNING_RULE_TEXT.section}>
      <Panel containsRows>
        <ControlRow
          icon="angle-acute"
          title={WARNING_RULE_TEXT.threshold}
          description={thresholdDescription}
        >
          <Slider
            accessible
            role="slider"
            accessibilityLabel={WARNING_RULE_TEXT.threshold}
            accessibilityValue={{ text: thresholdDescription }}
            minimumValue={MIN_THRESHOLD_DEG}
            maximumValue={MAX_THRESHOLD_DEG}
            step={1}
            value={thresholdDeg}
            onValueChange={(value) =>
              updateSettings({ thresholdDeg: Math.round(value) })
            }
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </ControlRow>
        <ControlRow
          icon="timer-outline"
          title={WARNING_RULE_TEXT.interval}
          description={WARNING_RULE_TEXT.formatInterval(intervalSec)}
        >
          <SegmentedChoice
            options={INTERVAL_OPTIONS}
            value={intervalSec}
            onChange={(value) => updateSettings({ intervalSec: value })}
          />
        </ControlRow>
        <SettingSwitchRow settingName="backoffOn" icon="feather" />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_TARGET },
});
