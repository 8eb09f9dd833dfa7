import type { Meter } from "@uno/circuit/meter";
import { HIGH_VOLTS } from "@uno/circuit/uno";
import type { ChipPin } from "@uno/simulator/electronics/chip-pins";
import type { LiveIsland } from "@uno/simulator/electronics/live-island";

/** Reads one node. A rail and a node with nothing on it belong to no island. */
export class Probe {
  constructor(
    readonly node: number,
    readonly island: LiveIsland | null,
    private readonly slot: number,
    private readonly railVolts: number | null,
  ) {}

  get meter(): Meter | undefined {
    return this.island?.meters[this.slot];
  }

  /** The share of the time that it is neither LOW nor HIGH, with fast switching averaged or not. */
  shareInBetween(now: number, exact: boolean): number {
    if (!this.island) return 0;
    const { plan, state, meters } = this.island;
    const signal = plan.nodes.length + plan.branches.length + this.slot;
    return exact ? state.signals[signal] : meters[signal].average(now);
  }

  /** Null while it floats. */
  volts(): number | null {
    if (!this.island) return this.railVolts;
    const { floating, volts } = this.island.state;
    return floating[this.slot] ? null : volts[this.slot];
  }

  /** The share of a PWM period that it is HIGH: 0 or 1 without a wave. */
  share(): number {
    if (this.island) return this.island.state.signals[this.slot];
    return (this.railVolts ?? 0) >= HIGH_VOLTS ? 1 : 0;
  }

  /** The I/O pin whose wave moves this node: one on the node itself, or else any in its island. */
  waveSource(pins: ChipPin[]): ChipPin | undefined {
    if (!this.island?.state.swings[this.slot]) return undefined;
    let source: ChipPin | undefined;
    for (const { kind, pin = 0, nodes } of this.island.plan.branches) {
      if (kind !== "pin" || !pins[pin].wave) continue;
      if (nodes[0] === this.node) return pins[pin];
      source ??= pins[pin];
    }
    return source;
  }
}
