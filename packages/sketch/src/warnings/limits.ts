import type { DeclaringNode } from "@uno/sketch/semantics/facts";
import type { Expression } from "@uno/sketch/syntax/tree";
import { COMPARISONS, isComparison } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** A variable compared with a constant. */
export interface Limit {
  variable: DeclaringNode;
  at: number;
  passes(value: number): boolean;
}

export function limitOf(survey: Survey, test: Expression): Limit | undefined {
  if (!isComparison(test) || test.left.kind !== "name" || test.macro) return undefined;
  const { facts } = survey;
  const variable = facts.declarationOf(test.left);
  const at = facts.constantOf(test.right);
  const type = facts.typeOf(test.left);
  const isUnsigned = type?.kind === "integer" && !type.signed;
  if (!variable || at === undefined || (isUnsigned && at < 0)) return undefined;
  if (facts.constantOf(test.left) !== undefined) return undefined;
  return { variable, at, passes: (value) => COMPARISONS[test.operator](value, at) };
}

/** One value from each stretch that the limits cut the number line into. */
export function samplesOf(limits: Limit[]): number[] {
  const points = limits.map(({ at }) => at).sort((a, b) => a - b);
  const between = points.map((at, index) => (at + (points[index + 1] ?? at + 2)) / 2);
  return [points[0] - 1, ...points, ...between];
}
