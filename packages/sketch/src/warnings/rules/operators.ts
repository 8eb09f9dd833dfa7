import { BOOL } from "@uno/sketch/semantics/types";
import type { Expression } from "@uno/sketch/syntax/tree";
import { isComparison, isSame, type NodeOf, writtenNumber } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Operators that mean something else than in maths, or that bind in another order. */
export function checkOperators(survey: Survey): void {
  const { constantOf, typeOf } = survey.facts;
  for (const node of survey.binaries(",")) checkComma(survey, node);
  for (const { operator, left, right, line } of survey.binaries("&", "|")) {
    const masks = isComparison(right) && !right.parenthesised && !isComparison(left);
    if (masks && constantOf(right) !== undefined)
      survey.warn(line, "comparisonBindsFirst", { operator });
  }
  for (const { right, line } of survey.binaries("<<")) {
    const isSum = right.kind === "binary" && right.operator === "+" && !right.parenthesised;
    if (isSum && writtenNumber(right.left) === 8) survey.warn(line, "sumBindsFirst");
  }
  for (const { right, line } of survey.binaries("&&")) {
    if (right.kind === "integer" && right.value > 1 && (right.radix === 2 || right.radix === 16))
      survey.warn(line, "maskNeedsOneSign");
  }
  for (const { test, line } of survey.all("conditional")) {
    const isSum = test.kind === "binary" && test.operator === "+" && !test.parenthesised;
    if (isSum && typeOf(test.right) === BOOL && typeOf(test.left) !== BOOL)
      survey.warn(line, "choiceBindsLast");
  }
  checkPowers(survey);
  for (const { operator, operand, line } of survey.all("unary")) {
    if (operator !== "~") continue;
    const isTruth = operand.kind === "name" && typeOf(operand) === BOOL;
    if (isTruth || survey.coreFunctionOf(operand) === "digitalRead")
      survey.warn(line, "tildeForNot");
  }
}

const lastOperand = (node: Expression): Expression =>
  node.kind === "binary" ? lastOperand(node.right) : node;

/** `table[1, 2]`, `x = 2,5;` and `x = (2,5);` */
function checkComma(survey: Survey, node: NodeOf<"binary">): void {
  const { left, right, line } = node;
  const parent = survey.parentOf(node);
  if (parent?.kind === "index" && parent.index === node) survey.warn(line, "commaInIndex");
  const isValue = node.parenthesised && parent?.kind !== "call" && parent?.kind !== "binary";
  const whole = left.kind === "assign" ? lastOperand(left.value) : isValue ? left : undefined;
  if (whole?.kind === "integer" && right.kind === "integer") {
    const [before, after] = [whole.value, right.value];
    survey.warn(line, "decimalComma", {
      found: `${before},${after}`,
      instead: `${before}.${after}`,
    });
  }
}

/** `x ^ 2` and `10 ^ n`, unless the sketch is about bits. */
function checkPowers(survey: Survey): void {
  const carets = survey.binaries("^");
  if (carets.length === 0) return;
  const isAboutBits =
    survey.all("integer").some(({ radix, macro }) => !macro && (radix === 2 || radix === 16)) ||
    survey.all("assign").some(({ operator }) => operator === "^") ||
    survey.binaries("&", "|", "<<", ">>").some(({ macro }) => !macro);
  for (const node of carets) {
    const [base, exponent] = [writtenNumber(node.left), writtenNumber(node.right)];
    const parent = survey.parentOf(node);
    const flipsBit = parent?.kind === "assign" && isSame(parent.target, node.left);
    const hasBase = base === 2 || base === 10;
    const hasExponent = exponent === 2 || (exponent === 3 && base === undefined);
    if (
      (hasBase && exponent !== undefined) ||
      (!isAboutBits && !flipsBit && (hasBase || hasExponent))
    )
      survey.warn(node.line, "caretIsNotPower");
  }
}
