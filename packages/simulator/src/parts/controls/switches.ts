import type { Element } from "@uno/circuit/element";
import type { Rect } from "@uno/circuit/shape";
import { type Control, definePart, type Part } from "@uno/simulator/parts/definition";
import { type PinSpec, pinRow } from "@uno/simulator/parts/pins";

export interface SwitchView {
  on: boolean;
}

export interface DipSwitchView {
  on: boolean[];
}

const toggle = (id: string, area: Rect): Control => ({
  id,
  kind: "toggle",
  initial: 0,
  saved: true,
  area,
});

/** A contact that is closed while a control stands at a value. */
export const contact = (from: string, to: string, control: string, value = 1): Element<Part> => ({
  kind: "switch",
  from,
  to,
  closed: (part) => part.control(control) === value,
});

const viewOf =
  (control: string) =>
  (part: Part): SwitchView => ({ on: part.control(control) === 1 });

export const slideSwitch = definePart<undefined, SwitchView>({
  id: "slide-switch",
  shape: {
    width: 60,
    height: 50,
    pins: pinRow({ x: 20, y: 50 }, "down", [
      ["1", "passive"],
      ["C", "passive"],
      ["2", "passive"],
    ]),
  },
  controls: [toggle("right", { x: 10, y: 0, width: 40, height: 30 })],
  model: {
    elements: [contact("C", "1", "right", 0), contact("C", "2", "right")],
    view: viewOf("right"),
  },
});

export const DIP_WAYS = [1, 2, 3, 4];

const dipLegs = (side: string): PinSpec[] =>
  DIP_WAYS.map((way) => [`${way}${side}`, "passive", `${way}`]);

/** Drawn at twice its real pitch, so that a finger can hit one lever. */
export const dipSwitch = definePart<undefined, DipSwitchView>({
  id: "dip-switch",
  shape: {
    width: 100,
    height: 70,
    pins: [
      ...pinRow({ x: 20, y: 0 }, "up", dipLegs("a"), 20),
      ...pinRow({ x: 20, y: 70 }, "down", dipLegs("b"), 20),
    ],
  },
  controls: DIP_WAYS.map((way) =>
    toggle(`switch${way}`, { x: way * 20 - 10, y: 18, width: 20, height: 34 }),
  ),
  model: {
    elements: DIP_WAYS.map((way) => contact(`${way}a`, `${way}b`, `switch${way}`)),
    view: (part) => ({ on: DIP_WAYS.map((way) => part.control(`switch${way}`) === 1) }),
  },
});

/** An SW-520D: upright, its ball rests on both contacts. The view is on while it is tilted. */
export const tiltSwitch = definePart<undefined, SwitchView>({
  id: "tilt-switch",
  shape: {
    width: 70,
    height: 70,
    pins: pinRow({ x: 30, y: 70 }, "down", [
      ["1", "passive"],
      ["2", "passive"],
    ]),
  },
  controls: [toggle("tilted", { x: 20, y: 5, width: 40, height: 45 })],
  model: { elements: [contact("1", "2", "tilted", 0)], view: viewOf("tilted") },
});

export const reedSwitch = definePart<undefined, SwitchView>({
  id: "reed-switch",
  shape: {
    width: 100,
    height: 70,
    pins: [
      { id: "1", label: "1", type: "passive", x: 0, y: 60, exit: "left" },
      { id: "2", label: "2", type: "passive", x: 100, y: 60, exit: "right" },
    ],
  },
  controls: [toggle("magnet", { x: 25, y: 0, width: 50, height: 50 })],
  model: { elements: [contact("1", "2", "magnet")], view: viewOf("magnet") },
});

/** A TTP223 module, whose output is HIGH while its pad is touched. */
export const touch = definePart<undefined, SwitchView>({
  id: "touch",
  shape: {
    width: 80,
    height: 110,
    pins: pinRow({ x: 30, y: 110 }, "down", [
      ["SIG", "digital"],
      ["VCC", "power"],
      ["GND", "ground"],
    ]),
  },
  controls: [
    { id: "touched", kind: "press", initial: 0, area: { x: 15, y: 12, width: 50, height: 50 } },
  ],
  model: {
    supply: { plus: "VCC", minus: "GND", minVolts: 2, maxVolts: 5.5, milliamps: 2 },
    elements: [{ kind: "output", pin: "SIG", level: (part) => part.control("touched") }],
    view: (part) => ({ on: part.powered && part.control("touched") === 1 }),
  },
});
