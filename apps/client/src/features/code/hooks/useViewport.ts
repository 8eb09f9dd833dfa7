import { type RefObject, useMemo, useRef } from "react";
import type { ScrollView } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type CodeMetrics, useCodeMetrics } from "@/features/code/hooks/useCodeMetrics";

/** Lines are drawn in blocks of this many, so that most scrolling draws nothing. */
const BLOCK = 12;

/** The part of the code that is in view. */
export interface View {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Viewport {
  store: StoreApi<View>;
  metrics: CodeMetrics;
  vertical: RefObject<ScrollView | null>;
  horizontal: RefObject<ScrollView | null>;
  /** The first and last line to draw, with some to spare. */
  firstLine(view: View): number;
  lastLine(view: View): number;
  isInView(line: number): boolean;
  /** Brings a line to the middle, unless it is in view already. */
  showLine(line: number): void;
  /** Scrolls as little as it takes. */
  showCaret(line: number, column: number): void;
}

export function useViewport(): Viewport {
  const metrics = useCodeMetrics();
  const vertical = useRef<ScrollView>(null);
  const horizontal = useRef<ScrollView>(null);
  const store = useMemo(() => createStore<View>(() => ({ x: 0, y: 0, width: 0, height: 0 })), []);

  return useMemo(() => {
    const { lineHeight, columnWidth, topOf, leftOf } = metrics;
    const blockAt = (y: number) => Math.floor(y / lineHeight / BLOCK);
    const scroll = (axis: "x" | "y", wanted: number) => {
      const offset = Math.max(0, wanted);
      if (offset === store.getState()[axis]) return;
      (axis === "x" ? horizontal : vertical).current?.scrollTo({ [axis]: offset, animated: false });
    };
    return {
      store,
      metrics,
      vertical,
      horizontal,
      firstLine: ({ y }) => Math.max(0, blockAt(y) - 1) * BLOCK + 1,
      lastLine: ({ y, height }) => (blockAt(y + height) + 2) * BLOCK,
      isInView(line) {
        const { y, height } = store.getState();
        return topOf(line) >= y && topOf(line + 1) <= y + height;
      },
      showLine(line) {
        const { y, height } = store.getState();
        const top = topOf(line);
        const margin = Math.min(lineHeight, (height - lineHeight) / 2);
        if (top < y + margin || top + lineHeight > y + height - margin)
          scroll("y", top - (height - lineHeight) / 2);
        scroll("x", 0);
      },
      showCaret(line, column) {
        const { x, y, width, height } = store.getState();
        const top = topOf(line);
        const left = leftOf(column);
        const margin = 3 * columnWidth;
        scroll("y", Math.min(top, Math.max(y, top + lineHeight * 1.5 - height)));
        scroll(
          "x",
          left + margin < width && left < x + margin
            ? 0
            : Math.min(left - margin, Math.max(x, left + margin - width)),
        );
      },
    };
  }, [metrics, store]);
}
