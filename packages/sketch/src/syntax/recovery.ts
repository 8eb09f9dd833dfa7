import type { Cursor } from "@uno/sketch/syntax/cursor";
import { expect } from "@uno/sketch/syntax/expectations";
import { asMistake, LIMITS, Mistake } from "@uno/sketch/syntax/mistake";

/** A name that is wrong where it is declared is wrong again at every use. */
const ECHOING = /^(?:keywordAsName|nameStartsWithDigit|spaceInName|dashInName|unknownType)$/;

/** Reads `{`, then one item after another, then `}`. */
export function parseUntilClosed(cursor: Cursor, parseItem: () => void): void {
  const { line } = cursor.token;
  expect(cursor, "{");
  while (!cursor.accept("}")) {
    if (cursor.token.kind === "end") {
      throw new Mistake(
        { line: cursor.token.line, code: "missingClosingBrace", values: { opened: line } },
        true,
      );
    }
    parseOrSkip(cursor, parseItem);
  }
}

/** Reads one statement or declaration. After a mistake in it, moves on to the next. */
export function parseOrSkip(cursor: Cursor, parseItem: () => void): void {
  const { position, nesting, statementStart } = cursor;
  const scope = cursor.openScope();
  cursor.statementStart = position;
  cursor.chain = 0;
  try {
    parseItem();
  } catch (thrown) {
    const { diagnostic, isFatal } = asMistake(thrown);
    if (isFatal) throw thrown;
    // Where the braces do not pair up, there is no telling where the next statement starts.
    const isLost = cursor.unclosedBraces !== 0;
    if (isLost || ECHOING.test(diagnostic.code) || cursor.errors.length >= LIMITS.errors)
      throw new Mistake(diagnostic, true);
    cursor.report(diagnostic);
    cursor.unwindTo(nesting);
    cursor.closeScope(scope);
    skipStatement(cursor, position);
  }
  cursor.statementStart = statementStart;
}

/** Skips to the first line that follows both the mistake and a `;` or `}` of the outer level. */
function skipStatement(cursor: Cursor, start: number): void {
  const failedAt = cursor.position;
  cursor.moveTo(start);
  let depth = 0;
  do {
    const { text } = cursor.advance();
    if (text === "{") depth++;
    if (text === "}") depth--;
    if (depth > 0) continue;
    if (cursor.at("}")) return;
    const continues =
      cursor.at("else") ||
      cursor.at("{") ||
      (text === "}" && /^(?:while|;)$/.test(cursor.token.text));
    if (
      (text === ";" || text === "}") &&
      cursor.position > failedAt &&
      cursor.token.startsLine &&
      !continues
    )
      return;
  } while (cursor.token.kind !== "end");
}
