import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { CHECK_TEXT } from "@/src/constants/strings/setupCheck";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import type { SetupCheck } from "@/src/lib/setupChecks";
import type { SettingsPage } from "@/src/types/services";
import type { SetupCheckId } from "@/src/types/systemStatus";
import ListRow from "../common/ListRow";

const FIX_PAGES: Partial<Record<SetupCheckId, SettingsPage>> = {
  notifications: "notifications",
  warningChannel: "warningChannel",
  doNotDisturb: "doNotDisturb",
  battery: "batteryExclusion",
  overlay: "overlay",
};

/** Until its check passes, the whole row is a button that opens the system page with the fix. */
export default function SetupCheckRow({
  check,
}: {
  check: SetupCheck;
}): ReactNode {
  const { colors } = useAppTheme();
  const { openSettingsPage } = useSystemActions();
  const { title, fix } = CHECK_TEXT[check.id];
  const fixPage =
    check.result === "failed" || check.result === "optional"
      ? FIX_PAGES[check.id]
      : undefined;
  const iconProps = {
    passed: { icon: "check-circle", iconColor: colors.tertiary },
    failed: { icon: "alert-circle", iconColor: colors.error },
    optional: { icon: "information-outline", iconColor: colors.primary },
    unknown: {
      icon: "help-circle-outline",
      iconColor: colors.onSurfaceVariant,
    },
  }[check.result];

  return (
    <ListRow
      {...iconProps}
      title={title}
      description={check.description}
      onPress={fixPage && (() => void openSettingsPage(fixPage))}
      trailing={
        fixPage && (
          <Text
            variant="titleSmall"
            maxFontSizeMultiplier={1}
            style={[
              styles.fixLabel,
              {
                backgroundColor: colors.secondaryContainer,
                color: colors.onSecondaryContainer,
              },
            ]}
          >
            {fix}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  fixLabel: { borderRadius: 18, paddingHorizontal: 12, paddingVertical: 8 },
});
