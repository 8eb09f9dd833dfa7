import type { Circuit, Point, Wire } from "@uno/circuit/model";
import { route } from "@uno/routing/route";
import type { Connection } from "@uno/routing/scene";
import { layoutOf } from "@/features/wires/layout";

/** Routes a circuit's wires, and after them any extra connections. */
export function routeWires(
  circuit: Circuit,
  live: boolean,
  extras: Connection[] = [],
): { wires: Wire[]; extraPaths: Point[][] } {
  const { bodies, endOf } = layoutOf(circuit);
  const connections = circuit.wires.map(({ fromPin, toPin, path }) => {
    const [from, to] = [endOf(fromPin), endOf(toPin)];
    return from && to && { from, to, path };
  });
  const known = connections.filter((connection) => connection !== undefined);
  const paths = route({ bodies, connections: [...known, ...extras] }, { live });
  let next = 0;
  const wires = circuit.wires.map((wire, i) => {
    const path = connections[i] ? paths[next++] : wire.path;
    return path === wire.path ? wire : { ...wire, path };
  });
  return { wires, extraPaths: paths.slice(next) };
}

function rerouted(circuit: Circuit, live: boolean): Circuit {
  const { wires } = routeWires(circuit, live);
  return wires.every((wire, i) => wire === circuit.wires[i]) ? circuit : { ...circuit, wires };
}

/** Fills in missing paths and repairs broken ones. What needs no change stays the same object. */
export const withRoutes = (circuit: Circuit): Circuit => rerouted(circuit, false);

/** One step of a drag, from the wires of the step before. Only wires whose ends moved change. */
export const withLiveRoutes = (circuit: Circuit): Circuit => rerouted(circuit, true);

/** Forgets every path and routes the circuit from scratch. */
export const withFreshRoutes = (circuit: Circuit): Circuit =>
  withRoutes({ ...circuit, wires: circuit.wires.map((wire) => ({ ...wire, path: [] })) });
