import type { Diagnostic, Message } from "@uno/sketch/diagnostic";
import { Core, GUARD_STATEMENTS, type QueuedHandler, Wait } from "@uno/sketch/machine/core";
import { execute } from "@uno/sketch/machine/execute";
import { Exit } from "@uno/sketch/machine/hot-loop";
import { HANDLER } from "@uno/sketch/machine/layout";
import { callNative } from "@uno/sketch/machine/native-entries";
import { Boundary } from "@uno/sketch/machine/program";
import { explainFailure, Fault } from "@uno/sketch/machine/run-faults";
import { forgetCalls } from "@uno/sketch/machine/steady-calls";
import { type VariableView, viewVariables } from "@uno/sketch/machine/variables";
import {
  AT_BOUNDARY,
  AT_BREAKPOINT,
  type Contents,
  copyContents,
  loadContents,
  loadProgram,
  OPCODE,
  workspace,
} from "@uno/sketch/machine/workspace";

export type Stop = "time" | "statement" | "breakpoint" | "stuck" | "fault";

/** Keeps the hot loop's count of cycles a small integer, and lets a JIT swap in better code. */
const LONGEST_STRETCH = 2 ** 22;
const RETRY_CYCLES = 8;

/** What the sketch was doing, which a handler puts aside. */
interface Activity {
  pc: number;
  callPc: number;
  wait: Wait;
  wakeAt: number;
  startedAt: number;
  progress: number;
}

export interface MachineState {
  cycles: number;
  statements: number;
  activity: Activity;
  interrupted: Activity | null;
  interruptsEnabled: boolean;
  queue: QueuedHandler[];
  guardAt: number;
  failure: Diagnostic | null;
  contents: Contents;
}

let active: { park(): void } | null = null;

/** Runs a program. Between runs it rests before a statement, or within a call that waits. */
export class Machine<Host> extends Core<Host> {
  private interrupted: Activity | null = null;
  private failure: Diagnostic | null = null;
  private breakpoints = new Set<number>();
  /** Its part of the workspace, while another machine has that. */
  private parked: Contents | null = null;
  /** The statement that the learner has already been shown, where no breakpoint stops again. */
  private shownStatement = -1;

  /** Inside a call that sleeps or retries. */
  get isWaiting(): boolean {
    return this.wait !== Wait.None;
  }

  /** Also where a run has ended for another reason. */
  get isAtBreakpoint(): boolean {
    return !this.isWaiting && this.breakpoints.has(this.pc);
  }

  /** Left alone, the sketch does nothing new before this time: it waits, or polls in vain. */
  get quietUntil(): number {
    return Math.max(this.cycles, this.isWaiting ? this.wakeAt : this.idle.quietUntil);
  }

  /** Why it is "stuck" (until `resetGuard()`) or has a "fault" (for good). */
  get halt(): Diagnostic | null {
    if (this.failure || this.statements < this.guardAt) return this.failure;
    return { code: "loopGuard", line: this.stuckLine(), values: { count: GUARD_STATEMENTS } };
  }

  /**
   * Runs to the first statement that starts at or after `until` (a wait stops at exactly that
   * time), or to the one before which `statements` have begun, whichever comes first.
   * How a run is sliced changes nothing. One step is `run(until, machine.statements + 1)`.
   */
  run(until: number, statements = Number.POSITIVE_INFINITY): Stop {
    this.activate();
    this.isRetrying = false;
    this.until = Math.ceil(until);
    this.statementLimit = statements;
    this.idle.beginRun();
    try {
      while (!this.failure) {
        const stop = this.advance();
        if (stop) return stop;
      }
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      this.fail(error.message);
    }
    return "fault";
  }

  /** A line without a statement stands for the next line that has one. */
  setBreakpoints(wanted: readonly number[]): void {
    const { boundaries, lines, stops } = this.program;
    const starts = stops.filter((pc) => boundaries[pc] === Boundary.Statement);
    const nextLine = (line: number) =>
      starts.reduce((best, pc) => (lines[pc] >= line ? Math.min(best, lines[pc]) : best), 1e9);
    const chosen = new Set(wanted.map(nextLine));
    this.activate();
    for (const pc of this.breakpoints) this.code[pc] &= ~AT_BREAKPOINT;
    this.breakpoints = new Set(starts.filter((pc) => chosen.has(lines[pc])));
    this.markBreakpoints();
  }

  /** Makes a call that waits in `retryAt` try again now. */
  wake(): void {
    if (this.wait === Wait.Retry) this.wakeAt = Math.min(this.wakeAt, this.cycles);
    if (this.interrupted?.wait === Wait.Retry) {
      this.interrupted = { ...this.interrupted, wakeAt: this.cycles };
    }
  }

  save(): MachineState {
    this.activate();
    return {
      cycles: this.cycles,
      statements: this.statements,
      activity: this.activity(),
      interrupted: this.interrupted,
      interruptsEnabled: this.interruptsEnabled,
      queue: this.queue,
      guardAt: this.guardAt,
      failure: this.failure,
      contents: copyContents(this.program, this.top),
    };
  }

  restore(state: MachineState): void {
    this.activate();
    this.cycles = state.cycles;
    this.statements = state.statements;
    this.takeUp(state.activity);
    this.interrupted = state.interrupted;
    this.interruptsEnabled = state.interruptsEnabled;
    this.queue = state.queue;
    this.guardAt = state.guardAt;
    this.failure = state.failure;
    loadContents(state.contents);
    this.top = state.contents.stack.length;
    this.shownStatement = state.statements;
  }

  /** The sketch's variables in scope, locals first. */
  variables(): VariableView[] {
    this.activate();
    return viewVariables(this);
  }

  protected activate(): void {
    if (active === this) return;
    active?.park();
    active = this;
    forgetCalls();
    loadProgram(this.program);
    if (this.parked) loadContents(this.parked);
    this.markBreakpoints();
  }

  /** Makes way for another machine. */
  park(): void {
    this.parked = copyContents(this.program, this.top);
  }

  private markBreakpoints(): void {
    for (const pc of this.breakpoints) this.code[pc] |= AT_BREAKPOINT;
  }

  protected override isHandlerDue(): boolean {
    return super.isHandlerDue() && this.interrupted === null;
  }

  /** Does the next piece of a run, and says why the run ends if it does. */
  private advance(): Stop | null {
    const { boundaries, cyclesAhead, statementsAhead } = this.program;
    const boundary = boundaries[this.pc];
    this.guardAt = Math.max(this.guardAt, workspace.loopStarts[0] + GUARD_STATEMENTS);
    this.lastCycle = Math.max(
      this.cycles - LONGEST_STRETCH,
      Math.min(this.until - 1, this.cycles + LONGEST_STRETCH),
    );
    this.lastStatement = Math.min(this.guardAt, this.statementLimit);

    if (this.isWaiting || boundary !== Boundary.None) {
      const stop = !this.isWaiting && boundary === Boundary.Statement && this.stopAtStatement();
      if (stop) return stop;
      if (this.isHandlerDue() && this.cycles < this.until) return this.enterHandler();
      if (this.isWaiting) return this.goOnWaiting();
      if (this.cycles >= this.until) return "time";
    }
    const isNearLimit =
      this.cycles + cyclesAhead[this.pc] > this.lastCycle ||
      this.statements + statementsAhead[this.pc] > this.lastStatement;
    // With no time left, every jump and call returns here, so a due handler is not kept waiting.
    if (this.isHandlerDue()) this.lastCycle = this.cycles - 1;
    const isCareful = isNearLimit || this.isHandlerDue();
    const stops = (this.breakpoints.size > 0 ? AT_BREAKPOINT : 0) | (isCareful ? AT_BOUNDARY : 0);
    const exit = execute(this, OPCODE | stops);
    if (exit === Exit.HandlerEnded) this.leaveHandler();
    if (exit === Exit.Failed) this.fail(explainFailure(this));
    return null;
  }

  private stopAtStatement(): Stop | null {
    if (this.statements >= this.guardAt) return "stuck";
    const isLast = this.statements >= this.statementLimit;
    const isNew = this.statements !== this.shownStatement;
    if (!isLast && !(isNew && this.breakpoints.has(this.pc))) return null;
    this.shownStatement = this.statements;
    return isLast ? "statement" : "breakpoint";
  }

  private goOnWaiting(): Stop | null {
    const wait = this.wait;
    const wakeAt = Math.max(this.wakeAt, this.cycles);
    // A retry at the very end of a run waits for what the host does at that time.
    if (
      wait === Wait.Retry ? wakeAt >= this.until : this.wakeAt > Math.max(this.until, this.cycles)
    ) {
      if (Number.isFinite(this.until)) this.cycles = Math.max(this.cycles, this.until);
      return "time";
    }
    this.cycles = wakeAt;
    this.wait = Wait.None;
    if (wait === Wait.Sleep) {
      this.callPc = -1;
    } else {
      this.cycles += RETRY_CYCLES;
      this.isRetrying = true;
      callNative(this, this.callPc);
      this.isRetrying = false;
    }
    return null;
  }

  private enterHandler(): null {
    this.interrupted = this.activity();
    this.registers[HANDLER] = this.queue[0].handler;
    this.queue = this.queue.slice(1);
    this.interruptsEnabled = false;
    this.idle.validUntil = 0;
    this.callPc = -1;
    this.wait = Wait.None;
    this.pc = this.program.handlerStart;
    return null;
  }

  private leaveHandler(): void {
    if (this.interrupted) this.takeUp(this.interrupted);
    this.interrupted = null;
    this.interruptsEnabled = true;
    this.idle.validUntil = 0;
  }

  private activity(): Activity {
    const { pc, callPc, wait, wakeAt, startedAt, progress } = this;
    return { pc, callPc, wait, wakeAt, startedAt, progress };
  }

  private takeUp(activity: Activity): void {
    Object.assign(this, activity);
  }

  private fail(message: Message): void {
    // A statement that fails at its first instruction has begun, too.
    const isUncounted = this.callPc < 0 && this.program.boundaries[this.pc] === Boundary.Statement;
    if (isUncounted) this.statements++;
    this.wait = Wait.None;
    this.failure = { ...message, line: Math.max(this.line, 1) };
  }

  /** The innermost loop that has been running for most of the guard's statements. */
  private stuckLine(): number {
    this.activate();
    const places = [this.pc];
    for (let top = this.top; top > 0; top -= 3 + this.stack[top - 3]) {
      places.push(this.stack[top - 2] - 1);
    }
    const longAgo = this.statements - GUARD_STATEMENTS / 2;
    for (const pc of places) {
      const loops = this.program.loops.filter(
        ({ from, to }, i) => from <= pc && pc < to && workspace.loopStarts[i] < longAgo,
      );
      if (loops.length > 0) return loops[loops.length - 1].line;
    }
    return this.line;
  }
}
