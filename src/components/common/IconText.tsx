import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, type TextProps } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";

interface Props extends Pick<
  TextProps<never>,
  "variant" | "role" | "children"
> {
  icon: string;
  /** Replaces the colours of both the icon and the text. */
  color?: string;
}

export default function IconText({
  icon,
  color,
  ...textProps
}: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Icon source={icon} size={24} color={color ?? colors.primary} />
      <Text
        style={[styles.text, { color: color ?? colors.onSurface }]}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
