import { colourLines } from "@uno/sketch/syntax/colouring";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createColourer } from "@/features/code/colourer";

const PIECES = [
  "\n",
  "\n",
  "\n",
  "/*",
  "*/",
  "//",
  '"',
  "\\",
  'R"(',
  ')"',
  "#include ",
  "int ",
  "f(",
  "1",
];

test("whatever is typed where, the colours are those of reading the sketch from its start", () => {
  const piece = fc.constantFrom(...PIECES);
  const edits = fc.array(fc.tuple(fc.nat(), piece), { size: "+1" });
  fc.assert(
    fc.property(edits, fc.integer({ min: 1, max: 12 }), (typed, first) => {
      const colour = createColourer();
      let text = "int a;\n".repeat(12);
      for (const [place, added] of typed) {
        const at = place % (text.length + 1);
        text = text.slice(0, at) + added + text.slice(at);
        expect(colour(text, first, first + 4)).toEqual(colourLines(text, first, first + 4));
      }
    }),
    { seed: 1 },
  );
});
