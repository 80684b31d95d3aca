import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";
import {
  MIN_TOUCH_TARGET,
  SINGLE_LINE_MAX_FONT_SCALE,
} from "@/src/ui/styles/metrics";

/** Paper's Button, raised from 40 dp to the minimum touch target. */
export default function ActionButton(props: ButtonProps): ReactNode {
  return (
    <Button
      contentStyle={styles.content}
      maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_TARGET },
});
