import type { Rect } from "@uno/circuit/shape";
import type { ReactNode } from "react";
import type { DragStep } from "@/features/canvas/stores/dragStepStore";

export interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke: string;
  strokeWidth: number;
  strokeLinecap?: "round";
  strokeLinejoin?: "round";
  testID?: string;
}

export interface DragPathProps extends Paint {
  outline(step: DragStep): string;
}

export interface SlidingProps {
  box: Rect;
  layer: number;
  /** While true, it moves with the drag. */
  slides: boolean;
  children: ReactNode;
}
