import { useSyncExternalStore } from "react";
import type { Signal } from "@/lib/live/signal";

/** The props that keep an SVG shape level with a signal. */
export const useSignalProps = <T extends number | string>(
  signal: Signal<T>,
  draw: (value: T) => object,
): object => draw(useSyncExternalStore(signal.subscribe, signal.get));
