import type { Rect } from "@uno/circuit/shape";
import type { ReactNode } from "react";

export interface SlidingProps {
  box: Rect;
  layer: number;
  /** While true, it moves with the drag. */
  slides: boolean;
  children: ReactNode;
}
