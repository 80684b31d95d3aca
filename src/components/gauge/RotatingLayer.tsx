import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from "react-native-reanimated";
import type { Point } from "./geometry";

interface Props extends PropsWithChildren {
  pivot: Point;
  /** Size of one canvas unit in dp. */
  canvasScale: number;
  /** From 0, no rotation, to 1, `maxRotationDeg`. */
  progress: DerivedValue<number>;
  maxRotationDeg: number;
}

/** Rotates a view on the UI thread, so that neither React nor the SVG renderer runs per frame. */
export default function RotatingLayer({
  pivot,
  canvasScale,
  progress,
  maxRotationDeg,
  children,
}: Props): ReactNode {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * maxRotationDeg}deg` }],
  }));
  const transformOrigin = [pivot.x * canvasScale, pivot.y * canvasScale, 0];

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { transformOrigin }, rotation]}
    >
      {children}
    </Animated.View>
  );
}
