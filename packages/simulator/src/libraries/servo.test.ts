import type { ServoView } from "@uno/simulator/parts/motion/servos";
import { Bench } from "@uno/simulator/testing/bench";
import {
  hintsOf,
  linesOf,
  moduleBench,
  SUPPLY,
  sketchOf,
  wiresOf,
} from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

const LIBRARY = "#include <Servo.h>\nServo arm;";
const WIRING = `${SUPPLY} SIG:D6`;
const benchFor = (code: string, wiring = WIRING) =>
  moduleBench("servo", wiring, sketchOf(LIBRARY, `arm.attach(6);\n${code}`));
const angleOf = (bench: Bench) => bench.view<ServoView>("m").angle;

it("travels 60 degrees in a tenth of a second", () => {
  const bench = benchFor("arm.write(0);");
  expect(angleOf(bench.runFor(100))).toBe(30);
  expect(angleOf(bench.runFor(100))).toBe(0);
});

it("keeps its pulse limits in steps of 4 microseconds", () => {
  const code = "Serial.begin(9600); arm.attach(6, 1001, 2001);";
  const ends =
    "for (int to = 0; to < 200; to += 180) { arm.write(to); Serial.println(arm.readMicroseconds()); }";
  expect(linesOf(benchFor(code + ends).runFor(50))).toEqual(["1000", "2004"]);
});

it.each([0, 1, 45, 90, 137, 180])("reaches and reads back %i degrees", (angle) => {
  const bench = benchFor(
    `Serial.begin(9600); arm.write(${angle}); Serial.println(arm.read());`,
  ).runFor(200);
  expect([angleOf(bench), linesOf(bench)]).toEqual([angle, [`${angle}`]]);
});

it("stops where it is when detached", () => {
  expect(angleOf(benchFor("arm.write(180); delay(50); arm.detach();").runFor(300))).toBe(120);
});

it("follows pulses that a sketch makes by hand", () => {
  const loop = "digitalWrite(6, HIGH); delayMicroseconds(1000); digitalWrite(6, LOW); delay(19);";
  const bench = moduleBench("servo", WIRING, sketchOf("", "pinMode(6, OUTPUT);", loop)).runFor(500);
  expect(angleOf(bench)).toBeCloseTo(45, -0.5);
});

it("does nothing on another pin than the sketch names, and says so", () => {
  const bench = benchFor("arm.write(0);", `${SUPPLY} SIG:D5`).runFor(600);
  expect([angleOf(bench), hintsOf(bench)]).toEqual([90, ["otherPin"]]);
});

it.each([9, 10])("takes the PWM from pin %i, with a warning", (pin) => {
  const code = sketchOf(LIBRARY, `arm.attach(6);\nanalogWrite(${pin}, 100);`);
  const bench = new Bench(code, { m: "servo" }, wiresOf("m", WIRING)).runFor(50);
  expect(bench.pin(`D${pin}`)?.level).toBe("low");
  expect(hintsOf(bench)).toContain("servoTakesPwm");
});

it("goes back with Step back", () => {
  const bench = benchFor("arm.write(0);\ndelay(500);\narm.write(180);\ndelay(500);").step(5);
  expect(angleOf(bench)).toBe(180);
  bench.simulation.stepBack();
  expect(angleOf(bench)).toBe(0);
});
