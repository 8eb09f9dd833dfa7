import { junctionsOf } from "@uno/routing/junctions";
import type { Point } from "@uno/routing/scene";
import { expect, it } from "vitest";

const path = (text: string): Point[] =>
  text.split(" ").map((pair) => {
    const [x, y] = pair.split(",").map(Number);
    return { x, y };
  });

it("marks where two wires from one pin part, once, on the upper wire", () => {
  const paths = ["0,0 0,20 50,20 50,60", "", "0,0 0,20 90,20 90,60"].map((text) =>
    text ? path(text) : [],
  );
  expect(junctionsOf(paths)).toEqual([[], [], [{ x: 50, y: 20 }]]);
});

it("does not mark a crossing, or wires that only touch", () => {
  const paths = ["0,0 0,40 60,40", "-20,20 30,20 30,40 30,80"].map(path);
  expect(junctionsOf(paths)).toEqual([[], []]);
});
