import type { Circuit } from "@uno/circuit/model";
import type { Snapshot } from "@uno/simulator/snapshot";
import type { Diagnostic } from "@uno/sketch/diagnostic";

/** The wall clock, in milliseconds. Tests pass a fake one. */
export interface Clock {
  now(): number;
}

/** Something that the learner, or a script, does to the running board. */
export type Input =
  /** Works a part's control: a button (0 or 1), a knob (0 to 1023), a sensor's slider. */
  | { uid: string; control: string; value: number }
  /** Sends text from the serial monitor. */
  | { serial: string }
  /** Holds a board pin (0 to 19) from outside, while it is not an output. */
  | { pin: number; level: 0 | 1 }
  | { pin: number; analog: number };

export type TimedInput = Input & { atMs: number };

/** What Check finds without running anything. */
export interface Check {
  /** With an error, nothing runs. */
  readonly errors: Diagnostic[];
  readonly warnings: Diagnostic[];
  /** The pins that the sketch names by a number or a constant. */
  readonly linePins: Snapshot["linePins"];
}

/** What `run(code, circuit, clock)` returns: a powered board, paused before its first statement. */
export interface Simulation extends Check {
  /** As in the snapshot, but without the cost of taking one. */
  readonly halted: Snapshot["halted"];
  /** Also continues after the loop guard. A fault keeps the board paused. */
  resume(): void;
  pause(): void;
  /** Call once a frame: brings virtual time level with the clock, within a few ms of work. */
  tick(): void;
  /** For how many ms of the clock `tick` has nothing to do, unless an input comes. */
  idleFor(): number;
  /** Runs without the clock until this virtual time, or until the sketch halts. */
  advanceTo(millis: number): void;
  step(): void;
  /** Shows the moment before the last statement. Controls return to the present with the next move. */
  stepBack(): void;
  /** Acts at once, also while paused. One that has waited counts from the last tick, so that the next shows its effect. */
  input(input: Input, hasWaited?: boolean): void;
  /** Rewires the running board without restarting the sketch. */
  setCircuit(circuit: Circuit): void;
  /** Restarts the board with this sketch if it compiles. Otherwise the old one runs on. */
  upload(code: string): Check;
  setBreakpoints(lines: readonly number[]): void;
  /** In slow motion the sketch rests on each statement long enough to read it. */
  setSlowMotion(isOn: boolean): void;
  clearSerial(): void;
  /** What the parts show, without the cost of a whole snapshot. The board is not among them. */
  partViews(): Snapshot["parts"];
  snapshot(): Snapshot;
}
