import type { Macro } from "@uno/sketch/syntax/macros";
import { mistake } from "@uno/sketch/syntax/mistake";
import { isWord, type Token } from "@uno/sketch/syntax/token";

/** Reads what follows `#define`. */
export function readDefinition(tokens: Token[], line: number): Macro {
  const [nameToken, opening] = tokens;
  if (nameToken?.flaw) throw mistake(line, nameToken.flaw.code, nameToken.flaw.values);
  if (!nameToken || !isWord(nameToken)) throw mistake(line, "defineWithoutName");
  const name = nameToken.text;
  if (opening?.text !== "(" || opening.spaced) {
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
  if (last?.text === ";") last.flaw = { line, code: "defineWithSemicolon", values: { name } };
  return body;
}
