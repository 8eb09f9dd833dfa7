import { rangeOf } from "@uno/sketch/semantics/arithmetic";
import { BOOL } from "@uno/sketch/semantics/types";
import type { Expression } from "@uno/sketch/syntax/tree";
import { hasEffect } from "@uno/sketch/warnings/flow";
import {
  COMPARISONS,
  isComparison,
  isLogical,
  isLoop,
  type Node,
  type NodeOf,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, type Values } from "@uno/sketch/warnings/values";

/** Tests that do not ask what they seem to ask. */
export function checkConditions(survey: Survey, values: Values): void {
  for (const kind of ["if", "conditional", "while", "do", "for"] as const) {
    for (const node of survey.all(kind)) {
      if (!node.test) continue;
      checkTruthValue(survey, node.test, isLoop(node));
      if (kind !== "conditional") checkFixedOutcome(survey, values, node.test, node);
    }
  }
  for (const statement of survey.all("return")) {
    const owner = statement.value?.kind === "assign" && survey.functionAround(statement);
    if (
      statement.value &&
      owner &&
      owner.kind === "function" &&
      survey.facts.declaredType(owner) === BOOL
    )
      checkTruthValue(survey, statement.value, false);
  }
}

function checkTruthValue(survey: Survey, test: Expression, repeats: boolean): void {
  const { line } = test;
  if (isLogical(test)) {
    checkTruthValue(survey, test.left, repeats);
    checkTruthValue(survey, test.right, repeats);
  } else if (test.kind === "unary" && test.operator === "!") {
    if (test.operand.kind !== "call") checkTruthValue(survey, test.operand, repeats);
  } else if (test.kind === "binary" && test.operator === ",") {
    if (isComparison(test.left) || !hasEffect(survey, test.left))
      survey.warn(line, "commaInCondition");
  } else if (test.kind === "assign" && !test.operator) {
    // `while (c = *text++)` and `if ((n = next()))` fetch and test on purpose.
    const isConstant = survey.facts.constantOf(test.value) !== undefined;
    const fetches =
      test.parenthesised || (repeats && /^(?:call|unary|index|member)$/.test(test.value.kind));
    if (isConstant || !fetches) survey.warn(line, "assignmentInCondition");
  } else if (test.kind === "call") {
    const { callee, args } = test;
    if (survey.coreFunctionOf(test) === "strcmp" && args.some(({ kind }) => kind === "string"))
      survey.warn(line, "sameTextsGiveZero");
    if (
      callee.kind === "member" &&
      callee.name === "indexOf" &&
      survey.classOf(callee.target) === "String"
    )
      survey.warn(line, "placeIsNoAnswer");
  }
}

/** `byte b; b <= 255` is always true, and `digitalRead(2) > 500` never. */
function checkFixedOutcome(survey: Survey, values: Values, test: Expression, owner: Node): void {
  const { facts } = survey;
  // A part that is joined by || may be a harmless guard, such as `b < 0 || b > 7`.
  if (test.kind === "binary" && test.operator === "&&") {
    checkFixedOutcome(survey, values, test.left, owner);
    checkFixedOutcome(survey, values, test.right, owner);
  }
  if (!isComparison(test)) return;
  const flipped = facts.constantOf(test.left) !== undefined;
  const [subject, other] = flipped ? [test.right, test.left] : [test.left, test.right];
  const type = facts.typeOf(subject);
  if (type?.kind !== "integer" || facts.constantOf(subject) !== undefined) return;
  const limit = values.only(other);
  if (limit === undefined) return;

  checkReach(survey, values, test);
  const source = survey.readerOf(subject);
  const reader =
    source === "digitalRead" || (source === "analogRead" && type.size > 1) ? source : undefined;
  const name = reader ?? (subject.kind === "name" ? subject.name : undefined);
  const [lowest, highest] =
    reader === "digitalRead" ? [0, 1] : reader === "analogRead" ? [0, ANALOG_MAX] : rangeOf(type);
  const limitType = facts.typeOf(other);
  const changesSign = type.signed
    ? limitType?.kind === "integer" && !limitType.signed && limitType.size > 1
    : limit < 0 && type.size > 1;
  if (!name || changesSign) return;

  const compare = COMPARISONS[test.operator];
  const passes = (sample: number) => (flipped ? compare(limit, sample) : compare(sample, limit));
  const outcome = passes(lowest);
  if (passes(highest) !== outcome || passes(Math.min(highest, Math.max(lowest, limit))) !== outcome)
    return;
  const shown = { name, lowest, highest };
  // `value >= 0` and `value <= 1023` are harmless ends of a ladder.
  const isAtEnd = outcome && subject.kind === "name" && limit >= lowest && limit <= highest + 1;
  const endsLoop = owner.kind === "for" || (isLoop(owner) && survey.parentOf(test) === owner);
  if (reader && isAtEnd) return;
  if (reader) survey.warn(test.line, "readingNeverThere", shown);
  else if (!outcome) survey.warn(test.line, "neverTrue", shown);
  else if (endsLoop) survey.warn(test.line, "loopNeverEnds", shown);
  else if (test.operator === "!=") survey.warn(test.line, "alwaysTrue", shown);
}

/** `n % 2 == 2`, `(n & 4) == 1`, and a mapped reading compared with what it was before. */
function checkReach(
  survey: Survey,
  values: Values,
  { operator, left, right, line }: NodeOf<"binary">,
): void {
  const source = survey.sourceOf(left);
  const limit = survey.facts.constantOf(right) ?? 0;
  if (limit <= 0 || (operator !== "==" && operator[0] !== ">")) return;
  const operand = source.kind === "binary" ? survey.facts.constantOf(source.right) : undefined;
  let highest = Number.POSITIVE_INFINITY;
  if (source.kind === "binary" && operand && operand > 0) {
    if (source.operator === "%") highest = operand - 1;
    if (source.operator === "&" && operator === "==" && (limit & operand) !== limit)
      survey.warn(line, "maskNeverGives", { limit });
  } else if (source.kind === "call" && survey.coreFunctionOf(source) === "map") {
    const [reading, from, to] = source.args;
    const isWhole = values.only(from) === 0 && (values.only(to) ?? 0) >= ANALOG_MAX;
    const ends = isWhole && survey.readerOf(reading) === "analogRead" && values.of(source);
    if (ends) highest = Math.max(...ends);
  }
  if (limit > highest) survey.warn(line, "neverSoHigh", { highest });
}
