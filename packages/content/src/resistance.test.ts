import { formatOhms, resistorBands } from "@uno/content/resistance";
import { expect, it } from "vitest";

it.each([
  [220, "red red brown gold"],
  [10_000, "brown black orange gold"],
  [4_700_000, "yellow violet green gold"],
  [10, "brown black black gold"],
  [4.7, "yellow violet gold gold"],
  [0.22, "red red silver gold"],
  [999, "brown black red gold"],
  [0, "black"],
])("codes %d ohm as %s", (ohms, bands) => {
  expect(resistorBands(ohms).join(" ")).toBe(bands);
});

it.each([
  [220, "220 Ω", "220 Ω"],
  [4700, "4.7 kΩ", "4,7 kΩ"],
  [999.9, "1 kΩ", "1 kΩ"],
  [2_200_000, "2.2 MΩ", "2,2 MΩ"],
  [0.5, "0.5 Ω", "0,5 Ω"],
])("writes %d ohm as %s", (ohms, english, german) => {
  expect([formatOhms(ohms, "en"), formatOhms(ohms, "de")]).toEqual([english, german]);
});
