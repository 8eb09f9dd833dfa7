import type { IntegerType } from "@uno/sketch/semantics/types";
import type { Expression } from "@uno/sketch/syntax/tree";
import { MOST_VALUES, stepOf } from "@uno/sketch/warnings/counting";
import {
  isComparison,
  isLogical,
  isSame,
  type NodeOf,
  wholeNameOf,
  writtenNumber,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** A reading does hit both its ends exactly. */
const FULL_VOLTS = 5;

/** Comparisons that do not compare what they seem to. */
export function checkComparisons(survey: Survey, values: Values): void {
  for (const node of survey.binaries("==", "!=")) {
    checkOperands(survey, node);
    checkExactHit(survey, node);
  }
  for (const node of survey.binaries("<", "<=", ">", ">=")) {
    checkOperands(survey, node);
    checkSigns(survey, values, node);
  }
  for (const node of survey.binaries("&&", "||")) checkHalfComparison(survey, node);
}

const isOrdering = (operator: string): boolean => operator[0] === "<" || operator[0] === ">";

function checkOperands(
  survey: Survey,
  { operator, left, right, line, macro }: NodeOf<"binary">,
): void {
  const { facts } = survey;
  if (
    isComparison(left) &&
    !left.parenthesised &&
    isOrdering(left.operator) === isOrdering(operator)
  )
    survey.warn(line, "chainedComparison");
  if (isLogical(right) && !right.macro && facts.constantOf(right.left) !== undefined)
    survey.warn(line, "orWithoutComparison", { operator: right.operator });
  if ((facts.constantOf(right) ?? 0) > 1) {
    if (left.kind === "unary" && left.operator === "!" && !left.parenthesised)
      survey.warn(line, "notBindsFirst");
    if (isLogical(left)) survey.warn(line, "onlyOneCompared");
  }

  const kinds = [facts.typeOf(left)?.kind, facts.typeOf(right)?.kind];
  const besideText = left.kind === "string" ? kinds[1] : right.kind === "string" && kinds[0];
  if (besideText === "array" || besideText === "pointer")
    survey.warn(line, "textsComparedByPlace", {}, wholeNameOf(left));
  if (besideText === "integer") survey.warn(line, "textForCharacter");
  if (kinds[0] === "array" && kinds[1] === "array") survey.warn(line, "arraysComparedByPlace");
  // A float differs from itself where it is no number, and a macro may get one value twice.
  const isOwnTwin = left.kind === "name" && kinds[0] === "integer" && !macro && isSame(left, right);
  if (isOwnTwin) survey.warn(line, "comparedWithItself", { name: left.name });
}

/** `x == 1 || 2`, and `left && right == LOW` for two readings. */
function checkHalfComparison(
  survey: Survey,
  { operator, left, right, line }: NodeOf<"binary">,
): void {
  const { facts } = survey;
  const type = facts.typeOf(right);
  const value = facts.constantOf(right);
  // A named 0 or 1 may be a switch, such as DEBUG.
  const isBareValue =
    right.kind === "string" ||
    (type?.kind === "integer" &&
      value !== undefined &&
      (value > 1 || type.enumeration || writtenNumber(right) !== undefined));
  if (isBareValue && isComparison(left) && left.operator === (operator === "||" ? "==" : "!="))
    survey.warn(line, "orWithoutComparison", { operator });

  if (!isComparison(right) || right.parenthesised || isSame(left, right.left)) return;
  const reader = survey.readerOf(left);
  const asksOtherwise =
    reader === "analogRead" || (reader === "digitalRead" && right.right.macro === "LOW");
  if (asksOtherwise && reader === survey.readerOf(right.left)) survey.warn(line, "onlyOneCompared");
}

const isRounded = (node: Expression): boolean =>
  node.kind === "float" && Math.fround(node.value) !== node.value;

function isScaledReading(survey: Survey, node: Expression): boolean {
  if (node.kind !== "binary") return survey.readerOf(node) === "analogRead";
  return isScaledReading(survey, node.left) || isScaledReading(survey, node.right);
}

/** Values that move in uneven steps may pass a number without ever being it. */
function checkExactHit(survey: Survey, { left, right, line }: NodeOf<"binary">): void {
  if (right.macro === "HIGH" && survey.readerOf(left) === "analogRead")
    survey.warn(line, "readingIsNotLevel");
  if (survey.facts.typeOf(left)?.kind !== "float") return;

  const variable = survey.variableOf(left);
  const changes = variable ? survey.changesOf(variable).slice(0, MOST_VALUES) : [];
  const addsUp = changes.some((change) => {
    const operand = stepOf(survey, survey.parentOf(change))?.operand;
    return operand && isRounded(survey.sourceOf(operand));
  });
  const source = survey.sourceOf(left);
  const isSum =
    source.kind === "binary" &&
    /^[-+]$/.test(source.operator) &&
    [source.left, source.right].some((part) => isRounded(survey.sourceOf(part)));
  const isMeasured =
    right.kind === "float" && right.value % FULL_VOLTS !== 0 && isScaledReading(survey, source);
  if (addsUp || isSum || isMeasured) survey.warn(line, "floatsRarelyEqual");
}

/** Beside an unsigned number a negative one turns huge, and a difference cannot be below 0. */
function checkSigns(
  survey: Survey,
  values: Values,
  { operator, left, right, line }: NodeOf<"binary">,
): void {
  const [first, second] = [survey.facts.typeOf(left), survey.facts.typeOf(right)];
  if (first?.kind !== "integer" || second?.kind !== "integer") return;
  const isUnsigned = ({ signed, size, enumeration }: IntegerType) =>
    !signed && size > 1 && !enumeration;
  const turnsHuge = (node: Expression, own: IntegerType, other: IntegerType) =>
    isUnsigned(other) && other.size >= own.size && (values.only(node) ?? 0) < 0;
  const isDifference = left.kind === "binary" && left.operator === "-" && isUnsigned(first);
  const asksIfNegative = isDifference && operator === "<" && survey.facts.constantOf(right) === 0;
  if (asksIfNegative || turnsHuge(left, first, second) || turnsHuge(right, second, first))
    survey.warn(line, "negativeBesideUnsigned");
}
