import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { SAMPLE_PERIOD_MS, UPRIGHT_DEG } from "@/src/constants/rules";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { BAND_LABELS, MONITOR_TEXT } from "@/src/constants/strings/monitor";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useLiveReadings } from "@/src/hooks/useLiveReadings";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useAppSelector } from "@/src/hooks/useStore";
import { getBand } from "@/src/lib/angle";
import type { Band } from "@/src/types/model";
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "@/src/ui/styles/metrics";
import GaugeCanvas from "./GaugeCanvas";

/** The live angle comes straight from the controller, so only this subtree renders while it changes. */
export default function LiveGauge(): ReactNode {
  const { colors } = useAppTheme();
  const hasAccelerometer = useRuntime().services.device.hasAccelerometer();
  const thresholdDeg = useAppSelector((state) => state.settings.thresholdDeg);
  const animatedAngleDeg = useSharedValue(UPRIGHT_DEG);
  const [readout, setReadout] = useState(COMMON_TEXT.noValue);
  const [band, setBand] = useState<Band | null>(null);

  const handleReading = useCallback(
    (angleDeg: number | null) => {
      if (angleDeg === null) {
        setReadout(COMMON_TEXT.noValue);
        setBand(null);
        return;
      }
      setReadout(`${Math.round(angleDeg)}°`);
      setBand(getBand(angleDeg, thresholdDeg));
      animatedAngleDeg.set(
        withTiming(angleDeg, {
          duration: SAMPLE_PERIOD_MS,
          easing: Easing.linear,
        }),
      );
    },
    [animatedAngleDeg, thresholdDeg],
  );
  useLiveReadings(handleReading);

  const noReadingLabel = hasAccelerometer
    ? MONITOR_TEXT.waitingForSensor
    : MONITOR_TEXT.noSensor;
  return (
    <View style={styles.container}>
      <GaugeCanvas
        angleDeg={animatedAngleDeg}
        band={band}
        thresholdDeg={thresholdDeg}
        isDisabled={!hasAccelerometer}
      />
      {hasAccelerometer && (
        <Text
          variant="displayLarge"
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          style={styles.text}
        >
          {readout}
        </Text>
      )}
      <Text
        variant="titleLarge"
        accessibilityLiveRegion="polite"
        style={[
          styles.text,
          !hasAccelerometer && styles.noSensorText,
          { color: band ? colors.band[band] : colors.onSurfaceVariant },
        ]}
      >
        {band ? BAND_LABELS[band] : noReadingLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  noSensorText: { marginVertical: SPACING.medium },
  text: { textAlign: "center" },
});
