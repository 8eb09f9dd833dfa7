import { rangeOf } from "@uno/sketch/semantics/arithmetic";
import type { Expression, VariableDeclaration } from "@uno/sketch/syntax/tree";
import {
  type Counting,
  type CountingLoop,
  MOST_VALUES,
  passesOf,
  stepOf,
} from "@uno/sketch/warnings/counting";
import { completes } from "@uno/sketch/warnings/flow";
import {
  COMPARISONS,
  expressionOf,
  firstValueOf,
  isComparison,
  isVolatile,
  lastOf,
  type Node,
  type NodeOf,
  statementsOf,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Loops that never end, never run, or run only once. */
export function checkLoops(survey: Survey, values: Values): void {
  for (const kind of ["for", "while", "do"] as const) {
    for (const loop of survey.all(kind)) {
      const counting = values.countingOf(loop);
      if (counting) checkCounting(survey, counting);
      else checkProgress(survey, values, loop);
      if (loop.kind !== "for" || !loop.step) continue;
      checkBody(survey, loop, loop.step);
      checkUpToLength(survey, loop);
    }
  }
}

function checkCounting(survey: Survey, counting: Counting): void {
  const { loop, counter, start, step, operator, limit } = counting;
  const type = survey.facts.declaredType(counter);
  const runs = COMPARISONS[operator](start, limit);
  const shown = { name: counter.name };
  const movesAway = operator[0] === (step > 0 ? ">" : "<") || (operator === "==" && !runs);
  // An unsigned counter may be meant to wrap round and so end the loop.
  const mayWrap =
    runs && type?.kind === "integer" && !type.signed && (operator === "<" || limit === 0);
  const mayLeave = loop.kind !== "for" && (!runs || survey.hasExit(loop));
  if (movesAway && !mayWrap && !mayLeave)
    survey.warn(loop.line, runs ? "countsAwayFromEnd" : "loopNeverRuns", shown);
  if (type?.kind !== "integer" || Math.abs(step) === 1 || survey.hasExit(loop)) return;

  const [lowest, highest] = rangeOf(type);
  const end = start + (passesOf(counting) ?? 0) * step;
  if (operator === "!=" ? (limit - start) % step !== 0 : end < lowest || end > highest)
    survey.warn(loop.line, "stepsOverEnd", shown);
}

/** `while (state == LOW) { … }` with nothing inside that reads the state again. */
function checkProgress(survey: Survey, values: Values, loop: CountingLoop): void {
  const { test } = loop;
  if (!test || survey.hasExit(loop)) return;
  const flag = test.kind === "unary" && test.operator === "!" ? test.operand : test;
  const sides = isComparison(test) ? [test.left, test.right] : [flag];
  // `while (running)` may be meant to go on for ever, and a `do` to run once.
  const named = survey.variableOf(flag);
  if (named && survey.changesOf(named).length === 0) return;
  if (loop.kind === "do" && sides.every((side) => values.only(side) !== undefined)) return;
  const variables = sides
    .filter((side) => survey.facts.constantOf(side) === undefined)
    .map((side) => survey.variableOf(side));
  const [first] = variables;
  if (first && variables.every((variable) => variable && staysDuring(survey, variable, loop)))
    survey.warn(test.line, "testNeverChanges", { name: first.name });
}

function staysDuring(survey: Survey, variable: VariableDeclaration, loop: CountingLoop): boolean {
  const changes = survey.changesOf(variable);
  if (variable.type.kind === "reference" || isVolatile(variable)) return false;
  const isObject = survey.facts.declaredType(variable)?.kind === "record";
  if (isObject || changes.length > MOST_VALUES) return false;
  const owner = survey.functionAround(loop);
  const start: Node | null = loop.kind === "for" ? loop.start : null;
  return changes.every(
    (change) =>
      survey.accessOf(change) !== "escapes" &&
      (survey.functionAround(change) === owner ||
        /^(?:setup|loop)$/.test(survey.functionNameAround(change))) &&
      (!survey.isInside(change, loop) || survey.isInside(change, start)),
  );
}

/** A body that always leaves the loop, or a loop that takes over the counter of the one around it. */
function checkBody(survey: Survey, loop: NodeOf<"for">, step: Expression): void {
  const goesOn = (jump: Node) => survey.isInside(jump, loop);
  if (
    survey.hasExit(loop) &&
    !completes(survey, loop.body) &&
    ![...survey.all("continue"), ...survey.all("goto")].some(goesOn)
  )
    survey.warn(lastOf(statementsOf(loop.body))?.line ?? loop.line, "loopRunsOnce");

  const opening = expressionOf(loop.start);
  const counter = opening?.kind === "assign" && stepOf(survey, step)?.variable;
  if (!counter || survey.variableOf(opening.target) !== counter) return;
  const isCountedBy = (outer: Node) =>
    outer.kind === "for" && stepOf(survey, outer.step ?? undefined)?.variable === counter;
  if (survey.around(loop, isCountedBy))
    survey.warn(loop.line, "counterShared", { name: counter.name });
}

/** `for (int i = 0; i <= text.length(); i++)` */
function checkUpToLength(survey: Survey, { start, test, line }: NodeOf<"for">): void {
  if (test?.kind !== "binary" || test.operator !== "<=" || start?.kind !== "declarations") return;
  const counter = survey.variableOf(test.left);
  const first = counter && firstValueOf(counter);
  const isLength = survey.methodCalls("", "length").some((call) => call === test.right);
  if (!first || survey.facts.constantOf(first) !== 0 || !isLength) return;
  const picksPlace = (mention: Expression) => {
    const user = survey.parentOf(mention);
    return (
      user?.kind === "index" ||
      survey.methodCalls("", "charAt", "read", "write").some((call) => call === user)
    );
  };
  if (survey.mentionsOf(counter).some(picksPlace)) survey.warn(line, "oneRoundTooMany");
}
