import type { LedView } from "@uno/simulator/parts/light/led";
import { Bench, type Parts } from "@uno/simulator/testing/bench";
import { describe, expect, it } from "vitest";

const holding = (statement: string) =>
  `void setup() { pinMode(9, OUTPUT); ${statement}; } void loop() {}`;
const HIGH = holding("digitalWrite(9, HIGH)");
const LOW = holding("digitalWrite(9, LOW)");

/** How bright an LED is whose cathode is wired on by these connections. */
function light(code: string, parts: Parts, connections: string[]): number {
  const bench = new Bench(code, { r: "resistor", led: "led", ...parts }, [
    "5V r.1",
    "r.2 led.A",
    ...connections,
  ]).runFor(100);
  expect(bench.snapshot.fault).toBeNull();
  return bench.view<LedView>("led").brightness;
}

describe.each<[string, Parts, string[]]>([
  [
    "transistor",
    { q: "npn", base: ["resistor", { resistanceOhm: 4700 }] },
    ["D9 base.1", "base.2 q.B", "led.K q.C", "q.E GND1"],
  ],
  ["MOSFET", { q: "mosfet" }, ["D9 q.G", "led.K q.D", "q.S GND1"]],
  [
    "optocoupler",
    { q: "optocoupler", base: "resistor" },
    ["D9 base.1", "base.2 q.A", "q.K GND1", "led.K q.C", "q.E GND1"],
  ],
])("a %s", (_, parts, connections) => {
  it("follows its pin", () => {
    expect(light(HIGH, parts, connections)).toBeGreaterThan(0.9);
    expect(light(LOW, parts, connections)).toBe(0);
  });

  it("passes PWM on", () => {
    expect(light(holding("analogWrite(9, 64)"), parts, connections)).toBeCloseTo(0.27, 1);
  });
});

it("cannot switch off a MOSFET that is wired backwards", () => {
  expect(light(LOW, { q: "mosfet" }, ["D9 q.G", "led.K q.S", "q.D GND1"])).toBeGreaterThan(0.5);
});

it("blocks current through a reversed diode", () => {
  expect(light(LOW, { d: "diode" }, ["led.K d.A", "d.K GND1"])).toBeGreaterThan(0.5);
  expect(light(LOW, { d: "diode" }, ["led.K d.K", "d.A GND1"])).toBe(0);
});

it("opens a relay's NC contact only while it has both supply and signal", () => {
  const wiring = ["D9 k.IN", "GND1 k.GND", "led.K k.NC", "k.COM GND2"];
  expect(light(HIGH, { k: "relay" }, [...wiring, "5V k.VCC"])).toBe(0);
  expect(light(LOW, { k: "relay" }, [...wiring, "5V k.VCC"])).toBeGreaterThan(0.9);
  expect(light(HIGH, { k: "relay" }, wiring)).toBeGreaterThan(0.9);
});

it.each<[string, Parts, string[]]>([
  ["a shorted battery", { b: "battery" }, ["b.POS b.NEG"]],
  ["9 V on a pin", { b: "battery" }, ["b.POS A0", "b.NEG GND1"]],
  ["9 V on 5V", { b: "battery" }, ["b.POS 5V", "b.NEG GND1"]],
  ["an LED straight on a battery", { b: "battery", led: "led" }, ["b.POS led.A", "b.NEG led.K"]],
  ["a base without a resistor", { q: "npn" }, ["D9 q.B", "q.E GND1"]],
  ["an optocoupler without a resistor", { q: "optocoupler" }, ["D9 q.A", "q.K GND1"]],
  ["a diode across the supply", { d: "diode" }, ["5V d.A", "d.K GND1"]],
  ["a MOSFET across the supply", { q: "mosfet" }, ["D9 q.G", "5V q.D", "q.S GND1"]],
  ["a segment without a resistor", { s: "seven-segment" }, ["D9 s.A", "s.COM2 GND1"]],
  ["a relay's supply reversed", { k: "relay" }, ["5V k.GND", "k.VCC GND1"]],
])("finds the fault in %s", (_, parts, connections) => {
  expect(new Bench(HIGH, parts, connections).runFor(50).snapshot.fault).not.toBeNull();
});
