import { useSyncExternalStore } from "react";
import type { Signal } from "@/lib/live/signal";

/** The props that keep an SVG shape or a View level with a signal. Each must be a plain attribute. */
export const useSignalProps = <T>(signal: Signal<T>, draw: (value: T) => object): object =>
  draw(useSyncExternalStore(signal.subscribe, signal.get));
