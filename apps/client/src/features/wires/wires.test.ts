import type { Circuit } from "@uno/circuit/model";
import { buildCircuit, type Connection } from "@uno/content/circuit-plan";
import { COMPONENTS } from "@uno/content/components/catalogue";
import { audit } from "@uno/routing/testing/audit";
import { describe, expect, it } from "vitest";
import { previewPath } from "@/features/canvas/geometry/previewPath";
import { wireColours } from "@/features/wires/colours";
import { layoutOf } from "@/features/wires/layout";
import { netAround } from "@/features/wires/netAround";
import { wireAt } from "@/features/wires/wireAt";
import { withRoutes } from "@/features/wires/withRoutes";

const PARTS = [
  { uid: "r", defId: "resistor", x: 340, y: -60 },
  { uid: "led", defId: "led", x: 440, y: -130 },
  { uid: "bb", defId: "breadboard", x: 360, y: 40 },
];
const CONNECTIONS: Connection[] = [
  ["board.D13", "r.1"],
  ["r.2", "led.A"],
  ["led.K", "bb.tn11"],
  ["board.GND1", "bb.tn1"],
  ["board.5V", "bb.bp1"],
  ["board.D12", "bb.j5"],
];
const build = (connections: Connection[]): Circuit =>
  withRoutes(buildCircuit({ parts: PARTS, connections }));
const circuit = build(CONNECTIONS);

describe("withRoutes", () => {
  it("returns the same circuit when nothing is to be done", () => {
    expect(withRoutes(circuit)).toBe(circuit);
  });

  it("repairs the wires of a rotated part and keeps the others", () => {
    const components = circuit.components.map((part) =>
      part.uid === "r" ? { ...part, rotation: 180 as const } : part,
    );
    const { wires } = withRoutes({ ...circuit, components });
    expect(wires[0].path.at(-1)).toEqual({ x: 400, y: -50 });
    expect(wires.map((wire, i) => wire === circuit.wires[i])).toEqual([
      false,
      false,
      true,
      true,
      true,
      true,
    ]);
  });

  it("skips a wire to a pin that does not exist", () => {
    const { wires } = build([["board.D99", "r.1"], CONNECTIONS[0]]);
    expect(wires.map(({ path }) => path.length)).toEqual([0, 3]);
  });

  it.each(COMPONENTS)(
    "routes the example of $id with no overlap and over no pin",
    ({ example }) => {
      const routed = withRoutes(buildCircuit(example));
      const { bodies, endOf } = layoutOf(routed);
      const connections = routed.wires.flatMap(({ fromPin, toPin, path }) => {
        const [from, to] = [endOf(fromPin), endOf(toPin)];
        return from && to ? [{ from, to, path }] : [];
      });
      const paths = connections.map(({ path }) => path);
      expect(audit({ bodies, connections }, paths)).toMatchObject({
        broken: 0,
        throughParts: 0,
        overPins: 0,
        overlaps: 0,
      });
      expect(withRoutes(routed)).toBe(routed);
    },
  );
});

describe("colours", () => {
  it("tell ground, supply and signals apart, through rails and resistors", () => {
    expect([...wireColours(circuit).values()]).toEqual([
      "green",
      "green",
      "black",
      "black",
      "orange",
      "brown",
    ]);
  });

  it("follow the learner's choice, unless it is not in the palette", () => {
    const wires = circuit.wires.map((wire, i) => ({ ...wire, colour: ["pink", "red"][i] }));
    expect([...wireColours({ ...circuit, wires }).values()].slice(0, 2)).toEqual(["pink", "green"]);
  });
});

it("finds the wire under a point", () => {
  expect(wireAt(circuit, { x: 143, y: -30 }, 6)?.id).toBe("w1");
  expect(wireAt(circuit, { x: 150, y: 100 }, 6)).toBeUndefined();
});

it("finds a pin's whole net", () => {
  const { wireIds, pins } = netAround(circuit, "led.K");
  expect([...wireIds]).toEqual(["w3", "w4"]);
  expect(pins).toEqual(expect.arrayContaining(["board.GND3", "bb.tn25"]));
});

it("previews the very path that the wire then takes", () => {
  const preview = previewPath(circuit, { from: "board.A0", toPin: "bb.a9" });
  const wire = { id: "new", fromPin: "board.A0", toPin: "bb.a9", path: [] };
  expect(withRoutes({ ...circuit, wires: [...circuit.wires, wire] }).wires[6].path).toEqual(
    preview,
  );
});
