import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { withEdgePan } from "@/features/canvas/gestures/edgePan";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function drag(mayPan = true) {
  const panned = { x: 0, y: 0 };
  const inner = { move: vi.fn(), release: vi.fn(), cancel: vi.fn() };
  const grip = withEdgePan(inner, {
    view: () => ({ width: 400, height: 300 }),
    pan: ({ x, y }) => Object.assign(panned, { x: panned.x + x, y: panned.y + y }),
    mayPan: () => mayPan,
  });
  function rest(x, y, ms) {
    grip.move({ id: 0, finger: true, x, y });
    vi.advanceTimersByTime(ms);
  }
  return { grip, inner, panned, rest };
}

test.each([
  [200, 150, 0, 0],
  [395, 150, 1, 0],
  [5, 150, -1, 0],
  [200, -50, 0, -1],
  [399, 299, 1, 1],
])("held at %d, %d it pans toward %d, %d", (x, y, across, down) => {
  const { panned, rest } = drag();
  rest(x, y, 1000);
  expect([Math.sign(panned.x), Math.sign(panned.y)]).toEqual([across, down]);
});

test("what is held follows each step of the camera", () => {
  const { inner, panned, rest } = drag();
  rest(500, 150, 1000);
  expect(inner.move).toHaveBeenCalledTimes(1 + panned.x / 8);
});

test("passing through the rim pans nothing", () => {
  const { panned, rest } = drag();
  rest(399, 150, 100);
  rest(200, 150, 1000);
  expect(panned).toEqual({ x: 0, y: 0 });
});

test("a pin that is aimed at stays where it is", () => {
  const { panned, rest } = drag(false);
  rest(399, 150, 1000);
  expect(panned).toEqual({ x: 0, y: 0 });
});

test.each(["release", "cancel"])("%s ends the pan", (end) => {
  const { grip, inner, rest } = drag();
  rest(399, 150, 500);
  grip[end]();
  expect(inner[end]).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});
