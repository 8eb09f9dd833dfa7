import { definePart } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

export interface RelayView {
  on: boolean;
}

/** A KY-019 module, which pulls in while its input is HIGH. */
export const relay = definePart<RelayView, RelayView>({
  id: "relay",
  shape: {
    width: 80,
    height: 160,
    pins: [
      ...pinRow({ x: 30, y: 160 }, "down", [
        ["IN", "digital", "S"],
        ["VCC", "power", "+"],
        ["GND", "ground", "−"],
      ]),
      ...pinRow(
        { x: 20, y: 0 },
        "up",
        [
          ["NC", "passive"],
          ["COM", "passive"],
          ["NO", "passive"],
        ],
        20,
      ),
    ],
  },
  model: {
    supply: { plus: "VCC", minus: "GND", minVolts: 3.75, maxVolts: 6.5, milliamps: 70 },
    initialState: () => ({ on: false }),
    elements: [
      { kind: "resistor", from: "IN", to: "GND", ohm: 4700 },
      { kind: "switch", from: "COM", to: "NO", closed: ({ state }) => state.on },
      { kind: "switch", from: "COM", to: "NC", closed: ({ state }) => !state.on },
    ],
    onChange(part) {
      // The armature is too slow for PWM, so it follows the average.
      part.state.on = part.powered && part.duty("IN") >= 0.5;
    },
    view: ({ state }) => state,
  },
});
