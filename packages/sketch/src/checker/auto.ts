import { type Context, fail } from "@uno/sketch/checker/context";
import { describeType, requireValue } from "@uno/sketch/checker/conversions";
import { decay, isReadonly, isVolatile } from "@uno/sketch/checker/nodes";
import { AUTO } from "@uno/sketch/checker/type-nodes";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import { type Declared, declaredName, pointeeOf, sameType } from "@uno/sketch/semantics/types";
import type { TypeNode, VariableDeclaration } from "@uno/sketch/syntax/tree";

/** Settles `auto` by the value that it is given. */
export function deduce(c: Context, declared: Declared, value: TypedExpression): Declared {
  if (declared.type !== AUTO) return declared;
  requireValue(c, value);
  if (!declared.isReference) return { ...declared, type: decay(value).type };
  return {
    ...declared,
    type: value.type,
    isConst: declared.isConst || isReadonly(value),
    isVolatile: declared.isVolatile || isVolatile(value),
  };
}

/** What the word `auto` stands for: the variable's type without all that is written around it. */
function meaningOfAuto(c: Context, written: TypeNode, settled: Declared): Declared {
  const { type } = settled;
  if (written.kind === "reference") return meaningOfAuto(c, written.to, settled);
  if (written.kind === "pointer") {
    if (type.kind !== "pointer") fail(c, "autoNeedsPointer", { type: describeType(type) });
    return meaningOfAuto(c, written.to, pointeeOf(type));
  }
  if (written.kind !== "builtin") return settled;
  return {
    type,
    isConst: settled.isConst && !written.isConst,
    isVolatile: Boolean(settled.isVolatile) && !written.isVolatile,
    isReference: false,
  };
}

/** One `auto` stands for one type, however many variables follow it. */
export function requireOneMeaning(c: Context, node: VariableDeclaration, settled: Declared): void {
  const own = meaningOfAuto(c, node.type, settled);
  const first = node.firstInList && c.scope.names.get(node.firstInList.name);
  if (first?.kind !== "variable" || !first.source) return;
  const shared = meaningOfAuto(c, first.source.type, first);
  if (
    sameType(own.type, shared.type) &&
    own.isConst === shared.isConst &&
    own.isVolatile === shared.isVolatile
  )
    return;
  fail(c, "autoTypesDiffer", {
    first: first.name,
    firstType: declaredName(shared),
    name: node.name,
    type: declaredName(own),
  });
}
