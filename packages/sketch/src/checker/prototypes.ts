import { attempt, type Context } from "@uno/sketch/checker/context";
import { announceFunction } from "@uno/sketch/checker/functions";
import type { Declaration, Expression, FunctionDeclaration } from "@uno/sketch/syntax/tree";

export const isFreeDefinition = (node: Declaration): node is FunctionDeclaration =>
  node.kind === "function" && node.body !== null && node.scope.length === 0;

/** The IDE spots a function in a global's value only as `&name`, or as the one argument. */
export function pointsToFunction(node: Declaration, functions: FunctionDeclaration[]): boolean {
  if (node.kind !== "variable" || !node.initialiser) return false;
  const isFunction = (value: Expression) =>
    value.kind === "name" && functions.some(({ name }) => name === value.name);
  const search = (values: Expression[], isCall: boolean): boolean =>
    values.some(
      (value) =>
        (isCall && values.length === 1 && isFunction(value)) ||
        (value.kind === "unary" && isFunction(value.operand)) ||
        (value.kind === "list" && search(value.items, false)) ||
        ("args" in value && search(value.args, true)),
    );
  const { initialiser } = node;
  return initialiser.kind === "value"
    ? search([initialiser.value], false)
    : search(initialiser.args, true);
}

/** As the IDE does before the first function: one with default arguments gets no prototype. */
export function addPrototypes(
  c: Context,
  functions: FunctionDeclaration[],
  all: Declaration[],
): void {
  const announced = new Set(all.flatMap((n) => (n.kind === "function" && !n.body ? [n.name] : [])));
  for (const node of functions) {
    if (node.type.parameters.some(({ defaultValue }) => defaultValue)) continue;
    const before = c.unit.errors.length;
    attempt(c, node.line, () => c.unit.prototypes.set(node, announceFunction(c, node)));
    // A prototype of the learner's own stands where its types are known.
    if (announced.has(node.name)) c.unit.errors.length = before;
    const isKnown = c.scope.names.get(node.name)?.kind === "functions";
    if (c.unit.errors.length > before && !isKnown) c.scope.names.set(node.name, { kind: "broken" });
  }
}
