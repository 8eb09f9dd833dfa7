import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";

/** Step back reaches at least this far. */
export const HISTORY_STATEMENTS = 1000;
/** A replay of this much is quick even on a slow device, so copies need be no closer. */
const SPACING_CYCLES = 50 * CYCLES_PER_MILLISECOND;

interface Checkpoint<State> {
  statements: number;
  cycles: number;
  state: State;
}

/**
 * Copies of the past for Step back. One is taken after every input, so that going back is a
 * restore and a replay that no input disturbs.
 */
export class History<State> {
  private checkpoints: Checkpoint<State>[] = [];
  private isDisturbed = true;

  constructor(private readonly save: () => State) {}

  /** Says that something happened which a replay would not repeat. */
  disturb(): void {
    this.isDisturbed = true;
  }

  clear(): void {
    this.checkpoints = [];
    this.disturb();
  }

  /** Call it before running on. It takes a copy if one is due. */
  record(statements: number, cycles: number): void {
    const { checkpoints } = this;
    const last = checkpoints[checkpoints.length - 1];
    const isDue =
      this.isDisturbed ||
      (statements - last.statements >= HISTORY_STATEMENTS &&
        cycles - last.cycles >= SPACING_CYCLES);
    if (!isDue) return;
    this.isDisturbed = false;
    if (last?.statements === statements) checkpoints.pop();
    checkpoints.push({ statements, cycles, state: this.save() });
    while (checkpoints[1]?.statements <= statements - HISTORY_STATEMENTS) checkpoints.shift();
  }

  reaches(statements: number): boolean {
    return this.checkpoints[0]?.statements <= statements;
  }

  /** Forgets what came after that statement, and gives the copy to replay from. */
  rewindTo(statements: number): State {
    this.checkpoints = this.checkpoints.filter((copy) => copy.statements <= statements);
    this.isDisturbed = false;
    return this.checkpoints[this.checkpoints.length - 1].state;
  }
}
