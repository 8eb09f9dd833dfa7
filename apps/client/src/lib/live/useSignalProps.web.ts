import { type RefObject, useLayoutEffect, useRef } from "react";
import type { Signal } from "@/lib/live/signal";

const attributeOf = (prop: string): string =>
  prop.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

/** Writes to the element itself: on a slow computer, a pass through React takes a third of a frame. */
export function useSignalProps<T extends number | string>(
  signal: Signal<T>,
  draw: (value: T) => object,
): object {
  const shape = useRef<{ elementRef: RefObject<SVGElement | null> }>(null);
  const shown = useRef<Record<string, unknown>>({});
  useLayoutEffect(() => {
    let drawn: T | undefined;
    function follow(): void {
      const value = signal.get();
      if (value === drawn) return;
      drawn = value;
      for (const [prop, attribute] of Object.entries(draw(value))) {
        if (shown.current[prop] === attribute) continue;
        shown.current[prop] = attribute;
        shape.current?.elementRef.current?.setAttribute(attributeOf(prop), String(attribute));
      }
    }
    follow();
    return signal.subscribe(follow);
  }, [signal, draw]);
  return { ref: shape };
}
