import type { Statement } from "@uno/sketch/syntax/tree";
import { hasEffect } from "@uno/sketch/warnings/flow";
import { expressionOf, isVolatile, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Code that does not belong where its layout puts it. */
export function checkLayout(survey: Survey): void {
  const layout = readTokens(survey);
  for (const node of survey.all("if")) checkIf(survey, layout, node);
  for (const node of survey.all("for")) checkEmptyCount(survey, layout, node);
  for (const kind of ["if", "while", "for", "forEach"] as const)
    for (const statement of survey.all(kind)) checkFollower(survey, layout, statement);
}

interface Layout {
  /** By line. */
  indents: number[];
  elseLines: Set<number>;
  /** Where a `;` is meant to stand alone: on a line of its own, or after an empty macro. */
  deliberate: Set<number>;
  /** By line, a macro that pastes several statements. */
  severalPasted: string[];
}

/** On the way it finds macros that fall apart, and `x =+ 1`, which only its spacing gives away. */
function readTokens(survey: Survey): Layout {
  const layout: Layout = {
    indents: [],
    elseLines: new Set(),
    deliberate: new Set(),
    severalPasted: [],
  };
  const { tokens } = survey.sketch;
  for (let index = 0; index < tokens.length; index++) {
    const { line, indent, text, spaced, startsLine, expansion } = tokens[index];
    layout.indents[line] ??= indent;
    const name = expansion?.lacksBrackets;
    if (name) survey.warn(line, "macroLacksBrackets", { name }, name);
    if (text === ";") {
      if (startsLine || expansion) layout.deliberate.add(line);
      if (expansion && tokens[index + 1].expansion === expansion)
        layout.severalPasted[line] = expansion.name;
    } else if (text === "else") {
      if (startsLine) layout.elseLines.add(line);
    } else if ((text === "+" || text === "-") && !spaced && !expansion) {
      if (tokens[index - 1].text === "=" && (text === "+" || tokens[index + 1].spaced))
        survey.warn(line, "signAfterEquals", { sign: text });
    }
  }
  return layout;
}

const isStray = ({ deliberate }: Layout, body: Statement): boolean =>
  body.kind === "empty" && !deliberate.has(body.line);

function checkIf(
  survey: Survey,
  layout: Layout,
  { whenTrue, whenFalse, line }: NodeOf<"if">,
): void {
  if (whenFalse) return;
  if (isStray(layout, whenTrue))
    survey.warn(whenTrue.line, "semicolonEndsBlock", { keyword: "if" });
  const stolen = whenTrue.kind === "if" && whenTrue.whenFalse;
  if (!stolen) return;
  const { indents, elseLines } = layout;
  const elseLine = [stolen.line, stolen.line - 1].find((each) => elseLines.has(each));
  if (elseLine && indents[elseLine] === indents[line] && indents[whenTrue.line] > indents[line])
    survey.warn(elseLine, "elseOfInnerIf", { line: whenTrue.line });
}

function checkEmptyCount(
  survey: Survey,
  layout: Layout,
  { start, test, step, body }: NodeOf<"for">,
): void {
  if (!isStray(layout, body)) return;
  const [counter] = start?.kind === "declarations" ? start.declarations : [];
  // A volatile counter is an old way to wait.
  const isPlain = counter?.kind === "variable" && !isVolatile(counter);
  if (isPlain && step?.kind === "update" && test && !hasEffect(survey, test))
    survey.warn(body.line, "semicolonEndsBlock", { keyword: "for" });
}

type Controlling = NodeOf<"if" | "while" | "for" | "forEach">;

/** The statement that an `if` or a loop controls last, and the keyword that controls it. */
function lastBodyOf(statement: Controlling): { body: Statement; keyword: string } {
  if (statement.kind !== "if")
    return { body: statement.body, keyword: statement.kind === "while" ? "while" : "for" };
  const { whenTrue, whenFalse } = statement;
  if (whenFalse?.kind === "if") return lastBodyOf(whenFalse);
  return whenFalse ? { body: whenFalse, keyword: "else" } : { body: whenTrue, keyword: "if" };
}

/** `while (!Serial);` is meant just as it is written. */
function waitsForSerial(statement: Controlling): boolean {
  const test = statement.kind === "while" && statement.body.kind === "empty" && statement.test;
  return (
    test && test.kind === "unary" && test.operand.kind === "name" && test.operand.name === "Serial"
  );
}

/** The statement after an `if` or a loop, where it looks like a part of it. */
function checkFollower(survey: Survey, layout: Layout, statement: Controlling): void {
  if (survey.parentOf(statement)?.kind !== "block") return;
  const { body, keyword } = lastBodyOf(statement);
  const next = body.kind !== "block" && survey.neighbourOf(statement, 1);
  if (!next || waitsForSerial(statement)) return;
  const { indents, severalPasted } = layout;
  const name = next.line === body.line && expressionOf(body)?.macro;
  if (name && name === severalPasted[body.line])
    survey.warn(body.line, "macroLacksBraces", { name, keyword });
  const looksInside = next.line > body.line && indents[next.line] > indents[statement.line];
  const linesUp = body.line > statement.line && indents[next.line] === indents[body.line];
  if (isStray(layout, body) && (next.kind === "block" || looksInside))
    survey.warn(body.line, "semicolonEndsBlock", { keyword });
  else if (looksInside && linesUp && next.kind !== "empty")
    survey.warn(next.line, "looksInsideBlock", { keyword });
}
