import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";

export default function SecondaryText({
  style,
  ...props
}: TextProps<never>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      variant="bodyMedium"
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}
