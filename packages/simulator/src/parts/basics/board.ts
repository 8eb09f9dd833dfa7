import { definePart } from "@uno/simulator/parts/definition";
import { type PinSpec, pinRow } from "@uno/simulator/parts/pins";

export const PWM_PINS = [3, 5, 6, 9, 10, 11];

const digital = (pins: number[]): PinSpec[] =>
  pins.map((pin) => [`D${pin}`, "digital", PWM_PINS.includes(pin) ? `~${pin}` : `${pin}`]);

export const board = definePart({
  id: "board",
  shape: {
    width: 300,
    height: 210,
    pins: [
      ...pinRow({ x: 100, y: 10 }, "up", [
        ["SCL", "digital"],
        ["SDA", "digital"],
        ["AREF", "analog"],
        ["GND1", "ground", "GND"],
        ...digital([13, 12, 11, 10, 9, 8]),
      ]),
      ...pinRow({ x: 210, y: 10 }, "up", digital([7, 6, 5, 4, 3, 2, 1, 0])),
      ...pinRow({ x: 140, y: 200 }, "down", [
        ["NC", "passive"],
        ["IOREF", "power"],
        ["RESET", "digital"],
        ["3V3", "power", "3.3V"],
        ["5V", "power"],
        ["GND2", "ground", "GND"],
        ["GND3", "ground", "GND"],
        ["VIN", "power"],
      ]),
      ...pinRow(
        { x: 230, y: 200 },
        "down",
        [0, 1, 2, 3, 4, 5].map((channel) => [`A${channel}`, "analog"]),
      ),
    ],
    joined: [
      ["GND1", "GND2", "GND3"],
      ["5V", "IOREF"],
      ["A4", "SDA"],
      ["A5", "SCL"],
    ],
  },
  controls: [
    { id: "reset", kind: "press", initial: 0, area: { x: 40, y: 5, width: 30, height: 30 } },
  ],
  model: {
    elements: [
      { kind: "resistor", from: "5V", to: "RESET", ohm: 10_000 },
      // On USB power, VIN is fed backwards through the regulator.
      { kind: "diode", from: "5V", to: "VIN", volts: 0.7 },
    ],
  },
});
