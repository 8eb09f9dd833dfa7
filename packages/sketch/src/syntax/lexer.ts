import { DOUBLE_QUOTES, plainSpelling, SINGLE_QUOTES } from "@uno/sketch/syntax/lookalikes";
import type { TokenKind } from "@uno/sketch/syntax/token";

const SYMBOL = /\.\.\.|<<=?|>>=?|->|::|##|\+\+|--|&&|\|\||[-+*/%&|^<>=!]=?|[~?:;,.()[\]{}#]/y;
const NUMBER = /\.?\d(?:[eEpP][+-]|[\w.])*/y;
const WORD = /[\w$\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0370-\u04ff]+/y;
const LINE_COMMENT = /(?:\\\r?\n|[^\r\n])*/y;
const CONTINUATION = /\\[ \t]*(?:\r\n?|\n)/y;
const RAW_STRING = /R"([^\s()\\]{0,16})\(/y;
const LONE_SYMBOLS = "(){}[];,";

export type Lexeme = TokenKind | "space" | "newline" | "continuation";

/**
 * Cuts text into lexemes, one for each call of `next`. It accepts any text and loses none, so both
 * the compiler and the editor's colours rest on it.
 */
export class Lexer {
  start = 0;
  end = 0;
  /** The comment or quoted text just read has no end. */
  unclosed = false;

  constructor(private readonly source: string) {}

  get text(): string {
    return this.source.slice(this.start, this.end);
  }

  next(): Lexeme {
    const { source } = this;
    const start = this.end;
    this.start = start;
    this.unclosed = false;
    if (start >= source.length) return "end";

    const character = source[start];
    this.end = start + 1;
    if (character === " " || character === "\t") {
      while (source[this.end] === character) this.end++;
      return "space";
    }
    if (character === "\n") return "newline";
    if (LONE_SYMBOLS.includes(character)) return "symbol";
    if (character === "\r") {
      if (source[this.end] === "\n") this.end++;
      return "newline";
    }
    if (character === "/" && source[this.end] === "/") {
      this.take(LINE_COMMENT);
      return "comment";
    }
    if (character === "/" && source[this.end] === "*")
      return this.readUntil("*/", start + 2, "comment");
    if (character <= "9" && this.take(NUMBER)) return "number";
    if (character === "R" && this.take(RAW_STRING)) {
      return this.readUntil(`)${source.slice(start + 2, this.end - 1)}"`, this.end, "string");
    }
    if (this.take(WORD)) return "name";
    if (this.take(SYMBOL)) return "symbol";
    if (DOUBLE_QUOTES.includes(character)) return this.readQuoted(DOUBLE_QUOTES, "string");
    if (SINGLE_QUOTES.includes(character)) return this.readQuoted(SINGLE_QUOTES, "character");
    if (this.take(CONTINUATION)) return "continuation";
    if (plainSpelling(character).trim() === "") return "space";
    if ((source.codePointAt(start) ?? 0) > 0xffff) this.end++;
    return "invalid";
  }

  private take(pattern: RegExp): boolean {
    pattern.lastIndex = this.start;
    if (!pattern.test(this.source)) return false;
    this.end = pattern.lastIndex;
    return true;
  }

  private readUntil(closer: string, from: number, kind: Lexeme): Lexeme {
    const found = this.source.indexOf(closer, from);
    this.unclosed = found < 0;
    this.end = found < 0 ? this.source.length : found + closer.length;
    return kind;
  }

  /** Curly quotes inside straight ones are text, unless no straight one closes the line. */
  private readQuoted(quotes: string, kind: Lexeme): Lexeme {
    const { source } = this;
    const straight = quotes[0];
    const opensStraight = source[this.start] === straight;
    let firstCurly = -1;
    let at = this.start + 1;
    for (; at < source.length && source[at] !== "\n" && source[at] !== "\r"; at++) {
      if (source[at] === "\\") {
        at += source.startsWith("\r\n", at + 1) ? 2 : 1;
      } else if (quotes.includes(source[at])) {
        if (source[at] === straight || !opensStraight) {
          this.end = at + 1;
          return kind;
        }
        if (firstCurly < 0) firstCurly = at;
      }
    }
    this.unclosed = firstCurly < 0;
    this.end = this.unclosed ? Math.min(at, source.length) : firstCurly + 1;
    return kind;
  }
}

/** The same sketch with plain line ends, and plain quotes, spaces and dashes in its code. */
export function tidySource(source: string): string {
  const text = source.includes("\r") ? source.replace(/\r\n?/g, "\n") : source;
  if (!/[^\t\n -~]/.test(text)) return text;

  const lexer = new Lexer(text);
  let tidy = "";
  for (let kind = lexer.next(); kind !== "end"; kind = lexer.next()) {
    const piece = lexer.text;
    if (kind === "space" || kind === "invalid") {
      tidy += plainSpelling(piece);
    } else if (kind === "character" || (kind === "string" && piece[0] !== "R")) {
      const quote = kind === "string" ? '"' : "'";
      tidy += lexer.unclosed ? quote + piece.slice(1) : quote + piece.slice(1, -1) + quote;
    } else {
      tidy += piece;
    }
  }
  return tidy;
}
