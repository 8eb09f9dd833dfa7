import { findCommonSlip } from "@uno/sketch/syntax/common-slips";
import type { Cursor } from "@uno/sketch/syntax/cursor";
import { misplacedEnd, missingSymbol } from "@uno/sketch/syntax/gaps";
import { LIMITS, Mistake, mistake, unsupported } from "@uno/sketch/syntax/mistake";

// Each of these takes a token that the grammar needs, or says why it is not there.

export function expect(cursor: Cursor, symbol: string, options?: { inList: boolean }): void {
  if (!cursor.accept(symbol))
    throw findCommonSlip(cursor) ?? missingSymbol(cursor, symbol, options?.inList ?? false);
}

/** A semicolon that is plainly forgotten is reported, and reading goes on as if it were there. */
export function expectSemicolon(cursor: Cursor): void {
  if (cursor.accept(";")) {
    // `#define WAIT 5;` ends the statement in the middle of `WAIT * 2`.
    const { flaw } = cursor.previous;
    if (flaw && !cursor.token.startsLine && /^[*&]$/.test(cursor.token.text))
      throw new Mistake(flaw);
    return;
  }
  const slip = findCommonSlip(cursor);
  if (slip) throw slip;

  const { token, previous } = cursor;
  const first = cursor.tokens[cursor.statementStart];
  const startsStatement =
    token.kind === "keyword" || (previous.text === ")" && token.kind === "name");
  if (
    token.text === "{" &&
    first.text === "(" &&
    cursor.tokens[cursor.statementStart - 1]?.text === "else"
  ) {
    throw mistake(first.line, "elseWithCondition");
  }
  if (token.text === "{" && previous.text === ")") {
    throw mistake(first.line, first.text === "(" ? "conditionWithoutIf" : "functionWithoutType", {
      name: first.text,
    });
  }
  if (token.text === "}" || (token.startsLine ? !/^[)\]:]$/.test(token.text) : startsStatement)) {
    const diagnostic = { line: previous.line, code: "missingSemicolon" };
    if (cursor.errors.length >= LIMITS.errors) throw new Mistake(diagnostic, true);
    cursor.report(diagnostic);
    return;
  }
  throw misplacedEnd(cursor, first);
}

/** A name that is already declared somewhere, such as the one after a dot. */
export function expectMemberName(cursor: Cursor): string {
  const { token, previous } = cursor;
  const isFullStop =
    previous.text === "." &&
    token.startsLine &&
    token.indent <= previous.indent &&
    cursor.peek(-2).text === ")";
  if (token.kind === "name" && !isFullStop) return cursor.advance().text;
  if (token.text === "operator" || token.text === "~")
    throw unsupported(token.line, previous.text + token.text);
  if (previous.text === "." && token.startsLine)
    throw mistake(previous.line, "wrongSymbol", { found: ".", instead: ";" });
  throw findCommonSlip(cursor) ?? mistake(previous.line, "missingName", { after: previous.text });
}

/** The name that a declaration brings in. */
export function expectNewName(cursor: Cursor): string {
  const { token, previous } = cursor;
  const endsWithComma = previous.text === "," && token.startsLine;
  if (token.kind === "name" && (!endsWithComma || /^[,;=[({}]$/.test(cursor.peek(1).text)))
    return cursor.advance().text;
  const { line, text, expansion } = token;
  if (expansion) throw mistake(line, "nameIsMacro", { name: expansion.name });
  if (endsWithComma) throw mistake(previous.line, "wrongSymbol", { found: ",", instead: ";" });
  if (token.kind === "keyword" && /^[=;,([)}]$/.test(cursor.peek(1).text))
    throw mistake(line, "keywordAsName", { name: text });
  if (token.kind === "number") {
    const before = cursor.peek(-2);
    if (previous.text === "," && before.kind === "number") {
      throw token.spaced
        ? mistake(line, "listWithoutBraces")
        : mistake(line, "decimalComma", {
            found: `${before.text},${text}`,
            instead: `${before.text}.${text}`,
          });
    }
    throw mistake(line, "nameStartsWithDigit", { name: text });
  }
  if (text === "[") throw mistake(line, "bracketsBeforeName");
  if (previous.text === "," && token.kind === "keyword")
    throw mistake(line, "wrongSymbol", { found: ",", instead: ";" });
  if (previous.text === "," && !/^[;,]$/.test(text)) throw mistake(line, "listWithoutBraces");
  throw findCommonSlip(cursor) ?? mistake(previous.line, "missingName", { after: previous.text });
}
