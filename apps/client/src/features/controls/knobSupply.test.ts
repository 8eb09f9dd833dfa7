import { findFault } from "@uno/simulator/electronics/check";
import { desk, part, resistor } from "@uno/simulator/electronics/testing/desk";
import { describe, expect, it } from "vitest";
import { withKnobsSupplied } from "@/features/controls/knobSupply";

const PARTS = [part("k", "knob"), resistor("r", 10_000)];

describe("a knob's missing supply", () => {
  it.each([
    [["k.OUT A0"], ["board.5V k.VCC", "board.GND2 k.GND"]],
    [["k.OUT A0", "k.VCC 3V3", "r.1 GND2"], ["board.GND3 k.GND"]],
    [["k.OUT A0", "k.VCC GND1"], ["board.5V k.GND"]],
    [["k.OUT A0", "k.GND 5V"], ["board.GND2 k.VCC"]],
  ])("is added to %j", (wires, expected) => {
    const supplied = withKnobsSupplied(desk(PARTS, ...wires), () => "new");
    expect(
      supplied.wires.slice(wires.length).map(({ fromPin, toPin }) => `${fromPin} ${toPin}`),
    ).toEqual(expected);
    expect(findFault(supplied)).toBeNull();
  });

  it.each([
    ["is not wired at all", []],
    ["is complete", ["k.OUT A0", "k.VCC 5V", "k.GND GND1"]],
    ["serves as a resistor", ["k.OUT A0", "k.VCC 5V", "A0 r.1", "r.2 GND1"]],
    ["is fed from a pin", ["k.OUT A0", "k.VCC D2"]],
    ["has its wiper on a supply", ["k.OUT A0", "k.OUT 5V"]],
  ])("is left out where the knob %s", (_, wires) => {
    const circuit = desk(PARTS, ...wires);
    expect(withKnobsSupplied(circuit, () => "new")).toBe(circuit);
  });
});
