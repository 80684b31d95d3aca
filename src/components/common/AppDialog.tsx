import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { useDismissOnBlur } from "@/src/hooks/useDismissOnBlur";
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "@/src/ui/styles/metrics";
import ActionButton from "./ActionButton";
import SecondaryText from "./SecondaryText";

interface Props extends PropsWithChildren {
  title: string;
  body?: string;
  confirmAction?: { label: string; color?: string; onPress: () => void };
  onDismiss: () => void;
}

export default function AppDialog({
  title,
  body,
  confirmAction,
  onDismiss,
  children,
}: Props): ReactNode {
  useDismissOnBlur(onDismiss);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView>
          <Dialog.Title
            style={styles.title}
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          >
            {title}
          </Dialog.Title>
          {body && (
            <Dialog.Content>
              <SecondaryText>{body}</SecondaryText>
            </Dialog.Content>
          )}
          {children}
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <ActionButton onPress={onDismiss}>{COMMON_TEXT.cancel}</ActionButton>
          {confirmAction && (
            <ActionButton
              textColor={confirmAction.color}
              onPress={confirmAction.onPress}
            >
              {confirmAction.label}
            </ActionButton>
          )}
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%" },
  title: { marginTop: 0 },
  actions: { flexWrap: "wrap", paddingBottom: SPACING.medium },
});
