import { defineStrings } from "@uno/content/language";
import { expect, test } from "vitest";

const strings = defineStrings("sample", {
  en: { name: "Hi {{name}}", parts_one: "{{count}} part", parts_other: "{{count}} parts" },
  de: { name: "Hallo {{name}}", parts_one: "{{count}} Teil", parts_other: "{{count}} Teile" },
});

test("translates with values and plurals", () => {
  expect(strings("de")("name", { name: "Uno" })).toBe("Hallo Uno");
  expect(strings("en")("parts", { count: 1 })).toBe("1 part");
  expect(strings("de")("parts", { count: 2 })).toBe("2 Teile");
});

test.each(["<b>&", "{{name}}", "$t(name)", "$&"])("a learner's text stays text: %s", (name) => {
  expect(strings("en")("name", { name })).toBe(`Hi ${name}`);
});
