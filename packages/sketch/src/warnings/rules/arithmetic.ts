import { rangeOf } from "@uno/sketch/semantics/arithmetic";
import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import { isSame, type NodeOf, targetOf, writtenNumber } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";
import { wantedType } from "@uno/sketch/warnings/wanted-type";

/** What a value is divided by to get its share of the whole. */
const FULL_SCALES = [100, 255, 1023];

/** Sums that overflow on the way, and divisions that lose what was wanted. */
export function checkArithmetic(survey: Survey, values: Values): void {
  const { typeOf } = survey.facts;
  for (const node of survey.binaries("/", "%")) {
    if (typeOf(node)?.kind === "integer") checkDivision(survey, values, node);
  }
  for (const node of survey.binaries("*", "+")) checkOverflow(survey, values, node);
  for (const node of survey.binaries("<<", ">>")) {
    const type = typeOf(node);
    if (type?.kind !== "integer") continue;
    const bits = type.size * 8;
    if (values.of(node.right)?.some((count) => count >= bits))
      survey.warn(node.line, "shiftTooFar", { bits });
  }
  for (const { radix, value, line, macro } of survey.all("integer")) {
    if (radix !== 8 || value < 8) continue;
    const shown = { text: `0${value.toString(8)}`, value: Number(value) };
    survey.warn(line, "countedInEights", shown, macro);
  }
}

function checkDivision(survey: Survey, values: Values, node: NodeOf<"binary">): void {
  const { operator, left, right, line } = node;
  const divisor = values.only(right);
  if (divisor === 0) {
    const isGuarded = survey.facts.constantOf(right) !== 0 && values.isTested(right);
    if (!isGuarded) survey.warn(line, "dividesByZero");
    return;
  }
  if (operator === "%") {
    if (countsBackInRing(survey, values, node)) survey.warn(line, "remainderBelowZero");
    return;
  }
  const isExact =
    divisor === 1 || (values.only(left) ?? Number.NaN) % (divisor ?? Number.NaN) === 0;
  // Half of an echo's time is still exact enough.
  if (isExact || survey.readerOf(left) === "pulseIn") return;
  if (wantsDecimals(survey, node) || isLostFactor(survey, values, node))
    survey.warn(line, "wholeDivision");
}

/** `at = (at - 1) % 4;`, with no test that catches the -1. */
function countsBackInRing(survey: Survey, values: Values, node: NodeOf<"binary">): boolean {
  const { left } = node;
  const target = left.kind === "binary" && left.operator === "-" && targetOf(survey.parentOf(node));
  return !!target && isSame(target, left.left) && !values.isTested(target);
}

/** The sum that this is a part of goes on with decimals. */
function wantsDecimals(survey: Survey, node: Expression): boolean {
  const parent = survey.parentOf(node);
  if (parent?.kind === "binary") {
    const goesOn = /^[-+*]$/.test(parent.operator);
    if (survey.facts.typeOf(parent)?.kind !== "float")
      return goesOn && wantsDecimals(survey, parent);
    return goesOn || survey.facts.constantOf(node) !== undefined;
  }
  if (parent?.kind === "cast") return survey.facts.typeOf(parent)?.kind === "float";
  const callee = parent?.kind === "call" && survey.facts.declarationOf(parent);
  const isForCore = callee && callee.line === HEADER_LINE;
  if (isForCore && survey.facts.constantOf(node) === undefined) return false;
  return wantedType(survey, node)?.kind === "float";
}

/** `5 / 9`, `reading / 1023 * 100` and `hits / shots * 100` are 0 nearly every time. */
function isLostFactor(survey: Survey, values: Values, node: NodeOf<"binary">): boolean {
  const { left, right } = node;
  const parent = survey.parentOf(node);
  const factor =
    parent?.kind === "binary" &&
    parent.operator === "*" &&
    (parent.left === node ? parent.right : parent.left);
  const isWritten = writtenNumber(left) !== undefined && writtenNumber(right) !== undefined;
  // `n / 10 * 10` rounds down on purpose, and a printed quotient shows just this.
  if (factor ? isSame(factor, right) : !isWritten || parent?.kind === "call") return false;
  const divisor = values.only(right);
  const sizes = values.of(left)?.map(Math.abs);
  if (divisor === undefined) return !!factor && writtenNumber(factor) === 100;
  if (!sizes) return !!factor && FULL_SCALES.includes(divisor) && (values.only(factor) ?? 0) > 1;
  return Math.max(...sizes) <= divisor && Math.min(...sizes) < divisor;
}

function checkOverflow(survey: Survey, values: Values, node: NodeOf<"binary">): void {
  const value = overflowOf(survey, values, node);
  const type = survey.facts.typeOf(node);
  if (value === undefined || type?.kind !== "integer") return;
  if (overflowOf(survey, values, node.left) !== undefined) return;
  survey.warn(
    node.line,
    "overflows",
    { value, type: type.name, highest: rangeOf(type)[1] },
    node.macro,
  );
}

/** The true result of a sum or product, where its type cannot hold that. */
function overflowOf(survey: Survey, values: Values, node: Expression): number | undefined {
  const type = survey.facts.typeOf(node);
  if (node.kind !== "binary" || type?.kind !== "integer") return undefined;
  // Hashes and random generators let unsigned numbers wrap on purpose.
  const matters =
    node.operator === "*" ? type.signed || type.size === 2 : node.operator === "+" && type.signed;
  if (!matters) return undefined;
  const [lowest, highest] = rangeOf(type);
  const results = values.exactly(node) ?? [constantFactor(survey, node)];
  return results.find((result) => result < lowest || result > highest);
}

/** 60000 in `minutes * 60 * 1000`, which overflows for any minutes but 0. */
function constantFactor(survey: Survey, node: Expression, depth = 4): number {
  const constant = survey.facts.constantOf(node);
  if (constant !== undefined || depth === 0 || node.kind !== "binary" || node.operator !== "*")
    return constant ?? 1;
  return (
    constantFactor(survey, node.left, depth - 1) * constantFactor(survey, node.right, depth - 1)
  );
}
