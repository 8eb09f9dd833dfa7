import type { Rect } from "@uno/circuit/shape";
import type { ReactNode } from "react";
import Svg from "react-native-svg";

export interface PictureSize {
  width: number;
  height: number;
}

interface PictureProps extends PictureSize {
  /** What must be in view, in canvas units. */
  bounds: Rect;
  margin: number;
  children: ReactNode;
}

/** Centres a piece of the canvas in a box, as large as fits. */
export function Picture({ width, height, bounds, margin, children }: PictureProps) {
  if (width <= 0 || height <= 0) return null;
  const scale = Math.min(
    width / (bounds.width + 2 * margin),
    height / (bounds.height + 2 * margin),
  );
  const [across, down] = [width / scale, height / scale];
  const left = bounds.x + (bounds.width - across) / 2;
  const top = bounds.y + (bounds.height - down) / 2;
  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${across} ${down}`} aria-hidden>
      {children}
    </Svg>
  );
}
