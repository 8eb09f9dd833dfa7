import { OFF } from "@uno/circuit/branch";
import type { PinHistory } from "@uno/circuit/hints/pins";
import { IO_PINS } from "@uno/circuit/uno";

/** What the chip does with one I/O pin. */
export interface ChipPin {
  /** OFF, PULLUP, or an output's duty from 0 to 1. */
  value: number;
  /** Of the wave on it, or 0. */
  hertz: number;
  wave: "pwm" | "tone" | "servo" | null;
  /** The sketch's line that last set it. */
  line: number;
  /** The voltage at which it is held from outside, or OFF. */
  held: number;
}

export const SERVO_HERTZ = 50;

export const idlePins = (): ChipPin[] =>
  IO_PINS.map(() => ({ value: OFF, hertz: 0, wave: null, line: 0, held: OFF }));

export const emptyHistory = (): PinHistory => ({
  outputs: 0,
  pullups: 0,
  digitalReads: 0,
  analogReads: 0,
  floatingReads: 0,
  lent: 0,
  strained: 0,
});

/** An output overrides whatever holds the pin. */
export const heldVolts = ({ value, held }: ChipPin): number => (value >= 0 ? OFF : held);

/** A floating pin picks up hum: it drifts to a new voltage this often, the same way on each run. */
export const NOISE_MICROS = 5000;

export function noiseVolts(pin: number, now: number): number {
  let hash =
    Math.imul(Math.floor(now / NOISE_MICROS) + 1, 0x9e3779b1) ^ Math.imul(pin + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
  hash = Math.imul(hash ^ (hash >>> 12), 0x297a2d39);
  return 1 + (3 * ((hash ^ (hash >>> 15)) >>> 0)) / 2 ** 32;
}
