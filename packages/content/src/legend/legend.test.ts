import { LANGUAGES } from "@uno/content/language";
import { LEGEND, searchLegend } from "@uno/content/legend/legend";
import { PHOTO_SPOTS } from "@uno/content/legend/photo-spots";
import { board } from "@uno/simulator/parts/basics/board";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { expect, test } from "vitest";

test("every pin of the board and every spot on the photo has an entry", () => {
  const spots = new Set(LEGEND.flatMap((entry) => entry.spots));
  expect([...spots].sort()).toEqual(Object.keys(PHOTO_SPOTS).sort());
  expect(board.shape.pins.filter(({ id }) => !spots.has(id))).toEqual([]);
  expect(new Set(LEGEND.map(({ id }) => id)).size).toBe(LEGEND.length);
});

test.each(LEGEND)(
  "$id lies on the photo, and its example compiles cleanly",
  ({ rect, example }) => {
    expect(Math.min(rect.x, rect.y, 1 - rect.x - rect.w, 1 - rect.y - rect.h)).toBeGreaterThan(0);
    for (const language of LANGUAGES) {
      const { errors, warnings } = checkSketch(example[language]);
      expect([...errors, ...warnings]).toEqual([]);
    }
  },
);

test.each([
  ["AREF", "AREF"],
  [" aref ", "AREF"],
  ["pwm", "PWM"],
  ["~", "PWM"],
  ["~9", "D9"],
  ["Masse", "GND"],
  ["GROUND", "GND"],
  ["13", "D13"],
  ["1", "D1"],
  ["5", "D5"],
  ["pin 2", "D2"],
  ["digital pin 7", "D7"],
  ["a0", "A0"],
  ["5 v", "5V"],
  ["3,3V", "3V3"],
  ["mosi", "D11"],
  ["quartz", "crystal"],
  ["microcontroler", "microcontroller"],
  ["Spanungsregler", "regulator"],
])("%j finds %s first", (query, id) => {
  expect(searchLegend(query)[0]?.id).toBe(id);
});

test("an empty query lists everything, and nonsense nothing", () => {
  expect(searchLegend(" ")).toEqual(LEGEND);
  expect(searchLegend("xqzzjk")).toEqual([]);
});
