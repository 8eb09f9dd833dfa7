import type { Expression, VariableDeclaration } from "@uno/sketch/syntax/tree";
import {
  firstValueOf,
  isComparison,
  type NodeOf,
  targetOf,
  writtenNumber,
} from "@uno/sketch/warnings/nodes";
import { LEVEL } from "@uno/sketch/warnings/pin-calls";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Variables that are expected to follow a pin or another variable by themselves. */
export function checkStale(survey: Survey): void {
  for (const variable of survey.sketch.declarations) {
    if (variable.kind === "variable" && variable.storage !== "extern")
      checkGlobal(survey, variable);
  }
  const reads = survey.coreCalls("digitalRead", "analogRead");
  if (reads.every((call) => survey.functionNameAround(call) === "setup"))
    for (const call of reads) checkReadInSetup(survey, call);
}

function checkGlobal(survey: Survey, variable: VariableDeclaration): void {
  const { name, line } = variable;
  const first = firstValueOf(variable);
  const isFixed = !first || survey.facts.constantOf(first) !== undefined;
  if (first?.kind === "list" || survey.changesOf(variable).length > 0) return;
  if (isFixed) {
    // One that starts as LOW or false may be a setting.
    const mentions = !first || writtenNumber(first) === 0 ? survey.mentionsOf(variable) : [];
    const test = mentions.find((mention) => isTestedAsState(survey, mention));
    if (test) survey.warn(test.line, "stateNeverStored", { name });
    return;
  }
  const called = survey.coreFunctionOf(first) ?? "";
  const isUnseeded = called === "random" && survey.coreCalls("randomSeed").length > 0;
  if (/Read$/.test(called)) survey.warn(line, "readOnlyOnce", { name: called });
  else if (isUnseeded || usesLaterValue(survey, first))
    survey.warn(line, "workedOutOnce", { name });
}

/** `state == HIGH`, or `reading != last`. */
function isTestedAsState(survey: Survey, mention: Expression): boolean {
  const test = survey.parentOf(mention);
  if (!test || !isComparison(test) || survey.facts.constantOf(mention) !== undefined) return false;
  if (test.left === mention) return LEVEL.test(test.right.macro ?? "");
  return test.operator === "!=" && survey.readerOf(test.left) === "digitalRead";
}

/** It computes with a variable that is still empty, and gets its value later. */
function usesLaterValue(survey: Survey, node: Expression): boolean {
  if (node.kind === "binary")
    return usesLaterValue(survey, node.left) || usesLaterValue(survey, node.right);
  const variable = survey.variableOf(node);
  if (!variable || survey.parentOf(node)?.kind !== "binary") return false;
  const first = firstValueOf(variable);
  const isEmpty = !first || survey.facts.constantOf(first) === 0;
  return isEmpty && survey.changesOf(variable).some((change) => survey.accessOf(change) === "sets");
}

function checkReadInSetup(survey: Survey, call: NodeOf<"call">): void {
  const target = targetOf(survey.parentOf(call));
  const variable = target && survey.variableOf(target);
  const isStale = (mention: Expression) =>
    survey.functionNameAround(mention) === "loop" && survey.sourceOf(mention) === call;
  if (variable && survey.mentionsOf(variable).some(isStale))
    survey.warn(call.line, "readOnlyInSetup", { name: survey.coreFunctionOf(call) ?? "" });
}
