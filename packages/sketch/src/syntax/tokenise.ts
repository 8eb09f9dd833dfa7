import type { Diagnostic } from "@uno/sketch/diagnostic";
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

/** Characters from a maths book, and how C spells them. */
const MATHS_SYMBOLS: Record<string, string> = {
  "×": "*",
  "·": "*",
  "÷": "/",
  "≤": "<=",
  "≥": ">=",
  "≠": "!=",
  "´": "'",
  "`": "'",
};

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

const ENTITIES: Record<string, string> = { "&lt;": "<", "&gt;": ">", "&amp;": "&", "&quot;": '"' };

/** What a web page or a chat leaves in copied code, and a comment's slashes the wrong way round. */
function findPasteFlaw(source: string, start: number, line: number): Diagnostic | null {
  const [found] = /^(?:&(?:lt|gt|amp|quot);|```|\\\\)/.exec(source.slice(start, start + 6)) ?? [];
  if (!found) return null;
  if (found === "```") return { line, code: "pastedFence" };
  return { line, code: "wrongSymbol", values: { found, instead: ENTITIES[found] ?? "//" } };
}

function findFlaw(
  kind: TokenKind,
  text: string,
  unclosed: boolean,
  line: number,
): Diagnostic | null {
  if (unclosed) {
    if (kind === "comment") return { line, code: "unclosedComment" };
    return { line, code: "unclosedQuote", values: { quote: kind === "string" ? '"' : "'" } };
  }
  if (kind === "name" && /[^\w$]/.test(text)) {
    const letter = /[^\w$]/.exec(text)?.[0] ?? "";
    return { line, code: "foreignLetter", values: { name: text, letter } };
  }
  if (kind !== "invalid") return null;
  const instead = MATHS_SYMBOLS[text];
  if (instead) return { line, code: "wrongSymbol", values: { found: text, instead } };
  const character = text < " " ? `U+${text.charCodeAt(0).toString(16).padStart(4, "0")}` : text;
  return { line, code: "strayCharacter", values: { character } };
}
