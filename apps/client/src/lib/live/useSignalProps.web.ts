import { type RefObject, useLayoutEffect, useRef } from "react";
import type { Signal } from "@/lib/live/signal";

interface SvgShape {
  elementRef: RefObject<SVGElement | null>;
}

function write(element: Element, prop: string, value: string): void {
  if (prop !== "children")
    element.setAttribute(
      prop.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`),
      value,
    );
  // A new text node would be laid out from scratch.
  else if (element.firstChild) element.firstChild.nodeValue = value;
  else element.append(value);
}

/** Writes to the element itself: on a slow computer, a pass through React takes a third of a frame. */
export function useSignalProps<T>(signal: Signal<T>, draw: (value: T) => object): object {
  const target = useRef<HTMLElement | SvgShape>(null);
  const shown = useRef<Record<string, unknown>>({});
  useLayoutEffect(() => {
    const { current } = target;
    const element = current instanceof HTMLElement ? current : current?.elementRef.current;
    let drawn = signal.get();
    function show(): void {
      for (const [prop, attribute] of Object.entries(draw(drawn))) {
        if (shown.current[prop] === attribute) continue;
        shown.current[prop] = attribute;
        if (element) write(element, prop, String(attribute));
      }
    }
    show();
    return signal.subscribe(() => {
      const value = signal.get();
      if (value === drawn) return;
      drawn = value;
      show();
    });
  }, [signal, draw]);
  return { ref: target };
}
