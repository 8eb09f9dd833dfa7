import { calculate } from "@uno/content/calculator/calculate";
import { nextE12 } from "@uno/content/calculator/e12";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  ["5", "2", "20", "150 Ω", "≈ 20 mA"],
  ["3,3", "1.8", "10 mA", "150 Ω", "≈ 10 mA"],
  ["5", "2.3", "10", "270 Ω", "≈ 10 mA"],
  ["5", "2", "19.9", "180 Ω", "≈ 16.7 mA"],
  ["9 V", "2", "0.008 A", "1 kΩ", "≈ 7 mA"],
])("an LED at %s V, %s V and %s takes %s", (supply, forward, current, headline, detail) => {
  expect(calculate("led", { supply, forward, current }, "en").answer).toMatchObject({
    headline,
    detail,
  });
});

test("the working is shown, with a decimal comma in German", () => {
  const { answer } = calculate("led", { supply: "5", forward: "2,2", current: "20" }, "de");
  expect(answer?.steps.map(({ sum }) => sum)).toEqual([
    "Vs − Vf = 5 V − 2,2 V = 2,8 V",
    "R = (Vs − Vf) / I = 2,8 V / 0,02 A = 140 Ω",
    "140 Ω → 150 Ω",
    "I = (Vs − Vf) / R = 2,8 V / 150 Ω ≈ 18,7 mA",
  ]);
});

test("each impossible input gets a message beside its field", () => {
  expect(calculate("led", { supply: "2", forward: "2", current: "-1" }, "en")).toEqual({
    errors: {
      forward: expect.stringContaining("lower than"),
      current: expect.stringContaining("greater than 0"),
    },
  });
  expect(calculate("divider", { input: "", r1: "1.000", r2: "1k" }, "en").errors).toEqual({
    input: expect.stringContaining("Type a number"),
    r1: expect.stringContaining("thousands"),
  });
});

test("a current that harms the LED gets a note", () => {
  expect(
    calculate("led", { supply: "5", forward: "2", current: "50" }, "en").answer?.notes,
  ).toEqual(["ledTooBright"]);
});

test("the pull-up is 10 kΩ unless another is typed", () => {
  expect(calculate("pullUp", { supply: "5" }, "en").answer).toMatchObject({
    headline: "10 kΩ",
    detail: "≈ 0.5 mA",
  });
});

test("the divider gives R2's share", () => {
  expect(calculate("divider", { input: "5", r1: "10k", r2: "4k7" }, "en").answer?.headline).toBe(
    "Vout = 1.599 V",
  );
});

test.each([
  [{ current: "20", resistance: "220" }, "V = 4.4 V"],
  [{ voltage: "5", resistance: "1k" }, "I = 5 mA"],
  [{ voltage: "5", current: "20" }, "R = 250 Ω"],
  [{ voltage: "5" }, undefined],
  [{ voltage: "5", current: "20", resistance: "250" }, undefined],
])("Ohm's law with %j gives %s", (typed, headline) => {
  const { answer, problem } = calculate("ohm", typed, "en");
  expect(answer?.headline).toBe(headline);
  expect(problem === undefined).toBe(headline !== undefined);
});

test("E12 rounds up by at most one step, and leaves its own values alone", () => {
  fc.assert(
    fc.property(fc.double({ min: 0.01, max: 1e9, noNaN: true }), (ohms) => {
      const standard = nextE12(ohms);
      expect(standard / ohms).toBeGreaterThan(1 - 1e-10);
      expect(standard / ohms).toBeLessThanOrEqual(1.25);
      expect(nextE12(standard * (1 + Number.EPSILON))).toBe(standard);
    }),
    { seed: 1 },
  );
});
