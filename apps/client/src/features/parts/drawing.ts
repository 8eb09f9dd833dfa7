import type { PartProps } from "@uno/circuit/model";
import type { PartShape } from "@uno/circuit/shape";
import type { ComponentType } from "react";
import type { Signal } from "@/lib/live/signal";

/** How far a glow may reach beyond a part's box. Everything else stays inside it. */
export const DRAWING_BLEED = 20;

/** A dial on the workbench, for `Live` shapes and labels. */
export interface DialSignals {
  /** It follows the finger, and does not wait for the board. */
  position: Signal<number>;
  /** It changes only as fast as one can read. There are no volts while the wiper floats. */
  text(write: (value: number, volts: number | null) => string): Signal<string>;
}

/**
 * A drawing is a pure SVG fragment of the unrotated part, in canvas units from the top left of its
 * box. It reads on a light and a dark canvas, and leaves red and blue dots to the pin markers.
 */
export interface DrawingProps<View = never> {
  shape: PartShape;
  /** The part's saved settings, on top of its definition's defaults. */
  props: PartProps;
  /** Undefined while the board is stopped. */
  view: View | undefined;
  /** What the drawing's `glideOf` picks from each frame's view. It stands in for `view`. */
  glide?: Signal<number>;
  /** It stands in for `view` too. */
  dial?: DialSignals;
}

export type Drawing = ComponentType<DrawingProps> & {
  /** For a drawing whose picture follows one number, which it shows with `Live` shapes. */
  glideOf?(view: never): number;
};

/** By defId. */
export type Drawings = Record<string, Drawing>;

/** The transform of a piece that has moved back. Given none, iOS would keep the last. */
export const AT_REST = "translate(0 0)";
