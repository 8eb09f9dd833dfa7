import { BOARD_UID, type PinRef, pinRef } from "@uno/circuit/model";

export const SUPPLY_VOLTS = 5;
export const HIGH_VOLTS = 2.5;
export const OUTPUT_OHM = 25;
export const PULLUP_OHM = 35_000;
/** What the chip's data sheet allows a pin. */
export const PIN_AMPS = 0.04;
export const ANALOG_MAX = 1023;
export const FIRST_ANALOG_PIN = 14;

/** The I/O pins by the number that a sketch uses: D0 to D13, then A0 (14) to A5 (19). */
export const IO_PINS: string[] = Array.from({ length: 20 }, (_, pin) =>
  pin < FIRST_ANALOG_PIN ? `D${pin}` : `A${pin - FIRST_ANALOG_PIN}`,
);
export const IO_REFS: PinRef[] = IO_PINS.map((id) => pinRef(BOARD_UID, id));

export const GROUND_REF = pinRef(BOARD_UID, "GND1");
export const FIVE_VOLT_REF = pinRef(BOARD_UID, "5V");

/** The pins whose voltage nothing can change. */
export const RAILS: { ref: PinRef; name: string; volts: number }[] = [
  { ref: GROUND_REF, name: "GND", volts: 0 },
  { ref: FIVE_VOLT_REF, name: "5V", volts: SUPPLY_VOLTS },
  { ref: pinRef(BOARD_UID, "3V3"), name: "3.3V", volts: 3.3 },
];

/** The board's pin that suits a module which takes at most this voltage. */
export const supplyFor = (maxVolts: number = SUPPLY_VOLTS): string =>
  maxVolts < SUPPLY_VOLTS ? "3.3V" : "5V";

/** Neither clearly LOW nor clearly HIGH, like the plus leg of a lit LED. */
export const isInBetween = (volts: number): boolean => volts > 0.8 && volts < 4;

/** What analogRead gives. The tiny addition keeps rounding errors from costing a step. */
export function analogValue(volts: number, reference: number = SUPPLY_VOLTS): number {
  const steps = Math.floor((volts / reference) * (ANALOG_MAX + 1) + 1e-3);
  return Math.max(0, Math.min(ANALOG_MAX, steps));
}
