import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

export const FIRST_ANALOG = 14;
export const ANALOG_COUNT = 6;
export const PIN_COUNT = FIRST_ANALOG + ANALOG_COUNT;
/** Libraries take this and negative numbers for "no pin". */
export const NO_PIN = 255;
export const PWM_MAX = 255;
export const HIGH = 1;
export const LEVEL = /^(?:HIGH|LOW)$/;
export const MODE = /^(?:INPUT|OUTPUT|INPUT_PULLUP)$/;

/** A call that takes a pin first. */
export interface PinCall {
  /** Of a core function, and "" for a library's method. */
  name: string;
  line: number;
  args: Expression[];
  /** Undefined where they cannot be worked out. */
  pins: number[] | undefined;
}

/** Those in a function that nothing calls are left out. */
export function findPinCalls(survey: Survey, values: Values): PinCall[] {
  const calls: PinCall[] = [];
  for (const call of survey.all("call")) {
    const { args, line } = call;
    const parameter = args.length > 0 ? survey.parameterFor(call, args[0]) : undefined;
    if (parameter?.line !== HEADER_LINE || parameter.name !== "pin" || survey.neverRuns(call))
      continue;
    calls.push({ name: survey.coreFunctionOf(call) ?? "", line, args, pins: values.of(args[0]) });
  }
  return calls;
}

/** An `analogWrite` that is not known to switch fully on or off. */
export function dims(values: Values, { name, args }: PinCall): boolean {
  if (name !== "analogWrite") return false;
  const level = values.only(args[1]);
  return level !== 0 && level !== PWM_MAX;
}

export const pinName = (pin: number): string | number =>
  pin >= FIRST_ANALOG && pin < PIN_COUNT ? `A${pin - FIRST_ANALOG}` : pin;
