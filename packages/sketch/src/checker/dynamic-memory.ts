import { type Context, fail } from "@uno/sketch/checker/context";
import { convert, describeType } from "@uno/sketch/checker/conversions";
import { checkValue } from "@uno/sketch/checker/expressions";
import { destroyer, maker } from "@uno/sketch/checker/implicit-methods";
import { initialise, requireConcrete } from "@uno/sketch/checker/initialisers";
import { lookUp } from "@uno/sketch/checker/names";
import { callNode, constant, convertTo, functionPointer, makeAt } from "@uno/sketch/checker/nodes";
import { arrayOf, requireComplete, resolveType } from "@uno/sketch/checker/type-nodes";
import type { FunctionSymbol } from "@uno/sketch/semantics/symbols";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import { pointerTo, sizeOf, UNSIGNED } from "@uno/sketch/semantics/types";
import type { ExpressionOf } from "@uno/sketch/syntax/tree";

/** Calls one of the runtime header's helpers, with arguments of the right sizes. */
function callHelper(c: Context, name: string, args: TypedExpression[]): TypedExpression {
  const entity = lookUp(c, name, [], true);
  return entity.kind === "functions"
    ? callNode(entity.overloads[0], args)
    : fail(c, "notAFunction");
}

const pointerOrNull = (symbol: FunctionSymbol | null): TypedExpression =>
  symbol ? functionPointer(symbol) : constant(UNSIGNED, 0);

export function checkNew(c: Context, node: ExpressionOf<"new">): TypedExpression {
  const element = resolveType(c, node.type);
  const { type } = element;
  requireComplete(c, type);
  requireConcrete(c, type);
  const size = constant(UNSIGNED, sizeOf(type));
  const count = node.count
    ? convert(c, checkValue(c, node.count), UNSIGNED)
    : constant(UNSIGNED, 1);
  const { initialiser } = node;
  const list =
    initialiser?.kind === "value" && initialiser.value.kind === "list" ? initialiser.value : null;
  const isListed = list !== null && list.items.length > 0;
  const eachElement =
    node.count && !isListed && type.kind === "record" ? maker(c, type, list !== null) : null;
  const block = callHelper(c, "__new", [count, size, pointerOrNull(eachElement)]);
  const address = convertTo(block, pointerTo(type, element.isConst, element.isVolatile));
  if (node.count && !isListed) return address;
  const made = node.count ? arrayOf(c, element, count.constant ?? null) : element;
  const value =
    isListed && !node.count ? convert(c, list, made.type) : initialise(c, made, initialiser);
  return value ? makeAt(address, value) : address;
}

export function checkDelete(c: Context, node: ExpressionOf<"delete">): TypedExpression {
  const pointer = checkValue(c, node.operand);
  if (pointer.type.kind !== "pointer") fail(c, "notAPointer", { type: describeType(pointer.type) });
  const { to } = pointer.type;
  const destroy = pointerOrNull(to.kind === "record" ? destroyer(to) : null);
  return callHelper(c, "__delete", [
    pointer,
    constant(UNSIGNED, node.array ? sizeOf(to) : 0),
    destroy,
  ]);
}
