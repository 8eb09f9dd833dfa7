import { BOOL } from "@uno/sketch/semantics/types";
import type { Expression } from "@uno/sketch/syntax/tree";
import { serialMethodOf } from "@uno/sketch/warnings/arguments";
import { MOST_VALUES } from "@uno/sketch/warnings/counting";
import { isComparison, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Comparisons and other operators that do not mean what they seem to. */
export function checkOperators(survey: Survey, values: Values): void {
  for (const node of survey.all("binary")) {
    if (!isComparison(node)) {
      checkMixedOperators(survey, node);
      continue;
    }
    checkComparison(survey, node);
    if (node.operator === "==" || node.operator === "!=") checkExactHit(survey, node);
    else checkSigns(survey, values, node);
  }
  checkPowers(survey);
  for (const { operator, operand, line } of survey.all("unary")) {
    if (operator === "~" && survey.facts.typeOf(operand) === BOOL && operand.kind === "name")
      survey.warn(line, "tildeForNot");
  }
}

const wasTheTime = (survey: Survey, node: Expression) =>
  survey.coreFunctionOf(survey.sourceOf(node)) === "millis";

function checkComparison(survey: Survey, { operator, left, right, line }: NodeOf<"binary">): void {
  const isOrdering = (symbol: string) => symbol[0] === "<" || symbol[0] === ">";
  if (
    isComparison(left) &&
    !left.parenthesised &&
    isOrdering(left.operator) === isOrdering(operator)
  ) {
    survey.warn(line, "chainedComparison");
  }
  if (
    right.kind === "binary" &&
    right.operator === "||" &&
    survey.facts.constantOf(right.left) !== undefined &&
    !right.macro
  )
    survey.warn(line, "orWithoutComparison");
  const limit = survey.facts.constantOf(right) ?? 0;
  if (left.kind === "unary" && left.operator === "!" && !left.parenthesised && limit > 1)
    survey.warn(line, "notBindsFirst");
  const isDigit =
    right.kind === "integer" && right.radix === 10 && !right.macro && limit > 0 && limit < 10;
  if (isDigit && operator === "==" && serialMethodOf(survey.sourceOf(left)) === "read")
    survey.warn(line, "digitIsCharacter", { digit: limit }, "serial");
  const isPast =
    left.kind === "binary" && left.operator === "-" && operator[0] === ">" && limit > 0;
  if (isPast && survey.coreFunctionOf(left.right) === "millis" && wasTheTime(survey, left.left))
    survey.warn(line, "timesSwapped");
  const other = left.kind === "string" ? right : right.kind === "string" ? left : undefined;
  const kind = other && survey.facts.typeOf(other)?.kind;
  if (kind === "array" || kind === "pointer") survey.warn(line, "textsComparedByPlace");
  if (kind === "integer") survey.warn(line, "textForCharacter");
}

function checkMixedOperators(survey: Survey, node: NodeOf<"binary">): void {
  const { operator, left, right, line } = node;
  const isBareValue =
    right.kind === "character" ||
    right.kind === "string" ||
    (right.kind === "integer" && (!right.macro || right.value > 1));
  if (operator === "||" && isBareValue && isComparison(left) && left.operator === "==") {
    survey.warn(line, "orWithoutComparison");
  }
  const parent = survey.parentOf(node);
  if (operator === "," && parent?.kind === "index" && parent.index === node)
    survey.warn(line, "commaInIndex");
  if (
    operator === "," &&
    node.parenthesised &&
    left.kind === "integer" &&
    right.kind === "integer" &&
    parent?.kind !== "call" &&
    parent?.kind !== "binary"
  )
    survey.warn(line, "decimalComma", {
      found: `${left.value},${right.value}`,
      instead: `${left.value}.${right.value}`,
    });
  const masks =
    (operator === "&" || operator === "|") && isComparison(right) && !right.parenthesised;
  if (masks && !isComparison(left) && survey.facts.constantOf(right) !== undefined) {
    survey.warn(line, "comparisonBindsFirst", { operator });
  }
}

/** `x ^ 2` and `10 ^ n`, unless the sketch is about bits. */
function checkPowers(survey: Survey): void {
  const carets = survey.all("binary").filter(({ operator }) => operator === "^");
  if (carets.length === 0) return;
  const isAboutBits =
    survey.all("integer").some(({ radix, macro }) => !macro && (radix === 2 || radix === 16)) ||
    survey.all("binary").some(({ operator, macro }) => !macro && /^(?:[&|]|<<|>>)$/.test(operator));
  const written = (node: Expression) =>
    node.kind === "integer" && node.radix === 10 && !node.macro ? Number(node.value) : undefined;
  for (const node of carets) {
    const [base, exponent] = [written(node.left), written(node.right)];
    const parent = survey.parentOf(node);
    const flipped = parent?.kind === "assign" && survey.variableOf(parent.target);
    const flipsBit = flipped && flipped === survey.variableOf(node.left);
    const hasBase = base === 2 || base === 10;
    const hasExponent = exponent === 2 || (exponent === 3 && base === undefined);
    if (
      (hasBase && exponent !== undefined) ||
      (!isAboutBits && !flipsBit && (hasBase || hasExponent))
    )
      survey.warn(node.line, "caretIsNotPower");
  }
}

/** Values that move in uneven steps may pass a number without ever being it. */
function checkExactHit(survey: Survey, { left, right, line }: NodeOf<"binary">): void {
  const clock = left.kind === "binary" && left.operator === "-" ? left.left : left;
  if (survey.coreFunctionOf(clock) === "millis" && (survey.facts.constantOf(right) ?? 0) > 0)
    survey.warn(line, "momentMayBeMissed");
  if (survey.coreFunctionOf(left) === "analogRead" && right.macro === "HIGH")
    survey.warn(line, "readingIsNotLevel");

  const isRounded = (node: Expression): boolean =>
    node.kind === "binary"
      ? /^[-+]$/.test(node.operator) && (isRounded(node.left) || isRounded(node.right))
      : node.kind === "float" && Math.fround(node.value) !== node.value;
  const variable = survey.variableOf(left);
  const addsUp = (variable ? survey.changesOf(variable).slice(0, MOST_VALUES) : []).some(
    (change) => {
      const step = survey.parentOf(change);
      if (step?.kind !== "assign") return false;
      return (step.operator !== null || step.value.kind === "binary") && isRounded(step.value);
    },
  );
  if (addsUp && survey.facts.typeOf(left)?.kind === "float") survey.warn(line, "floatsRarelyEqual");
}

/** Beside an unsigned number a negative one turns huge, and a difference cannot be below 0. */
function checkSigns(
  survey: Survey,
  values: Values,
  { operator, left, right, line }: NodeOf<"binary">,
): void {
  const sizeOf = (node: Expression) => {
    const type = survey.facts.typeOf(node);
    return type?.kind === "integer" ? type.size : Number.NaN;
  };
  const isUnsigned = (node: Expression) => {
    const type = survey.facts.typeOf(node);
    return type?.kind === "integer" && !type.signed && type.size > 1 && !type.enumeration;
  };
  const turnsHuge = (negative: Expression, other: Expression) =>
    isUnsigned(other) && sizeOf(other) >= sizeOf(negative) && (values.only(negative) ?? 0) < 0;
  const isDifference = left.kind === "binary" && left.operator === "-" && isUnsigned(left);
  const asksIfNegative = isDifference && operator === "<" && survey.facts.constantOf(right) === 0;
  if (asksIfNegative || turnsHuge(left, right) || turnsHuge(right, left))
    survey.warn(line, "negativeBesideUnsigned");
}
