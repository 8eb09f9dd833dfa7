import { useSyncExternalStore } from "react";
import type { Signal } from "@/lib/live/signal";

/** Renders again at each change. */
export const useSignal = <T>(signal: Signal<T>): T =>
  useSyncExternalStore(signal.subscribe, signal.get);
