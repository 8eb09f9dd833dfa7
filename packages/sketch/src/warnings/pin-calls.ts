import type { Expression } from "@uno/sketch/syntax/tree";

export const FIRST_ANALOG = 14;
export const ANALOG_COUNT = 6;
export const PIN_COUNT = FIRST_ANALOG + ANALOG_COUNT;
export const HIGH = 1;
export const LEVEL = /^(?:HIGH|LOW)$/;

/** A call of a core function that takes a pin first. */
export interface PinCall {
  name: string;
  line: number;
  args: Expression[];
  /** Undefined where they cannot be worked out. */
  pins: number[] | undefined;
}

export const pinName = (pin: number) =>
  pin >= FIRST_ANALOG && pin < PIN_COUNT ? `A${pin - FIRST_ANALOG}` : pin;
