import { update } from "@uno/sketch/checker/assignments";
import { deduce } from "@uno/sketch/checker/auto";
import { type Context, fail } from "@uno/sketch/checker/context";
import { asCondition, convertFor, describeType } from "@uno/sketch/checker/conversions";
import { checkExpression } from "@uno/sketch/checker/expressions";
import { declareLocal } from "@uno/sketch/checker/function-bodies";
import { findIn } from "@uno/sketch/checker/names";
import {
  addressOf,
  arithmetic,
  block,
  constant,
  decay,
  dereference,
  materialise,
  variableNode,
} from "@uno/sketch/checker/nodes";
import { applyComparison, callOperator } from "@uno/sketch/checker/operators";
import { callFunction, resolveOverload } from "@uno/sketch/checker/overloads";
import { checkLoopBody } from "@uno/sketch/checker/statements";
import { resolveType } from "@uno/sketch/checker/type-nodes";
import { newVariable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import { isScalar, plain, sizeOf, UNSIGNED } from "@uno/sketch/semantics/types";
import { HEADER_LINE, type StatementOf } from "@uno/sketch/syntax/tree";

/** `for (int x : list)` becomes a loop that walks a hidden pointer, or a class's own iterator. */
export function checkRangeLoop(c: Context, node: StatementOf<"forEach">): TypedStatement {
  const { line } = node;
  const source = node.variable;
  c.scope.names.set(source.name, c.scope.names.get(source.name) ?? { kind: "broken" });
  const outside = { ...c, scope: c.scope.parent ?? c.scope };
  const range = checkExpression(outside, node.range);
  const refuse = () => fail(c, "notARange", { type: describeType(range.type) });
  if (isScalar(range.type) || range.type.kind === "void") refuse();

  const start: TypedStatement[] = [];
  const keep = (value: TypedExpression, isReference = false): TypedExpression => {
    const variable = newVariable("", HEADER_LINE, { ...plain(value.type), isReference });
    const stored = isReference ? addressOf(materialise(value)) : convertFor(c, value, variable);
    start.push({ kind: "declare", line: HEADER_LINE, variable, value: stored });
    return variableNode(variable);
  };
  const whole = range.type.kind === "record" ? keep(range, true) : range;
  const bound = (name: string): TypedExpression => {
    const entity = whole.type.kind === "record" ? findIn(whole.type.members, name) : undefined;
    if (entity?.kind !== "functions") return refuse();
    return callFunction(c, resolveOverload(c, entity.overloads, whole, []), whole, []);
  };
  const isArray = range.type.kind === "array";
  const cursor = keep(isArray ? decay(range) : bound("begin"));
  const counted = range.kind === "variable" && range.variable.byteCount;
  const bytes = counted ? variableNode(counted) : constant(UNSIGNED, sizeOf(range.type));
  const end = keep(isArray ? arithmetic("+", cursor, bytes) : bound("end"));

  const element =
    cursor.type.kind === "pointer"
      ? dereference(cursor)
      : (callOperator(c, "*", cursor) ?? refuse());
  const declared = deduce(c, resolveType(c, source.type), element);
  const variable = newVariable(source.name, source.line, declared, source);
  declareLocal(c, variable);
  const value = convertFor(c, element, declared);
  const body = block([
    { kind: "declare", line: HEADER_LINE, variable, value },
    checkLoopBody(c, node.body),
  ]);
  const test = asCondition(
    c,
    callOperator(c, "!=", cursor, end) ?? applyComparison(c, "!=", cursor, end),
  );
  const step = update(c, "++", true, cursor);
  return block([
    ...start,
    { kind: "loop", line, test, step, body, testsFirst: true, testLine: line },
  ]);
}
