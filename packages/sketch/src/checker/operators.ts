import { type Context, fail } from "@uno/sketch/checker/context";
import {
  asCondition,
  asOperand,
  convert,
  describeType,
  promote,
  requireValue,
} from "@uno/sketch/checker/conversions";
import { find, findIn } from "@uno/sketch/checker/names";
import {
  addressOf,
  arithmetic,
  comparison,
  constant,
  convertTo,
  decay,
  dereference,
  readOut,
} from "@uno/sketch/checker/nodes";
import {
  bestCandidate,
  type Candidate,
  callFunction,
  needsCall,
} from "@uno/sketch/checker/overloads";
import { type Argument, isNull, isScopedEnum } from "@uno/sketch/checker/ranking";
import { foldArithmetic } from "@uno/sketch/semantics/arithmetic";
import type { Entity, FunctionSymbol } from "@uno/sketch/semantics/symbols";
import { isPlace, type TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  BOOL,
  DOUBLE,
  distanceToBase,
  type FloatType,
  INT,
  type IntegerType,
  isNumber,
  isScalar,
  type PointerType,
  sameType,
  sizeOf,
  type Type,
  UNSIGNED,
  VOID,
} from "@uno/sketch/semantics/types";
import type { ArithmeticOperator, ComparisonOperator } from "@uno/sketch/syntax/tree";

const isClass = (value: Argument): boolean => value.kind !== "list" && value.type.kind === "record";

const isEnum = (value: Argument): boolean =>
  value.kind !== "list" && value.type.kind === "integer" && value.type.enumeration !== undefined;

/** Whether a built-in operator can take it, if need be through an `operator int()` or the like. */
const isOperand = (value: Argument): boolean =>
  value.kind !== "list" &&
  (value.type.kind !== "record" || value.type.conversions.some(({ isExplicit }) => !isExplicit));

const overloadsOf = (entity: Entity | undefined): FunctionSymbol[] =>
  entity?.kind === "functions" ? entity.overloads : [];

/** The call of an `operator+` or the like, where one fits these operands. */
export function callOperator(
  c: Context,
  operator: string,
  first: TypedExpression,
  ...rest: Argument[]
): TypedExpression | null {
  const operands = [first, ...rest];
  const hasClass = operands.some(isClass);
  if (!hasClass && !operands.some(isEnum)) return null;
  const name = `operator${operator}`;
  const members = first.type.kind === "record" ? findIn(first.type.members, name) : undefined;
  const free = overloadsOf(find(c.unit.scope, name)).filter(
    ({ type }) =>
      hasClass ||
      operands.some(
        (value, i) =>
          value.kind !== "list" && isEnum(value) && type.parameters[i]?.type === value.type,
      ),
  );
  const candidates: Candidate[] = [
    ...overloadsOf(members).map((symbol) => ({ symbol, object: first, args: rest })),
    ...free.map((symbol) => ({ symbol, object: null, args: operands })),
  ];
  const best = bestCandidate(c, candidates);
  const mayBeBuiltIn = !"=[]()".includes(operator) && operands.every(isOperand);
  if (!best || (mayBeBuiltIn && needsCall(best))) return null;
  return callFunction(c, best.symbol, best.object, best.args);
}

const isArithmetic = (type: Type): type is IntegerType | FloatType =>
  isNumber(type) && !isScopedEnum(type);

/** C's "usual arithmetic conversions", of two values that are promoted already. */
function commonType(a: Type, b: Type): Type {
  if (a.kind !== "integer" || b.kind !== "integer") {
    return a === DOUBLE || b.kind !== "float" ? a : b;
  }
  if (a.size !== b.size) return a.size > b.size ? a : b;
  return a.signed ? b : a;
}

function balance(
  left: TypedExpression,
  right: TypedExpression,
): [TypedExpression, TypedExpression] {
  const [a, b] = [promote(left), promote(right)];
  const type = commonType(a.type, b.type);
  return [convertTo(a, type), convertTo(b, type)];
}

function failOperands(c: Context, operator: string, ...operands: TypedExpression[]): never {
  for (const operand of operands) {
    if (operand.kind === "function") fail(c, "functionNotCalled", { name: operand.target.name });
  }
  const types = operands.map(({ type }) => describeType(type)).join(", ");
  return fail(c, "wrongOperands", { operator, types });
}

export function movePointer(
  operator: "+" | "-",
  pointer: TypedExpression,
  count: TypedExpression,
): TypedExpression {
  const size = sizeOf((pointer.type as PointerType).to);
  const steps = convertTo(count, UNSIGNED);
  const bytes = size === 1 ? steps : arithmetic("*", steps, constant(UNSIGNED, size));
  return arithmetic(operator, pointer, bytes);
}

const isFlashText = ({ type }: TypedExpression): boolean =>
  type.kind === "pointer" && type.to.kind === "record" && type.to.name === "__FlashStringHelper";

function pointerArithmetic(
  c: Context,
  operator: ArithmeticOperator,
  left: TypedExpression,
  right: TypedExpression,
): TypedExpression {
  if (operator === "+" && [left, right].some(isFlashText)) fail(c, "addingTexts");
  if (isScopedEnum(left.type) || isScopedEnum(right.type)) failOperands(c, operator, left, right);
  if (operator === "+" && left.type.kind === "integer") return movePointer("+", right, left);
  if ((operator === "+" || operator === "-") && right.type.kind === "integer") {
    return movePointer(operator, left, right);
  }
  if (left.type.kind === "pointer" && right.type.kind === "pointer") {
    if (operator === "+") fail(c, "addingTexts");
    const bytes = arithmetic("-", convertTo(left, INT), convertTo(right, INT));
    const size = sizeOf(left.type.to);
    if (operator === "-") return size === 1 ? bytes : arithmetic("/", bytes, constant(INT, size));
  }
  if (operator === "+" && isNumber(right.type)) fail(c, "addingTexts");
  return failOperands(c, operator, left, right);
}

export function applyArithmetic(
  c: Context,
  operator: ArithmeticOperator,
  leftValue: TypedExpression,
  rightValue: TypedExpression,
): TypedExpression {
  const [left, right] = [asOperand(c, leftValue), asOperand(c, rightValue)];
  if (left.type.kind === "pointer" || right.type.kind === "pointer") {
    return pointerArithmetic(c, operator, left, right);
  }
  if (!isArithmetic(left.type) || !isArithmetic(right.type)) failOperands(c, operator, left, right);
  const hasFloat = left.type.kind === "float" || right.type.kind === "float";
  if (hasFloat && !"+-*/".includes(operator)) {
    fail(c, operator === "%" ? "floatRemainder" : "floatBits", { operator });
  }
  if (operator === "<<" || operator === ">>") {
    return arithmetic(operator, promote(left), convertTo(right, INT));
  }
  return arithmetic(operator, ...balance(left, right));
}

export function applyComparison(
  c: Context,
  operator: ComparisonOperator,
  leftValue: TypedExpression,
  rightValue: TypedExpression,
): TypedExpression {
  const [left, right] = [asOperand(c, leftValue), asOperand(c, rightValue)];
  if (isArithmetic(left.type) && isArithmetic(right.type)) {
    return comparison(operator, ...balance(left, right));
  }
  if (isScopedEnum(left.type) && left.type === right.type) return comparison(operator, left, right);
  const [pointer, other] = left.type.kind === "pointer" ? [left, right] : [right, left];
  if (pointer.type.kind !== "pointer" || !isScalar(other.type) || other.type.kind === "float") {
    failOperands(c, operator, left, right);
  }
  // -fpermissive compares an address with a whole number, but not with an enum.
  if (isEnum(other)) {
    if (pointer.kind === "function") failOperands(c, operator, left, right);
    fail(c, "pointerWithEnum", { type: describeType(other.type) });
  }
  return comparison(operator, convertTo(left, UNSIGNED), convertTo(right, UNSIGNED));
}

export function applyLogical(
  c: Context,
  operator: "&&" | "||",
  leftValue: TypedExpression,
  rightValue: TypedExpression,
): TypedExpression {
  const [left, right] = [asCondition(c, leftValue), asCondition(c, rightValue)];
  const decisive = Number(operator === "||");
  const known = left.constant === decisive || left.constant === undefined ? left : right;
  return { kind: "logical", type: BOOL, constant: known.constant, operator, left, right };
}

export function applySign(
  c: Context,
  operator: "+" | "-" | "~" | "!",
  value: TypedExpression,
): TypedExpression {
  if (operator === "!") {
    const operand = asCondition(c, value);
    const known = operand.constant === undefined ? undefined : 1 - operand.constant;
    return { kind: "not", type: BOOL, constant: known, operand };
  }
  const raw = asOperand(c, value);
  if (!isArithmetic(raw.type)) failOperands(c, operator, raw);
  const operand = promote(raw);
  const { type } = operand;
  if (operator === "+") return readOut(operand);
  if (operator === "~") return applyArithmetic(c, "^", operand, constant(INT, -1));
  const known =
    operand.constant === undefined ? undefined : foldArithmetic("*", type, operand.constant, -1);
  return { kind: "negate", type, constant: known, operand };
}

/** The type that both arms of `?:` become. */
function armType(c: Context, a: TypedExpression, b: TypedExpression): Type {
  if (a.type.kind === "void" && b.type.kind === "void") return VOID;
  requireValue(c, a);
  requireValue(c, b);
  if (sameType(a.type, b.type)) return a.type;
  if (isArithmetic(a.type) && isArithmetic(b.type)) return balance(a, b)[0].type;
  if (a.type.kind === "record" && distanceToBase(a.type, b.type) < 0) return a.type;
  if (b.type.kind === "record") return b.type;
  if (a.type.kind === "pointer" && b.type.kind === "pointer") {
    const isDerived = distanceToBase(a.type.to, b.type.to) > 0;
    const chosen = b.type.toConst || isDerived || isNull(a) ? b.type : a.type;
    return { ...chosen, toVolatile: a.type.toVolatile || b.type.toVolatile };
  }
  if (a.type.kind === "pointer" && isNull(b)) return a.type;
  return b.type.kind === "pointer" && isNull(a) ? b.type : failOperands(c, "?:", a, b);
}

export function applyConditional(
  c: Context,
  test: TypedExpression,
  first: TypedExpression,
  second: TypedExpression,
): TypedExpression {
  const choose = (whenTrue: TypedExpression, whenFalse: TypedExpression): TypedExpression => {
    const known = test.constant === undefined ? test : test.constant ? whenTrue : whenFalse;
    const { type } = whenTrue;
    return { kind: "conditional", type, constant: known.constant, test, whenTrue, whenFalse };
  };
  const isLasting = (value: TypedExpression) => isPlace(value) && value.kind !== "text";
  if (
    !isScalar(first.type) &&
    first.type === second.type &&
    isLasting(first) &&
    isLasting(second)
  ) {
    return dereference(choose(addressOf(first), addressOf(second)));
  }
  const [a, b] = [decay(first), decay(second)];
  const type = armType(c, a, b);
  const arm = (value: TypedExpression) =>
    type === VOID ? convertTo(value, VOID) : convert(c, value, type);
  return choose(arm(a), arm(b));
}
