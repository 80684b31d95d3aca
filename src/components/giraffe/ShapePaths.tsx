import { memo, type ReactNode } from "react";
import { G, Path } from "react-native-svg";
import type { Shape } from "@/src/ui/art/giraffe";

function ShapePaths({ shapes }: { shapes: Shape[] }): ReactNode {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </G>
  );
}

export default memo(ShapePaths);
