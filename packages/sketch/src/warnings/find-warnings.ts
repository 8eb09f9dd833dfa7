import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Facts } from "@uno/sketch/semantics/facts";
import { LIMITS } from "@uno/sketch/syntax/mistake";
import type { ParsedSketch } from "@uno/sketch/syntax/parse-sketch";
import { checkCoreArguments } from "@uno/sketch/warnings/arguments";
import { checkBranches } from "@uno/sketch/warnings/branches";
import { checkConditions } from "@uno/sketch/warnings/conditions";
import { checkIndexes } from "@uno/sketch/warnings/indexes";
import { checkInterrupts } from "@uno/sketch/warnings/interrupts";
import { checkLoops } from "@uno/sketch/warnings/loops";
import { checkNumbers } from "@uno/sketch/warnings/numbers";
import { checkOperators } from "@uno/sketch/warnings/operators";
import { checkPins } from "@uno/sketch/warnings/pins";
import { checkReachability } from "@uno/sketch/warnings/reachability";
import { checkStatements } from "@uno/sketch/warnings/statements";
import { Survey } from "@uno/sketch/warnings/survey";
import { checkTexts } from "@uno/sketch/warnings/texts";
import { Values } from "@uno/sketch/warnings/values";
import { checkVariables } from "@uno/sketch/warnings/variables";

/** Where two rules warn about one line, the earlier one here is nearer to the cause. */
const RULES = [
  checkConditions,
  checkOperators,
  checkStatements,
  checkReachability,
  checkPins,
  checkInterrupts,
  checkNumbers,
  checkCoreArguments,
  checkTexts,
  checkVariables,
  checkIndexes,
  checkBranches,
  checkLoops,
];

/** The known traps in a sketch that compiles. In doubt a rule stays silent. */
export function findWarnings(sketch: ParsedSketch, facts: Facts): Diagnostic[] {
  const survey = new Survey(sketch, facts);
  const values = new Values(survey);
  for (const rule of RULES) rule(survey, values);
  return [...survey.warnings.values()].sort((a, b) => a.line - b.line).slice(0, LIMITS.errors);
}
