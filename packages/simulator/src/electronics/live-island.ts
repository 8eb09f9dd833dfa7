import type { Island, Move, State } from "@uno/circuit/island";
import { Meter } from "@uno/circuit/meter";
import type { LivePart } from "@uno/simulator/electronics/live-part";

const UNCHANGED = -1;
const UNNAMED = -2;
/** Levels, switches and PWM duties are all whole 255ths between -2 and 1. */
const STEPS = 255;
const KEYS_PER_SLOT = 4 * STEPS;

/** An island of a running circuit: its present values and state, and how those have moved. */
export class LiveIsland {
  state: State;
  readonly meters: Meter[];
  /** When its state last changed. */
  changedAt = 0;
  /** The parts that react when it changes. */
  readonly observers: LivePart[] = [];
  /** Names the one change since the last commit, so that its result can be looked up. */
  private pending = UNCHANGED;

  constructor(
    readonly plan: Island,
    readonly values: Float64Array,
  ) {
    this.state = plan.stateAt(values);
    this.meters = Array.from(this.state.signals, (signal) => new Meter(signal));
  }

  /** True if this is the first change since the last commit. */
  write(slot: number, value: number): boolean {
    if (this.values[slot] === value) return false;
    this.values[slot] = value;
    const isFirst = this.pending === UNCHANGED;
    const step = (value * STEPS + 2 * STEPS + 0.5) | 0;
    const isNamed = isFirst && value <= 1 && (step - 2 * STEPS) / STEPS === value;
    this.pending = isNamed ? slot * KEYS_PER_SLOT + step : UNNAMED;
    return isFirst;
  }

  commit(now: number): void {
    const { to, changedSignals } = this.state.moves.get(this.pending) ?? this.findMove();
    this.pending = UNCHANGED;
    this.state = to;
    this.changedAt = now;
    for (let index = 0; index < changedSignals.length; index++) {
      const signal = changedSignals[index];
      this.meters[signal].set(to.signals[signal], now);
    }
  }

  private findMove(): Move {
    const move = this.plan.moveTo(this.state, this.values);
    if (this.pending >= 0) this.state.moves.set(this.pending, move);
    return move;
  }
}

/** Where a node or a branch is found in its island. */
export interface Place {
  island: LiveIsland;
  slot: number;
}
