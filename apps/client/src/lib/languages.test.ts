import { expect, test } from "vitest";

// Every module that holds words: the content package, and each feature's strings.
const modules = import.meta.glob(
  [
    "../**/strings.ts",
    "../../../../packages/content/src/**/*.ts",
    "!**/*.test.ts",
    "!**/testing/**",
  ],
  { eager: true },
);

function* localisedIn(value, path, seen) {
  if (Object(value) !== value || seen.has(value)) return;
  seen.add(value);
  if ("en" in value || "de" in value) yield [path, value];
  else
    for (const [key, inner] of Object.entries(value))
      yield* localisedIn(inner, `${path}.${key}`, seen);
}

/** Each text's key, with the values that it asks for. A list of search words may differ in length. */
function outline(value, key = "") {
  if (typeof value === "string")
    return [
      `${key}: ${value.trim() === "" ? "EMPTY" : [...new Set(value.match(/{{.*?}}/g))].sort()}`,
    ];
  if (Array.isArray(value)) return [`${key}: ${value.length === 0 ? "EMPTY" : "list"}`];
  if (Object(value) !== value) return [`${key}: ${value === undefined ? "MISSING" : ""}`];
  return Object.entries(value)
    .flatMap(([name, inner]) => outline(inner, `${key}.${name}`))
    .sort();
}

test("no string is missing from a language, and both ask for the same values", () => {
  const all = [...localisedIn(modules, "", new Set())];
  expect(all.length).toBeGreaterThan(20);
  for (const [path, { en, de }] of all) expect.soft(outline(de), path).toEqual(outline(en));
});
