import { expect, test } from "vitest";
import { shiftParts } from "@/features/canvas/edits";
import { holesUnder, stripsPath } from "@/features/canvas/geometry/strips";
import { circuitOf, pinIn } from "@/features/canvas/testing/circuits";

const loose = circuitOf(["breadboard", 0, 300], ["resistor", 400, 0]);

test("a part's legs lie on holes only over the breadboard", () => {
  const [leg, hole] = [pinIn(loose, "resistor.1"), pinIn(loose, "breadboard.c5")];
  const plugged = shiftParts(loose, ["resistor"], { x: hole.x - leg.x, y: hole.y - leg.y });
  expect(holesUnder(loose, "resistor")).toEqual([]);
  expect(holesUnder(plugged, "resistor")).toEqual(["breadboard.c5", "breadboard.c11"]);
});

test("each strip is outlined once, and a pin that is no hole not at all", () => {
  const outlines = (...refs: string[]) => stripsPath(loose, refs).split("M").length - 1;
  expect(outlines("breadboard.a5", "breadboard.e5")).toBe(1);
  expect(outlines("breadboard.e5", "breadboard.f5")).toBe(2);
  expect(outlines("board.GND1")).toBe(0);
});
