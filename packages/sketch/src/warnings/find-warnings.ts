import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Facts } from "@uno/sketch/semantics/facts";
import { LIMITS } from "@uno/sketch/syntax/mistake";
import type { ParsedSketch } from "@uno/sketch/syntax/parse-sketch";
import { checkConditions } from "@uno/sketch/warnings/conditions";
import { checkNumbers } from "@uno/sketch/warnings/numbers";
import { checkPins } from "@uno/sketch/warnings/pins";
import { checkStatements } from "@uno/sketch/warnings/statements";
import { Survey } from "@uno/sketch/warnings/survey";
import { Values } from "@uno/sketch/warnings/values";
import { checkVariables } from "@uno/sketch/warnings/variables";

/** Where two rules warn about one line, the earlier one here is nearer to the cause. */
const RULES = [checkConditions, checkStatements, checkPins, checkNumbers, checkVariables];

/** The known traps in a sketch that compiles. In doubt a rule stays silent. */
export function findWarnings(sketch: ParsedSketch, facts: Facts): Diagnostic[] {
  const survey = new Survey(sketch, facts);
  const values = new Values(survey);
  for (const rule of RULES) rule(survey, values);
  return [...survey.warnings.values()].sort((a, b) => a.line - b.line).slice(0, LIMITS.errors);
}
