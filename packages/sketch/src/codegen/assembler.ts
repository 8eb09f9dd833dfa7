import { Op } from "@uno/sketch/machine/opcodes";
import { Boundary, type Program } from "@uno/sketch/machine/program";

export interface Label {
  at: number;
}

export const newLabel = (): Label => ({ at: -1 });

export interface Instruction {
  at: number;
  cycles: number;
  /** The part of them that gcc moves out of a loop without calls: fetching globals, and indexing. */
  movable: number;
  line: number;
  boundary: Boundary;
  /** Where a jump goes. */
  target: Label | null;
}

/** Until all functions have their registers, those of globals and constants are numbered from here. */
export const LATE_REGISTERS = 1 << 24;

const ENDS_STRAIGHT_RUN = new Set([Op.Jump, Op.Call, Op.CallPointer, Op.Return, Op.EndHandler]);

/** Makes the Jump at that place a LeapToStep, if it leads to the step of a loop. */
function leapToStep(code: Int32Array, at: number): void {
  const step = code[at + 3];
  if (code[step] < Op.StepJumpLess || code[step] > Op.MaskedStepJumpLess) return;
  const cycles = code[at + 4];
  const statements = code[at + 5];
  code.copyWithin(at, step, step + 8);
  code[at] = Op.LeapToStep;
  code[at + 4] += cycles;
  code[at + 5] += statements;
  if (code[step] !== Op.MaskedStepJumpLess) code[at + 7] = 0x7fff;
  code[at + 8] = step;
}

type Code = Pick<
  Program<unknown>,
  "code" | "cyclesAhead" | "statementsAhead" | "boundaries" | "stops" | "lines"
>;

/** Collects instructions with what each costs on the board, and works out the jumps' charges. */
export class Assembler {
  readonly words: number[] = [];
  line = 0;
  /** Goes to the next instruction, as do the cycles. */
  boundary = Boundary.None;
  pendingCycles = 0;
  pendingMovable = 0;
  statementCount = 0;
  private readonly instructions: Instruction[] = [];
  private readonly references: { at: number; entry: Label }[] = [];
  private lastLabelAt = -1;

  constructor() {
    // So that there is always a last instruction, and no function starts at 0.
    this.emit(Op.EndHandler, 0);
  }

  get here(): number {
    return this.words.length;
  }

  get last(): Instruction {
    return this.instructions[this.instructions.length - 1];
  }

  /** Whether the next instruction could never run, because the last one returned. */
  get hasReturned(): boolean {
    return this.lastLabelAt !== this.here && this.words[this.last.at] === Op.Return;
  }

  emit(op: Op, cycles: number, ...operands: number[]): Instruction {
    const { line, boundary } = this;
    const instruction = {
      at: this.here,
      cycles: cycles + this.pendingCycles + this.pendingMovable,
      movable: this.pendingMovable,
      line,
      boundary,
      target: null,
    };
    this.instructions.push(instruction);
    if (boundary === Boundary.Statement) this.statementCount++;
    this.words.push(op, ...operands);
    this.boundary = Boundary.None;
    this.pendingCycles = 0;
    this.pendingMovable = 0;
    return instruction;
  }

  /** Makes the last instruction's second operand the place of a function. */
  referTo(entry: Label): void {
    this.references.push({ at: this.last.at + 2, entry });
  }

  jump(target: Label): void {
    // With room to become a LeapToStep.
    this.emit(Op.Jump, 1, 0, 0, 0, 0, 0, 0, 0, 0).target = target;
  }

  jumpIf(op: Op, cycles: number, left: number, right: number, target: Label): void {
    this.emit(op, cycles, left, right, 0, 0, 0).target = target;
  }

  /** The place of the instruction so many from the end, or -1 if anything leads to one after it. */
  straightFrom(count: number): number {
    const { instructions } = this;
    const { at } = instructions[instructions.length - count];
    const isEntered = count > 1 && this.last.boundary !== Boundary.None;
    return isEntered || this.boundary !== Boundary.None || this.lastLabelAt > at ? -1 : at;
  }

  /** Takes back the last instruction, and hands its costs and its boundary to the next. */
  takeBack(): void {
    const { at, cycles, movable, boundary } = this.last;
    this.instructions.pop();
    this.words.length = at;
    this.boundary = boundary;
    this.pendingCycles += cycles - movable;
    this.pendingMovable += movable;
    if (boundary === Boundary.Statement) this.statementCount--;
  }

  /** Takes back a last jump to what comes next, unless it is a statement or a label's place. */
  dropJumpTo(label: Label): void {
    const { at, target, boundary } = this.last;
    if (target !== label || boundary !== Boundary.None || this.lastLabelAt >= at) return;
    this.instructions.pop();
    this.words.length = at;
  }

  /** Takes the movable cycles off the instructions from that place on. */
  moveOutOfLoop(from: number): void {
    for (let i = this.instructions.length - 1; this.instructions[i]?.at >= from; i--) {
      const instruction = this.instructions[i];
      instruction.cycles -= instruction.movable;
      instruction.movable = 0;
    }
  }

  bind(label: Label): Label {
    label.at = this.here;
    this.lastLabelAt = this.here;
    return label;
  }

  /** `placeRegister` gives its final number to each register from `LATE_REGISTERS` on. */
  finish(placeRegister: (word: number) => number): Code {
    const { instructions, words } = this;
    // The hot loop reads two operands ahead, also at the last instruction.
    const length = words.length + 2;
    const code = new Int32Array(length);
    const cyclesAhead = new Int32Array(length);
    const statementsAhead = new Int32Array(length);
    const boundaries = new Uint8Array(length);
    const stops: number[] = [];
    const lines = new Int32Array(length);
    code.set(words);

    const jumps: Instruction[] = [];
    let cycles = 0;
    let statements = 0;
    for (let i = instructions.length - 1, end = length; i >= 0; i--) {
      const instruction = instructions[i];
      const { at, boundary, target } = instruction;
      const op = words[at];
      const literalsFrom = op === Op.TakeBits ? at + 3 : end;
      for (let word = at + 1; word < literalsFrom; word++) {
        if (code[word] >= LATE_REGISTERS) code[word] = placeRegister(code[word]);
      }
      if (ENDS_STRAIGHT_RUN.has(op)) cycles = statements = 0;
      if (target) {
        // A jump that is taken takes a cycle more, and refunds the rest of its straight run.
        code[at + 4] = 1 - cycles;
        code[at + 5] = -statements;
        jumps.push(instruction);
      }
      // No two places where the machine can stop share a time.
      cycles += Math.max(instruction.cycles, Math.sign(boundary));
      if (boundary !== Boundary.None) {
        if (boundary === Boundary.Statement) statements++;
        boundaries[at] = boundary;
        stops.push(at);
      }
      cyclesAhead[at] = cycles;
      statementsAhead[at] = statements;
      lines.fill(instruction.line, at, end);
      end = at;
    }
    for (const { at, target } of jumps) {
      const to = target?.at ?? 0;
      code[at + 3] = to;
      code[at + 4] += cyclesAhead[to];
      code[at + 5] += statementsAhead[to];
    }
    for (const { at } of jumps) if (code[at] === Op.Jump) leapToStep(code, at);
    for (const { at, entry } of this.references) code[at] = entry.at;
    return { code, cyclesAhead, statementsAhead, boundaries, stops, lines };
  }
}
