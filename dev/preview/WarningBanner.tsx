import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import GiraffePortrait from "@/src/components/giraffe/GiraffePortrait";
import { WARNING_MESSAGE } from "@/src/constants/strings/notifications";
import { LIGHT_COLORS } from "@/src/ui/styles/colors";
import type { FakePhone } from "@/test/fakes/fakePhone";

/** Imitates the native overlay and Android's heads-up notification. */
export default function WarningBanner({
  phone: { overlay, notifier },
}: {
  phone: FakePhone;
}): ReactNode {
  if (overlay.displayedMessage) {
    return (
      <Pressable
        style={[styles.banner, styles.overlay]}
        onPress={() => overlay.removeWindow()}
      >
        <GiraffePortrait band="lookingDown" />
        <Text style={styles.overlayText}>{overlay.displayedMessage}</Text>
      </Pressable>
    );
  }
  return (
    notifier.displayedWarning?.headsUp && (
      <Text style={styles.banner}>{WARNING_MESSAGE}</Text>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 8,
    left: 8,
    right: 8,
    zIndex: 10_001,
    padding: 20,
    borderRadius: 28,
    backgroundColor: "white",
    boxShadow: "0 2px 12px rgba(0, 0, 0, 0.3)",
  },
  overlay: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    backgroundColor: LIGHT_COLORS.primaryContainer,
  },
  overlayText: {
    flex: 1,
    fontSize: 22,
    fontWeight: "bold",
    color: LIGHT_COLORS.onPrimaryContainer,
  },
});
