import { definePart } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

export const battery = definePart({
  id: "battery",
  shape: {
    width: 80,
    height: 140,
    pins: pinRow(
      { x: 20, y: 0 },
      "up",
      [
        ["POS", "power", "+"],
        ["NEG", "ground", "−"],
      ],
      40,
    ),
  },
  model: { elements: [{ kind: "source", from: "NEG", to: "POS", volts: 9, ohm: 2 }] },
});
