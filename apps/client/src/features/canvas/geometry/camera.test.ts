import fc from "fast-check";
import { expect, test } from "vitest";
import {
  dragged,
  fitted,
  MAX_SCALE,
  showing,
  tethered,
  toCanvas,
  toScreen,
  visibleRect,
  zoomed,
} from "@/features/canvas/geometry/camera";
import { grow, overlap } from "@/features/geometry/rect";

const VIEW = { width: 390, height: 600 };
const place = fc.integer({ min: -3000, max: 3000 });
const length = fc.integer({ min: 10, max: 3000 });
const cameras = fc.record({
  x: place,
  y: place,
  scale: fc.double({ min: 0.2, max: 5, noNaN: true }),
});
const rects = fc.record({ x: place, y: place, width: length, height: length });

test("a pinch keeps the canvas under both fingers", () => {
  const camera = { x: 20, y: -30, scale: 1 };
  const before = [
    { x: 100, y: 100 },
    { x: 200, y: 200 },
  ];
  const after = [
    { x: 80, y: 50 },
    { x: 280, y: 250 },
  ];
  const next = dragged(camera, before, after);
  expect(before.map((finger) => toScreen(next, toCanvas(camera, finger)))).toEqual(after);
});

test("at the limit, zooming moves nothing", () => {
  const camera = { x: 10, y: 10, scale: MAX_SCALE };
  expect(zoomed(camera, 2, { x: 60, y: 60 }, { x: 60, y: 60 })).toEqual(camera);
});

test("fitting and showing bring all of a rectangle into view, and a tether keeps some", () => {
  fc.assert(
    fc.property(cameras, rects, (camera, rect) => {
      for (const next of [fitted(rect, VIEW), showing(camera, rect, VIEW)])
        expect(overlap(grow(visibleRect(next, VIEW), 0.01), rect)).toEqual({ ...rect });
      expect(overlap(visibleRect(tethered(camera, rect, VIEW), VIEW), rect)).not.toBeNull();
    }),
    { seed: 1 },
  );
});

test("showing what is in view leaves the camera alone", () => {
  const camera = { x: 12, y: 34, scale: 2 };
  expect(showing(camera, { x: 10, y: 10, width: 50, height: 50 }, VIEW)).toEqual(camera);
});
