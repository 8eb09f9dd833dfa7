import { isNumber } from "@uno/sketch/semantics/types";
import type { Expression } from "@uno/sketch/syntax/tree";
import { COMPARISONS, isComparison, isSame } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** A variable, or the reading of a pin, compared with a constant. */
export interface Limit {
  subject: Expression;
  at: number;
  passes(value: number): boolean;
}

export function limitOf(survey: Survey, test: Expression): Limit | undefined {
  if (!isComparison(test) || test.macro) return undefined;
  const { facts } = survey;
  const { left: subject, operator } = test;
  const at = facts.constantOf(test.right);
  if (at === undefined || facts.constantOf(subject) !== undefined) return undefined;
  const type = facts.typeOf(subject);
  const wraps = type?.kind === "integer" && !type.signed && at < 0;
  if (!type || !isNumber(type) || wraps) return undefined;
  return { subject, at, passes: (value) => COMPARISONS[operator](value, at) };
}

export const haveOneSubject = (a: Limit, b: Limit): boolean => isSame(a.subject, b.subject);

/** One value from each stretch that the limits cut the number line into. */
export function samplesOf(limits: Limit[]): number[] {
  const points = limits.map(({ at }) => at).sort((a, b) => a - b);
  const between = points.map((at, index) => (at + (points[index + 1] ?? at + 2)) / 2);
  return [points[0] - 1, ...points, ...between];
}
