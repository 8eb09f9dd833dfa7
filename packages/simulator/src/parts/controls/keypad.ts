import { contact } from "@uno/simulator/parts/controls/switches";
import { definePart } from "@uno/simulator/parts/definition";
import { type PinSpec, pinRow } from "@uno/simulator/parts/pins";

export const KEYS = ["123A", "456B", "789C", "*0#D"].flatMap((labels, row) =>
  [...labels].map((label, column) => ({
    id: `key${label}`,
    label,
    row: `R${row + 1}`,
    column: `C${column + 1}`,
    area: { x: 11 + column * 38, y: 11 + row * 38, width: 34, height: 34 },
  })),
);

export interface KeypadView {
  /** The labels of the keys that are down. */
  pressed: string;
}

const LINES = ["R1", "R2", "R3", "R4", "C1", "C2", "C3", "C4"].map(
  (id): PinSpec => [id, "passive"],
);

/** Each key joins its row to its column. */
export const keypad = definePart<undefined, KeypadView>({
  id: "keypad",
  shape: { width: 170, height: 210, pins: pinRow({ x: 50, y: 210 }, "down", LINES) },
  controls: KEYS.map(({ id, area }) => ({ id, kind: "press", initial: 0, area })),
  model: {
    elements: KEYS.map(({ id, row, column }) => contact(row, column, id)),
    view: (part) => ({
      pressed: KEYS.filter(({ id }) => part.control(id) === 1)
        .map(({ label }) => label)
        .join(""),
    }),
  },
});
