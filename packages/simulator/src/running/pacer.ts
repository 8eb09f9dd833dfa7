import type { Clock } from "@uno/simulator/simulation";
import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";

/** More work than this is never made up for, whether it was lost to a slow device or a hidden app. */
const MAX_BACKLOG_CYCLES = 250 * CYCLES_PER_MILLISECOND;
/** A slice may take half of the time since the last one, within these bounds. */
const MIN_SLICE_MS = 6;
const MAX_SLICE_MS = 24;
/** Being behind for this long counts as lagging. */
const PATIENCE_MS = 1000;

/** Says how far virtual time should be, and for how long a frame may work on getting there. */
export class Pacer {
  lagging = false;
  private target = 0;
  private lookedAt = 0;
  private sliceEndsAt = 0;
  private levelAt = 0;

  constructor(private readonly clock: Clock) {}

  /** Ties this moment of virtual time to the present, or to so many ms from now. */
  start(cycles: number, inMillis = 0): void {
    this.target = cycles;
    this.lookedAt = this.clock.now() + inMillis;
    this.endSlice(true);
  }

  /** Returns the virtual time to reach. Up to `quietUntil` that costs no work. */
  beginSlice(quietUntil: number): number {
    const now = this.clock.now();
    const elapsed = Math.max(0, now - this.lookedAt);
    const due = this.target + elapsed * CYCLES_PER_MILLISECOND;
    this.target = Math.min(due, quietUntil + MAX_BACKLOG_CYCLES);
    this.lookedAt = now;
    this.sliceEndsAt = now + Math.min(MAX_SLICE_MS, Math.max(MIN_SLICE_MS, elapsed / 2));
    this.levelAt += Math.max(0, elapsed - PATIENCE_MS / 4);
    return Math.floor(this.target);
  }

  hasTimeLeft(): boolean {
    return this.clock.now() < this.sliceEndsAt;
  }

  endSlice(isLevel: boolean): void {
    if (isLevel) this.levelAt = this.lookedAt;
    this.lagging = this.lookedAt - this.levelAt > PATIENCE_MS;
  }

  /** On the clock, how long it is until that virtual time. */
  millisUntil(cycles: number): number {
    const since = this.clock.now() - this.lookedAt;
    return Math.max(0, (cycles - this.target) / CYCLES_PER_MILLISECOND - since);
  }
}
