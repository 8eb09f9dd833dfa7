import type { OledView } from "@uno/simulator/parts/displays/oled";
import { hintsOf, linesOf, moduleBench, SUPPLY, sketchOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

const LIBRARY = "#include <Adafruit_SSD1306.h>\nAdafruit_SSD1306 d(128, 64, &Wire, -1);";
const START = "Serial.begin(9600); d.begin(SSD1306_SWITCHCAPVCC, 0x3C); d.clearDisplay();";

const benchFor = (code: string, globals = LIBRARY, start = START) =>
  moduleBench("oled", `${SUPPLY} SDA:A4 SCL:A5`, sketchOf(globals, `${start}\n${code}`)).runFor(
    200,
  );

it.each([
  ["d.drawRect(1, 0, 4, 3, WHITE);", [".####", ".#..#", ".####"]],
  ["d.drawLine(0, 0, 4, 2, WHITE);", ["#....", ".##..", "...##"]],
  ["d.drawCircle(2, 2, 2, WHITE);", [".###.", "#...#", "#...#", "#...#", ".###."]],
  ["d.fillTriangle(2, 0, 0, 2, 4, 2, WHITE);", ["..#..", ".###.", "#####"]],
  ["d.fillRect(-9, -9, 12, 11, WHITE); d.drawPixel(1, 1, INVERSE);", ["###..", "#.#..", "....."]],
  ["d.setRotation(2); d.drawFastHLine(125, 62, 3, WHITE);", [".....", "###.."]],
  [
    "static const uint8_t PROGMEM b[] = {0xA0, 0x50}; d.drawBitmap(0, 0, b, 4, 2, WHITE);",
    ["#.#..", ".#.#."],
  ],
  ['d.setTextColor(WHITE); d.print("T");', ["#####", "..#..", "..#.."]],
])("draws %s", (code, corner) => {
  const { rows } = benchFor(`${code} d.display();`).view<OledView>("m");
  const drawn = rows
    .slice(0, corner.length)
    .map((row) => row.slice(0, 5).replace(/0/g, ".").replace(/1/g, "#"));
  expect(drawn).toEqual(corner);
});

it("shows nothing before display()", () => {
  expect(benchFor("d.fillScreen(WHITE);").view<OledView>("m").rows.join("")).not.toContain("1");
});

it("measures text", () => {
  const code =
    'int16_t x, y; uint16_t w, h; d.setTextSize(2); d.getTextBounds("abc", 0, 0, &x, &y, &w, &h); Serial.println(w); Serial.println(h);';
  expect(linesOf(benchFor(code))).toEqual(["36", "16"]);
});

it("explains text without a colour", () => {
  expect(hintsOf(benchFor('d.print("Hi"); d.display();'))).toEqual(["oledNoTextColour"]);
});

it("fails to begin when the picture does not fit in memory", () => {
  const start =
    "Serial.begin(9600); samples[0] = analogRead(A0); Serial.println(d.begin(SSD1306_SWITCHCAPVCC, 0x3C));";
  expect(linesOf(benchFor("", `${LIBRARY}\nvolatile int samples[550];`, start))).toEqual(["0"]);
});
