import type { Expression } from "@uno/sketch/syntax/tree";
import { haveOneSubject, type Limit, limitOf, samplesOf } from "@uno/sketch/warnings/limits";
import {
  expressionOf,
  isComparison,
  isSame,
  type NodeOf,
  statementsOf,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

const LONGEST_LADDER = 24;

/** Branches and statements that never run, or whose work is undone at once. */
export function checkBranches(survey: Survey): void {
  for (const node of survey.binaries("&&", "||")) checkJoinedTests(survey, node);
  for (const node of survey.all("if")) {
    checkLadder(survey, node);
    checkToggle(survey, node);
  }
  for (const keyword of ["return", "break", "continue"] as const) {
    for (const statement of survey.all(keyword)) {
      const next = survey.neighbourOf(statement, 1);
      if (next && /^(?:expression|if|for|while)$/.test(next.kind))
        survey.warn(next.line, "neverReached", { keyword });
    }
  }
}

/** `x < 1 && x > 9` is never true, and `x != 1 || x != 2` always. */
function checkJoinedTests(survey: Survey, { operator, left, right, line }: NodeOf<"binary">): void {
  const [first, second] = [limitOf(survey, left), limitOf(survey, right)];
  if (!first || !second || !haveOneSubject(first, second) || first.at === second.at) return;
  const samples = samplesOf([first, second]);
  if (operator === "&&" && !samples.some((value) => first.passes(value) && second.passes(value)))
    survey.warn(line, "neverBoth");
  if (operator === "||" && samples.every((value) => first.passes(value) || second.passes(value)))
    survey.warn(line, "alwaysEither");
}

/** `if (x > 100) … else if (x > 500)`: the tests above have taken every value of this one. */
function checkLadder(survey: Survey, rung: NodeOf<"if">): void {
  const above: Expression[] = [];
  for (let below = rung; above.length < LONGEST_LADDER; ) {
    const parent = survey.parentOf(below);
    if (parent?.kind !== "if" || parent.whenFalse !== below) break;
    above.push(parent.test);
    below = parent;
  }
  if (above.length === 0) return;
  const limit = limitOf(survey, rung.test);
  const earlier = above
    .flatMap((test) => limitOf(survey, test) ?? [])
    .filter((other) => limit && haveOneSubject(limit, other));
  const isLeft = (value: number) => !earlier.some(({ passes }) => passes(value));
  const isTaken = limit
    ? !samplesOf([limit, ...earlier]).some((value) => limit.passes(value) && isLeft(value))
    : survey.facts.constantOf(rung.test) === undefined &&
      above.some((test) => isSame(test, rung.test));
  if (isTaken) survey.warn(rung.line, "branchNeverReached");
}

/** `if (on == 0) on = 1;` and then `if (on == 1) on = 0;`, where an `else` was needed. */
function checkToggle(survey: Survey, first: NodeOf<"if">): void {
  const second = first.whenFalse ? undefined : survey.neighbourOf(first, 1);
  if (second?.kind !== "if") return;
  const [there, back] = [switchingOf(survey, first), switchingOf(survey, second)];
  if (
    there &&
    back &&
    haveOneSubject(there.limit, back.limit) &&
    back.limit.passes(there.to) &&
    there.limit.passes(back.to)
  )
    survey.warn(second.line, "undoneByNextIf");
}

/** An `if` that gives the variable that it tests another value, with no pause in between. */
function switchingOf(
  survey: Survey,
  { test, whenTrue }: NodeOf<"if">,
): { limit: Limit; to: number } | undefined {
  const limit = isComparison(test) && test.operator === "==" && limitOf(survey, test);
  if (!limit) return undefined;
  let to: number | undefined;
  for (const node of statementsOf(whenTrue).map(expressionOf)) {
    if (node?.kind === "assign" && !node.operator && isSame(node.target, limit.subject))
      to = survey.facts.constantOf(node.value);
    else if (!node || survey.coreFunctionOf(node) !== "digitalWrite") return undefined;
  }
  return to === undefined ? undefined : { limit, to };
}
