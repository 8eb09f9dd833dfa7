import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's width, which is 0 until it has been laid out, and the `onLayout` that measures it. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A hidden screen measures 0. Keeping the last width spares it a redraw when it comes back.
  return [width, ({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)];
}
