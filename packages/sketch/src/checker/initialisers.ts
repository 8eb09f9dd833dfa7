import { type Context, fail } from "@uno/sketch/checker/context";
import {
  cast,
  convert,
  convertFor,
  describeType,
  failConversion,
  requireCopyable,
} from "@uno/sketch/checker/conversions";
import { checkArgument } from "@uno/sketch/checker/expressions";
import {
  copyConstructorOf,
  implicitConstructor,
  implicitCopy,
} from "@uno/sketch/checker/implicit-methods";
import {
  addressOf,
  constant,
  dereference,
  isVolatile,
  materialise,
  readOut,
} from "@uno/sketch/checker/nodes";
import { constructWith, resolveOverload } from "@uno/sketch/checker/overloads";
import { type Argument, Rank, rankArgument } from "@uno/sketch/checker/ranking";
import { requireComplete } from "@uno/sketch/checker/type-nodes";
import { failUnknownMember } from "@uno/sketch/checker/unknown-names";
import { wrap } from "@uno/sketch/semantics/arithmetic";
import {
  isPlace,
  type Part,
  type TypedExpression,
  type TypedOf,
} from "@uno/sketch/semantics/typed-tree";
import {
  type ArrayType,
  type Declared,
  distanceToBase,
  elementOf,
  type IntegerType,
  isScalar,
  plain,
  type RecordType,
  sameType,
  sizeOf,
  type Type,
} from "@uno/sketch/semantics/types";
import type { ExpressionOf, Initialiser } from "@uno/sketch/syntax/tree";

/** The items of a list that are not yet used. An inner array may take several, without braces. */
interface Items {
  values: Argument[];
  names: (string | null)[] | null;
  next: number;
  isConverted: boolean;
}

const isAggregate = (type: Type): type is ArrayType | RecordType =>
  type.kind === "array" ||
  (type.kind === "record" &&
    type.constructors.every(({ generated }) => generated === "implicit") &&
    type.base === null &&
    type.virtuals.length === 0 &&
    type.fields.every((field) => field.access === "public" && field.initialiser === null));

const hasOwnConstructor = ({ constructors }: RecordType): boolean =>
  constructors.some(({ generated }) => generated !== "inherited");

const isCharacters = (type: Type): type is ArrayType & { of: IntegerType } =>
  type.kind === "array" && type.of.kind === "integer" && type.of.name.endsWith("char");

export function requireConcrete(c: Context, type: Type): void {
  const element = elementOf(type);
  const missing = element.kind === "record" && element.virtuals.find(({ isPure }) => isPure);
  if (missing) fail(c, "abstractClass", { type: describeType(element), name: missing.name });
}

/** The first value of a variable or field. Null where it gets none. */
export function initialise(
  c: Context,
  declared: Declared,
  initialiser: Initialiser | null,
): TypedExpression | null {
  const { type, isReference } = declared;
  if (!initialiser) return isReference ? fail(c, "referenceUnbound") : defaultValue(c, type);
  if (initialiser.kind === "value")
    return fromValue(c, declared, checkArgument(c, initialiser.value));
  const args = initialiser.args.map((arg) => checkArgument(c, arg));
  if (args.length === 0) return zeroValue(c, type);
  if (type.kind === "record" && !isReference) return construct(c, type, args);
  if (args.length > 1) fail(c, "tooManyValues", { room: 1 });
  const [only] = args;
  const isObject = only.kind !== "list" && only.type.kind === "record" && !isReference;
  return isObject ? cast(c, only, declared) : fromValue(c, declared, only);
}

function fromValue(
  c: Context,
  declared: Declared,
  value: Argument,
  isConverted = false,
): TypedExpression {
  const { type, isReference } = declared;
  if (isReference && value.kind === "list" && value.items.length === 1) {
    return convertFor(c, checkArgument(c, value.items[0]), declared);
  }
  if (isReference) return convertFor(c, value, declared);
  if (value.kind === "list") return initialiseFromList(c, type, value, isConverted);
  if (type.kind !== "array") return convert(c, value, type);
  if (value.kind !== "text" || !isCharacters(type)) fail(c, "arrayNeedsList");
  if (isConverted) fail(c, "textInList");
  const length = type.length ?? value.bytes.length + 1;
  // -fpermissive lets a text through that is too long, and cuts it off.
  const parts = value.bytes
    .slice(0, length)
    .map((byte, offset) => ({ offset, value: constant(type.of, wrap(byte, type.of)) }));
  return { kind: "aggregate", type: { ...type, length }, parts, clear: true };
}

/** What an object gets when nothing is given. */
export function defaultValue(c: Context, type: Type): TypedExpression | null {
  if (type.kind === "array") {
    const parts = repeat(defaultValue(c, type.of), 0, type.length ?? 0);
    return parts.length > 0 ? { kind: "aggregate", type, parts, clear: false } : null;
  }
  if (type.kind !== "record") return null;
  if (hasOwnConstructor(type)) return construct(c, type, []);
  const target = implicitConstructor(c, type);
  return target && { kind: "construct", type, target, args: [], clear: false };
}

/** What `T()` gives: as by default, but zero where that leaves anything unset. */
export function zeroValue(c: Context, type: Type): TypedExpression {
  if (isScalar(type)) return constant(type, 0);
  const value = defaultValue(c, type);
  if (value?.kind === "construct" || value?.kind === "aggregate") return { ...value, clear: true };
  return { kind: "aggregate", type, parts: [], clear: true };
}

/** What a list gives to a part that it leaves out. Null where zero is all. */
export function omittedValue(c: Context, type: Type): TypedExpression | null {
  if (!isAggregate(type)) return defaultValue(c, type);
  const parts = omittedParts(c, type);
  return parts.length > 0 ? { kind: "aggregate", type, parts, clear: false } : null;
}

/** An aggregate needs no constructor, so a const field of it becomes zero. */
const omittedParts = (c: Context, type: ArrayType | RecordType): Part[] =>
  type.kind === "array"
    ? repeat(omittedValue(c, type.of), 0, type.length ?? 0)
    : fillRecord(c, type, { values: [], names: null, next: 0, isConverted: false }).parts;

const repeat = (value: TypedExpression | null, from: number, to: number): Part[] =>
  value
    ? Array.from({ length: to - from }, (_, i) => ({
        offset: (from + i) * sizeOf(value.type),
        value,
      }))
    : [];

export function construct(c: Context, record: RecordType, args: Argument[]): TypedExpression {
  requireComplete(c, record);
  const [only] = args;
  const isSingle = args.length === 1;
  if (isSingle && only.kind !== "list" && distanceToBase(only.type, record) >= 0) {
    return copyOf(c, only, record);
  }
  if (args.length === 0 && !hasOwnConstructor(record)) return zeroValue(c, record);
  if (record.constructors.length > 0) {
    return constructWith(c, resolveOverload(c, record.constructors, null, args), args);
  }
  if (isSingle && only.kind === "list") return initialiseFromList(c, record, only, true);
  return fail(c, "noConstructor", { type: record.name });
}

/** A new object from one of the same class, or of a class derived from it. */
export function copyOf(c: Context, value: TypedExpression, record: RecordType): TypedExpression {
  const isFresh = !isPlace(value) && value.kind !== "assign";
  if (isFresh && value.type === record) return value;
  const own = copyConstructorOf(record, isVolatile(value));
  if (!own?.type.parameters[0].isVolatile) requireCopyable(c, value);
  if (own) return constructWith(c, own, [materialise(value)]);
  const source = addressOf(materialise(value), record);
  const target = implicitCopy(c, record);
  if (!target) return dereference(source);
  return { kind: "construct", type: record, target, args: [source], clear: false };
}

/**
 * A list that is assigned, passed or returned `isConverted`. gcc 5 then takes no text for a char
 * array and nothing that needs -fpermissive, unlike in a variable's first value.
 */
export function initialiseFromList(
  c: Context,
  type: Type,
  list: ExpressionOf<"list">,
  isConverted = false,
): TypedExpression {
  const values = list.items.map((item) => checkArgument(c, item));
  const [first] = values;
  if (!first && !isAggregate(type)) return zeroValue(c, type);
  if (values.length === 1 && first.kind !== "list" && fillsAlone(type, first)) {
    return fromValue(c, plain(type), first, isConverted);
  }
  if (first?.kind === "text" && isCharacters(type)) fail(c, "textsInCharArray");
  if (type.kind === "record" && !isAggregate(type as Type)) return construct(c, type, values);
  if (!isAggregate(type)) {
    if (values.length > 1) fail(c, "tooManyValues", { room: 1 });
    return readOut(convert(c, first, type));
  }
  const items: Items = { values, names: list.fields, next: 0, isConverted };
  const value = fillAggregate(c, type, items);
  if (items.next < values.length) fail(c, "tooManyValues", { room: items.next });
  return value;
}

const fillsAlone = (type: Type, value: TypedExpression): boolean =>
  distanceToBase(value.type, type) >= 0 || (value.kind === "text" && isCharacters(type));

function takeItem(c: Context, declared: Declared, items: Items): TypedExpression {
  const value = items.values[items.next];
  const { type, isReference } = declared;
  const isOpen = value.kind !== "list" && !isReference && !fillsAlone(type, value);
  if (isOpen && isAggregate(type)) {
    if (sameType(value.type, type)) fail(c, "assigningArray");
    const before = items.next;
    const filled = fillAggregate(c, type, { ...items, names: null }, items);
    if (items.next === before) fail(c, "tooManyValues", { room: 0 });
    return filled;
  }
  items.next++;
  if (items.isConverted && isOpen && rankArgument(value, declared) >= Rank.permissive)
    failConversion(c, value, type);
  return fromValue(c, declared, value, items.isConverted);
}

/** After `.name =`, gcc 5 takes only a text that fills its array exactly. */
const isRefusedByName = (type: Type, value: Argument): boolean =>
  isCharacters(type) &&
  (value.kind === "list"
    ? value.items[0]?.kind === "string"
    : value.kind === "text" && value.bytes.length + 1 !== type.length);

function fillAggregate(
  c: Context,
  type: ArrayType | RecordType,
  items: Items,
  outer: Items = items,
): TypedExpression {
  const value = type.kind === "array" ? fillArray(c, type, items) : fillRecord(c, type, items);
  outer.next = items.next;
  return value;
}

function fillArray(c: Context, type: ArrayType, items: Items): TypedExpression {
  const parts: Part[] = [];
  while (items.next < items.values.length && parts.length !== type.length) {
    const offset = parts.length * sizeOf(type.of);
    parts.push({ offset, value: takeItem(c, plain(type.of), items) });
  }
  const length = type.length ?? parts.length;
  const rest = parts.length < length ? repeat(omittedValue(c, type.of), parts.length, length) : [];
  return { kind: "aggregate", type: { ...type, length }, parts: [...parts, ...rest], clear: true };
}

function fillRecord(c: Context, record: RecordType, items: Items): TypedOf<"aggregate"> {
  requireComplete(c, record);
  const parts: Part[] = [];
  for (const field of record.fields) {
    const isGiven = items.next < items.values.length;
    const name = isGiven ? items.names?.[items.next] : null;
    if (name && name !== field.name) {
      if (!record.members.names.has(name)) failUnknownMember(c, record, name);
      if (record.isUnion) continue;
      fail(c, "fieldOrder", { name, expected: field.name });
    }
    if (name && isRefusedByName(field.type, items.values[items.next]))
      fail(c, "textAfterFieldName", { name });
    if (!isGiven && field.isReference) fail(c, "referenceUnbound");
    const value = isGiven ? takeItem(c, field, items) : omittedValue(c, field.type);
    if (value) parts.push({ offset: field.offset, value, bits: field.bits });
    if (record.isUnion) break;
  }
  return { kind: "aggregate", type: record, parts, clear: true };
}
