import type { PropsWithChildren, ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { Svg } from "react-native-svg";
import type { Bounds } from "@/src/ui/art/giraffe";
import { CANVAS, type Point } from "./geometry";

interface Props extends PropsWithChildren {
  /** The canvas position of the children's (0, 0). */
  origin: Point;
  /** The children's extent. Android keeps a bitmap of this size, so keep it tight. */
  bounds: Bounds;
}

function formatFraction(length: number, totalLength: number): DimensionValue {
  return `${(100 * length) / totalLength}%`;
}

export default function CanvasLayer({
  origin,
  bounds,
  children,
}: Props): ReactNode {
  const { left, top, width, height } = bounds;
  return (
    <View
      style={{
        position: "absolute",
        left: formatFraction(origin.x + left, CANVAS.width),
        top: formatFraction(origin.y + top, CANVAS.height),
        width: formatFraction(width, CANVAS.width),
        height: formatFraction(height, CANVAS.height),
      }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left} ${top} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
