import { matchWiring } from "@uno/simulator/checking/match-wiring";
import type { Roles, WiringRule } from "@uno/simulator/checking/roles";
import { circuitOf, type Parts } from "@uno/simulator/testing/bench";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const rule = (from: string, to: string): WiringRule => ({ from, to });

function lamps(pins: number[]): [Roles, WiringRule[]] {
  const roles = pins.flatMap((pin) => [
    [`r${pin}`, { defId: "resistor", ohms: [150, 1000] }],
    [`led${pin}`, { defId: "led" }],
  ]);
  const rules = pins.flatMap((pin) => [
    rule(`board.D${pin}`, `r${pin}.1`),
    rule(`r${pin}.2`, `led${pin}.A`),
    rule(`led${pin}.K`, "board.GND1"),
  ]);
  return [Object.fromEntries(roles), rules];
}

const lamp = (wires: string[], parts: Parts = { r: "resistor", l: "led" }) =>
  matchWiring(circuitOf(parts, wires), ...lamps([13]));

describe("an LED with its resistor", () => {
  it.each([
    ["as drawn", ["D13 r.1", "r.2 l.A", "l.K GND1"]],
    ["with the resistor turned round", ["D13 r.2", "r.1 l.A", "l.K GND3"]],
    ["with the resistor behind the LED", ["D13 l.A", "l.K r.2", "r.1 GND2"]],
  ])("passes %s", (_, wires) => {
    expect(lamp(wires).complete).toBe(true);
  });

  it("passes through a breadboard", () => {
    const wires = ["D13 b.a1", "b.b1 r.1", "r.2 b.f9", "b.j9 l.A", "l.K b.tn3", "b.tn20 GND2"];
    expect(lamp(wires, { b: "breadboard", r: "resistor", l: "led" }).complete).toBe(true);
  });

  it("fails with the LED reversed, and names only the LED's wires", () => {
    const { rules } = lamp(["D13 r.1", "r.2 l.K", "l.A GND1"]);
    expect(rules.map(({ holds }) => holds)).toEqual([true, false, false]);
  });

  it("names the next pins in the way that the learner has begun", () => {
    expect(lamp(["D13 r.2"]).rules[1]).toMatchObject({ from: "r.1", to: "l.A" });
    expect(lamp(["D13 l.A"]).rules[1]).toMatchObject({ from: "l.K", to: "r.1" });
  });

  it("tells a missing part from a wrong value", () => {
    const { parts, rules } = lamp(["D13 r.1"], { r: ["resistor", { resistanceOhm: 47_000 }] });
    expect(parts).toEqual({ r13: { uid: "r", fits: false }, led13: { uid: null, fits: false } });
    expect(rules[1]).toMatchObject({ holds: false, from: "r.2", to: null });
  });
});

it("takes either side of a button, but not one side twice", () => {
  const rules = [rule("board.D2", "b.1a"), rule("b.2a", "board.GND1")];
  const passes = (wires: string[]) =>
    matchWiring(circuitOf({ x: "button" }, wires), { b: { defId: "button" } }, rules).complete;
  expect(passes(["D2 x.2b", "x.1a GND3"])).toBe(true);
  expect(passes(["D2 x.1a", "x.1b GND3"])).toBe(false);
});

it("finds every wire that is there among many equal parts, in any order", () => {
  const pins = [2, 3, 4, 5, 6, 7, 8, 9];
  const order = fc.shuffledSubarray(pins, { minLength: pins.length });
  const gaps = fc.uniqueArray(fc.nat(pins.length * 3 - 1), { maxLength: 5 });
  const property = fc.property(order, order, gaps, (resistors, leds, missing) => {
    const parts: Parts = {};
    for (let at = 0; at < 60; at++)
      Object.assign(parts, { [`r${at}`]: "resistor", [`l${at}`]: "led" });
    const wires = pins
      .flatMap((pin, at) => {
        const [r, l] = [`r${resistors[at]}`, `l${leds[at]}`];
        return at % 2
          ? [`D${pin} ${r}.2`, `${r}.1 ${l}.A`, `${l}.K GND1`]
          : [`D${pin} ${l}.A`, `${l}.K ${r}.1`, `${r}.2 GND2`];
      })
      .filter((_, at) => !missing.includes(at));
    const { rules } = matchWiring(circuitOf(parts, wires), ...lamps(pins));
    expect(rules.filter(({ holds }) => holds)).toHaveLength(wires.length);
  });
  fc.assert(property, { seed: 7, numRuns: 40 });
});
