import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { PowerSaverGuide } from "@/src/constants/strings/powerSaverHelp";
import IconText from "../common/IconText";
import Panel from "../common/Panel";
import SecondaryText from "../common/SecondaryText";

export default function GuideCard({
  guide,
  children,
}: PropsWithChildren<{ guide: PowerSaverGuide }>): ReactNode {
  return (
    <Panel>
      <IconText role="heading" icon="cellphone-cog" variant="titleMedium">
        {guide.title}
      </IconText>
      {guide.steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <SecondaryText
            variant="titleSmall"
            style={styles.stepNumber}
          >{`${index + 1}.`}</SecondaryText>
          <Text variant="bodyMedium" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: 12 },
  stepNumber: { minWidth: 24, textAlign: "center" },
  stepText: { flex: 1 },
});
