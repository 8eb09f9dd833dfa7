import type { KnobView } from "@uno/simulator/parts/controls/knob";
import { type Handle, readableValue, valueSignal } from "@/features/controls/stores/controlStore";
import type { DialSignals } from "@/features/parts/drawing";
import { readablePart } from "@/features/simulation/stores/simulationStore";
import { mapped } from "@/lib/live/signal";
import { stopAll } from "@/lib/stopAll";

export function dialSignals(handle: Handle): DialSignals {
  const value = readableValue(handle);
  const view = mapped(readablePart(handle.part.uid), (part) => part as KnobView | undefined);
  return {
    position: valueSignal(handle),
    text: (write) => ({
      // While the board is on, its view sets the pace, so that value and voltage change together.
      get: () => write(view.get()?.value ?? value.get(), view.get()?.volts ?? null),
      subscribe: (listener) => stopAll([value.subscribe(listener), view.subscribe(listener)]),
    }),
  };
}
