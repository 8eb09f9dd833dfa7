import type { Branch } from "@uno/circuit/branch";
import { type Damage, findDamage } from "@uno/circuit/faults/damage";
import type { Netlist } from "@uno/circuit/netlist";
import { type Network, type Solution, solve } from "@uno/circuit/solver/solve";
import { HIGH_VOLTS, isInBetween, PIN_AMPS } from "@uno/circuit/uno";

/** An LED looks fully lit at this current, and dark below a ten-thousandth of it. */
const BRIGHT_AMPS = 0.01;
const SWING_VOLTS = 0.2;
const MAX_STATES = 4096;

/** An island at one set of values. With PWM it is the mean over one period. */
export interface State extends Solution {
  /**
   * What is watched over time: for each node the share of the time that it is HIGH, then for each
   * branch the light of an LED, then for each node the share that it is in between. All from 0 to 1.
   */
  signals: Float64Array;
  /** 1 where a node's voltage moves with a wave. */
  swings: Uint8Array;
  /** The I/O pins that are HIGH, that float, that carry a wave and that are overworked. */
  highPins: number;
  floatingPins: number;
  wavingPins: number;
  strainedPins: number;
  damage: Damage | null;
  /** Where single changes of a value have led from here. */
  moves: Map<number, Move>;
}

export interface Move {
  to: State;
  changedSignals: number[];
}

/** Branches that affect each other, and every state in which they have been solved so far. */
export class Island {
  /** The netlist's number of each of its nodes. The free ones come first. */
  readonly nodes: number[];
  readonly network: Network;
  /** Its I/O pins, one bit a pin. */
  readonly pins: number = 0;
  private readonly states = new Map<string, State>();

  constructor(
    readonly branches: Branch[],
    readonly netlist: Netlist,
  ) {
    const { rails } = netlist;
    const all = [...new Set(branches.flatMap(({ nodes }) => nodes))];
    const free = all.filter((node) => !rails.has(node));
    const fixed = all.filter((node) => rails.has(node));
    this.nodes = [...free, ...fixed];
    const places = new Map(this.nodes.map((node, place) => [node, place]));
    this.network = {
      freeCount: free.length,
      fixedVolts: fixed.map((node) => rails.get(node)?.volts ?? 0),
      devices: branches.map(({ kind, nodes, ohm, factor, optical }) => ({
        kind,
        nodes: nodes.map((node) => places.get(node) ?? 0),
        ohm,
        factor,
        optical,
      })),
    };
    for (const { kind, pin = 0 } of branches) if (kind === "pin") this.pins |= 1 << pin;
  }

  /** `values` has one number for each branch. */
  stateAt(values: Float64Array): State {
    const key = values.join();
    const known = this.states.get(key);
    if (known) return known;
    const duties = this.branches.flatMap(({ kind }, slot) =>
      kind === "pin" && values[slot] > 0 && values[slot] < 1 ? [values[slot]] : [],
    );
    const state = duties.length > 0 ? this.mean(values, duties) : this.steady(values);
    if (this.states.size >= MAX_STATES) this.forget();
    this.states.set(key, state);
    return state;
  }

  moveTo(from: State, values: Float64Array): Move {
    const to = this.stateAt(values);
    const changedSignals: number[] = [];
    for (let signal = 0; signal < to.signals.length; signal++) {
      if (to.signals[signal] !== from.signals[signal]) changedSignals.push(signal);
    }
    return { to, changedSignals };
  }

  private forget(): void {
    for (const state of this.states.values()) state.moves.clear();
    this.states.clear();
  }

  private steady(values: Float64Array): State {
    const solution = solve(this.network, values);
    const { volts, floating, amps } = solution;
    const signals = new Float64Array(2 * volts.length + amps.length);
    volts.forEach((level, node) => {
      signals[node] = !floating[node] && level > HIGH_VOLTS - 1e-5 ? 1 : 0;
      signals[volts.length + amps.length + node] = !floating[node] && isInBetween(level) ? 1 : 0;
    });
    let strainedPins = 0;
    this.branches.forEach(({ kind, pin = 0 }, slot) => {
      const light = kind === "led" ? amps[slot] / BRIGHT_AMPS : 0;
      signals[volts.length + slot] = light < 1e-4 ? 0 : Math.min(1, light);
      if (kind === "pin" && Math.abs(amps[slot]) > PIN_AMPS) strainedPins |= 1 << pin;
    });
    const damage = findDamage(this, solution);
    return this.finish(solution, signals, new Uint8Array(volts.length), strainedPins, damage);
  }

  /** All waves start together, and each pin falls when its duty is over. */
  private mean(values: Float64Array, duties: number[]): State {
    const ends = [...new Set(duties)].sort((a, b) => a - b).concat(1);
    const phases = ends.map((end) =>
      this.stateAt(
        values.map((value, slot) =>
          this.branches[slot].kind === "pin" && value > 0 ? Number(value >= end) : value,
        ),
      ),
    );
    const average = (field: "volts" | "amps" | "signals"): Float64Array =>
      phases[0][field].map((first, index) =>
        phases.reduce(
          (sum, phase, at) =>
            sum + (phase[field][index] - first) * (ends[at] - (ends[at - 1] ?? 0)),
          first,
        ),
      );
    const [first] = phases;
    const floating = first.floating.map((_, node) => Number(phases.every((p) => p.floating[node])));
    const swings = first.floating.map((_, node) =>
      Number(phases.some((p) => Math.abs(p.volts[node] - first.volts[node]) > SWING_VOLTS)),
    );
    return this.finish(
      { volts: average("volts"), floating, amps: average("amps") },
      average("signals"),
      swings,
      phases.reduce((pins, phase) => pins | phase.strainedPins, 0),
      phases.find((phase) => phase.damage)?.damage ?? null,
    );
  }

  private finish(
    { volts, floating, amps }: Solution,
    signals: Float64Array,
    swings: Uint8Array,
    strainedPins: number,
    damage: Damage | null,
  ): State {
    const pinsWhere = (test: (node: number) => boolean): number =>
      this.branches.reduce(
        (pins, { kind, pin = 0 }, slot) =>
          kind === "pin" && test(this.network.devices[slot].nodes[0]) ? pins | (1 << pin) : pins,
        0,
      );
    return {
      volts,
      floating,
      amps,
      signals,
      swings,
      highPins: pinsWhere((node) => signals[node] >= 0.5),
      floatingPins: pinsWhere((node) => floating[node] === 1),
      wavingPins: pinsWhere((node) => signals[node] > 0 && signals[node] < 1),
      strainedPins,
      damage,
      moves: new Map(),
    };
  }
}
