import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import { checkSerialStart } from "@uno/sketch/warnings/arguments";
import { isComparison } from "@uno/sketch/warnings/nodes";
import {
  ANALOG_COUNT,
  FIRST_ANALOG,
  HIGH,
  LEVEL,
  PIN_COUNT,
  type PinCall,
  pinName,
} from "@uno/sketch/warnings/pin-calls";
import { checkPinRoles } from "@uno/sketch/warnings/pin-roles";
import type { Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, type Values } from "@uno/sketch/warnings/values";

const PWM_PINS = [3, 5, 6, 9, 10, 11];
const SPI_OUTPUTS = [10, 11, 13];
const PWM_MAX = 255;
/** Libraries take 255 and negative numbers for "no pin". */
const NO_PIN = 255;
const OUTPUT = 1;
const MODE = /^(?:INPUT|OUTPUT|INPUT_PULLUP)$/;

const pinsOf = (some: PinCall[]) => new Set(some.flatMap(({ pins = [] }) => pins));

/** Calls that ask of a pin, or of the serial port, what it cannot do. */
export function checkPins(survey: Survey, values: Values): void {
  const calls: PinCall[] = [];
  for (const call of survey.all("call")) {
    const { args, line } = call;
    const name = survey.coreFunctionOf(call);
    const parameter = args.length > 0 ? survey.parameterFor(call, args[0]) : undefined;
    if (parameter?.line === HEADER_LINE && parameter.name === "pin")
      calls.push({ name: name ?? "", line, args, pins: values.of(args[0]) });
  }

  const usesSerial = checkSerialStart(survey);
  checkPinRoles(survey, values, calls);
  for (const call of calls) checkCall(survey, values, call, usesSerial);
  checkOutputs(survey, values, calls);
  checkReadOutputs(survey, values, calls);
}

const isBrightness = (survey: Survey, level: Expression) =>
  level.kind === "integer"
    ? level.value > HIGH && level.value !== BigInt(PWM_MAX)
    : survey.coreFunctionOf(level) === "analogRead";

function checkCall(
  survey: Survey,
  values: Values,
  { name, line, args, pins = [] }: PinCall,
  usesSerial: boolean,
): void {
  const [first, second] = args.map((argument) => argument.macro ?? "");
  if (LEVEL.test(first) || MODE.test(first))
    survey.warn(line, "pinComesFirst", { name, word: first });
  else if (name === "pinMode" && LEVEL.test(second))
    survey.warn(line, "levelForMode", { word: second });
  else if (name === "digitalWrite" && MODE.test(second))
    survey.warn(line, "modeForLevel", { word: second });
  else if (name === "analogWrite" && second === "HIGH") survey.warn(line, "levelForBrightness");
  else if (name === "digitalWrite" && isBrightness(survey, args[1]))
    survey.warn(line, "brightnessForLevel");

  const [given] = args;
  if (isComparison(given)) survey.warn(line, "comparisonAsPin", { name });
  else if (given.kind === "binary" && /^(?:,|&&|\|\|)$/.test(given.operator))
    survey.warn(line, "severalPins", { name });
  else if (given.kind === "unary" && given.operator === "~") survey.warn(line, "tildeBeforePin");
  else if (given.kind === "name" && survey.facts.typeOf(given)?.kind === "array")
    survey.warn(line, "arrayAsPin", { name: given.name });

  const missing = pins.find((pin) => pin >= PIN_COUNT && pin !== NO_PIN);
  if (missing !== undefined) {
    survey.warn(line, "noSuchPin", { pin: missing }, missing);
  } else if (name === "analogRead") {
    const pin = pins.find((each) => each >= ANALOG_COUNT && each < FIRST_ANALOG);
    if (pin !== undefined) survey.warn(line, "notAnalogPin", { pin }, pin);
  } else if (name === "analogWrite") {
    const levels = values.of(args[1]);
    const isSwitching =
      levels?.every((level) => level === 0 || level === PWM_MAX) && levels.length === 1;
    // A loop over a whole row of pins expects some of them only to switch.
    const isRow = pins.length > 1 && survey.variableOf(given) !== undefined;
    const pin = isSwitching || isRow ? undefined : pins.find((each) => !PWM_PINS.includes(each));
    if (pin !== undefined) survey.warn(line, "notPwmPin", { pin: pinName(pin) }, pin);
    const level = Math.max(...(levels ?? [0]));
    if (level > PWM_MAX)
      survey.warn(line, level === ANALOG_MAX ? "readingAsBrightness" : "pwmTooHigh", {
        value: level,
      });
  } else if (name === "pinMode" && usesSerial && pins.length === 1 && pins[0] < 2 && pins[0] >= 0) {
    survey.warn(line, "serialPinInUse", { pin: pins[0] }, pins[0]);
  }
}

/** A library sets up the pins that it is given, and SPI its own. */
function pinsGivenToLibraries(survey: Survey, values: Values): number[] {
  const given = survey.all("variable").flatMap((variable) => {
    const type = survey.facts.declaredType(variable);
    const isLibraryObject = type?.kind === "record" && type.fromHeader;
    return isLibraryObject && variable.initialiser?.kind === "arguments"
      ? variable.initialiser.args
      : [];
  });
  const usesSpi = survey.sketch.headers.some(({ name }) => name === "SPI.h");
  return [
    ...given.flatMap((argument) => values.of(argument) ?? []),
    ...(usesSpi ? SPI_OUTPUTS : []),
  ];
}

function checkOutputs(survey: Survey, values: Values, calls: PinCall[]): void {
  const outputs = new Set(pinsGivenToLibraries(survey, values));
  const isReading = ({ name }: PinCall) => /Read$|^pulseIn/.test(name);
  const isInputMode = ({ name, args }: PinCall) =>
    name === "pinMode" && (values.only(args[1]) ?? OUTPUT) !== OUTPUT;
  for (const call of calls) {
    if (call.name === "digitalWrite" || isReading(call) || isInputMode(call)) continue;
    // With one output that cannot be worked out, any pin may be one.
    const { macro = "" } = call.args[0];
    if (!call.pins || LEVEL.test(macro) || MODE.test(macro)) return;
    for (const pin of call.pins) outputs.add(pin);
  }

  const writes = calls.filter(({ name }) => name === "digitalWrite");
  const inputs = pinsOf(calls.filter(isInputMode));
  const lowered = pinsOf(writes.filter(({ args }) => values.only(args[1]) !== HIGH));
  const read = pinsOf(calls.filter(isReading));
  const readsUnseen =
    calls.some((call) => isReading(call) && !call.pins) ||
    survey.all("name").some(({ name }) => name === "attachInterrupt");
  // Writing to an input is the old way to switch its pull-up.
  const isPullUp = (pin: number) =>
    read.has(pin) ? inputs.has(pin) || !lowered.has(pin) : readsUnseen && !lowered.has(pin);

  for (const { line, args, pins = [] } of writes) {
    const pin = pins.find(
      (each) => each >= 0 && each < PIN_COUNT && !outputs.has(each) && !isPullUp(each),
    );
    const [argument] = args;
    const name =
      argument.macro ?? (argument.kind === "name" && pins.length === 1 ? argument.name : undefined);
    if (pin !== undefined)
      survey.warn(line, "notAnOutput", { pin: pinName(pin), name: name ?? pinName(pin) }, pin);
  }
}

/** A button's pin that is made an output, and then only ever read. */
function checkReadOutputs(survey: Survey, values: Values, calls: PinCall[]): void {
  if (calls.some(({ pins }) => !pins)) return;
  const makesOutput = ({ name, args }: PinCall) =>
    name === "pinMode" && values.only(args[1]) === OUTPUT;
  const read = pinsOf(calls.filter(({ name }) => name === "digitalRead"));
  const used = pinsOf(calls.filter((call) => call.name !== "digitalRead" && !makesOutput(call)));
  for (const { line, pins = [] } of calls.filter(makesOutput)) {
    const pin = pins.find((each) => read.has(each) && !used.has(each));
    if (pin !== undefined) survey.warn(line, "outputOnlyRead", { pin: pinName(pin) }, pin);
  }
}
