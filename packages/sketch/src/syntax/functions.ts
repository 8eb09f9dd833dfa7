import type { Cursor } from "@uno/sketch/syntax/cursor";
import type { Place } from "@uno/sketch/syntax/declarations";
import {
  type Declarator,
  parseAbstractType,
  parseParameters,
} from "@uno/sketch/syntax/declarators";
import { expectMemberName, expectSemicolon } from "@uno/sketch/syntax/expectations";
import { parseDirectInitialiser } from "@uno/sketch/syntax/expressions";
import { unexpected } from "@uno/sketch/syntax/gaps";
import { Mistake, mistake, unsupported } from "@uno/sketch/syntax/mistake";
import { parseAttributes, parsePlainType, parseScope } from "@uno/sketch/syntax/specifiers";
import { parseBlock } from "@uno/sketch/syntax/statements";
import type {
  FunctionDeclaration,
  FunctionTypeNode,
  MemberInitialiser,
} from "@uno/sketch/syntax/tree";
import { builtinType, pointerType } from "@uno/sketch/syntax/type-builders";

type Head = Pick<Declarator, "name" | "scope" | "line"> & { type: FunctionTypeNode };

/** A constructor, destructor or conversion, which have no type before their name. */
export function parseSpecialMethod(
  cursor: Cursor,
  flags: Set<string>,
  className?: string,
): FunctionDeclaration | null {
  const start = cursor.position;
  const { line } = cursor.token;
  const scope = parseScope(cursor);
  const owner = scope[scope.length - 1] ?? className;
  let returns = builtinType("void");
  let role: FunctionDeclaration["role"];
  let name: string;

  if (owner && cursor.accept("operator")) {
    [role, name, returns] = ["conversion", "operator", parsePlainType(cursor)];
    if (cursor.accept("*")) returns = pointerType(returns);
  } else if (owner && cursor.at("~") && cursor.peek(1).text === owner) {
    [role, name] = ["destructor", cursor.advance().text + cursor.advance().text];
  } else if (owner && cursor.at(owner)) {
    [role, name] = ["constructor", cursor.advance().text];
  } else {
    cursor.moveTo(start);
    return null;
  }

  const type: FunctionTypeNode = { kind: "function", returns, ...parseParameters(cursor) };
  const method = parseFunction(
    cursor,
    { name, scope, line, type },
    flags,
    role,
    className ? { className } : "file",
  );
  if (!method.body || cursor.previous.text === "default") expectSemicolon(cursor);
  return method;
}

/** What follows a function's parameters: its qualifiers, and its body if it has one. */
export function parseFunction(
  cursor: Cursor,
  { name, scope, line, type }: Head,
  flags: Set<string>,
  role: FunctionDeclaration["role"],
  place: Place,
): FunctionDeclaration {
  const declared: FunctionDeclaration = {
    kind: "function",
    line,
    role,
    name,
    scope,
    type,
    isStatic: flags.has("static"),
    isConst: false,
    isConstexpr: flags.has("constexpr"),
    isExplicit: flags.has("explicit"),
    isVirtual: flags.has("virtual"),
    isOverride: false,
    isPure: false,
    isDefaulted: false,
    isFriend: flags.has("friend"),
    memberInitialisers: [],
    body: null,
  };
  const isMethod = typeof place === "object" || scope.length > 0;
  if (!isMethod) cursor.declareValue(name);

  for (;;) {
    if (isMethod && cursor.accept("const")) declared.isConst = true;
    else if (cursor.accept("override")) declared.isOverride = true;
    else if (cursor.accept("final")) declared.isVirtual = true;
    else if (cursor.accept("->")) type.returns = parseAbstractType(cursor);
    else if (cursor.at("__attribute__")) parseAttributes(cursor);
    else if (!cursor.accept("noexcept") && !(isMethod && cursor.accept("volatile"))) break;
  }

  if (isMethod && cursor.accept("=")) {
    if (cursor.at("delete")) throw unsupported(line, "= delete");
    declared.isDefaulted = cursor.accept("default");
    if (declared.isDefaulted && scope.length > 0 && type.parameters.length > 0)
      throw unsupported(line, `${scope.at(-1)}::${name}(…) = default`);
    if (declared.isDefaulted)
      declared.body = { kind: "block", line, statements: [], endLine: line };
    else if (cursor.accept("0")) declared.isPure = true;
    else throw unexpected(cursor);
    return declared;
  }

  const outer = cursor.openScope();
  for (const parameter of type.parameters) if (parameter.name) cursor.declareValue(parameter.name);
  if (role === "constructor" && cursor.accept(":")) {
    do declared.memberInitialisers.push(parseMemberInitialiser(cursor));
    while (cursor.accept(","));
  }
  if (cursor.at("{")) {
    if (place === "block") cursor.report({ line, code: "functionInFunction", values: { name } });
    declared.body = parseBlock(cursor);
  } else if (place !== "block") {
    checkPrototypeEnd(cursor, declared);
  }
  cursor.closeScope(outer);
  return declared;
}

function checkPrototypeEnd(cursor: Cursor, { name, line }: FunctionDeclaration): void {
  const { text, startsLine, indent } = cursor.token;
  if ((text === ";" || text === ":") && cursor.peek(1).text === "{") {
    throw mistake(cursor.token.line, "symbolBeforeBody", { name, symbol: text });
  }
  if (text === "(") {
    const values = { found: "( )", instead: "{ }" };
    throw new Mistake({ line: cursor.token.line, code: "wrongSymbol", values }, true);
  }
  const bodyFollows =
    cursor.unclosedBraces < 0 ||
    indent > cursor.previous.indent ||
    name === "setup" ||
    name === "loop";
  if (text === "}" || (bodyFollows && (startsLine ? text !== ";" : !/^[;,)]$/.test(text)))) {
    throw mistake(line, "missingOpeningBrace");
  }
}

function parseMemberInitialiser(cursor: Cursor): MemberInitialiser {
  const { line } = cursor.token;
  const name = expectMemberName(cursor);
  const initialiser = parseDirectInitialiser(cursor);
  if (!initialiser) throw unexpected(cursor);
  return { line, name, initialiser };
}
