import { describe, expect, it } from "vitest";
import { answerLine } from "./answer";

const ask = (request: object) => answerLine(JSON.stringify(request));

describe("trace", () => {
  it("reports the serial text and each output's changes", () => {
    const code = `void setup() { Serial.begin(9600); Serial.println(analogRead(A0)); pinMode(13, OUTPUT); }
      void loop() { digitalWrite(13, digitalRead(2)); }`;
    const inputs = [
      { atMs: 300, pin: 2, level: 1 },
      { atMs: 0, pin: 2, level: 0 },
      { atMs: 0, pin: 14, analog: 512 },
    ];
    const { errors, serial, pins, halted } = ask({ code, ms: 1000, inputs });
    expect([errors, serial, halted]).toEqual([[], "512\r\n", undefined]);
    expect(pins[13].map(([ms, duty]) => [Math.floor(ms), duty])).toEqual([
      [0, 0],
      [300, 255],
    ]);
  });

  it("puts an error and a halt into words", () => {
    const words = { message: expect.stringContaining(" "), hint: expect.stringContaining(" ") };
    expect(ask({ code: "void setup() {\nint a = 1\n}\nvoid loop() {}" }).errors).toEqual([
      { line: 2, ...words },
    ]);
    expect(ask({ code: "void setup() {}\nvoid loop() {\nwhile (true) {}\n}" }).halted).toEqual({
      line: 3,
      ...words,
    });
  });

  it.each([
    ["not json", "JSON"],
    ["null", "object"],
    ['{"ms":5}', "code"],
    ['{"code":"","ms":-1}', "ms"],
    ['{"code":"","inputs":[{"atMs":0,"pin":20,"level":1}]}', "inputs.0"],
  ])("answers the bad line %s with its cause", (line, cause) => {
    expect(answerLine(line).errors).toMatchObject([
      { line: 0, message: expect.stringContaining(cause) },
    ]);
  });
});
