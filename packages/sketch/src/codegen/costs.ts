import type { Variable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { isSigned, sizeOf } from "@uno/sketch/semantics/types";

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

/** Whether gcc can tell that a value is never negative, and so divides it more cheaply. */
function isNatural(value: TypedExpression, counters: readonly Variable[]): boolean {
  if (value.constant !== undefined) return value.constant >= 0;
  if (!isSigned(value.type)) return true;
  if (value.kind === "variable") return counters.includes(value.variable);
  if (value.kind === "convert") {
    const from = value.operand.type;
    const isWidened = from.kind === "integer" && from.size < sizeOf(value.type);
    return isWidened && isNatural(value.operand, counters);
  }
  if (value.kind !== "arithmetic" || value.operator === "-") return false;
  return isNatural(value.left, counters) && isNatural(value.right, counters);
}

/** The variable that a loop's step counts upwards, if it starts at zero or more. */
export function risingCounter(step: TypedExpression | null): Variable | null {
  if (step?.kind !== "assign" || step.target.kind !== "variable") return null;
  const { value, target } = step;
  const isRising =
    value.kind === "arithmetic" && value.operator === "+" && (value.right.constant ?? 0) > 0;
  const { initial, isVolatile, storage } = target.variable;
  const startsNatural = storage === "local" && !isVolatile && (initial?.constant ?? -1) >= 0;
  return isRising && startsNatural ? target.variable : null;
}

export const powerOfTwo = (value: number | undefined): number | undefined =>
  value !== undefined && value > 0 && Number.isInteger(Math.log2(value))
    ? Math.log2(value)
    : undefined;

/** Whole bytes move at once. Other shifts go bit by bit, in a loop where that is shorter. */
function shiftCycles(size: number, count: number | undefined): number {
  if (count === undefined) return (size === 2 ? 4 : 8) * (size + 3);
  if (count % 8 === 0) return size;
  return count <= 2 ? count * size : size <= 2 ? Math.min(count * 4, 12) : count * (size + 3);
}

/** `counters` are the rising counters of the loops around it. */
export function arithmeticCycles(
  { operator, type, left, right }: TypedOf<"arithmetic">,
  counters: readonly Variable[],
): number {
  const power = powerOfTwo(right.constant);
  if (type.kind === "float") {
    const isReciprocal = operator === "/" && power !== undefined;
    return FLOAT[isReciprocal ? "*" : operator];
  }
  const size = sizeOf(type);
  const needed = Math.max(significantBytes(left), significantBytes(right));
  switch (operator) {
    case "<<":
    case ">>":
      return size === 8 ? CYCLES.wide : shiftCycles(size, right.constant);
    case "*":
      if (power !== undefined) return shiftCycles(size, power);
      return size === 4 && needed <= 2 ? WIDENING_MULTIPLY : MULTIPLY[size === 2 ? needed : size];
    case "/":
    case "%":
      if (!isNatural(left, counters) || !isNatural(right, counters)) {
        const isShifted = operator === "/" && size === 2 && power !== undefined;
        return isShifted ? 3 + shiftCycles(size, power) : DIVIDE[size] + SIGNED_DIVIDE_EXTRA[size];
      }
      if (power === undefined) return DIVIDE[needed];
      return operator === "%" ? size : shiftCycles(needed, power);
    case "^":
      // The chip has no such instruction for a constant, which must be loaded first.
      return size === 8 ? CYCLES.wide / 2 : needed + Number(right.constant !== undefined);
    default:
      return size === 8 ? CYCLES.wide / 2 : operator === "+" || operator === "-" ? size : needed;
  }
}
