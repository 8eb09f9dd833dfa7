import { type BranchKind, blueprintsOf, type Device } from "@uno/circuit/branch";
import { type Solution, solve } from "@uno/circuit/solver/solve";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const [A, B, C, GROUND, FIVE] = [0, 1, 2, 3, 4];

type Entry = [kind: BranchKind, nodes: number[], value: number, factor?: number];

function solved(entries: Entry[]): Solution {
  const devices = entries.map(
    ([kind, nodes, , factor = 0]): Device => ({ kind, nodes, ohm: 2, factor }),
  );
  return solve(
    { freeCount: 3, fixedVolts: [0, 5], devices },
    entries.map(([, , value]) => value),
  );
}

function npn(collector: number, base: number, emitter: number): Entry[] {
  const nodes: Record<string, number> = { C: collector, B: base, E: emitter };
  return blueprintsOf({ kind: "npn", from: "C", to: "E", base: "B", gain: 150 }).map(
    ({ kind, pins, value, factor }) => [kind, pins.map((pin) => nodes[pin]), Number(value), factor],
  );
}

describe("the solver", () => {
  it("saturates a transistor with enough base current, and amplifies less", () => {
    const stage = (baseOhm: number): Solution =>
      solved([
        ...npn(A, B, GROUND),
        ["resistor", [FIVE, A], 220],
        ["resistor", [FIVE, B], baseOhm],
      ]);
    expect(stage(1000).volts[A]).toBeLessThan(0.2);
    const { amps } = stage(1e6);
    expect(amps[0] / amps[1]).toBeCloseTo(150, 0);
  });

  it("lets an emitter follow its base one diode lower", () => {
    expect(solved([...npn(FIVE, FIVE, A), ["resistor", [A, GROUND], 1000]]).volts[A]).toBeCloseTo(
      4.31,
      2,
    );
  });

  it("passes a base's current to a collector that lies lower", () => {
    const { volts } = solved([...npn(GROUND, B, FIVE), ["resistor", [FIVE, B], 1000]]);
    expect(volts[B]).toBeCloseTo(0.72, 2);
  });

  it("limits a MOSFET that is barely on to a current of its own", () => {
    const { amps } = solved([
      ["resistor", [FIVE, B], 2900],
      ["resistor", [B, GROUND], 2100],
      ["mosfet", [FIVE, GROUND, B], 1, 2],
    ]);
    expect(amps[2]).toBeCloseTo(0.05, 3);
  });

  it("lets an optocoupler's loose collector follow its emitter", () => {
    const { volts } = solved([
      ["optocoupler", [A, FIVE, B, GROUND], 1.25, 1],
      ["led", [B, GROUND], 1.25],
      ["resistor", [FIVE, B], 33_000],
      ["diode", [B, A], 0.7],
    ]);
    expect(volts[A]).toBeCloseTo(5, 2);
  });

  it("switches a MOSFET by its gate", () => {
    const drain = (gate: number): number =>
      solved([
        ["mosfet", [A, GROUND, gate], 1, 2],
        ["load", [FIVE, A], 40],
      ]).volts[A];
    expect(drain(FIVE)).toBeLessThan(0.05);
    expect(drain(GROUND)).toBeCloseTo(5);
  });

  it("runs a battery's own loop, which floats as a whole", () => {
    const { amps, floating } = solved([
      ["source", [A, B], 9],
      ["resistor", [B, C], 470],
      ["led", [C, A], 2],
    ]);
    expect(amps[2]).toBeCloseTo(0.015, 3);
    expect([...floating]).toEqual([1, 1, 1, 0, 0]);
  });

  it("keeps Kirchhoff's current law in any network", () => {
    const node = fc.integer({ min: A, max: FIVE });
    const part = fc
      .tuple(fc.nat(3), node, node, node, fc.nat(6))
      .map(([kind, a, b, c, decade]): Entry[] => {
        const choices: Entry[][] = [
          [["resistor", [a, b], 10 ** decade]],
          [["led", [a, b], 2]],
          [["diode", [a, b], 0.7]],
          npn(a, b, c),
        ];
        return choices[kind];
      });
    fc.assert(
      fc.property(fc.array(part, { maxLength: 8 }), (parts) => {
        const entries = parts.flat();
        const { amps } = solved(entries);
        for (const at of [A, B, C]) {
          const leaving = entries.reduce(
            (sum, [, [from, to]], index) =>
              sum + amps[index] * (Number(from === at) - Number(to === at)),
            0,
          );
          expect(Math.abs(leaving)).toBeLessThan(1e-6);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
