import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, StyleSheet, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "@/src/ui/styles/metrics";

export default function ScreenScrollView({
  style,
  children,
}: PropsWithChildren<{ style?: ViewStyle }>): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SPACING.medium + (isAboveTabBar ? 0 : insets.bottom);

  return (
    <ScrollView
      style={style}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
  },
});
