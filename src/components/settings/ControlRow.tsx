import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/src/ui/styles/metrics";
import ListRow from "../common/ListRow";

interface Props extends PropsWithChildren {
  icon: string;
  title: string;
  description: string;
}

/** A row with a full-width control under it. */
export default function ControlRow({
  children,
  ...rowProps
}: Props): ReactNode {
  return (
    <>
      <ListRow {...rowProps} />
      <View style={styles.control}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.small },
});
