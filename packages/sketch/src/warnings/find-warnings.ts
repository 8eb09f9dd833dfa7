import type { Diagnostic } from "@uno/sketch/diagnostic";
import type { Facts } from "@uno/sketch/semantics/facts";
import { LIMITS } from "@uno/sketch/syntax/mistake";
import type { ParsedSketch } from "@uno/sketch/syntax/parse-sketch";
import { findPinCalls, type PinCall } from "@uno/sketch/warnings/pin-calls";
import { checkArithmetic } from "@uno/sketch/warnings/rules/arithmetic";
import { checkArrays } from "@uno/sketch/warnings/rules/arrays";
import { checkBranches } from "@uno/sketch/warnings/rules/branches";
import { checkClock } from "@uno/sketch/warnings/rules/clock";
import { checkComparisons } from "@uno/sketch/warnings/rules/comparisons";
import { checkConditions } from "@uno/sketch/warnings/rules/conditions";
import { checkCoreArguments } from "@uno/sketch/warnings/rules/core-arguments";
import { checkEffects } from "@uno/sketch/warnings/rules/effects";
import { checkFunctions } from "@uno/sketch/warnings/rules/functions";
import { checkIndexes } from "@uno/sketch/warnings/rules/indexes";
import { checkInterrupts } from "@uno/sketch/warnings/rules/interrupts";
import { checkLayout } from "@uno/sketch/warnings/rules/layout";
import { checkLibraries } from "@uno/sketch/warnings/rules/libraries";
import { checkLoops } from "@uno/sketch/warnings/rules/loops";
import { checkOperators } from "@uno/sketch/warnings/rules/operators";
import { checkPinModes } from "@uno/sketch/warnings/rules/pin-modes";
import { checkPinRoles } from "@uno/sketch/warnings/rules/pin-roles";
import { checkPins } from "@uno/sketch/warnings/rules/pins";
import { checkSerial } from "@uno/sketch/warnings/rules/serial";
import { checkStale } from "@uno/sketch/warnings/rules/stale";
import { checkStoring } from "@uno/sketch/warnings/rules/storing";
import { checkSwitches } from "@uno/sketch/warnings/rules/switches";
import { checkTexts } from "@uno/sketch/warnings/rules/texts";
import { checkUnset } from "@uno/sketch/warnings/rules/unset";
import { checkVariables } from "@uno/sketch/warnings/rules/variables";
import { Survey } from "@uno/sketch/warnings/survey";
import { Values } from "@uno/sketch/warnings/values";

type Rule = (survey: Survey, values: Values, pinCalls: PinCall[]) => void;

/** Where two rules warn about one line, the earlier one here is nearer to the cause. */
const RULES: Rule[] = [
  checkConditions,
  checkComparisons,
  checkOperators,
  checkEffects,
  checkLayout,
  checkFunctions,
  checkPins,
  checkPinRoles,
  checkPinModes,
  checkInterrupts,
  checkArithmetic,
  checkStoring,
  checkSerial,
  checkClock,
  checkCoreArguments,
  checkLibraries,
  checkTexts,
  checkArrays,
  checkVariables,
  checkUnset,
  checkStale,
  checkIndexes,
  checkBranches,
  checkSwitches,
  checkLoops,
];

/** The known traps in a sketch that compiles. In doubt a rule stays silent. */
export function findWarnings(sketch: ParsedSketch, facts: Facts): Diagnostic[] {
  const survey = new Survey(sketch, facts);
  const values = new Values(survey);
  const pinCalls = findPinCalls(survey, values);
  for (const rule of RULES) rule(survey, values, pinCalls);
  return [...survey.warnings.values()].sort((a, b) => a.line - b.line).slice(0, LIMITS.errors);
}
