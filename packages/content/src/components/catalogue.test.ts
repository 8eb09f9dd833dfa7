import { placedBox } from "@uno/circuit/shape";
import { buildCircuit } from "@uno/content/circuit-plan";
import { CATEGORIES, COMPONENTS } from "@uno/content/components/catalogue";
import { searchComponents } from "@uno/content/components/search";
import { LANGUAGES } from "@uno/content/language";
import { definitionOf, FAMILIES } from "@uno/simulator/parts/registry";
import { describe, expect, it } from "vitest";

const idsOf = (list: { id: string }[]): string[] => list.map(({ id }) => id);

it("explains each of the 54 parts, in its own family", () => {
  expect(new Set(idsOf(COMPONENTS)).size).toBe(54);
  for (const [family, parts] of Object.entries(FAMILIES)) {
    const entries = CATEGORIES.find(({ id }) => id === family)?.entries ?? [];
    expect(idsOf(entries).sort()).toEqual(idsOf(parts).sort());
  }
});

describe.each(COMPONENTS)("$id", (entry) => {
  it("has its words in both languages", () => {
    const { controls = [], settings = [] } = definitionOf(entry.id) ?? {};
    const labelled = [...controls, ...settings].flatMap((input) => [
      input.id,
      ...("options" in input ? input.options.map((option) => `${input.id}.${option}`) : []),
    ]);
    expect(Object.keys(entry.controls ?? {})).toEqual(expect.arrayContaining(labelled));
    expect(entry.wiringNotes.de).toHaveLength(entry.wiringNotes.en.length);
    expect(entry.starterCode.en + entry.starterCode.de).not.toMatch(/[«»]/);
  });

  it("has an example with real pins, whose parts do not overlap", () => {
    const { components, wires } = buildCircuit(entry.example);
    const placed = components.flatMap((part) => {
      const shape = definitionOf(part.defId)?.shape;
      return shape ? [{ part, shape, box: placedBox(part, shape) }] : [];
    });
    expect(placed.map(({ part }) => part.defId)).toContain(entry.id);
    const pins = placed.flatMap(({ part, shape }) =>
      shape.pins.map(({ id }) => `${part.uid}.${id}`),
    );
    expect(pins).toEqual(
      expect.arrayContaining(wires.flatMap(({ fromPin, toPin }) => [fromPin, toPin])),
    );
    const boxes = placed.filter(({ shape }) => !shape.sockets).map(({ box }) => box);
    const overlapping = boxes.filter((a) =>
      boxes.some(
        (b) =>
          a !== b &&
          a.x < b.x + b.width &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height,
      ),
    );
    expect(overlapping).toEqual([]);
  });

  it.each(LANGUAGES)("is found first by its name in %s", (language) => {
    expect(searchComponents(entry.name[language])[0]).toBe(entry);
  });
});

describe("search", () => {
  it.each([
    ["poti", "knob"],
    ["Taster", "button"],
    ["DHT11", "dht11"],
    [" dht-11 ", "dht11"],
    ["74HC595", "shift-register"],
    ["Maeuseklavier", "dip-switch"],
    ["Wiederstand", "resistor"],
    ["resister", "resistor"],
    ["bredbord", "breadboard"],
    ["ultrasonik sensor", "ultrasonic"],
    ["red led", "led"],
    ["servo motor", "servo"],
  ])("finds %j as %s", (query, defId) => {
    expect(searchComponents(query)[0]?.id).toBe(defId);
  });

  it("lists all parts for an empty query, the common ones first", () => {
    const all = idsOf(searchComponents("  "));
    expect(all).toHaveLength(54);
    expect(all.slice(0, 4)).toEqual(["led", "resistor", "button", "knob"]);
  });

  it.each(["qqqqzzzz", "???", "x".repeat(10_000)])("finds nothing for nonsense %#", (query) => {
    expect(searchComponents(query)).toEqual([]);
  });
});
