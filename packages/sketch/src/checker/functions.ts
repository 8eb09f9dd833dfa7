import { type Context, fail, inScope } from "@uno/sketch/checker/context";
import { defineBody } from "@uno/sketch/checker/function-bodies";
import { declare, failClash, findClash, lookUp, scopeOf } from "@uno/sketch/checker/names";
import { resolveSignature } from "@uno/sketch/checker/type-nodes";
import { failUnknownMember } from "@uno/sketch/checker/unknown-names";
import { type FunctionSymbol, newFunction } from "@uno/sketch/semantics/symbols";
import { type RecordType, sameParameters, sameType } from "@uno/sketch/semantics/types";
import {
  type Access,
  type FunctionDeclaration,
  HEADER_LINE,
  type Path,
} from "@uno/sketch/syntax/tree";

export const hasSameSignature = (a: FunctionSymbol, b: FunctionSymbol): boolean =>
  a.name === b.name && a.isConst === b.isConst && sameParameters(a.type, b.type);

function symbolFor(
  c: Context,
  node: FunctionDeclaration,
  owner: RecordType | null,
): FunctionSymbol {
  if (node.role === "plain" && node.name === owner?.name)
    fail(c, "constructorWithType", { name: node.name });
  const type = resolveSignature(c, node.type);
  c.unit.declaredTypes.set(node, type.returns.type);
  node.type.parameters.forEach((parameter, i) => {
    c.unit.declaredTypes.set(parameter, type.parameters[i].type);
  });
  return Object.assign(newFunction(node.name, type, c.scope), {
    line: node.line,
    owner,
    hasThis: owner !== null && !node.isStatic,
    isConst: node.isConst,
    isExplicit: node.isExplicit,
    isPure: node.isPure,
    defaults: node.type.parameters.map(({ defaultValue }) => defaultValue),
    source: node,
  });
}

function requireDefaultsLast(c: Context, { name, defaults }: FunctionSymbol): void {
  if (defaults.some((value, i) => value && defaults[i + 1] === null))
    fail(c, "defaultNotLast", { name });
}

/** Finds or adds a free function's symbol. One of the sketch's replaces its like in a header. */
export function announceFunction(c: Context, node: FunctionDeclaration): FunctionSymbol {
  const symbol = symbolFor(c, node, null);
  const clash = findClash(c, node.name);
  if (clash && clash.kind !== "functions") failClash(c, node.name, clash);
  const others = clash?.overloads ?? [];
  const earlier = others.find((other) => hasSameSignature(other, symbol));
  if (earlier && !sameType(earlier.type.returns.type, symbol.type.returns.type)) {
    if (earlier.line === HEADER_LINE) fail(c, "nameTaken", { name: node.name });
    fail(c, "resultTypeDiffers", { name: node.name, line: earlier.line });
  }
  if (earlier && (earlier.line !== HEADER_LINE || !node.body)) return merge(earlier, symbol);
  requireDefaultsLast(c, symbol);
  const overloads = [...others.filter((other) => other !== earlier), symbol];
  c.scope.names.set(node.name, { kind: "functions", overloads });
  return symbol;
}

function merge(earlier: FunctionSymbol, later: FunctionSymbol): FunctionSymbol {
  if (earlier.line === HEADER_LINE && later.line !== HEADER_LINE) return earlier;
  // Whether a parameter is const or volatile in the body is up to the definition.
  if (later.source?.body) earlier.type.parameters = later.type.parameters;
  earlier.defaults = earlier.defaults.map((value, i) => value ?? later.defaults[i]);
  return earlier;
}

export function checkFunction(c: Context, node: FunctionDeclaration): void {
  const home = node.scope.length > 0 ? scopeOf(c, node.scope) : c.scope;
  const owner = node.scope.length > 0 ? home.record : null;
  const symbol = owner
    ? inScope(c, owner.members, () => findMethod(c, node, owner))
    : (c.unit.prototypes.get(node) ?? inScope(c, home, () => announceFunction(c, node)));
  if (!node.body) return;
  if (symbol.body && symbol.source?.body) {
    fail(c, "functionTwice", { name: node.name, line: symbol.source.line });
  }
  symbol.source = node;
  inScope(c, home, () => defineBody(c, symbol, node));
  if (!c.unit.isHeader) symbol.body?.();
}

function findMethod(c: Context, node: FunctionDeclaration, owner: RecordType): FunctionSymbol {
  if (owner.fromHeader && !c.unit.isHeader) fail(c, "nameTaken", { name: node.name });
  const wanted = symbolFor(c, node, owner);
  const entity = owner.members.names.get(node.name);
  const named = entity?.kind === "functions" ? entity.overloads : [];
  const found = [...owner.constructors, ...owner.conversions, ...named].find(
    (method) => method.owner === owner && hasSameSignature(method, wanted),
  );
  if (found) return merge(found, wanted);
  if (!entity && node.role === "plain") failUnknownMember(c, owner, node.name);
  return fail(c, "methodNotAnnounced", { name: node.name, owner: owner.name });
}

export function declareMethod(
  c: Context,
  node: FunctionDeclaration,
  record: RecordType,
  access: Access,
): FunctionSymbol {
  const symbol = { ...symbolFor(c, node, record), access };
  requireDefaultsLast(c, symbol);
  if (node.role === "conversion") record.conversions.push(symbol);
  else if (node.role === "constructor") addOverload(c, record.constructors, symbol);
  else addOverload(c, overloadsIn(c, record, node.name), symbol);
  const isNativeConstructor = node.role === "constructor" && c.unit.isHeader;
  if (node.role === "constructor" && node.isDefaulted) symbol.generated = "implicit";
  if (node.body || isNativeConstructor) {
    defineBody(c, symbol, node);
    if (!symbol.generated) c.unit.waitingBodies.push(symbol);
  }
  return symbol;
}

/** `using Base::name;` shows the base's overloads, which a method of that name would hide. */
export function showInherited(c: Context, record: RecordType, base: Path, name: string): void {
  const inherited = lookUp(c, name, base, true);
  if (inherited.kind !== "functions") return;
  const overloads = overloadsIn(c, record, name);
  for (const symbol of inherited.overloads) {
    if (!overloads.some((own) => hasSameSignature(own, symbol))) overloads.push(symbol);
  }
}

function overloadsIn(c: Context, record: RecordType, name: string): FunctionSymbol[] {
  const own = record.members.names.get(name);
  if (own?.kind === "functions") return own.overloads;
  const overloads: FunctionSymbol[] = [];
  declare(c, name, { kind: "functions", overloads });
  return overloads;
}

function addOverload(c: Context, overloads: FunctionSymbol[], symbol: FunctionSymbol): void {
  const index = overloads.findIndex((other) => hasSameSignature(other, symbol));
  if (overloads[index]?.owner === symbol.owner && overloads[index].generated !== "inherited") {
    fail(c, "functionTwice", { name: symbol.name, line: overloads[index].line });
  }
  overloads[index < 0 ? overloads.length : index] = symbol;
}
