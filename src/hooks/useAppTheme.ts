import { useTheme } from "react-native-paper";
import type { AppTheme } from "@/src/ui/styles/themes";

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
