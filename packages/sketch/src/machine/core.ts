import type { Message } from "@uno/sketch/diagnostic";
import { IdleSkipper } from "@uno/sketch/machine/idle-skipper";
import type { NativeCall } from "@uno/sketch/machine/native";
import { type NativeBinding, Passing, type Program } from "@uno/sketch/machine/program";
import { Fault } from "@uno/sketch/machine/run-faults";
import { SketchMemory } from "@uno/sketch/machine/sketch-memory";

/** Statements that may run without a delay or a look at the outside world. */
export const GUARD_STATEMENTS = 100_000;
/** Room for the registers of deeper recursion than 2 KB of stack allow. */
const STACK_WORDS = 16_384;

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
export class Core<Host> implements NativeCall<Host> {
  readonly registers: Int32Array;
  readonly floats: Float32Array;
  readonly ram: Uint8Array;
  readonly arrayEnds: Uint16Array;
  readonly memory: SketchMemory;
  /** For each call: the callee's registers if it was running already, their count, the place to return to, and the register for the result. */
  readonly stack = new Int32Array(STACK_WORDS);
  /** By loop: the statement count when it was last entered. */
  readonly loopStarts: Float64Array;
  pc: number;
  top = 0;
  cycles = 0;
  /** How many of the sketch's own statements have begun. */
  statements = 0;
  startedAt = 0;
  progress = 0;
  interruptsEnabled = true;
  /** Where the current run ends. */
  statementLimit = 0;
  protected until = 0;
  /** The hot loop goes on while it cannot pass these. */
  lastCycle = 0;
  lastStatement = 0;
  protected guardAt = GUARD_STATEMENTS;
  protected wait = Wait.None;
  protected wakeAt = 0;
  /** The native call that runs or waits, or -1. */
  protected callPc = -1;
  protected queue: QueuedHandler[] = [];
  protected readonly idle: IdleSkipper<Host>;
  private conduct = Conduct.HasEffect;
  private readonly args: number[] = [];

  constructor(
    readonly program: Program<Host>,
    readonly host: Host,
  ) {
    this.registers = program.registers.slice();
    this.floats = new Float32Array(this.registers.buffer);
    this.ram = program.ram.slice();
    this.arrayEnds = program.arrayEnds.slice();
    this.memory = new SketchMemory(this.ram, this.registers, program);
    this.loopStarts = new Float64Array(program.loops.length);
    this.pc = program.start;
    this.idle = new IdleSkipper(this);
  }

  /** The statement that runs next, or the one that is calling or waiting. */
  get line(): number {
    return this.program.lines[this.sketchPc()];
  }

  /** The innermost place in the sketch's own code that is running. */
  sketchPc(): number {
    const { lines } = this.program;
    let pc = this.callPc < 0 ? this.pc : this.callPc;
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
    if (validUntil < this.idle.validUntil) this.idle.validUntil = validUntil;
    this.resetGuard();
  }

  unchanged(): void {
    if (this.conduct === Conduct.HasEffect) this.conduct = Conduct.Unchanged;
  }

  resetGuard(): void {
    this.guardAt = this.statements + GUARD_STATEMENTS;
    this.lastStatement = Math.min(this.guardAt, this.statementLimit);
  }

  stopAt(cycles: number): void {
    if (cycles >= this.until) return;
    this.until = Math.ceil(cycles);
    this.lastCycle = Math.min(this.lastCycle, this.until - 1);
  }

  interrupt(source: number, handler: number): void {
    if (this.queue.some((queued) => queued.source === source)) return;
    this.queue = [...this.queue, { source, handler }].sort((a, b) => a.source - b.source);
  }

  fault(message: Message): never {
    throw new Fault(message);
  }

  /** Makes the call at `pc`. False where the hot loop cannot simply go on. */
  callNative(pc: number): boolean {
    this.startedAt = this.cycles;
    this.progress = 0;
    return this.tryNative(pc);
  }

  protected tryNative(pc: number): boolean {
    const { code, natives } = this.program;
    const native = natives[code[pc + 2]];
    this.callPc = pc;
    this.conduct = native.isPure ? Conduct.Unchanged : Conduct.HasEffect;
    const result = this.invoke(native, pc) as number;
    if (native.returnsFloat) this.floats[code[pc + 1]] = result;
    else this.registers[code[pc + 1]] = result;
    this.cycles = Math.ceil(this.cycles);

    if (this.wait !== Wait.None) {
      this.idle.validUntil = 0;
      if (this.wait === Wait.Retry || this.wakeAt > this.lastCycle || this.isHandlerDue()) {
        return false;
      }
      this.wait = Wait.None;
      if (this.wakeAt > this.cycles) this.cycles = this.wakeAt;
    }
    this.callPc = -1;
    if (this.conduct === Conduct.HasEffect) this.idle.validUntil = 0;
    if (this.cycles > this.lastCycle || this.isHandlerDue()) return false;
    if ((this.conduct as Conduct) === Conduct.Observed) this.idle.poll();
    return true;
  }

  protected isHandlerDue(): boolean {
    return this.queue.length > 0 && this.interruptsEnabled;
  }

  private invoke({ run, parameters }: NativeBinding<Host>, pc: number): unknown {
    const { registers: r, args } = this;
    const { code } = this.program;
    const count = code[pc + 3];
    if (parameters === null) {
      if (count === 0) return run(this);
      if (count === 1) return run(this, r[code[pc + 4]]);
      if (count === 2) return run(this, r[code[pc + 4]], r[code[pc + 5]]);
      if (count === 3) return run(this, r[code[pc + 4]], r[code[pc + 5]], r[code[pc + 6]]);
    }
    for (let i = 0; i < count; i++) {
      const register = code[pc + 4 + i];
      const passing = parameters === null ? Passing.Integer : parameters[i];
      if (passing === Passing.Float) args[i] = this.floats[register];
      else args[i] = passing === Passing.Integer ? r[register] : r[register] >>> 0;
    }
    if (count === 1) return run(this, args[0]);
    if (count === 2) return run(this, args[0], args[1]);
    if (count === 3) return run(this, args[0], args[1], args[2]);
    return run(this, ...args.slice(0, count));
  }
}
