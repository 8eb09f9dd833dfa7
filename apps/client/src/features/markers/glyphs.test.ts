import { expect, test } from "vitest";
import { glyphOf } from "@/features/markers/glyphs";

const outlineOf = ({ body, mark, pulse }) => [body.d, mark.d, pulse.d].join(" ");

test("levels differ by shape, not by colour alone", () => {
  const views = [
    ...["high", "low", "floating", "pwm", "analog"].map((level) => ({ level, share: 0.5 })),
    ...["high", "low"].map((level) => ({ level, share: 0.5, pulsed: true })),
  ];
  expect(new Set(views.map((view) => outlineOf(glyphOf(view)))).size).toBe(views.length);
});

test.each(["pwm", "analog"])("every share of %s has a glyph, also past the supply", (level) => {
  for (let share = -0.5; share < 2; share += 0.01)
    expect(outlineOf(glyphOf({ level, share }))).not.toContain("NaN");
});

test("a change too small to see keeps its glyph", () => {
  expect(glyphOf({ level: "pwm", share: 0.5 })).toBe(glyphOf({ level: "pwm", share: 0.51 }));
});
