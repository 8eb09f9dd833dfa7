import { type Context, fail, warn } from "@uno/sketch/checker/context";
import { construct, copyOf, initialiseFromList } from "@uno/sketch/checker/initialisers";
import { requireAccess } from "@uno/sketch/checker/names";
import {
  addressOf,
  arithmetic,
  asPlace,
  constant,
  convertTo,
  decay,
  dereference,
  isReadonly,
  isVolatile,
  materialise,
  readOut,
  rootVariable,
  temporary,
} from "@uno/sketch/checker/nodes";
import { callFunction, constructWith } from "@uno/sketch/checker/overloads";
import {
  type Argument,
  bindsDirectly,
  conversionMethod,
  convertingConstructor,
  isPlainInteger,
  isScopedEnum,
  promotedType,
  Rank,
  rankArgument,
} from "@uno/sketch/checker/ranking";
import { isPlace, type TypedExpression } from "@uno/sketch/semantics/typed-tree";
import {
  BOOL,
  CHAR,
  type Declared,
  distanceToBase,
  INT,
  isNumber,
  isScalar,
  OBJECT_SPAN,
  plain,
  pointerTo,
  sizeOf,
  type Type,
  typeName,
  VOID,
} from "@uno/sketch/semantics/types";

const FLASH_TEXT = "F(…)";

const isText = (type: Type): boolean =>
  (type.kind === "pointer" && type.to === CHAR) ||
  (type.kind === "array" && type.of === CHAR) ||
  (type.kind === "record" && /^String(?:SumHelper)?$/.test(type.name));

/** The name of a value's type, in which all kinds of text are alike to a learner. */
export const describeType = (type: Type): string =>
  typeName(type)
    .replace("StringSumHelper", "String")
    .replace("const __FlashStringHelper*", FLASH_TEXT);

export function requireValue(c: Context, value: TypedExpression): void {
  if (value.type.kind !== "void") return;
  if (value.kind === "call") fail(c, "noResult", { name: value.target.name });
  fail(c, "noValue");
}

export function failConversion(c: Context, value: TypedExpression, to: Type): never {
  requireValue(c, value);
  const values = { from: describeType(value.type), to: describeType(to) };
  if (isText(value.type) && isNumber(to)) fail(c, "textAsNumber", values);
  if (isText(to) && isNumber(value.type)) fail(c, "numberAsText", values);
  if (isText(to) && value.type.kind === "record" && isText(value.type)) fail(c, "stringAsChars");
  if (values.from === FLASH_TEXT && typeName(to) === "StringSumHelper") fail(c, "addingTexts");
  return fail(c, "wrongType", values);
}

/** The conversion that happens without being asked for. Its result can fill a variable of that type. */
export function convert(c: Context, value: Argument, to: Type): TypedExpression {
  if (value.kind === "list") return initialiseFromList(c, to, value, true);
  if (value.type === to && isScalar(to)) return value;
  const rank = rankArgument(value, plain(to));
  if (rank === Rank.none) failConversion(c, value, to);
  if (rank === Rank.permissive && !c.unit.isHeader) warnOfAddress(c, value, to);
  if (value.type.kind === "pointer" && to.kind === "pointer")
    requireOpenBase(c, value.type.to, to.to);
  if (to.kind === "record") {
    requireOpenBase(c, value.type, to);
    if (distanceToBase(value.type, to) >= 0) return copyOf(c, value, to);
    const made = convertingConstructor(value, to);
    if (made?.isTied) failConversion(c, value, to);
    if (made) return constructWith(c, made.method, [value]);
  }
  const converted = callConversion(c, value, to, false);
  return to.kind === "record" ? copyOf(c, converted, to) : convertTo(decay(converted), to);
}

export function requireOpenBase(c: Context, from: Type, to: Type): void {
  if (from.kind !== "record" || !from.base || distanceToBase(from, to) <= 0) return;
  requireAccess(c, { name: from.base.name, owner: from, access: from.baseAccess }, "privateBase");
}

/** -fpermissive takes a number for an address and the reverse. Only a call's result may be meant so. */
function warnOfAddress(c: Context, value: TypedExpression, to: Type): void {
  const { kind } = value.type;
  if (value.kind === "call" || value.kind === "convert") return;
  if (kind === "integer" && to.kind === "pointer")
    warn(c, isText(to) ? "numberAsText" : "numberAsAddress");
  if (kind !== "integer" && to.kind === "integer") warn(c, "addressAsNumber");
}

function callConversion(
  c: Context,
  value: TypedExpression,
  to: Type,
  isAsked: boolean,
): TypedExpression {
  const choice = conversionMethod(value.type, to, isAsked);
  return choice ? callFunction(c, choice.method, value, []) : value;
}

/** The copy constructor and the `=` that the compiler writes take no volatile object. */
export function requireCopyable(c: Context, object: TypedExpression): void {
  if (isVolatile(object)) fail(c, "copyingVolatile", { type: describeType(object.type) });
}

/** The address that a reference holds. */
function bindReference(c: Context, value: Argument, to: Declared): TypedExpression {
  if (value.kind !== "list") {
    requireOpenBase(c, value.type, to.type);
    const isInlined = value.constant !== undefined && value.kind === "variable" && to.isConst;
    const place = to.isConst ? value : asPlace(value);
    if (!to.isConst && isReadonly(place)) {
      const name = rootVariable(place)?.name;
      if (name) fail(c, "assigningConstant", { name });
      fail(c, "referenceDropsConst");
    }
    if (!isInlined && bindsDirectly(place, to.type)) {
      if (isVolatile(place) && !to.isVolatile) fail(c, "referenceDropsVolatile");
      return addressOf(materialise(place), to.type);
    }
    if (!to.isConst) fail(c, "referenceNeedsVariable", { type: describeType(to.type) });
  }
  return addressOf(temporary(convert(c, value, to.type)));
}

/** The value that initialises a variable or a field. */
export const convertFor = (c: Context, value: Argument, to: Declared): TypedExpression =>
  to.isReference ? bindReference(c, value, to) : convert(c, value, to.type);

/** An argument or a result. There gcc lets a number pass for a String, though no text comes of it. */
export function handOver(c: Context, value: Argument, to: Declared): TypedExpression {
  const isMistaken =
    value.kind !== "list" &&
    isPlainInteger(value.type) &&
    to.type.kind === "record" &&
    to.type.name === "String";
  if (!isMistaken) return convertFor(c, value, to);
  warn(c, "numberAsText");
  return convertFor(c, convertTo(value, pointerTo(CHAR, true)), to);
}

export function passArgument(c: Context, value: Argument, to: Declared): TypedExpression {
  if (to.type === OBJECT_SPAN && value.kind !== "list") {
    const address = convertTo(addressOf(materialise(value)), OBJECT_SPAN);
    return arithmetic("|", address, constant(OBJECT_SPAN, sizeOf(value.type) * 0x10000));
  }
  const converted = handOver(c, value, to);
  return converted.type.kind === "record" ? addressOf(temporary(converted)) : converted;
}

/** A number or a pointer where the value can be one, as the built-in operators want it. */
export function asOperand(c: Context, value: TypedExpression): TypedExpression {
  requireValue(c, value);
  if (value.type.kind !== "record") return decay(value);
  const only = value.type.conversions.find((method) => !method.isExplicit);
  return only ? callFunction(c, only, value, []) : callConversion(c, value, INT, false);
}

export function promote(value: TypedExpression): TypedExpression {
  if (value.type.kind !== "integer") return value;
  const isNarrow = value.kind === "field" && value.field.bits && value.field.bits.width < 16;
  return convertTo(value, isNarrow ? INT : promotedType(value.type));
}

export function asCondition(c: Context, value: TypedExpression): TypedExpression {
  const tested = decay(callConversion(c, value, BOOL, true));
  if (!isScalar(tested.type) || isScopedEnum(tested.type)) failConversion(c, value, BOOL);
  return convertTo(tested, BOOL);
}

export function cast(c: Context, value: TypedExpression, to: Declared): TypedExpression {
  const { type } = to;
  if (type.kind === "void") return { kind: "convert", type: VOID, operand: value };
  requireValue(c, value);
  if (to.isReference && isPlace(value)) {
    return dereference(convertTo(addressOf(value), pointerTo(type, to.isConst, to.isVolatile)));
  }
  if (type.kind === "record") return construct(c, type, [value]);
  const operand = decay(callConversion(c, value, type, true));
  const kinds = [operand.type.kind, type.kind];
  const isPossible =
    isScalar(type) &&
    isScalar(operand.type) &&
    !(kinds.includes("float") && kinds.includes("pointer"));
  if (!isPossible) failConversion(c, value, type);
  return readOut(convertTo(operand, type));
}
