import type { Cursor } from "@uno/sketch/syntax/cursor";
import {
  type Declarator,
  parseAbstractType,
  parseDeclarator,
} from "@uno/sketch/syntax/declarators";
import {
  expect,
  expectMemberName,
  expectNewName,
  expectSemicolon,
} from "@uno/sketch/syntax/expectations";
import {
  parseAssignment,
  parseDirectInitialiser,
  parseValue,
} from "@uno/sketch/syntax/expressions";
import { parseFunction, parseSpecialMethod } from "@uno/sketch/syntax/functions";
import { missingType } from "@uno/sketch/syntax/gaps";
import { mistake, unsupported } from "@uno/sketch/syntax/mistake";
import { parseUntilClosed } from "@uno/sketch/syntax/recovery";
import {
  parseScope,
  parseSpecifiers,
  type Specifiers,
  startsTypeId,
} from "@uno/sketch/syntax/specifiers";
import type { Declaration, TypeNode, VariableDeclaration } from "@uno/sketch/syntax/tree";

/** Where a declaration stands: in the file, in a function, or among the members of a class. */
export type Place = "file" | "block" | { className: string };

export function startsDeclaration(cursor: Cursor): boolean {
  return cursor.at("using") || cursor.at("static_assert") || startsTypeId(cursor, 0);
}

/** One declaration up to its semicolon or the end of its body. It may declare several things. */
export function parseDeclaration(cursor: Cursor, place: Place): Declaration[] {
  if (cursor.at("using")) return parseUsing(cursor, place);
  if (cursor.at("namespace") && place === "file") return parseNamespace(cursor);
  if (cursor.at("extern") && cursor.peek(1).kind === "string" && place === "file")
    return parseLinkage(cursor);
  if (cursor.at("static_assert")) return [parseStaticAssert(cursor)];

  const className = typeof place === "object" ? place.className : undefined;
  const specifiers = parseSpecifiers(cursor, className);
  const { type, flags, definition } = specifiers;
  if (!type) {
    const method = place === "block" ? null : parseSpecialMethod(cursor, flags, className);
    if (!method) throw missingType(cursor);
    return [method];
  }

  const declarations: Declaration[] = definition ? [definition] : [];
  const startsNextLine =
    cursor.token.startsLine && !flags.has("typedef") && !startsPlainName(cursor);
  if (definition && (cursor.at(";") || startsNextLine)) {
    if (definition.kind === "record")
      definition.isInline = definition.name[0] === "(" && !flags.has("typedef");
    expectSemicolon(cursor);
    return declarations;
  }

  for (let count = 0; ; count++) {
    const declarator = parseDeclarator(cursor, type, "required");
    if (flags.has("typedef")) {
      addAlias(cursor, declarator, declarations);
    } else if (declarator.type.kind === "function") {
      const declared = parseFunction(
        cursor,
        { ...declarator, type: declarator.type },
        flags,
        "plain",
        place,
      );
      declarations.push(declared);
      if (declared.body && count === 0) return declarations;
    } else {
      const variable = parseVariable(cursor, declarator, specifiers, className !== undefined);
      const [first] = declarations;
      if (first?.kind === "variable") variable.firstInList = first;
      declarations.push(variable);
    }
    if (!cursor.accept(",")) break;
  }
  expectSemicolon(cursor);
  return declarations;
}

/** `a;` or `a, b[2];` on the line after a struct's brace, as against a new declaration or statement. */
const startsPlainName = (cursor: Cursor): boolean =>
  cursor.token.kind === "name" &&
  /^[;,=[]$/.test(cursor.peek(1).text) &&
  !cursor.valueNames.has(cursor.token.text);

function addAlias(
  cursor: Cursor,
  { name, line, type }: Declarator,
  declarations: Declaration[],
): void {
  cursor.typeNames.add(name);
  const namesItself = type.kind === "named" && type.path.length === 1 && type.path[0] === name;
  if (!namesItself) declarations.push({ kind: "alias", line, name, type });
}

export function variableFrom(
  { name, scope, line, type, inFlash }: Declarator,
  flags: Set<string>,
): VariableDeclaration {
  return {
    kind: "variable",
    line,
    name,
    scope,
    type: flags.has("constexpr") ? asConstant(type) : type,
    storage: flags.has("static") ? "static" : flags.has("extern") ? "extern" : null,
    inFlash: inFlash || flags.has("progmem"),
    bitWidth: null,
    initialiser: null,
  };
}

function asConstant(type: TypeNode): TypeNode {
  if (type.kind === "array") return { ...type, of: asConstant(type.of) };
  return "isConst" in type ? { ...type, isConst: true } : type;
}

function parseVariable(
  cursor: Cursor,
  declarator: Declarator,
  { flags }: Specifiers,
  isField: boolean,
): VariableDeclaration {
  const { name, line, type } = declarator;
  if (type.kind === "builtin" && type.name === "void" && cursor.at("{")) {
    throw mistake(line, "functionWithoutBrackets", { name });
  }
  const value = cursor.peek(1);
  if (
    type.kind === "array" &&
    cursor.at("=") &&
    (value.kind === "number" ||
      (cursor.unclosedBraces < 0 && value.text !== "{" && value.kind !== "string"))
  ) {
    throw mistake(line, "listWithoutBraces");
  }
  if (isField && cursor.at("(")) throw mistake(line, "fieldWithBrackets", { name });
  const variable = variableFrom(declarator, flags);
  cursor.declareValue(name);
  if (isField && cursor.accept(":")) variable.bitWidth = parseAssignment(cursor);
  variable.initialiser = cursor.accept("=")
    ? { kind: "value", value: parseValue(cursor) }
    : parseDirectInitialiser(cursor);
  return variable;
}

function parseNamespace(cursor: Cursor): Declaration[] {
  const { line } = cursor.advance();
  const name = cursor.at("{") ? null : expectNewName(cursor);
  if (cursor.at("=")) throw unsupported(line, `namespace ${name} =`);
  // It can stand before `::` as a class can.
  if (name) cursor.typeNames.add(name);
  const declarations = parseGroup(cursor);
  return name ? [{ kind: "namespace", line, name, declarations }] : declarations;
}

/** `extern "C"` only matters between files, and a sketch is one file. */
function parseLinkage(cursor: Cursor): Declaration[] {
  cursor.moveTo(cursor.position + 2);
  if (cursor.at("{")) return parseGroup(cursor);
  cursor.enter();
  const declarations = parseDeclaration(cursor, "file");
  cursor.leave();
  for (const each of declarations) if (each.kind === "variable") each.storage = "extern";
  return declarations;
}

/** Declarations of the file between braces. */
function parseGroup(cursor: Cursor): Declaration[] {
  const declarations: Declaration[] = [];
  cursor.enter();
  parseUntilClosed(cursor, () => {
    if (!cursor.accept(";")) declarations.push(...parseDeclaration(cursor, "file"));
  });
  cursor.leave();
  return declarations;
}

function parseUsing(cursor: Cursor, place: Place): Declaration[] {
  const { line } = cursor.advance();
  // `std` is empty on the Uno.
  if (cursor.at("namespace") && cursor.peek(1).text === "std") {
    cursor.moveTo(cursor.position + 2);
    expectSemicolon(cursor);
    return [];
  }
  if (cursor.peek(1).text !== "=") {
    if (typeof place === "object" && cursor.peek(1).text !== "::")
      throw unsupported(line, `using ${cursor.token.text}`);
    const isWhole = cursor.accept("namespace");
    const scope = parseScope(cursor);
    const member = expectMemberName(cursor);
    expectSemicolon(cursor);
    return [
      {
        kind: "using",
        line,
        ...(isWhole ? { scope: [...scope, member], member: null } : { scope, member }),
      },
    ];
  }
  const name = expectNewName(cursor);
  cursor.advance();
  const type = parseAbstractType(cursor);
  cursor.typeNames.add(name);
  expectSemicolon(cursor);
  return [{ kind: "alias", line, name, type }];
}

function parseStaticAssert(cursor: Cursor): Declaration {
  const { line } = cursor.advance();
  expect(cursor, "(");
  const test = parseAssignment(cursor);
  let text = "";
  if (cursor.accept(","))
    while (cursor.token.kind === "string") text += cursor.advance().text.slice(1, -1);
  expect(cursor, ")");
  expectSemicolon(cursor);
  return { kind: "staticAssert", line, test, text };
}
