import type { Point } from "@uno/circuit/model";
import { create } from "zustand";
import type { WireOutline } from "@/features/wires/outlines";

/** What changes at each step of a drag. Only `DragPath` and `Sliding` follow it. */
export interface DragStep {
  shift: Point;
  /** By id, for the wires of the dragged parts. */
  outlines: Map<string, WireOutline>;
  /** The strips that the dragged part would plug into, as an SVG path. */
  strips: string;
}

export const useDragStep = create<DragStep>(() => ({
  shift: { x: 0, y: 0 },
  outlines: new Map(),
  strips: "",
}));
