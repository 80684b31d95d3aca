import type { ReactNode } from "react";
import { Icon } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";

export default function Chevron(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
  );
}
