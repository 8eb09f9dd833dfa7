import { readNumber } from "@uno/sketch/syntax/literals";
import type { Macro } from "@uno/sketch/syntax/macros";
import { asMistake, mistake } from "@uno/sketch/syntax/mistake";
import { isWord, type Token } from "@uno/sketch/syntax/token";

/** Reads what follows `#define`. */
export function readDefinition(tokens: Token[], line: number): Macro {
  const [nameToken, opening] = tokens;
  if (nameToken?.flaw) throw mistake(line, nameToken.flaw.code, nameToken.flaw.values);
  if (!nameToken || !isWord(nameToken)) throw mistake(line, "defineWithoutName");
  const name = nameToken.text;
  const third = tokens[2];
  if (
    (nameToken.kind === "keyword" || name === "byte") &&
    opening &&
    isWord(opening) &&
    (third?.kind === "number" || third?.text === "=")
  )
    throw mistake(line, "defineWithType", { type: name });
  if (opening?.text !== "(" || opening.spaced) {
    if (startsWithParameters(tokens.slice(1))) throw mistake(line, "defineWithSpace", { name });
    return {
      name,
      parameters: null,
      variadic: false,
      body: withFlaws(name, tokens.slice(1), line),
    };
  }

  const closing = tokens.findIndex((token) => token.text === ")");
  const list = tokens.slice(2, closing).map((token) => token.text);
  const isWellFormed =
    closing > 0 &&
    list.every((text, index) => {
      if (text === "...") return index === list.length - 1;
      return index % 2 === 0 ? isWord(tokens[2 + index]) : text === ",";
    });
  if (!isWellFormed) throw mistake(line, "badDirective", { directive: `#define ${name}(…)` });

  const parameters = list.filter((text) => text !== "," && text !== "...");
  const variadic = list[list.length - 1] === "...";
  if (variadic && list.length % 2 === 1) parameters.push("__VA_ARGS__");
  return { name, parameters, variadic, body: withFlaws(name, tokens.slice(closing + 1), line) };
}

/** `(x) ((x) * 2)`: a name in brackets, and straight after them a formula that uses it. */
function startsWithParameters(body: Token[]): boolean {
  const closing = body.findIndex(({ text }) => text === ")");
  const [first, ...formula] = body.slice(closing + 1);
  const isList = body
    .slice(1, closing)
    .every(({ kind, text }, index) => (index % 2 ? text === "," : kind === "name"));
  if (body[0]?.text !== "(" || closing < 2 || !isList || !first) return false;
  return (
    (first.text === "(" || first.kind === "name") &&
    [first, ...formula].some(({ text }) => text === body[1].text && !/_t$|^byte$|^word$/.test(text))
  );
}

/** `#define LED = 13;` is legal and only fails where it is used, but this line is the one to mend. */
function withFlaws(name: string, body: Token[], line: number): Token[] {
  const [first, second] = body;
  const last = body[body.length - 1];
  if (first?.text === "=") first.flaw = { line, code: "defineWithEquals", values: { name } };
  else if (first?.text === ",") first.flaw = { line, code: "defineWithComma", values: { name } };
  else if (first?.kind === "name" && second?.kind === "number") {
    second.flaw = {
      line,
      code: "spaceInName",
      values: { name: `${name} ${first.text}`, instead: `${name}_${first.text}` },
    };
  }
  if (first?.kind === "number" && body.length === 1) {
    try {
      readNumber(first);
    } catch (thrown) {
      first.flaw = asMistake(thrown).diagnostic;
    }
  }
  if (last?.text === ";") last.flaw = { line, code: "defineWithSemicolon", values: { name } };
  return body;
}
