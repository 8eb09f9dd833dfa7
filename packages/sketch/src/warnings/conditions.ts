import type { Expression } from "@uno/sketch/syntax/tree";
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

  const source = survey.coreFunctionOf(survey.sourceOf(subject));
  const reader =
    source === "digitalRead" || (source === "analogRead" && type.size > 1) ? source : undefined;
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
  // `value >= 0` and `value <= 1023` are harmless ends of a ladder.
  const isAtEnd = outcomes[0] && subject.kind === "name" && limit >= lowest && limit <= highest + 1;
  if (reader && isAtEnd) return;
  if (reader) survey.warn(test.line, "readingNeverThere", shown);
  else if (!outcomes[0]) survey.warn(test.line, "neverTrue", shown);
  else if (isLoop) survey.warn(test.line, "loopNeverEnds", shown);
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
