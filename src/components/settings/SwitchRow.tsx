import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import ListRow from "../common/ListRow";

interface Props {
  icon: string;
  text: { title: string; on: string; off: string };
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for TalkBack. */
export default function SwitchRow({
  icon,
  text,
  isOn,
  onChange,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const description = isOn ? text.on : text.off;

  return (
    <ListRow
      role="switch"
      aria-label={text.title}
      aria-checked={isOn}
      accessibilityHint={description}
      icon={icon}
      title={text.title}
      description={description}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            trackColor={{
              false: colors.outlineVariant,
              true: colors.inversePrimary,
            }}
            thumbColor={isOn ? colors.primary : colors.outline}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: "none" },
});
