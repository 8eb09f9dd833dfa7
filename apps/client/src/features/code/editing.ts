import { Lexer, tidySource } from "@uno/sketch/syntax/lexer";

export const INDENT = "  ";

/** A text and what is selected in it. A caret is a selection that starts where it ends. */
export interface Draft {
  text: string;
  start: number;
  end: number;
}

export const withCaret = (text: string, caret: number): Draft => ({
  text,
  start: caret,
  end: caret,
});

const lineStart = (text: string, at: number) => (at === 0 ? 0 : text.lastIndexOf("\n", at - 1) + 1);
const indentAt = (text: string, at: number) =>
  /^[ \t]*/.exec(text.slice(lineStart(text, at), at))?.[0] ?? "";

export const columnsOf = (line: string): number =>
  (line.includes("\t") ? line.replace(/\t/g, INDENT) : line).length;

/** The line counts from 1, the column from 0. */
export function placeOf(text: string, offset: number): { line: number; column: number } {
  let line = 1;
  for (let at = text.indexOf("\n"); at >= 0 && at < offset; at = text.indexOf("\n", at + 1)) line++;
  return { line, column: columnsOf(text.slice(lineStart(text, offset), offset)) };
}

function replace({ text }: Draft, start: number, end: number, piece: string): Draft {
  return withCaret(text.slice(0, start) + piece + text.slice(end), start + piece.length);
}

/** Types a piece of text over the selection. A new line and a closing brace indent themselves. */
export function type(draft: Draft, piece: string): Draft {
  if (piece === "\n") return breakLine(draft);
  const { text, start, end } = draft;
  const from = lineStart(text, start);
  const opener =
    piece === "}" && text.slice(from, start).trim() === ""
      ? openBraceBefore(text, start)
      : undefined;
  return opener === undefined
    ? replace(draft, start, end, piece)
    : replace(draft, from, end, `${indentAt(text, opener)}}`);
}

function openBraceBefore(text: string, offset: number): number | undefined {
  const lexer = new Lexer(text.slice(0, offset));
  const open: number[] = [];
  while (lexer.next() !== "end") {
    if (text[lexer.start] === "{") open.push(lexer.start);
    if (text[lexer.start] === "}") open.pop();
  }
  return open.pop();
}

function breakLine(draft: Draft): Draft {
  const { text, start, end } = draft;
  const before = text.slice(lineStart(text, start), start);
  if (before.trim() === "") return replace(draft, start, end, `\n${before}`);

  const code = before.replace(/\/\/.*/, "").trim();
  const opens = code.endsWith("{") || /^(?:case\b.*|default\s*):$/.test(code);
  const indent = indentAt(text, start);
  const gap = /^[ \t]*/.exec(text.slice(end, end + 200))?.[0].length ?? 0;
  const broken = replace(draft, start, end + gap, `\n${indent}${opens ? INDENT : ""}`);
  if (text[end + gap] !== "}" || !opens) return broken;
  return withCaret(replace(broken, broken.start, broken.start, `\n${indent}`).text, broken.start);
}

/** Tab moves the selected lines right, or left. At a plain caret it types an indent. */
export function shift(draft: Draft, direction: "right" | "left"): Draft {
  const { text, start, end } = draft;
  if (direction === "right" && start === end) return type(draft, INDENT);

  const from = lineStart(text, start);
  const lineEnd = text.indexOf("\n", Math.max(start, end - 1));
  const to = lineEnd < 0 ? text.length : lineEnd;
  const lines = text.slice(from, to).split("\n");
  const moved = lines.map((line) =>
    direction === "right" ? line && INDENT + line : line.replace(/^(?: {1,2}|\t)/, ""),
  );
  const shifted = replace(draft, from, to, moved.join("\n")).text;
  const newStart =
    start === from ? from : Math.max(from, start + moved[0].length - lines[0].length);
  return {
    text: shifted,
    start: newStart,
    end: Math.max(newStart, end + shifted.length - text.length),
  };
}

/**
 * Takes over a change that the text field has made itself, and gives it the editor's manners. Where
 * the field cannot tell its new caret, the text after the old selection is taken to have stayed.
 */
export function adopt(before: Draft, text: string, reportedCaret?: number): Draft {
  const caret = reportedCaret ?? Math.max(0, text.length - (before.text.length - before.end));
  const tail = text.length - caret;
  const key = text[caret - 1];
  const end = before.text.length - tail;
  const isOneKey =
    end >= caret - 1 &&
    before.text.startsWith(text.slice(0, caret - 1)) &&
    before.text.endsWith(text.slice(caret));
  const isTyped = isOneKey && (end === caret - 1 || before.start === caret - 1);
  if (isTyped && (key === "\n" || key === "}"))
    return type({ text: before.text, start: caret - 1, end }, key);

  const tidy = tidySource(text);
  return withCaret(tidy, Math.max(0, tidy.length - tail));
}
