import type { BehaviourRule, TaskCheck } from "@uno/simulator/checking/rules";
import type { Cue } from "@uno/simulator/checking/script";
import { verify } from "@uno/simulator/checking/verify";
import { circuitOf } from "@uno/simulator/testing/bench";
import { describe, expect, it } from "vitest";

const LAMP_WIRES = ["D13 r.1", "r.2 led.A", "led.K GND1"];

const BLINK: TaskCheck = {
  roles: { r: { defId: "resistor", ohms: [150, 2200] }, led: { defId: "led" } },
  wiringRules: [
    { from: "board.D13", to: "r.1" },
    { from: "r.2", to: "led.A" },
    { from: "led.K", to: "board.GND1" },
  ],
  cues: [],
  behaviourRules: [
    {
      type: "pattern",
      of: "pinLevel",
      target: "D13",
      expected: "HIGH LOW",
      durationsMs: [500, 500],
      repeats: true,
      fromMs: 0,
      atMs: 5000,
    },
  ],
};

const blinking = (on = 500, off = 500) =>
  `digitalWrite(13, HIGH); delay(${on}); digitalWrite(13, LOW); delay(${off});`;

const lamp = (loop: string, wires = LAMP_WIRES) =>
  verify(
    BLINK,
    circuitOf({ r: "resistor", led: "led" }, wires),
    `void setup() { pinMode(13, OUTPUT); }\nvoid loop() { ${loop} }`,
  );

describe("a rhythm", () => {
  it.each([
    [true, "a little off", blinking(540, 460)],
    [true, "starting dark", "delay(500); digitalWrite(13, !digitalRead(13));"],
    [false, "a fifth too slow", blinking(600, 600)],
    [false, "stopping after three rounds", `if (millis() < 2900) { ${blinking()} }`],
    [false, "too fast to see", blinking(1, 1)],
  ])("passes: %s when %s", (passes, _, loop) => {
    expect(lamp(loop).passed).toBe(passes);
  });
});

describe("the reason for a failure", () => {
  it("is the line that does not compile", () => {
    expect(lamp("delay(1)")).toMatchObject({ passed: false, compiles: false, error: { line: 2 } });
  });

  it("is the loop that never yields, even after the rhythm was right", () => {
    const verdict = lamp(`${blinking()} if (millis() > 3900) while (true) {}`);
    expect(verdict).toMatchObject({ passed: false, error: { code: "loopGuard" } });
    expect(verdict.behaviour[0].saw).toEqual({ kind: "untried" });
  });

  it("is the fault, although every wire is there", () => {
    const verdict = lamp(blinking(), [...LAMP_WIRES, "5V GND2"]);
    expect(verdict).toMatchObject({
      passed: false,
      wiring: { complete: true },
      fault: { code: "short" },
    });
  });

  it("is a harmless wire across the LED", () => {
    const verdict = lamp(blinking(), [...LAMP_WIRES, "led.A GND2"]);
    expect(verdict).toMatchObject({
      passed: false,
      fault: null,
      stray: { from: "led.A", to: "board.GND1" },
    });
  });

  it("comes with the circuit's hints", () => {
    const { hints } = lamp(blinking(), ["D13 r.1", "r.2 led.K", "led.A GND1"]);
    expect(hints.map(({ code }) => code)).toContain("ledReversed");
  });
});

describe("printed text", () => {
  function passes(expected: string[], loop: string): boolean {
    const cues = expected.map(
      (_, at): Cue => ({ atMs: at * 1000 + 100, actions: [{ kind: "send", text: String(at) }] }),
    );
    const behaviourRules = expected.map(
      (text, at): BehaviourRule => ({
        type: "serialContains",
        target: "serial",
        expected: text,
        fromMs: at * 1000,
        atMs: at * 1000 + 900,
      }),
    );
    const code = `void setup() { Serial.begin(9600); }
      void loop() { int n = Serial.read() - '0'; if (n >= 0) { ${loop} } }`;
    return verify({ roles: {}, wiringRules: [], cues, behaviourRules }, circuitOf(), code).passed;
  }

  it("is forgiven its case and spaces", () => {
    expect(passes(["Too hot", "Too cold"], 'Serial.println(n ? "TOO  COLD!" : "toohot");')).toBe(
      true,
    );
  });

  it("must not be a part of a longer number", () => {
    expect(passes(["10", "11"], 'Serial.print("n = "); Serial.println(n + 10);')).toBe(true);
    expect(passes(["10", "11"], "Serial.println(n + 110);")).toBe(false);
  });

  it("must not give every answer at once", () => {
    expect(passes(["10", "11"], 'Serial.println("10 11");')).toBe(false);
    expect(passes(["hot", "cold"], 'Serial.println("hot"); Serial.println("cold");')).toBe(false);
  });
});
