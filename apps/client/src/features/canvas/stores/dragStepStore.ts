import type { Point } from "@uno/circuit/model";
import { create } from "zustand";
import type { WireColour } from "@/features/wires/palette";

/** What changes at each step of a drag. Only `DragPath` and `Sliding` follow it. */
export interface DragStep {
  shift: Point;
  /** The wires of the dragged parts, as one SVG path for each colour. */
  lines: Partial<Record<WireColour, string>>;
  /** The strips that the dragged part would plug into, as an SVG path. */
  strips: string;
}

export const NO_STEP: DragStep = { shift: { x: 0, y: 0 }, lines: {}, strips: "" };

export const useDragStep = create<DragStep>(() => NO_STEP);
