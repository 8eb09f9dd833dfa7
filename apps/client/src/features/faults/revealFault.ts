import type { Fault } from "@uno/simulator/snapshot";
import { revealPins } from "@/features/canvas/actions";
import { currentCircuit } from "@/features/canvas/stores/canvasStore";
import { blamedWire } from "@/features/faults/remedy";

/** Brings the red wire into view. */
export function revealFault(fault: Fault): void {
  const wire = blamedWire(fault, currentCircuit());
  if (wire) revealPins([wire.fromPin, wire.toPin]);
}
