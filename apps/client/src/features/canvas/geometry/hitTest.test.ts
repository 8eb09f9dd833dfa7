import type { Circuit, Point } from "@uno/circuit/model";
import { PARTS } from "@uno/simulator/parts/registry";
import { expect, test } from "vitest";
import { MAX_SCALE, MIN_SCALE } from "@/features/canvas/geometry/camera";
import { hitTest } from "@/features/canvas/geometry/hitTest";
import { circuitOf, partIn, pinIn } from "@/features/canvas/testing/circuits";
import { centreOf } from "@/features/geometry/rect";
import { placedArea } from "@/features/geometry/scene";

const SCALES = [MIN_SCALE, 0.5, 1, MAX_SCALE];
const LOOSE = PARTS.filter(({ id }) => id !== "board");

const touch = (circuit: Circuit, point: Point, scale = 1) =>
  hitTest({ circuit, point, scale, finger: true });

test.each(LOOSE)(
  "$id: each pin and control is taken at its centre, at any zoom and turn",
  ({ id }) => {
    for (const rotation of [0, 90] as const) {
      const circuit = circuitOf([id, 400, 0, rotation]);
      const item = partIn(circuit, id);
      for (const scale of SCALES) {
        for (const pin of item.pins)
          expect(touch(circuit, pin, scale).tap).toEqual({ kind: "pin", pin, crowded: false });
        for (const { area } of item.definition.controls ?? []) {
          if (!area) continue;
          const hit = touch(circuit, centreOf(placedArea(item, area)), scale);
          expect([hit.control?.control.area, hit.hold]).toEqual([area, null]);
        }
        expect(touch(circuit, centreOf(item.box), scale).drag).toEqual({ kind: "part", uid: id });
      }
    }
  },
);

test("between two pins a finger is crowded, unless it is zoomed in or they are joined", () => {
  const circuit = circuitOf();
  const beside = (ref: string) => ({ ...pinIn(circuit, ref), x: pinIn(circuit, ref).x + 4 });
  expect(touch(circuit, beside("board.D5")).tap).toMatchObject({ crowded: true });
  expect(touch(circuit, beside("board.D5"), 3).tap).toMatchObject({
    crowded: false,
    pin: { id: "D5" },
  });
  expect(touch(circuit, beside("board.GND2")).tap).toMatchObject({ crowded: false });
  const click = hitTest({ circuit, point: beside("board.D5"), scale: 1, finger: false });
  expect(click.tap).toMatchObject({ crowded: false, pin: { id: "D5" } });
});

test("a finger that misses a lone pin still takes it", () => {
  const circuit = circuitOf(["resistor", 400, 0]);
  expect(touch(circuit, { x: 385, y: 22 }).tap).toMatchObject({
    pin: { ref: "resistor.1" },
    crowded: false,
  });
});

test("the board pans and cannot be deleted", () => {
  expect(touch(circuitOf(), { x: 150, y: 100 })).toEqual({
    tap: null,
    drag: { kind: "pan" },
    hold: null,
  });
});

test("on a breadboard a body hides its holes, a leg wins over its hole, and a hole is not held", () => {
  const circuit = circuitOf(["breadboard", 400, 0], ["resistor", 420, 60]);
  expect(touch(circuit, { x: 450, y: 70 }).tap).toEqual({ kind: "part", uid: "resistor" });
  expect(touch(circuit, { x: 420, y: 70 }).tap).toMatchObject({ pin: { ref: "resistor.1" } });
  expect(touch(circuit, { x: 450, y: 60 }).tap).toMatchObject({ pin: { ref: "breadboard.i4" } });
  expect(touch(circuit, { x: 603, y: 143 }).hold).toBeNull();
});

test("a wire is taken along its length, and its pin at its end", () => {
  const path = [
    { x: 140, y: 10 },
    { x: 140, y: -40 },
    { x: 280, y: -40 },
    { x: 280, y: 10 },
  ];
  const circuit = {
    ...circuitOf(),
    wires: [{ id: "w", fromPin: "board.D13", toPin: "board.D0", path }],
  };
  expect(touch(circuit, { x: 200, y: -48 }).hold).toEqual({ kind: "wire", id: "w" });
  expect(touch(circuit, { x: 140, y: 4 }).tap).toMatchObject({ pin: { id: "D13" } });
});

test("a finger that just misses a favoured pin takes it, unless it is dead on its neighbour", () => {
  const circuit = circuitOf();
  const pin = pinIn(circuit, "board.D13");
  const tapAt = (aside: number) =>
    hitTest({
      circuit,
      point: { x: pin.x + aside, y: pin.y },
      scale: 1,
      finger: true,
      favoured: [pin.ref],
    }).tap;
  expect(tapAt(7)).toEqual({ kind: "pin", pin, crowded: false });
  expect(tapAt(10)).toMatchObject({ pin: { ref: "board.D12" } });
});
