import {
  type Branch,
  CONTACT_OHM,
  isJunction,
  isModuleOutput,
  isTransistor,
} from "@uno/circuit/branch";
import type { PinRef } from "@uno/circuit/model";
import type { Netlist } from "@uno/circuit/netlist";
import { JUNCTIONS, junctionVolts } from "@uno/circuit/solver/junction";
import { SUPPLY_VOLTS } from "@uno/circuit/uno";

/** A netlist with every control set so that the most current can flow. */
export interface WorstCase {
  netlist: Netlist;
  /** By branch. For a resistor it is the least that its controls can make it. */
  values: Float64Array;
  /** The branches that a control can open, close or turn. */
  movable: Set<Branch>;
}

/** A place where current can come from, or return to. */
interface Terminal {
  ref: PinRef;
  volts: number;
  ohm: number;
  /** The node that its voltage is measured from. Current only returns to the same one. */
  reference: number;
  /** An I/O pin or a module's output. It can be at `volts` or at 0. */
  output?: Branch;
}

export interface Route {
  ohm: number;
  branches: Branch[];
}

/** A closed way for current through one branch. */
export interface Loop extends Route {
  source: Terminal;
  sink: Terminal;
  amps: number;
}

export interface Search {
  maxOhm: number;
  crosses(branch: Branch): boolean;
}

/** So that a way without a diode in it is preferred. */
const JUNCTION_COST_OHM = 50;

/** What a branch adds to a way, or null if current cannot take it in this direction. */
function ohmThrough({ values }: WorstCase, branch: Branch, forwards: boolean): number | null {
  const { kind, index } = branch;
  if (kind === "resistor" || kind === "load") return Math.max(values[index], CONTACT_OHM);
  if (kind === "switch") return values[index] ? CONTACT_OHM : null;
  const oneWay = kind === "led" || kind === "diode" || isTransistor(kind);
  return oneWay && forwards ? CONTACT_OHM : null;
}

const costOf = ({ ohm, branches }: Route): number =>
  branches.reduce((cost, { kind }) => cost + (isJunction(kind) ? JUNCTION_COST_OHM : 0), ohm);

/**
 * The easiest way from a node to each other node, with the current or against it. A way ends at a
 * rail, and works only one control of a part, as a slide switch cannot be on both sides at once.
 */
export function routesFrom(
  circuit: WorstCase,
  start: number,
  downstream: boolean,
  { maxOhm, crosses }: Search,
): Map<number, Route> {
  const { netlist, movable } = circuit;
  const routes = new Map<number, Route>([[start, { ohm: 0, branches: [] }]]);
  const queue = new Set([start]);
  for (const node of queue) {
    queue.delete(node);
    const route = routes.get(node);
    if (!route || (node !== start && netlist.rails.has(node))) continue;
    for (const branch of netlist.branchesAt(node)) {
      const [from, to] = branch.nodes;
      const ohm = ohmThrough(circuit, branch, (from === node) === downstream);
      if (ohm === null || route.ohm + ohm > maxOhm || !crosses(branch)) continue;
      const clashes = (other: Branch): boolean => other.uid === branch.uid && movable.has(other);
      if (movable.has(branch) && route.branches.some(clashes)) continue;
      const next = from === node ? to : from;
      const longer = { ohm: route.ohm + ohm, branches: [...route.branches, branch] };
      const known = routes.get(next);
      if (known && costOf(known) <= costOf(longer)) continue;
      routes.set(next, longer);
      queue.add(next);
    }
  }
  return routes;
}

function terminalsAt({ netlist, values }: WorstCase, node: number, pins: number): Terminal[] {
  const rail = netlist.rails.get(node);
  const { ground } = netlist;
  const found: Terminal[] = rail ? [{ ...rail, ohm: 0, reference: ground }] : [];
  for (const branch of netlist.branchesAt(node)) {
    const { kind, ends, nodes, ohm, pin } = branch;
    if (kind === "source") {
      const plus = { ref: ends[1], volts: values[branch.index], ohm, reference: nodes[0] };
      found.push(node === nodes[1] ? plus : { ...plus, ref: ends[0], volts: 0, ohm: 0 });
    }
    const drives = pin === undefined ? isModuleOutput(branch) : kind === "pin" && pins & (1 << pin);
    if (drives && !rail) {
      found.push({ ref: ends[0], volts: SUPPLY_VOLTS, ohm, reference: ground, output: branch });
    }
  }
  return found;
}

/** The current that a voltage pushes through a resistance and some diodes in series. */
function seriesAmps({ values }: WorstCase, volts: number, ohm: number, branches: Branch[]): number {
  const needed = (amps: number): number =>
    branches.reduce(
      (sum, { kind, index }) =>
        sum + (isJunction(kind) ? junctionVolts(JUNCTIONS[kind], values[index], amps) : 0),
      amps * ohm,
    );
  let [low, high] = [1e-9, 100];
  for (let round = 0; round < 16; round++) {
    const middle = Math.sqrt(low * high);
    if (needed(middle) > volts) high = middle;
    else low = middle;
  }
  return low;
}

type End = Route & { terminal: Terminal };

/** The few easiest are enough, and keep a large circuit from being tried in every pairing. */
const ENDS_TRIED = 4;

function endsFrom(
  circuit: WorstCase,
  node: number,
  downstream: boolean,
  search: Search,
  pins: number,
): End[] {
  const routes = circuit.netlist.rails.has(node)
    ? new Map([[node, { ohm: 0, branches: [] }]])
    : routesFrom(circuit, node, downstream, search);
  return [...routes]
    .flatMap(([end, route]) =>
      terminalsAt(circuit, end, pins)
        .filter(({ volts, output }) => output || volts > 0 !== downstream)
        .map((terminal) => ({ ...route, terminal })),
    )
    .sort((a, b) => costOf(a) + a.terminal.ohm - costOf(b) - b.terminal.ohm)
    .slice(0, ENDS_TRIED);
}

/**
 * The loops in which current can pass a branch, strongest first. The I/O pins in `pins` count as
 * outputs at whichever level helps. A loop's `ohm` leaves out the branch itself and its terminals.
 */
export function loopsThrough(
  circuit: WorstCase,
  branch: Branch,
  { forwards, maxOhm, pins }: { forwards: boolean; maxOhm: number; pins: number },
): Loop[] {
  const [from, to] = forwards ? branch.nodes : [branch.nodes[1], branch.nodes[0]];
  if (from === to) return [];
  const search = { maxOhm, crosses: (other: Branch) => other !== branch };
  const sinks = endsFrom(circuit, to, true, search, pins);
  const ownOhm = isJunction(branch.kind) ? 0 : circuit.values[branch.index];
  return endsFrom(circuit, from, false, search, pins)
    .flatMap(({ terminal: source, ...up }) =>
      sinks
        .filter(
          ({ terminal }) => terminal.reference === source.reference && terminal.ref !== source.ref,
        )
        .filter((down) => !down.branches.some((other) => up.branches.includes(other)))
        .map(({ terminal: sink, ...down }) => {
          const branches = [...up.branches, branch, ...down.branches];
          const ohm = up.ohm + down.ohm;
          const total = ohm + ownOhm + source.ohm + sink.ohm;
          return {
            source,
            sink,
            branches,
            ohm,
            amps: seriesAmps(circuit, source.volts, total, branches),
          };
        }),
    )
    .sort((a, b) => b.amps - a.amps);
}

export const pinsOfLoop = ({ source, sink, branches }: Loop): PinRef[] => [
  source.ref,
  sink.ref,
  ...branches.flatMap(({ ends }) => ends),
];
