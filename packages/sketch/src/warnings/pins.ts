import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import { firstValueOf, isComparison } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, type Values } from "@uno/sketch/warnings/values";

const FIRST_ANALOG = 14;
const ANALOG_COUNT = 6;
const PIN_COUNT = FIRST_ANALOG + ANALOG_COUNT;
const PWM_PINS = [3, 5, 6, 9, 10, 11];
const SPI_OUTPUTS = [10, 11, 13];
const PWM_MAX = 255;
/** Libraries take 255 and negative numbers for "no pin". */
const NO_PIN = 255;
const HIGH = 1;
const OUTPUT = 1;
const LEVEL = /^(?:HIGH|LOW)$/;
const MODE = /^(?:INPUT|OUTPUT|INPUT_PULLUP)$/;

interface PinCall {
  name: string;
  line: number;
  args: Expression[];
  /** Undefined where they cannot be worked out. */
  pins: number[] | undefined;
}

const pinName = (pin: number) =>
  pin >= FIRST_ANALOG && pin < PIN_COUNT ? `A${pin - FIRST_ANALOG}` : pin;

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

  const usesSerial = checkSerial(survey);
  for (const call of calls) checkCall(survey, values, call, usesSerial);
  checkOutputs(survey, values, calls);
  checkNumberForLevel(survey, values, calls);
}

/** `if (button == HIGH)` and `led = HIGH;` work on the pin's number, and never reach the pin. */
function checkNumberForLevel(survey: Survey, values: Values, calls: PinCall[]): void {
  const identify = (node: Expression) => survey.variableOf(node) ?? node.macro;
  const nameOf = (node: Expression) => node.macro ?? survey.variableOf(node)?.name ?? "";
  const pins = new Set(calls.map(({ args }) => identify(args[0])));
  pins.delete(undefined);

  for (const test of survey.all("binary")) {
    if (!isComparison(test) || !pins.has(identify(test.left))) continue;
    const isLevel = LEVEL.test(test.right.macro ?? "");
    const isReading =
      test.right.kind === "integer" && test.right.value > 99 && test.right.value !== BigInt(NO_PIN);
    if ((isLevel || isReading) && values.only(test.left) !== undefined) {
      const reader = isLevel ? "digitalRead" : "analogRead";
      survey.warn(
        test.line,
        "pinNumberTested",
        { name: nameOf(test.left), reader },
        nameOf(test.left),
      );
    }
  }
  for (const { target, value, line } of survey.all("assign")) {
    const variable = survey.variableOf(target);
    const first = variable && pins.has(variable) && firstValueOf(variable);
    if (first && (values.only(first) ?? 0) > HIGH && LEVEL.test(value.macro ?? ""))
      survey.warn(
        line,
        "pinNumberSet",
        { name: variable.name, word: value.macro ?? "" },
        variable.name,
      );
  }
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

  const pinsOf = (some: PinCall[]) => new Set(some.flatMap(({ pins = [] }) => pins));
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

/** Returns whether the port is opened. */
function checkSerial(survey: Survey): boolean {
  let firstUse: number | undefined;
  let isHandedOn = false;
  for (const name of survey.all("name")) {
    if (name.name !== "Serial") continue;
    const parent = survey.parentOf(name);
    if (parent?.kind === "member") {
      if (parent.name === "begin") return true;
      firstUse ??= name.line;
    } else if (
      parent?.kind === "unary"
        ? parent.operator === "&"
        : parent?.kind !== "while" && parent?.kind !== "if"
    ) {
      isHandedOn = true;
    }
  }
  if (firstUse !== undefined && !isHandedOn) survey.warn(firstUse, "serialNotStarted");
  return false;
}
