import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { SPACING } from "@/src/ui/styles/metrics";
import ActionButton from "./ActionButton";
import IconText from "./IconText";
import Panel from "./Panel";

interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  kind: "error" | "suggestion";
  title: string;
  body: string;
  links?: Action[];
  /** The first action is emphasized. */
  actions?: Action[];
}

export default function AlertCard({
  kind,
  title,
  body,
  links,
  actions,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const { icon, backgroundColor, color } =
    kind === "error"
      ? {
          icon: "alert-circle-outline",
          backgroundColor: colors.errorContainer,
          color: colors.onErrorContainer,
        }
      : {
          icon: "lightbulb-on-outline",
          backgroundColor: colors.primaryContainer,
          color: colors.onPrimaryContainer,
        };

  return (
    <Panel style={{ backgroundColor, gap: 6 }}>
      <IconText role="alert" icon={icon} variant="titleMedium" color={color}>
        {title}
      </IconText>
      <Text variant="bodyMedium" style={{ color }}>
        {body}
      </Text>
      {links && (
        <View style={styles.links}>
          {links.map(({ label, onPress }) => (
            <ActionButton
              key={label}
              accessibilityRole="link"
              textColor={color}
              labelStyle={styles.linkLabel}
              onPress={onPress}
            >
              {label}
            </ActionButton>
          ))}
        </View>
      )}
      {actions && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }, index) => (
            <ActionButton
              key={label}
              mode={index === 0 ? "outlined" : "text"}
              textColor={color}
              style={{ borderColor: color }}
              onPress={onPress}
            >
              {label}
            </ActionButton>
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the buttons' padding, which aligns their labels with the text.
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -12,
    marginVertical: -6,
  },
  linkLabel: { textDecorationLine: "underline" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.small,
    marginTop: 4,
  },
});
