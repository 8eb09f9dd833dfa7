import { type Language, withDecimalMark } from "@uno/content/language";
import { checkStrings } from "@uno/content/tasks/words/strings";

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "300 ms" or "1.5 s", kept on one line. */
export function formatDuration(ms: number, language: Language): string {
  if (ms < 995) return `${ms < 20 ? Math.round(ms) : Math.round(ms / 10) * 10}\u00a0ms`;
  const seconds = String(Math.round(ms / 100) / 10);
  return `${withDecimalMark(seconds, language)}\u00a0s`;
}

/** "12, 11 and 10". */
export function listed(items: string[], language: Language): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${checkStrings(language)("and")} ${items[items.length - 1]}`;
}

/** Cuts what a sketch printed down to a length that fits in a sentence. */
export const shortened = (text: string, length = 48): string =>
  text.length > length ? `${text.slice(0, length)}…` : text;
