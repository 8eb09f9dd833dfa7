import { VOID } from "@uno/sketch/semantics/types";
import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import { hasEffect } from "@uno/sketch/warnings/flow";
import {
  childrenOf,
  expressionOf,
  isSame,
  type Node,
  type NodeOf,
  targetOf,
} from "@uno/sketch/warnings/nodes";
import { isSerialRead } from "@uno/sketch/warnings/serial-calls";
import type { Survey } from "@uno/sketch/warnings/survey";

const ONLY_COMPUTES =
  /^(?:map|digitalRead|millis|sqrt|pow|random|toupper|tolower|toUpperCase|toLowerCase)$/;
const ONLY_ASKS = /^(?:substring|toInt|toFloat|charAt|indexOf|length|equals)$/;
const REPEATING_MACROS = /^(?:min|max|abs|constrain)$/;

/** Statements that do nothing, and effects that happen more often than they are written. */
export function checkEffects(survey: Survey): void {
  for (const statement of survey.all("expression")) {
    const { expression } = statement;
    // `for (i; …)` only names its counter, which does no harm.
    const namesCounter =
      survey.variableOf(expression) && survey.parentOf(statement)?.kind === "for";
    if (!namesCounter) checkEffect(survey, expression);
  }
  for (const { step } of survey.all("for")) if (step) checkEffect(survey, step);

  for (const { macro = "", test, line } of survey.all("conditional")) {
    if (REPEATING_MACROS.test(macro) && differsEachTime(survey, test))
      survey.warn(line, "workedOutTwice", { name: macro });
  }
  for (const { macro, left, line } of survey.binaries("*")) {
    if (macro === "sq" && differsEachTime(survey, left))
      survey.warn(line, "workedOutTwice", { name: macro });
  }
}

function checkEffect(survey: Survey, node: Expression): void {
  const { line } = node;
  if (node.macro && node.kind !== "conditional") return;
  if (node.kind === "assign") {
    if (!node.operator) checkAssignment(survey, node);
  } else if (node.kind === "binary" && node.operator === ",") {
    checkEffect(survey, node.right);
  } else if (node.kind === "binary" && node.operator === "==") {
    survey.warn(line, "comparisonAsStatement");
  } else if ("name" in node && survey.facts.typeOf(node)?.kind === "function") {
    survey.warn(line, "functionNotCalled", { name: node.name });
  } else if (node.kind === "unary" && node.operator === "*" && node.operand.kind === "update") {
    survey.warn(line, "pointerCounted");
  } else if (onlyGivesValue(survey, node)) {
    survey.warn(line, "resultUnused");
  }
}

function onlyGivesValue(survey: Survey, node: Expression): boolean {
  if (node.kind === "binary" && node.operator === "+" && survey.classOf(node.left) === "String")
    return true;
  if (node.kind !== "call") return node.kind !== "cast" && !hasEffect(survey, node);
  const { callee } = node;
  const called = survey.facts.declarationOf(node);
  if (called && called.line !== HEADER_LINE) {
    const body = "body" in called && survey.facts.typeOf(node) !== VOID && called.body;
    return !!body && !survey.parentOf(called as Node) && keepsToItself(survey, body);
  }
  return callee.kind === "member"
    ? survey.classOf(callee.target) === "String" && ONLY_ASKS.test(callee.name)
    : ONLY_COMPUTES.test(survey.coreFunctionOf(node) ?? "");
}

/** It calls nothing, and changes only its own numbers. */
function keepsToItself(survey: Survey, node: Node): boolean {
  const target = targetOf(node);
  if (target) {
    const changed = survey.facts.declarationOf(target);
    const variable = survey.variableOf(target);
    const isOwn = variable ? !variable.storage && survey.functionAround(variable) : changed;
    if (!isOwn || changed?.type.kind !== "builtin") return false;
  }
  const mayCall =
    /^(?:call|new|delete|construct|while|do)$/.test(node.kind) ||
    (node.kind === "name" && survey.classOf(node));
  return !mayCall && childrenOf(node).every((child) => !child || keepsToItself(survey, child));
}

/** `x = x;`, `x = x++;`, and `a = b; b = a;` for a swap. */
function checkAssignment(survey: Survey, node: NodeOf<"assign">): void {
  const { target, value, line } = node;
  if (target.kind === "name" && isSame(target, value))
    survey.warn(line, "assignedToItself", { name: target.name });
  if (
    target.kind === "name" &&
    value.kind === "update" &&
    !value.prefix &&
    isSame(target, value.operand)
  )
    survey.warn(line, "updateUndone", { name: target.name, operator: value.operator });
  if (value.kind !== "name" && value.kind !== "index") return;
  const next = expressionOf(survey.neighbourOf(node, 1));
  if (
    next?.kind === "assign" &&
    !next.operator &&
    isSame(next.target, value) &&
    isSame(next.value, target)
  )
    survey.warn(next.line, "swapLosesValue");
}

/** The core's `max` and its kin are macros, which paste what they are given more than once. */
function differsEachTime(survey: Survey, node: Node): boolean {
  if (node.kind === "update") return true;
  if (node.kind === "call") {
    const { callee } = node;
    const takesBytes = callee.kind === "member" && /^parse(?:Int|Float)$/.test(callee.name);
    if (takesBytes || isSerialRead(survey, node) || survey.coreFunctionOf(node) === "random")
      return true;
  }
  return childrenOf(node).some((child) => child !== null && differsEachTime(survey, child));
}
