import { findFlaw, findPasteFlaw } from "@uno/sketch/syntax/flaws";
import { Lexer, tidySource } from "@uno/sketch/syntax/lexer";
import { KEYWORDS, type Token, type TokenKind } from "@uno/sketch/syntax/token";

const TAB_WIDTH = 2;
const FALL_THROUGH_NOTE =
  /thr(?:ough|u)|durch|\bbreak\b[^;]|\bbreak$|absicht|bewusst|purpose|intent|deliberat/i;

const WORD_OPERATORS = new Map(
  Object.entries({
    and: "&&",
    or: "||",
    not: "!",
    xor: "^",
    bitand: "&",
    bitor: "|",
    compl: "~",
    not_eq: "!=",
    and_eq: "&=",
    or_eq: "|=",
    xor_eq: "^=",
  }),
);

export interface Tokenised {
  /** Ends with an "end" token. */
  tokens: Token[];
  /** The line of a block comment that runs on into the next one, and so hides code. */
  runawayComment: number | null;
  /** The lines of comments which say that a case has no `break` on purpose. */
  fallThroughNotes: number[];
}

/** Tokens without comments. What cannot be read becomes an invalid token, since `#if` may skip it. */
export function tokenise(source: string): Tokenised {
  const tidy = tidySource(source);
  const lexer = new Lexer(tidy);
  const tokens: Token[] = [];
  let runawayComment: number | null = null;
  const fallThroughNotes: number[] = [];
  let line = 1;
  let indent = 0;
  let startsLine = true;
  let spaced = false;

  for (;;) {
    const lexeme = lexer.next();
    if (lexeme === "newline") {
      line++;
      indent = 0;
      startsLine = spaced = true;
      continue;
    }
    if (lexeme === "space") {
      if (startsLine) indent += lexer.text.length * (lexer.text[0] === "\t" ? TAB_WIDTH : 1);
      spaced = true;
      continue;
    }

    let { text } = lexer;
    const firstLine = line;
    if (lexeme === "comment" || lexeme === "continuation" || lexeme === "string") {
      for (let at = text.indexOf("\n"); at >= 0; at = text.indexOf("\n", at + 1)) line++;
    }
    if (lexeme === "continuation" || (lexeme === "comment" && !lexer.unclosed)) {
      if (text[1] === "*" && /[;{}][\s\S]*\/\*/.test(text.slice(0, 2000)))
        runawayComment ??= firstLine;
      if (FALL_THROUGH_NOTE.test(text)) fallThroughNotes.push(line);
      spaced = true;
      continue;
    }

    // A comment without an end is wrong wherever it starts, also in a directive's line.
    if (lexeme === "comment") startsLine = true;
    const flaw =
      (lexeme === "invalid" || text === "&" ? findPasteFlaw(tidy, lexer.start, firstLine) : null) ??
      findFlaw(lexeme, text, lexer.unclosed, firstLine);
    let kind: TokenKind = flaw ? "invalid" : lexeme;
    if (kind === "name") {
      const operator = WORD_OPERATORS.get(text);
      if (operator) [kind, text] = ["symbol", operator];
      else if (KEYWORDS.has(text)) kind = "keyword";
    }
    const isQuoted = kind === "string" || kind === "character";
    const prefix = isQuoted && !spaced ? tokens[tokens.length - 1] : null;
    if (prefix?.text === "u8" && kind === "string") {
      // Every text is UTF-8 already.
      Object.assign(prefix, { kind, text });
      continue;
    }
    if (prefix && /^[LuU]$/.test(prefix.text))
      prefix.flaw = { line, code: "unsupportedFeature", values: { what: `${prefix.text}"…"` } };
    if (kind === "end") {
      const last = tokens[tokens.length - 1]?.line ?? 1;
      tokens.push({
        kind,
        text,
        line: last,
        indent: 0,
        startsLine: true,
        spaced,
        expansion: null,
        flaw,
      });
      return { tokens, runawayComment, fallThroughNotes };
    }
    tokens.push({ kind, text, line: firstLine, indent, startsLine, spaced, expansion: null, flaw });
    startsLine = spaced = false;
  }
}
