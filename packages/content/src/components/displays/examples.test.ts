import { DISPLAYS_ENTRIES } from "@uno/content/components/displays/entries";
import { setAt, testExamples } from "@uno/content/components/testing/examples";
import { expect } from "vitest";

testExamples(DISPLAYS_ENTRIES, {
  lcd: {
    inputs: [setAt(500, "contrast", "knobValue", 0)],
    forMs: 2400,
    result: ({ says }) => says("lcd"),
    expected: "LCD: Hello ◆ 2 s",
    needs: "board.D11",
  },
  "lcd-i2c": {
    forMs: 1900,
    result: ({ snapshot }) => snapshot.parts["lcd-i2c"],
    expected: expect.objectContaining({ lines: ["Only four wires!", "  ><>"], backlight: 1 }),
    needs: "lcd-i2c.SCL",
  },
  matrix: {
    forMs: 1700,
    result: ({ snapshot }) => snapshot.parts.matrix,
    expected: { rows: [0x3c, 0x42, 0xa1, 0x81, 0xa5, 0x99, 0x42, 0x3c], brightness: 9 / 16 },
    needs: "matrix.CS",
  },
  tm1637: {
    forMs: 2400,
    result: ({ says }) => says("tm1637"),
    expected: "Clock display: 00:02",
    needs: "tm1637.DIO",
  },
  oled: {
    forMs: 300,
    result: ({ says }) => says("oled"),
    expected: "OLED display: Hello!",
    needs: "oled.SDA",
  },
});
