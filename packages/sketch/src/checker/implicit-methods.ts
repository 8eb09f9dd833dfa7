import { assign } from "@uno/sketch/checker/assignments";
import { type Context, enterFunction, fail, inScope } from "@uno/sketch/checker/context";
import { copyOf, defaultValue, initialise, omittedValue } from "@uno/sketch/checker/initialisers";
import {
  addressOf,
  assignment,
  block,
  callNode,
  constant,
  dereference,
  hiddenStatement,
  makeAt,
  storedField,
  variableNode,
} from "@uno/sketch/checker/nodes";
import { movePointer } from "@uno/sketch/checker/operators";
import { requiredCount } from "@uno/sketch/checker/ranking";
import { requireConstantsSet } from "@uno/sketch/checker/unset-constants";
import {
  type FunctionSymbol,
  newFunction,
  newVariable,
  type Variable,
} from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import {
  BYTE,
  type Declared,
  elementOf,
  type Field,
  isScalar,
  plain,
  pointerTo,
  type RecordType,
  type Type,
  UNSIGNED,
  VOID,
} from "@uno/sketch/semantics/types";
import { HEADER_LINE, type MemberInitialiser } from "@uno/sketch/syntax/tree";

// What the compiler writes for a class: making, copying, assigning and destroying its members.

export const selfVariable = (record: RecordType, isConst = false): Variable =>
  newVariable("this", HEADER_LINE, plain(pointerTo(record, isConst)));

const objectOf = (self: Variable): TypedExpression => dereference(variableNode(self));

const viewAs = (object: TypedExpression, type: Type): TypedExpression =>
  dereference(addressOf(object, type));

function synthesise(
  record: RecordType,
  parameters: Variable[],
  statements: TypedStatement[],
  returns: Declared = plain(VOID),
): FunctionSymbol {
  const type = {
    kind: "function",
    returns,
    parameters: parameters.slice(1),
    variadic: false,
  } as const;
  const body = { parameters, statement: block(statements) };
  const symbol = newFunction(record.name, type, record.members);
  return { ...symbol, owner: record, hasThis: true, body: () => body };
}

/** The place itself, or each element of an array, however many dimensions it has. */
function elementsOf(place: TypedExpression): TypedExpression[] {
  const { type } = place;
  if (type.kind !== "array") return [place];
  return Array.from({ length: type.length ?? 0 }, (_, i) =>
    elementsOf({ kind: "element", type: type.of, array: place, index: constant(UNSIGNED, i) }),
  ).flat();
}

const recordsIn = (record: RecordType): RecordType[] =>
  [
    record.base,
    ...record.fields.map((field) => (field.isReference ? null : elementOf(field.type))),
  ].filter((type) => type?.kind === "record");

const setUp = (place: TypedExpression, value: TypedExpression): TypedStatement =>
  hiddenStatement(
    isScalar(place.type) ? assignment(place, value) : makeAt(addressOf(place), value),
  );

function setMethodTable(self: TypedExpression, record: RecordType): TypedStatement[] {
  if (record.virtuals.length === 0) return [];
  const at = movePointer("+", addressOf(self, BYTE), constant(UNSIGNED, record.tableOffset));
  const slot = viewAs(dereference(at), UNSIGNED);
  return [setUp(slot, { kind: "methodTable", type: UNSIGNED, record })];
}

/** What runs before a constructor's body. */
export function initialiseMembers(
  c: Context,
  record: RecordType,
  selfPointer: Variable,
  listed: MemberInitialiser[],
): TypedStatement[] {
  const self = objectOf(selfPointer);
  const given = (name: string) => listed.find((entry) => entry.name === name)?.initialiser ?? null;
  for (const { name } of listed) {
    const isKnown = [record, record.base, ...record.fields].some((part) => part?.name === name);
    if (!isKnown) fail(c, "unknownMember", { name, owner: record.name });
  }
  const delegated = given(record.name) && initialise(c, plain(record), given(record.name));
  if (delegated) return [setUp(self, delegated)];

  const base = record.base && initialise(c, plain(record.base), given(record.base.name));
  const valueFor = (field: Field) => {
    if (given(field.name)) return initialise(c, field, given(field.name));
    if (record.isUnion && !field.initialiser) return null;
    return inScope(c, record.members, () => initialise(c, field, field.initialiser));
  };
  return [
    ...(base ? [setUp(viewAs(self, base.type), base)] : []),
    ...setMethodTable(self, record),
    ...record.fields.flatMap((field) => {
      const value = valueFor(field);
      return value ? [setUp(storedField(self, field), value)] : [];
    }),
  ];
}

function cached(
  record: RecordType,
  role: keyof RecordType["implicit"],
  make: () => FunctionSymbol | null,
): FunctionSymbol | null {
  if (record.implicit[role] === undefined) record.implicit[role] = make();
  return record.implicit[role];
}

export const implicitConstructor = (c: Context, record: RecordType): FunctionSymbol | null =>
  cached(record, "create", () => {
    requireConstantsSet(c, record);
    const self = selfVariable(record);
    const symbol = synthesise(record, [self], []);
    const inside = enterFunction(symbol, self);
    const statements = initialiseMembers(
      { ...c, scope: record.members, function: inside },
      record,
      self,
      [],
    );
    return statements.length > 0 ? synthesise(record, [self], statements) : null;
  });

export function copyConstructorOf(
  record: RecordType,
  fromVolatile = false,
): FunctionSymbol | undefined {
  const copiers = record.constructors.filter(
    (made) => requiredCount(made) === 1 && made.type.parameters[0].type === record,
  );
  return (
    copiers.find(({ type }) => Boolean(type.parameters[0].isVolatile) === fromVolatile) ??
    copiers[0]
  );
}

/** Pairs each member of one object with that of another. Plain arrays stay whole. */
function pairMembers(
  record: RecordType,
  [to, from]: TypedExpression[],
  visit: (to: TypedExpression, from: TypedExpression) => TypedStatement,
): TypedStatement[] {
  const pairs = record.fields.map((field) => [storedField(to, field), storedField(from, field)]);
  if (record.base) pairs.unshift([viewAs(to, record.base), viewAs(from, record.base)]);
  return pairs.flatMap(([target, source]) => {
    if (elementOf(target.type).kind !== "record") return [setUp(target, source)];
    const sources = elementsOf(source);
    return elementsOf(target).map((element, i) => visit(element, sources[i]));
  });
}

const selfAndOther = (record: RecordType): Variable[] => [
  selfVariable(record),
  selfVariable(record, true),
];

/** Null where copying the bytes is enough. */
export const implicitCopy = (c: Context, record: RecordType): FunctionSymbol | null =>
  cached(record, "copy", () => {
    const needsMore = (part: RecordType) => copyConstructorOf(part) ?? implicitCopy(c, part);
    if (record.virtuals.length === 0 && !recordsIn(record).some(needsMore)) return null;
    const parameters = selfAndOther(record);
    const objects = parameters.map(objectOf);
    const copies = pairMembers(record, objects, (to, from) =>
      setUp(to, copyOf(c, from, to.type as RecordType)),
    );
    return synthesise(record, parameters, [...copies, ...setMethodTable(objects[0], record)]);
  });

/** Null where copying the bytes is enough. It returns the object's address. */
export const implicitAssignment = (c: Context, record: RecordType): FunctionSymbol | null =>
  cached(record, "assign", () => {
    const needsMore = (part: RecordType) =>
      part.members.names.has("operator=") || implicitAssignment(c, part);
    if (record.virtuals.length === 0 && !recordsIn(record).some(needsMore)) return null;
    const parameters = selfAndOther(record);
    const statements = pairMembers(record, parameters.map(objectOf), (to, from) =>
      hiddenStatement(assign(c, to, from)),
    );
    const value = variableNode(parameters[0]);
    statements.push({ kind: "return", line: HEADER_LINE, value });
    return synthesise(record, parameters, statements, plain(value.type));
  });

/** Runs the class's own destructor, and then those of its members, last first. */
export function completeDestructor(
  record: RecordType,
  own: FunctionSymbol | null,
): FunctionSymbol | null {
  if (!recordsIn(record).some((part) => part.destructor)) return own;
  const selfPointer = selfVariable(record);
  const self = objectOf(selfPointer);
  const parts = [
    ...(record.base ? [viewAs(self, record.base)] : []),
    ...record.fields
      .filter((field) => elementOf(field.type).kind === "record")
      .flatMap((field) => elementsOf(storedField(self, field))),
  ];
  const calls = parts.reverse().flatMap((part) => {
    const destructor = part.type.kind === "record" && part.type.destructor;
    return destructor ? [callNode(destructor, [addressOf(part)])] : [];
  });
  if (own) calls.unshift(callNode(own, [variableNode(selfPointer)]));
  return synthesise(record, [selfPointer], calls.map(hiddenStatement));
}

/** A function that makes an object at an address, for `new T[count]`, with or without `{}`. */
export const maker = (c: Context, record: RecordType, hasBraces: boolean): FunctionSymbol | null =>
  cached(record, hasBraces ? "makeFromBraces" : "make", () => {
    const self = selfVariable(record);
    const value = hasBraces ? omittedValue(c, record) : defaultValue(c, record);
    return value && synthesise(record, [self], [setUp(objectOf(self), value)]);
  });

/** A function that destroys the object at an address, whatever its class, for `delete`. */
export const destroyer = (record: RecordType): FunctionSymbol | null =>
  cached(record, "destroy", () => {
    const { destructor } = record;
    if (!destructor || destructor.slot < 0) return destructor;
    const self = selfVariable(record);
    const call = callNode(destructor, [variableNode(self)], true);
    return synthesise(record, [self], [hiddenStatement(call)]);
  });
