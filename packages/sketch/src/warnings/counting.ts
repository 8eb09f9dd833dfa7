import type { ComparisonOperator, Expression, VariableDeclaration } from "@uno/sketch/syntax/tree";
import { firstValueOf, isComparison, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

export const MOST_VALUES = 64;

/** A `for` that moves one variable by a fixed step from a known start, and compares it with a known limit. */
export interface Counting {
  loop: NodeOf<"for">;
  counter: VariableDeclaration;
  start: number;
  step: number;
  operator: ComparisonOperator;
  limit: number;
}

export function findCounting(
  survey: Survey,
  values: Values,
  loop: NodeOf<"for">,
): Counting | undefined {
  const { test, step: change } = loop;
  if (!test || !change || !isComparison(test)) return undefined;
  const counter = survey.variableOf(test.left);
  if (!counter) return undefined;

  const opening = loop.start?.kind === "expression" ? loop.start.expression : undefined;
  const isDeclaredHere =
    loop.start?.kind === "declarations" && loop.start.declarations.includes(counter);
  const isSetHere =
    opening?.kind === "assign" &&
    !opening.operator &&
    survey.variableOf(opening.target) === counter;
  const first = isDeclaredHere ? firstValueOf(counter) : isSetHere ? opening.value : undefined;
  const start = first && values.only(first);
  const limit = values.only(test.right);
  const step = stepOf(survey, values, change, counter);
  if (start === undefined || limit === undefined || !step) return undefined;
  return { loop, counter, start, step, operator: test.operator, limit };
}

function stepOf(
  survey: Survey,
  values: Values,
  change: Expression,
  counter: VariableDeclaration,
): number | undefined {
  const isCounter = (node: Expression) => survey.variableOf(node) === counter;
  if (change.kind === "update")
    return isCounter(change.operand) ? (change.operator === "++" ? 1 : -1) : undefined;
  if (change.kind !== "assign" || !isCounter(change.target)) return undefined;
  const { value } = change;
  const isSpelledOut = !change.operator && value.kind === "binary" && isCounter(value.left);
  const operator = isSpelledOut ? value.operator : change.operator;
  const amount = values.only(isSpelledOut ? value.right : value);
  return operator === "+" ? amount : operator === "-" && amount ? -amount : undefined;
}

export function countedValues({ start, step, operator, limit }: Counting): number[] | undefined {
  if (operator[0] !== (step > 0 ? "<" : ">")) return undefined;
  const steps = (limit - start) / step;
  const count = operator[1] === "=" ? Math.floor(steps) + 1 : Math.ceil(steps);
  if (count <= 0) return undefined;
  if (count > MOST_VALUES) return [start, start + (count - 1) * step];
  return Array.from({ length: count }, (_, index) => start + index * step);
}
