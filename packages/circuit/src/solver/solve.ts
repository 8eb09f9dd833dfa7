import type { Device } from "@uno/circuit/branch";
import { LAWS } from "@uno/circuit/solver/devices";
import { Equations } from "@uno/circuit/solver/equations";
import type { Pass } from "@uno/circuit/solver/law";
import { UnionFind } from "@uno/circuit/union-find";

/** From every node to ground, so that the equations have an answer however little is wired. */
const LEAK_SIEMENS = 1e-11;
const QUICK_ROUNDS = 80;
const CAREFUL_ROUNDS = 200;
const FIRST_INERTIA_SIEMENS = 10;
const INERTIA_DECAY = 0.8;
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

/** Newton's method on the nodal equations. */
class Solver implements Pass {
  readonly volts: Float64Array;
  readonly amps: Float64Array;
  readonly equations: Equations;
  private held: UnionFind | null = null;

  constructor(
    private readonly network: Network,
    private readonly values: ArrayLike<number>,
  ) {
    const { freeCount, fixedVolts, devices } = network;
    this.volts = new Float64Array(freeCount + fixedVolts.length);
    this.volts.set(fixedVolts, freeCount);
    this.amps = new Float64Array(devices.length);
    this.equations = new Equations(freeCount);
  }

  hold(a: number, b: number): void {
    const fixed = this.network.freeCount;
    this.held?.join(Math.min(a, fixed), Math.min(b, fixed));
  }

  /**
   * Starts from 0 V, and tells whether the voltages came to rest. A node that swings to and fro gets
   * a shorter leash. With `inertia` the nodes creep at first, as if each had a capacitor.
   */
  settle(rounds: number, inertia: number): boolean {
    const {
      volts,
      network: { freeCount },
    } = this;
    const steps = new Float64Array(freeCount);
    const taken = new Float64Array(freeCount);
    const leashes = new Float64Array(freeCount).fill(LONGEST_STEP_VOLTS);
    volts.fill(0, 0, freeCount);
    for (let round = 0, drag = inertia; round < rounds; round++, drag *= INERTIA_DECAY) {
      this.evaluate(drag);
      this.equations.solve(steps);
      let settled = drag < LEAK_SIEMENS;
      for (let node = 0; node < freeCount; node++) {
        const step = steps[node];
        const swings = step * taken[node] < 0 && Math.abs(step) > Math.abs(taken[node]) / 2;
        const leash = swings ? leashes[node] / 2 : leashes[node] * 1.2;
        leashes[node] = Math.max(SETTLED_VOLTS, Math.min(LONGEST_STEP_VOLTS, leash));
        taken[node] = Math.max(-leashes[node], Math.min(leashes[node], step));
        volts[node] += taken[node];
        if (Math.abs(step) > SETTLED_VOLTS) settled = false;
      }
      if (settled) return true;
    }
    return false;
  }

  solution(): Solution {
    const {
      volts,
      amps,
      network: { freeCount },
    } = this;
    const held = new UnionFind(freeCount + 1);
    this.held = held;
    this.evaluate(0);
    const floating = new Uint8Array(volts.length);
    for (let node = 0; node < freeCount; node++) {
      floating[node] = held.find(node) === held.find(freeCount) ? 0 : 1;
    }
    return { volts, floating, amps };
  }

  private evaluate(inertia: number): void {
    const { devices } = this.network;
    this.equations.reset(LEAK_SIEMENS, inertia, this.volts);
    for (let index = 0; index < devices.length; index++) {
      this.amps[index] = LAWS[devices[index].kind](this, devices[index], this.values[index]);
    }
  }
}

/** The rounds are counted, so that a circuit with no steady state still ends with finite numbers. */
export function solve(network: Network, values: ArrayLike<number>): Solution {
  const solver = new Solver(network, values);
  if (!solver.settle(QUICK_ROUNDS, 0)) solver.settle(CAREFUL_ROUNDS, FIRST_INERTIA_SIEMENS);
  return solver.solution();
}
