import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import type { Band } from "@/src/types/model";
import {
  GIRAFFE_COLORS,
  listPortraitShapes,
  PORTRAIT_FRAME,
} from "@/src/ui/art/giraffe";
import ShapePaths from "./ShapePaths";

const DIAMETER = 96;

export default function GiraffePortrait({ band }: { band: Band }): ReactNode {
  const { centerX, centerY, size } = PORTRAIT_FRAME;
  return (
    <View aria-hidden style={styles.circle}>
      <Svg
        width={DIAMETER}
        height={DIAMETER}
        viewBox={`${centerX - size / 2} ${centerY - size / 2} ${size} ${size}`}
      >
        <ShapePaths shapes={listPortraitShapes(band)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: DIAMETER / 2,
    overflow: "hidden",
    backgroundColor: GIRAFFE_COLORS.backdrop,
  },
});
