import type { Core } from "@uno/sketch/machine/core";
import { cursor } from "@uno/sketch/machine/hot-loop";
import { HEAP_END, RAM_END, RAM_START, STACK_POINTER } from "@uno/sketch/machine/layout";

const FIRST_PATIENCE = 4;
const LONGEST_PATIENCE = 128;
const LONGEST_REST = 63;
const UNWATCHED_PASSES = 15;

/**
 * Finds a machine that is going round in circles, and moves its clock on by whole rounds.
 * It marks the state at one poll and compares later polls with it. A mark that is not met again
 * is moved, ever more rarely (Brent's way of finding a cycle).
 */
export class IdleSkipper<Host> {
  /** The outside world's answers since the mark hold before this time. Zero after any effect. */
  validUntil = Number.NEGATIVE_INFINITY;
  /** Nothing new happens before this time, as far as the last round has shown. */
  quietUntil = Number.NEGATIVE_INFINITY;
  private readonly registers: Int32Array;
  private readonly variables: Int32Array;
  private readonly ram: Int32Array;
  private readonly markedRam = new Int32Array(RAM_END / 4);
  private place = -1;
  private cycles = Number.NaN;
  private statements = Number.NaN;
  private polls = 0;
  /** The register that last spoilt a comparison, such as a counter. It is looked at first. */
  private restless = 0;
  private patience = FIRST_PATIENCE;
  /** Polls to ignore, so that a busy sketch does not pay for marks that lead nowhere. */
  private resting = 0;
  private nextRest = 0;

  constructor(private readonly core: Core<Host>) {
    this.variables = core.registers.subarray(0, core.program.firstConstant);
    this.registers = new Int32Array(this.variables.length);
    this.ram = new Int32Array(core.ram.buffer);
  }

  /** Call after each native that observed the outside world. */
  poll(): void {
    const { core } = this;
    if (this.resting > 0) {
      this.resting--;
      // Most ends of a pass go unseen meanwhile, which spares a busy `loop()` a native call.
      if (cursor.unwatchedPasses === 0)
        cursor.unwatchedPasses = Math.min(this.resting, UNWATCHED_PASSES);
      if (this.resting === 0) this.mark();
    } else if (core.cycles >= this.validUntil) {
      this.resting = this.nextRest;
      this.nextRest = Math.min(this.nextRest * 2 + 1, LONGEST_REST);
      if (this.resting === 0) this.mark();
    } else if (this.placeOfCall() === this.place && this.isAsMarked()) {
      this.skip();
    } else if (++this.polls >= this.patience) {
      // A sketch that keeps on counting is left alone for a while.
      if (this.patience >= LONGEST_PATIENCE) this.resting = 16 * LONGEST_PATIENCE;
      this.patience = this.resting > 0 ? FIRST_PATIENCE : this.patience * 2;
      this.mark();
    }
  }

  private mark(): void {
    this.registers.set(this.variables);
    this.markedRam.set(this.ram);
    this.place = this.placeOfCall();
    this.restart(Number.POSITIVE_INFINITY);
  }

  private restart(validUntil: number): void {
    this.cycles = this.core.cycles;
    this.statements = this.core.statements;
    this.polls = 0;
    this.validUntil = validUntil;
  }

  private skip(): void {
    const { core } = this;
    const cycles = core.cycles - this.cycles;
    const statements = core.statements - this.statements;
    const until = Number.isFinite(core.until) ? core.until : core.lastCycle;
    const rounds = Math.floor(
      Math.min(
        (Math.min(this.validUntil, until) - 1 - core.cycles) / cycles,
        statements > 0
          ? (core.statementLimit - core.statements) / statements
          : Number.POSITIVE_INFINITY,
      ),
    );
    if (rounds > 0) {
      core.cycles += rounds * cycles;
      core.statements += rounds * statements;
      core.resetGuard();
    }
    this.quietUntil = this.validUntil;
    this.patience = this.polls + 1;
    this.nextRest = 0;
    this.restart(Number.POSITIVE_INFINITY);
  }

  /** Sums up where the call is made and all that its callers wait to go on with. */
  private placeOfCall(): number {
    const { pc, stack, top } = this.core;
    let hash = pc;
    for (let i = 0; i < top; i++) hash = (Math.imul(hash, 0x01000193) + stack[i]) | 0;
    return hash;
  }

  private isAsMarked(): boolean {
    const { registers, variables, ram, markedRam } = this;
    if (variables[this.restless] !== registers[this.restless]) return false;
    const differing = firstDifference(variables, registers, 0, registers.length);
    if (differing >= 0) this.restless = differing;
    return (
      differing < 0 &&
      firstDifference(ram, markedRam, variables[STACK_POINTER] >> 2, ram.length) < 0 &&
      firstDifference(ram, markedRam, RAM_START >> 2, (variables[HEAP_END] + 3) >> 2) < 0
    );
  }
}

function firstDifference(a: Int32Array, b: Int32Array, from: number, to: number): number {
  for (let i = from; i < to; i++) if (a[i] !== b[i]) return i;
  return -1;
}
