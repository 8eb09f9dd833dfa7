import type { Diagnostic } from "@uno/sketch/diagnostic";
import { findBraceMistake } from "@uno/sketch/syntax/braces";
import type { Cursor } from "@uno/sketch/syntax/cursor";
import type { HeaderTable } from "@uno/sketch/syntax/headers";
import { LIMITS } from "@uno/sketch/syntax/mistake";
import type { Token } from "@uno/sketch/syntax/token";
import type { Tokenised } from "@uno/sketch/syntax/tokenise";

/** Errors where the parser itself saw which brace is missing. */
const BRACE_ERRORS =
  /^(?:missingOpeningBrace|missingBraceBeforeElse|missingClosing|wrongSymbol|listWithoutBraces)$/;

/** What the parser's errors come down to, in view of the whole text. */
export function rootCauses(
  cursor: Cursor,
  { tokens, runawayComment }: Tokenised,
  table: HeaderTable,
): Diagnostic[] {
  const errors = cursor.errors.map((error) => withLibraryAdvice(error, table));
  if (errors.length > 0 && hasLineNumbers(tokens))
    return [{ line: tokens[0].line, code: "pastedLineNumbers" }];
  if (cursor.unclosedBraces === 0) return errors;
  if (errors.length > 0 && runawayComment !== null && runawayComment <= errors[0].line)
    return [{ line: runawayComment, code: "unclosedComment" }];
  return withBraceMistake(errors, cursor.tokens);
}

/** A listing that was copied from a book or a site together with its numbers. */
function hasLineNumbers(tokens: Token[]): boolean {
  const starts = tokens.filter(({ startsLine, kind }) => startsLine && kind !== "end").slice(0, 3);
  return starts.length === 3 && starts.every(({ kind }) => kind === "number");
}

/** One error a line, and one for each wrongly spelled name however often it is used. */
export function findUnreadable(tokens: Token[]): Diagnostic[] {
  const byLine = new Map<number, Diagnostic>();
  const names = new Set<unknown>();
  for (const { kind, flaw } of tokens) {
    if (kind !== "invalid" || !flaw || byLine.size >= LIMITS.errors) continue;
    const name = flaw.values?.name;
    // The quote on the next line is this one's partner.
    if (flaw.code === "unclosedQuote" && byLine.get(flaw.line - 1)?.code === flaw.code) continue;
    // What looks stray before a lone quote is most likely meant to be inside the text.
    if (flaw.code === "unclosedQuote" || !(byLine.has(flaw.line) || (name && names.has(name))))
      byLine.set(flaw.line, flaw);
    names.add(name);
  }
  return [...byLine.values()];
}

/** Keeps the errors that come before the missing or spare brace. Later ones are its echoes. */
function withBraceMistake(errors: Diagnostic[], tokens: Token[]): Diagnostic[] {
  const brace = findBraceMistake(tokens);
  // With a spare }, a function or list that lacks its { is the whole explanation.
  const lacksOpening = errors.some(
    ({ code }) => code === "missingOpeningBrace" || code === "listWithoutBraces",
  );
  const isPastLimit = errors.some(({ values }) => values?.limit);
  const isMistyped = errors.some(({ code }) => code === "wrongClosingBrace");
  if (!brace || isPastLimit || isMistyped || (lacksOpening && brace.code !== "missingClosingBrace"))
    return errors;
  const earlier = errors.filter(
    (error) =>
      error.line < brace.line || (error.line === brace.line && BRACE_ERRORS.test(error.code)),
  );
  const isExplained = earlier.some((error) => error.code !== "missingSemicolon");
  return isExplained ? earlier : [...earlier, brace];
}

function withLibraryAdvice(error: Diagnostic, table: HeaderTable): Diagnostic {
  if (error.code !== "unknownType" && error.code !== "misspeltKeyword") return error;
  const name = String(error.values?.name);
  const library = table.declaring(name);
  return library ? { line: error.line, code: "missingInclude", values: { name, library } } : error;
}
