import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";

/** Step back reaches at least this far. */
export const HISTORY_STATEMENTS = 1000;
/** A replay of this much is quick even on a slow device, so copies need be no closer. */
const SPACING_CYCLES = 50 * CYCLES_PER_MILLISECOND;
/** In a long delay no statements pass, but a knob may be turned all the while. */
const MOST_EVENTS = 32;

interface Moment {
  statements: number;
  cycles: number;
}

interface Checkpoint<State, Event> extends Moment {
  state: State;
  /** What came from outside after the copy, in order. */
  events: (Moment & { event: Event })[];
}

/** Copies of the past for Step back, each with the events that a replay from it must repeat. */
export class History<State, Event> {
  private checkpoints: Checkpoint<State, Event>[] = [];
  private isDisturbed = true;

  constructor(private readonly save: () => State) {}

  /** Says that something happened which a replay would not repeat. */
  disturb(): void {
    this.isDisturbed = true;
  }

  /** Keeps an event for replays, which is far cheaper than a copy. */
  note({ statements, cycles }: Moment, event: Event): void {
    if (this.isDisturbed) return;
    const count = this.latest.events.push({ statements, cycles, event });
    if (count >= MOST_EVENTS) this.disturb();
  }

  clear(): void {
    this.checkpoints = [];
    this.disturb();
  }

  /** Call it before running on. It takes a copy if one is due. */
  record({ statements, cycles }: Moment): void {
    const { checkpoints, latest } = this;
    const isDue =
      this.isDisturbed ||
      (statements - latest.statements >= HISTORY_STATEMENTS &&
        cycles - latest.cycles >= SPACING_CYCLES);
    if (!isDue) return;
    this.isDisturbed = false;
    if (latest?.statements === statements) checkpoints.pop();
    checkpoints.push({ statements, cycles, state: this.save(), events: [] });
    while (checkpoints[1]?.statements <= statements - HISTORY_STATEMENTS) checkpoints.shift();
  }

  reaches(statements: number): boolean {
    return this.checkpoints[0]?.statements <= statements;
  }

  /** Forgets what came after that statement, and gives what to replay. */
  rewindTo(statements: number): Checkpoint<State, Event> {
    const isPast = (moment: Moment) => moment.statements <= statements;
    this.checkpoints = this.checkpoints.filter(isPast);
    this.isDisturbed = false;
    const { latest } = this;
    latest.events = latest.events.filter(isPast);
    return latest;
  }

  private get latest(): Checkpoint<State, Event> {
    return this.checkpoints[this.checkpoints.length - 1];
  }
}
