import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { hitTest } from "@/features/canvas/geometry/hitTest";
import { Fingers, type Grip, type Pointer } from "@/features/canvas/gestures/fingers";
import { circuitOf } from "@/features/canvas/testing/circuits";

const circuit = circuitOf(["led", 400, 0], ["button", 500, 0], ["knob", 600, 0]);
const SPOTS = {
  led: [420, 20],
  cap: [520, 15],
  dial: [660, 40],
  pin: [140, 10],
  empty: [400, 400],
};

const on = (spot: keyof typeof SPOTS, id = 0, slip = 0): Pointer => ({
  id,
  finger: true,
  x: SPOTS[spot][0] + slip,
  y: SPOTS[spot][1],
});

let log: string[];
let fingers: Fingers;

function grip(name: string): Grip {
  log.push(`take ${name}`);
  return { release: () => log.push(`release ${name}`), cancel: () => log.push(`cancel ${name}`) };
}

beforeEach(() => {
  vi.useFakeTimers();
  log = [];
  fingers = new Fingers({
    hitAt: (point) => hitTest({ circuit, point, scale: 1, finger: true }),
    work: ({ control }) => (control ? grip(control.control.kind) : null),
    drag: ({ drag }) => (drag.kind === "pan" ? null : grip(drag.kind)),
    tap: ({ tap }) => log.push(`tap ${tap?.kind}`),
    remove: () => log.push("remove"),
    showHold: () => {},
    point: () => {},
    steer: (ids) => log.push(`steer ${ids}`),
  });
});

afterEach(() => vi.useRealTimers());

test.each([
  ["led", 100, 6, ["tap part"]],
  ["led", 600, 6, ["remove"]],
  ["led", 600, 40, ["take part", "release part"]],
  ["pin", 600, 0, ["tap pin"]],
  ["pin", 100, 40, ["take wire", "release wire"]],
  ["cap", 5000, 0, ["take press", "release press"]],
  ["dial", 5000, 40, ["take dial", "release dial"]],
  ["empty", 100, 40, ["steer 0", "steer "]],
] as const)("on the %s for %i ms, then %i px on", (spot, ms, slip, expected) => {
  fingers.down(on(spot));
  vi.advanceTimersByTime(ms);
  fingers.up(on(spot, 0, slip));
  expect(log).toEqual(expected);
});

test("a second finger turns a drag into a pinch, and what is left of it edits nothing", () => {
  fingers.down(on("led"));
  fingers.move(on("led", 0, 40));
  fingers.down(on("dial", 1));
  vi.advanceTimersByTime(2000);
  fingers.up(on("led", 0, 80));
  fingers.up(on("dial", 1));
  expect(log).toEqual(["take part", "cancel part", "steer 0,1", "steer 1", "steer "]);
});

test("a pinch that happens to begin on a dial lets go of it", () => {
  fingers.down(on("dial"));
  vi.advanceTimersByTime(50);
  fingers.down(on("empty", 1));
  expect(log).toEqual(["take dial", "cancel dial", "steer 0,1"]);
});

test("a button and a dial are worked together", () => {
  fingers.down(on("cap"));
  fingers.down(on("dial", 1));
  fingers.up(on("dial", 1, 30));
  fingers.cancelAll();
  expect(log).toEqual(["take press", "take dial", "release dial", "cancel press"]);
});
