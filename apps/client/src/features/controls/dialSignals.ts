import type { KnobView } from "@uno/simulator/parts/controls/knob";
import { type Handle, readableValue, valueSignal } from "@/features/controls/stores/controlStore";
import type { DialSignals } from "@/features/parts/drawing";
import { readableSignal } from "@/features/simulation/stores/simulationStore";

export function dialSignals(handle: Handle): DialSignals {
  const value = readableValue(handle);
  const view = readableSignal(({ parts }) => parts[handle.part.uid] as KnobView | undefined);
  function subscribe(listener: () => void): () => void {
    const stops = [value.subscribe(listener), view.subscribe(listener)];
    return () => {
      for (const stop of stops) stop();
    };
  }
  return {
    position: valueSignal(handle),
    text: (write) => ({
      // While the board is on, its view sets the pace, so that value and voltage change together.
      get: () => write(view.get()?.value ?? value.get(), view.get()?.volts ?? null),
      subscribe,
    }),
  };
}
