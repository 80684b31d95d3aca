import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { Band } from "@/src/types/model";
import { SPACING } from "@/src/ui/styles/metrics";
import GiraffePortrait from "../giraffe/GiraffePortrait";
import SecondaryText from "./SecondaryText";

interface Props {
  band: Band;
  title: string;
  body: string;
}

export default function GiraffeMessage({
  band,
  title,
  body,
}: Props): ReactNode {
  return (
    <View style={styles.container}>
      <GiraffePortrait band={band} />
      <Text role="heading" variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      <SecondaryText style={styles.text}>{body}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  text: { textAlign: "center" },
});
