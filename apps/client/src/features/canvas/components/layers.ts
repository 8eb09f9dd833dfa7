import type { Rect } from "@uno/circuit/shape";
import { Platform, type ViewStyle } from "react-native";

/**
 * From the bottom up. A dragged part's pieces are `lifted` above their own layers, and its wires are
 * `live`, between its body and its pins. The order of elements is the keyboard's, part by part.
 */
export const LAYER = { bases: 0, holes: 1, parts: 2, wires: 3, pins: 4, lifted: 10, live: 13 };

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

/**
 * The same frame for one of many unseen siblings. A browser would sort each positioned one into
 * its layers in every frame, so there margins place it.
 */
export const spotStyle = (frame: Rect): object =>
  Platform.OS === "web"
    ? {
        position: "static",
        zIndex: "auto",
        marginLeft: frame.x,
        marginTop: frame.y,
        marginBottom: -frame.y - frame.height,
        width: frame.width,
        height: frame.height,
      }
    : frameStyle(frame);

/** A browser's buttons would otherwise ignore the cursor that the canvas chooses. */
export const CANVAS_CURSOR: object = Platform.OS === "web" ? { cursor: "inherit" } : {};
