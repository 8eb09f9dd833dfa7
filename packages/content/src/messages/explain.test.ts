import { AREAS, explain } from "@uno/content/messages/explain";
import { describe, expect, it } from "vitest";

const placeholders = (words: Record<string, string>) =>
  [...new Set(Object.values(words).join(" ").match(/{{\w+/g))].sort();

describe("explain", () => {
  it("fills in the values, in each language", () => {
    const message = { code: "missingSymbol", values: { symbol: ";", after: "delay(5)" } };
    expect(explain(message, "en").hint).toContain("Type ; after delay(5)");
    expect(explain(message, "de").hint).toContain("Tippe ; hinter delay(5)");
  });

  it("gives each code to one area only", () => {
    const codes = AREAS.flatMap((area) => Object.keys(area.tables.en));
    expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
  });

  it("shows the same values in German as in English", () => {
    for (const { tables } of AREAS) {
      for (const code of Object.keys(tables.en)) {
        expect(placeholders(tables.de[code]), code).toEqual(placeholders(tables.en[code]));
      }
    }
  });
});
