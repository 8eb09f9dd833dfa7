import {
  ANALOG_COUNT,
  FIRST_ANALOG,
  HIGH,
  LEVEL,
  MODE,
  PIN_COUNT,
  type PinCall,
  pinName,
} from "@uno/sketch/warnings/pin-calls";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

const SPI_OUTPUTS = [10, 11, 13];
const OUTPUT = 1;

const pinsOf = (calls: PinCall[]): Set<number> => new Set(calls.flatMap(({ pins = [] }) => pins));

const isReading = ({ name }: PinCall): boolean => /Read$|^pulseIn/.test(name);

/** Pins that are used in another way than `pinMode` set them up for. */
export function checkPinModes(survey: Survey, values: Values, calls: PinCall[]): void {
  // shiftOut only writes to its two pins, as digitalWrite would.
  const shifted = survey
    .coreCalls("shiftOut")
    .flatMap(({ args, line }) =>
      args
        .slice(0, 2)
        .map((pin) => ({ name: "digitalWrite", line, args: [pin, args[3]], pins: values.of(pin) })),
    );
  checkWrittenPins(survey, values, [...calls, ...shifted]);
  if (survey.coreCalls("digitalRead", "analogRead").length > 0)
    checkReadPins(survey, values, calls);
}

/** A library sets up the pins that it is given, and SPI its own. */
function pinsGivenToLibraries(survey: Survey, values: Values): number[] {
  const given = survey.all("variable").flatMap((variable) => {
    if (variable.initialiser?.kind !== "arguments") return [];
    const type = survey.facts.declaredType(variable);
    return type?.kind === "record" && type.fromHeader ? variable.initialiser.args : [];
  });
  const usesSpi = survey.sketch.headers.some(({ name }) => name === "SPI.h");
  return [
    ...given.flatMap((argument) => values.of(argument) ?? []),
    ...(usesSpi ? SPI_OUTPUTS : []),
  ];
}

function checkWrittenPins(survey: Survey, values: Values, calls: PinCall[]): void {
  const writes = calls.filter(({ name }) => name === "digitalWrite");
  if (writes.length === 0) return;
  const isInputMode = ({ name, args }: PinCall) =>
    name === "pinMode" && (values.only(args[1]) ?? OUTPUT) !== OUTPUT;
  const outputs = new Set(pinsGivenToLibraries(survey, values));
  for (const call of calls) {
    if (call.name === "digitalWrite" || isReading(call) || isInputMode(call)) continue;
    // With one output that cannot be worked out, any pin may be one.
    const { macro = "" } = call.args[0];
    if (!call.pins || LEVEL.test(macro) || MODE.test(macro)) return;
    for (const pin of call.pins) outputs.add(pin);
  }

  const inputs = pinsOf(calls.filter(isInputMode));
  const lowered = pinsOf(writes.filter(({ args }) => values.only(args[1]) !== HIGH));
  const read = pinsOf(calls.filter(isReading));
  const readsUnseen =
    calls.some((call) => isReading(call) && !call.pins) ||
    survey.coreCalls("attachInterrupt").length > 0;
  // Writing to an input is the old way to switch its pull-up.
  const isPullUp = (pin: number) =>
    read.has(pin) ? inputs.has(pin) || !lowered.has(pin) : readsUnseen && !lowered.has(pin);

  for (const { line, args, pins } of writes) {
    if (!pins && outputs.size === 0 && !readsUnseen) survey.warn(line, "noOutputs", {}, "sketch");
    const pin = pins?.find(
      (each) => each >= 0 && each < PIN_COUNT && !outputs.has(each) && !isPullUp(each),
    );
    if (pin === undefined) continue;
    const [argument] = args;
    const name =
      argument.macro ??
      (argument.kind === "name" && pins?.length === 1 ? argument.name : undefined);
    survey.warn(line, "notAnOutput", { pin: pinName(pin), name: name ?? pinName(pin) }, pin);
  }
}

/** A button's pin that is made an output, and then only ever read. */
function checkReadPins(survey: Survey, values: Values, calls: PinCall[]): void {
  if (calls.some(({ pins }) => !pins)) return;
  const makesOutput = ({ name, args }: PinCall) =>
    name === "pinMode" && values.only(args[1]) === OUTPUT;
  const measured = [...pinsOf(calls.filter(({ name }) => name === "analogRead"))];
  const read = pinsOf(calls.filter(({ name }) => name === "digitalRead"));
  for (const pin of measured) read.add(pin < ANALOG_COUNT ? FIRST_ANALOG + pin : pin);
  const used = pinsOf(calls.filter((call) => !isReading(call) && !makesOutput(call)));
  for (const { line, pins = [] } of calls.filter(makesOutput)) {
    const pin = pins.find((each) => read.has(each) && !used.has(each));
    if (pin !== undefined) survey.warn(line, "outputOnlyRead", { pin: pinName(pin) }, pin);
  }
}
