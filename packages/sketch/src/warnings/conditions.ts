import type { Expression } from "@uno/sketch/syntax/tree";
import { MOST_VALUES } from "@uno/sketch/warnings/counting";
import { COMPARISONS, isComparison, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, rangeOf, type Values } from "@uno/sketch/warnings/values";

/** Tests that do not ask what they seem to ask. */
export function checkConditions(survey: Survey, values: Values): void {
  for (const kind of ["if", "conditional", "while", "do", "for"] as const) {
    for (const { test } of survey.all(kind)) {
      if (!test) continue;
      const isLoop = kind !== "if" && kind !== "conditional";
      checkTruthValue(survey, test, isLoop);
      if (kind !== "conditional") checkFixedOutcome(survey, values, test, isLoop);
    }
  }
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
  for (const loop of survey.all("for")) checkDirection(survey, values, loop);
}

function checkTruthValue(survey: Survey, test: Expression, isLoop: boolean): void {
  if (test.kind === "binary" && (test.operator === "&&" || test.operator === "||")) {
    checkTruthValue(survey, test.left, isLoop);
    checkTruthValue(survey, test.right, isLoop);
  } else if (test.kind === "unary" && test.operator === "!") {
    checkTruthValue(survey, test.operand, isLoop);
  } else if (test.kind === "binary" && test.operator === ",") {
    if (isComparison(test.left)) survey.warn(test.line, "commaInCondition");
  } else if (test.kind === "assign" && !test.operator) {
    // `while (c = *text++)` and `if ((n = next()))` fetch and test on purpose.
    const isConstant = survey.facts.constantOf(test.value) !== undefined;
    const fetches =
      test.parenthesised || (isLoop && /^(?:call|unary|index|member)$/.test(test.value.kind));
    if (isConstant || !fetches) survey.warn(test.line, "assignmentInCondition");
  }
}

/** `byte b; b <= 255` is always true, and `digitalRead(2) > 500` never. */
function checkFixedOutcome(
  survey: Survey,
  values: Values,
  test: Expression,
  isLoop: boolean,
): void {
  if (!isComparison(test)) return;
  const flipped = survey.facts.constantOf(test.left) !== undefined;
  const [subject, other] = flipped ? [test.right, test.left] : [test.left, test.right];
  const limit = values.only(other);
  const type = survey.facts.typeOf(subject);
  if (
    limit === undefined ||
    type?.kind !== "integer" ||
    survey.facts.constantOf(subject) !== undefined
  )
    return;

  const reader = survey.coreFunctionOf(subject);
  const name = reader ?? (subject.kind === "name" ? subject.name : undefined);
  const [lowest, highest] =
    reader === "digitalRead" ? [0, 1] : reader === "analogRead" ? [0, ANALOG_MAX] : rangeOf(type);
  const limitType = survey.facts.typeOf(other);
  const changesSign = type.signed
    ? limitType?.kind === "integer" && !limitType.signed && limitType.size > 1
    : limit < 0 && type.size > 1;
  if (!name || changesSign) return;

  const samples = [lowest, highest, Math.min(highest, Math.max(lowest, limit))];
  const compare = COMPARISONS[test.operator];
  const outcomes = samples.map((sample) =>
    flipped ? compare(limit, sample) : compare(sample, limit),
  );
  if (outcomes.some((outcome) => outcome !== outcomes[0])) return;
  const shown = { name, lowest, highest };
  if (reader) survey.warn(test.line, "readingNeverThere", shown);
  else if (!outcomes[0]) survey.warn(test.line, "neverTrue", shown);
  else if (isLoop) survey.warn(test.line, "loopNeverEnds", shown);
}

function checkComparison(survey: Survey, { operator, left, right, line }: NodeOf<"binary">): void {
  const isOrdering = (symbol: string) => symbol[0] === "<" || symbol[0] === ">";
  if (
    isComparison(left) &&
    !left.parenthesised &&
    isOrdering(left.operator) === isOrdering(operator)
  ) {
    survey.warn(line, "chainedComparison");
  }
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

function checkDirection(survey: Survey, values: Values, loop: NodeOf<"for">): void {
  const counting = values.countingOf(loop);
  if (!counting) return;
  const { counter, start, step, operator, limit } = counting;
  const type = survey.facts.declaredType(counter);
  const runs = COMPARISONS[operator](start, limit);
  const movesAway = operator[0] === (step > 0 ? ">" : "<") || (operator === "==" && !runs);
  // An unsigned counter may be meant to wrap round and so end the loop.
  const mayWrap =
    runs && type?.kind === "integer" && !type.signed && (operator === "<" || limit === 0);
  if (movesAway && !mayWrap)
    survey.warn(loop.line, runs ? "countsAwayFromEnd" : "loopNeverRuns", { name: counter.name });
}
