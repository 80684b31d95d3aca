import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import { CANVAS, type Point } from "./geometry";

/** An SVG that covers the canvas. `origin` is the canvas position of its children's (0, 0). */
export default function CanvasLayer({
  origin = { x: 0, y: 0 },
  children,
}: PropsWithChildren<{ origin?: Point }>): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-origin.x} ${-origin.y} ${CANVAS.width} ${CANVAS.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
