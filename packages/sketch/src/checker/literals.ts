import { constant } from "@uno/sketch/checker/nodes";
import { wrap } from "@uno/sketch/semantics/arithmetic";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  CHAR,
  INT,
  LONG,
  UNSIGNED,
  UNSIGNED_LONG,
  UNSIGNED_WIDE,
  WIDE,
} from "@uno/sketch/semantics/types";
import type { ExpressionOf } from "@uno/sketch/syntax/tree";

const LITERAL_TYPES = [INT, UNSIGNED, LONG, UNSIGNED_LONG, WIDE, UNSIGNED_WIDE];

/** A literal has the first type that its suffix allows and its value fits. */
export function integerLiteral(node: ExpressionOf<"integer">): TypedExpression {
  const value = Number(node.value);
  const type =
    LITERAL_TYPES.find(
      ({ size, signed }) =>
        size >= 2 << node.longs &&
        (signed ? !node.unsigned : node.unsigned || node.radix !== 10) &&
        value < 2 ** (8 * size - Number(signed)),
    ) ?? UNSIGNED_WIDE;
  return Number.isSafeInteger(value)
    ? constant(type, value)
    : { kind: "wideConstant", type, value: node.value };
}

export function characterLiteral(bytes: number[]): TypedExpression {
  const type = bytes.length === 1 ? CHAR : INT;
  const value = bytes.reduce((joined, byte) => (joined << 8) | byte, 0);
  return constant(type, wrap(value, type));
}

export const textLiteral = (bytes: number[], inFlash: boolean): TypedExpression => ({
  kind: "text",
  type: { kind: "array", of: CHAR, length: bytes.length + 1 },
  bytes,
  inFlash,
});
