import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { beforeAll, expect, test } from "vitest";

const require = createRequire(import.meta.url);
const { phoneFontFor, writePhoneFonts } = require("../../../phone-fonts");

beforeAll(() => writePhoneFonts());

test.each(["400Regular", "700Bold"])("phones get %s without its ligatures", (weight) => {
  const entry = require.resolve(`@expo-google-fonts/jetbrains-mono/${weight}/index.js`);
  const [, imported] = /require\('(.*)'\)/.exec(readFileSync(entry, "utf8")) ?? [];
  // JetBrains Mono keeps its ligatures in the feature of this tag.
  const joinsLetters = (file: string) => readFileSync(file).includes("calt");
  expect(joinsLetters(createRequire(entry).resolve(imported))).toBe(true);
  expect(joinsLetters(phoneFontFor(imported))).toBe(false);
});
