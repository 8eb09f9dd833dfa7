import type { Tm1637View } from "@uno/simulator/parts/displays/tm1637";
import { hintsOf, moduleBench, SUPPLY, sketchOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

const benchFor = (code: string) =>
  moduleBench(
    "tm1637",
    `${SUPPLY} CLK:D2 DIO:D3`,
    sketchOf("#include <TM1637Display.h>\nTM1637Display d(2, 3);", code),
  ).runFor(100);

it.each([
  ["showNumberDec(0)", [0, 0, 0, 0x3f]],
  ["showNumberDec(-12)", [0, 0x40, 0x06, 0x5b]],
  ["showNumberDec(7, true)", [0x3f, 0x3f, 0x3f, 0x07]],
  ["showNumberDec(14, false, 2, 1)", [0, 0x06, 0x66, 0]],
  ["showNumberHexEx(0xF1)", [0, 0, 0x71, 0x06]],
])("%s", (call, segments) => {
  expect(benchFor(`d.setBrightness(7); d.${call};`).view<Tm1637View>("m").segments).toEqual(
    segments,
  );
});

it("stays dark without setBrightness, and says so", () => {
  const bench = benchFor("d.showNumberDec(8888);");
  expect(bench.view<Tm1637View>("m").segments).toEqual([0, 0, 0, 0]);
  expect(hintsOf(bench)).toEqual(["tm1637Dark"]);
});
