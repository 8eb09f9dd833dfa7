import type { Circuit } from "@uno/circuit/model";
import { Nets } from "@uno/circuit/nets";
import { definitionOf } from "@uno/simulator/parts/registry";

const netsByCircuit = new WeakMap<Circuit, Nets>();

/** Worked out once for each circuit object, so a circuit must never be changed in place. */
export function netsOf(circuit: Circuit): Nets {
  const nets = netsByCircuit.get(circuit) ?? new Nets(circuit, (id) => definitionOf(id)?.shape);
  netsByCircuit.set(circuit, nets);
  return nets;
}
