import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { List, type ListItemProps } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { MIN_TOUCH_TARGET, SPACING } from "@/src/ui/styles/metrics";

interface Props extends Pick<
  ListItemProps,
  "role" | "aria-label" | "aria-checked" | "accessibilityHint"
> {
  title: string;
  description?: string;
  icon?: string;
  iconColor?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A List.Item whose text wraps instead of being truncated. */
export default function ListRow({
  icon,
  iconColor,
  trailing,
  ...props
}: Props): ReactNode {
  const { colors, fonts } = useAppTheme();
  const isPressable = props.onPress !== undefined;
  return (
    // TalkBack announces a List.Item without onPress as disabled, so the wrapper takes its place.
    <View accessible={!isPressable}>
      <List.Item
        accessible={isPressable}
        role={isPressable ? "button" : undefined}
        style={styles.row}
        titleStyle={fonts.titleMedium}
        titleNumberOfLines={0}
        descriptionNumberOfLines={0}
        left={() =>
          icon && (
            <List.Icon
              icon={icon}
              color={iconColor ?? colors.primary}
              style={styles.icon}
            />
          )
        }
        right={() =>
          trailing && <View style={styles.trailing}>{trailing}</View>
        }
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 6,
    paddingRight: SPACING.medium,
  },
  icon: { marginLeft: SPACING.medium },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginLeft: SPACING.small,
  },
});
