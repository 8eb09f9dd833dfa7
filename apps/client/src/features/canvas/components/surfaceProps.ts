import type { Point } from "@uno/circuit/model";
import type { Rect } from "@uno/circuit/shape";
import type { ReactNode } from "react";

export interface SurfaceProps {
  /** The piece of the canvas that the drawing stays in, where that is known. */
  region?: Rect;
  /** Where the parent's corner lies on the canvas. The drawing is measured from there. */
  origin?: Point;
  children: ReactNode;
}
