import type { Diagnostic } from "@uno/sketch/diagnostic";

export type TokenKind =
  "name" | "keyword" | "number" | "string" | "character" | "symbol" | "comment" | "invalid" | "end";

/** One use of a macro. Every token that it expands to shares this object. */
export interface Expansion {
  name: string;
  /** The macro, this one or one inside it, that pastes a sum beside a stronger operator. */
  lacksBrackets?: string;
}

export interface Token {
  kind: TokenKind;
  /** Spelled the plain way: straight quotes, `&&` for `and`. */
  text: string;
  line: number;
  /** How far the token's line is indented. */
  indent: number;
  startsLine: boolean;
  /** White space comes before it. */
  spaced: boolean;
  expansion: Expansion | null;
  /** What to say if the sketch goes wrong at this token. Every invalid token has one. */
  flaw: Diagnostic | null;
}

const wordsOf = (text: string) => new Set(text.split(/\s+/));

export const TYPE_KEYWORDS = wordsOf(
  "void auto bool char short int long signed unsigned float double",
);

/** Words that start a declaration without being its type. */
export const SPECIFIERS = wordsOf(`const volatile static extern constexpr inline register mutable
  typedef virtual explicit friend struct class union enum decltype typeof __typeof__ __attribute__`);

export const UNSUPPORTED_KEYWORDS = wordsOf(`template typename asm __asm __asm__ try catch
  throw typeid dynamic_cast alignas alignof thread_local wchar_t char16_t char32_t`);

export const STATEMENT_KEYWORDS = wordsOf(
  "if else for while do switch case default break continue return goto",
);

export const CAST_KEYWORDS = wordsOf("static_cast reinterpret_cast const_cast");

export const KEYWORDS = new Set([
  ...TYPE_KEYWORDS,
  ...SPECIFIERS,
  ...UNSUPPORTED_KEYWORDS,
  ...STATEMENT_KEYWORDS,
  ...CAST_KEYWORDS,
  ...wordsOf(`true false nullptr this sizeof new delete operator public private protected using
    namespace static_assert noexcept`),
]);

export const isWord = (token: Token): boolean => token.kind === "name" || token.kind === "keyword";

/** Like a spread, but with the lexer's shape, so that the parser meets only one. */
export function copyToken(token: Token): Token {
  const copy = tokenAt(token, token.kind, token.text);
  copy.flaw = token.flaw;
  return copy;
}

/** A token in the place of another, with the same fields in the same order as the lexer's. */
export function tokenAt(place: Token, kind: TokenKind, text: string): Token {
  return {
    kind,
    text,
    line: place.line,
    indent: place.indent,
    startsLine: place.startsLine,
    spaced: place.spaced,
    expansion: place.expansion,
    flaw: null,
  };
}
