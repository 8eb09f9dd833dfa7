import type { Circuit } from "@uno/circuit/model";
import { analogValue } from "@uno/circuit/uno";
import { createElectronics } from "@uno/simulator/electronics/create";
import { Drive, type Electronics } from "@uno/simulator/electronics/electronics";
import {
  BUTTON,
  desk,
  LED,
  ledCircuit,
  part,
  resistor,
} from "@uno/simulator/electronics/testing/desk";
import { type LedView, led } from "@uno/simulator/parts/light/led";
import { describe, expect, it } from "vitest";

const A0 = 14;
const SECOND = 1e6;

function driven(circuit: Circuit, drives: Record<number, Drive> = {}): Electronics {
  const electronics = createElectronics(circuit);
  for (const [pin, drive] of Object.entries(drives)) electronics.drive(Number(pin), drive, 0, 1);
  return electronics;
}

const ledMilliamps = (electronics: Electronics): number =>
  electronics.partsOn(led, {}, 0)[0].amps("light") * 1000;
const brightness = (electronics: Electronics, now = SECOND): number =>
  (electronics.views(now, false).parts.led as LedView).brightness;
const analog = (electronics: Electronics): number => analogValue(electronics.readVolts(A0, 0));
const hintCodes = (electronics: Electronics): string[] =>
  electronics.hints(false).map(({ code }) => code);

describe("an LED", () => {
  it.each([
    ["220 ohm before it", ledCircuit(220), Drive.High, 12.6],
    [
      "220 ohm after it",
      desk([resistor("r", 220), LED], "D13 led.A", "led.K r.1", "r.2 GND1"),
      Drive.High,
      12.6,
    ],
    ["1 kohm", ledCircuit(1000), Drive.High, 3.1],
    ["only the pull-up", ledCircuit(220), Drive.Pullup, 0.1],
    [
      "5V and a LOW output",
      desk([resistor("r", 220), LED], "5V r.1", "r.2 led.A", "led.K D13"),
      Drive.Low,
      12.6,
    ],
  ])("draws the real current with %s", (_, circuit, drive, milliamps) => {
    const electronics = driven(circuit, { 13: drive });
    expect(Math.abs(ledMilliamps(electronics) / milliamps - 1)).toBeLessThan(0.05);
    expect(electronics.fault).toBeNull();
  });

  it("is dimmer with 1 kohm, and only glows through the pull-up, with a hint", () => {
    const pulledUp = driven(ledCircuit(220), { 13: Drive.Pullup });
    expect(brightness(driven(ledCircuit(220), { 13: Drive.High }))).toBe(1);
    expect(brightness(driven(ledCircuit(1000), { 13: Drive.High }))).toBeCloseTo(0.31, 1);
    expect(brightness(pulledUp)).toBe(0.01);
    expect(hintCodes(pulledUp)).toEqual(["noPinMode"]);
  });

  it("lights between a HIGH and a LOW output", () => {
    const circuit = desk([resistor("r", 220), LED], "D13 r.1", "r.2 led.A", "led.K D12");
    const electronics = driven(circuit, { 13: Drive.High, 12: Drive.Low });
    expect(brightness(electronics)).toBe(1);
    expect(electronics.fault).toBeNull();
  });

  it.each([
    ["ledReversed", ["D13 r.1", "r.2 led.K", "led.A GND1"]],
    ["looseLeg", ["D13 r.1", "r.2 led.A"]],
  ])("stays dark with the hint %s", (code, wires) => {
    const electronics = driven(desk([resistor("r", 220), LED], ...wires), { 13: Drive.High });
    expect(brightness(electronics)).toBe(0);
    expect(hintCodes(electronics)).toEqual([code]);
  });

  it("gives a steady quarter of the light at a duty of 64", () => {
    const electronics = driven(ledCircuit(220));
    electronics.pwm(13, 64 / 255, 0, 1);
    expect([1, 700, 16_000, SECOND].map((now) => brightness(electronics, now))).toEqual([
      0.251, 0.251, 0.251, 0.251,
    ]);
  });

  it("never shows LOW on the plus leg while it is lit", () => {
    const electronics = driven(ledCircuit(220), { 13: Drive.High });
    expect(electronics.views(0, true).pins["led.A"]).toMatchObject({
      level: "analog",
      volts: 1.92,
      reason: { code: "inBetween" },
    });
    electronics.pwm(13, 0.2, SECOND, 1);
    expect(electronics.views(SECOND, true).pins["led.A"]).toMatchObject({
      level: "pwm",
      share: 0.2,
    });
  });

  it("does not flicker when it is switched too fast to see, and is exact for Step", () => {
    const electronics = driven(ledCircuit(220));
    const seen = new Set<number>();
    for (let millis = 0; millis < 1000; millis++) {
      electronics.drive(13, millis % 20 < 5 ? Drive.High : Drive.Low, millis * 1000, 1);
      if (millis > 50 && millis % 17 === 0) seen.add(brightness(electronics, millis * 1000));
    }
    expect([...seen]).toEqual([0.25]);
    expect(electronics.views(SECOND, false).pins["board.D13"]).toMatchObject({
      level: "pwm",
      share: 0.25,
    });
    expect(electronics.views(SECOND, false).pins["led.A"]).toMatchObject({
      level: "pwm",
      share: 0.25,
    });
    expect(electronics.views(SECOND, true).pins["board.D13"].level).toBe("low");
    expect(brightness(electronics, 2 * SECOND)).toBe(0);
  });
});

describe("an analog input", () => {
  const knob = (knobValue: number, ...wires: string[]): Electronics =>
    driven(desk([part("k", "knob", { knobValue }), resistor("r", 10_000)], "k.OUT A0", ...wires));

  it("reads 675 on 3.3 V and 512 on an even divider", () => {
    const divider = desk(
      [resistor("a", 10_000), resistor("b", 10_000)],
      "5V a.1",
      "a.2 A0",
      "A0 b.1",
      "b.2 GND1",
    );
    expect(analog(driven(desk([], "3V3 A0")))).toBe(675);
    expect(analog(driven(divider))).toBe(512);
  });

  it("tells the buttons of a ladder apart", () => {
    const parts = [
      resistor("up", 1000),
      resistor("a", 1000),
      resistor("b", 1000),
      ...["x", "y", "z"].map((uid) => part(uid, "button")),
    ];
    const ladder = ["5V up.1", "up.2 A0", "A0 a.1", "a.2 b.1", "A0 x.1a", "a.2 y.1a", "b.2 z.1a"];
    const electronics = driven(desk(parts, ...ladder, "x.2a GND1", "y.2a GND1", "z.2a GND1"));
    const readings = ["x", "y", "z"].map((uid) => {
      electronics.setControl(uid, "pressed", 1, 0);
      const reading = analog(electronics);
      electronics.setControl(uid, "pressed", 0, 0);
      return reading;
    });
    expect([...readings, analog(electronics)]).toEqual([0, 512, 682, 1023]);
  });

  it("reads every position of a knob as its own number", () => {
    const electronics = knob(0, "k.VCC 5V", "k.GND GND1");
    for (let position = 0; position <= 1023; position++) {
      electronics.setControl("k", "knobValue", position, 0);
      expect(analog(electronics)).toBe(position);
    }
  });

  it("follows how the knob is wired", () => {
    expect(analog(knob(0, "k.VCC GND1", "k.GND 5V"))).toBe(1023);
    expect(analog(knob(1023, "k.VCC GND1", "k.GND 5V"))).toBe(0);
    expect(analog(knob(1023, "k.VCC 3V3", "k.GND GND1"))).toBe(675);
    expect(analog(knob(512, "k.VCC 5V", "k.GND GND1", "k.OUT r.1", "r.2 GND2"))).toBe(409);
  });
});

describe("a digital input", () => {
  it("is HIGH with its pull-up, and LOW while a button joins it to ground", () => {
    const electronics = driven(desk([BUTTON], "D2 btn.1a", "btn.2b GND1"), { 2: Drive.Pullup });
    expect(electronics.read(2, 0)).toBe(1);
    electronics.setControl("btn", "pressed", 1, 0);
    expect(electronics.read(2, 0)).toBe(0);
    expect(hintCodes(electronics)).toEqual([]);
  });

  it("is LOW at 1.1 V with its pull-up and 10 kohm to ground", () => {
    const electronics = driven(desk([resistor("r", 10_000)], "D2 r.1", "r.2 GND1"), {
      2: Drive.Pullup,
    });
    expect(electronics.views(0, true).pins["board.D2"]).toMatchObject({
      level: "low",
      volts: 1.11,
    });
  });

  it("floats behind an open button: the same noise on each run, and a hint", () => {
    const circuit = desk([BUTTON], "D2 btn.1a", "btn.2a 5V");
    const noiseOf = (electronics: Electronics): number[] =>
      Array.from({ length: 40 }, (_, at) => electronics.read(2, at * 10_000));
    const electronics = driven(circuit);
    const noise = noiseOf(electronics);
    expect(new Set(noise)).toEqual(new Set([0, 1]));
    expect(noise).toEqual(noiseOf(driven(circuit)));
    expect(hintCodes(electronics)).toEqual(["floatingInput"]);
    electronics.setControl("btn", "pressed", 1, SECOND);
    expect(electronics.read(2, SECOND)).toBe(1);
  });

  it("follows an output, edge by edge and within a wave", () => {
    const electronics = driven(desk([], "D9 D2"));
    const edges: string[] = [];
    electronics.onEdge = (pin, level, now) => edges.push(`${pin} ${level} ${now}`);
    electronics.drive(9, Drive.High, 5, 1);
    expect(edges).toEqual(["2 1 5", "9 1 5"]);
    electronics.tone(9, 1000, 10, 1);
    expect([electronics.read(2, 1200), electronics.read(2, 1700)]).toEqual([1, 0]);
    expect(electronics.steadyUntil(2, 1700)).toBe(2000);
    expect(electronics.fault).toBeNull();
  });

  it("takes the level that holds it from outside, until it becomes an output", () => {
    for (const circuit of [desk([]), desk([resistor("r", 10_000)], "D2 r.1", "r.2 GND1")]) {
      const electronics = driven(circuit);
      electronics.force(2, 5, 0);
      expect(electronics.read(2, 0)).toBe(1);
      electronics.drive(2, Drive.Low, 0, 1);
      expect(electronics.read(2, 0)).toBe(0);
    }
  });
});

describe("a running circuit", () => {
  it("is rewired without losing what the pins drive", () => {
    const electronics = driven(desk([LED]), { 13: Drive.High });
    electronics.setCircuit(ledCircuit(220), 0);
    expect(brightness(electronics)).toBe(1);
    electronics.setCircuit(ledCircuit(1000), SECOND);
    expect(brightness(electronics)).toBeLessThan(0.4);
  });

  it("goes back exactly to a saved moment", () => {
    const electronics = driven(desk([BUTTON], "D2 btn.1a", "btn.2b GND1"), {
      2: Drive.Pullup,
      7: Drive.High,
    });
    const saved = electronics.save();
    const views = electronics.views(0, true);
    electronics.setControl("btn", "pressed", 1, 10);
    electronics.drive(7, Drive.Input, 10, 2);
    electronics.setCircuit(ledCircuit(220), 20);
    electronics.restore(saved);
    expect(electronics.views(0, true)).toEqual(views);
    expect(electronics.read(2, 0)).toBe(1);
  });

  it("makes new views only for what has changed", () => {
    const electronics = driven(ledCircuit(220), { 13: Drive.Low });
    const before = electronics.views(SECOND, false);
    expect(electronics.views(2 * SECOND, false)).toBe(before);
    electronics.drive(13, Drive.High, 3 * SECOND, 9);
    const { pins } = electronics.views(3 * SECOND, false);
    expect(
      Object.keys(pins)
        .filter((ref) => pins[ref] !== before.pins[ref])
        .sort(),
    ).toEqual(["board.D13", "led.A", "r.1", "r.2"]);
    expect(pins["board.D13"].reason).toEqual({ code: "wroteHigh", values: { line: 9 } });
  });

  it.each([desk([]), ledCircuit(220)])("follows each change to a pin long at rest", (circuit) => {
    const electronics = driven(circuit, { 13: Drive.High });
    const changes: [change: (now: number) => void, reason: object][] = [
      [(now) => electronics.drive(13, Drive.High, now, 7), { values: { line: 7 } }],
      [(now) => electronics.tone(13, 440, now, 7), { values: { hertz: 440 } }],
      [(now) => electronics.tone(13, 880, now, 7), { values: { hertz: 880 } }],
      [(now) => electronics.drive(13, Drive.Input, now, 7), {}],
      [(now) => electronics.force(13, 5, now), { code: "heldOutside" }],
    ];
    changes.forEach(([change, reason], at) => {
      const now = (at + 1) * SECOND;
      const before = electronics.views(now, false).pins["board.D13"];
      change(now);
      const after = electronics.views(now, false).pins["board.D13"];
      expect(after).not.toBe(before);
      expect(after.reason).toMatchObject(reason);
    });
  });

  it.each([desk([]), ledCircuit(220)])("shows a pulse that fell between two frames", (circuit) => {
    const electronics = driven(circuit, { 13: Drive.Low });
    electronics.drive(13, Drive.High, SECOND, 1);
    electronics.drive(13, Drive.Low, SECOND + 10, 2);
    expect(electronics.views(SECOND + 16_000, false).pins["board.D13"]).toMatchObject({
      level: "low",
      pulsed: true,
    });
    expect(electronics.views(2 * SECOND, false).pins["board.D13"].pulsed).toBeUndefined();
  });
});
