import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { BAND_LABELS, MONITOR_TEXT } from "@/src/constants/strings/monitor";
import type { Band } from "@/src/types/model";
import Dial from "./Dial";
import { CANVAS } from "./geometry";
import LeaningGiraffe from "./LeaningGiraffe";
import Needle from "./Needle";

const MIN_SCALE = 0.5;

interface Props {
  angleDeg: SharedValue<number>;
  /** Null while there is no reading. */
  band: Band | null;
  thresholdDeg: number;
  isDisabled: boolean;
}

/** Scales the drawing to the space that the rest of the screen leaves. */
function GaugeCanvas({
  angleDeg,
  band,
  thresholdDeg,
  isDisabled,
}: Props): ReactNode {
  const [canvasScale, setCanvasScale] = useState(MIN_SCALE);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const fittedScale = Math.min(
      layout.width / CANVAS.width,
      layout.height / CANVAS.height,
    );
    setCanvasScale(Math.max(fittedScale, MIN_SCALE));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={MONITOR_TEXT.gaugeLabel}
      aria-valuetext={band ? BAND_LABELS[band] : undefined}
      aria-disabled={isDisabled}
      style={styles.container}
      onLayout={handleLayout}
    >
      <View
        style={[
          styles.canvas,
          {
            width: CANVAS.width * canvasScale,
            height: CANVAS.height * canvasScale,
            // A right-to-left locale would otherwise mirror the layers' positions.
            direction: "ltr",
          },
        ]}
      >
        {!isDisabled && (
          <LeaningGiraffe
            angleDeg={angleDeg}
            band={band ?? "slightlyLow"}
            thresholdDeg={thresholdDeg}
            canvasScale={canvasScale}
          />
        )}
        <Dial
          thresholdDeg={thresholdDeg}
          isDisabled={isDisabled}
          canvasScale={canvasScale}
        />
        {band && <Needle angleDeg={angleDeg} canvasScale={canvasScale} />}
      </View>
    </View>
  );
}

export default memo(GaugeCanvas);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: CANVAS.height * MIN_SCALE,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  canvas: { position: "absolute" },
});
