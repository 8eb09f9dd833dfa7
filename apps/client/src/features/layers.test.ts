import { expect, test } from "vitest";

/** From the bottom up. */
const FEATURES = [
  "geometry",
  "panels",
  "parts",
  "wires",
  "projects",
  "progress",
  "simulation",
  "markers",
  "serial",
  "controls",
  "canvas",
  "faults",
  "code",
  "tools",
  "calculator",
  "settings",
  "legend",
  "catalogue",
  "learn",
  "tasks",
  "workbench",
  "navigation",
];

const sources = import.meta.glob(["./*/**/*.{ts,tsx}", "!**/*.test.*"], {
  eager: true,
  query: "?raw",
  import: "default",
});

test("a feature imports only from those below it", () => {
  expect(Object.keys(sources).length).toBeGreaterThan(FEATURES.length);
  for (const [path, source] of Object.entries(sources)) {
    const feature = path.split("/")[1];
    const allowed = FEATURES.slice(0, FEATURES.indexOf(feature) + 1);
    expect.soft(allowed, path).toContain(feature);
    for (const [, imported] of source.matchAll(/"@\/features\/(\w+)/g))
      expect.soft(allowed, path).toContain(imported);
  }
});
