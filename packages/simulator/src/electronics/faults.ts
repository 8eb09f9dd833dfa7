import { blameFor } from "@uno/circuit/faults/blame";
import { findOutputConflict, findRailShort } from "@uno/circuit/faults/conflicts";
import type { Damage } from "@uno/circuit/faults/damage";
import { findNeedlessWire, findWiringFault } from "@uno/circuit/faults/wiring";
import type { PinUse } from "@uno/circuit/finding";
import type { Bench } from "@uno/simulator/electronics/bench";
import { worstCaseOf } from "@uno/simulator/electronics/worst-case";
import type { Fault } from "@uno/simulator/snapshot";

const damageIn = ({ islands }: Bench): Damage | null =>
  islands.find(({ state }) => state.damage)?.state.damage ?? null;

function withBlame({ circuit, netlist }: Bench, damage: Damage | null): Fault | null {
  if (!damage) return null;
  const { code, values, pins } = damage;
  return { code, values, blame: blameFor(circuit, netlist.nets, pins) };
}

/** Whatever is being harmed or could be, by any level on a pin or any position of a control. */
export function possibleFault(bench: Bench, use: PinUse): Fault | null {
  const needless = findNeedlessWire(bench.circuit.wires);
  if (needless) return { code: needless.code, blame: { wireId: needless.wireId } };
  return withBlame(bench, findWiringFault(worstCaseOf(bench), use) ?? damageIn(bench));
}

/** Outputs or rails that are joined, which is wrong at any level. */
export const conflictIn = ({ netlist }: Bench, outputs: number): Damage | null =>
  findRailShort(netlist) ?? findOutputConflict(netlist, outputs);

/** What is being harmed at this instant. A mistake in the wiring explains it best, if there is one. */
export function presentFault(bench: Bench, outputs: number): Fault | null {
  const conflict = conflictIn(bench, outputs);
  const damage = damageIn(bench);
  if (conflict || !damage) return withBlame(bench, conflict);
  const cause = findWiringFault(worstCaseOf(bench), { outputs, reads: ~outputs });
  return withBlame(bench, cause ?? damage);
}
