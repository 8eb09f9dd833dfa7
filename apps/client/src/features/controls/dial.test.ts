import fc from "fast-check";
import { expect, test } from "vitest";
import { keyedValue, notchOf, turned, valueAt } from "@/features/controls/dial";

const KNOB = { min: 0, max: 1023, step: 1 };
const AXLE = { x: 100, y: 100 };

const at = (degrees: number, radius = 40) => ({
  x: AXLE.x + radius * Math.sin((degrees * Math.PI) / 180),
  y: AXLE.y - radius * Math.cos((degrees * Math.PI) / 180),
});

/** The values that a finger passes on its way round, five degrees at a time. */
function sweep(share: number, from: number, degrees: number): number[] {
  const step = 5 * Math.sign(degrees);
  return Array.from({ length: degrees / step }, (_, index) => {
    share = turned(share, AXLE, at(from + index * step), at(from + (index + 1) * step));
    return valueAt(KNOB, share);
  });
}

test("270 degrees go from exactly 0 to exactly 1023, wherever the dial is grabbed", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), (from) => {
      expect(sweep(0, from, 270).slice(-2)).toEqual([1004, 1023]);
      expect(sweep(1, from, -270).slice(-2)).toEqual([19, 0]);
    }),
    { seed: 1 },
  );
});

test("a finger that circles on through the gap leaves it at its stop", () => {
  expect(new Set(sweep(1, 135, 720))).toEqual(new Set([1023]));
  expect(new Set(sweep(0, -135, -720))).toEqual(new Set([0]));
});

test("the same stroke turns it less, further out", () => {
  const turnAt = (radius: number) => turned(0, AXLE, at(0, radius), { ...at(0, radius), x: 104 });
  expect(turnAt(160)).toBeCloseTo(turnAt(40) / 4, 3);
});

test("a stroke through the axle turns nothing", () => {
  expect(turned(0.5, AXLE, at(0), at(179))).toBe(0.5);
  expect(turned(0.5, AXLE, at(0, 2), at(90, 2))).toBe(0.5);
});

test("keys move by notches and stop at the ends", () => {
  const after = (value: number, key: string, fine?: boolean) => keyedValue(KNOB, value, key, fine);
  expect([after(500, "ArrowUp"), after(500, "ArrowLeft"), after(500, "ArrowUp", true)]).toEqual([
    510, 490, 501,
  ]);
  expect([after(1020, "ArrowRight"), after(3, "PageDown")]).toEqual([1023, 0]);
  expect([after(500, "Home"), after(500, "End"), after(500, "a")]).toEqual([0, 1023, undefined]);
});

test("a short range moves by its own step, without float noise", () => {
  const range = { min: -1, max: 1, step: 0.1 };
  expect(notchOf(range)).toBe(0.1);
  expect(keyedValue(range, 0.2, "ArrowUp")).toBe(0.3);
});
