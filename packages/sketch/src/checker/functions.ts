import {
  attempt,
  type Context,
  enterFunction,
  fail,
  inScope,
  requireSoundHeader,
} from "@uno/sketch/checker/context";
import { initialiseMembers, selfVariable } from "@uno/sketch/checker/implicit-methods";
import {
  declare,
  failClash,
  failUnknownMember,
  findClash,
  findIn,
  scopeOf,
} from "@uno/sketch/checker/names";
import { block, callNode, functionPointer, hiddenStatement } from "@uno/sketch/checker/nodes";
import { checkStatements } from "@uno/sketch/checker/statements";
import { AUTO, requireComplete, resolveSignature } from "@uno/sketch/checker/type-nodes";
import {
  type FunctionBody,
  type FunctionSymbol,
  newFunction,
  newScope,
  newVariable,
  qualifiedName,
  type Variable,
} from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import {
  BYTE,
  plain,
  pointerTo,
  type RecordType,
  sameParameters,
  sameType,
  storedType,
  VOID,
} from "@uno/sketch/semantics/types";
import {
  type Access,
  type ExpressionOf,
  type FunctionDeclaration,
  HEADER_LINE,
} from "@uno/sketch/syntax/tree";

type Definition = Pick<FunctionDeclaration, "line" | "type" | "body"> &
  Partial<Pick<FunctionDeclaration, "role" | "memberInitialisers">>;

export const hasSameSignature = (a: FunctionSymbol, b: FunctionSymbol): boolean =>
  a.name === b.name && a.isConst === b.isConst && sameParameters(a.type, b.type);

function symbolFor(
  c: Context,
  node: FunctionDeclaration,
  owner: RecordType | null,
): FunctionSymbol {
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
  const overloads = [...others.filter((other) => other !== earlier), symbol];
  c.scope.names.set(node.name, { kind: "functions", overloads });
  return symbol;
}

function merge(earlier: FunctionSymbol, later: FunctionSymbol): FunctionSymbol {
  if (earlier.line === HEADER_LINE && later.line !== HEADER_LINE) return earlier;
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
  if (node.role === "conversion") record.conversions.push(symbol);
  else if (node.role === "constructor") addOverload(c, record.constructors, symbol);
  else addOverload(c, overloadsIn(c, record, node.name), symbol);
  const isNativeConstructor = node.role === "constructor" && c.unit.isHeader;
  if (node.body || isNativeConstructor) {
    defineBody(c, symbol, node);
    c.unit.waitingBodies.push(symbol);
  }
  return symbol;
}

/** A library's class keeps its base's overloads in sight, as the real ones do with `using`. */
function overloadsIn(c: Context, record: RecordType, name: string): FunctionSymbol[] {
  const own = record.members.names.get(name);
  if (own?.kind === "functions") return own.overloads;
  const inherited = record.base?.fromHeader ? findIn(record.base.members, name) : undefined;
  const overloads = inherited?.kind === "functions" ? [...inherited.overloads] : [];
  declare(c, name, { kind: "functions", overloads });
  return overloads;
}

function addOverload(c: Context, overloads: FunctionSymbol[], symbol: FunctionSymbol): void {
  const index = overloads.findIndex((other) => hasSameSignature(other, symbol));
  if (overloads[index]?.owner === symbol.owner) {
    fail(c, "functionTwice", { name: symbol.name, line: overloads[index].line });
  }
  overloads[index < 0 ? overloads.length : index] = symbol;
}

/** The body is checked when it is first asked for, which for most of a header is never. */
export function defineBody(c: Context, symbol: FunctionSymbol, node: Definition): void {
  const { unit } = c;
  const outer = symbol.owner?.members ?? c.scope;
  let body: FunctionBody | undefined;
  symbol.body = () => {
    if (body) return body;
    body = { parameters: [], statement: block([]) };
    body = checkBody(
      { unit, scope: newScope(outer), function: null, line: node.line },
      symbol,
      node,
    );
    requireSoundHeader(unit, qualifiedName(symbol));
    return body;
  };
}

function checkBody(c: Context, symbol: FunctionSymbol, node: Definition): FunctionBody {
  const { owner, type } = symbol;
  const self = owner && symbol.hasThis ? selfVariable(owner, symbol.isConst) : null;
  const inside = enterFunction(symbol, self);
  c.function = inside;
  const named = node.type.parameters.map((source, i) =>
    newVariable(source.name ?? `__${i}`, source.line, type.parameters[i], source),
  );
  if (type.variadic) named.push(newVariable("__arguments", HEADER_LINE, plain(pointerTo(BYTE))));
  for (const variable of named) attempt(c, variable.line, () => declareLocal(c, variable));

  const parameters = self ? [self, ...named] : named;
  const statements: TypedStatement[] = [];
  if (node.role === "constructor" && owner && self) {
    const listed = node.memberInitialisers ?? [];
    statements.push(
      ...(attempt(c, node.line, () => initialiseMembers(c, owner, self, listed)) ?? []),
    );
  }
  if (node.body) {
    statements.push(...checkStatements(c, node.body.statements));
  } else {
    const args = parameters.map(asPassed);
    statements.push(hiddenStatement(callNode({ ...symbol, body: null }, args)));
  }
  if (type.returns.type === AUTO) type.returns = plain(VOID);
  for (const [name, { line, isDefined }] of inside.labels) {
    if (!isDefined) c.unit.errors.push({ code: "unknownLabel", line, values: { name } });
  }
  const [only] = inside.returned.size === 1 ? inside.returned : [];
  const isResult =
    only?.type.kind === "record" &&
    only.type === storedType(type.returns) &&
    only.storage === "local" &&
    statements.some((statement) => statement.kind === "declare" && statement.variable === only);
  return { parameters, statement: block(statements), result: isResult ? only : undefined };
}

/** A parameter as it arrived, to pass it on. */
function asPassed(variable: Variable): TypedExpression {
  const type = storedType(variable);
  const stored: TypedExpression = { kind: "variable", type, variable };
  return type.kind === "record"
    ? { kind: "address", type: pointerTo(type), place: stored }
    : stored;
}

export function declareLocal(c: Context, variable: Variable): void {
  if (!variable.isReference && variable.type.kind === "record") requireComplete(c, variable.type);
  declare(c, variable.name, variable);
  c.function?.locals.add(variable);
  if (variable.line === HEADER_LINE) return;
  c.unit.localNames.set(variable.name, variable.line);
  if (variable.source) c.unit.declaredTypes.set(variable.source, variable.type);
}

export function checkLambda(c: Context, node: ExpressionOf<"lambda">): TypedExpression {
  const symbol = { ...newFunction("[]", resolveSignature(c, node.type), c.scope), line: node.line };
  defineBody(c, symbol, node);
  symbol.body?.();
  return functionPointer(symbol);
}
