import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useDismissOnBlur } from "@/src/hooks/useDismissOnBlur";
import { SPACING } from "@/src/ui/styles/metrics";

interface Props extends PropsWithChildren {
  /** Whether a swipe or a tap on the backdrop closes the sheet. Back always does. */
  closesOnGesture: boolean;
  onDismiss: () => void;
}

/** The Modal gives the sheet its own window, which takes Back and TalkBack's focus and covers the tab bar. */
export default function Sheet({
  closesOnGesture,
  onDismiss,
  children,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useDismissOnBlur(onDismiss);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView
        style={[styles.window, { backgroundColor: colors.backdrop }]}
      >
        {closesOnGesture && (
          <Pressable
            aria-hidden
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
        )}
        <BottomSheet
          accessible={false}
          topInset={insets.top + SPACING.large}
          enablePanDownToClose={closesOnGesture}
          onClose={onDismiss}
          // The default background and handle are TalkBack stops that do nothing.
          backgroundComponent={null}
          handleComponent={closesOnGesture ? SheetHandle : null}
          style={[styles.sheet, { backgroundColor: colors.elevation.level1 }]}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                {
                  paddingTop: closesOnGesture ? 0 : SPACING.medium,
                  paddingBottom: insets.bottom + SPACING.large,
                },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetHandle(): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  sheet: { borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: {
    alignSelf: "center",
    width: 32,
    height: 4,
    borderRadius: 2,
    margin: 10,
  },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.large },
});
