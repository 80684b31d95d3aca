import type { ReactNode } from "react";
import { G, Path, Text as SvgText } from "react-native-svg";
import { SLIGHTLY_LOW_BAND_DEG, UPRIGHT_DEG } from "@/src/constants/rules";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import type { Band } from "@/src/types/model";
import { FONT_FAMILIES } from "@/src/ui/styles/fonts";
import CanvasLayer from "./CanvasLayer";
import { CANVAS, createArcPath, DIAL_RADIUS, getDialPoint } from "./geometry";

const ARC_WIDTH = 20;
const ARC_RADIUS = DIAL_RADIUS - 18;
const ARC_GAP_DEG = 0.5;
const LABEL_SIZE = 13;
const MIN_LABEL_SIZE_DP = 11;
const THRESHOLD_LABEL_RADIUS = ARC_RADIUS - 28;

interface Props {
  thresholdDeg: number;
  isDisabled: boolean;
  canvasScale: number;
}

export default function Dial({
  thresholdDeg,
  isDisabled,
  canvasScale,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const goodStartDeg = thresholdDeg + SLIGHTLY_LOW_BAND_DEG;
  const arcs: { band: Band; startDeg: number; endDeg: number }[] = [
    { band: "lookingDown", startDeg: 0, endDeg: thresholdDeg - ARC_GAP_DEG },
    {
      band: "slightlyLow",
      startDeg: thresholdDeg + ARC_GAP_DEG,
      endDeg: goodStartDeg - ARC_GAP_DEG,
    },
    { band: "good", startDeg: goodStartDeg + ARC_GAP_DEG, endDeg: UPRIGHT_DEG },
  ];

  return (
    <CanvasLayer
      origin={{ x: 0, y: 0 }}
      bounds={{ left: 0, top: 0, ...CANVAS }}
    >
      <Path
        d={createArcPath(0, UPRIGHT_DEG, DIAL_RADIUS)}
        fill={colors.elevation.level2}
      />
      {arcs.map(({ band, startDeg, endDeg }) => (
        <Path
          key={band}
          d={createArcPath(startDeg, endDeg, ARC_RADIUS)}
          fill="none"
          stroke={isDisabled ? colors.surfaceDisabled : colors.bandFill[band]}
          strokeWidth={ARC_WIDTH}
        />
      ))}
      <G
        fill={colors.onSurfaceVariant}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={Math.max(LABEL_SIZE, MIN_LABEL_SIZE_DP / canvasScale)}
        textAnchor="middle"
      >
        <SvgText {...getDialPoint(0, ARC_RADIUS)} dy={20}>
          0°
        </SvgText>
        <SvgText
          {...getDialPoint(thresholdDeg, THRESHOLD_LABEL_RADIUS)}
          dy={4}
        >{`${thresholdDeg}°`}</SvgText>
        <SvgText
          {...getDialPoint(UPRIGHT_DEG, ARC_RADIUS)}
          dy={20}
        >{`${UPRIGHT_DEG}°`}</SvgText>
      </G>
    </CanvasLayer>
  );
}
