import type { Circuit } from "@uno/circuit/model";
import { createElectronics } from "@uno/simulator/electronics/create";
import { Drive, type Electronics } from "@uno/simulator/electronics/electronics";
import {
  BREADBOARD,
  BUTTON,
  desk,
  LED,
  ledCircuit,
  part,
  pluggedIn,
  resistor,
} from "@uno/simulator/electronics/testing/desk";
import type { PartDefinition } from "@uno/simulator/parts/definition";
import { definitionOf } from "@uno/simulator/parts/registry";
import { describe, expect, it } from "vitest";

/** The sketch has set pin 13 HIGH. */
function running(circuit: Circuit): Electronics {
  const electronics = createElectronics(circuit);
  electronics.drive(13, Drive.High, 0, 1);
  return electronics;
}

const codesOf = (electronics: Electronics, usesSerial = false): string[] =>
  electronics.hints(usesSerial).map(({ code }) => code);

/** The resistor spans columns 1 to 7, and the LED 7 to 9. */
const PLUGGED = [BREADBOARD, pluggedIn(resistor("r", 220), 1, 0, 10), pluggedIn(LED, 7, 10, 50)];
const SONAR = part("s", "ultrasonic");

describe("hints", () => {
  it.each([
    ["a plain LED", ledCircuit(220)],
    [
      "an LED on the breadboard",
      desk(PLUGGED, "D13 bb.e1", "bb.e9 bb.bn5", "bb.bn1 GND2", "5V bb.bp1"),
    ],
    [
      "a knob as the resistor of an LED",
      desk(
        [part("k", "knob"), resistor("r", 220), LED],
        "D13 k.VCC",
        "k.OUT r.1",
        "r.2 led.A",
        "led.K GND1",
      ),
    ],
    ["a bare board", desk([])],
    ["parts that are only lying about", desk([LED, BUTTON, BREADBOARD])],
  ])("has none for %s", (_, circuit) => {
    expect(codesOf(running(circuit))).toEqual([]);
  });

  it.each([
    ["legsJoined", desk([BREADBOARD, { ...LED, rotation: 90, x: 420, y: 110 }], "D13 bb.a1")],
    ["emptyStrip", desk(PLUGGED, "D13 bb.e1", "bb.e10 GND2")],
    ["centreGap", desk(PLUGGED, "D13 bb.e1", "bb.f9 GND2")],
    ["railsApart", desk(PLUGGED, "D13 bb.e1", "bb.e9 bb.tn5", "bb.bn1 GND2")],
    ["buttonSameSide", desk([BUTTON], "D2 btn.1a", "btn.1b GND1")],
    ["noLoop", desk([resistor("r", 220), LED], "D13 r.1", "r.2 led.A", "led.K AREF")],
    ["noLoop", desk([part("m", "dc-motor")], "m.PLUS AREF", "m.MINUS GND1")],
    ["looseLeg", desk([part("c", "rgb-led"), resistor("r", 220)], "D13 r.1", "r.2 c.R")],
    ["noSupply", desk([SONAR], "s.VCC 5V")],
    ["noSupply", desk([SONAR], "s.GND GND1")],
    ["lowSupply", desk([SONAR], "s.VCC 3V3", "s.GND GND1")],
    [
      "noCommonGround",
      desk([part("p", "pir"), part("b", "battery")], "p.VCC b.POS", "p.GND b.NEG"),
    ],
  ])("begin with %s", (code, circuit) => {
    expect(codesOf(running(circuit))[0]).toBe(code);
  });

  it("give the current of an LED that is too bright or too dark", () => {
    expect(running(ledCircuit(68)).hints(false)).toMatchObject([
      { code: "ledBright", values: { milliamps: 31 } },
    ]);
    expect(running(ledCircuit(100_000)).hints(false)).toMatchObject([
      { code: "ledDim", values: { milliamps: 0.035 } },
    ]);
  });

  it("name both pins when the sketch and the wiring disagree", () => {
    const circuit = desk([resistor("r", 220), LED], "D12 r.1", "r.2 led.A", "led.K GND1");
    expect(running(circuit).hints(false)).toMatchObject([
      { code: "otherPin", values: { pin: "13", other: "12" } },
    ]);
  });

  it("tell a knob's missing supply, and not also that its pin floats", () => {
    const electronics = createElectronics(desk([part("k", "knob")], "k.OUT A0"));
    electronics.readVolts(14, 0);
    electronics.readVolts(14, 0);
    expect(electronics.hints(false)).toMatchObject([
      { code: "noSupply", pins: ["k.GND", "k.VCC"] },
    ]);
  });

  it("miss a wire on a pin that the sketch keeps reading, but not on one that seeds random()", () => {
    const electronics = running(ledCircuit(220));
    electronics.readVolts(14, 0);
    expect(codesOf(electronics)).toEqual([]);
    electronics.readVolts(14, 0);
    expect(electronics.hints(false)).toMatchObject([{ code: "emptyPin", values: { pin: "A0" } }]);
  });

  it("follow the sketch that runs now", () => {
    const electronics = createElectronics(desk([BUTTON], "D2 btn.1a", "btn.2a 5V"));
    electronics.read(2, 0);
    expect(codesOf(electronics)).toEqual(["floatingInput"]);
    electronics.forgetPinUse();
    electronics.drive(2, Drive.Pullup, 0, 1);
    electronics.read(2, 0);
    expect(codesOf(electronics)).toEqual(["pullupToSupply"]);
  });

  it("warn of pins 0 and 1 only while Serial is in use", () => {
    const electronics = createElectronics(desk([BUTTON], "D1 btn.1a", "btn.2a GND1"));
    expect(codesOf(electronics)).toEqual([]);
    expect(codesOf(electronics, true)).toEqual(["serialPins"]);
  });

  it("tell of a pin that carries more than its data sheet allows", () => {
    expect(codesOf(running(desk([resistor("r", 68)], "D13 r.1", "r.2 GND1")))).toEqual([
      "pinStrained",
    ]);
  });

  it("say where a library expects a part, until it is wired there", () => {
    const wired = (pin: string): Circuit =>
      desk([SONAR], "s.VCC 5V", "s.GND GND1", `s.TRIG ${pin}`);
    const sonar = definitionOf("ultrasonic") as PartDefinition;
    const electronics = createElectronics(wired("D8"));
    expect(electronics.partsOn(sonar, { TRIG: 9 }, 0)).toEqual([]);
    expect(electronics.hints(false)).toMatchObject([{ code: "wrongPin", values: { other: "9" } }]);
    electronics.setCircuit(wired("D9"), 0);
    expect(electronics.hints(false)).toEqual([]);
    expect(electronics.partsOn(sonar, { TRIG: 9 }, 0)).toHaveLength(1);
  });
});
