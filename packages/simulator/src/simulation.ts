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

/** What `run(code, circuit, clock)` returns: a powered board, paused before its first statement. */
export interface Simulation {
  /** With an error, nothing runs. */
  readonly errors: Diagnostic[];
  readonly warnings: Diagnostic[];
  resume(): void;
  pause(): void;
  /** Call once a frame: brings virtual time level with the clock, within a few ms of work. */
  tick(): void;
  /** Runs without the clock until this virtual time, or until the sketch halts. */
  advanceTo(millis: number): void;
  step(): void;
  stepBack(): void;
  /** Acts at once, also while paused. */
  input(input: Input): void;
  /** Rewires the running board without restarting the sketch. */
  setCircuit(circuit: Circuit): void;
  snapshot(): Snapshot;
}
