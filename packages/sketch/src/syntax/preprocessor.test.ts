import { lastValue, show } from "@uno/sketch/syntax/testing/outline";
import { parse } from "@uno/sketch/syntax/testing/parse";
import { describe, expect, it } from "vitest";

describe("macros", () => {
  it.each([
    ["#define A 1 + 2", "A * 3", "(1 + (2 * 3))"],
    ["#define A (B)\n#define B 2", "A", "2"],
    ["#define A A + 1", "A", "(A + 1)"],
    ["#define A B\n#define B A", "A + B", "(A + B)"],
    ["#define F(a, b) a - b", "F(g(1, 2), F(3, 4))", "((g(1, 2) - 3) - 4)"],
    ["#define F(a) a", "F", "F"],
    ["#define F(a) a + G\n#define G(a) F(a)", "F(1)(2)", "((1 + 2) + G)"],
    [
      "#define S(a) #a\n#define T(a) S(a)\n#define N 4",
      'f(S(N  +  "q"), T(N))',
      'f("N + \\"q\\"", "4")',
    ],
    ["#define P(a, b) a##b", "P(pin, 3) + P(, 7) + P(1, 2)", "((pin3 + 7) + 12)"],
    ["#define V(f, ...) f(0, ##__VA_ARGS__)", "V(g) + V(h, 1, 2)", "(g(0) + h(0, 1, 2))"],
    ["#define V(rest...) f(rest)", "V(1, 2)", "f(1, 2)"],
    ["#define A 1 + \\\n  2 // three\n", "A + __LINE__", "((1 + 2) + 4)"],
    ["#define A 1\n#undef A", "A", "A"],
  ])("after %j, %s", (definitions, use, outline) => {
    expect(show(lastValue(`${definitions}\nint x = ${use};`))).toBe(outline);
  });
});

describe("conditionals", () => {
  it.each([
    ["#if N > 1 && defined(N) && !defined M", 1],
    ["#if M", 2],
    ["#if 0\n#if 1/0\n#else\n#endif\nit's not code\n#elif N == 2", 1],
    ["#ifndef N", 2],
    ["#if 1 || 1/0", 1],
    ["#if 60 * 1000 > 32767", 1],
  ])("%j", (opening, value) => {
    const source = `#define N 2\n${opening}\nint x = 1;\n#else\nint x = 2;\n#endif`;
    expect(show(lastValue(source))).toBe(`${value}`);
  });
});

describe("headers", () => {
  it("are parsed once, and have no lines of the sketch", () => {
    const [first, second] = [1, 2].map(
      () => parse('#include "Servo.h"\n#include <Servo.h>').headers,
    );
    expect(first.map(({ name }) => name)).toEqual(["Arduino.h", "Servo.h"]);
    expect(second[1]).toBe(first[1]);
    expect(first[1].declarations[0].line).toBe(0);
  });

  it("keep nothing of the sketch before", () => {
    parse("#undef HIGH\n#define LOW 7\ntypedef int a;");
    expect(show(lastValue("int x = (a) + HIGH + LOW;"))).toBe("((a + 1) + 0)");
  });
});
