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

const ENDS_STRAIGHT_RUN = new Set([Op.Jump, Op.Call, Op.CallPointer, Op.Return, Op.EndHandler]);

const STEP_MASKS = new Map([
  [Op.AddInt, null],
  [Op.AddUnsigned, 0xffff],
  [Op.AddLong, -1],
]);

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
  private readonly references: [number, Label][] = [];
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
    this.references.push([this.last.at + 2, entry]);
  }

  jump(target: Label): void {
    this.emit(Op.Jump, 1, 0, 0, 0, 0, 0).target = target;
  }

  jumpIf(op: Op, cycles: number, left: number, right: number, target: Label): void {
    const step = op === Op.JumpLess || op === Op.JumpAtMost ? this.stepBefore(left) : null;
    if (!step || (step.mask !== null && op === Op.JumpAtMost)) {
      this.emit(op, cycles, left, right, 0, 0, 0).target = target;
      return;
    }
    // The step and the test become one instruction, which begins where the step did.
    const [first, ...others] = this.instructions.splice(-step.count);
    this.words.length = first.at;
    this.boundary = first.boundary;
    this.pendingCycles += others.reduce(
      (sum, other) => sum + other.cycles,
      first.cycles - first.movable,
    );
    this.pendingMovable += first.movable;
    const forInt = op === Op.JumpLess ? Op.StepJumpLess : Op.StepJumpAtMost;
    this.emit(
      step.mask === null ? forInt : Op.MaskedStepJumpLess,
      cycles,
      left,
      right,
      0,
      0,
      0,
      step.by,
    );
    if (step.mask !== null) this.words.push(step.mask);
    this.last.target = target;
    if (op === Op.JumpLess && step.mask === null) this.noteFill(left, right, step.by, target);
  }

  /** A loop that only stores one value along an array gets an instruction that does many passes. */
  private noteFill(counter: number, limit: number, step: number, top: Label): void {
    const { words } = this;
    const { at } = this.instructions[this.instructions.length - 2];
    const isStore = at === top.at && words[at] >= Op.Store8At && words[at] <= Op.Store32At;
    const others = [words[at + 1], words[at + 2], limit, step];
    if (isStore && words[at + 3] === counter && !others.includes(counter)) {
      words[at] += Op.Fill8At - Op.Store8At;
    }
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

  finish(placeRegister: (word: number) => number): Code {
    const { instructions } = this;
    // The hot loop reads two operands ahead, also at the last instruction.
    const length = this.here + 2;
    const code = new Int32Array(length);
    const cyclesAhead = new Int32Array(length);
    const statementsAhead = new Int32Array(length);
    const boundaries = new Uint8Array(length);
    const stops: number[] = [];
    const lines = new Int32Array(length);
    for (let i = 0; i < this.here; i++) code[i] = placeRegister(this.words[i]);
    for (const [at, label] of this.references) code[at] = label.at;

    const following = (i: number) =>
      ENDS_STRAIGHT_RUN.has(code[instructions[i].at]) ? length - 1 : instructions[i + 1].at;
    for (let i = instructions.length - 1, end = length; i >= 0; end = instructions[i--].at) {
      const { at, cycles, line, boundary } = instructions[i];
      const next = following(i);
      // No two places where the machine can stop share a time.
      cyclesAhead[at] = Math.max(cycles, Math.sign(boundary)) + cyclesAhead[next];
      statementsAhead[at] = Number(boundary === Boundary.Statement) + statementsAhead[next];
      boundaries[at] = boundary;
      if (boundary !== Boundary.None) stops.push(at);
      for (let word = at; word < end; word++) lines[word] = line;
    }
    instructions.forEach(({ at, target }, i) => {
      if (!target) return;
      const [to, next] = [target.at, following(i)];
      code[at + 3] = to;
      code[at + 4] = cyclesAhead[to] - cyclesAhead[next] + 1;
      code[at + 5] = statementsAhead[to] - statementsAhead[next];
    });
    return { code, cyclesAhead, statementsAhead, boundaries, stops, lines };
  }

  /** How the last one or two instructions add to a register, if nothing else leads between them. */
  private stepBefore(register: number): { by: number; mask: number | null; count: number } | null {
    const { words, instructions, last } = this;
    const isCut = words[last.at] === Op.ToByte && last.boundary === Boundary.None;
    const { at } = isCut ? instructions[instructions.length - 2] : last;
    const isStep =
      this.lastLabelAt <= at &&
      this.boundary === Boundary.None &&
      words[last.at + 1] === register &&
      words[at + 2] === register &&
      (!isCut || (words[at] === Op.AddInt && words[last.at + 2] === words[at + 1]));
    const mask = isCut ? 0xff : STEP_MASKS.get(words[at]);
    return isStep && mask !== undefined ? { by: words[at + 3], mask, count: isCut ? 2 : 1 } : null;
  }
}
