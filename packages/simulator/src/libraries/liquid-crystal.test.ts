import type { LcdView } from "@uno/simulator/parts/displays/lcd";
import { hintsOf, linesOf, moduleBench, SUPPLY, sketchOf } from "@uno/simulator/testing/modules";
import { describe, expect, it } from "vitest";

const WIRING = "VDD:5V VSS:GND1 V0:GND1 RW:GND1 RS:D12 E:D11 D4:D5 D5:D4 D6:D3 D7:D2";
const PARALLEL = "#include <LiquidCrystal.h>\nLiquidCrystal lcd(12, 11, 5, 4, 3, 2);";
const BUS = `${SUPPLY} SDA:A4 SCL:A5`;

const parallel = (code: string, wiring = WIRING) =>
  moduleBench("lcd", wiring, sketchOf(PARALLEL, `lcd.begin(16, 2);\n${code}`));

const overI2c = (code: string, address = "0x27") =>
  moduleBench(
    "lcd-i2c",
    BUS,
    sketchOf(
      `#include <LiquidCrystal_I2C.h>\nLiquidCrystal_I2C lcd(${address}, 16, 2);`,
      `lcd.init();\n${code}`,
    ),
  );

describe.each([
  ["LiquidCrystal", parallel],
  ["LiquidCrystal_I2C", overI2c],
])("%s", (_name, benchFor) => {
  const shown = (code: string) => benchFor(code).runFor(1300).view<LcdView>("m");

  it.each([
    ['lcd.print(F("T=")); lcd.print(21.5, 1); lcd.write(223);', ["T=21.5°", ""]],
    ['lcd.setCursor(3, 1); lcd.print(String("Hi") + 5);', ["", "   Hi5"]],
    ['lcd.print("0123456789abcdefXYZ");', ["0123456789abcdef", ""]],
    ['lcd.print("0123456789abcdefXYZ"); lcd.scrollDisplayLeft();', ["123456789abcdefX", ""]],
    ['for (int i = 0; i < 42; i++) lcd.print(i < 40 ? " " : "x");', ["", "xx"]],
    ['lcd.setCursor(4, 0); lcd.rightToLeft(); lcd.print("abc");', ["  cba", ""]],
    ['lcd.setCursor(16, 0); lcd.autoscroll(); lcd.print("ab");', [`${" ".repeat(14)}ab`, ""]],
    ['lcd.print("old"); lcd.clear(); lcd.print("n");', ["n", ""]],
    ['lcd.print("old"); lcd.home(); lcd.print("n");', ["nld", ""]],
    ['lcd.print("hidden"); lcd.noDisplay();', ["", ""]],
  ])("shows %s", (code, lines) => {
    expect(shown(code).lines).toEqual(lines);
  });

  it("shows a custom character, and the cursor after it", () => {
    const { cells } = shown(
      "byte dots[8] = {1, 2, 4, 8, 16}; lcd.createChar(3, dots); lcd.home(); lcd.write(3); lcd.cursor();",
    );
    expect(cells.slice(0, 3)).toEqual(["1248g000", "0000000v", "00000000"]);
  });

  it("explains why an umlaut comes out wrong", () => {
    const bench = benchFor('lcd.print("Tür");').runFor(1600);
    expect(bench.view<LcdView>("m").lines[0]).toBe("Tテシr");
    expect(hintsOf(bench)).toEqual(["lcdSpecialLetter"]);
  });
});

describe("an LCD that stays blank", () => {
  it.each([
    ["without supply", WIRING.replace("VDD:5V ", ""), "noSupply"],
    ["with RS and E swapped", WIRING.replace("RS:D12 E:D11", "RS:D11 E:D12"), "wrongPin"],
    ["with RW open", WIRING.replace("RW:GND1 ", ""), "lcdReadMode"],
    ["with V0 open", WIRING.replace("V0:GND1 ", ""), "lcdContrast"],
  ])("says why %s", (_name, wiring, hint) => {
    const bench = parallel('lcd.print("Hello");', wiring).runFor(600);
    expect(bench.view<LcdView>("m").lines).toEqual(["", ""]);
    expect(hintsOf(bench)).toEqual([hint]);
  });

  it("names its I2C address", () => {
    const bench = overI2c('lcd.print("Hello");', "0x3F").runFor(1300);
    expect(bench.view<LcdView>("m").lines).toEqual(["", ""]);
    expect(bench.snapshot.hints).toMatchObject([
      { code: "i2cAddress", values: { address: "0x27", asked: "0x3F" } },
    ]);
  });
});

it("is found by an I2C scanner", () => {
  const scan =
    "for (int at = 1; at < 127; at++) { Wire.beginTransmission(at); if (Wire.endTransmission() == 0) Serial.println(at, HEX); }";
  const bench = moduleBench(
    "lcd-i2c",
    BUS,
    sketchOf("#include <Wire.h>", `Serial.begin(9600); Wire.begin(); ${scan}`),
  );
  expect(linesOf(bench.runFor(100))).toEqual(["27"]);
});

it("takes its text back on Step back", () => {
  const bench = parallel('lcd.print("A");\nlcd.print("B");').step(3);
  expect(bench.view<LcdView>("m").lines[0]).toBe("AB");
  bench.simulation.stepBack();
  expect(bench.view<LcdView>("m").lines[0]).toBe("A");
  expect(bench.step().view<LcdView>("m").lines[0]).toBe("AB");
});
