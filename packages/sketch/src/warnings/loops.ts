import type { Expression, Statement, VariableDeclaration } from "@uno/sketch/syntax/tree";
import { MOST_VALUES } from "@uno/sketch/warnings/counting";
import { isComparison, type Node, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Loops that never end, or that come round sooner than the learner thinks. */
export function checkLoops(survey: Survey, values: Values): void {
  for (const kind of ["while", "do", "for"] as const)
    for (const loop of survey.all(kind)) checkProgress(survey, values, loop);
  for (const declared of survey.all("function")) {
    if (declared.name !== "loop" || !declared.body || survey.parentOf(declared)) continue;
    checkLastWrite(survey, values, declared.body.statements);
    for (const call of survey.callsOf(declared)) {
      if (survey.functionAround(call) === declared) survey.warn(call.line, "loopCallsItself");
    }
  }
}

/** `while (state == LOW) { … }` with nothing inside that reads the state again. */
function checkProgress(survey: Survey, values: Values, loop: NodeOf<"while" | "do" | "for">): void {
  const { test } = loop;
  if (!test || !isComparison(test) || survey.hasExit(loop)) return;
  const [left, right] = [values.only(test.left), values.only(test.right)];
  if (left !== undefined && right !== undefined && loop.kind === "do") return;
  const varying = [test.left, test.right].filter(
    (side) => survey.facts.constantOf(side) === undefined,
  );
  const variables = varying.map((side) => survey.variableOf(side));
  const [first] = variables;
  if (first && variables.every((variable) => variable && staysDuring(survey, variable, loop)))
    survey.warn(test.line, "testNeverChanges", { name: first.name });
}

function staysDuring(
  survey: Survey,
  variable: VariableDeclaration,
  loop: NodeOf<"while" | "do" | "for">,
): boolean {
  const { type } = variable;
  const changes = survey.changesOf(variable);
  if (type.kind === "reference" || ("isVolatile" in type && type.isVolatile)) return false;
  const isObject = survey.facts.declaredType(variable)?.kind === "record";
  if (isObject || changes.length > MOST_VALUES) return false;
  const owner = survey.functionAround(loop);
  const start: Node | null = loop.kind === "for" ? loop.start : null;
  return changes.every(
    (change) =>
      survey.accessOf(change) !== "escapes" &&
      survey.functionAround(change) === owner &&
      (!survey.isInside(change, loop) || survey.isInside(change, start)),
  );
}

/** On, wait, off, and at once on again: the blink with its second delay forgotten. */
function checkLastWrite(survey: Survey, values: Values, statements: Statement[]): void {
  const argumentsOf = (statement: Statement | undefined, name: string): Expression[] => {
    const call = statement?.kind === "expression" ? statement.expression : undefined;
    return call?.kind === "call" && survey.coreFunctionOf(call) === name ? call.args : [];
  };
  const last = statements[statements.length - 1];
  const [pin, level] = argumentsOf(statements[0], "digitalWrite").map((arg) => values.only(arg));
  const [lastPin, lastLevel] = argumentsOf(last, "digitalWrite").map((arg) => values.only(arg));
  const waits = argumentsOf(statements[statements.length - 2], "delay").length > 0;
  const isKnown = pin !== undefined && level !== undefined && lastLevel !== undefined;
  if (waits && isKnown && pin === lastPin && level !== lastLevel)
    survey.warn(last.line, "undoneAtOnce");
}
