import type { ShiftRegisterView } from "@uno/simulator/parts/data/shift-register";
import type { BuzzerView } from "@uno/simulator/parts/motion/buzzers";
import { FAMILIES } from "@uno/simulator/parts/registry";
import { Bench } from "@uno/simulator/testing/bench";
import {
  hintsOf,
  linesOf,
  moduleBench,
  SUPPLY,
  sketchOf,
  wiresOf,
} from "@uno/simulator/testing/modules";
import { describe, expect, it } from "vitest";

const EMPTY = sketchOf("", "");
const { displays, motion, sensors, data } = FAMILIES;

const supplied = [...displays, ...motion, ...sensors, ...data].flatMap(({ id, model, shape }) => {
  const signal = shape.pins.find(({ type }) => type === "digital" || type === "analog")?.id;
  return model.supply
    ? [{ id, signal, ...model.supply, rail: model.supply.maxVolts < 5 ? "3V3" : "5V" }]
    : [];
});

const faultOf = (bench: Bench) => bench.runFor(20).snapshot.fault?.code;

describe.each(supplied)("the supply of $id", ({ id, signal, plus, minus, rail }) => {
  it("is a fault when reversed", () => {
    expect(faultOf(moduleBench(id, `${plus}:GND1 ${minus}:${rail}`, EMPTY))).toBe("supplyReversed");
  });

  it.each([`${plus}:${rail}`, `${minus}:GND1`])("gets a hint with only %s", (wiring) => {
    const bench = moduleBench(id, `${wiring} ${signal}:A0`, EMPTY);
    expect(faultOf(bench)).toBeUndefined();
    expect(hintsOf(bench)).toContain("noSupply");
  });
});

describe("faults", () => {
  const HIGH_ON_7 = sketchOf("", "pinMode(7, OUTPUT); digitalWrite(7, HIGH);");

  it.each([
    ["rfid", SUPPLY, "supplyTooHigh"],
    ["dc-motor", "PLUS:D7 MINUS:GND1", "loadOnPin"],
    ["ultrasonic", `${SUPPLY} ECHO:D7`, "outputsJoined"],
    ["pir", `${SUPPLY} OUT:D7`, "outputsJoined"],
  ])("%s with %s is %s", (defId, wiring, fault) => {
    expect(faultOf(moduleBench(defId, wiring, HIGH_ON_7))).toBe(fault);
  });
});

describe("buzzers", () => {
  it("keeps a passive one silent on a steady HIGH, and says why", () => {
    const code = sketchOf("", "pinMode(8, OUTPUT); digitalWrite(8, HIGH);");
    const bench = moduleBench("passive-buzzer", "PLUS:D8 MINUS:GND1", code).runFor(300);
    expect([bench.view<BuzzerView>("m").pitch, hintsOf(bench)]).toEqual([0, ["buzzerNeedsTone"]]);
  });

  it("sounds a passive one that is switched by hand", () => {
    const loop = "digitalWrite(8, HIGH); delay(1); digitalWrite(8, LOW); delay(1);";
    const code = sketchOf("", "pinMode(8, OUTPUT);", loop);
    const bench = moduleBench("passive-buzzer", "PLUS:D8 MINUS:GND1", code).runFor(300);
    expect(bench.view<BuzzerView>("m").pitch).toBeCloseTo(495, -1.3);
  });

  it("explains an active one that is the wrong way round", () => {
    const bench = moduleBench("active-buzzer", "MINUS:5V PLUS:GND1", EMPTY).runFor(20);
    expect([bench.view<BuzzerView>("m").pitch, hintsOf(bench)]).toEqual([0, ["buzzerReversed"]]);
  });
});

describe("the shift register", () => {
  const CONTROL = `${SUPPLY} MR:5V OE:GND1 SHCP:D13 STCP:D10`;
  const outputsOf = (bench: Bench, uid = "m") => bench.view<ShiftRegisterView>(uid).outputs;
  const sending = (bytes: string) =>
    sketchOf(
      "#include <SPI.h>",
      `SPI.begin(); digitalWrite(10, LOW); ${bytes} digitalWrite(10, HIGH);`,
    );

  it("passes the first byte on to the next chip", () => {
    const code = sending("shiftOut(11, 13, MSBFIRST, 0xA1); SPI.transfer(0x3C);");
    const bench = new Bench(code, { m: "shift-register", n: "shift-register" }, [
      ...wiresOf("m", `${CONTROL} DS:D11`),
      ...wiresOf("n", `${CONTROL} DS:m.Q7S`),
    ]).runFor(20);
    expect([outputsOf(bench), outputsOf(bench, "n")]).toEqual([0x3c, 0xa1]);
  });

  it.each([
    ["OE:GND1 ", null, "shiftRegisterDisabled"],
    ["MR:5V ", 0, "shiftRegisterReset"],
  ])("explains the lack of %s", (wire, outputs, hint) => {
    const wiring = `${CONTROL.replace(wire, "")} DS:D11`;
    const bench = moduleBench("shift-register", wiring, sending("SPI.transfer(255);")).runFor(20);
    expect([outputsOf(bench), hintsOf(bench)]).toEqual([outputs, [hint]]);
  });
});

it("explains a motor driver that is neither enabled nor fed", () => {
  const bench = moduleBench("l293d", `${SUPPLY} IN1:D8 IN2:D7`, EMPTY).runFor(20);
  expect(hintsOf(bench)).toEqual(["driverNoMotorSupply", "driverNotEnabled"]);
});

it("lets a pin power a probe for a measurement", () => {
  const code = sketchOf(
    "",
    "Serial.begin(9600); pinMode(7, OUTPUT); digitalWrite(7, HIGH); delay(10); Serial.println(analogRead(A0) > 400); digitalWrite(7, LOW);",
  );
  const bench = moduleBench("water", "VCC:D7 GND:GND1 S:A0", code)
    .set("m", "depth", 30)
    .runFor(600);
  expect([linesOf(bench), hintsOf(bench)]).toEqual([["1"], []]);
});

it.each([
  [
    "lcd-i2c",
    "SDA:A4 SCL:A5",
    "#include <LiquidCrystal_I2C.h>\nLiquidCrystal_I2C m(0x27, 16, 2);",
    "m.print(1);",
    "displayNotStarted",
  ],
  [
    "oled",
    "SDA:A4 SCL:A5",
    "#include <Adafruit_SSD1306.h>\nAdafruit_SSD1306 m(128, 64);",
    "m.display();",
    "displayNotStarted",
  ],
  ["servo", "SIG:D9", "#include <Servo.h>\nServo m;", "m.write(0); delay(10);", "servoNotAttached"],
])("explains a %s that setup() never starts", (defId, wiring, globals, loop, hint) => {
  const bench = moduleBench(defId, `${SUPPLY} ${wiring}`, sketchOf(globals, "", loop));
  expect(hintsOf(bench.runFor(100))).toEqual([hint]);
});

it.each([
  ["1:5V 2:A0", "INPUT", ["sensorNeedsDivider"]],
  ["1:GND1 2:A0", "INPUT_PULLUP", []],
])("checks that a photoresistor on %s as %s has a partner", (wiring, mode, hints) => {
  const code = sketchOf("", `pinMode(A0, ${mode});`, "analogRead(A0);");
  expect(hintsOf(moduleBench("photoresistor", wiring, code).runFor(200))).toEqual(hints);
});
