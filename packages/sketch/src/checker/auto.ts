import { type Context, fail } from "@uno/sketch/checker/context";
import { describeType, requireValue } from "@uno/sketch/checker/conversions";
import { decay, isReadonly, isVolatile } from "@uno/sketch/checker/nodes";
import { AUTO } from "@uno/sketch/checker/type-nodes";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  type Declared,
  pointerTo,
  sameType,
  type Type,
  typeName,
} from "@uno/sketch/semantics/types";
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

/** As `deduce`, and `const auto *` points to a const whatever its value points to. */
export function deduceAsWritten(
  c: Context,
  written: TypeNode,
  declared: Declared,
  value: TypedExpression,
): Declared {
  const settled = deduce(c, declared, value);
  const { type } = settled;
  if (written.kind !== "pointer" || written.to.kind !== "builtin" || type.kind !== "pointer")
    return settled;
  const { isConst, isVolatile } = written.to;
  return {
    ...settled,
    type: pointerTo(type.to, type.toConst || isConst, type.toVolatile || isVolatile),
  };
}

/** What the word `auto` stands for: the variable's type without each `*` that is written. */
function meaningOfAuto(c: Context, written: TypeNode, type: Type): Type {
  if (written.kind === "reference") return meaningOfAuto(c, written.to, type);
  if (written.kind !== "pointer") return type;
  if (type.kind !== "pointer") fail(c, "autoNeedsPointer", { type: describeType(type) });
  return meaningOfAuto(c, written.to, type.to);
}

/** gcc 5 lets some differences in `const` through, so none is held against a sketch. */
const isAlike = (a: Type, b: Type): boolean =>
  a.kind === "pointer" && b.kind === "pointer" ? isAlike(a.to, b.to) : sameType(a, b);

/** One `auto` stands for one type, however many variables follow it. */
export function requireOneMeaning(c: Context, node: VariableDeclaration, type: Type): void {
  const own = meaningOfAuto(c, node.type, type);
  const first = node.firstInList && c.scope.names.get(node.firstInList.name);
  if (first?.kind !== "variable" || !first.source) return;
  const shared = meaningOfAuto(c, first.source.type, first.type);
  if (isAlike(own, shared)) return;
  fail(c, "autoTypesDiffer", {
    first: first.name,
    firstType: typeName(shared),
    name: node.name,
    type: typeName(own),
  });
}
