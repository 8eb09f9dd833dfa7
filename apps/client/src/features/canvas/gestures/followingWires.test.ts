import { isRightAngled, joins } from "@uno/routing/path";
import { expect, test } from "vitest";
import { addWire, shiftParts } from "@/features/canvas/edits";
import { FollowingWires } from "@/features/canvas/gestures/followingWires";
import { circuitOf, pinIn } from "@/features/canvas/testing/circuits";
import { withRoutes } from "@/features/wires/withRoutes";

const circuit = withRoutes(
  addWire(addWire(circuitOf(["led", 400, 0]), "board.D2", "led.A"), "board.D4", "board.D7"),
);

test("between two routings, the dragged part's wires stay on their pins and at right angles", () => {
  const following = new FollowingWires(circuit, ["led"], () => 0);
  for (const shift of [
    { x: 30, y: 0 },
    { x: -200, y: -150 },
    { x: 0, y: 300 },
  ]) {
    const moved = shiftParts(circuit, ["led"], shift);
    const [{ path }, ...others] = following.stretched(moved);
    expect(others).toEqual([]);
    expect(joins(path, pinIn(moved, "board.D2"), pinIn(moved, "led.A"))).toBe(true);
    expect(isRightAngled(path)).toBe(true);
    following.route(moved);
  }
});

test.each([
  [0.5, true],
  [10, false],
])("a frame after routing took %d ms, may it route again? %s", (cost, expected) => {
  const readings = [0, 200, 200 + cost, 217];
  const following = new FollowingWires(circuit, ["led"], () => readings.shift() ?? 0);
  following.route(circuit);
  expect(following.mayRoute).toBe(expected);
});
