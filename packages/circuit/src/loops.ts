import { type Branch, isJunction, isModuleOutput } from "@uno/circuit/branch";
import type { PinRef } from "@uno/circuit/model";
import { JUNCTIONS, junctionVolts } from "@uno/circuit/solver/junction";
import { SUPPLY_VOLTS } from "@uno/circuit/uno";
import {
  branchesOf,
  NO_WAY,
  type Search,
  type Way,
  type WorstCase,
  waysFrom,
} from "@uno/circuit/ways";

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

/** A closed way for current through one branch. */
export interface Loop {
  ohm: number;
  branches: Branch[];
  source: Terminal;
  sink: Terminal;
  amps: number;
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

interface End {
  ohm: number;
  branches: Branch[];
  terminal: Terminal;
}

/** The few easiest are enough, and keep a large circuit from being tried in every pairing. */
const ENDS_TRIED = 4;

function endsFrom(
  circuit: WorstCase,
  node: number,
  downstream: boolean,
  search: Search,
  pins: number,
): End[] {
  const ways = circuit.netlist.rails.has(node)
    ? new Map([[node, NO_WAY]])
    : waysFrom(circuit, node, downstream, search);
  const ends: { way: Way; terminal: Terminal }[] = [];
  for (const [end, way] of ways) {
    for (const terminal of terminalsAt(circuit, end, pins)) {
      if (terminal.output || terminal.volts > 0 !== downstream) ends.push({ way, terminal });
    }
  }
  return ends
    .sort((a, b) => a.way.cost + a.terminal.ohm - b.way.cost - b.terminal.ohm)
    .slice(0, ENDS_TRIED)
    .map(({ way, terminal }) => ({ ohm: way.ohm, branches: branchesOf(way), terminal }));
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
