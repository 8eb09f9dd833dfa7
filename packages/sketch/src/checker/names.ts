import { CheckError, type Context, fail } from "@uno/sketch/checker/context";
import {
  failMissingMember,
  failUnknownMember,
  failUnknownName,
  REGISTER_NAME,
} from "@uno/sketch/checker/unknown-names";
import type { Entity, Scope } from "@uno/sketch/semantics/symbols";
import {
  type Declared,
  distanceToBase,
  type RecordType,
  sameType,
} from "@uno/sketch/semantics/types";
import { type Access, HEADER_LINE, type Path } from "@uno/sketch/syntax/tree";

/** Functions of the real core and C library that the runtime lacks. No global can have their names. */
const REAL_FUNCTIONS = new Set(
  "abort bsearch frexp getenv main printf puts round scanf system".split(" "),
);

/** A variable may share its name with a class, which then stays known under this key. */
const hiddenTypeKey = (name: string): string => `type ${name}`;

/** Among a class's members, its base classes count too. */
export function findIn(scope: Scope, name: string): Entity | undefined {
  const entity = scope.names.get(name);
  return entity ?? (scope.record?.base ? findIn(scope.record.base.members, name) : undefined);
}

export function find(from: Scope, name: string): Entity | undefined {
  for (let scope: Scope | null = from; scope; scope = scope.parent) {
    const entity = findIn(scope, name);
    if (entity) return entity;
  }
}

function findTypeIn(scope: Scope, name: string): Entity | undefined {
  const entity = findIn(scope, name);
  const isType = entity?.kind === "type" || entity?.kind === "broken";
  return isType ? entity : scope.names.get(hiddenTypeKey(name));
}

export function findType(c: Context, path: Path): Declared {
  const name = path[path.length - 1];
  let entity: Entity | undefined;
  const qualified = path.length > 1 ? scopeOf(c, path.slice(0, -1)) : null;
  if (qualified?.record) entity = findTypeIn(qualified, name);
  for (let scope = qualified ?? (c.scope as Scope | null); scope && !entity; scope = scope.parent) {
    entity = findTypeIn(scope, name);
  }
  if (entity?.kind === "type") return entity.declared;
  if (entity) throw new CheckError(null);
  if (qualified?.record) return failUnknownMember(c, qualified.record, name);
  const line = c.unit.globalNames.get(name);
  return line ? fail(c, "typeDeclaredLater", { name, line }) : failUnknownName(c, name, false);
}

/** The members of the namespace, class or enum that a path names. */
export function scopeOf(c: Context, path: Path): Scope {
  if (path.length === 1 && path[0] === "") return c.unit.scope;
  const outer = path.length > 1 ? scopeOf(c, path.slice(0, -1)) : c.scope;
  const named = find(outer, path[path.length - 1]);
  if (named?.kind === "namespace") return named.members;
  const { type } = findType(c, path);
  if (type.kind === "record") return type.members;
  if (type.kind === "integer" && type.enumeration) return type.enumeration.members;
  return fail(c, "hasNoMembers", { name: path[path.length - 1] });
}

/** The class itself or the base class that a path names. A base needs no namespace in front. */
export function partNamed(c: Context, record: RecordType, path: Path): RecordType {
  for (let part: RecordType | null = record; part && path.length === 1; part = part.base) {
    if (part.name === path[0]) return part;
  }
  const scope = findTypeIn(record.members, path[0]) ? record.members : c.scope;
  const named = scopeOf({ ...c, scope }, path).record;
  if (named && distanceToBase(record, named) >= 0) return named;
  return fail(c, "notABase", { name: path.join("::"), owner: record.name });
}

export function lookUp(c: Context, name: string, path: Path, isCalled: boolean): Entity {
  const scope = path.length > 0 ? scopeOf(c, path) : c.scope;
  const isMember = path.length > 0 && scope !== c.unit.scope;
  const entity = isMember ? findIn(scope, name) : find(scope, name);
  if (entity?.kind === "broken") throw new CheckError(null);
  if (entity) return entity;
  if (!isMember) return failUnknownName(c, name, isCalled);
  if (scope.record) return failUnknownMember(c, scope.record, name);
  return failMissingMember(c, [...scope.names.keys()], path[path.length - 1], name, false);
}

const isClassNamed = (entity: Entity, name: string): boolean =>
  entity.kind === "type" && "name" in entity.declared.type && entity.declared.type.name === name;

/** What a name already means where it is about to be declared. Headers share the sketch's top level. */
export function findClash(c: Context, name: string): Entity | undefined {
  const entity = c.scope === c.unit.scope ? find(c.scope, name) : c.scope.names.get(name);
  return entity?.kind === "broken" ? undefined : entity;
}

export function declare(c: Context, name: string, entity: Entity): void {
  const isRealFunction = c.scope === c.unit.scope && REAL_FUNCTIONS.has(name);
  if (!c.unit.isHeader && (isRealFunction || REGISTER_NAME.test(name)))
    fail(c, "nameTaken", { name });
  const clash = findClash(c, name);
  if (clash && entity.kind !== "type" && isClassNamed(clash, name)) {
    c.scope.names.set(hiddenTypeKey(name), clash);
  } else if (clash) {
    const isSameAlias =
      clash.kind === "type" &&
      entity.kind === "type" &&
      sameType(clash.declared.type, entity.declared.type);
    if (!isSameAlias) failClash(c, name, clash);
  }
  c.scope.names.set(name, entity);
}

export function failClash(c: Context, name: string, clash: Entity): never {
  if (!c.scope.names.has(name)) fail(c, "nameTaken", { name });
  const first = clash.kind === "functions" ? clash.overloads[0] : clash;
  const line = "line" in first ? first.line : c.unit.globalNames.get(name);
  if (line === HEADER_LINE) fail(c, "nameTaken", { name });
  // Functions are announced before all else, so the clash may lie further down.
  const lines = [c.line, line ?? c.line].sort((a, b) => a - b);
  c.line = lines[1];
  return fail(c, "declaredTwice", { name, line: lines[0] });
}

export function requireAccess(
  c: Context,
  { name, owner, access }: { name: string; owner: RecordType | null; access: Access },
  code = "privateMember",
): void {
  if (access === "public" || !owner || c.unit.isHeader) return;
  if (c.function && owner.friends.includes(c.function.symbol.name)) return;
  for (let scope: Scope | null = c.scope; scope; scope = scope.parent) {
    const inside = scope.record;
    if (inside === owner || (inside && owner.friends.includes(inside.name))) return;
    if (inside && access === "protected" && distanceToBase(inside, owner) > 0) return;
  }
  fail(c, code, { name, owner: owner.name });
}
