import type { Message } from "@uno/sketch/diagnostic";
import { IdleSkipper } from "@uno/sketch/machine/idle-skipper";
import type { NativeCall } from "@uno/sketch/machine/native";
import type { NativeEntry } from "@uno/sketch/machine/native-entries";
import type { Program } from "@uno/sketch/machine/program";
import { Fault } from "@uno/sketch/machine/run-faults";
import { SketchMemory } from "@uno/sketch/machine/sketch-memory";
import { forgetCalls, isMetAgain, keepCall } from "@uno/sketch/machine/steady-calls";
import { workspace } from "@uno/sketch/machine/workspace";

/** Statements that may run without a delay or a look at the outside world. */
export const GUARD_STATEMENTS = 100_000;

export enum Wait {
  None,
  Sleep,
  Retry,
}

/** What a native has said about itself. */
enum Conduct {
  HasEffect,
  Unchanged,
  Observed,
}

export interface QueuedHandler {
  source: number;
  handler: number;
}

/** The machine's state, and its side of a native call. */
export abstract class Core<Host> implements NativeCall<Host> {
  // These hold this machine's state only while it is the active one, as it is in a native call.
  readonly code = workspace.code;
  readonly registers = workspace.registers;
  readonly floats = workspace.floats;
  readonly ram = workspace.ram;
  readonly arrayEnds = workspace.arrayEnds;
  readonly stack = workspace.stack;
  readonly memory: SketchMemory;
  readonly natives: NativeEntry<Host>[];
  pc: number;
  top = 0;
  cycles: number;
  /** How many of the sketch's own statements have begun. */
  statements: number;
  startedAt: number;
  progress: number;
  interruptsEnabled = true;
  /** Where the current run ends. */
  statementLimit: number;
  until: number;
  /** The hot loop goes on while it cannot pass these. */
  lastCycle: number;
  lastStatement: number;
  protected guardAt: number;
  protected wait = Wait.None;
  protected wakeAt: number;
  /** The native call that runs or waits, or -1. */
  protected callPc = -1;
  protected isRetrying = false;
  protected queue: QueuedHandler[] = [];
  protected readonly idle: IdleSkipper<Host>;
  /** Before when the answer of the call that runs holds. */
  private answerHoldsUntil: number;
  private conduct = Conduct.HasEffect;

  constructor(
    readonly program: Program<Host>,
    readonly host: Host,
  ) {
    // Set here and not where they are declared, an engine lets these hold small and large numbers
    // alike, without boxing the small ones or changing the object's shape for the large.
    this.cycles =
      this.startedAt =
      this.wakeAt =
      this.until =
      this.lastCycle =
      this.answerHoldsUntil =
        0;
    this.statements = this.lastStatement = this.progress = 0;
    this.statementLimit = Number.POSITIVE_INFINITY;
    this.guardAt = GUARD_STATEMENTS;
    this.memory = new SketchMemory(this.ram, this.registers, program);
    this.natives = program.natives;
    this.pc = program.start;
    this.idle = new IdleSkipper(this);
  }

  /** Brings this machine's state into the workspace. */
  protected abstract activate(): void;

  /** The statement that runs next, or the one that is calling or waiting. */
  get line(): number {
    return this.program.lines[this.sketchPc()];
  }

  /** The innermost place in the sketch's own code that is running. */
  sketchPc(): number {
    const { lines } = this.program;
    let pc = this.callPc < 0 ? this.pc : this.callPc;
    if (lines[pc] === 0) this.activate();
    for (let top = this.top; lines[pc] === 0 && top > 0; top -= 3 + this.stack[top - 3]) {
      pc = this.stack[top - 2] - 1;
    }
    return pc;
  }

  sleepUntil(cycles: number): void {
    this.wait = Wait.Sleep;
    this.wakeAt = Math.ceil(cycles);
    this.resetGuard();
  }

  retryAt(cycles: number): void {
    this.sleepUntil(cycles);
    this.wait = Wait.Retry;
  }

  observed(validUntil: number): void {
    this.conduct = Conduct.Observed;
    if (validUntil < this.answerHoldsUntil) this.answerHoldsUntil = validUntil;
    this.resetGuard();
  }

  unchanged(): void {
    if (this.conduct === Conduct.HasEffect) this.conduct = Conduct.Unchanged;
  }

  touched(): void {
    forgetCalls();
  }

  resetGuard(): void {
    this.guardAt = this.statements + GUARD_STATEMENTS;
    this.lastStatement = Math.min(this.guardAt, this.statementLimit);
  }

  stopAt(cycles: number): void {
    if (cycles >= this.until) return;
    this.until = Math.ceil(cycles);
    this.lastCycle = Math.min(this.lastCycle, this.until - 1);
    forgetCalls();
  }

  interrupt(source: number, handler: number): void {
    if (this.queue.some((queued) => queued.source === source)) return;
    this.queue = [...this.queue, { source, handler }].sort((a, b) => a.source - b.source);
  }

  cancelInterrupt(source: number): void {
    this.queue = this.queue.filter((queued) => queued.source !== source);
  }

  fault(message: Message): never {
    throw new Fault(message);
  }

  beginCall(pc: number): void {
    this.callPc = pc;
    this.conduct = Conduct.HasEffect;
    this.answerHoldsUntil = Number.POSITIVE_INFINITY;
    if (!this.isRetrying) {
      this.startedAt = this.cycles;
      this.progress = 0;
    }
  }

  /** False where the hot loop cannot simply go on. */
  endCall(isPure: boolean): boolean {
    const { conduct, idle, callPc } = this;
    const cycles = Math.ceil(this.cycles);
    this.cycles = cycles;
    if (this.wait !== Wait.None) return this.beginWait();
    this.callPc = -1;
    if (conduct !== Conduct.HasEffect) this.noteSteadyCall(callPc);
    else if (!isPure) idle.disturb();
    if (cycles > this.lastCycle || (this.queue.length > 0 && this.isHandlerDue())) return false;
    if (conduct === Conduct.Observed) idle.poll();
    return this.cycles <= this.lastCycle;
  }

  /** After a pass of `loop()`. False where the hot loop cannot simply go on. */
  endPass(): boolean {
    if (this.cycles <= this.lastCycle) this.idle.endPass();
    return this.cycles <= this.lastCycle;
  }

  protected isHandlerDue(): boolean {
    return this.queue.length > 0 && this.interruptsEnabled;
  }

  private noteSteadyCall(pc: number): void {
    const { answerHoldsUntil: end, idle, program } = this;
    if (end < idle.validUntil) idle.validUntil = end;
    // A header's call stands for whichever line led to it, so it is never the same twice.
    if (!isMetAgain(pc) || program.lines[pc] === 0) return;
    const fuelAtEnd = this.lastCycle - end - program.cyclesAhead[this.pc];
    keepCall(pc, this.cycles - this.startedAt, this.conduct === Conduct.Observed, end, fuelAtEnd);
  }

  /** A sleep that ends within this run passes at once. */
  private beginWait(): boolean {
    this.idle.disturb();
    const wakeAt = Math.max(this.wakeAt, this.cycles);
    if (this.wait === Wait.Retry || wakeAt > this.lastCycle || this.isHandlerDue()) return false;
    this.wait = Wait.None;
    this.callPc = -1;
    this.cycles = wakeAt;
    return true;
  }
}
