import { definePart, type Part } from "@uno/simulator/parts/definition";
import { pinRow } from "@uno/simulator/parts/pins";

const CONDUCTING_AMPS = 50e-6;

export interface ConductingView {
  conducting: boolean;
}

const view = (part: Part): ConductingView => ({ conducting: part.amps("path") > CONDUCTING_AMPS });

/** A 1N4007. */
export const diode = definePart<undefined, ConductingView>({
  id: "diode",
  shape: {
    width: 60,
    height: 20,
    pins: [
      { id: "A", label: "A", type: "passive", x: 0, y: 10, exit: "left" },
      { id: "K", label: "K", type: "passive", x: 60, y: 10, exit: "right" },
    ],
  },
  model: { elements: [{ kind: "diode", id: "path", from: "A", to: "K", volts: 0.7 }], view },
});

/** A PN2222, seen from its flat side. */
export const npn = definePart<undefined, ConductingView>({
  id: "npn",
  shape: {
    width: 40,
    height: 50,
    pins: pinRow({ x: 10, y: 50 }, "down", [
      ["E", "passive"],
      ["B", "passive"],
      ["C", "passive"],
    ]),
  },
  model: {
    elements: [{ kind: "npn", id: "path", from: "C", to: "E", base: "B", gain: 150 }],
    view,
  },
});

/** An IRLZ44N, which a 5 V pin can switch fully. */
export const mosfet = definePart<undefined, ConductingView>({
  id: "mosfet",
  shape: {
    width: 40,
    height: 90,
    pins: pinRow({ x: 10, y: 90 }, "down", [
      ["G", "passive"],
      ["D", "passive"],
      ["S", "passive"],
    ]),
  },
  model: {
    elements: [
      { kind: "mosfet", id: "path", from: "D", to: "S", gate: "G", threshold: 2 },
      // The body diode, which is why a MOSFET wired backwards never switches off.
      { kind: "diode", from: "S", to: "D", volts: 0.7 },
    ],
    view,
  },
});

/** A PC817. */
export const optocoupler = definePart<undefined, ConductingView>({
  id: "optocoupler",
  shape: {
    width: 30,
    height: 30,
    pins: [
      ...pinRow({ x: 10, y: 30 }, "down", [
        ["A", "passive"],
        ["K", "passive"],
      ]),
      ...pinRow({ x: 10, y: 0 }, "up", [
        ["C", "passive"],
        ["E", "passive"],
      ]),
    ],
  },
  model: {
    elements: [
      { kind: "optocoupler", id: "path", from: "C", to: "E", anode: "A", cathode: "K", gain: 1 },
    ],
    view,
  },
});
