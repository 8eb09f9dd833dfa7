import type { Element } from "@uno/circuit/element";
import { definePart, type Part } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { sensed, sliders } from "@uno/simulator/parts/sensors/sensed";

const ZERO_VOLTS = 1.65;
const VOLTS_PER_G = 0.33;
const RADIANS = Math.PI / 180;

export interface AccelerometerView {
  tiltX: number;
  tiltY: number;
}

/** `share` is how much of gravity pulls along this axis. */
const axis = (pin: string, share: (x: number, y: number) => number): Element<Part> => ({
  kind: "voltage",
  pin,
  ohm: 32_000,
  volts: (part) =>
    ZERO_VOLTS +
    VOLTS_PER_G * share(part.control("tiltX") * RADIANS, part.control("tiltY") * RADIANS),
});

/** An ADXL335 on the GY-61 module, whose regulator feeds it 3.3 V. */
export const accelerometer = definePart<undefined, AccelerometerView>({
  id: "accelerometer",
  shape: moduleShape(60, 90, [VCC, ["X", "analog"], ["Y", "analog"], ["Z", "analog"], GND]),
  ...sliders(sensed("tiltX", [-90, 90], 0, "°"), sensed("tiltY", [-90, 90], 0, "°")),
  model: {
    supply: moduleSupply(3, 0.4),
    elements: [
      axis("X", (x) => Math.sin(x)),
      axis("Y", (x, y) => Math.cos(x) * Math.sin(y)),
      axis("Z", (x, y) => Math.cos(x) * Math.cos(y)),
    ],
    view: (part) => ({ tiltX: part.control("tiltX"), tiltY: part.control("tiltY") }),
  },
});
