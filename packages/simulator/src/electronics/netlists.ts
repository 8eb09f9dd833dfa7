import type { Circuit } from "@uno/circuit/model";
import { Netlist } from "@uno/circuit/netlist";
import { netsOf } from "@uno/simulator/electronics/nets";
import { sameData } from "@uno/simulator/electronics/plain-data";
import type { Part } from "@uno/simulator/parts/definition";
import { definitionOf } from "@uno/simulator/parts/registry";

const netlists = new WeakMap<Circuit, Netlist<Part>>();
let latest: Circuit | undefined;

/** Whether two circuits differ only in settings, in places and in the paths of their wires. */
function sameWiring(a: Circuit, b: Circuit): boolean {
  const pairwise = <T>(left: T[], right: T[], same: (x: T, y: T) => boolean): boolean =>
    left.length === right.length && left.every((item, index) => same(item, right[index]));
  return (
    pairwise(a.wires, b.wires, (x, y) => x.fromPin === y.fromPin && x.toPin === y.toPin) &&
    pairwise(a.components, b.components, (x, y) => x.uid === y.uid && x.defId === y.defId) &&
    (pairwise(
      a.components,
      b.components,
      (p, q) => p.x === q.x && p.y === q.y && p.rotation === q.rotation,
    ) ||
      sameData(netsOf(a).plugs, netsOf(b).plugs))
  );
}

function build(circuit: Circuit): Netlist<Part> {
  const parts = circuit.components.flatMap(({ uid, defId }) => {
    const definition = definitionOf(defId);
    if (!definition) return [];
    const { elements, supply } = definition.model;
    return [{ uid, defId, shape: definition.shape, elements, supply }];
  });
  return new Netlist(netsOf(circuit), parts);
}

/** Turning a knob or moving a part keeps the netlist, and with it all that has been solved. */
export function netlistOf(circuit: Circuit): Netlist<Part> {
  const netlist =
    netlists.get(circuit) ??
    (latest && sameWiring(latest, circuit) ? netlists.get(latest) : undefined) ??
    build(circuit);
  netlists.set(circuit, netlist);
  latest = circuit;
  return netlist;
}
