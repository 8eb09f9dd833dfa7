import { definePart } from "@uno/simulator/parts/definition";

export const resistor = definePart({
  id: "resistor",
  shape: {
    width: 60,
    height: 20,
    pins: [
      { id: "1", label: "1", type: "passive", x: 0, y: 10, exit: "left" },
      { id: "2", label: "2", type: "passive", x: 60, y: 10, exit: "right" },
    ],
  },
  defaultProps: { resistanceOhm: 220 },
  settings: [{ id: "resistanceOhm", kind: "resistance", min: 1, max: 10_000_000 }],
  model: {
    elements: [
      { kind: "resistor", from: "1", to: "2", ohm: ({ props }) => Number(props.resistanceOhm) },
    ],
  },
});
