import type { Expression } from "@uno/sketch/syntax/tree";
import { runsEachPass } from "@uno/sketch/warnings/flow";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

const LONGEST_MICROSECONDS = 16_383;
const LOWEST_TONE = 31;
/** Angles that nobody means as radians. */
const USUAL_DEGREES = [30, 45, 60, 90, 179, 180, 270, 359, 360];

/** Values that the core's functions take without complaint, but cannot work with. */
export function checkCoreArguments(survey: Survey, values: Values): void {
  const given = (argument?: Expression | null) => (argument && values.only(argument)) ?? Number.NaN;
  for (const { args, line } of survey.coreCalls("delayMicroseconds")) {
    if (given(args[0]) > LONGEST_MICROSECONDS)
      survey.warn(line, "microsecondsTooMany", { highest: LONGEST_MICROSECONDS });
  }
  for (const { args, line } of survey.coreCalls("tone")) {
    if (given(args[1]) > 0 && given(args[1]) < LOWEST_TONE)
      survey.warn(line, "toneTooLow", { lowest: LOWEST_TONE });
  }
  for (const { args, line } of survey.coreCalls("map")) {
    if (given(args[1]) === given(args[2])) survey.warn(line, "dividesByZero");
    if (args.slice(3).some(({ kind }) => kind === "float")) survey.warn(line, "mapIsWhole");
  }
  for (const { args, line } of survey.coreCalls("sin", "cos", "tan")) {
    if (USUAL_DEGREES.includes(Math.max(...(values.of(args[0]) ?? []))))
      survey.warn(line, "angleInDegrees");
  }
  for (const { macro, whenTrue, whenFalse, line } of survey.all("conditional")) {
    const high =
      macro === "constrain" && whenFalse.kind === "conditional" ? whenFalse.whenTrue : null;
    if (high && given(whenTrue) > given(high))
      survey.warn(line, "limitsSwapped", { name: "constrain" });
  }
  for (const call of survey.coreCalls("randomSeed")) {
    if (!Number.isNaN(given(call.args[0])) && runsEachPass(survey, call))
      survey.warn(call.line, "sameSeedEachPass");
  }
  for (const call of survey.coreCalls("random")) {
    const [high, low = 0] = call.args.map(given).reverse();
    if (low > high) survey.warn(call.line, "limitsSwapped", { name: "random" });
    else if (high - low === 1 || isAskedFor(survey, call, high))
      survey.warn(call.line, "randomStopsShort", { limit: high, instead: high + 1 });
  }
}

/** The sketch tests whether this call gave that number. */
function isAskedFor(survey: Survey, call: Expression, number: number): boolean {
  const isResult = (node: Expression) => survey.sourceOf(node) === call;
  const isNumber = (node: Expression) => survey.facts.constantOf(node) === number;
  const parent = survey.parentOf(call);
  const target = parent?.kind === "assign" ? survey.variableOf(parent.target) : parent;
  return (target?.kind === "variable" ? survey.mentionsOf(target) : [call]).some((mention) => {
    const user = isResult(mention) ? survey.parentOf(mention) : undefined;
    if (user?.kind === "binary") return user.operator === "==" && isNumber(user.right);
    const labels = user?.kind === "switch" ? user.body.statements : [];
    return labels.some((label) => label.kind === "case" && isNumber(label.value));
  });
}
