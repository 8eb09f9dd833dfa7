import { attempt, type Context, fail, inScope, unsupported } from "@uno/sketch/checker/context";
import { checkDeclaration } from "@uno/sketch/checker/declarations";
import { defineBody } from "@uno/sketch/checker/function-bodies";
import {
  announceFunction,
  declareMethod,
  hasSameSignature,
  showInherited,
} from "@uno/sketch/checker/functions";
import { completeDestructor } from "@uno/sketch/checker/implicit-methods";
import { inheritConstructors } from "@uno/sketch/checker/inherited-constructors";
import { requireConcrete } from "@uno/sketch/checker/initialisers";
import { declare, findClash, findType } from "@uno/sketch/checker/names";
import { constantInteger, requireComplete, resolveType } from "@uno/sketch/checker/type-nodes";
import { FLASH_SIZE } from "@uno/sketch/machine/layout";
import { type FunctionSymbol, newScope } from "@uno/sketch/semantics/symbols";
import {
  distanceToBase,
  type Field,
  plain,
  type RecordType,
  sameType,
  sizeOf,
  storedType,
  typeName,
} from "@uno/sketch/semantics/types";
import type {
  Access,
  Declaration,
  FunctionDeclaration,
  RecordDeclaration,
  VariableDeclaration,
} from "@uno/sketch/syntax/tree";

/** A class while its members are laid out. The AVR needs no padding. */
interface Layout {
  record: RecordType;
  usedBits: number;
  ownDestructor: FunctionSymbol | null;
}

function announceRecord(c: Context, node: RecordDeclaration): RecordType {
  const earlier = findClash(c, node.name);
  const announced = earlier?.kind === "type" ? earlier.declared.type : null;
  if (announced?.kind === "record" && !node.members) return announced;
  if (announced?.kind === "record" && !announced.isComplete) {
    if (announced.fromHeader === c.unit.isHeader) return announced;
  }
  const record: RecordType = {
    kind: "record",
    name: node.name,
    isUnion: node.keyword === "union",
    isComplete: false,
    fromHeader: c.unit.isHeader,
    size: 0,
    base: null,
    baseAccess: "public",
    fields: [],
    members: newScope(c.scope),
    friends: [],
    constructors: [],
    conversions: [],
    destructor: null,
    virtuals: [],
    tableOffset: -1,
    implicit: {},
  };
  record.members.record = record;
  declare(c, node.name, { kind: "type", declared: plain(record) });
  return record;
}

export function checkRecord(c: Context, node: RecordDeclaration): RecordType {
  const record = announceRecord(c, node);
  if (!node.members) return record;
  record.friends.push(...node.friends);
  attempt(c, node.line, () => inherit(c, record, node));
  const isEmpty = (part: RecordType | null): boolean =>
    !part || (part.fields.length === 0 && isEmpty(part.base));
  const baseSize = isEmpty(record.base) && record.tableOffset < 0 ? 0 : (record.base?.size ?? 0);
  const layout: Layout = { record, usedBits: baseSize * 8, ownDestructor: null };
  const isVirtual = ({ declaration }: { declaration: Declaration }) =>
    declaration.kind === "function" && declaration.isVirtual;
  if (record.tableOffset < 0 && node.members.some(isVirtual)) {
    record.tableOffset = baseSize;
    layout.usedBits += 16;
  }
  inScope(c, record.members, () => {
    for (const { access, declaration } of node.members ?? []) {
      attempt(c, declaration.line, () => checkMember(c, layout, declaration, access));
    }
  });
  record.size = Math.max(1, Math.ceil(layout.usedBits / 8));
  if (record.size > FLASH_SIZE) fail(c, "arrayTooBig", { bytes: record.size });
  record.isComplete = true;
  addDestructor(layout);

  if (!c.scope.record) {
    const waiting = c.unit.waitingBodies.splice(0);
    if (!c.unit.isHeader) for (const symbol of waiting) symbol.body?.();
  }
  return record;
}

function inherit(c: Context, record: RecordType, { bases }: RecordDeclaration): void {
  if (bases.length === 0) return;
  if (bases.length > 1) fail(c, "multipleBases");
  const { type } = findType(c, bases[0].path);
  if (type.kind !== "record") fail(c, "hasNoMembers", { name: bases[0].path.join("::") });
  requireComplete(c, type);
  record.base = type;
  record.baseAccess = bases[0].access;
  record.virtuals = [...type.virtuals];
  record.tableOffset = type.tableOffset;
}

function checkMember(c: Context, layout: Layout, node: Declaration, access: Access): void {
  if (node.kind === "function") {
    checkMethod(c, layout, node, access);
  } else if (node.kind === "variable" && node.storage !== "static") {
    checkField(c, layout, node, access);
  } else if (node.kind === "using" && node.member) {
    const namesConstructors = [node.scope.at(-1), layout.record.base?.name].includes(node.member);
    if (namesConstructors) inheritConstructors(c, layout.record, node.scope);
    else showInherited(c, layout.record, node.scope, node.member);
  } else if (node.kind === "record" && node.isInline) {
    const inner = checkRecord(c, node);
    const start = reserve(layout, inner.size * 8, true) / 8;
    inner.fields.forEach((field, i) => {
      const member = { ...field, offset: start + field.offset, owner: layout.record, access };
      declare(c, member.name, member);
      if (i === 0 || !inner.isUnion) layout.record.fields.push(member);
    });
  } else {
    checkDeclaration(c, node);
  }
}

/** Returns the first of the bits. */
function reserve(layout: Layout, bits: number, isWhole: boolean): number {
  const next = isWhole ? Math.ceil(layout.usedBits / 8) * 8 : layout.usedBits;
  const start = layout.record.isUnion ? 0 : next;
  layout.usedBits = Math.max(layout.usedBits, start + bits);
  return start;
}

function checkField(c: Context, layout: Layout, node: VariableDeclaration, access: Access): void {
  const { name, line, initialiser } = node;
  c.scope.names.set(name, c.scope.names.get(name) ?? { kind: "broken" });
  const declared = resolveType(c, node.type);
  const stored = storedType(declared);
  if (stored.kind !== "array" || initialiser) requireComplete(c, stored);
  requireConcrete(c, stored);
  const width = node.bitWidth && constantInteger(c, node.bitWidth, "notConstant");
  const start = reserve(layout, width ?? sizeOf(stored) * 8, !width);
  const bits = width === null ? null : { shift: start % 8, width };
  if (bits && (stored.kind !== "integer" || stored.size > 4 || bits.shift + bits.width > 32)) {
    unsupported(c, `${name} : ${width}`);
  }
  const field: Field = {
    ...declared,
    kind: "field",
    name,
    line,
    offset: start >> 3,
    bits,
    owner: layout.record,
    access,
    initialiser,
  };
  declare(c, name, field);
  layout.record.fields.push(field);
}

function checkMethod(c: Context, layout: Layout, node: FunctionDeclaration, access: Access): void {
  const { record } = layout;
  if (node.isFriend) {
    record.friends.push(node.name);
    const symbol = announceFriend(c, node);
    if (!node.body) return;
    defineBody(c, symbol, node);
    c.unit.waitingBodies.push(symbol);
    return;
  }
  // A defaulted copy constructor or `=` is the one that the class has without it.
  if (node.isDefaulted && node.type.parameters.length > 0) return;
  const symbol = declareMethod(c, node, record, access);
  if (node.role === "destructor") {
    layout.ownDestructor = symbol;
  } else if (symbol.hasThis && node.role !== "constructor") {
    const overridden = record.virtuals.findIndex((other) => hasSameSignature(other, symbol));
    if (overridden >= 0) requireSameResult(c, symbol, record.virtuals[overridden]);
    else if (node.isOverride) fail(c, "overridesNothing", { name: node.name });
    takeSlot(record, symbol, overridden, node.isVirtual);
  }
}

/** An override may only narrow a pointer or reference to a derived class. */
function requireSameResult(c: Context, own: FunctionSymbol, { name, type }: FunctionSymbol): void {
  const [given, wanted] = [storedType(own.type.returns), storedType(type.returns)];
  const isNarrowed =
    given.kind === "pointer" &&
    wanted.kind === "pointer" &&
    distanceToBase(given.to, wanted.to) >= 0;
  if (!isNarrowed && !sameType(given, wanted))
    fail(c, "overrideResultDiffers", { name, type: typeName(type.returns.type) });
}

/** A friend belongs to the file, but may name the class's own types. */
function announceFriend(c: Context, node: FunctionDeclaration): FunctionSymbol {
  const scope = { names: c.unit.scope.names, parent: c.scope, record: null };
  return inScope(c, scope, () => {
    const outer = inScope(c, c.unit.scope, () => findClash(c, node.name));
    if (outer) scope.names.set(node.name, outer);
    return announceFunction(c, node);
  });
}

function takeSlot(
  record: RecordType,
  symbol: FunctionSymbol,
  overridden: number,
  isVirtual: boolean,
): void {
  if (overridden < 0 && !isVirtual) return;
  symbol.slot = overridden < 0 ? record.virtuals.length : overridden;
  record.virtuals[symbol.slot] = symbol;
}

function addDestructor({ record, ownDestructor }: Layout): void {
  record.destructor = completeDestructor(record, ownDestructor);
  if (!record.destructor) return;
  const isVirtual = ownDestructor?.source?.isVirtual ?? false;
  takeSlot(record, record.destructor, record.base?.destructor?.slot ?? -1, isVirtual);
}
