import {
  attempt,
  type Context,
  enterFunction,
  requireSoundHeader,
} from "@uno/sketch/checker/context";
import { initialiseMembers, selfVariable } from "@uno/sketch/checker/implicit-methods";
import { declare } from "@uno/sketch/checker/names";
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
import { BYTE, plain, pointerTo, storedType, VOID } from "@uno/sketch/semantics/types";
import { type ExpressionOf, type FunctionDeclaration, HEADER_LINE } from "@uno/sketch/syntax/tree";

type Definition = Pick<FunctionDeclaration, "line" | "type" | "body"> &
  Partial<Pick<FunctionDeclaration, "role" | "memberInitialisers">>;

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
