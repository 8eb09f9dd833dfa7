import { expect, test } from "vitest";
import { clearOfPins, type TagPlace, tagFrame } from "@/features/canvas/geometry/tags";
import { contains, grow, overlap } from "@/features/geometry/rect";

const VIEW = { width: 320, height: 300 };
const wish = (x: number, y: number, width: number, lift = 6): TagPlace => ({
  spot: { x, y },
  width,
  lift,
  shift: 0,
});

test("tags that hide nothing stay where they are wished", () => {
  const wishes = [wish(100, 100, 60), wish(200, 200, 60, -6)];
  expect(clearOfPins(wishes, 1, VIEW)).toEqual(wishes);
});

test("a tag with no room below its pin goes above it", () => {
  const { y, height } = tagFrame(wish(100, 280, 60, -6), 1, VIEW);
  expect(y + height).toBeLessThan(280);
});

test.each([
  ["with room beside it", [wish(140, 120, 140), wish(80, 100, 60, -6)]],
  ["at the view's edge", [wish(205, 90, 60), wish(250, 125, 170)]],
])("a long name %s hides neither the other pin nor its name", (_, wishes) => {
  const [first, second] = clearOfPins(wishes, 1, VIEW).map((it) => tagFrame(it, 1, VIEW));
  expect(contains(grow(first, 8), wishes[1].spot)).toBe(false);
  expect(contains(grow(second, 8), wishes[0].spot)).toBe(false);
  expect(overlap(first, second)).toBeNull();
});
