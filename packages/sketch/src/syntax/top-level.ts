import type { Cursor } from "@uno/sketch/syntax/cursor";
import { parseDeclaration } from "@uno/sketch/syntax/declarations";
import { asMistake } from "@uno/sketch/syntax/mistake";
import { parseOrSkip } from "@uno/sketch/syntax/recovery";
import type { Declaration } from "@uno/sketch/syntax/tree";

/** Reads a whole file. Its mistakes are left in the cursor. */
export function parseFile(cursor: Cursor): Declaration[] {
  const declarations: Declaration[] = [];
  const parseNext = () => {
    for (const declaration of parseDeclaration(cursor, "file")) declarations.push(declaration);
  };
  try {
    while (cursor.token.kind !== "end") {
      if (!cursor.accept(";")) parseOrSkip(cursor, parseNext);
    }
  } catch (thrown) {
    cursor.report(asMistake(thrown).diagnostic);
  }
  return declarations;
}
