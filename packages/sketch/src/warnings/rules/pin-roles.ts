import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import { firstValueOf, isSame, writtenNumber } from "@uno/sketch/warnings/nodes";
import { HIGH, LEVEL, NO_PIN, type PinCall, pinName } from "@uno/sketch/warnings/pin-calls";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Above any pin's number, so it must be meant as a reading. */
const isReading = (value: number): boolean => value > 99 && value !== NO_PIN;

const nameOf = (node: Expression): string => node.macro ?? (node.kind === "name" ? node.name : "");

/** Names of pins that are used for something else, or that stand for the wrong pin. */
export function checkPinRoles(survey: Survey, values: Values, calls: PinCall[]): void {
  checkNumberTested(survey, values, calls);
  checkNumberSet(survey, values, calls);
  const owners = new Map<number, string>();
  for (const { name: called, args, line, pins = [] } of calls) {
    const variable = survey.variableOf(args[0]);
    if (variable && survey.parentOf(variable)) continue;
    const isUnset = variable && !variable.initialiser && !variable.storage;
    if (isUnset && survey.changesOf(variable).length === 0)
      survey.warn(line, "pinWithoutNumber", { name: variable.name }, variable.name);

    const name = nameOf(args[0]);
    const isOwnName = variable?.line !== HEADER_LINE && name !== "LED_BUILTIN";
    if (called !== "pinMode" || !(variable || args[0].macro) || pins.length !== 1) continue;
    const other = owners.get(pins[0]) ?? name;
    if (other !== name && isOwnName)
      survey.warn(line, "pinHasTwoNames", { name, other, pin: pinName(pins[0]) }, pins[0]);
    if (isOwnName) owners.set(pins[0], other);
  }
}

/** `if (button == HIGH)` and `if (A0 > 500)` ask about the pin's number, and never reach the pin. */
function checkNumberTested(survey: Survey, values: Values, calls: PinCall[]): void {
  const identify = (node: Expression) => survey.variableOf(node) ?? node.macro;
  const named = new Set(calls.map(({ args }) => identify(args[0])));
  named.delete(undefined);
  const isAnalog = (node: Expression) => /^A[0-5]$/.test(nameOf(node));
  const isPin = (node: Expression) =>
    nameOf(node) !== "" &&
    (named.has(identify(node)) || isAnalog(node) || isAnalog(survey.sourceOf(node))) &&
    values.only(node) !== undefined;
  const warn = (node: Expression, reader: string) =>
    survey.warn(node.line, "pinNumberTested", { name: nameOf(node), reader }, nameOf(node));

  for (const { left, right } of survey.binaries("==", "!=", "<", "<=", ">", ">=")) {
    const isLevel = LEVEL.test(right.macro ?? "");
    const number = writtenNumber(left);
    if (isLevel && number !== undefined && number > HIGH)
      survey.warn(left.line, "pinNumberTested", { name: number, reader: "digitalRead" });
    if ((isLevel || isReading(survey.facts.constantOf(survey.sourceOf(right)) ?? 0)) && isPin(left))
      warn(left, isLevel ? "digitalRead" : "analogRead");
  }
  const isInput = (node: Expression) =>
    calls.some(
      ({ name, args }) =>
        name === "pinMode" && isSame(args[0], node) && /^INPUT/.test(args[1].macro ?? ""),
    );
  for (const { test } of calls.length > 0 ? survey.all("if") : []) {
    const tested = test.kind === "unary" && test.operator === "!" ? test.operand : test;
    if (isPin(tested) && isInput(tested)) warn(tested, "digitalRead");
  }
}

/** `led = HIGH;` and `button = digitalRead(button);` lose the pin's number. */
function checkNumberSet(survey: Survey, values: Values, calls: PinCall[]): void {
  for (const variable of new Set(calls.map(({ args }) => survey.variableOf(args[0])))) {
    for (const change of variable ? survey.changesOf(variable) : []) {
      const node = survey.parentOf(change);
      if (!variable || node?.kind !== "assign") continue;
      const { value, line } = node;
      const { name } = variable;
      const first = firstValueOf(variable);
      const word = value.macro ?? "";
      if (first && (values.only(first) ?? 0) > HIGH && LEVEL.test(word))
        survey.warn(line, "pinNumberSet", { name, word }, name);
      if (
        value.kind === "call" &&
        /Read$/.test(survey.coreFunctionOf(value) ?? "") &&
        isSame(value.args[0], change)
      )
        survey.warn(line, "pinOverwritten", { name }, name);
    }
  }
}
