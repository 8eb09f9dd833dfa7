import { type RefObject, useMemo, useRef } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type CodeMetrics, useCodeMetrics } from "@/features/code/hooks/useCodeMetrics";

/** Lines are drawn in blocks of this many, so that most scrolling draws nothing. */
const BLOCK = 12;

/** The part of the code that is in view. */
interface View {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Scroller {
  scrollTo(x: number, y: number): void;
}

export interface Viewport {
  store: StoreApi<View>;
  metrics: CodeMetrics;
  scroller: RefObject<Scroller | null>;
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
  const scroller = useRef<Scroller>(null);
  const store = useMemo(() => createStore<View>(() => ({ x: 0, y: 0, width: 0, height: 0 })), []);

  return useMemo(() => {
    const { lineHeight, columnWidth, topOf, leftOf } = metrics;
    const blockAt = (y: number) => Math.floor(y / lineHeight / BLOCK);
    const scrollTo = (left: number, top: number) => {
      const [x, y] = [Math.max(0, left), Math.max(0, top)];
      if (x !== store.getState().x || y !== store.getState().y) scroller.current?.scrollTo(x, y);
    };
    return {
      store,
      metrics,
      scroller,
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
        const isClear = top >= y + margin && top + lineHeight <= y + height - margin;
        scrollTo(0, isClear ? y : top - (height - lineHeight) / 2);
      },
      showCaret(line, column) {
        const { x, y, width, height } = store.getState();
        const top = topOf(line);
        const left = leftOf(column);
        const margin = 3 * columnWidth;
        const fitsFromStart = left + margin < width && left < x + margin;
        scrollTo(
          fitsFromStart ? 0 : Math.min(left - margin, Math.max(x, left + margin - width)),
          Math.min(top, Math.max(y, top + lineHeight * 1.5 - height)),
        );
      },
    };
  }, [metrics, store]);
}
