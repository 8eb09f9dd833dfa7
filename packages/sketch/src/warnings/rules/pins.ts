import type { Expression } from "@uno/sketch/syntax/tree";
import { isComparison, isLogical } from "@uno/sketch/warnings/nodes";
import {
  ANALOG_COUNT,
  dims,
  FIRST_ANALOG,
  HIGH,
  LEVEL,
  MODE,
  NO_PIN,
  PIN_COUNT,
  type PinCall,
  PWM_MAX,
  pinName,
} from "@uno/sketch/warnings/pin-calls";
import type { Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, type Values } from "@uno/sketch/warnings/values";

const PWM_PINS = [3, 5, 6, 9, 10, 11];
/** They run on the timer that `tone` takes. */
const TONE_TIMER_PINS = [3, 11];

/** Calls that ask of a pin what it cannot do. */
export function checkPins(survey: Survey, values: Values, calls: PinCall[]): void {
  for (const call of calls) {
    checkWords(survey, call);
    checkPinArgument(survey, call);
    const { name, line, pins = [] } = call;
    if (!requirePins(survey, line, pins)) continue;
    if (name === "analogWrite") checkDimming(survey, values, call);
    const pin =
      name === "analogRead"
        ? pins.find((each) => each >= ANALOG_COUNT && each < FIRST_ANALOG)
        : undefined;
    if (pin !== undefined) survey.warn(line, "notAnalogPin", { pin }, pin);
  }
  for (const { args, line } of survey.coreCalls("shiftOut", "shiftIn"))
    requirePins(
      survey,
      line,
      args.slice(0, 2).flatMap((pin) => values.of(pin) ?? []),
    );
}

/** Returns whether the Uno has them all. */
export function requirePins(survey: Survey, line: number, pins: number[]): boolean {
  const pin = pins.find((each) => each >= PIN_COUNT && each !== NO_PIN);
  if (pin !== undefined) survey.warn(line, "noSuchPin", { pin }, pin);
  return pin === undefined;
}

/** HIGH, OUTPUT and their like in the wrong place. */
function checkWords(survey: Survey, { name, line, args }: PinCall): void {
  const [first, second] = [args[0].macro ?? "", args[1]?.macro ?? ""];
  if (LEVEL.test(first) || MODE.test(first))
    survey.warn(line, "pinComesFirst", { name, word: first });
  else if (name === "pinMode" && LEVEL.test(second))
    survey.warn(line, "levelForMode", { word: second });
  else if (name === "digitalWrite" && MODE.test(second))
    survey.warn(line, "modeForLevel", { word: second });
  else if (name === "analogWrite" && second === "HIGH") survey.warn(line, "levelForBrightness");
  else if (name === "digitalWrite" && isBrightness(survey, args[1]))
    survey.warn(line, "brightnessForLevel");
}

function isBrightness(survey: Survey, level: Expression): boolean {
  if (level.kind === "integer") return level.value > HIGH && Number(level.value) !== PWM_MAX;
  const source = survey.sourceOf(level);
  if (source.kind !== "call") return false;
  const reader = survey.coreFunctionOf(source);
  return (
    reader === "analogRead" ||
    (reader === "map" && survey.facts.constantOf(source.args[4]) === PWM_MAX)
  );
}

function checkPinArgument(survey: Survey, { name, line, args: [given] }: PinCall): void {
  if (isComparison(given)) survey.warn(line, "comparisonAsPin", { name });
  else if (isLogical(given) || (given.kind === "binary" && given.operator === ","))
    survey.warn(line, "severalPins", { name });
  else if (given.kind === "unary" && given.operator === "~") survey.warn(line, "tildeBeforePin");
  else if (given.kind === "name" && survey.facts.typeOf(given)?.kind === "array")
    survey.warn(line, "arrayAsPin", { name: given.name });
}

function checkDimming(survey: Survey, values: Values, call: PinCall): void {
  const { line, args, pins = [] } = call;
  if (dims(values, call)) {
    const plain = pins.find((pin) => !PWM_PINS.includes(pin));
    if (plain !== undefined) survey.warn(line, "notPwmPin", { pin: pinName(plain) }, plain);
    const shared = pins.find((pin) => TONE_TIMER_PINS.includes(pin));
    if (shared && survey.coreCalls("tone").length > 0 && survey.coreCalls("noTone").length === 0)
      survey.warn(line, "toneTakesPwm", { pin: shared }, shared);
  }
  const levels = values.of(args[1]) ?? [];
  const [lowest, highest] = [Math.min(0, ...levels), Math.max(0, ...levels)];
  if (highest === ANALOG_MAX) survey.warn(line, "readingAsBrightness", { value: highest });
  else if (highest > PWM_MAX || lowest < 0)
    survey.warn(line, "pwmOutOfRange", { value: lowest < 0 ? lowest : highest });
}
