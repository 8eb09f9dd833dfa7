import type { Cursor } from "@uno/sketch/syntax/cursor";
import { Mistake, mistake, unsupported } from "@uno/sketch/syntax/mistake";
import { afterBrackets } from "@uno/sketch/syntax/specifiers";
import { closestName } from "@uno/sketch/syntax/spelling";
import {
  isWord,
  STATEMENT_KEYWORDS,
  type Token,
  TYPE_KEYWORDS,
  UNSUPPORTED_KEYWORDS,
} from "@uno/sketch/syntax/token";

const LONGEST_QUOTE = 24;
const LONGEST_LINE = 200;
const TYPE_WORDS = [...TYPE_KEYWORDS, "const", "static", "volatile", "byte", "String", "boolean"];

/** Two symbols that were meant as one. */
const OPERATOR_SLIPS = new Map(
  Object.entries({
    "=>": ">=",
    "=<": "<=",
    "<>": "!=",
    "===": "==",
    "!==": "!=",
    ":=": "=",
    "=*": "*=",
    "=/": "/=",
    ...Object.fromEntries(
      ["==", "<=", ">=", "!=", "&&", "||", "++", "--", "+=", "-="].map((joined) => [
        joined,
        joined,
      ]),
    ),
  }),
);

/** Words from other languages, and words run together. */
const FOREIGN_KEYWORDS = new Map(
  Object.entries({
    fi: "if",
    repeat: "for",
    elif: "else if",
    elseif: "else if",
    elsif: "else if",
    def: "void",
    function: "void",
    var: "int",
    let: "int",
    integer: "int",
    voidsetup: "void setup",
    voidloop: "void loop",
    define: "#define",
    include: "#include",
    import: "#include",
  }),
);

const WORD_OPERATORS = new Map(
  Object.entries({ and: "&&", or: "||", und: "&&", oder: "||", mod: "%", x: "*" }),
);

/** A token as the learner wrote it. */
export function spellBack({ expansion, text }: Token): string {
  const written = expansion?.name ?? text;
  return written.length > LONGEST_QUOTE ? `${written.slice(0, LONGEST_QUOTE)}…` : written;
}

/** Causes that explain a failure here better than the grammar's own expectation does. */
export function findCommonSlip(cursor: Cursor): Mistake | null {
  const { token, previous } = cursor;
  const flaw = token.flaw ?? (token.startsLine ? null : previous.flaw);
  if (flaw) return new Mistake(flaw);
  if (UNSUPPORTED_KEYWORDS.has(token.text)) return unsupported(token.line, token.text);
  return (
    findKeywordSlip(cursor) ??
    findTypeSlip(cursor) ??
    findSplitCall(cursor) ??
    findNote(cursor) ??
    findOperatorSlip(cursor)
  );
}

/** `If (…) {`, `retrun x;`, `elif`: a name where only a keyword makes sense. */
function findKeywordSlip(cursor: Cursor): Mistake | null {
  const offset = cursor.statementStart - cursor.position;
  const { kind, text: name, line } = cursor.peek(offset);
  if (kind !== "name" || cursor.valueNames.has(name) || cursor.typeNames.has(name)) return null;

  const next = cursor.peek(offset + 1);
  const foreign = FOREIGN_KEYWORDS.get(name.toLowerCase());
  if (foreign) return mistake(line, "misspeltKeyword", { name, instead: foreign });
  if (name === "then") return mistake(line, "wrongSymbol", { found: name, instead: "{" });

  const opensBlock =
    next.text === "(" && cursor.peek(afterBrackets(cursor, offset + 1)).text === "{";
  const instead =
    closestName(name, STATEMENT_KEYWORDS) ?? (opensBlock && name.length <= 3 ? "if" : undefined);
  if (!instead || next.text === "=" || next.text === ".") return null;
  const needsBrackets = /^(?:if|for|while|switch)$/.test(instead);
  const fits = name.toLowerCase() === instead || needsBrackets === (next.text === "(");
  return fits && !isProse(cursor, offset)
    ? mistake(line, "misspeltKeyword", { name, instead })
    : null;
}

/** `unsigned Long x`, `for (Int i`: a slip in a type's word that does not start its statement. */
function findTypeSlip(cursor: Cursor): Mistake | null {
  for (const offset of [-1, 0]) {
    const { kind, text: name, line } = cursor.peek(offset);
    const next = cursor.peek(offset + 1);
    if (kind !== "name" || cursor.typeNames.has(name) || next.startsLine || !isWord(next)) continue;
    const instead = closestName(name, TYPE_WORDS);
    const isRearranged =
      instead && [...instead].sort().join("") === [...name.toLowerCase()].sort().join("");
    if (instead && (isRearranged || name.length > 5 || cursor.peek(offset - 1).text === "unsigned"))
      return mistake(line, "misspeltKeyword", { name, instead });
  }
  return null;
}

/** `digital Write(` and `Serial println(`. */
function findSplitCall(cursor: Cursor): Mistake | null {
  const { token, previous } = cursor;
  const areNames = token.kind === "name" && previous.kind === "name" && !token.startsLine;
  if (!areNames || cursor.peek(1).text !== "(" || cursor.valueNames.has(token.text)) return null;
  const isFirst = cursor.position - 1 === cursor.statementStart;
  if (isFirst && previous.text === "Serial")
    return mistake(token.line, "missingSymbol", { symbol: ".", after: previous.text });
  const isOneName = /^(?:digital|analog|pin|print|no|pulse|shift|set)$/.test(previous.text);
  if (!isOneName || cursor.valueNames.has(previous.text)) return null;
  const rest =
    previous.text === "print" ? token.text : token.text[0].toUpperCase() + token.text.slice(1);
  return mistake(token.line, "spaceInName", {
    name: `${previous.text} ${token.text}`,
    instead: previous.text + rest,
  });
}

/** Three words in a row, the first two unknown, are a sentence and not code. */
function isProse(cursor: Cursor, offset: number): boolean {
  const words = [0, 1, 2].map((index) => cursor.peek(offset + index));
  const isKnown = ({ text, kind }: Token) =>
    kind === "keyword" || cursor.valueNames.has(text) || cursor.typeNames.has(text);
  if (
    !words.every(
      (word) =>
        word.line === words[0].line &&
        (isWord(word) ||
          word.kind === "number" ||
          (word.kind === "symbol" && /^(?:&&|\|\||!)$/.test(word.text))),
    )
  )
    return false;
  const endsLikeCode = /^[=;([]$/.test(cursor.peek(offset + 3).text);
  return words[0].kind === "name" && !isKnown(words[0]) && !(isKnown(words[1]) && endsLikeCode);
}

/** A comment whose `//` is missing or mistyped. */
function findNote(cursor: Cursor): Mistake | null {
  const { token, previous } = cursor;
  let lineStart = 0;
  while (!cursor.peek(lineStart).startsLine && lineStart > -LONGEST_LINE) lineStart--;
  for (
    let offset = lineStart;
    offset < LONGEST_LINE && cursor.peek(offset).line === token.line;
    offset++
  ) {
    if (
      cursor.peek(offset).text === "*" &&
      cursor.peek(offset + 1).text === "/" &&
      !cursor.peek(offset + 1).spaced
    ) {
      return mistake(token.line, "strayCommentEnd");
    }
  }
  const opensStatement = cursor.position === cursor.statementStart;
  if (token.text === "#" && /^(?:define|include)$/.test(cursor.peek(1).text))
    return mistake(token.line, "directiveInLine");
  if (token.text === "#" || (token.text === "/" && (opensStatement || previous.text === "/")))
    return mistake(token.line, "looksLikeNote");
  const offset = cursor.statementStart - cursor.position;
  return isProse(cursor, offset) ? mistake(cursor.peek(offset).line, "looksLikeNote") : null;
}

function findOperatorSlip(cursor: Cursor): Mistake | null {
  const { token, previous } = cursor;
  const next = cursor.peek(1);
  if (token.startsLine) return null;
  for (const [left, right] of [
    [previous, token],
    [token, next],
    [cursor.peek(-2), previous],
  ]) {
    const instead = OPERATOR_SLIPS.get(left.text + right.text);
    const isPointerValue = left.text + right.text === "=*" && right.spaced;
    if (instead && left.line === right.line && !isPointerValue) {
      return mistake(token.line, "wrongSymbol", {
        found: left.text + (right.spaced ? " " : "") + right.text,
        instead,
      });
    }
  }
  const instead = WORD_OPERATORS.get(token.text.toLowerCase());
  const joinsValues = next.kind !== "symbol" || next.text === "(";
  if (instead && joinsValues && !cursor.valueNames.has(token.text))
    return mistake(token.line, "wrongSymbol", { found: token.text, instead });
  if (/^(?:[<>]=?|[=!]=)$/.test(token.text) && /^(?:&&|\|\|)$/.test(previous.text)) {
    return mistake(token.line, "halfComparison", { symbol: previous.text });
  }
  return null;
}
