import type { DeclaringNode } from "@uno/sketch/semantics/facts";
import type { Expression, Statement } from "@uno/sketch/syntax/tree";
import { COMPARISONS, isComparison, type NodeOf } from "@uno/sketch/warnings/nodes";
import { completes } from "@uno/sketch/warnings/reachability";
import type { Survey } from "@uno/sketch/warnings/survey";

const LONGEST_LADDER = 24;

/** Branches that can never be taken, or that run on into the next. */
export function checkBranches(survey: Survey): void {
  for (const node of survey.all("binary")) checkJoinedTests(survey, node);
  for (const node of survey.all("if")) checkLadder(survey, node);
  checkLabels(survey);
  for (const node of survey.all("switch")) checkFallThrough(survey, node);
}

/** A variable compared with a number written in place. */
interface Limit {
  variable: DeclaringNode;
  at: number;
  passes(value: number): boolean;
}

function limitOf(survey: Survey, test: Expression): Limit | undefined {
  if (!isComparison(test) || test.left.kind !== "name" || test.macro) return undefined;
  const { facts } = survey;
  const variable = facts.declarationOf(test.left);
  const at = facts.constantOf(test.right);
  const type = facts.typeOf(test.left);
  const isUnsigned = type?.kind === "integer" && !type.signed;
  if (!variable || at === undefined || (isUnsigned && at < 0)) return undefined;
  if (facts.constantOf(test.left) !== undefined) return undefined;
  return { variable, at, passes: (value) => COMPARISONS[test.operator](value, at) };
}

/** One value from each stretch that the limits cut the number line into. */
function samplesOf(limits: Limit[]): number[] {
  const points = limits.map(({ at }) => at).sort((a, b) => a - b);
  const between = points.map((at, index) => (at + (points[index + 1] ?? at + 2)) / 2);
  return [points[0] - 1, ...points, ...between];
}

/** `x < 1 && x > 9` is never true, and `x != 1 || x != 2` always. */
function checkJoinedTests(survey: Survey, { operator, left, right, line }: NodeOf<"binary">): void {
  if (operator !== "&&" && operator !== "||") return;
  const [first, second] = [limitOf(survey, left), limitOf(survey, right)];
  if (!first || first.variable !== second?.variable || first.at === second.at) return;
  const samples = samplesOf([first, second]);
  if (operator === "&&" && !samples.some((value) => first.passes(value) && second.passes(value)))
    survey.warn(line, "neverBoth");
  if (operator === "||" && samples.every((value) => first.passes(value) || second.passes(value)))
    survey.warn(line, "alwaysEither");
}

/** `if (x > 100) … else if (x > 500)`: the first test has taken every value of the second. */
function checkLadder(survey: Survey, rung: NodeOf<"if">): void {
  const limit = limitOf(survey, rung.test);
  if (!limit) return;
  const earlier: Limit[] = [];
  for (let below = rung; earlier.length < LONGEST_LADDER; ) {
    const above = survey.parentOf(below);
    if (above?.kind !== "if" || above.whenFalse !== below) break;
    const other = limitOf(survey, above.test);
    if (other?.variable !== limit.variable) break;
    earlier.push(other);
    below = above;
  }
  const isLeft = (value: number) => !earlier.some(({ passes }) => passes(value));
  if (!samplesOf([limit, ...earlier]).some((value) => limit.passes(value) && isLeft(value)))
    survey.warn(rung.line, "branchNeverReached");
}

const isLabel = ({ kind }: Statement) => kind === "case" || kind === "default";

/** `case1:` and `defualt:` are places for a goto, and `case 1 || 2:` is just `case 1:`. */
function checkLabels(survey: Survey): void {
  const targets = new Set(survey.all("goto").map(({ label }) => label));
  for (const label of survey.all("label")) {
    if (!targets.has(label.name) && survey.around(label, ({ kind }) => kind === "switch"))
      survey.warn(label.line, "labelIsNoCase", { name: label.name });
  }
  for (const { value, line } of survey.all("case")) {
    if (value.kind === "binary" && /^(?:&&|\|\|)$/.test(value.operator))
      survey.warn(line, "caseWithCommas");
  }
  for (const { body } of survey.all("switch")) {
    const [first] = body.statements;
    if (first?.kind === "expression")
      survey.warn(first.line, "neverReached", { keyword: "switch" });
  }
}

/** Falling through is meant where a comment says so, or where cases count down and add up. */
function checkFallThrough(survey: Survey, { line, body }: NodeOf<"switch">): void {
  const { statements, endLine } = body;
  const labels = statements.flatMap((each) =>
    each.kind === "case" ? [survey.facts.constantOf(each.value) ?? 0] : [],
  );
  const countsDown = labels.length > 1 && labels[0] > labels[1];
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
  const targetOf = (statement: Statement) => {
    const node = statement.kind === "expression" ? statement.expression : undefined;
    if (node?.kind === "assign") {
      return !node.operator && survey.facts.constantOf(node.value) !== undefined
        ? survey.variableOf(node.target)
        : undefined;
    }
    if (node?.kind !== "call" || !/Write$/.test(survey.coreFunctionOf(node) ?? ""))
      return undefined;
    return survey.facts.constantOf(node.args[0]) ?? survey.variableOf(node.args[0]);
  };
  return targetOf(first) !== undefined && targetOf(first) === targetOf(second);
}
