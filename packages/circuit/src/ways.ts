import { type Branch, CONTACT_OHM, isJunction, isTransistor } from "@uno/circuit/branch";
import type { Netlist } from "@uno/circuit/netlist";

/** A netlist with every control set so that the most current can flow. */
export interface WorstCase {
  netlist: Netlist;
  /** By branch. For a resistor it is the least that its controls can make it. */
  values: Float64Array;
  /** The branches that a control can open, close or turn. */
  movable: Set<Branch>;
}

/** A way for current, as its last step. Ways that begin alike share their earlier steps. */
export interface Way {
  ohm: number;
  /** What makes one way easier than another. */
  cost: number;
  last?: { branch: Branch; before: Way };
}

export const NO_WAY: Way = { ohm: 0, cost: 0 };

export interface Search {
  maxOhm: number;
  crosses(branch: Branch): boolean;
}

/** So that a way without a diode in it is preferred. */
const JUNCTION_COST_OHM = 50;

/** From the start of the way. */
export function branchesOf(way: Way): Branch[] {
  const branches: Branch[] = [];
  for (let step = way.last; step; step = step.before.last) branches.push(step.branch);
  return branches.reverse();
}

/** What a branch adds to a way, or null if current cannot take it in this direction. */
function ohmThrough({ values }: WorstCase, branch: Branch, forwards: boolean): number | null {
  const { kind, index } = branch;
  if (kind === "resistor" || kind === "load") return Math.max(values[index], CONTACT_OHM);
  if (kind === "switch") return values[index] ? CONTACT_OHM : null;
  const oneWay = kind === "led" || kind === "diode" || isTransistor(kind);
  return oneWay && forwards ? CONTACT_OHM : null;
}

/** A way works only one control of a part, as a slide switch cannot be on both sides at once. */
const clashes = ({ movable }: WorstCase, way: Way, branch: Branch): boolean =>
  movable.has(branch) &&
  branchesOf(way).some((other) => other.uid === branch.uid && movable.has(other));

/** The easiest way from a node to each other, with the current or against it. Each ends at a rail. */
export function waysFrom(
  circuit: WorstCase,
  start: number,
  downstream: boolean,
  { maxOhm, crosses }: Search,
): Map<number, Way> {
  const { netlist } = circuit;
  const ways = new Map([[start, NO_WAY]]);
  const queue = new Set([start]);
  for (const node of queue) {
    queue.delete(node);
    const way = ways.get(node);
    if (!way || (node !== start && netlist.rails.has(node))) continue;
    for (const branch of netlist.branchesAt(node)) {
      const leaves = branch.nodes[0] === node;
      const ohm = ohmThrough(circuit, branch, leaves === downstream);
      if (ohm === null || way.ohm + ohm > maxOhm || !crosses(branch)) continue;
      const next = branch.nodes[leaves ? 1 : 0];
      const cost = way.cost + ohm + (isJunction(branch.kind) ? JUNCTION_COST_OHM : 0);
      if ((ways.get(next)?.cost ?? Infinity) <= cost || clashes(circuit, way, branch)) continue;
      ways.set(next, { ohm: way.ohm + ohm, cost, last: { branch, before: way } });
      queue.add(next);
    }
  }
  return ways;
}
