import type { Device } from "@uno/circuit/branch";
import { LAWS, type Pass } from "@uno/circuit/solver/devices";
import { Equations } from "@uno/circuit/solver/equations";
import { UnionFind } from "@uno/circuit/union-find";

/** From every node to ground, so that the equations have an answer however little is wired. */
const LEAK_SIEMENS = 1e-11;
const MAX_ROUNDS = 150;
const SETTLED_VOLTS = 1e-7;
const LONGEST_STEP_VOLTS = 10;

/** Nodes below `freeCount` are unknown. The rest have the fixed voltages, in order. */
export interface Network {
  freeCount: number;
  fixedVolts: number[];
  devices: Device[];
}

export interface Solution {
  volts: Float64Array;
  /** 1 where nothing ties a node to a fixed voltage. */
  floating: Uint8Array;
  amps: Float64Array;
}

/**
 * Newton's method on the nodal equations. A node that overshoots gets a shorter leash, and the
 * rounds are counted, so that a circuit with no steady state still ends with finite numbers.
 */
export function solve(
  { freeCount, fixedVolts, devices }: Network,
  values: ArrayLike<number>,
): Solution {
  const volts = new Float64Array(freeCount + fixedVolts.length);
  volts.set(fixedVolts, freeCount);
  const amps = new Float64Array(devices.length);
  const equations = new Equations(freeCount);
  const pass: Pass = { volts, equations, hold: () => {} };
  const evaluate = (): void => {
    equations.reset(LEAK_SIEMENS, volts);
    for (let index = 0; index < devices.length; index++) {
      amps[index] = LAWS[devices[index].kind](pass, devices[index], values[index]);
    }
  };

  const steps = new Float64Array(freeCount);
  const taken = new Float64Array(freeCount);
  const leashes = new Float64Array(freeCount).fill(LONGEST_STEP_VOLTS);
  for (let round = 0, settled = freeCount === 0; !settled && round < MAX_ROUNDS; round++) {
    evaluate();
    equations.solve(steps);
    settled = true;
    for (let node = 0; node < freeCount; node++) {
      const step = steps[node];
      const overshot = step * taken[node] < 0 && Math.abs(step) > Math.abs(taken[node]) / 2;
      leashes[node] = overshot
        ? Math.max(leashes[node] / 2, SETTLED_VOLTS)
        : Math.min(leashes[node] * 1.2, LONGEST_STEP_VOLTS);
      taken[node] = Math.max(-leashes[node], Math.min(leashes[node], step));
      volts[node] += taken[node];
      if (Math.abs(step) > SETTLED_VOLTS) settled = false;
    }
  }

  const held = new UnionFind(freeCount + 1);
  pass.hold = (a, b) => held.join(Math.min(a, freeCount), Math.min(b, freeCount));
  evaluate();
  const floating = new Uint8Array(volts.length);
  for (let node = 0; node < freeCount; node++) {
    floating[node] = held.find(node) === held.find(freeCount) ? 0 : 1;
  }
  return { volts, floating, amps };
}
