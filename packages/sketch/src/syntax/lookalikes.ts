// What tablets, word processors and web pages put in the place of the characters that C uses.

export const DOUBLE_QUOTES = '"“”„‟«»″＂';
export const SINGLE_QUOTES = "'‘’‚‛′＇";

const ODD_SPACE = /[\u0085\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]/;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/;
const SYMBOLS: Record<string, string> = {
  "−": "-",
  "–": "-",
  "‐": "-",
  "‑": "-",
  "—": "--",
  "…": "...",
};
const FULL_WIDTH_OFFSET = 0xfee0;

/** The plain spelling of a character outside quotes and comments; "" if it is invisible. */
export function plainSpelling(character: string): string {
  if (DOUBLE_QUOTES.includes(character) || SINGLE_QUOTES.includes(character)) return character;
  if (ODD_SPACE.test(character)) return " ";
  if (INVISIBLE.test(character)) return "";
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - FULL_WIDTH_OFFSET);
  return SYMBOLS[character] ?? character;
}
