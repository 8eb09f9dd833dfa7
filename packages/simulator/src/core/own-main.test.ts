import { checkSketch } from "@uno/simulator/running/check-sketch";
import { Bench } from "@uno/simulator/testing/bench";
import { linesOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

it("runs a sketch's own main() once, in place of setup() and loop()", () => {
  const code = `
    void loop() { Serial.println("loop"); }
    int main() { init(); Serial.begin(9600); Serial.println("main"); Serial.flush(); }`;
  const bench = new Bench(code).runFor(100);
  expect([linesOf(bench), bench.snapshot.halted ?? null]).toEqual([["main"], null]);
});

it("refuses a main() that does not start the board", () => {
  const { errors } = checkSketch("\nint main() { delay(5); }");
  expect(errors).toEqual([{ code: "mainWithoutInit", line: 2 }]);
});
