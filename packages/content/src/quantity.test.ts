import { readQuantity } from "@uno/content/quantity";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  "4700",
  "4k7",
  "4K7",
  "4,7k",
  "4.7 kΩ",
  "4.7 k\u2126",
  "4,7 kOhm",
  "4.7 kilo ohm",
  "4k7 Ω",
  " 4 700 ",
  "4\u202f700",
  "4'700",
  "\ufeff4700\r\n",
  "４７００",
  "4700R",
  "4.700,0",
  "4,700.0",
  "0.0047M",
  "0,0047m",
  "4, 7 k",
  "+4700",
])("%j is 4700 ohms", (text) => {
  expect(readQuantity(text, "Ω")).toEqual({ value: 4700 });
});

test.each(["20", "20 mA", "20MA", "0,02 A", "0.020a", "20000 µA", ".02 amps"])(
  "%j in a field of mA is 20 mA",
  (text) => {
    expect(readQuantity(text, "A", -3)).toEqual({ value: 0.02 });
  },
);

test.each(["3V3", "3,3", "3.3 Volt", "3300mV"])("%j is 3.3 volts", (text) => {
  expect(readQuantity(text, "V")).toEqual({ value: 3.3 });
});

test.each([
  [" ", "empty"],
  ["1.000", "ambiguous"],
  ["4,700", "ambiguous"],
  ["0", "notPositive"],
  ["−5", "notPositive"],
  ["5 V", "wrongUnit"],
  ["20mA", "wrongUnit"],
  ["ten", "notANumber"],
  ["2 2", "notANumber"],
  ["1.2.3", "notANumber"],
  ["4.7k7", "notANumber"],
  ["1e3", "notANumber"],
  [".", "notANumber"],
  ["5 constructor", "notANumber"],
  ["9999999999", "outOfRange"],
])("%j is refused as %s", (text, problem) => {
  expect(readQuantity(text, "Ω")).toEqual({ problem });
});

test("any text gives a positive number or a problem", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789.,' kKmMrΩ-e") });
  fc.assert(
    fc.property(text, (typed) => {
      const result = readQuantity(typed, "Ω");
      return "problem" in result || (Number.isFinite(result.value) && result.value > 0);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
