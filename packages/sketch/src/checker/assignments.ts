import { type Context, fail } from "@uno/sketch/checker/context";
import { convert, failConversion, requireCopyable } from "@uno/sketch/checker/conversions";
import { implicitAssignment } from "@uno/sketch/checker/implicit-methods";
import {
  addressOf,
  asPlace,
  assignment,
  callNode,
  constant,
  dereference,
  isReadonly,
  materialise,
  rootVariable,
} from "@uno/sketch/checker/nodes";
import { applyArithmetic, callOperator } from "@uno/sketch/checker/operators";
import { type Argument, bindsDirectly } from "@uno/sketch/checker/ranking";
import { isPlace, type TypedExpression } from "@uno/sketch/semantics/typed-tree";
import { BOOL, INT, isScalar, type RecordType } from "@uno/sketch/semantics/types";
import type { ArithmeticOperator } from "@uno/sketch/syntax/tree";

function writablePlace(c: Context, value: TypedExpression): TypedExpression {
  const place = asPlace(value);
  if (place.type.kind === "array") fail(c, "assigningArray");
  if (place.kind === "function") fail(c, "assigningFunction", { name: place.target.name });
  if (!isPlace(place)) fail(c, "notAssignable");
  const root = rootVariable(place);
  if (isReadonly(place)) {
    const name = place.kind === "field" ? place.field.name : root?.name;
    fail(c, name ? "assigningConstant" : "notAssignable", { name: name ?? "" });
  }
  if (root) root.isAssigned = true;
  return place;
}

function assignObject(
  c: Context,
  target: TypedExpression,
  record: RecordType,
  value: Argument,
): TypedExpression {
  const fixed = record.fields.find(({ isConst, isReference }) => isConst && !isReference);
  if (fixed) fail(c, "assigningConstant", { name: fixed.name });
  const isDirect = value.kind !== "list" && bindsDirectly(value, record);
  if (isDirect) requireCopyable(c, value);
  const source = materialise(isDirect ? value : convert(c, value, record));
  const method = implicitAssignment(c, record);
  if (!method) return assignment(target, source);
  return dereference(callNode(method, [addressOf(target), addressOf(source)]));
}

export function assign(c: Context, target: TypedExpression, value: Argument): TypedExpression {
  const { type } = target;
  if (type.kind !== "record") return assignment(writablePlace(c, target), convert(c, value, type));
  const place = writablePlace(c, materialise(target));
  const ownsOperator = type.members.names.has("operator=");
  const called = ownsOperator ? callOperator(c, "=", place, value) : null;
  return called ?? assignObject(c, place, type, value);
}

/** `+=` and its kin, and `++` as `+= 1`. */
export function assignCompound(
  c: Context,
  operator: ArithmeticOperator,
  targetValue: TypedExpression,
  operand: TypedExpression,
  mode: "compound" | "postfix",
): TypedExpression {
  const { type } = targetValue;
  if (type.kind === "array" && operator === "+") fail(c, "addingTexts");
  if (type.kind === "integer" && type.enumeration) fail(c, "countingEnum", { type: type.name });
  const target = writablePlace(c, targetValue);
  const result = applyArithmetic(c, operator, { kind: "previous", type }, operand);
  if (!isScalar(type)) failConversion(c, result, type);
  return { kind: "assign", type, target, value: convert(c, result, type), mode };
}

export function update(
  c: Context,
  operator: "++" | "--",
  prefix: boolean,
  target: TypedExpression,
): TypedExpression {
  const called = callOperator(c, operator, target, ...(prefix ? [] : [constant(INT, 0)]));
  if (called) return called;
  if (target.type === BOOL && operator === "--")
    fail(c, "wrongOperands", { operator, types: "bool" });
  const step = operator === "++" ? "+" : "-";
  return assignCompound(c, step, target, constant(INT, 1), prefix ? "compound" : "postfix");
}
