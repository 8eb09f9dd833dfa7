import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { TokenKind } from "@uno/sketch/syntax/token";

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

const ENTITIES: Record<string, string> = { "&lt;": "<", "&gt;": ">", "&amp;": "&", "&quot;": '"' };

/** What a web page or a chat leaves in copied code, and a comment's slashes the wrong way round. */
export function findPasteFlaw(source: string, start: number, line: number): Diagnostic | null {
  const [found] = /^(?:&(?:lt|gt|amp|quot);|```|\\\\)/.exec(source.slice(start, start + 6)) ?? [];
  if (!found) return null;
  if (found === "```") return { line, code: "pastedFence" };
  return { line, code: "wrongSymbol", values: { found, instead: ENTITIES[found] ?? "//" } };
}

export function findFlaw(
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
