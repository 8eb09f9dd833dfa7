import type { Circuit, PlacedComponent } from "@uno/circuit/model";
import { Nets, NO_NET } from "@uno/circuit/nets";
import type { PartShape, PinDef } from "@uno/circuit/shape";
import { describe, expect, it } from "vitest";

const pin = (id: string, x: number, y: number): PinDef => ({
  id,
  label: id,
  type: "passive",
  x,
  y,
});

const SHAPES: Record<string, PartShape> = {
  strips: {
    width: 20,
    height: 20,
    pins: [pin("a", 0, 0), pin("b", 0, 10), pin("c", 20, 0)],
    joined: [["a", "b"]],
    sockets: true,
  },
  bar: { width: 20, height: 10, pins: [pin("1", 0, 0), pin("2", 20, 0)] },
};

const placed = (uid: string, defId: string, x: number): PlacedComponent => ({
  uid,
  defId,
  x,
  y: 0,
  props: {},
});

function netsOf(components: PlacedComponent[], ...wires: [string, string][]): Nets {
  const circuit: Circuit = {
    components,
    wires: wires.map(([fromPin, toPin]) => ({ id: fromPin, fromPin, toPin, path: [] })),
  };
  return new Nets(circuit, (defId) => SHAPES[defId]);
}

describe("nets", () => {
  const parts = [placed("s", "strips", 0), placed("in", "bar", 0), placed("out", "bar", 100)];

  it("run through wires, strips and plugged legs, but not through a part", () => {
    const nets = netsOf(parts, ["s.b", "out.1"]);
    expect(nets.legsOf(nets.netOf("s.a"))).toEqual(["in.1", "out.1"]);
    expect(nets.joined("in.1", "in.2")).toBe(false);
    expect([nets.isConnected("in.2"), nets.isConnected("out.2")]).toEqual([true, false]);
    expect(nets.chainsFrom("in.1")("out.1")).toEqual([
      { from: "in.1", to: "s.a" },
      { from: "s.b", to: "out.1", wire: 0 },
    ]);
  });

  it("follow a part's rotation", () => {
    const nets = netsOf([parts[0], { ...parts[1], rotation: 180, y: -10 }]);
    expect(nets.plugs).toEqual([
      { leg: "in.1", hole: "s.c" },
      { leg: "in.2", hole: "s.a" },
    ]);
  });

  it("leave out unknown parts and pins", () => {
    const nets = netsOf(
      [...parts, placed("new", "unknown", 0)],
      ["out.1", "new.1"],
      ["out.2", "out.9"],
    );
    expect(nets.netOf("new.1")).toBe(NO_NET);
    expect(nets.isConnected("out.1") || nets.isConnected("out.2")).toBe(false);
  });
});
