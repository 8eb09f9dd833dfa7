import { emitWide } from "@uno/sketch/codegen/arithmetic";
import { LATE_REGISTERS, type Label, newLabel } from "@uno/sketch/codegen/assembler";
import { CYCLES, powerOfTwo, significantBytes } from "@uno/sketch/codegen/costs";
import type { Frame } from "@uno/sketch/codegen/frame";
import { fuseElementTest, fuseStep } from "@uno/sketch/codegen/fusing";
import { emitValue } from "@uno/sketch/codegen/values";
import { ZERO } from "@uno/sketch/machine/layout";
import { Op, WideOp } from "@uno/sketch/machine/opcodes";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { BOOL, isWide, sizeOf, type Type } from "@uno/sketch/semantics/types";
import type { ComparisonOperator } from "@uno/sketch/syntax/tree";

type Jumps = Record<"==" | "!=" | "<" | "<=", Op>;

const EQUALITY = { "==": Op.JumpEqual, "!=": Op.JumpNotEqual };
const SIGNED: Jumps = { ...EQUALITY, "<": Op.JumpLess, "<=": Op.JumpAtMost };
const UNSIGNED: Jumps = { ...EQUALITY, "<": Op.JumpLessUnsigned, "<=": Op.JumpAtMostUnsigned };
const FLOAT: Jumps = {
  "==": Op.JumpEqualFloat,
  "!=": Op.JumpNotEqualFloat,
  "<": Op.JumpLessFloat,
  "<=": Op.JumpAtMostFloat,
};
/** With nan about, "not less" is not the same as "at least". */
const NOT_FLOAT: Jumps = {
  "==": Op.JumpNotEqualFloat,
  "!=": Op.JumpEqualFloat,
  "<": Op.JumpNotLessFloat,
  "<=": Op.JumpNotAtMostFloat,
};
const OPPOSITE = { "==": "!=", "!=": "==", "<": ">=", "<=": ">", ">": "<=", ">=": "<" } as const;

/** Jumps if the test comes out as `when`, and else goes on. */
export function emitBranch(f: Frame, test: TypedExpression, when: boolean, target: Label): void {
  if (test.constant !== undefined) {
    if ((test.constant !== 0) === when) f.asm.jump(target);
  } else if (test.kind === "not") {
    emitBranch(f, test.operand, !when, target);
  } else if (test.kind === "convert" && (test.type === BOOL || test.operand.type === BOOL)) {
    emitBranch(f, test.operand, when, target);
  } else if (test.kind === "logical") {
    const decisive = test.operator === "||";
    const end = newLabel();
    emitBranch(f, test.left, decisive, decisive === when ? target : end);
    emitBranch(f, test.right, when, target);
    f.asm.bind(end);
  } else {
    emitSimpleBranch(f, test, when, target);
  }
}

function isPlainBitTest({ type, left, right }: TypedOf<"arithmetic">): boolean {
  const tested = left.kind === "convert" ? left.operand : left;
  const isAtHand = right.constant !== undefined || right.kind === "variable";
  return !isWide(type) && tested.kind === "variable" && isAtHand;
}

/** Whether `n % 8` is zero shows in the low bits, whatever the sign, and gcc does not divide. */
function remainderAsBits(value: TypedExpression): TypedExpression {
  if (value.kind !== "arithmetic" || value.operator !== "%") return value;
  const { type, constant = 0 } = value.right;
  if (powerOfTwo(constant) === undefined) return value;
  return { ...value, operator: "&", right: { kind: "constant", type, constant: constant - 1 } };
}

/** The test's temporaries are cleared up on both ways out. */
function emitSimpleBranch(f: Frame, test: TypedExpression, when: boolean, target: Label): void {
  const { asm, next } = f;
  const count = f.cleanups.length;
  f.scoped(() => {
    if (test.kind === "arithmetic" && test.operator === "&" && isPlainBitTest(test)) {
      const [left, right] = [emitValue(f, test.left), emitValue(f, test.right)];
      asm.jumpIf(when ? Op.JumpAnyBit : Op.JumpNoBit, 2, left, right, target);
      return;
    }
    const isCompared = test.kind === "compare";
    const tested = isCompared ? test.left : test;
    const asksZero = !isCompared || (test.right.constant === 0 && test.operator in EQUALITY);
    const left = emitValue(f, asksZero ? remainderAsBits(tested) : tested);
    const { type } = tested;
    const zero = isWide(type) ? f.linker.constantRun([0, 0]) : ZERO;
    const right = isCompared ? emitValue(f, test.right) : zero;
    const operator = isCompared ? test.operator : "!=";
    const bytes = isCompared
      ? Math.max(significantBytes(test.left), significantBytes(test.right))
      : sizeOf(type);
    const cycles = type.kind === "float" ? CYCLES.floatCompare : bytes + 1;
    if (f.cleanups.length === count) {
      jumpOnComparison(f, type, { left, operator, right }, when, cycles, target, next);
      return;
    }
    const stay = newLabel();
    jumpOnComparison(f, type, { left, operator, right }, !when, cycles, stay);
    f.unwind(count);
    asm.jump(target);
    asm.bind(stay);
  });
}

/** A function's registers from `firstSpare` on are not needed after the jump. */
export function jumpOnComparison(
  f: Frame,
  type: Type,
  { left, operator, right }: { left: number; operator: ComparisonOperator; right: number },
  when: boolean,
  cycles: number,
  target: Label,
  firstSpare = LATE_REGISTERS,
): void {
  let a = left;
  let b = right;
  let jumps = SIGNED;
  if (type.kind === "float") jumps = when ? FLOAT : NOT_FLOAT;
  else if (isWide(type)) [a, b] = [emitWide(f, WideOp.Compare, type, left, right, cycles), ZERO];
  else if (type.kind === "integer" && type.size === 4 && !type.signed) jumps = UNSIGNED;
  const tested = when || type.kind === "float" ? operator : OPPOSITE[operator];
  const isMirrored = tested === ">" || tested === ">=";
  const op = jumps[tested === ">" ? "<" : tested === ">=" ? "<=" : tested];
  const test = { op, cycles, left: isMirrored ? b : a, right: isMirrored ? a : b, target };
  if (fuseStep(f.asm, test)) return;
  if (sizeOf(type) <= 2 && fuseElementTest(f.asm, test, firstSpare)) return;
  f.asm.jumpIf(op, cycles, test.left, test.right, target);
}
