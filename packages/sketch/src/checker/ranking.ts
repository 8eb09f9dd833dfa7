import { asPlace, isReadonly, isVolatile, pointerInto } from "@uno/sketch/checker/nodes";
import type { FunctionSymbol } from "@uno/sketch/semantics/symbols";
import { isPlace, type TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  BOOL,
  type Declared,
  DOUBLE,
  distanceToBase,
  INT,
  type IntegerType,
  isNumber,
  isScalar,
  LONG,
  OBJECT_SPAN,
  type PointerType,
  type RecordType,
  sameType,
  sizeOf,
  type Type,
  UNSIGNED,
  UNSIGNED_LONG,
  UNSIGNED_WIDE,
  WIDE,
} from "@uno/sketch/semantics/types";
import type { ExpressionOf } from "@uno/sketch/syntax/tree";

/** A list in braces has no type until it meets one. */
export type Argument = TypedExpression | ExpressionOf<"list">;

/** How well an argument fits a parameter. Lower is better, and fractions break ties. */
export const Rank = {
  exact: 0,
  promotion: 1,
  conversion: 2,
  userDefined: 3,
  ellipsis: 4,
  /** What only the IDE's -fpermissive lets through. */
  permissive: 5,
  /** The same, and then a constructor or a conversion method as well. */
  permissiveCall: 6,
  none: Number.POSITIVE_INFINITY,
} as const;

export const SLIGHTLY = 0.01;

export function promotedType({ size, signed }: IntegerType): IntegerType {
  if (size === 8) return signed ? WIDE : UNSIGNED_WIDE;
  if (size === 4) return signed ? LONG : UNSIGNED_LONG;
  return signed || size === 1 ? INT : UNSIGNED;
}

export const isScopedEnum = (type: Type): boolean =>
  type.kind === "integer" && type.enumeration?.scoped === true;

/** What -fpermissive mixes up with an address: neither a `bool` nor an enum. */
export const isPlainInteger = (type: Type): boolean =>
  type.kind === "integer" && !type.enumeration && type !== BOOL;

/** A written 0 is the null pointer, but a `const` variable that holds 0 is not. */
export function isNull(value: TypedExpression): boolean {
  const { type } = value;
  if (value.constant !== 0 || isPlace(value)) return false;
  return type.kind === "pointer" ? type.to.kind === "void" : isPlainInteger(type) || type === BOOL;
}

export const requiredCount = ({ defaults }: FunctionSymbol): number =>
  defaults.lastIndexOf(null) + 1;

function rankPointer(from: PointerType, to: PointerType, isLiteral: boolean): number {
  const distance = distanceToBase(from.to, to.to);
  let rank: number = Rank.none;
  if (sameType(from.to, to.to)) rank = Rank.exact;
  else if (distance > 0) rank = Rank.conversion + distance * SLIGHTLY;
  else if (to.to.kind === "void") rank = Rank.conversion + 0.25;
  else if (isSimilar(from.to, to.to)) return Rank.permissive;
  if (from.toVolatile && !to.toVolatile) return Math.max(rank, Rank.permissive);
  if (to.toVolatile && !from.toVolatile) rank += SLIGHTLY;
  if (from.toConst === to.toConst) return rank;
  return to.toConst || isLiteral ? rank + SLIGHTLY : Math.max(rank, Rank.permissive);
}

function isSimilar(from: Type, to: Type): boolean {
  if (from.kind === "void" || distanceToBase(to, from) > 0) return true;
  if (isPlainInteger(from) && isPlainInteger(to)) return sizeOf(from) === sizeOf(to);
  if (from.kind === "pointer" && to.kind === "pointer") return isSimilar(from.to, to.to);
  return sameType(from, to) || (from.kind === "function" && to.kind === "function");
}

function rankNumber(from: Type, to: Type): number {
  if (!isNumber(from) || isScopedEnum(from) || isScopedEnum(to)) return Rank.none;
  if (to.kind === "integer" && to.enumeration) {
    return isPlainInteger(from) ? Rank.permissive : Rank.none;
  }
  const promoted = from.kind === "float" ? DOUBLE : promotedType(from);
  return promoted === to ? Rank.promotion : Rank.conversion;
}

/** The rank of a conversion that calls no function. */
function rankStandard(value: TypedExpression, to: Type): number {
  const from = value.type.kind === "array" ? pointerInto(value, value.type.of) : value.type;
  if (sameType(from, to)) return Rank.exact;
  if (to.kind === "record") {
    const distance = distanceToBase(from, to);
    return distance > 0 ? Rank.conversion + distance * SLIGHTLY : Rank.none;
  }
  if (to.kind === "pointer") {
    if (isNull(value)) return Rank.conversion;
    if (from.kind === "pointer") return rankPointer(from, to, value.kind === "text");
    return isPlainInteger(from) ? Rank.permissive : Rank.none;
  }
  if (!isNumber(to)) return Rank.none;
  if (from.kind !== "pointer") return rankNumber(from, to);
  if (to === BOOL) return Rank.conversion + 0.5;
  return isPlainInteger(to) && !isNull(value) ? Rank.permissive : Rank.none;
}

interface Choice {
  method: FunctionSymbol;
  rank: number;
  isTied?: boolean;
}

function bestOf(choices: Choice[]): Choice | undefined {
  const [best, next] = choices
    .filter(({ rank }) => rank < Rank.none)
    .sort((a, b) => a.rank - b.rank);
  return next && next.rank === best.rank ? { ...best, isTied: true } : best;
}

/** The constructor that turns a value into an object without being asked. */
export function convertingConstructor(value: TypedExpression, to: RecordType): Choice | undefined {
  return bestOf(
    to.constructors
      .filter((made) => !made.isExplicit && made.defaults.length > 0 && requiredCount(made) <= 1)
      .map((method) => ({ method, rank: rankArgument(value, method.type.parameters[0], false) })),
  );
}

/** The `operator int()` or the like that turns an object into another type. */
export function conversionMethod(from: Type, to: Type, isAsked: boolean): Choice | undefined {
  if (from.kind !== "record") return undefined;
  const choices = from.conversions.flatMap((method) => {
    const { type } = method.type.returns;
    const isAllowed = !method.isExplicit || ((isAsked || from.fromHeader) && sameType(type, to));
    return isAllowed ? [{ method, rank: rankStandard({ kind: "previous", type }, to) }] : [];
  });
  return bestOf(choices) ?? (from.base ? conversionMethod(from.base, to, isAsked) : undefined);
}

function rankValue(value: TypedExpression, to: Type, mayCall: boolean): number {
  const standard = rankStandard(value, to);
  if (standard < Rank.none || !mayCall) return standard;
  const made = to.kind === "record" ? convertingConstructor(value, to) : undefined;
  const choice = made ?? conversionMethod(value.type, to, false);
  if (!choice) return Rank.none;
  if (choice.rank >= Rank.permissive) return Rank.permissiveCall;
  return Rank.userDefined + (made ? 0 : choice.rank * SLIGHTLY);
}

/** Whether a reference can stand for the value itself, with no copy between. */
export const bindsDirectly = (value: TypedExpression, to: Type): boolean =>
  (sameType(value.type, to) || distanceToBase(value.type, to) > 0) &&
  (isPlace(value) || !isScalar(to)) &&
  !(value.kind === "field" && value.field.bits);

export function rankArgument(value: Argument, parameter: Declared, mayCall = true): number {
  const { type, isConst, isReference } = parameter;
  if (value.kind === "list") {
    if (isScalar(type)) return value.items.length <= 1 ? Rank.conversion : Rank.none;
    return isReference && !isConst ? Rank.none : Rank.userDefined;
  }
  if (type === OBJECT_SPAN) return value.type.kind === "void" ? Rank.none : Rank.exact;
  if (!isReference) return rankValue(value, type, mayCall);
  if (!isConst && !isPlace(value) && isPlace(asPlace(value)))
    return rankArgument(asPlace(value), parameter);
  if (!bindsDirectly(value, type)) return isConst ? rankValue(value, type, mayCall) : Rank.none;
  const distance = distanceToBase(value.type, type);
  if (isVolatile(value) && !parameter.isVolatile) return Rank.permissive;
  let rank: number = distance > 0 ? Rank.conversion + distance * SLIGHTLY : Rank.exact;
  if (parameter.isVolatile && !isVolatile(value)) rank += SLIGHTLY / 4;
  if (isConst) return isReadonly(value) ? rank : rank + SLIGHTLY / 2;
  if (!isPlace(value)) return Rank.none;
  return isReadonly(value) ? Rank.permissive : rank;
}
