import type { Rect } from "@uno/circuit/shape";
import { Platform, type ViewStyle } from "react-native";

/** From the bottom up. The order of elements is the keyboard's, part by part. */
export const LAYER = { bases: 0, holes: 1, parts: 2, wires: 3, pins: 4, lifted: 10, live: 20 };

/** A browser keeps such a view as a picture of its own. Naming "transform" would blur it at a zoom. */
export const OWN_LAYER: object = Platform.OS === "web" ? { willChange: "opacity" } : {};

export const frameStyle = ({ x, y, width, height }: Rect, zIndex?: number): ViewStyle => ({
  position: "absolute",
  left: x,
  top: y,
  width,
  height,
  zIndex,
});

/** A browser's buttons would otherwise ignore the cursor that the canvas chooses. */
export const CANVAS_CURSOR: object = Platform.OS === "web" ? { cursor: "inherit" } : {};

/** The same, for a view that slides about for a short while. */
export const SLIDING: object = Platform.OS === "web" ? { willChange: "transform" } : {};
