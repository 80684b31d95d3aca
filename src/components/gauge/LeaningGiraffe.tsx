import type { ReactNode } from "react";
import {
  interpolate,
  useDerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { SLIGHTLY_LOW_BAND_DEG, UPRIGHT_DEG } from "@/src/constants/rules";
import type { Band } from "@/src/types/model";
import {
  HEAD_BOUNDS,
  HEAD_BY_BAND,
  HEAD_DROOP_DEG,
  NECK_JOINT_DROOP_DEG,
  NECK_SEGMENT_BOUNDS,
  NECK_SEGMENT_LENGTH,
  NECK_SEGMENTS,
} from "@/src/ui/art/giraffe";
import ShapePaths from "../giraffe/ShapePaths";
import CanvasLayer from "./CanvasLayer";
import { NECK_BASE } from "./geometry";
import RotatingLayer from "./RotatingLayer";

interface Props {
  angleDeg: SharedValue<number>;
  band: Band;
  thresholdDeg: number;
  canvasScale: number;
}

export default function LeaningGiraffe({
  angleDeg,
  band,
  thresholdDeg,
  canvasScale,
}: Props): ReactNode {
  const droop = useDerivedValue(() =>
    interpolate(
      angleDeg.get(),
      [0, thresholdDeg, thresholdDeg + SLIGHTLY_LOW_BAND_DEG, UPRIGHT_DEG],
      [1, 0.6, 0.15, 0],
    ),
  );

  /** Each joint contains the next one, so the rotations add up to a curve. The last joint carries the head. */
  function renderJoint(index: number): ReactNode {
    const segment = NECK_SEGMENTS[index];
    const pivot = {
      x: NECK_BASE.x,
      y: NECK_BASE.y - index * NECK_SEGMENT_LENGTH,
    };
    return (
      <RotatingLayer
        pivot={pivot}
        canvasScale={canvasScale}
        progress={droop}
        maxRotationDeg={segment ? NECK_JOINT_DROOP_DEG : HEAD_DROOP_DEG}
      >
        <CanvasLayer
          origin={pivot}
          bounds={segment ? NECK_SEGMENT_BOUNDS : HEAD_BOUNDS}
        >
          <ShapePaths shapes={segment ?? HEAD_BY_BAND[band]} />
        </CanvasLayer>
        {segment && renderJoint(index + 1)}
      </RotatingLayer>
    );
  }

  return renderJoint(0);
}
