import { type Lexeme, Lexer } from "@uno/sketch/syntax/lexer";
import { KEYWORDS, TYPE_KEYWORDS } from "@uno/sketch/syntax/token";

export type Colour =
  "plain" | "comment" | "keyword" | "type" | "function" | "constant" | "text" | "high" | "low";

export interface Span {
  text: string;
  colour: Colour;
}

const CORE_TYPE = /^(?:byte|word|boolean|String|size_t|u?int\d+_t)$/;
const CONSTANT = /^(?:[A-Z][A-Z\d_]+|true|false)$/;
/** The rest of an endless line takes one colour, so that it is still quick to draw. */
const MOST_SPANS = 200;
const CALL = /[ \t]*\(/y;

/** The lines from `first` to `last`, counted from 1, in coloured spans. No character is lost. */
export function colourLines(source: string, first = 1, last = Number.POSITIVE_INFINITY): Span[][] {
  const lexer = new Lexer(source);
  const lines: Span[][] = first === 1 ? [[]] : [];
  let line = 1;
  let previous = "";
  let isInclude = false;

  for (let lexeme = lexer.next(); lexeme !== "end" && line <= last; lexeme = lexer.next()) {
    const { text } = lexer;
    isInclude = lexeme !== "newline" && (isInclude || previous === "#include");
    const isDirective = text === "#" || previous === "#";
    let colour: Colour = "plain";
    if (line >= first || lexeme === "comment" || lexeme === "string") {
      CALL.lastIndex = lexer.end;
      colour = isDirective
        ? "keyword"
        : isInclude && lexeme !== "comment"
          ? "text"
          : colourOf(lexeme, text, CALL.test(source));
    }
    previous = previous === "#" ? `#${text}` : text;

    const pieces =
      lexeme === "name" || lexeme === "symbol" || lexeme === "space" ? [text] : text.split("\n");
    for (let index = 0; index < pieces.length; index++) {
      if (index > 0 && ++line >= first && line <= last) lines.push([]);
      if (line >= first && line <= last) addSpan(lines[lines.length - 1], pieces[index], colour);
    }
  }
  return lines;
}

function addSpan(spans: Span[], text: string, colour: Colour): void {
  const before = spans[spans.length - 1];
  if (before?.colour === colour || spans.length >= MOST_SPANS) before.text += text;
  else if (text) spans.push({ text, colour });
}

function colourOf(lexeme: Lexeme, text: string, isCalled: boolean): Colour {
  if (lexeme === "comment") return "comment";
  if (lexeme === "string" || lexeme === "character") return "text";
  if (lexeme === "number") return "constant";
  if (lexeme !== "name") return "plain";
  if (text === "HIGH" || text === "LOW") return text === "HIGH" ? "high" : "low";
  if (TYPE_KEYWORDS.has(text) || CORE_TYPE.test(text)) return "type";
  if (CONSTANT.test(text)) return "constant";
  if (KEYWORDS.has(text)) return "keyword";
  return isCalled ? "function" : "plain";
}
