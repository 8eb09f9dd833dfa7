import type { Cursor } from "@uno/sketch/syntax/cursor";
import { parseAbstractType, parseParameters } from "@uno/sketch/syntax/declarators";
import { expect, expectMemberName } from "@uno/sketch/syntax/expectations";
import { missingValue, numberBeforeBracket } from "@uno/sketch/syntax/gaps";
import { readNumber, readQuoted } from "@uno/sketch/syntax/literals";
import { mistake, unsupported } from "@uno/sketch/syntax/mistake";
import {
  parsePlainType,
  parseScope,
  startsTypeId,
  typeLength,
} from "@uno/sketch/syntax/specifiers";
import { parseBlock } from "@uno/sketch/syntax/statements";
import { CAST_KEYWORDS, type Token } from "@uno/sketch/syntax/token";
import type {
  ArithmeticOperator,
  BinaryOperator,
  Expression,
  ExpressionOf,
  Initialiser,
  TypeNode,
  UnaryOperator,
} from "@uno/sketch/syntax/tree";
import { builtinType, pointerType } from "@uno/sketch/syntax/type-builders";

const PRECEDENCE = new Map(
  ["||", "&&", "|", "^", "&", "== !=", "< <= > >=", "<< >>", "+ -", "* / %"].flatMap(
    (level, index) => level.split(" ").map((operator) => [operator, index + 1] as const),
  ),
);
const ASSIGNMENTS = new Set("= += -= *= /= %= <<= >>= &= |= ^=".split(" "));
const UNARY = new Set("+ - ! ~ * &".split(" "));

export function parseExpression(cursor: Cursor): Expression {
  let left = parseAssignment(cursor);
  while (cursor.accept(",")) {
    cursor.link();
    left = { kind: "binary", line: left.line, operator: ",", left, right: parseAssignment(cursor) };
  }
  return left;
}

/** Any expression but one joined by commas. */
export function parseAssignment(cursor: Cursor): Expression {
  const chainBefore = cursor.chain;
  cursor.chain = 0;
  cursor.enter();
  let node = parseBinary(cursor, 1);
  const { line } = node;
  if (cursor.accept("?")) {
    // GCC's `a ?: b` works `a` out once, which for a plain name is the same as twice.
    if (cursor.at(":") && node.kind !== "name") throw unsupported(line, "?:");
    const whenTrue = cursor.at(":") ? { ...node } : parseExpression(cursor);
    expect(cursor, ":");
    node = { kind: "conditional", line, test: node, whenTrue, whenFalse: parseAssignment(cursor) };
  } else if (ASSIGNMENTS.has(cursor.token.text)) {
    const operator = (cursor.advance().text.slice(0, -1) || null) as ArithmeticOperator | null;
    node = { kind: "assign", line, operator, target: node, value: parseValue(cursor) };
  }
  cursor.leave();
  cursor.chain = Math.max(chainBefore, cursor.chain);
  return node;
}

/** An expression, or a list in braces. */
export function parseValue(cursor: Cursor): Expression {
  return cursor.at("{") ? parseList(cursor) : parseAssignment(cursor);
}

/** `(a, b)` */
function parseArguments(cursor: Cursor): Expression[] {
  const args: Expression[] = [];
  expect(cursor, "(");
  if (cursor.accept(")")) return args;
  do args.push(parseValue(cursor));
  while (cursor.accept(","));
  expect(cursor, ")", { inList: true });
  return args;
}

/** `(a, b)` or `{a, b}`, if one follows. */
export function parseDirectInitialiser(cursor: Cursor): Initialiser | null {
  if (cursor.at("(")) return { kind: "arguments", args: parseArguments(cursor) };
  return cursor.at("{") ? { kind: "value", value: parseList(cursor) } : null;
}

function parseList(cursor: Cursor): ExpressionOf<"list"> {
  const { line } = cursor.advance();
  const items: Expression[] = [];
  const fields: (string | null)[] = [];
  cursor.enter();
  while (!cursor.at("}")) {
    if (cursor.at("[") && cursor.peek(1).kind === "number")
      throw unsupported(cursor.token.line, "[…] =");
    const field = cursor.accept(".") ? expectMemberName(cursor) : null;
    if (field) expect(cursor, "=");
    fields.push(field);
    items.push(parseValue(cursor));
    if (!cursor.accept(",")) break;
  }
  expect(cursor, "}", { inList: true });
  cursor.leave();
  return { kind: "list", line, items, fields: fields.some(Boolean) ? fields : null };
}

function parseBinary(cursor: Cursor, lowest: number): Expression {
  const first = cursor.token;
  let left = parseUnary(cursor);
  for (;;) {
    const precedence = PRECEDENCE.get(cursor.token.text) ?? 0;
    if (precedence < lowest) return left;
    const operator = cursor.advance().text as BinaryOperator;
    cursor.link();
    const right = parseBinary(cursor, precedence + 1);
    left = fromMacro({ kind: "binary", line: left.line, operator, left, right }, first, cursor);
  }
}

function fromMacro(node: Expression, first: Token, cursor: Cursor): Expression {
  if (first.expansion && first.expansion === cursor.previous.expansion)
    node.macro = first.expansion.name;
  return node;
}

function parseOperand(cursor: Cursor): Expression {
  cursor.enter();
  const operand = parseUnary(cursor);
  cursor.leave();
  return operand;
}

function parseUnary(cursor: Cursor): Expression {
  const first = cursor.token;
  const isPrefixed = first.kind === "symbol" || first.kind === "keyword";
  const node =
    (isPrefixed && parsePrefixed(cursor)) ||
    parsePostfix(cursor, fromMacro(parsePrimary(cursor), first, cursor));
  return fromMacro(node, first, cursor);
}

function parsePrefixed(cursor: Cursor): Expression | null {
  const { text, line } = cursor.token;
  if (UNARY.has(text)) {
    cursor.advance();
    return { kind: "unary", line, operator: text as UnaryOperator, operand: parseOperand(cursor) };
  }
  if (text === "++" || text === "--") {
    cursor.advance();
    return { kind: "update", line, operator: text, prefix: true, operand: parseOperand(cursor) };
  }
  if (text === "(" && startsTypeId(cursor, 1)) {
    const type = parseBracketedType(cursor);
    if (!cursor.at("{")) return { kind: "cast", line, type, operand: parseOperand(cursor) };
    return parsePostfix(cursor, {
      kind: "construct",
      line,
      type,
      args: parseList(cursor).items,
      braces: true,
    });
  }
  if (cursor.accept("sizeof")) {
    return cursor.at("(") && startsTypeId(cursor, 1)
      ? { kind: "sizeofType", line, type: parseBracketedType(cursor) }
      : { kind: "sizeofValue", line, operand: parseOperand(cursor) };
  }
  if (cursor.accept("delete")) {
    const array = cursor.accept("[");
    if (array) expect(cursor, "]");
    return { kind: "delete", line, array, operand: parseOperand(cursor) };
  }
  return cursor.accept("new") ? parseNew(cursor, line) : null;
}

function parseBracketedType(cursor: Cursor, opening = "(", closing = ")"): TypeNode {
  expect(cursor, opening);
  const type = parseAbstractType(cursor);
  expect(cursor, closing);
  return type;
}

function parseNew(cursor: Cursor, line: number): Expression {
  if (cursor.at("(")) throw unsupported(line, "new (…)");
  let type = parsePlainType(cursor);
  while (cursor.accept("*")) {
    cursor.link();
    type = pointerType(type);
  }
  const count = cursor.at("[") ? parseSubscript(cursor) : null;
  if (cursor.at("[")) throw unsupported(line, "new […][…]");
  return { kind: "new", line, type, count, initialiser: parseDirectInitialiser(cursor) };
}

function parseSubscript(cursor: Cursor): Expression {
  cursor.advance();
  const index = parseExpression(cursor);
  expect(cursor, "]");
  return index;
}

function parsePostfix(cursor: Cursor, start: Expression): Expression {
  const { line } = start;
  for (let node = start; ; cursor.link()) {
    const { text, startsLine } = cursor.token;
    if (text === "(") {
      if (cursor.previous.kind === "number") throw numberBeforeBracket(cursor);
      node = { kind: "call", line, callee: node, args: parseArguments(cursor) };
    } else if (text === "[") {
      node = { kind: "index", line, target: node, index: parseSubscript(cursor) };
    } else if (text === "." || text === "->") {
      cursor.advance();
      node = {
        kind: "member",
        line,
        target: node,
        scope: parseScope(cursor),
        name: expectMemberName(cursor),
        arrow: text === "->",
      };
    } else if (
      (text === "++" || text === "--") &&
      !(startsLine && cursor.peek(1).kind === "name")
    ) {
      cursor.advance();
      node = { kind: "update", line, operator: text, prefix: false, operand: node };
    } else {
      return node;
    }
  }
}

function parsePrimary(cursor: Cursor): Expression {
  const { kind, text, line } = cursor.token;
  if (kind === "number") return readNumber(cursor.advance());
  if (kind === "string") return parseText(cursor);
  if (kind === "character") {
    const bytes: number[] = [];
    readQuoted(cursor.advance(), bytes);
    if (bytes.length === 0) throw mistake(line, "emptyCharacter");
    return { kind, line, bytes };
  }

  const length = typeLength(cursor, 0);
  const follower = cursor.peek(length).text;
  if (length > 0 && (follower === "(" || follower === "{")) {
    const type = parsePlainType(cursor);
    const braces = follower === "{";
    return {
      kind: "construct",
      line,
      type,
      args: braces ? parseList(cursor).items : parseArguments(cursor),
      braces,
    };
  }
  if (length === 0 && (kind === "name" || text === "::")) {
    const scope = parseScope(cursor);
    return { kind: "name", line, name: expectMemberName(cursor), scope };
  }

  if (text === "(") {
    if (cursor.peek(1).text === "{") throw unsupported(line, "({ … })");
    cursor.advance();
    const inner = parseExpression(cursor);
    expect(cursor, ")");
    inner.parenthesised = true;
    return inner;
  }
  if (cursor.accept("true") || cursor.accept("false"))
    return { kind: "boolean", line, value: text === "true" };
  if (cursor.accept("nullptr")) return { kind: "nullptr", line };
  if (cursor.accept("this")) return { kind: "this", line };
  if (CAST_KEYWORDS.has(text)) {
    cursor.advance();
    const type = parseBracketedType(cursor, "<", ">");
    expect(cursor, "(");
    const operand = parseExpression(cursor);
    expect(cursor, ")");
    return { kind: "cast", line, type, operand };
  }
  if (text === "[" && startsLambda(cursor)) return parseLambda(cursor);
  throw missingValue(cursor);
}

function parseText(cursor: Cursor): Expression {
  const text: ExpressionOf<"string"> = { kind: "string", line: cursor.token.line, bytes: [] };
  for (;;) {
    readQuoted(cursor.advance(), text.bytes);
    const { token, previous } = cursor;
    if (token.kind !== "string") return text;
    if (!token.startsLine && !token.expansion && !previous.expansion) text.joinedInLine = true;
  }
}

function startsLambda(cursor: Cursor): boolean {
  let length = 1;
  while (cursor.peek(length).kind === "name" || /^(?:[&=,]|this)$/.test(cursor.peek(length).text))
    length++;
  if (cursor.peek(length).text !== "]" || !/^[({]$/.test(cursor.peek(length + 1).text))
    return false;
  if (length > 1) throw unsupported(cursor.token.line, "[&](…) { … }");
  return true;
}

function parseLambda(cursor: Cursor): Expression {
  const { line } = cursor.token;
  const scope = cursor.openScope();
  cursor.moveTo(cursor.position + 2);
  const signature = cursor.at("(") ? parseParameters(cursor) : { parameters: [], variadic: false };
  const returns = cursor.accept("->") ? parseAbstractType(cursor) : builtinType("auto");
  const body = parseBlock(cursor);
  cursor.closeScope(scope);
  return { kind: "lambda", line, type: { kind: "function", returns, ...signature }, body };
}
