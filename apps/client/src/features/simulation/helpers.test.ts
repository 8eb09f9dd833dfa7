import { expect, it } from "vitest";
import { formatTime } from "@/features/simulation/formatTime";
import { shiftLines } from "@/features/simulation/shiftLines";

it.each([
  [12_999, undefined, "12 s"],
  [1050, ",", "1,050 s"],
  [65_007, ".", "1:05.007"],
  [3_665_000, ".", "1:01:05"],
])("shows %d ms with the decimal point %s as %s", (millis, point, text) => {
  expect(formatTime(millis, point)).toBe(text);
});

it.each([
  ["a\nb\nc", "a\nnew\nb\nc", [1, 3, 4]],
  ["a\nb\nc", "a\nc", [1, 2]],
  ["a\nb\nc", "a\nb changed\nc", [1, 2, 3]],
  ["a\nb\nc", "a\nb\n\nc", [1, 2, 4]],
  ["a\nb\nc", "", [1]],
])("moves breakpoints from %j to %j", (before, after, lines) => {
  expect(shiftLines([1, 2, 3], before, after)).toEqual(lines);
});
