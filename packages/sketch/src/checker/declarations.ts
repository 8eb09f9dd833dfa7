import { attempt, type Context, fail, inScope, unsupported } from "@uno/sketch/checker/context";
import { checkCondition } from "@uno/sketch/checker/expressions";
import { checkFunction } from "@uno/sketch/checker/functions";
import { declare, find, findClash, lookUp, scopeOf } from "@uno/sketch/checker/names";
import { checkRecord } from "@uno/sketch/checker/records";
import { constantInteger, resolveType } from "@uno/sketch/checker/type-nodes";
import { checkVariable } from "@uno/sketch/checker/variables";
import { rangeOf } from "@uno/sketch/semantics/arithmetic";
import { type Entity, newScope } from "@uno/sketch/semantics/symbols";
import type { TypedStatement } from "@uno/sketch/semantics/typed-tree";
import {
  INT,
  type IntegerType,
  LONG,
  OBJECT_SPAN,
  plain,
  UNSIGNED,
  UNSIGNED_LONG,
} from "@uno/sketch/semantics/types";
import type { Declaration, EnumDeclaration, Path } from "@uno/sketch/syntax/tree";

/** Returns what a local declaration does when it is reached. */
export function checkDeclaration(c: Context, node: Declaration): TypedStatement[] {
  switch (node.kind) {
    case "variable":
      return checkVariable(c, node);
    case "function":
      // A prototype within a function announces a function of the file.
      inScope(c, c.function ? c.unit.scope : c.scope, () => checkFunction(c, node));
      break;
    case "record":
      if (node.isInline) unsupported(c, `${node.keyword} {…};`);
      checkRecord(c, node);
      break;
    case "enum":
      checkEnum(c, node);
      break;
    case "alias": {
      const declared =
        node.name === OBJECT_SPAN.name ? plain(OBJECT_SPAN) : resolveType(c, node.type);
      declare(c, node.name, { kind: "type", declared });
      break;
    }
    case "namespace":
      checkNamespace(c, node.name, node.declarations);
      break;
    case "using":
      bringIntoScope(c, node.scope, node.member);
      break;
    case "staticAssert": {
      const { constant } = checkCondition(c, node.test);
      if (!constant)
        fail(c, constant === 0 ? "assertionFailed" : "notConstant", { text: node.text });
    }
  }
  return [];
}

function checkNamespace(c: Context, name: string, declarations: Declaration[]): void {
  const earlier = c.scope.names.get(name);
  const members = earlier?.kind === "namespace" ? earlier.members : newScope(c.scope);
  if (earlier?.kind !== "namespace") declare(c, name, { kind: "namespace", members });
  inScope(c, members, () => {
    for (const node of declarations) attempt(c, node.line, () => checkDeclaration(c, node));
  });
}

/** One member of a namespace, or all that it has so far. */
function bringIntoScope(c: Context, path: Path, member: string | null): void {
  const names = member ? [member] : [...scopeOf(c, path).names.keys()];
  for (const name of names) {
    const entity = lookUp(c, name, path, false);
    const seen = find(c.scope, name);
    if (!member && seen?.kind === "variable" && seen.storage === "local") continue;
    const clash = findClash(c, name);
    // C++ allows the clash until the name is used.
    if (clash && clash !== entity) unsupported(c, `using ${[...path, name].join("::")}`);
    c.scope.names.set(name, entity);
  }
}

function checkEnum(c: Context, node: EnumDeclaration): void {
  const underlying = node.underlying ? resolveType(c, node.underlying).type : INT;
  if (underlying.kind !== "integer" || underlying.size > 4) unsupported(c, `enum ${node.name}`);
  const members = newScope(c.scope);
  const names = new Map<number, string>();
  const enumeration = { scoped: node.scoped, members, names };
  const type: IntegerType = { ...underlying, name: node.name, enumeration };
  declare(c, node.name, { kind: "type", declared: plain(type) });

  let value = -1;
  const declared = node.enumerators.map(({ name, line, value: given }) => {
    c.line = line;
    value = given ? inScope(c, members, () => constantInteger(c, given, "notConstant")) : value + 1;
    // Until the list ends, its names are plain numbers.
    const entity: Entity = { kind: "enumerator", type: fittingType([value]), value };
    inScope(c, members, () => declare(c, name, entity));
    if (!node.scoped) declare(c, name, entity);
    if (!names.has(value)) names.set(value, name);
    return entity;
  });
  for (const entity of declared) entity.type = type;
  if (node.underlying || node.scoped) return;
  const { size, signed } = fittingType([...names.keys()]);
  Object.assign(type, { size, signed });
}

const fittingType = (values: number[]): IntegerType =>
  [INT, UNSIGNED, LONG].find((type) => {
    const [low, high] = rangeOf(type);
    return values.every((value) => value >= low && value <= high);
  }) ?? UNSIGNED_LONG;
