import type { Cursor } from "@uno/sketch/syntax/cursor";
import { parseAbstractType } from "@uno/sketch/syntax/declarators";
import { expect } from "@uno/sketch/syntax/expectations";
import { parseExpression } from "@uno/sketch/syntax/expressions";
import { missingType } from "@uno/sketch/syntax/gaps";
import { mistake, unsupported } from "@uno/sketch/syntax/mistake";
import { parseEnum, parseRecord } from "@uno/sketch/syntax/records";
import { SPECIFIERS, TYPE_KEYWORDS } from "@uno/sketch/syntax/token";
import type { BuiltinName, Declaration, Path, TypeNode } from "@uno/sketch/syntax/tree";
import { builtinType, namedType } from "@uno/sketch/syntax/type-builders";

/** What stands before the declared names: `static const unsigned int`. */
export interface Specifiers {
  /** Null for a constructor, and where the type was forgotten. */
  type: TypeNode | null;
  /** `static`, `typedef` and the like, and "progmem". */
  flags: Set<string>;
  /** A struct or enum that is defined right here. */
  definition: Extract<Declaration, { kind: "record" | "enum" }> | null;
}

const LONGEST_PATH = 16;
const TYPEOF = new Set(["decltype", "typeof", "__typeof__"]);
const HARMLESS_ATTRIBUTE =
  /^(?:progmem|packed|unused|used|noinline|always_inline|noreturn|deprecated|weak|pure|const)$/;

/** Each way to spell a built-in type, with its words sorted. */
const BUILTINS = new Map<string, BuiltinName>([["double long", "double"]]);
for (const name of [
  "void",
  "auto",
  "bool",
  "char",
  "signed char",
  "unsigned char",
  "float",
  "double",
] as const) {
  BUILTINS.set(name.split(" ").sort().join(" "), name);
}
for (const size of ["short", "", "long", "long long"]) {
  for (const sign of ["", "signed", "unsigned"]) {
    const name = `${sign === "unsigned" ? "unsigned " : ""}${size || "int"}` as BuiltinName;
    for (const int of ["", "int"])
      BUILTINS.set(`${sign} ${size} ${int}`.split(" ").filter(Boolean).sort().join(" "), name);
  }
}

/** How many tokens from this offset name one type, such as `int` or `MFRC522::StatusCode`. */
export function typeLength(cursor: Cursor, offset: number): number {
  const first = cursor.peek(offset);
  if (first.kind === "keyword") return TYPE_KEYWORDS.has(first.text) ? 1 : 0;
  if (first.kind !== "name" || !cursor.typeNames.has(first.text)) return 0;
  let length = 1;
  for (; cursor.peek(offset + length).text === "::"; length += 2) {
    const inner = cursor.peek(offset + length + 1).text;
    const isConstructor = inner === cursor.peek(offset + length - 1).text;
    if (isConstructor || !cursor.typeNames.has(inner) || length > LONGEST_PATH) return 0;
  }
  return length > 1 || cursor.isTypeName(first.text) ? length : 0;
}

/** A type starts at this offset, and not a value that is made from one, such as `int(x)`. */
export function startsTypeId(cursor: Cursor, offset: number): boolean {
  const first = cursor.peek(offset);
  if (first.kind === "keyword" && SPECIFIERS.has(first.text)) return true;
  const length = typeLength(cursor, offset);
  if (length === 0) return false;
  const follower = cursor.peek(offset + length).text;
  if (follower === "(") {
    const after =
      startsBracketedName(cursor, offset + length) && cursor.peek(offset + length + 3).text;
    const isWholeStatement = after === ";" && cursor.position + offset === cursor.statementStart;
    return after === "=" || isWholeStatement || startsGroupedDeclarator(cursor, offset + length);
  }
  return follower !== "{" && follower !== ".";
}

/** `(name)`, as in `int (led) = 13;`. */
export const startsBracketedName = (cursor: Cursor, offset: number): boolean =>
  cursor.peek(offset).text === "(" &&
  cursor.peek(offset + 1).kind === "name" &&
  cursor.peek(offset + 2).text === ")";

/** `(*name)(…)` or `(&name)[…]`, as against the value `(*pointer)`. */
export function startsGroupedDeclarator(cursor: Cursor, offset: number): boolean {
  if (cursor.peek(offset).text !== "(" || !/^[*&]$/.test(cursor.peek(offset + 1).text))
    return false;
  return /^[([]$/.test(cursor.peek(afterBrackets(cursor, offset)).text);
}

/** The offset that follows the `)` for the `(` at this offset, or that of the statement's end. */
export function afterBrackets(cursor: Cursor, offset: number): number {
  for (let depth = 0, at = offset; ; at++) {
    const { text, kind } = cursor.peek(at);
    if (text === "(") depth++;
    if (text === ")" && --depth === 0) return at + 1;
    if (kind === "end" || text === ";" || text === "{" || at - offset > 200) return at;
  }
}

/** The `A::B::` before a name. */
export function parseScope(cursor: Cursor): Path {
  const scope: Path = cursor.accept("::") ? [""] : [];
  while (cursor.token.kind === "name" && cursor.peek(1).text === "::") {
    if (cursor.at("std")) throw unsupported(cursor.token.line, `std::${cursor.peek(2).text}`);
    scope.push(cursor.advance().text);
    cursor.advance();
  }
  return scope;
}

/** Reads any `__attribute__((…))`, and says whether one was PROGMEM. */
export function parseAttributes(cursor: Cursor): boolean {
  let inFlash = false;
  while (cursor.accept("__attribute__")) {
    const end = cursor.position + afterBrackets(cursor, 0);
    while (cursor.position < end) {
      const { text, line } = cursor.advance();
      const name = text.replace(/^__|__$/g, "");
      if (/\w/.test(name) && !HARMLESS_ATTRIBUTE.test(name))
        throw unsupported(line, `__attribute__((${text}))`);
      inFlash ||= name === "progmem";
    }
  }
  return inFlash;
}

/** `ownClass` is the class whose members are being read: its name before `(` is a constructor. */
export function parseSpecifiers(cursor: Cursor, ownClass?: string): Specifiers {
  const flags = new Set<string>();
  const words: string[] = [];
  let type: TypeNode | null = null;
  let definition: Specifiers["definition"] = null;

  for (;;) {
    const { kind, text, startsLine } = cursor.token;
    const hasType: boolean = type !== null || words.length > 0;
    // A struct that lacks its semicolon must not swallow the next line's type.
    if (definition && startsLine && text !== "__attribute__") break;

    if (kind === "name") {
      const length = hasType ? 0 : typeLength(cursor, 0);
      if (length === 0 || (text === ownClass && length === 1 && cursor.peek(1).text === "(")) break;
      type = namedType([...parseScope(cursor), cursor.advance().text]);
    } else if (TYPE_KEYWORDS.has(text)) {
      if (hasType && (type || !BUILTINS.has([...words, text].sort().join(" ")))) break;
      words.push(cursor.advance().text);
    } else if (!SPECIFIERS.has(text)) {
      break;
    } else if (text === "__attribute__") {
      if (parseAttributes(cursor)) flags.add("progmem");
    } else if (
      TYPEOF.has(text) ||
      text === "struct" ||
      text === "class" ||
      text === "union" ||
      text === "enum"
    ) {
      if (hasType) break;
      cursor.enter();
      if (TYPEOF.has(text)) {
        type = parseTypeof(cursor);
      } else {
        const tag = text === "enum" ? parseEnum(cursor) : parseRecord(cursor);
        definition = tag.definition;
        type = namedType(tag.path);
      }
      cursor.leave();
    } else {
      if (flags.has(text)) throw mistake(cursor.token.line, "unexpectedToken", { found: text });
      flags.add(cursor.advance().text);
    }
  }

  const name = BUILTINS.get(words.length === 1 ? words[0] : words.sort().join(" "));
  if (name && words.length > 0) type = builtinType(name);
  if (type && "isConst" in type) {
    type.isConst ||= flags.has("const");
    type.isVolatile ||= flags.has("volatile");
  }
  return { type, flags, definition };
}

/** Specifiers where only a type may stand: in a cast, a parameter or after `new`. */
export function parsePlainType(cursor: Cursor): TypeNode {
  const { line } = cursor.token;
  const { type, definition } = parseSpecifiers(cursor);
  if (!type) throw missingType(cursor);
  if (definition && (definition.kind === "enum" || definition.members)) {
    throw mistake(line, "unexpectedToken", { found: "{" });
  }
  return type;
}

function parseTypeof(cursor: Cursor): TypeNode {
  cursor.advance();
  expect(cursor, "(");
  const type: TypeNode = startsTypeId(cursor, 0)
    ? parseAbstractType(cursor)
    : { kind: "typeof", operand: parseExpression(cursor), isConst: false, isVolatile: false };
  expect(cursor, ")");
  return type;
}
