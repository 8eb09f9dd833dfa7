import type { Supply } from "@uno/circuit/element";
import { PITCH } from "@uno/circuit/model";
import type { PartShape } from "@uno/circuit/shape";
import { type PinSpec, pinRow } from "@uno/simulator/parts/pins";

export const VCC: PinSpec = ["VCC", "power"];
export const GND: PinSpec = ["GND", "ground"];

/** A supply between the pins VCC and GND. */
export const moduleSupply = (minVolts: number, milliamps: number, maxVolts = 6): Supply => ({
  plus: "VCC",
  minus: "GND",
  minVolts,
  maxVolts,
  milliamps,
});

/** A box with one row of pins, as near the middle of its bottom edge as the grid allows. */
export function moduleShape(
  width: number,
  height: number,
  pins: PinSpec[],
  gap: number = PITCH,
): PartShape {
  const x = Math.floor((width - (pins.length - 1) * gap) / 2 / PITCH) * PITCH;
  return { width, height, pins: pinRow({ x, y: height }, "down", pins, gap) };
}

/** A chip across the breadboard's gap. Pins are listed from 1, anticlockwise from bottom left. */
export function chipShape(pins: PinSpec[]): PartShape {
  const side = pins.length / 2;
  const height = 3 * PITCH;
  return {
    width: (side + 1) * PITCH,
    height,
    pins: [
      ...pinRow({ x: PITCH, y: height }, "down", pins.slice(0, side)),
      ...pinRow({ x: PITCH, y: 0 }, "up", pins.slice(side).reverse()),
    ],
  };
}
