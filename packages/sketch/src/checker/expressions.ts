import { assign, assignCompound, update } from "@uno/sketch/checker/assignments";
import { checkCall, checkConstruction } from "@uno/sketch/checker/calls";
import { type Context, fail } from "@uno/sketch/checker/context";
import { asCondition, asOperand, cast, describeType } from "@uno/sketch/checker/conversions";
import { checkDelete, checkNew } from "@uno/sketch/checker/dynamic-memory";
import { checkLambda } from "@uno/sketch/checker/function-bodies";
import { characterLiteral, integerLiteral, textLiteral } from "@uno/sketch/checker/literals";
import { checkMember, checkName, selfPointer } from "@uno/sketch/checker/members";
import {
  addressOf,
  constant,
  convertTo,
  decay,
  dereference,
  materialise,
  variableNode,
} from "@uno/sketch/checker/nodes";
import {
  applyArithmetic,
  applyComparison,
  applyConditional,
  applyLogical,
  applySign,
  callOperator,
  movePointer,
} from "@uno/sketch/checker/operators";
import type { Argument } from "@uno/sketch/checker/ranking";
import { requireComplete, resolveType } from "@uno/sketch/checker/type-nodes";
import { isPlace, type TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  BOOL,
  DOUBLE,
  FLOAT,
  isWide,
  LONG,
  pointerTo,
  sizeOf,
  type Type,
  UNSIGNED,
  VOID,
} from "@uno/sketch/semantics/types";
import { type Expression, type ExpressionOf, HEADER_LINE } from "@uno/sketch/syntax/tree";

export function checkExpression(c: Context, node: Expression): TypedExpression {
  if (node.line === HEADER_LINE) return checkNode(c, node);
  const outer = c.line;
  c.line = node.line;
  const typed = checkNode(c, node);
  c.line = outer;
  c.unit.typed.set(node, typed);
  return typed;
}

export const checkArgument = (c: Context, node: Expression): Argument =>
  node.kind === "list" ? node : checkExpression(c, node);

export const checkValue = (c: Context, node: Expression): TypedExpression =>
  asOperand(c, checkExpression(c, node));

export const checkCondition = (c: Context, node: Expression): TypedExpression =>
  asCondition(c, checkExpression(c, node));

function checkNode(c: Context, node: Expression): TypedExpression {
  switch (node.kind) {
    case "integer":
      return integerLiteral(node);
    case "float":
      return constant(node.hasSuffixF ? FLOAT : DOUBLE, Math.fround(node.value));
    case "character":
      return characterLiteral(node.bytes);
    case "string":
      return textLiteral(node.bytes, false);
    case "boolean":
      return constant(BOOL, Number(node.value));
    case "nullptr":
      return constant(pointerTo(VOID), 0);
    case "this":
      return selfPointer(c) ?? fail(c, "thisOutsideClass");
    case "name":
      return checkName(c, node);
    case "member":
      return checkMember(c, node);
    case "unary":
      return checkUnary(c, node);
    case "update":
      return update(c, node.operator, node.prefix, checkExpression(c, node.operand));
    case "binary":
      return checkBinary(c, node);
    case "assign":
      return checkAssignment(c, node);
    case "conditional":
      return applyConditional(
        c,
        checkCondition(c, node.test),
        checkExpression(c, node.whenTrue),
        checkExpression(c, node.whenFalse),
      );
    case "call":
      return checkCall(c, node);
    case "index":
      return checkIndex(c, node);
    case "cast":
      return cast(c, checkExpression(c, node.operand), resolveType(c, node.type));
    case "construct":
      return checkConstruction(c, resolveType(c, node.type), node.args, node.braces);
    case "sizeofType":
      return sizeOfType(c, resolveType(c, node.type).type);
    case "sizeofValue": {
      const operand = checkExpression(c, node.operand);
      const counted = operand.kind === "variable" && operand.variable.byteCount;
      return counted ? variableNode(counted) : sizeOfType(c, operand.type);
    }
    case "list":
      return fail(c, "misplacedList");
    case "new":
      return checkNew(c, node);
    case "delete":
      return checkDelete(c, node);
    case "lambda":
      return checkLambda(c, node);
  }
}

function sizeOfType(c: Context, type: Type): TypedExpression {
  if (type.kind !== "void") requireComplete(c, type);
  return constant(UNSIGNED, sizeOf(type));
}

function checkUnary(c: Context, { operator, operand }: ExpressionOf<"unary">): TypedExpression {
  const value = checkExpression(c, operand);
  if (operator === "&") return takeAddress(c, value);
  const called = callOperator(c, operator, value);
  if (called) return called;
  if (operator !== "*") return applySign(c, operator, value);
  const pointer = asOperand(c, value);
  if (pointer.type.kind !== "pointer" || pointer.type.to.kind === "void") {
    fail(c, "notAPointer", { type: describeType(value.type) });
  }
  return pointer.type.to.kind === "function" ? pointer : dereference(pointer);
}

function takeAddress(c: Context, value: TypedExpression): TypedExpression {
  if (value.kind === "function") return value;
  // `&list[length]` is allowed, so this is no access whose index would be checked.
  if (value.kind === "element") return movePointer("+", decay(value.array), value.index);
  if (value.type.kind === "record") return addressOf(materialise(value));
  if (!isPlace(value) || (value.kind === "field" && value.field.bits)) fail(c, "noAddress");
  return addressOf(value);
}

function checkBinary(c: Context, node: ExpressionOf<"binary">): TypedExpression {
  const { operator } = node;
  const left = checkExpression(c, node.left);
  const right = checkExpression(c, node.right);
  if (operator === ",") {
    if (!isPlace(right) || right.type.kind !== "record") {
      const last = decay(right);
      return { kind: "sequence", type: last.type, first: left, last };
    }
    const last = addressOf(right);
    return dereference({ kind: "sequence", type: last.type, first: left, last });
  }
  const called = callOperator(c, operator, left, right);
  if (called) return called;
  switch (operator) {
    case "&&":
    case "||":
      return applyLogical(c, operator, left, right);
    case "==":
    case "!=":
    case "<":
    case "<=":
    case ">":
    case ">=":
      return applyComparison(c, operator, left, right);
    default:
      return applyArithmetic(c, operator, left, right);
  }
}

function checkAssignment(c: Context, node: ExpressionOf<"assign">): TypedExpression {
  const target = checkExpression(c, node.target);
  if (node.operator === null) return assign(c, target, checkArgument(c, node.value));
  const value = checkExpression(c, node.value);
  return (
    callOperator(c, `${node.operator}=`, target, value) ??
    assignCompound(c, node.operator, target, value, "compound")
  );
}

function checkIndex(c: Context, node: ExpressionOf<"index">): TypedExpression {
  const operands = [checkExpression(c, node.target), checkExpression(c, node.index)];
  const isReversed =
    operands[0].type.kind === "integer" && /^(?:array|pointer)$/.test(operands[1].type.kind);
  const [target, position] = isReversed ? operands.reverse() : operands;
  const called = target.type.kind === "record" && callOperator(c, "[]", target, position);
  if (called) return called;
  const array = target.type.kind === "array" ? materialise(target) : asOperand(c, target);
  const { type } = array;
  const element = type.kind === "array" ? type.of : type.kind === "pointer" ? type.to : null;
  if (!element || element.kind === "function") fail(c, "notAnArray");
  requireComplete(c, element);
  const index = asOperand(c, position);
  if (index.type.kind !== "integer" || index.type.enumeration?.scoped) {
    fail(c, "indexNotWhole", { type: describeType(index.type) });
  }
  const narrowed = isWide(index.type) ? convertTo(index, LONG) : index;
  return {
    kind: "element",
    type: element,
    constant: knownElement(array, index),
    array,
    index: narrowed,
  };
}

/** The compiler reads a constant table at a constant index itself, even one in flash. */
function knownElement(array: TypedExpression, index: TypedExpression): number | undefined {
  if (array.kind !== "variable" || array.type.kind !== "array" || !array.variable.isConst) return;
  const { initial } = array.variable;
  if (initial?.kind !== "aggregate" || index.constant === undefined) return;
  const part = initial.parts[index.constant];
  return part?.offset === index.constant * sizeOf(array.type.of) ? part.value.constant : undefined;
}
