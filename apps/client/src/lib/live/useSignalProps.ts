import type { Signal } from "@/lib/live/signal";
import { useSignal } from "@/lib/live/useSignal";

/** The props that keep an element level with a signal: plain attributes, or a text as `children`. */
export const useSignalProps = <T>(signal: Signal<T>, draw: (value: T) => object): object =>
  draw(useSignal(signal));
