import { colourLines } from "@uno/sketch/syntax/colouring";
import { tidySource } from "@uno/sketch/syntax/lexer";
import { lastValue, show } from "@uno/sketch/syntax/testing/outline";
import { parse } from "@uno/sketch/syntax/testing/parse";
import { KEYWORDS } from "@uno/sketch/syntax/token";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const SEEDED = { seed: 328, numRuns: 1500 };
const PIECES = [
  ...KEYWORDS,
  ..."( ) { } [ ] ; , . : :: ? = == + ++ * & && < > -> ... # ## \\ / /* */ // ' \" “ 1 0x 1.5 a b A String HIGH min".split(
    " ",
  ),
  ...[
    "\n",
    "\n",
    "\n#define A",
    "\n#define A(",
    "\n#if",
    "\n#else",
    "\n#endif",
    "\n#include",
    "void f() {",
    "class C {",
  ],
];
const soup = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 40, size: "max" })
  .map((pieces) => pieces.join(" "));
const anyText = fc.oneof(
  soup,
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme-ascii" }),
);

describe("any text", () => {
  it("gives a tree or errors on lines that exist", () => {
    fc.assert(
      fc.property(anyText, (source) => {
        const lineCount = tidySource(source).split("\n").length;
        return parse(source).errors.every(({ line }) => line >= 1 && line <= lineCount);
      }),
      SEEDED,
    );
  });

  it("is coloured without losing a character, also through a window", () => {
    const textOf = (lines: ReturnType<typeof colourLines>) =>
      lines.map((spans) => spans.map(({ text }) => text).join(""));
    fc.assert(
      fc.property(anyText, (source) => {
        expect(textOf(colourLines(source))).toEqual(source.split("\n"));
        expect(colourLines(source, 2, 3)).toEqual(colourLines(source).slice(1, 3));
      }),
      SEEDED,
    );
  });
});

it("reads back any expression that is written with all its brackets", () => {
  const { expression } = fc.letrec<{ expression: string }>((tie) => ({
    expression: fc.oneof(
      { maxDepth: 5 },
      fc.constantFrom("a", "b", "1", "2.5"),
      fc
        .tuple(
          tie("expression"),
          fc.constantFrom(..."+ - * / % << < == & ^ | && || = +=".split(" ")),
          tie("expression"),
        )
        .map((parts) => `(${parts.join(" ")})`),
      fc
        .tuple(fc.constantFrom(..."-!~*&"), tie("expression"))
        .map((parts) => `(${parts.join(" ")})`),
      fc
        .tuple(tie("expression"), tie("expression"))
        .map(([test, value]) => `(${test} ? f(${value}) : 0)`),
    ),
  }));
  fc.assert(
    fc.property(expression, (source) => show(lastValue(`int x = ${source};`)) === source),
    SEEDED,
  );
});

describe("input past a limit is refused", () => {
  const many = (piece: string) => piece.repeat(Math.floor(150_000 / piece.length));
  const doubling = Array.from(
    { length: 40 },
    (_, level) => `#define M${level + 1} M${level} M${level}\n`,
  ).join("");

  it.each([
    ["sketchTooLong", " ".repeat(200_001)],
    ["nestedTooDeep", `int x = ${many("(")}`],
    ["nestedTooDeep", `int x = ${many("- ")}1;`],
    ["nestedTooDeep", `int x = ${many("(int)")}1;`],
    ["nestedTooDeep", `int x = ${many("a = ")}1;`],
    ["nestedTooDeep", `int x = ${many("a ? b : ")}1;`],
    ["nestedTooDeep", `int x[] = ${many("{")}`],
    ["nestedTooDeep", `int ${many("*")}x;`],
    ["nestedTooDeep", `int x${many("[1]")};`],
    ["nestedTooDeep", `void f() ${many("{")}`],
    ["nestedTooDeep", `void f() { ${many("if (a) ")}; }`],
    ["nestedTooDeep", `void f(${many("void (*g)(")}`],
    ["nestedTooDeep", many("struct { ")],
    ["nestedTooDeep", many("#if 1\n")],
    ["nestedTooDeep", `#define F(a) a\nint x = ${"F(".repeat(300)}1${")".repeat(300)};`],
    ["chainTooLong", `int x = ${many("1 + ")}1;`],
    ["chainTooLong", `int x = a${many(".b")};`],
    ["chainTooLong", `void f() { ${many("if (a) ; else ")}; }`],
    ["macrosTooBig", `${doubling}int x = M40;`],
    [
      "macrosTooBig",
      `#define D(a) a##a\n#define E(a) D(a)\nint x = ${"E(".repeat(40)}y${")".repeat(40)};`,
    ],
    ["hugeNumber", `int x = ${many("9")};`],
  ])("%s, case %#", (code, source) => {
    expect(parse(source).errors.map((error) => error.code)).toEqual([code]);
  });

  it("lists only the first of very many errors", () => {
    expect(parse(`void f() {\n${many("a(1 2);\n")}}`).errors.length).toBeLessThanOrEqual(21);
  });
});
