import type { Core } from "@uno/sketch/machine/core";
import { cursor } from "@uno/sketch/machine/hot-loop";
import {
  FIXED_REGISTERS,
  HEAP_END,
  RAM_END,
  RAM_START,
  STACK_POINTER,
} from "@uno/sketch/machine/layout";
import { forgetCalls, steadyUntil } from "@uno/sketch/machine/steady-calls";

/** Polls within one pass of `loop()`, after which it counts as waiting in a loop of its own. */
const POLLS_OF_A_PASS = 48;
const FIRST_PATIENCE = 4;
const LONGEST_PATIENCE = 256;
const LONGEST_REST = 511;
const END_OF_PASS = -1;

/**
 * Finds a machine that is going round in circles, and moves its clock on by whole rounds.
 * It marks the state at one place, and compares when the sketch is there again.
 */
export class IdleSkipper<Host> {
  /** The outside world's answers since the mark hold before this time. Zero after any effect. */
  validUntil: number;
  /** Nothing new happens before this time, as far as the last round has shown. */
  quietUntil: number;
  private readonly variables: Int32Array;
  private readonly ram: Int32Array;
  private readonly markedVariables: Int32Array;
  private readonly markedRam = new Int32Array(RAM_END / 4);
  private place = 0;
  private cycles: number;
  private statements: number;
  /** The register that last spoilt a comparison, such as a counter. It is looked at first. */
  private restless = 0;
  private polls = 0;
  private patience = FIRST_PATIENCE;
  private nextRest = 0;

  constructor(private readonly core: Core<Host>) {
    this.validUntil = this.quietUntil = this.cycles = this.statements = 0;
    this.variables = core.registers.subarray(0, core.program.firstConstant);
    this.markedVariables = new Int32Array(this.variables.length);
    this.ram = new Int32Array(core.ram.buffer);
  }

  /** Nothing that was said before a run holds in it. */
  beginRun(): void {
    this.validUntil = this.quietUntil = 0;
    cursor.unwatchedPolls = Math.min(cursor.unwatchedPolls, POLLS_OF_A_PASS);
  }

  /** Something has happened outside the machine. */
  disturb(): void {
    this.validUntil = 0;
    forgetCalls();
  }

  /** Between passes no function is running, so only the globals count. */
  endPass(): void {
    const { core } = this;
    const isMarked = this.place === END_OF_PASS;
    cursor.unwatchedPolls = POLLS_OF_A_PASS;
    if (isMarked && core.cycles < this.validUntil && this.isAsMarked(core.program.firstGlobal)) {
      this.skip();
      return;
    }
    // The first pass that differs may only have noted the new time.
    cursor.unwatchedPasses = isMarked ? this.lengthenRest() : 0;
    if (cursor.unwatchedPasses > 0) this.place = 0;
    else this.mark(END_OF_PASS);
  }

  /**
   * Call after each native that observed the outside world. A mark that is not met again is
   * moved, ever more rarely (Brent's way of finding a cycle).
   */
  poll(): void {
    if (cursor.unwatchedPolls > 0) {
      // Passes that end unseen are not one long wait.
      if (cursor.unwatchedPasses === 0 && --cursor.unwatchedPolls === 0)
        this.mark(this.placeOfCall());
    } else if (this.core.cycles >= this.validUntil) {
      cursor.unwatchedPolls = this.lengthenRest();
      if (cursor.unwatchedPolls === 0) this.mark(this.placeOfCall());
    } else if (this.placeOfCall() === this.place && this.isAsMarked(0)) {
      this.patience = this.polls + 1;
      this.skip();
    } else if (++this.polls >= this.patience) {
      // A sketch that keeps on counting is left alone for a while.
      if (this.patience >= LONGEST_PATIENCE) cursor.unwatchedPolls = 8 * LONGEST_PATIENCE;
      this.patience = cursor.unwatchedPolls > 0 ? FIRST_PATIENCE : this.patience * 2;
      this.mark(this.placeOfCall());
    }
  }

  private lengthenRest(): number {
    const rest = this.nextRest >> 1;
    this.nextRest = Math.min(this.nextRest * 2 + 1, 2 * LONGEST_REST);
    return rest;
  }

  private mark(place: number): void {
    this.markedVariables.set(this.variables);
    this.markedRam.set(this.ram);
    this.place = place;
    this.restart();
  }

  private restart(): void {
    this.cycles = this.core.cycles;
    this.statements = this.core.statements;
    this.polls = 0;
    this.validUntil = steadyUntil(this.cycles);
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
    this.nextRest = 0;
    this.restart();
  }

  /** Sums up where the call is made and all that its callers wait to go on with. */
  private placeOfCall(): number {
    const { pc, stack, top } = this.core;
    let hash = pc;
    for (let i = 0; i < top; i++) hash = (Math.imul(hash, 0x01000193) + stack[i]) | 0;
    return hash;
  }

  private isAsMarked(firstRegister: number): boolean {
    const { markedVariables, variables, ram, markedRam, restless } = this;
    if (restless >= firstRegister && variables[restless] !== markedVariables[restless])
      return false;
    const differing = firstDifference(variables, markedVariables, firstRegister, variables.length);
    if (differing >= 0) this.restless = differing;
    return (
      differing < 0 &&
      firstDifference(variables, markedVariables, STACK_POINTER, FIXED_REGISTERS) < 0 &&
      firstDifference(ram, markedRam, variables[STACK_POINTER] >> 2, ram.length) < 0 &&
      firstDifference(ram, markedRam, RAM_START >> 2, (variables[HEAP_END] + 3) >> 2) < 0
    );
  }
}

function firstDifference(a: Int32Array, b: Int32Array, from: number, to: number): number {
  for (let i = from; i < to; i++) if (a[i] !== b[i]) return i;
  return -1;
}
