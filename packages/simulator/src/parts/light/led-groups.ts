import type { Element } from "@uno/circuit/element";
import { definePart, type Part, type PartModel } from "@uno/simulator/parts/definition";
import { LED_VOLTS } from "@uno/simulator/parts/light/led";
import { type PinSpec, pinRow } from "@uno/simulator/parts/pins";

export interface LightsView {
  /** Each LED's brightness from 0 to 1, in the part's own order. */
  lights: number[];
}

type Light = [anode: string, cathode: string, colour: string];

/** Several LEDs in one housing, and any resistors that come with them. */
function ledGroup(
  lights: Light[],
  resistors: Element<Part>[] = [],
): PartModel<undefined, LightsView> {
  const leds = lights.map(([from, to, colour]) => ({
    kind: "led" as const,
    id: `${from}-${to}`,
    from,
    to,
    volts: LED_VOLTS[colour],
  }));
  return {
    elements: [...leds, ...resistors],
    view: (part) => ({ lights: leds.map(({ id }) => part.brightness(id)) }),
  };
}

const legs = (ids: string[]): PinSpec[] => ids.map((id) => [id, "passive"]);

/** Red, green and blue, with a common cathode. */
export const rgbLed = definePart({
  id: "rgb-led",
  shape: {
    width: 50,
    height: 60,
    pins: pinRow({ x: 10, y: 60 }, "down", [
      ["R", "passive"],
      ["K", "passive", "−"],
      ...legs(["G", "B"]),
    ]),
  },
  model: ledGroup([
    ["R", "K", "red"],
    ["G", "K", "green"],
    ["B", "K", "blue"],
  ]),
});

const TRAFFIC_LIGHTS = Object.entries({ R: "red", Y: "yellow", G: "green" });

/** Red, yellow and green, each behind its own resistor. */
export const trafficLight = definePart({
  id: "traffic-light",
  shape: {
    width: 50,
    height: 150,
    pins: pinRow({ x: 10, y: 150 }, "down", [
      ["GND", "ground"],
      ["R", "digital"],
      ["Y", "digital"],
      ["G", "digital"],
    ]),
  },
  model: ledGroup(
    TRAFFIC_LIGHTS.map(([, colour]) => [colour, "GND", colour]),
    TRAFFIC_LIGHTS.map(([pin, colour]) => ({ kind: "resistor", from: pin, to: colour, ohm: 330 })),
  ),
});

export const BAR_COLOURS = [
  "green",
  "green",
  "green",
  "green",
  "green",
  "yellow",
  "yellow",
  "yellow",
  "red",
  "red",
] as const;

export const ledBar = definePart({
  id: "led-bar",
  shape: {
    width: 110,
    height: 50,
    pins: [
      ...pinRow({ x: 10, y: 0 }, "up", legs(BAR_COLOURS.map((_, index) => `A${index + 1}`))),
      ...pinRow({ x: 10, y: 50 }, "down", legs(BAR_COLOURS.map((_, index) => `K${index + 1}`))),
    ],
  },
  model: ledGroup(BAR_COLOURS.map((colour, index) => [`A${index + 1}`, `K${index + 1}`, colour])),
});

/** A digit's eight lights, in this order. */
export const SEGMENTS = ["A", "B", "C", "D", "E", "F", "G", "DP"];

const digit = (cathode: string): Light[] => SEGMENTS.map((segment) => [segment, cathode, "red"]);

/** A 5161AS, with a common cathode. */
export const sevenSegment = definePart({
  id: "seven-segment",
  shape: {
    width: 60,
    height: 80,
    pins: [
      ...pinRow({ x: 10, y: 0 }, "up", [
        ...legs(["G", "F"]),
        ["COM2", "passive", "COM"],
        ...legs(["A", "B"]),
      ]),
      ...pinRow({ x: 10, y: 80 }, "down", [
        ...legs(["E", "D"]),
        ["COM1", "passive", "COM"],
        ...legs(["C", "DP"]),
      ]),
    ],
    joined: [["COM1", "COM2"]],
  },
  model: ledGroup(digit("COM1")),
});

/** A 5641AS: the digits share their segment pins, and each has its own cathode. */
export const fourDigit = definePart({
  id: "four-digit",
  shape: {
    width: 190,
    height: 80,
    pins: [
      ...pinRow({ x: 70, y: 0 }, "up", legs(["D1", "A", "F", "D2", "D3", "B"])),
      ...pinRow({ x: 70, y: 80 }, "down", legs(["E", "D", "DP", "C", "G", "D4"])),
    ],
  },
  model: ledGroup(["D1", "D2", "D3", "D4"].flatMap(digit)),
});
