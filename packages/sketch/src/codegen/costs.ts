import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { sizeOf, type Type } from "@uno/sketch/semantics/types";

// What avr-gcc's code takes on the board, in cycles, as measured on typical values.

export const CYCLES = {
  /** Loading or storing one byte of RAM. */
  byte: 2,
  call: 4,
  return: 4,
  /** Pushing and popping one register that a function needs across its own calls. */
  savedByte: 4,
  copiedByte: 7,
  clearedByte: 5,
  floatCompare: 46,
  toFloat: 56,
  fromFloat: 66,
  wide: 60,
};

const FLOAT: Record<string, number> = { "+": 112, "-": 114, "*": 131, "/": 479 };
const MULTIPLY: Record<number, number> = { 1: 3, 2: 9, 4: 76, 8: 350 };
const DIVIDE: Record<number, number> = { 1: 82, 2: 202, 4: 586, 8: 1270 };
const SIGNED_DIVIDE_EXTRA: Record<number, number> = { 2: 13, 4: 22, 8: 30 };
const WIDENING_MULTIPLY = 52;

/** How many bytes of a value matter: a byte that was promoted to an int still has one. */
export function significantBytes(value: TypedExpression): number {
  if (value.constant !== undefined && value.type.kind === "integer") {
    const size = Math.abs(value.constant);
    return Math.min(size < 0x100 ? 1 : size < 0x10000 ? 2 : 4, value.type.size);
  }
  const isWidened = value.kind === "convert" && value.operand.type.kind === "integer";
  return Math.min(sizeOf(value.type), isWidened ? significantBytes(value.operand) : 8);
}

const isSigned = (type: Type): boolean => type.kind === "integer" && type.signed;

const isUnsigned = (value: TypedExpression): boolean =>
  value.constant === undefined
    ? !isSigned(value.type) ||
      (value.kind === "convert" &&
        !isSigned(value.operand.type) &&
        sizeOf(value.operand.type) < sizeOf(value.type))
    : value.constant >= 0;

const powerOfTwo = (value: number | undefined): number | undefined =>
  value !== undefined && value > 0 && Number.isInteger(Math.log2(value))
    ? Math.log2(value)
    : undefined;

/** Whole bytes move at once. Other shifts go bit by bit, in a loop where that is shorter. */
function shiftCycles(size: number, count: number | undefined): number {
  if (count === undefined) return (size === 2 ? 4 : 8) * (size + 3);
  if (count % 8 === 0) return size;
  return count <= 2 ? count * size : size <= 2 ? Math.min(count * 4, 12) : count * (size + 3);
}

export function arithmeticCycles({ operator, type, left, right }: TypedOf<"arithmetic">): number {
  const power = powerOfTwo(right.constant);
  if (type.kind === "float") {
    const isReciprocal = operator === "/" && power !== undefined;
    return FLOAT[isReciprocal ? "*" : operator];
  }
  const size = sizeOf(type);
  const needed = Math.max(significantBytes(left), significantBytes(right));
  const unsigned = isUnsigned(left) && isUnsigned(right);
  switch (operator) {
    case "<<":
    case ">>":
      return size === 8 ? CYCLES.wide : shiftCycles(size, right.constant);
    case "*":
      if (power !== undefined) return shiftCycles(size, power);
      return size === 4 && needed <= 2 ? WIDENING_MULTIPLY : MULTIPLY[size === 2 ? needed : size];
    case "/":
    case "%":
      if (!unsigned) {
        const isShifted = operator === "/" && size === 2 && power !== undefined;
        return isShifted ? 3 + shiftCycles(size, power) : DIVIDE[size] + SIGNED_DIVIDE_EXTRA[size];
      }
      if (power === undefined) return DIVIDE[needed];
      return operator === "%" ? size : shiftCycles(needed, power);
    default:
      return size === 8 ? CYCLES.wide / 2 : operator === "+" || operator === "-" ? size : needed;
  }
}
