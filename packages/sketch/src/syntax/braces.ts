import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Token } from "@uno/sketch/syntax/token";

// When the braces do not pair up, the grammar only notices far from the cause. The indentation
// still shows what the learner meant, so it decides which brace is missing or spare.

/** A `{` and the `}` that counting gives it. Both are indexes of tokens. */
interface Pair {
  open: number;
  close: number | null;
  /** The token that starts the line of the `if`, loop or function. */
  head: Token;
  isFunction: boolean;
  children: Pair[];
}

const CONTROL = /^(?:if|else|for|while|do|switch)$/;
const LABEL = /^(?:case|default|public|private|protected)$/;

export function countUnclosedBraces(tokens: Token[]): number {
  let count = 0;
  for (const { text } of tokens) count += text === "{" ? 1 : text === "}" ? -1 : 0;
  return count;
}

export function findBraceMistake(tokens: Token[]): Diagnostic | null {
  const file: Pair = { open: -1, close: null, head: tokens[0], isFunction: false, children: [] };
  const open = [file];
  const brackets: number[] = [];
  let lastBracket = 0;

  for (let index = 0; index < tokens.length; index++) {
    const { text } = tokens[index];
    const inner = open[open.length - 1];
    if (text === "(") {
      brackets.push(index);
    } else if (text === ")") {
      lastBracket = brackets.pop() ?? index;
    } else if (text === "{") {
      const followsBrackets = tokens[index - 1]?.text === ")";
      const start = lineStart(
        tokens,
        followsBrackets ? lastBracket : opensAlone(tokens, index) ? index : index - 1,
      );
      const isFunction = followsBrackets && definesFunction(tokens, lastBracket);
      const pair: Pair = {
        open: index,
        close: null,
        head: tokens[start],
        isFunction,
        children: [],
      };
      if (isFunction && cannotBeInside(pair, open, tokens[lastBracket - 1].text))
        return missingClose(tokens, inner, start);
      inner.children.push(pair);
      open.push(pair);
    } else if (text === "}") {
      if (inner === file) return spareClose(tokens, file, index);
      inner.close = index;
      open.pop();
    }
  }
  return open.length > 1 ? missingClose(tokens, open[open.length - 1], tokens.length - 1) : null;
}

/** A function shows that the function before it should have ended. A method may be in a class. */
function cannotBeInside({ head }: Pair, open: Pair[], name: string): boolean {
  if (open.length === 1) return false;
  const outer = open[1].isFunction ? open[1] : open[2];
  return (
    name === "setup" || name === "loop" || (outer !== undefined && head.indent <= outer.head.indent)
  );
}

/** The `{` is a bare block or a row of a table, and belongs to no line above. */
const opensAlone = (tokens: Token[], index: number): boolean =>
  /^[;,{}]$/.test(tokens[index - 1]?.text ?? ";");

function lineStart(tokens: Token[], index: number): number {
  let start = index;
  while (start > 0 && !tokens[start].startsLine && index - start < 200) start--;
  return start;
}

function definesFunction(tokens: Token[], bracket: number): boolean {
  const type = tokens[bracket - 2];
  return (
    tokens[bracket - 1]?.kind === "name" &&
    (type?.kind === "name" || (type?.kind === "keyword" && type.text !== "else"))
  );
}

/** Where the `}` should stand. Some writers indent both braces as far as the lines between them. */
function ownIndent(tokens: Token[], { open, head }: Pair): number {
  const [brace, first] = [tokens[open], tokens[open + 1]];
  const isIndented = brace?.startsLine && first.startsLine && first.indent === brace.indent;
  return isIndented ? Math.max(brace.indent, head.indent) : head.indent;
}

const closerIndent = (tokens: Token[], pair: Pair): number =>
  pair.close === null ? ownIndent(tokens, pair) : tokens[pair.close].indent;

/** `unclosed` is still open at the token `end`, perhaps because a block inside it took its `}`. */
function missingClose(tokens: Token[], unclosed: Pair, end: number): Diagnostic {
  let pair = unclosed;
  for (;;) {
    const thief: Pair | undefined = pair.children
      .filter((child) => closerIndent(tokens, child) < ownIndent(tokens, child))
      .pop();
    if (!thief || closerIndent(tokens, thief) > ownIndent(tokens, pair)) break;
    pair = thief;
  }

  const doubled = [pair.open - 1, pair.open + 1].find((index) => tokens[index]?.text === "{");
  if (doubled !== undefined && tokens[Math.min(doubled, pair.open) - 1]?.text !== "=") {
    return {
      line: tokens[Math.max(doubled, pair.open)].line,
      code: "unexpectedToken",
      values: { found: "{" },
    };
  }

  const limit = pair.close ?? end;
  const children = new Map(pair.children.map((child) => [child.open, child.close]));
  const first = tokens[pair.open + 1];
  const isControlled = pair !== unclosed || !pair.isFunction;
  // A function's body runs to its last line, however ragged it is.
  const mayEndEarly =
    !first.startsLine ||
    (isControlled && pair.head.indent > 0) ||
    (!pair.isFunction && first.indent > pair.head.indent);
  let after = pair.open + 1;
  for (; after < limit; after = (children.get(after) ?? after) + 1) {
    const { startsLine, indent, text } = tokens[after];
    if (mayEndEarly && startsLine && indent <= pair.head.indent && !LABEL.test(text)) break;
  }
  return {
    line: tokens[after - 1].line,
    code: "missingClosingBrace",
    values: { opened: tokens[pair.open].line },
  };
}

/** The `}` at `stray` closes nothing, perhaps because an earlier one closed its block too soon. */
function spareClose(tokens: Token[], file: Pair, stray: number): Diagnostic {
  const closesEarly = (pair: Pair) =>
    closerIndent(tokens, pair) > ownIndent(tokens, pair) &&
    tokens[pair.open].line < tokens[pair.close ?? 0].line;
  const functions = file.children.filter(
    (pair) =>
      tokens[pair.open - 1]?.text === ")" &&
      !CONTROL.test(pair.head.text) &&
      pair.head.text !== "}",
  );
  const outer = functions[functions.length - 1];
  const doubled = findDoubledClose(tokens, outer?.open ?? 0, stray);
  if (doubled) return { line: doubled.line, code: "extraClosingBrace" };
  let suspect = stray;
  for (
    let pair: Pair | undefined = outer;
    pair && closesEarly(pair);
    pair = pair.children.filter(closesEarly).pop()
  ) {
    suspect = pair.close ?? suspect;
  }
  const codeFollows = outer?.close != null && tokens[outer.close + 1] !== tokens[stray];
  if (suspect === stray && codeFollows && outer.head.indent >= tokens[stray].indent)
    suspect = outer.close ?? stray;

  const isFlat = outer !== undefined && tokens[outer.open + 1].indent === outer.head.indent;
  const header = findHeaderWithoutBrace(tokens, suspect, outer?.open ?? 0, isFlat);
  if (header) return { line: header.line, code: "missingOpeningBrace" };
  return {
    line: tokens[suspect].line,
    code: suspect === stray ? "extraClosingBrace" : "closesTooEarly",
  };
}

/** `}}` in a function whose braces otherwise close one to a line. */
function findDoubledClose(tokens: Token[], from: number, to: number): Token | undefined {
  const doubled = tokens.slice(from, to).filter(({ text, startsLine }, offset) => {
    const next = tokens[from + offset + 1];
    return text === "}" && startsLine && next.text === "}" && !next.startsLine;
  });
  return doubled.length === 1 ? doubled[0] : undefined;
}

/** The `if` or loop that lines up with this `}`, but has no `{`. */
function findHeaderWithoutBrace(
  tokens: Token[],
  closer: number,
  from: number,
  isFlat: boolean,
): Token | null {
  const { indent } = tokens[closer];
  let hasBrace = false;
  let lineEnd = tokens[closer - 1];
  for (let index = closer - 1; index > from; index--) {
    const token = tokens[index];
    if (token.text === "{") hasBrace = true;
    if (tokens[index + 1].startsLine) lineEnd = token;
    if (!token.startsLine || (token.text === "{" && token.indent >= indent)) continue;
    if (token.indent < indent) return null;
    const keyword = token.text === "}" ? tokens[index + 1] : token;
    const isHeader =
      CONTROL.test(keyword.text) &&
      keyword.line === token.line &&
      !(isFlat && lineEnd.text === ";");
    if (token.indent === indent && isHeader && !hasBrace) return keyword;
    if (token.indent === indent && !isFlat && !LABEL.test(token.text)) return null;
    hasBrace = false;
  }
  return null;
}
