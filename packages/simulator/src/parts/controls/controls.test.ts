import { Bench } from "@uno/simulator/testing/bench";
import { expect, it } from "vitest";

const READ_A0 =
  "void setup() { Serial.begin(9600); } void loop() { Serial.println(analogRead(A0)); delay(50); }";

it.each([
  ["slide-pot", "OUT"],
  ["joystick", "VRX"],
  ["encoder", "CLK"],
  ["touch", "SIG"],
])("points out a %s without its supply", (defId, pin) => {
  const { hints } = new Bench(READ_A0, { part: defId }, [`A0 part.${pin}`, "GND1 part.GND"]).runFor(
    400,
  ).snapshot;
  expect(hints.flatMap(({ pins }) => pins)).toContain("part.VCC");
});

it("lets a slide switch choose between 5V and GND without a short circuit", () => {
  const bench = new Bench(READ_A0, { s: "slide-switch" }, ["GND1 s.1", "A0 s.C", "5V s.2"]);
  bench.runFor(30).set("s", "right", 1).runFor(50);
  expect(bench.serial.slice(0, 2)).toEqual(["0", "1023"]);
  expect(bench.snapshot).toMatchObject({ fault: null, hints: [] });
});

it("loses none of an encoder's clicks, however fast they come", () => {
  const bench = new Bench(
    `volatile int count;
void click() { count += digitalRead(3) ? 1 : -1; }
void setup() { Serial.begin(9600); attachInterrupt(digitalPinToInterrupt(2), click, FALLING); }
void loop() { delay(400); Serial.println(count); }`,
    { e: "encoder" },
    ["D2 e.CLK", "D3 e.DT", "5V e.VCC", "GND1 e.GND"],
  ).runFor(10);
  for (let click = 0; click < 7; click++) bench.set("e", "left", 1).set("e", "left", 0);
  expect(bench.runFor(450).serial[0]).toBe("-7");
});
