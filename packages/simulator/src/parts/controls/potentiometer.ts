import type { Element } from "@uno/circuit/element";
import { ANALOG_MAX } from "@uno/circuit/uno";
import type { Part } from "@uno/simulator/parts/definition";

const TRACK_OHM = 10_000;

/** A quarter step in, so that analogRead gives each position's own number despite rounding. */
function wiperShare(position: number): number {
  if (position <= 0) return 0;
  return position >= ANALOG_MAX ? 1 : (position + 0.25) / (ANALOG_MAX + 1);
}

/** A 10 kohm track from GND to VCC, whose wiper follows a control from 0 to 1023. */
export function potentiometer(control: string, wiper: string): Element<Part>[] {
  const belowWiper = (part: Part): number => TRACK_OHM * wiperShare(part.control(control));
  return [
    { kind: "resistor", from: "VCC", to: wiper, ohm: (part) => TRACK_OHM - belowWiper(part) },
    { kind: "resistor", from: wiper, to: "GND", ohm: belowWiper },
  ];
}
