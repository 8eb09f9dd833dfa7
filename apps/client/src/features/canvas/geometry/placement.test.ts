import { emptyCircuit } from "@uno/circuit/model";
import { PARTS } from "@uno/simulator/parts/registry";
import { expect, test } from "vitest";
import { newPart, withPart } from "@/features/canvas/edits";
import { freeSpot, landingSpots } from "@/features/canvas/geometry/placement";
import { circuitOf, partIn } from "@/features/canvas/testing/circuits";
import { boundsOf, overlap } from "@/features/geometry/rect";
import { sceneOf } from "@/features/geometry/scene";

test.each([
  { width: 390, height: 660 },
  { width: 830, height: 500 },
])("every part finds a free spot, and together they fill a view of $width x $height", (view) => {
  let circuit = emptyCircuit();
  for (const definition of PARTS.slice(1))
    circuit = withPart(
      circuit,
      newPart(circuit, definition, freeSpot(circuit, definition.shape, view)),
    );
  const boxes = sceneOf(circuit).map(({ box }) => box);
  expect(
    boxes.filter((box) => boxes.some((other) => other !== box && overlap(box, other))),
  ).toEqual([]);
  expect(boxes.every(({ x, y }) => x >= 0 && x % 10 === 0 && y % 10 === 0)).toBe(true);
  const { width, height } = boundsOf(boxes);
  expect(width / height / (view.width / view.height)).toBeCloseTo(1, 0);
});

test("a dragged part snaps to the grid, and slides off the board", () => {
  const circuit = circuitOf(["led", 400, 0]);
  const land = landingSpots(circuit, partIn(circuit, "led"));
  expect(land({ x: 413, y: -26 })).toEqual({ x: 410, y: -30 });
  expect(land({ x: 270, y: 80 })).toEqual({ x: 310, y: 80 });
});

test("legs are drawn into free holes", () => {
  const circuit = circuitOf(["breadboard", 400, 0], ["resistor", 430, 60], ["led", 0, 400]);
  const land = landingSpots(circuit, partIn(circuit, "led"));
  // Held over the trench, and then over the hole that the resistor's leg is in.
  expect(land({ x: 500, y: 51 })).toEqual({ x: 500, y: 40 });
  expect(land({ x: 420, y: 22 })).toEqual({ x: 420, y: 30 });
});
