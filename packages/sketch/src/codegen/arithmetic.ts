import { narrow, widen } from "@uno/sketch/codegen/conversions";
import { arithmeticCycles, CYCLES } from "@uno/sketch/codegen/costs";
import type { Frame } from "@uno/sketch/codegen/frame";
import { fuseBits } from "@uno/sketch/codegen/fusing";
import { move } from "@uno/sketch/codegen/places";
import { emitBefore, emitValue } from "@uno/sketch/codegen/values";
import { ZERO } from "@uno/sketch/machine/layout";
import { Op, WIDE_UNSIGNED, WideOp } from "@uno/sketch/machine/opcodes";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { isSigned, isWide, sizeOf, type Type } from "@uno/sketch/semantics/types";
import type { ArithmeticOperator } from "@uno/sketch/syntax/tree";

/** For int, unsigned int, long, unsigned long and float, and then for 64 bits. */
const OPERATIONS: Record<ArithmeticOperator, [Op, Op, Op, Op, Op, WideOp]> = {
  "+": [Op.AddInt, Op.AddUnsigned, Op.AddLong, Op.AddLong, Op.AddFloat, WideOp.Add],
  "-": [
    Op.SubtractInt,
    Op.SubtractUnsigned,
    Op.SubtractLong,
    Op.SubtractLong,
    Op.SubtractFloat,
    WideOp.Subtract,
  ],
  "*": [
    Op.MultiplyInt,
    Op.MultiplyUnsigned,
    Op.MultiplyLong,
    Op.MultiplyLong,
    Op.MultiplyFloat,
    WideOp.Multiply,
  ],
  "/": [Op.Divide, Op.Divide, Op.Divide, Op.DivideUnsigned, Op.DivideFloat, WideOp.Divide],
  "%": forIntegers(Op.Remainder, Op.RemainderUnsigned, WideOp.Remainder),
  "<<": forIntegers(Op.ShiftLeft, Op.ShiftLeft, WideOp.ShiftLeft),
  ">>": forIntegers(Op.ShiftRight, Op.ShiftRightUnsigned, WideOp.ShiftRight),
  "&": forIntegers(Op.And, Op.And, WideOp.And),
  "|": forIntegers(Op.Or, Op.Or, WideOp.Or),
  "^": forIntegers(Op.Xor, Op.Xor, WideOp.Xor),
};

function forIntegers(op: Op, unsignedLong: Op, wide: WideOp): [Op, Op, Op, Op, Op, WideOp] {
  return [op, op, op, unsignedLong, op, wide];
}

const operationFor = (operator: ArithmeticOperator, type: Type): Op =>
  OPERATIONS[operator][
    type.kind === "float" ? 4 : (sizeOf(type) & 4) / 2 + Number(!isSigned(type))
  ] as Op;

export function emitWide(
  f: Frame,
  op: WideOp,
  type: Type,
  left: number,
  right: number,
  cycles: number,
): number {
  const result = f.register(type);
  f.asm.emit(Op.Wide, cycles, result, left, right, op + (isSigned(type) ? 0 : WIDE_UNSIGNED));
  return result;
}

export function emitNegation(
  f: Frame,
  { operand, type }: TypedOf<"negate">,
  into?: number,
): number {
  const value = emitValue(f, operand);
  if (isWide(type)) {
    const zero = f.linker.constantRun([0, 0]);
    return move(f, emitWide(f, WideOp.Subtract, type, zero, value, CYCLES.wide), into, type);
  }
  const result = into ?? f.register();
  if (type.kind === "float") f.asm.emit(Op.Xor, 1, result, value, f.linker.constant(1 << 31));
  else f.asm.emit(operationFor("-", type), sizeOf(type) + 1, result, ZERO, value);
  return result;
}

/** Work that needs fewer or simpler instructions for its constant. False for any other. */
function emitWithConstant(
  { asm, linker }: Frame,
  { operator, type, left: operand }: TypedOf<"arithmetic">,
  cycles: number,
  { result, left, known }: { result: number; left: number; known: number },
): boolean {
  if (operator === "&" || operator === "^") {
    // Only the result of a calculation is needed nowhere else.
    const isPassing = unconverted(operand).kind === "arithmetic";
    return isPassing && fuseBits(asm, operator, cycles, result, left, known);
  }
  if (operator === "-" && type.kind !== "float") {
    // As a sum, it can become the step of a loop.
    asm.emit(operationFor("+", type), cycles, result, left, linker.constant(-known | 0));
    return true;
  }
  if (known < 0 || known >= 8 * sizeOf(type)) return false;
  if (operator === ">>") {
    asm.emit(Op.TakeBits, cycles, result, left, known, isSigned(type) ? -1 : (-1 >>> known) | 0, 0);
    return true;
  }
  // Unlike a shift, a product is cut down to its type as it is made.
  if (operator !== "<<" || sizeOf(type) !== 2) return false;
  asm.emit(operationFor("*", type), cycles, result, left, linker.constant(1 << known));
  return true;
}

const unconverted = (value: TypedExpression): TypedExpression =>
  value.kind === "convert" ? unconverted(value.operand) : value;

export function emitArithmetic(f: Frame, node: TypedOf<"arithmetic">, into?: number): number {
  const { operator, type } = node;
  const { next } = f;
  // avr-gcc makes a call first where the order of the operands does not matter.
  const isSwapped = "+*&|^".includes(operator) || node.left.kind === "previous";
  const left = emitBefore(f, node.left, isSwapped ? [] : [node.right]);
  const right = emitValue(f, node.right);
  const cycles = arithmeticCycles(node, f.counters);
  if (isWide(type)) {
    const other = widen(f, right, node.right.type, type);
    return move(f, emitWide(f, OPERATIONS[operator][5], type, left, other, cycles), into, type);
  }
  f.next = next;
  const result = into ?? f.register();
  const known = f.linker.constantIn(right);
  if (known !== undefined && emitWithConstant(f, node, cycles, { result, left, known }))
    return result;
  f.asm.emit(operationFor(operator, type), cycles, result, left, right);
  const mayOverflow =
    operator === "<<" || (operator === "/" && isSigned(type) && (node.right.constant ?? -1) === -1);
  return mayOverflow ? narrow(f, result, type, result) : result;
}
