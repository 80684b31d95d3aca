import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import ActionButton from "./ActionButton";
import IconText from "./IconText";
import Panel from "./Panel";

interface Props {
  kind: "error" | "suggestion";
  title: string;
  body: string;
  actions: { label: string; onPress: () => void }[];
}

export default function AlertCard({
  kind,
  title,
  body,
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
    <Panel style={{ backgroundColor, gap: 4 }}>
      <IconText role="alert" icon={icon} variant="titleMedium" color={color}>
        {title}
      </IconText>
      <Text variant="bodyMedium" style={{ color }}>
        {body}
      </Text>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <ActionButton
              key={label}
              textColor={color}
              labelStyle={styles.actionLabel}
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
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -12,
    marginBottom: -12,
  },
  actionLabel: { textDecorationLine: "underline" },
});
