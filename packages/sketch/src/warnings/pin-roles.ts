import type { Expression } from "@uno/sketch/syntax/tree";
import { firstValueOf, isComparison } from "@uno/sketch/warnings/nodes";
import { HIGH, LEVEL, type PinCall, pinName } from "@uno/sketch/warnings/pin-calls";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Above any pin's number, so it must be meant as a reading. 255 stands for "no pin". */
const isReading = (value: number) => value > 99 && value !== 255;

const nameOf = (survey: Survey, node: Expression) =>
  node.macro ?? survey.variableOf(node)?.name ?? "";

/** Names of pins that are used for something else, or that stand for the wrong pin. */
export function checkPinRoles(survey: Survey, values: Values, calls: PinCall[]): void {
  checkNumberForLevel(survey, values, calls);
  const owners = new Map<number, string>();
  for (const { name: called, args, line, pins = [] } of calls) {
    const variable = survey.variableOf(args[0]);
    const isUnset =
      variable && !variable.initialiser && !variable.storage && !survey.parentOf(variable);
    if (isUnset && survey.changesOf(variable).length === 0)
      survey.warn(line, "pinWithoutNumber", { name: variable.name }, variable.name);

    const name = nameOf(survey, args[0]);
    if (called !== "pinMode" || !name || pins.length !== 1) continue;
    if (variable && survey.parentOf(variable)) continue;
    const other = owners.get(pins[0]) ?? name;
    if (other !== name)
      survey.warn(line, "pinHasTwoNames", { name, other, pin: pinName(pins[0]) }, pins[0]);
    if (name !== "LED_BUILTIN") owners.set(pins[0], other);
  }
}

/** `if (button == HIGH)` and `led = HIGH;` work on the pin's number, and never reach the pin. */
function checkNumberForLevel(survey: Survey, values: Values, calls: PinCall[]): void {
  const identify = (node: Expression) => survey.variableOf(node) ?? node.macro;
  const pins = new Set(calls.map(({ args }) => identify(args[0])));
  pins.delete(undefined);

  for (const test of survey.all("binary")) {
    const { left, right, line } = test;
    if (!isComparison(test) || !pins.has(identify(left)) || values.only(left) === undefined)
      continue;
    const isLevel = LEVEL.test(right.macro ?? "");
    const name = nameOf(survey, left);
    if (isLevel || isReading(values.only(right) ?? 0))
      survey.warn(
        line,
        "pinNumberTested",
        { name, reader: isLevel ? "digitalRead" : "analogRead" },
        name,
      );
  }
  for (const { target, value, line } of survey.all("assign")) {
    const variable = survey.variableOf(target);
    const first = variable && pins.has(variable) && firstValueOf(variable);
    const word = value.macro ?? "";
    if (first && (values.only(first) ?? 0) > HIGH && LEVEL.test(word))
      survey.warn(line, "pinNumberSet", { name: variable.name, word }, variable.name);
  }
}
