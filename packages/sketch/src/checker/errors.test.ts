import { compile } from "@uno/sketch/compile";
import { environment, errorsOf, sketchOf } from "@uno/sketch/testing/desk";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

const PET = "struct Pet { int age; char name[8]; } pet;";
const LED = "struct Led { const int pin; };";
const MODES = "enum Mode { Off, On } mode, modes[2], *link;";
const SHARED = "struct P { int x; void f() {} }; volatile P point; volatile int n, list[2], *link;";
const HEIR = "struct A { A(int) {} }; struct B : A { using A::A; };";
const WRITE = "size_t write(uint8_t) { return 1; }";

/** The code, what goes into `setup()` on line 2, and what goes above it on line 1. */
const REFUSED: [string, string, string?][] = [
  ["unknownVariable", "dice = 4;"],
  ["misspeltName", "int speed; sped = 1;"],
  ["misspeltFunction", "dealy(5);"],
  ["misspeltFunction", 'Serial.printn("a");'],
  ["unknownFunction", "sleepDeeply();"],
  ["unknownFunction", "unwritten();"],
  ["unsupportedMember", "Serial.swap();"],
  ["unsupportedFeature", "PORTB = 1;"],
  ["onlyOneSerial", "Serial1.print(1);"],
  ["outOfScope", "{ int inner; } inner = 1;"],
  ["declaredTwice", "int a; long a;"],
  ["declaredTwice", "for (int i = 0; i < 3; i++) { int i; }"],
  ["nameTaken", "int PIN1;"],
  ["neverDefined", "later();", "void later();"],
  ["tooFewArguments", "delay();"],
  ["tooManyArguments", "delay(1, 5);"],
  ["noMatchingCall", 'int n; Serial.print("n = ", n);'],
  ["functionNotCalled", "Serial.print(next);", "int next() { return 1; }"],
  ["noMatchingCall", `String text; text.replace('a', "b");`],
  ["wrongOperands", "String text; if (text == true) {}"],
  ["ambiguousCall", "f(1.5);", "void f(int) {} void f(long) {}"],
  ["notAFunction", "int delay = 5; delay(delay);"],
  ["noResult", "int n = delay(1);"],
  ["breakOutsideLoop", "break;"],
  ["caseTwice", "switch (1) { case 1: case 2 - 1: ; }"],
  ["caseNotConstant", "int n; switch (n) { case n: ; }"],
  ["switchNotWhole", 'switch (String("a")) {}'],
  ["unknownLabel", "goto end;"],
  ["wrongType", "long n; int *p = &n;"],
  ["wrongType", "int n = Gear::Park;", "enum class Gear { Park };"],
  ["textAsNumber", 'float f = "5";'],
  ["numberAsText", "String text = 5;"],
  ["stringAsChars", "String text; atoi(text);"],
  ["addingTexts", 'Serial.print("a" + "b");'],
  ["wrongOperands", 'String text; if ("a" == text) {}'],
  ["floatRemainder", "float f; f %= 2;"],
  ["assigningConstant", "const int n = 1; n++;"],
  ["notAssignable", "digitalRead(2) = 1;"],
  ["assigningArray", 'char text[4]; text = "abc";'],
  ["countingEnum", "Mode mode; mode++;", "enum Mode { A };"],
  ["tooManyValues", "int list[2] = {1, 2, 3};"],
  ["notAnArray", "delay[5];"],
  ["indexNotWhole", "int list[2]; list[0.5] = 1;"],
  ["referenceNeedsVariable", "f(5);", "void f(int &) {}"],
  ["methodNotCalled", "String text; if (text.length > 1) {}"],
  ["privateMember", "Box box; box.size = 1;", "class Box { int size; };"],
  ["privateMember", "B b; b.size = 1;", "struct A { int size; }; class B : A {};"],
  ["unknownMember", "Box box; box.colour = 1;", "struct Box { int size; };"],
  ["abstractClass", "Shape shape;", "struct Shape { virtual int area() = 0; };"],
  ["hiddenMethod", "B b; b.f(1);", "struct A { void f(int) {} }; struct B : A { void f() {} };"],
  ["hiddenMethod", 'Log log; log.write("ab", 2);', `struct Log : Print { ${WRITE} };`],
  ["constNotTaken", "const char *text; f(text);", "void f(char *) {} void f(byte *) {}"],
  ["unclearZero", "f(0);", "void f(byte) {} void f(char *) {}"],
  ["unclearZero", "String text; text = NULL;"],
  ["wrongType", "String text; int list[2]; text = list;"],
  ["wrongType", "String text; int n; text = &n;"],
  ["wrongType", "bool list[2]; strlen(list);"],
  ["wrongType", "A a = 1.5;", "struct A { A(int) {} A(long) {} };"],
  ["wrongType", "Mode mode; mode = !mode;", "enum Mode { A, B };"],
  ["numberAsText", "f(true);", "void f(String) {}"],
  ["addingTexts", 'String text; F("a") + text;'],
  ["textInList", 'pet = {3, "Rex"};', PET],
  ["textInList", 'feed({3, "Rex"});', `${PET} void feed(Pet) {}`],
  ["textInList", 'new Pet{3, "Rex"};', PET],
  ["textAsNumber", 'pet = {"3"};', PET],
  ["textAfterFieldName", 'Pet dog = {.age = 3, .name = "Rex"};', PET],
  ["assigningArray", "Pet dog = {3, pet.name};", PET],
  ["textsInCharArray", 'char keys[] = {"a", "b"};'],
  ["defaultNotLast", "struct A { void f(int a = 1, int b) {} };"],
  ["fieldWithBrackets", 'struct A { String text("a"); };'],
  ["constructorWithType", "struct Led { void Led(int) {} };"],
  ["overridesNothing", "struct B : A { void f() override {} };", "struct A { void f() {} };"],
  ["overrideResultDiffers", "struct Log : Print { void write(uint8_t) {} };"],
  ["privateBase", "B b; A *a = &b;", "struct A {}; class B : A {};"],
  ["privateBase", "B b; A &a = b;", "struct A {}; class B : A {};"],
  ["assigningConstant", "Led a = {1}, b = {2}; a = b;", "struct Led { const int pin; };"],
  ["wrongType", "switch (Gear::Park) { case 0: ; }", "enum class Gear { Park };"],
  ["wrongType", "switch (0) { case Gear::Park: ; }", "enum class Gear { Park };"],
  ["noResult", "millis() ? delay(1) : 0;"],
  ["unexpectedToken", "const const int n = 1;"],
  ["addingTexts", 'Serial.print(F("n = ") + 1);'],
  ["assigningConstant", "const int n = 1; f(n);", "void f(int &) {}"],
  ["referenceDropsConst", "const int list[] = {1}; for (int &n : list) {}"],
  ["arrayTooBig", "long list[20000];"],
  ["constantFieldUnset", "Led led;", LED],
  ["constantFieldUnset", "static Led leds[2];", LED],
  ["constantFieldUnset", "Led led = Led();", LED],
  ["constantFieldUnset", "new Led;", LED],
  ["constantFieldUnset", "new Led[2];", LED],
  ["constantFieldUnset", "struct Lamp : Led {} lamp{};", LED],
  ["constantFieldUnset", "struct Lamp { Led led; Lamp() {} };", LED],
  ["constantFieldUnset", "A a;", "struct A { char *const text; A() = default; };"],
  ["constantFieldUnset", "A a{};", "class A { const int pins[2]; };"],
  ["constantFieldUnset", "A a;", "struct P { int x; }; struct A { const P p; };"],
  ["pointerWithEnum", "if (link == Off) {}", MODES],
  ["pointerWithEnum", "if (On < modes) {}", MODES],
  ["pointerWithEnum", 'if (mode != "On") {}', MODES],
  ["pointerWithEnum", "if (mode == nullptr) {}", MODES],
  ["pointerWithEnum", "int *p; if (p == Gear::Park) {}", "enum class Gear { Park };"],
  ["wrongOperands", "int *p; p + Gear::Park;", "enum class Gear { Park };"],
  ["functionNotCalled", "if (millis == On) {}", MODES],
  ["referenceDropsVolatile", "int &r = n;", SHARED],
  ["referenceDropsVolatile", "f(point.x);", `${SHARED} void f(const int &) {}`],
  ["referenceDropsVolatile", "for (int &r : list) {}", SHARED],
  ["referenceDropsVolatile", "int &r = link[1];", SHARED],
  ["referenceDropsVolatile", "auto &r = n; int &s = r;", SHARED],
  ["referenceDropsVolatile", "int k; int &r = millis() ? k : n;", SHARED],
  ["referenceDropsVolatile", "A a; int &r = a.n;", "typedef volatile int V; struct A { V n; };"],
  ["referenceNeedsVariable", "int *&r = link;", SHARED],
  ["copyingVolatile", "P copy = point;", SHARED],
  ["copyingVolatile", "P copy; copy = point;", SHARED],
  ["copyingVolatile", "f(point);", `${SHARED} void f(P) {}`],
  ["volatileNotTaken", "Serial.print(text);", "volatile char text[4];"],
  ["autoTypesDiffer", "auto a = 1, b = 2.0;"],
  ["autoTypesDiffer", "static auto a(1), b(2), c(3L);"],
  ["autoTypesDiffer", "constexpr auto a = 1.0f, b = 2.0;"],
  ["autoTypesDiffer", "for (auto i = 0, end = sizeof(long); i < end; i++) {}"],
  ["autoTypesDiffer", "int n; auto *a = &n, b = &n;"],
  ["autoTypesDiffer", "long n; auto a = 1, &b = n;"],
  ["autoNeedsPointer", "auto *a = 1;"],
  ["notABase", "A a; a.B::f();", "struct A { void f() {} }; struct B : A {};"],
  ["unknownMember", "B b; b.A::f();", "struct A {}; struct B : A { void f() {} };"],
  ["privateBase", "B b; b.A::f();", "struct A { void f() {} }; class B : A {};"],
  ["notABase", "struct C { using A::A; };", HEIR],
  ["noConstructor", "struct C : B { using A::A; } c(1);", HEIR],
  ["tooFewArguments", "B b;", HEIR],
  ["wrongType", "A a(1); B b = a;", HEIR],
  ["wrongType", "B b = 1;", "struct A { explicit A(int) {} }; struct B : A { using A::A; };"],
  ["privateMember", "B b(1);", "class A { protected: A(int) {} }; struct B : A { using A::A; };"],
  ["tooFewArguments", "struct C : A { using A::A; A other; } c(1);", HEIR],
];

/** avr-gcc takes these, some only with -fpermissive. */
const ALLOWED: [string, string?][] = [
  ["Mode mode = 1; mode = mode + 1;", "enum Mode { A, B };"],
  ['char *text = "a"; byte *bytes = text; int place = text; char letter = "a";'],
  ['byte list[] = {300, 2.5}; char cut[2] = "long";'],
  ["f();", "void f() { return 5; } int g() { return; }"],
  ["byte bytes[2]; String text = bytes; f(0);", "String f(String) { return 0; }"],
  ['Log log; log.write("ab", 2);', `struct Log : Print { using Print::write; ${WRITE} };`],
  ["B b; b.f(1); b.f();", "struct A { void f(int) {} }; struct B : A { void f() {} using A::f; };"],
  [
    "const int none = 0; f(none); f(A); f(byte(0));",
    "enum { A }; void f(byte) {} void f(char *) {}",
  ],
  [`Pet pets[] = {{3, "Rex"}}; pet = Pet{3, "Rex"}; pet = {3, {'R'}};`, PET],
  ["struct B : A { B *f() override { return this; } };", "struct A { virtual A *f() = 0; };"],
  ["f();", "void f(int a, int b = 1); void f(int a = 1, int b) {}"],
  ["const int list[] = {1}; for (auto &n : list) {}"],
  ["struct C : A { using A::A; A other; };", HEIR],
  ["struct C : B { using A::A; };", HEIR],
  ["B b(1);", "struct A { A(int) {} }; class B : A { using A::A; };"],
  ["B b(1);", "namespace N { struct A { A(int) {} }; } struct B : N::A { using N::A::A; };"],
  ['Name name("Rex"); name += 1;', "struct Name : String { using String::String; };"],
  ["Led a{}, b = {1}, c = Led{}, list[3] = {{1}}, none[2] = {}; new Led[2]{};", LED],
  ["struct Lamp { int n; Led led; } a = {1}, b = {};", LED],
  ["struct Lamp { Led led; Lamp() : led{} {} } lamp;", LED],
  ["A a;", "struct A { const int pin; A() {} };"],
  ["A a(1);", "struct A { const int pin; A() = default; A(int pin) : pin(pin) {} };"],
  ["A a = {1}, b{};", "struct A { const int pin; A() = default; };"],
  ["A a;", "struct A { const int pin = 1; const char *text; const String name; };"],
  ["A a;", "struct P { int x = 1; }; struct A { const P p; };"],
  ["B b(1);", "struct A { A(int) {} }; struct B : A { using A::A; B() = default; const int n; };"],
  ["if (*link == On || modes[0] == On || link + On == modes || mode == NULL) {}", MODES],
  ["if (link == 1 || link == +On || link == (int)mode || link == true) {}", MODES],
  ["if (link == On) {}", `${MODES}\nbool operator==(Mode *, Mode) { return true; }`],
  [
    "volatile int &r = n; const volatile int &s = n; decltype(n) &t = n; for (auto &e : list) {}",
    SHARED,
  ],
  [
    "f(+n); f((int)n); f(int{n}); f(n + 1); f(n++); f((int &)n);",
    `${SHARED} void f(const int &) {}`,
  ],
  ["const long &wide = n; auto copy = n; int &r = copy;", SHARED],
  ["int *p = &n; void *any = link; f(list); memset(list, 0, 4);", `${SHARED} void f(int *) {}`],
  ["P copy = (P &)point; point = copy; point = {1}; point.f();", SHARED],
  ["A a, b = a; b = a;", "struct A { volatile int n; };"],
  ["volatile A a; A b = a;", "struct A { A() {} A(const A &) {} A(const volatile A &) {} };"],
  ["auto a = 1, &b = a, *c = &a, **d = &c; auto e = 2.0;"],
  ["const int n = 1; volatile int v; auto a = n, b = v, c = 2; const auto d = 1, &e = n, *f = &a;"],
  ['auto a = "a", b = "long"; auto c = setup, d = loop; auto e = sqrt(2), f = 1.0;'],
  ["constexpr auto a = 1, *b = &n;", "const int n = 1;"],
  ["auto a = sqrtf(2), b = 1.0f; auto c = roundf(1.5), d = 1L;"],
  ["f(1, 2);", "void f(volatile int, const int); void f(int a, int b) { int &r = a; b++; }"],
  ["int n; volatile auto *p = &n; auto q = new volatile int; volatile int *&r = p, *&s = q;"],
  ["Led Led; Led.pin = 1;", "struct Led { int pin; };"],
  ["long n = map(1, 2, 3, 4, 5);", "long map(long a, long, long, long, long) { return a; }"],
];

const firstOf = (code: string) => errorsOf(code).map(({ code, line }) => `${line} ${code}`);

test.each(REFUSED)("%s: %s", (code, body, top) => {
  expect(firstOf(sketchOf(body, top))).toEqual([`2 ${code}`]);
});

test.each(ALLOWED)("allows %s", (body, top) => {
  expect(errorsOf(sketchOf(body, top))).toEqual([]);
});

describe("the order of a sketch, as the IDE's prototypes leave it", () => {
  test("a function may come after its use, but not one with a default argument", () => {
    expect(firstOf(`${sketchOf("f(1);")}\nvoid f(int) {}`)).toEqual([]);
    expect(firstOf(`${sketchOf("f(1);")}\nvoid f(int n = 1) {}`)).toEqual(["2 declaredLater"]);
  });

  test("a parameter's type must come before the first function", () => {
    const late = `${sketchOf("")}\nstruct Point {};\nvoid draw(Point) {}`;
    expect(firstOf(late)).toEqual(["6 typeDeclaredLater"]);
  });

  test("setup and loop must both be there", () => {
    expect(firstOf("void setup() {}")).toEqual(["1 missingMain"]);
    expect(firstOf("void setup() {}\nvoid Loop() {}")).toEqual(["2 misnamedMain"]);
  });
});

test("a sketch may begin with a comparison", () => {
  expect(firstOf(sketchOf("if (y < 0) x++;", "int x, y;"))).toEqual([]);
});

test("one mistake gives one error", () => {
  expect(
    firstOf(sketchOf("int n = missing;\nn++;\nmissing++;\nint list[] = {n, none};\nlist[0] = n;")),
  ).toEqual(["2 unknownVariable", "5 unknownVariable"]);
});

test("globals must fit into RAM, but an unused array takes none", () => {
  expect(firstOf(sketchOf("big[0] = 1;", "int big[1100];"))).toEqual(["1 ramFull"]);
  expect(firstOf(sketchOf("", "int big[1100];"))).toEqual([]);
});

test("pin calls name their pin where it never changes", () => {
  const body = "digitalRead(2); digitalRead(steady + 1); digitalRead(moving); moving++;";
  const { pinCalls } = compile(sketchOf(body, "int steady = 4, moving = 7;"), environment);
  expect(pinCalls.map(({ pin }) => pin)).toEqual([2, 5, null]);
});

test("any mix of values and operators compiles or is refused", () => {
  const top = `struct Box { int n; String text; void f() {} } box, *link; enum Mode { A } mode;
    int list[2], n; long long wide; float f; String text; void act() {}`;
  const values = 'box link mode A list n wide f text act act() box.n box.f Serial 0 1.5 "a" Box';
  const operators = "+ - % << < == && = += , ?n:";
  const { expression } = fc.letrec<{ expression: string }>((tie) => ({
    expression: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(...values.split(" ")),
      fc
        .tuple(tie("expression"), fc.constantFrom(...operators.split(" ")), tie("expression"))
        .map((parts) => `(${parts.join(" ")})`),
      fc
        .tuple(
          fc.constantFrom(..."* & - ! ++ (int) (String) sizeof show".split(" ")),
          tie("expression"),
        )
        .map(([operator, operand]) => `${operator}(${operand})`),
      fc
        .tuple(tie("expression"), tie("expression"))
        .map(([array, index]) => `(${array})[${index}]`),
    ),
  }));
  const compilesOrIsRefused = fc.property(expression, (text) => {
    const { errors, program } = compile(sketchOf(`${text};`, top), environment);
    expect(errors.length > 0).toBe(program === null);
  });
  fc.assert(compilesOrIsRefused, { seed: 1, numRuns: 1000 });
});
