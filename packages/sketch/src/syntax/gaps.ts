import { findCommonSlip, spellBack } from "@uno/sketch/syntax/common-slips";
import type { Cursor } from "@uno/sketch/syntax/cursor";
import { LIMITS, type Mistake, mistake, unsupported } from "@uno/sketch/syntax/mistake";
import { afterBrackets, typeLength } from "@uno/sketch/syntax/specifiers";
import { closestName } from "@uno/sketch/syntax/spelling";
import {
  isWord,
  SPECIFIERS,
  STATEMENT_KEYWORDS,
  type Token,
  TYPE_KEYWORDS,
} from "@uno/sketch/syntax/token";

// What to say when the next token is not the one that the grammar needs. The compiler notices a
// gap at the token after it, which is often on a later line, so these blame the token before it.

const OPENING: Record<string, string> = { ")": "(", "]": "[", "}": "{" };
const CLOSING: Record<string, string> = { "(": ")", "[": "]" };

const startsValue = ({ kind, text }: Token): boolean =>
  kind === "keyword"
    ? !STATEMENT_KEYWORDS.has(text)
    : (kind !== "symbol" && kind !== "end") || /^[!{]$/.test(text);

const between = (cursor: Cursor): { before: string; after: string } => ({
  before: spellBack(cursor.previous),
  after: spellBack(cursor.token),
});

export function unexpected(cursor: Cursor): Mistake {
  const { token, previous } = cursor;
  const slip = findCommonSlip(cursor);
  if (slip) return slip;
  if (token.kind === "end")
    return mistake(token.line, "unfinishedLine", { after: spellBack(previous) });
  const opening = OPENING[token.text];
  if (opening && token.startsLine && cursor.unclosedBraces > 0)
    return mistake(token.line, "wrongClosingBrace", { found: token.text });
  if (opening) return mistake(token.line, "extraClosing", { symbol: token.text, opening });
  return mistake(token.line, "unexpectedToken", { found: spellBack(token) });
}

export function missingSymbol(cursor: Cursor, symbol: string, inList: boolean): Mistake {
  const { token, previous } = cursor;
  const opening = OPENING[symbol];
  const wrong = (instead: string) =>
    mistake(token.line, "wrongSymbol", { found: token.text, instead });

  if (symbol === "{")
    return token.text === "(" || token.text === "["
      ? wrong("{")
      : mistake(previous.line, "missingOpeningBrace");
  if (!opening) {
    if (symbol === ":" && token.text === ",") return mistake(token.line, "caseWithCommas");
    if (
      symbol === ":" &&
      token.text === ";" &&
      /^(?:case|default)$/.test(cursor.tokens[cursor.statementStart].text)
    )
      return wrong(":");
    return mistake(previous.line, "missingSymbol", { symbol, after: spellBack(previous) });
  }

  const closesLater = isClosedLater(cursor, opening, symbol);
  if (closesLater) {
    if (inList && /^[;.:]$/.test(token.text) && cursor.peek(1).text !== symbol) return wrong(",");
    if (token.text === ";") return mistake(token.line, "semicolonInBrackets", { opening, symbol });
    if (startsValue(token)) return missingJoin(cursor, inList);
    return unexpected(cursor);
  }
  if (OPENING[token.text] && !token.startsLine && token.text !== "}" && symbol !== "]")
    return wrong(symbol);
  const line = symbol === "]" ? Math.min(previous.line, lineOfOpening(cursor)) : previous.line;
  return mistake(line, "missingClosing", { symbol, opening });
}

/** Two values stand side by side inside brackets. */
function missingJoin(cursor: Cursor, inList: boolean): Mistake {
  const { token, previous } = cursor;
  const { line } = previous;
  const { before, after } = between(cursor);
  const isUnknown = ({ kind, text }: Token) => kind === "name" && !cursor.valueNames.has(text);
  if (inList && /^\d+\.$/.test(previous.text))
    return mistake(line, "wrongSymbol", { found: ".", instead: "," });
  if (before === "INPUT" && /^PULL_?UP$/i.test(after))
    return mistake(line, "spaceInName", { name: `${before} ${after}`, instead: "INPUT_PULLUP" });
  const isQuoted = previous.kind === "string" && !token.spaced && cursor.peek(1).kind === "string";
  if (isQuoted && isUnknown(token)) return mistake(line, "quotesInText");
  const isPrinted = /^print(?:ln)?$/.test(cursor.peek(-3).text);
  if (isPrinted && isUnknown(previous) && isUnknown(token))
    return mistake(line, "textWithoutQuotes");
  return mistake(line, inList ? "missingComma" : "missingOperator", { before, after });
}

function lineOfOpening(cursor: Cursor): number {
  let offset = -1;
  while (cursor.peek(offset).text !== "[" && offset > -LIMITS.chain) offset--;
  return cursor.peek(offset).line;
}

/** The bracket that is open here has its partner further on in the same statement. */
function isClosedLater(cursor: Cursor, opening: string, closing: string): boolean {
  if (closing === "}") return cursor.unclosedBraces <= 0;
  for (let offset = 0, depth = 0; offset < LIMITS.chain; offset++) {
    const { text, kind, startsLine } = cursor.peek(offset);
    const endsStatement = startsLine && offset > 0 && cursor.peek(offset - 1).text === ";";
    if (kind === "end" || text === "{" || text === "}" || endsStatement) return false;
    if (text === opening) depth++;
    if (text === closing && depth-- === 0) return true;
  }
  return false;
}

/** The statement is complete, yet more follows on its line. */
export function misplacedEnd(cursor: Cursor, first: Token): Mistake {
  const { token, previous } = cursor;
  const { line } = token;
  if (token.text === ":" && cursor.typeNames.has(previous.text))
    return mistake(line, "wrongSymbol", { found: ":", instead: "::" });
  if (token.text === ":")
    return mistake(line, "wrongSymbol", {
      found: ":",
      instead: cursor.peek(1).startsLine || cursor.peek(1).text === "}" ? ";" : "/",
    });
  const next = cursor.peek(1);
  if (token.text === "-" && previous.kind === "name" && !token.spaced) {
    return mistake(line, "dashInName", {
      name: `${previous.text}-${next.text}`,
      instead: `${previous.text}_${next.text}`,
    });
  }
  if (token.text === "==") return mistake(line, "wrongSymbol", { found: "==", instead: "=" });
  if (!startsValue(token)) return unexpected(cursor);

  const beforeName = cursor.peek(-2);
  const isDeclared =
    previous.kind === "name" &&
    previous !== first &&
    (TYPE_KEYWORDS.has(beforeName.text) || cursor.isTypeName(beforeName.text));
  if (
    isDeclared &&
    isWord(token) &&
    /^[=;,([]$/.test(next.text) &&
    !cursor.valueNames.has(token.text)
  ) {
    const joined = previous.text + token.text[0].toUpperCase() + token.text.slice(1);
    const instead = joined.replace(/^setUp$/, "setup");
    return mistake(line, "spaceInName", { name: `${previous.text} ${token.text}`, instead });
  }
  if (isDeclared) return mistake(line, "missingSymbol", { symbol: "=", after: previous.text });

  const isCallee = previous.kind === "name" && (previous === first || beforeName.text === ".");
  if (isCallee && !(previous === first && cursor.valueNames.has(first.text))) {
    return mistake(line, "callWithoutBrackets", { name: previous.text });
  }
  return mistake(line, "missingOperator", between(cursor));
}

/** `2(x + 1)`, as in a maths book. */
export function numberBeforeBracket({ token, previous }: Cursor): Mistake {
  if (token.startsLine) return mistake(previous.line, "missingSemicolon");
  if (previous.expansion) return mistake(token.line, "notAFunction", { name: spellBack(previous) });
  return mistake(token.line, "missingSymbol", { symbol: "*", after: previous.text });
}

export function missingValue(cursor: Cursor): Mistake {
  const { token, previous } = cursor;
  const slip = findCommonSlip(cursor);
  if (slip) return slip;
  if (typeLength(cursor, 0) > 0 && cursor.peek(1).text === ".")
    return mistake(token.line, "typeUsedAsObject", { name: token.text });
  if (cursor.position === cursor.statementStart) {
    const lacksBody = token.text === "}" || token.text === "else";
    return lacksBody
      ? mistake(previous.line, "unfinishedLine", { after: spellBack(previous) })
      : unexpected(cursor);
  }
  if (token.startsLine) {
    return previous.text === ","
      ? mistake(previous.line, "wrongSymbol", { found: ",", instead: ";" })
      : mistake(previous.line, "unfinishedLine", { after: spellBack(previous) });
  }
  if (token.text === "[" && previous.text === "=")
    return mistake(token.line, "wrongSymbol", { found: "[ ]", instead: "{ }" });
  if (typeLength(cursor, 0) > 0)
    return mistake(token.line, "typeInsteadOfValue", { name: token.text });
  if (token.kind === "keyword") return mistake(token.line, "keywordAsName", { name: token.text });
  if (previous.text === "[" && token.text === "]" && cursor.peek(1).text === "=")
    return mistake(token.line, "assigningArray");
  if (previous.text === "[" && token.text === "=")
    return mistake(token.line, "missingClosing", { symbol: "]", opening: "[" });
  if (token.text === ";" && CLOSING[previous.text]) {
    return mistake(token.line, "missingClosing", {
      symbol: CLOSING[previous.text],
      opening: previous.text,
    });
  }
  return mistake(token.line, "missingValue", between(cursor));
}

/** A declaration must start here, but no type does. */
export function missingType(cursor: Cursor): Mistake {
  const { token } = cursor;
  const { text: name, line, kind } = token;
  const next = cursor.peek(1);
  const isFirst = cursor.position === cursor.statementStart;
  const isCalled = kind === "name" && next.text === "(";

  if (isCalled && name === "ISR") return unsupported(line, "ISR");
  const slip = findCommonSlip(cursor);
  if (slip) return slip;
  if (kind === "name" && next.text === "<" && !cursor.valueNames.has(name))
    return unsupported(line, `${name}<…>`);

  const nameFollows =
    (isWord(next) && !next.startsLine) ||
    (/^[*&]$/.test(next.text) && cursor.peek(2).kind === "name");
  if (kind === "name" && nameFollows) {
    const instead = closestName(name, [...TYPE_KEYWORDS, ...cursor.typeNames, ...SPECIFIERS]);
    return instead
      ? mistake(line, "misspeltKeyword", { name, instead })
      : mistake(line, "unknownType", { name });
  }
  if (isCalled && cursor.peek(afterBrackets(cursor, 1)).text === "{")
    return mistake(line, "functionWithoutType", { name });
  if (kind === "name" && /^[=;[,]$/.test(next.text) && !(isFirst && cursor.valueNames.has(name))) {
    return mistake(line, "variableWithoutType", { name });
  }
  if (isFirst && name === "{") return mistake(line, "blockWithoutFunction");
  if (isFirst && (isWord(token) || name === "++" || name === "--")) {
    return mistake(line, next.startsLine && kind === "name" ? "looksLikeNote" : "outsideFunction");
  }
  return unexpected(cursor);
}
