import { type Assembler, LATE_REGISTERS, type Label } from "@uno/sketch/codegen/assembler";
import { Op, WINDOW_CIRCLE } from "@uno/sketch/machine/opcodes";

// Getting from one instruction to the next costs more than most of them do, so common pairs become
// one. Each function here tries that with the last instruction, and is false where it cannot.

/** A comparison of integers that decides a jump. */
interface Test {
  op: Op;
  cycles: number;
  left: number;
  right: number;
  target: Label;
}

/** By the instruction that adds: the mask of its result, or null for an int. */
const STEP_MASKS = new Map([
  [Op.AddInt, null],
  [Op.AddUnsigned, 0xffff],
  [Op.AddLong, -1],
]);

/** The step and the test at the end of a `for` loop. */
export function fuseStep(asm: Assembler, { op, cycles, left, right, target }: Test): boolean {
  const { words, last } = asm;
  const isByte = words[last.at] === Op.ToByte;
  const at = asm.straightFrom(isByte ? 2 : 1);
  const isStep =
    words[last.at + 1] === left &&
    words[at + 2] === left &&
    (!isByte || (words[at] === Op.AddInt && words[last.at + 2] === words[at + 1]));
  const mask = isByte ? 0xff : STEP_MASKS.get(words[at]);
  if (at < 0 || !isStep || mask === undefined) return false;
  if (op !== Op.JumpLess && (op !== Op.JumpAtMost || mask !== null)) return false;

  const step = words[at + 3];
  while (asm.here > at) asm.takeBack();
  if (op === Op.JumpLess && mask === null) fuseFill(asm, [left, right, step], target);
  const forInt = op === Op.JumpLess ? Op.StepJumpLess : Op.StepJumpAtMost;
  asm.jumpIf(mask === null ? forInt : Op.MaskedStepJumpLess, cycles, left, right, target);
  words.push(step);
  if (mask !== null) words.push(mask);
  return true;
}

/** A loop that only stores one value along an array gets an instruction that does many passes. */
function fuseFill({ words, last: { at } }: Assembler, registers: number[], top: Label): void {
  const isStore = at === top.at && words[at] >= Op.Store8At && words[at] <= Op.Store32At;
  if (!isStore) return;
  const [counter, ...others] = [...registers, words[at + 1], words[at + 2]];
  if (words[at + 3] === counter && !others.includes(counter)) words[at] += Op.Fill8At - Op.Store8At;
}

const HALF = WINDOW_CIRCLE / 2;

/** By jump: the lowest `left - right` for which it is taken, and how many there are. */
const WINDOWS = new Map([
  [Op.JumpEqual, { lowest: 0, count: 1 }],
  [Op.JumpNotEqual, { lowest: 1, count: WINDOW_CIRCLE - 1 }],
  [Op.JumpLess, { lowest: -HALF, count: HALF }],
  [Op.JumpAtMost, { lowest: 1 - HALF, count: HALF }],
]);

/** The load of an element into a register that nothing else needs, and a test of 16-bit values on it. */
export function fuseElementTest(asm: Assembler, test: Test, firstSpare: number): boolean {
  const { words } = asm;
  const at = asm.straightFrom(1);
  if (words[at] !== Op.LoadByteAt && words[at] !== Op.LoadIntAt) return false;
  const [load, element, array, ...indexing] = words.slice(at);
  const { cycles, left, right, target } = test;
  const window = WINDOWS.get(test.op);
  const isSpare = element >= firstSpare && element < LATE_REGISTERS;
  if (!window || !isSpare || (left === element) === (right === element)) return false;

  asm.takeBack();
  const op = load === Op.LoadByteAt ? Op.JumpByByteAt : Op.JumpByIntAt;
  asm.jumpIf(op, cycles, left === element ? right : left, array, target);
  const { lowest, count } = window;
  words.push(...indexing, left === element ? lowest : 1 - lowest - count, count);
  return true;
}

/** A shift to the right that made `value`, and an operation with these constant bits on that. */
export function fuseBits(
  asm: Assembler,
  operator: "&" | "^",
  cycles: number,
  result: number,
  value: number,
  bits: number,
): boolean {
  const { words } = asm;
  const at = asm.straightFrom(1);
  if (words[at] !== Op.TakeBits || words[at + 1] !== value) return false;
  words[at + 1] = result;
  if (operator === "&") words[at + 4] &= bits;
  words[at + 5] = operator === "&" ? words[at + 5] & bits : words[at + 5] ^ bits;
  asm.last.cycles += cycles;
  return true;
}
