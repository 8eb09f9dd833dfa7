import type { Diagnostic } from "@uno/sketch/diagnostic";
import { countUnclosedBraces } from "@uno/sketch/syntax/braces";
import { Cursor } from "@uno/sketch/syntax/cursor";
import { type Header, type HeaderTable, typeNamesOf } from "@uno/sketch/syntax/headers";
import { LIMITS } from "@uno/sketch/syntax/mistake";
import { findUnreadable, rootCauses } from "@uno/sketch/syntax/root-causes";
import type { Token } from "@uno/sketch/syntax/token";
import { tokenise } from "@uno/sketch/syntax/tokenise";
import { parseFile } from "@uno/sketch/syntax/top-level";
import type { Declaration } from "@uno/sketch/syntax/tree";

export interface ParsedSketch {
  /** Arduino.h first, then every other header in use, each after the ones that it includes. */
  headers: Header[];
  declarations: Declaration[];
  /** With an error here the tree is not worth checking. */
  errors: Diagnostic[];
  /** After macros. Some traps show only in the layout. */
  tokens: Token[];
  fallThroughNotes: number[];
  /** The names of all macros, to suggest one for a misspelt name. */
  macroNames(): string[];
}

export function parseSketch(source: string, table: HeaderTable): ParsedSketch {
  const preprocessor = table.startFile();
  const { headers, macros } = preprocessor;
  const parsed: ParsedSketch = {
    headers,
    declarations: [],
    errors: [],
    tokens: [],
    fallThroughNotes: [],
    macroNames: () => macros.names(),
  };
  if (source.length > LIMITS.sourceLength) {
    return {
      ...parsed,
      errors: [{ line: 1, code: "sketchTooLong", values: { limit: LIMITS.sourceLength / 1000 } }],
    };
  }

  const written = tokenise(source);
  const { fallThroughNotes } = written;
  const tokens = preprocessor.run(written.tokens);
  // Text that cannot be cut into tokens makes nonsense of whatever follows, so it is reported alone.
  const unreadable = findUnreadable(tokens);
  if (unreadable.length > 0) return { ...parsed, errors: unreadable };
  if (preprocessor.errors.length > 0) return { ...parsed, errors: preprocessor.errors };

  const cursor = new Cursor(tokens, typeNamesOf(headers));
  cursor.unclosedBraces = countUnclosedBraces(tokens);
  const declarations = parseFile(cursor);
  const errors = rootCauses(cursor, written, table);
  return { headers, declarations, errors, tokens, fallThroughNotes, macroNames: parsed.macroNames };
}
