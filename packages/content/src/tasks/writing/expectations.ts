import type { Expectation } from "@uno/content/tasks/writing/steps";
import { dotsOf, NO_PINS, type Reading } from "@uno/simulator/checking/rules";

/** A number, or the same words in English and German. */
type Shown = number | [en: string, de: string];
type Beat = [value: string | number, ms: number];

const names = (pins: number[]): string[] => pins.map((pin) => `D${pin}`);

const textOf = (shown: Shown) =>
  typeof shown === "number"
    ? { expected: String(shown) }
    : { expected: shown[0], translated: shown[1] };

const reads = (
  type: Exclude<Reading, "lcdText">,
  target: string,
  expected: string | number,
  tolerance?: number,
): Expectation => ({ type, target, expected: String(expected), tolerance });

export const high = (pin: number): Expectation => reads("pinLevel", `D${pin}`, "HIGH");
export const low = (pin: number): Expectation => reads("pinLevel", `D${pin}`, "LOW");
export const duty = (pin: number, value: number): Expectation =>
  reads("pinLevel", `D${pin}`, value, 4);
export const angle = (degrees: number): Expectation => reads("servoAngle", "servo", degrees, 3);
export const pitch = (hertz: number): Expectation =>
  reads("tonePitch", "passive-buzzer", hertz, hertz > 0 ? 8 : 0);
export const ringLit = (count: number): Expectation => reads("ringLights", "neopixel-ring", count);

export const dots = (rows: number[]): Expectation => reads("matrixDots", "matrix", dotsOf(rows));

export const dotAt = (row: number, column: number): Expectation =>
  dots(Array.from({ length: 8 }, (_, at) => (at === row ? 0x80 >> column : 0)));

/** The pins of a group that are HIGH, in the group's order. */
export const lit = (...pins: number[]): string => names(pins).join("+") || NO_PINS;

export const among = (pins: number[], value: string): Expectation =>
  reads("pinLevel", names(pins).join(" "), value);

function pattern(of: Reading, target: string, beats: Beat[], end?: string): Expectation {
  const values = beats.map(([value]) => value);
  return {
    type: "pattern",
    of,
    target,
    expected: (end === undefined ? values : [...values, end]).join(" "),
    durationsMs: beats.map(([, ms]) => ms),
    repeats: end === undefined,
    tolerance: of === "tonePitch" ? 8 : 0,
    atOnce: end !== undefined,
  };
}

/** HIGH and LOW in turn for these times, over and over. */
export const blinks = (pin: number, ...times: number[]): Expectation =>
  pattern(
    "pinLevel",
    `D${pin}`,
    times.map((ms, at) => [at % 2 ? "LOW" : "HIGH", ms]),
  );

export const shinesOnce = (pin: number, ms: number): Expectation =>
  pattern("pinLevel", `D${pin}`, [["HIGH", ms]], "LOW");

export const takeTurns = (pins: number[], ...beats: Beat[]): Expectation =>
  pattern("pinLevel", names(pins).join(" "), beats);

export const wails = (...beats: Beat[]): Expectation =>
  pattern("tonePitch", "passive-buzzer", beats);

export const playsOnce = (notes: number[], ms: number): Expectation =>
  pattern(
    "tonePitch",
    "passive-buzzer",
    notes.map((note) => [note, ms]),
    "0",
  );

export const fades = (pin: number): Expectation => ({
  type: "fade",
  target: `D${pin}`,
  expected: "0 255",
  atOnce: true,
});

export const prints = (shown: Shown, tolerance?: number): Expectation => ({
  type: "serialContains",
  target: "serial",
  ...textOf(shown),
  tolerance,
  atOnce: true,
});

export const neverPrints = (shown: Shown): Expectation => ({
  type: "serialContains",
  target: "serial",
  ...textOf(shown),
  negated: true,
  atOnce: true,
});

export const counts = (numbers: number[], everyMs: number): Expectation => ({
  type: "serialCount",
  target: "serial",
  expected: numbers.join(" "),
  everyMs,
  atOnce: true,
});

export const throwsDice = (throws: number): Expectation => ({
  type: "serialDice",
  target: "serial",
  expected: "1 6",
  throws,
  atOnce: true,
});

export const lcdShows = (shown: Shown, line?: number): Expectation => ({
  type: "lcdText",
  target: "lcd",
  ...textOf(shown),
  line,
});
