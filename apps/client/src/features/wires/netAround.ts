import type { Circuit, PinRef } from "@uno/circuit/model";
import { netsOf } from "@uno/simulator/electronics/nets";

/** The wires, pins and holes that are one conductor with a pin. */
export function netAround(
  circuit: Circuit,
  ref: PinRef,
): { wireIds: Set<string>; pins: readonly PinRef[] } {
  const nets = netsOf(circuit);
  const wires = circuit.wires.filter(({ fromPin }) => nets.joined(fromPin, ref));
  return { wireIds: new Set(wires.map(({ id }) => id)), pins: nets.pinsOf(nets.netOf(ref)) };
}
