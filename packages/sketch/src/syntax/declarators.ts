import type { Cursor } from "@uno/sketch/syntax/cursor";
import { expect, expectNewName } from "@uno/sketch/syntax/expectations";
import { parseAssignment, parseValue } from "@uno/sketch/syntax/expressions";
import { LIMITS, mistake, pastLimit, unsupported } from "@uno/sketch/syntax/mistake";
import {
  afterBrackets,
  parseAttributes,
  parsePlainType,
  parseScope,
  startsBracketedName,
  startsGroupedDeclarator,
  startsTypeId,
} from "@uno/sketch/syntax/specifiers";
import type { FunctionTypeNode, Parameter, Path, TypeNode } from "@uno/sketch/syntax/tree";

/** A declared name, with the stars and brackets around it applied to its type. */
export interface Declarator {
  /** "" where the name may be left out, and is. */
  name: string;
  scope: Path;
  line: number;
  type: TypeNode;
  inFlash: boolean;
}

type Layer = (inner: TypeNode) => TypeNode;
type Naming = "required" | "optional" | "none";

const OVERLOADABLE = /^(?:[-+*/%^&|<>=!]=?|<<=?|>>=?|~|&&|\|\||\+\+|--)$/;

export function parseDeclarator(cursor: Cursor, base: TypeNode, naming: Naming): Declarator {
  const declarator: Declarator = {
    name: "",
    scope: [],
    line: cursor.token.line,
    type: base,
    inFlash: false,
  };
  const layers = parseLayers(cursor, declarator, naming);
  if (layers.length > LIMITS.nesting)
    throw pastLimit(declarator.line, "nestedTooDeep", LIMITS.nesting);
  for (const layer of layers) declarator.type = layer(declarator.type);
  return declarator;
}

/** A type without a name, as in a cast. */
export function parseAbstractType(cursor: Cursor): TypeNode {
  return parseDeclarator(cursor, parsePlainType(cursor), "none").type;
}

/** In the order in which they wrap the base type. */
function parseLayers(cursor: Cursor, declarator: Declarator, naming: Naming): Layer[] {
  cursor.enter();
  const prefixes = parsePointers(cursor, declarator);
  let grouped: Layer[] = [];
  if (
    startsGroupedDeclarator(cursor, 0) ||
    (naming === "required" && startsBracketedName(cursor, 0))
  ) {
    cursor.advance();
    grouped = parseLayers(cursor, declarator, naming);
    expect(cursor, ")");
  } else if (
    naming === "required" ||
    (naming === "optional" && !/^[,)=[(]$/.test(cursor.token.text))
  ) {
    parseName(cursor, declarator);
  }

  const suffixes: Layer[] = [];
  for (;;) {
    if (cursor.accept("[")) {
      const length = cursor.at("]") ? null : parseAssignment(cursor);
      expect(cursor, "]");
      suffixes.push((of) => ({ kind: "array", of, length }));
    } else if (cursor.at("(") && (grouped.length > 0 || startsParameters(cursor, declarator))) {
      const signature = parseParameters(cursor);
      suffixes.push((returns) => ({ kind: "function", returns, ...signature }));
      break;
    } else if (cursor.at("__attribute__")) {
      declarator.inFlash = parseAttributes(cursor) || declarator.inFlash;
    } else {
      break;
    }
  }
  cursor.leave();
  return prefixes.concat(suffixes.reverse(), grouped);
}

function parsePointers(cursor: Cursor, declarator: Declarator): Layer[] {
  const layers: Layer[] = [];
  for (;;) {
    if (cursor.at("&&")) throw unsupported(cursor.token.line, "Type&&");
    if (cursor.accept("&")) {
      layers.push((to) => ({ kind: "reference", to }));
    } else if (cursor.accept("*")) {
      const qualifiers = { isConst: false, isVolatile: false };
      for (;;) {
        if (cursor.accept("const")) qualifiers.isConst = true;
        else if (cursor.accept("volatile")) qualifiers.isVolatile = true;
        else if (cursor.at("__attribute__"))
          declarator.inFlash = parseAttributes(cursor) || declarator.inFlash;
        else break;
      }
      layers.push((to) => ({ kind: "pointer", to, ...qualifiers }));
    } else {
      return layers;
    }
  }
}

function parseName(cursor: Cursor, declarator: Declarator): void {
  declarator.scope = parseScope(cursor);
  const { line } = cursor.token;
  declarator.line = line;
  if (declarator.scope.length > 0 && cursor.at("*")) throw unsupported(line, "::*");
  if (
    cursor.at("operator") &&
    !/^[=;,]$/.test(cursor.peek(2).text) &&
    cursor.peek(2).kind !== "number"
  ) {
    cursor.advance();
    const { text } = cursor.advance();
    const closing = text === "(" ? ")" : text === "[" ? "]" : "";
    if (closing) expect(cursor, closing);
    else if (!OVERLOADABLE.test(text)) throw unsupported(line, `operator ${text}`);
    declarator.name = `operator${text}${closing}`;
  } else {
    declarator.name = expectNewName(cursor);
  }
}

/** Tells `int twice(int x)` from `Led red(13)`, and sees a function in `void blink(times) {`. */
function startsParameters(cursor: Cursor, { type }: Declarator): boolean {
  const first = cursor.peek(1);
  if (first.text === ")" || first.text === "..." || startsTypeId(cursor, 1)) return true;
  if (type.kind === "builtin" && type.name === "void") return true;
  if (first.kind === "name" && cursor.peek(2).kind === "name" && !cursor.valueNames.has(first.text))
    return true;
  // A brace inside the brackets starts a list or a lambda, and one after them a body.
  const end = afterBrackets(cursor, 0);
  const texts = Array.from({ length: end }, (_, offset) => cursor.peek(offset).text);
  const count = (bracket: string) => texts.filter((text) => text === bracket).length;
  return cursor.peek(end).text === "{" && count("(") === count(")");
}

/** `(int a, int b = 2)` */
export function parseParameters(cursor: Cursor): Pick<FunctionTypeNode, "parameters" | "variadic"> {
  const parameters: Parameter[] = [];
  let variadic = false;
  const scope = cursor.openScope();
  expect(cursor, "(");
  if (cursor.at("void") && cursor.peek(1).text === ")") cursor.advance();
  if (!/^[){;]$/.test(cursor.token.text)) {
    do {
      variadic = cursor.accept("...");
      if (!variadic) parameters.push(parseParameter(cursor));
    } while (!variadic && cursor.accept(","));
  }
  expect(cursor, ")", { inList: true });
  cursor.closeScope(scope);
  return { parameters, variadic };
}

function parseParameter(cursor: Cursor): Parameter {
  const { kind, text, line } = cursor.token;
  if (kind === "name" && !cursor.typeNames.has(text) && /^[,)=[]$/.test(cursor.peek(1).text)) {
    throw mistake(line, "parameterWithoutType", { name: text });
  }
  if (kind === "number" || kind === "string") throw mistake(line, "valueAsParameter");
  const { name, type } = parseDeclarator(cursor, parsePlainType(cursor), "optional");
  if (name) cursor.declareValue(name);
  return {
    line,
    name: name || null,
    type,
    defaultValue: cursor.accept("=") ? parseValue(cursor) : null,
  };
}
