import type { Expression, Statement } from "@uno/sketch/syntax/tree";
import { stepOf } from "@uno/sketch/warnings/counting";
import { completes } from "@uno/sketch/warnings/flow";
import { expressionOf, firstValueOf, isSame, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Waiting that goes wrong: tests of the clock, and pauses that are missing. */
export function checkClock(survey: Survey, values: Values): void {
  if (survey.coreCalls("millis").length > 0) {
    for (const node of survey.binaries("==", "!=", ">", ">=")) checkTimeTest(survey, values, node);
  }
  for (const call of survey.coreCalls("tone")) {
    const next = expressionOf(survey.neighbourOf(call, 1));
    const ends =
      next?.kind === "call" && /^(?:tone|noTone)$/.test(survey.coreFunctionOf(next) ?? "");
    if (ends && isSame(next.args[0], call.args[0]))
      survey.warn(call.line, "toneCutShort", {}, "tone");
  }
  for (const { name, body } of survey.all("function")) {
    if (name === "loop" && body) checkBlink(survey, values, body.statements);
  }
}

function checkTimeTest(survey: Survey, values: Values, test: NodeOf<"binary">): void {
  const { operator, left, right, line } = test;
  const isTime = (node: Expression) => survey.readerOf(node) === "millis";
  const span = left.kind === "binary" && left.operator === "-" ? left : undefined;
  const isWait = (values.only(right) ?? 0) > 0;
  if (operator[0] !== ">") {
    const isBeat =
      left.kind === "binary" &&
      left.operator === "%" &&
      isTime(left.left) &&
      (values.only(left.right) ?? 0) > 2;
    if ((isBeat && operator === "==") || (isWait && isTime(span?.left ?? left)))
      survey.warn(line, "momentMayBeMissed");
    return;
  }
  if (span && isWait && survey.coreFunctionOf(span.right) === "millis" && isTime(span.left))
    survey.warn(line, "timesSwapped");

  const mark = span?.right ?? right;
  const variable = isTime(span?.left ?? left) && survey.variableOf(mark);
  const type = survey.facts.typeOf(mark);
  if (!variable || type?.kind !== "integer" || survey.facts.constantOf(mark) !== undefined) return;
  const changes = survey.changesOf(variable);
  const first = firstValueOf(variable);
  const staysZero = changes.length === 0 && (!first || survey.facts.constantOf(first) === 0);
  const branch = survey.parentOf(test);
  // A branch that ends the sketch is meant to run once, so long after the start.
  if (span && staysZero && branch?.kind === "if" && completes(survey, branch.whenTrue))
    survey.warn(line, "timeNeverNoted", { name: variable.name });
  if (type.size < 4 && changes.some((change) => stepOf(survey, survey.parentOf(change))))
    survey.warn(
      variable.line,
      "timeInSmallType",
      { name: "millis", type: type.name },
      variable.name,
    );
}

/** The blink with a delay forgotten, or with the same level twice. */
function checkBlink(survey: Survey, values: Values, statements: Statement[]): void {
  const nameOf = (statement: Statement | undefined) => {
    const node = expressionOf(statement);
    return node && survey.coreFunctionOf(node);
  };
  const writeOf = (statement: Statement | undefined) => {
    const call = nameOf(statement) === "digitalWrite" ? expressionOf(statement) : undefined;
    const [pin, level] = call?.kind === "call" ? call.args.map((arg) => values.only(arg)) : [];
    return call && pin !== undefined && level !== undefined
      ? { pin, level, line: call.line }
      : undefined;
  };
  const { length } = statements;
  const first = writeOf(statements[0]);
  if (!first) return;
  const last = writeOf(statements[length - 1]);
  const followsPause = length === 2 || nameOf(statements[length - 2]) === "delay";
  if (followsPause && last?.pin === first.pin && last.level !== first.level)
    survey.warn(last.line, "undoneAtOnce");
  const second =
    length === 4 && nameOf(statements[1]) === "delay" ? writeOf(statements[2]) : undefined;
  if (second?.pin === first.pin && second.level === first.level)
    survey.warn(second.line, "sameLevelTwice");
}
