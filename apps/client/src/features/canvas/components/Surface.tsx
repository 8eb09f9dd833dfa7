import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import type { SurfaceProps } from "@/features/canvas/components/surfaceProps";
import { visibleRect } from "@/features/canvas/geometry/camera";
import { useView } from "@/features/canvas/stores/cameraStore";
import { grow, overlap } from "@/features/geometry/rect";

/** Pixels that are drawn beyond the view, for a pan to run into. */
const AHEAD = 240;
const ORIGIN = { x: 0, y: 0 };

/**
 * A native SVG is a bitmap of its own size. So this one covers only what is in view, and is drawn
 * at the camera's zoom and scaled back, which keeps it both sharp and small.
 */
export function Surface({ region, origin = ORIGIN, children }: SurfaceProps): ReactNode {
  const rested = useView((view) => view.rested);
  const size = useView((view) => view.size);
  const { scale } = rested;
  const inView = grow(visibleRect(rested, size), AHEAD / scale);
  const drawn = region ? overlap(region, inView) : inView;
  if (!drawn) return null;
  const [left, top] = [drawn.x - origin.x, drawn.y - origin.y];
  const [width, height] = [Math.ceil(drawn.width * scale), Math.ceil(drawn.height * scale)];
  const transform = [{ scale: 1 / scale }];
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={{
        position: "absolute",
        left,
        top,
        width,
        height,
        transformOrigin: "0px 0px",
        transform,
      }}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${left} ${top} ${width / scale} ${height / scale}`}
      >
        {children}
      </Svg>
    </View>
  );
}
