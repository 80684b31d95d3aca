import type { ReactNode } from "react";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";
import { UPRIGHT_DEG } from "@/src/constants/rules";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import CanvasLayer from "./CanvasLayer";
import { DIAL_CENTER } from "./geometry";
import RotatingLayer from "./RotatingLayer";

const NEEDLE_BOUNDS = { left: -114, top: -14, width: 128, height: 28 };

interface Props {
  angleDeg: SharedValue<number>;
  canvasScale: number;
}

export default function Needle({ angleDeg, canvasScale }: Props): ReactNode {
  const { colors } = useAppTheme();
  const progress = useDerivedValue(() => angleDeg.get() / UPRIGHT_DEG);

  return (
    <RotatingLayer
      pivot={DIAL_CENTER}
      canvasScale={canvasScale}
      progress={progress}
      maxRotationDeg={180}
    >
      <CanvasLayer origin={DIAL_CENTER} bounds={NEEDLE_BOUNDS}>
        <Path
          d="M0 -5L-112 0L0 5Z"
          fill={colors.onSurface}
          stroke={colors.onSurface}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle
          r={9}
          fill={colors.background}
          stroke={colors.onSurface}
          strokeWidth={7}
        />
      </CanvasLayer>
    </RotatingLayer>
  );
}
