import type { Statement } from "@uno/sketch/syntax/tree";
import { completes, isLabel } from "@uno/sketch/warnings/flow";
import { expressionOf, isLogical, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Cases that are never jumped to, or that run on into the next. */
export function checkSwitches(survey: Survey): void {
  // `case1:` and `defualt:` are places for a goto.
  for (const label of survey.all("label")) {
    const isJumpedTo = survey.all("goto").some((jump) => jump.label === label.name);
    if (!isJumpedTo && survey.around(label, ({ kind }) => kind === "switch"))
      survey.warn(label.line, "labelIsNoCase", { name: label.name });
  }
  for (const { value, line } of survey.all("case")) {
    if (isLogical(value)) survey.warn(line, "caseWithCommas");
  }
  for (const node of survey.all("switch")) {
    const [first] = node.body.statements;
    if (first?.kind === "expression")
      survey.warn(first.line, "neverReached", { keyword: "switch" });
    checkFallThrough(survey, node);
  }
}

/** Falling through is meant where a comment says so, or where cases count down and add up. */
function checkFallThrough(survey: Survey, { line, body }: NodeOf<"switch">): void {
  const { statements, endLine } = body;
  const labels = statements.flatMap((each) =>
    each.kind === "case" ? [survey.facts.constantOf(each.value) ?? 0] : [],
  );
  const countsDown = labels[0] - labels[1] === 1;
  const isExplained = survey.sketch.fallThroughNotes.some((at) => at >= line - 2 && at <= endLine);
  const lastDeed = statements
    .map((each) => !isLabel(each) && each.kind !== "break")
    .lastIndexOf(true);

  let start = statements.findIndex(isLabel);
  statements.forEach((statement, index) => {
    if (!isLabel(statement)) return;
    const section = statements.slice(start, index);
    start = index + 1;
    if (section.length === 0 || index > lastDeed) return;
    const last = section[section.length - 1];
    const isSuspect = (!countsDown && !isExplained) || undoes(survey, last, statements[index + 1]);
    if (isSuspect && section.every((each) => completes(survey, each)))
      survey.warn(last.kind === "block" ? last.endLine : last.line, "missingBreak", {}, line);
  });
}

/** The second statement at once overwrites the variable or pin that the first has set. */
function undoes(survey: Survey, first: Statement, second: Statement): boolean {
  const placeOf = (statement: Statement) => {
    const node = expressionOf(statement);
    if (node?.kind === "assign") {
      return !node.operator && survey.facts.constantOf(node.value) !== undefined
        ? survey.variableOf(node.target)
        : undefined;
    }
    if (node?.kind !== "call" || !/Write$/.test(survey.coreFunctionOf(node) ?? ""))
      return undefined;
    return survey.facts.constantOf(node.args[0]) ?? survey.variableOf(node.args[0]);
  };
  return placeOf(first) !== undefined && placeOf(first) === placeOf(second);
}
