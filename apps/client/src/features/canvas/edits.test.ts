import { netsOf } from "@uno/simulator/electronics/nets";
import { PARTS } from "@uno/simulator/parts/registry";
import { expect, test } from "vitest";
import { addWire, removePart, rotatePart, shiftParts, withRiders } from "@/features/canvas/edits";
import { circuitOf } from "@/features/canvas/testing/circuits";

test("four quarter turns bring any part back", () => {
  for (const { id } of PARTS.slice(1)) {
    const circuit = circuitOf([id, 400, 30, 0]);
    expect([1, 2, 3, 4].reduce((turned) => rotatePart(turned, id), circuit)).toEqual(circuit);
  }
});

test("plugged parts stay in their holes when the breadboard moves or turns", () => {
  const circuit = circuitOf(
    ["breadboard", 400, 0],
    ["led", 500, 20],
    ["button", 600, 90],
    ["knob", 800, 0],
  );
  const uids = withRiders(circuit, "breadboard");
  expect(uids).toEqual(["breadboard", "led", "button"]);
  expect(withRiders(circuit, "led")).toEqual(["led"]);
  const { plugs } = netsOf(circuit);
  expect(netsOf(shiftParts(circuit, uids, { x: 30, y: 300 })).plugs).toEqual(plugs);
  expect(netsOf(rotatePart(circuit, "breadboard")).plugs).toEqual(plugs);
});

test("a part takes only its own wires with it, and the board stays", () => {
  const circuit = addWire(
    addWire(circuitOf(["led", 400, 0], ["led-bar", 500, 0]), "led.A", "board.D2"),
    "led-bar.A1",
    "board.D3",
  );
  expect(removePart(circuit, "led").wires.map(({ id }) => id)).toEqual(["w2"]);
  expect(removePart(circuit, "board")).toBe(circuit);
  expect(rotatePart(circuit, "board")).toBe(circuit);
});
