import { BOOL, type IntegerType, type Type } from "@uno/sketch/semantics/types";
import type { ArithmeticOperator, ComparisonOperator } from "@uno/sketch/syntax/tree";

const float = new Float32Array(1);
const bits = new Int32Array(float.buffer);

export function floatToBits(value: number): number {
  float[0] = value;
  return bits[0];
}

export function bitsToFloat(value: number): number {
  bits[0] = value;
  return float[0];
}

/** The value that an integer type of up to 32 bits keeps of a whole number. */
export function wrap(value: number, { size, signed }: IntegerType): number {
  const spare = 32 - 8 * size;
  return signed ? (value << spare) >> spare : (value << spare) >>> spare;
}

export function rangeOf(type: IntegerType): [number, number] {
  if (type === BOOL) return [0, 1];
  const count = 2 ** (8 * type.size);
  return type.signed ? [-count / 2, count / 2 - 1] : [0, count - 1];
}

/** A 64-bit value counts as a constant only while a number holds it exactly. */
function fit(value: number, type: IntegerType): number | undefined {
  if (type.size < 8) return wrap(value, type);
  return Number.isSafeInteger(value) && (type.signed || value >= 0) ? value : undefined;
}

/** The compiler's conversion of a constant. Unlike the board, it clamps a float that is too big. */
export function foldConversion(value: number, from: Type, to: Type): number | undefined {
  if (to === BOOL) return Number(value !== 0);
  if (to.kind === "float") return Math.fround(value);
  if (to.kind === "pointer") return value & 0xffff;
  if (to.kind !== "integer") return undefined;
  if (from.kind !== "float") return fit(value, to);
  const [low, high] = rangeOf(to);
  return fit(Math.min(Math.max(Math.trunc(value) || 0, low), high), to);
}

function compute(operator: ArithmeticOperator, a: number, b: number): number {
  switch (operator) {
    case "+":
      return a + b;
    case "-":
      return a - b;
    case "*":
      return a * b;
    case "/":
      return a / b;
    case "%":
      return a % b;
    case "<<":
      return a * 2 ** b;
    case ">>":
      return Math.floor(a / 2 ** b);
    case "&":
      return a & b;
    case "|":
      return a | b;
    case "^":
      return a ^ b;
  }
}

/** Undefined where the answer is left to the running sketch, as for a division by zero. */
export function foldArithmetic(
  operator: ArithmeticOperator,
  type: Type,
  a: number,
  b: number,
): number | undefined {
  if (type.kind === "float") return Math.fround(compute(operator, a, b));
  if (type.kind !== "integer") return undefined;
  if (b === 0 && (operator === "/" || operator === "%")) return undefined;
  if (type.size === 8 && "&|^".includes(operator)) return undefined;
  if (operator === "*" && type.size < 8) return wrap(Math.imul(a, b), type);
  if (operator !== "<<" && operator !== ">>") return fit(Math.trunc(compute(operator, a, b)), type);
  return b < 0 ? undefined : fit(compute(operator, a, Math.min(b, 64)), type);
}

export function foldComparison(operator: ComparisonOperator, a: number, b: number): number {
  const holds = {
    "==": a === b,
    "!=": a !== b,
    "<": a < b,
    "<=": a <= b,
    ">": a > b,
    ">=": a >= b,
  };
  return Number(holds[operator]);
}
