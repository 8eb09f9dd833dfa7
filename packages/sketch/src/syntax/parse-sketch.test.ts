import { lastValue, show, showType } from "@uno/sketch/syntax/testing/outline";
import { parse } from "@uno/sketch/syntax/testing/parse";
import { describe, expect, it } from "vitest";

describe("expressions", () => {
  it.each([
    ["a + b * c - d", "((a + (b * c)) - d)"],
    ["a << 1 < b == c & d", "((((a << 1) < b) == c) & d)"],
    ["a or not b and c", "(a || ((! b) && c))"],
    ["a = b += c ? d : e ? 1 : 2", "(a = (b += (c ? d : (e ? 1 : 2))))"],
    ["-*p++", "(- (* (p++)))"],
    ["a.b[1]->c(2, 3)", "a.b[1]->c(2, 3)"],
    ["(byte)a + 1", "((<byte> a) + 1)"],
    ["(a) + 1", "(a + 1)"],
    ["a ?: b", "(a ? a : b)"],
    ['u8"a" "b"', '"ab"'],
    ["(int(a) + 1)", "(<int>(a) + 1)"],
    ["(int(*p) + 1)", "(<int>((* p)) + 1)"],
    ["(const char *)p", "(<pointer to const char> p)"],
    ["static_cast<long unsigned>(a)", "(<unsigned long> a)"],
    ['"a" "b\\x41\\101\\n"', '"abAA\\n"'],
    ['R"(a\\n")"', '"a\\\\n\\""'],
    ["0x1F + 0b11 + 017 + B0101 + 1e2 + .5f", "(((((31 + 3) + 15) + 5) + 100) + 0.5)"],
  ])("reads %s", (source, outline) => {
    expect(show(lastValue(`int x = ${source};`))).toBe(outline);
  });

  it("keeps a literal's suffixes, its bytes and the macro that it came from", () => {
    expect(lastValue("int x = 5ul;")).toMatchObject({ unsigned: true, longs: 1, radix: 10 });
    expect(lastValue('int x = "ä€";')).toMatchObject({ bytes: [0xc3, 0xa4, 0xe2, 0x82, 0xac] });
    expect(lastValue("\nint x = HIGH;")).toMatchObject({ macro: "HIGH", line: 2 });
  });
});

describe("declarations", () => {
  it.each([
    ["long int unsigned x;", "unsigned long"],
    ["const char *const x[2];", "array[2] of const pointer to const char"],
    ["int x[2][3];", "array[2] of array[3] of int"],
    [
      "void (*x[])(int, byte &b);",
      "array[] of pointer to function(int, reference to byte) giving void",
    ],
    ["int (&x)[3] = y;", "reference to array[3] of int"],
    ["int (x) = 1;", "int"],
    ["int a, *x;", "pointer to int"],
    ["constexpr int x = 1;", "const int"],
    ["String x();", "function() giving String"],
    ['String x(String("a"));', "String"],
    ["#include <Servo.h>\nServo::Side x;", "Servo::Side"],
    ["typedef struct P { int a; } P;\nstruct P x;", "P"],
  ])("reads %s", (source, type) => {
    const { declarations, errors } = parse(source);
    const last = declarations[declarations.length - 1];
    expect(errors).toEqual([]);
    expect("type" in last && showType(last.type)).toBe(type);
  });

  it("sees PROGMEM wherever it stands", () => {
    const source = "const PROGMEM byte a[] = {1}; const byte b[] PROGMEM = {1}; byte c;";
    expect(parse(source).declarations).toMatchObject([
      { inFlash: true },
      { inFlash: true },
      { inFlash: false },
    ]);
  });

  it.each([
    "void f() { char word[4]; word[0] = 1; } word after;",
    "class A { public: A(int x) : n(x), m{1} {} ~A(); virtual int f() const = 0; operator bool() { return n; } static int s; private: int n, m : 3; };",
    "class A { A(); int operator[](int i); }; A::A() {} int A::operator[](int i) { return i; } struct B : public A { void g() override {} };",
    "enum class Gear : byte { Park, Drive = 4, }; using Speed = int; Gear g = Gear::Park; union { int i; byte b[2]; } u;",
    "struct P { int x, y; }\nfirst, second; P p = {.x = 1, .y = 2}, q{1, 2}; P f() { return {1, 2}; }",
    "void f() { for (auto &x : xs) ; for (;;) break; for (int i = 0, j = 1; i < j; i++, j--) {} again: goto again; }",
    "void f() { switch (x) { case 1 ... 5: case 'a': { break; } default: ; } do x--; while (x); if (int n = g()) n++; }",
    "void f() { int *p = new int[3]; delete[] p; run([]() { x++; }); auto g = [](int a) -> long { return a; }; }",
    'static_assert(sizeof(int) == 2, "small"); void log(const char *format, ...); void g(int = 1, int[]);',
    "void f() { int a = 1,\nb = 2,\nc; x = a\n+ b; }",
  ])("accepts %s", (source) => {
    expect(parse(source).errors).toEqual([]);
  });
});

describe("text as tablets and web pages give it", () => {
  it.each([
    ["a BOM and CRLF", '\ufeffint a;\r\nint x = "Hi";\r\n', '"Hi"'],
    ["curly quotes", "int x = “Hi”;", '"Hi"'],
    ["German quotes", "int x = „Hi“;", '"Hi"'],
    ["one curly quote", 'int x = "Hi”;', '"Hi"'],
    ["odd spaces", "int\u00a0x\u2009=\u200b 1\u3000;", "1"],
    ["dashes", "int x = 3 – a— − 1；", "((3 - (a--)) - 1)"],
  ])("%s do no harm", (_name, source, outline) => {
    expect(show(lastValue(source))).toBe(outline);
  });

  it("leaves curly quotes inside a text alone", () => {
    expect(lastValue('int x = "“a”";')).toMatchObject({
      bytes: [0xe2, 0x80, 0x9c, 97, 0xe2, 0x80, 0x9d],
    });
  });
});
