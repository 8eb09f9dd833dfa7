import type { Diagnostic, Message } from "@uno/sketch/diagnostic";
import type { Memory, NativeCall } from "@uno/sketch/machine/native";
import type { Program } from "@uno/sketch/machine/program";

export type Stop = "time" | "statement" | "breakpoint" | "stuck" | "fault";

export interface MachineState {
  cycles: number;
  statements: number;
}

export declare class Machine<Host> implements NativeCall<Host> {
  constructor(program: Program<Host>, host: Host);
  readonly host: Host;
  readonly memory: Memory;
  cycles: number;
  /** How many of the sketch's own statements have begun. */
  readonly statements: number;
  /** The statement that runs next, or the one that is waiting. */
  readonly line: number;
  /** Inside a call that sleeps or retries. */
  readonly isWaiting: boolean;
  /** Why it is "stuck" (until `resetGuard()`) or has a "fault" (for good). */
  readonly halt: Diagnostic | null;
  /**
   * Runs to the first statement that starts at or after `until` (a wait stops at exactly that
   * time), or to the one before which `statements` have begun, whichever comes first.
   * How a run is sliced changes nothing. One step is `run(until, machine.statements + 1)`.
   */
  run(until: number, statements?: number): Stop;
  /** A line without a statement stands for the next line that has one. */
  setBreakpoints(lines: readonly number[]): void;
  /** Makes a call that waits in `retryAt` try again now. */
  wake(): void;
  /** Plain data. */
  save(): MachineState;
  restore(state: MachineState): void;
  /** The sketch's variables in scope, locals first. */
  variables(): { name: string; type: string; value: string; isGlobal: boolean }[];
  readonly startedAt: number;
  progress: number;
  interruptsEnabled: boolean;
  sleepUntil(cycles: number): void;
  retryAt(cycles: number): void;
  observed(validUntil: number): void;
  unchanged(): void;
  resetGuard(): void;
  stopAt(cycles: number): void;
  interrupt(source: number, handler: number): void;
  fault(message: Message): never;
}
