import { hintsOf, linesOf, moduleBench, SUPPLY, sketchOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

const WIRING = `${SUPPLY} OUT:D2`;

function hold(code: string, millis: number) {
  const bench = moduleBench("ir-receiver", WIRING, code).runFor(20);
  return bench.set("m", "power", 1).runFor(millis).set("m", "power", 0).runFor(600);
}

const receiving = (onFrame: string, setup = "") =>
  sketchOf(
    "#include <IRremote.hpp>",
    `Serial.begin(115200); IrReceiver.begin(2, ENABLE_LED_FEEDBACK); ${setup}`,
    `if (IrReceiver.decode()) { ${onFrame} IrReceiver.resume(); }`,
  );

it("receives a frame, and repeats while the key is held", () => {
  const code = receiving("Serial.println(IrReceiver.decodedIRData.decodedRawData, HEX);");
  expect(linesOf(hold(code, 250))).toEqual(["BA45FF00", "0", "0"]);
});

it("loses what arrives before resume()", () => {
  const code = receiving("Serial.println(IrReceiver.decodedIRData.flags); delay(400);");
  expect(linesOf(hold(code, 250))).toEqual(["0"]);
});

it("gives old sketches their codes", () => {
  const code = sketchOf(
    "#include <IRremote.h>\nIRrecv irrecv(2);\ndecode_results results;",
    "Serial.begin(115200); irrecv.enableIRIn();",
    "if (irrecv.decode(&results)) { Serial.println(results.value, HEX); irrecv.resume(); }",
  );
  expect(linesOf(hold(code, 150))).toEqual(["FFA25D", "FFFFFFFF"]);
});

it("sends flashes that a sketch can time by itself", () => {
  const loop =
    "if (pulseIn(2, LOW) < 8000) return; unsigned long code = 0; for (int i = 0; i < 32; i++) code = code << 1 | (pulseIn(2, HIGH) > 1000); Serial.println(code, HEX);";
  expect(linesOf(hold(sketchOf("", "Serial.begin(115200);", loop), 50))).toEqual(["FFA25D"]);
});

it("warns of PWM on its timer", () => {
  expect(hintsOf(hold(receiving("", "analogWrite(3, 100);"), 50))).toContain("irSharesTimer");
});
