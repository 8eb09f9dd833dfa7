import type {
  ArithmeticOperator,
  ComparisonOperator,
  Expression,
  VariableDeclaration,
} from "@uno/sketch/syntax/tree";
import {
  expressionOf,
  firstValueOf,
  isComparison,
  lastOf,
  type Node,
  type NodeOf,
  statementsOf,
  targetOf,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

export const MOST_VALUES = 64;

/** `n++`, `n *= 2` or `n = n + step`: a variable's new value comes from its old one. */
export interface Step {
  variable: VariableDeclaration;
  operator: ArithmeticOperator;
  /** Null for `++` and `--`. */
  operand: Expression | null;
}

export function stepOf(survey: Survey, change: Node | undefined): Step | undefined {
  const target = targetOf(change);
  const variable = target && survey.variableOf(target);
  if (variable && change?.kind === "update")
    return { variable, operator: change.operator === "++" ? "+" : "-", operand: null };
  if (!variable || change?.kind !== "assign") return undefined;
  const { operator, value } = change;
  if (operator) return { variable, operator, operand: value };
  if (value.kind !== "binary" || survey.variableOf(value.left) !== variable) return undefined;
  return value.operator === "+" || value.operator === "-" || value.operator === "*"
    ? { variable, operator: value.operator, operand: value.right }
    : undefined;
}

/** What the step adds each time, where that is fixed. */
export function amountOf(values: Values, { operator, operand }: Step): number | undefined {
  const amount = operand ? values.only(operand) : 1;
  return operator === "+" ? amount : operator === "-" && amount ? -amount : undefined;
}

export type CountingLoop = NodeOf<"for" | "while" | "do">;

/**
 * A loop that moves one variable by a fixed step from a known start, and compares it with a known
 * limit. Where start or limit vary from one time to the next, these are the two furthest apart.
 */
export interface Counting {
  loop: CountingLoop;
  counter: VariableDeclaration;
  /** The step of a `for`, or the last statement of another loop. */
  change: Expression;
  start: number;
  step: number;
  operator: ComparisonOperator;
  limit: number;
}

export function findCounting(
  survey: Survey,
  values: Values,
  loop: CountingLoop,
): Counting | undefined {
  const { test } = loop;
  const change = loop.kind === "for" ? loop.step : expressionOf(lastOf(statementsOf(loop.body)));
  if (!test || !change || !isComparison(test)) return undefined;
  const counter = survey.variableOf(test.left);
  const moving = stepOf(survey, change);
  const step = moving && moving.variable === counter && amountOf(values, moving);
  if (!counter || !step) return undefined;
  if (loop.kind !== "for" && !changesOnlyBy(survey, counter, change, loop)) return undefined;

  const starts = startsOf(survey, values, loop, counter);
  const limits = values.of(test.right);
  if (!starts?.length || !limits?.length) return undefined;
  const [nearest, furthest] = step > 0 ? [Math.min, Math.max] : [Math.max, Math.min];
  const [start, limit] = [nearest(...starts), furthest(...limits)];
  return { loop, counter, change, start, step, operator: test.operator, limit };
}

function changesOnlyBy(
  survey: Survey,
  counter: VariableDeclaration,
  change: Expression,
  loop: CountingLoop,
): boolean {
  const changes = survey.changesOf(counter);
  const isElsewhere = (mention: Expression) =>
    !survey.isInside(mention, loop) &&
    survey.functionAround(mention) === survey.functionAround(loop);
  return (
    changes.length <= MOST_VALUES &&
    changes.every((mention) => survey.parentOf(mention) === change || isElsewhere(mention))
  );
}

function startsOf(
  survey: Survey,
  values: Values,
  loop: CountingLoop,
  counter: VariableDeclaration,
): number[] | undefined {
  const opening = (loop.kind === "for" && loop.start) || survey.neighbourOf(loop, -1);
  const setting = expressionOf(opening);
  if (setting?.kind === "assign" && survey.variableOf(setting.target) === counter)
    return setting.operator ? undefined : values.of(setting.value);
  const isDeclaredHere = opening?.kind === "declarations" && opening.declarations.includes(counter);
  if (!isDeclaredHere && survey.changesOf(counter).length > 1) return undefined;
  const first = firstValueOf(counter);
  if (first) return values.of(first);
  return counter.initialiser || survey.parentOf(counter) ? undefined : [0];
}

/** How often the body runs, unless the counter moves away from its limit. */
export function passesOf({ start, step, operator, limit }: Counting): number | undefined {
  if (operator[0] !== (step > 0 ? "<" : ">")) return undefined;
  const steps = (limit - start) / step;
  return Math.max(0, operator[1] === "=" ? Math.floor(steps) + 1 : Math.ceil(steps));
}

export function countedValues(counting: Counting): number[] | undefined {
  const { start, step } = counting;
  const count = passesOf(counting);
  if (!count) return undefined;
  if (count > MOST_VALUES) return [start, start + (count - 1) * step];
  return Array.from({ length: count }, (_, index) => start + index * step);
}
