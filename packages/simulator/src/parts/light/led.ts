import { definePart } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

/** Forward voltage at 20 mA, by colour. */
export const LED_VOLTS: Record<string, number> = {
  red: 2,
  yellow: 2.1,
  green: 2.2,
  blue: 3.1,
  white: 3.1,
};

export interface LedView {
  /** From 0 (dark) to 1. */
  brightness: number;
}

export const led = definePart<undefined, LedView>({
  id: "led",
  shape: {
    width: 40,
    height: 50,
    pins: pinRow(
      { x: 10, y: 50 },
      "down",
      [
        ["A", "passive", "+"],
        ["K", "passive", "−"],
      ],
      20,
    ),
  },
  defaultProps: { colour: "red" },
  settings: [{ id: "colour", kind: "colour", options: Object.keys(LED_VOLTS) }],
  model: {
    elements: [
      {
        kind: "led",
        id: "light",
        from: "A",
        to: "K",
        volts: ({ props }) => LED_VOLTS[props.colour ?? ""] ?? LED_VOLTS.red,
      },
    ],
    view: (part) => ({ brightness: part.brightness("light") }),
  },
});
