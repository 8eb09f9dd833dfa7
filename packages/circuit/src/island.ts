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

const stateOf = ({ volts, floating, amps }: Solution, signals: Float64Array): State => ({
  volts,
  floating,
  amps,
  signals,
  swings: new Uint8Array(volts.length),
  highPins: 0,
  floatingPins: 0,
  wavingPins: 0,
  strainedPins: 0,
  damage: null,
  moves: new Map(),
});

/** Adds differences, so that a number which is the same in every phase stays exact. */
function blend(mean: Float64Array, first: Float64Array, phase: Float64Array, share: number): void {
  for (let at = 0; at < mean.length; at++) mean[at] += (phase[at] - first[at]) * share;
}

/** Branches that affect each other, and every state in which they have been solved so far. */
export class Island {
  /** The netlist's number of each of its nodes. The free ones come first. */
  readonly nodes: number[];
  readonly network: Network;
  /** Its I/O pins, one bit a pin. */
  readonly pins: number = 0;
  private readonly pinSlots: number[] = [];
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
      devices: branches.map(({ kind, nodes, ohm, factor }) => ({
        kind,
        nodes: nodes.map((node) => places.get(node) ?? 0),
        ohm,
        factor,
      })),
    };
    for (const [slot, { kind, pin = 0 }] of branches.entries()) {
      if (kind !== "pin") continue;
      this.pins |= 1 << pin;
      this.pinSlots.push(slot);
    }
  }

  /** `values` has one number for each branch. */
  stateAt(values: Float64Array): State {
    const key = values.join();
    const known = this.states.get(key);
    if (known) return known;
    const duties = this.pinSlots.map((slot) => values[slot]).filter((duty) => duty > 0 && duty < 1);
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
    const state = stateOf(solution, new Float64Array(2 * volts.length + amps.length));
    const { signals } = state;
    for (let node = 0; node < volts.length; node++) {
      if (floating[node]) continue;
      signals[node] = Number(volts[node] > HIGH_VOLTS - 1e-5);
      signals[volts.length + amps.length + node] = Number(isInBetween(volts[node]));
    }
    for (let slot = 0; slot < amps.length; slot++) {
      const { kind, pin = 0 } = this.branches[slot];
      const light = kind === "led" ? amps[slot] / BRIGHT_AMPS : 0;
      signals[volts.length + slot] = light < 1e-4 ? 0 : Math.min(1, light);
      if (kind === "pin" && Math.abs(amps[slot]) > PIN_AMPS) state.strainedPins |= 1 << pin;
    }
    state.damage = findDamage(this, solution);
    return this.withPinLevels(state);
  }

  /** All waves start together, and each pin falls when its duty is over. */
  private mean(values: Float64Array, duties: number[]): State {
    const ends = [...new Set(duties)].sort((a, b) => a - b).concat(1);
    const first = this.phaseBefore(ends[0], values);
    const state = stateOf(
      { volts: first.volts.slice(), floating: first.floating.slice(), amps: first.amps.slice() },
      first.signals.slice(),
    );
    state.strainedPins = first.strainedPins;
    state.damage = first.damage;
    for (let at = 1; at < ends.length; at++) {
      const phase = this.phaseBefore(ends[at], values);
      const share = ends[at] - ends[at - 1];
      blend(state.volts, first.volts, phase.volts, share);
      blend(state.amps, first.amps, phase.amps, share);
      blend(state.signals, first.signals, phase.signals, share);
      for (let node = 0; node < first.volts.length; node++) {
        state.floating[node] &= phase.floating[node];
        if (Math.abs(phase.volts[node] - first.volts[node]) > SWING_VOLTS) state.swings[node] = 1;
      }
      state.strainedPins |= phase.strainedPins;
      state.damage ??= phase.damage;
    }
    return this.withPinLevels(state);
  }

  /** The steady state just before this share of a PWM period has passed. */
  private phaseBefore(end: number, values: Float64Array): State {
    const levels = values.slice();
    for (const slot of this.pinSlots) {
      if (values[slot] > 0) levels[slot] = Number(values[slot] >= end);
    }
    return this.stateAt(levels);
  }

  private withPinLevels(state: State): State {
    for (const slot of this.pinSlots) {
      const bit = 1 << (this.branches[slot].pin ?? 0);
      const node = this.network.devices[slot].nodes[0];
      const share = state.signals[node];
      if (share >= 0.5) state.highPins |= bit;
      if (state.floating[node]) state.floatingPins |= bit;
      if (share > 0 && share < 1) state.wavingPins |= bit;
    }
    return state;
  }
}
