import { parse } from "@uno/sketch/syntax/testing/parse";
import { describe, expect, it } from "vitest";

const found = (source: string) => parse(source).errors.map(({ line, code }) => `${line} ${code}`);

/** Each `»code` marks its line as the one place with that error. */
function expectMarked(marked: string): void {
  const wanted = marked
    .split("\n")
    .flatMap((text, index) => (text.includes("»") ? [`${index + 1} ${text.split("»")[1]}`] : []));
  expect(found(marked.replace(/».*/g, ""))).toEqual(wanted);
}

const inLoop = (lines: string) =>
  `int x, y;\nvoid loop() {\n${lines.replace(/^/gm, "  ")}\n  delay(1);\n}`;

describe("a mistake in a function is reported once, on its line", () => {
  it.each([
    "delay(5) »missingSemicolon\n\n// note",
    "x = y »missingSemicolon\n++y;",
    "x++ »missingSemicolon\ny++ »missingSemicolon",
    "delay(5): »wrongSymbol",
    "delay(5). »wrongSymbol",
    "delay(5; »missingClosing",
    "delay(5)); »extraClosing",
    "delay(5;) »semicolonInBrackets",
    "delay 5; »callWithoutBrackets",
    "delay(5s); »numberWithUnit",
    "digital Write(1, 1); »spaceInName",
    "Serial println(1); »missingSymbol",
    "Serial,println(1); »wrongSymbol",
    "void delay(100); »valueAsParameter",
    "delay(5]; »wrongSymbol",
    "tone(8 440); »missingComma",
    "tone(8; 440); »wrongSymbol",
    "tone(8, ); »missingValue",
    'print("x is" x); »missingComma',
    "print(Hello world); »missingComma",
    'print("Hello); »unclosedQuote',
    'x = min(1, "a); »unclosedQuote',
    "x = min(1); »macroArgumentCount",
    "x = 2 × 3; »wrongSymbol",
    "x = 2 y; »missingOperator",
    "x = ; »missingValue",
    "x = 09; »leadingZero",
    "x = ''; »emptyCharacter",
    "x + = 1; »wrongSymbol",
    "delay(int 5); »typeInsteadOfValue",
    "if x > 1 { »conditionWithoutBrackets\n  y++;\n} else {\n}",
    "if (x > 1 { »missingClosing\n  y++;\n} else {\n}",
    "if (x > 1) && (y > 1) { »conditionEndsEarly\n}",
    "if (x > 1 && < 5) { »halfComparison\n}",
    "if (x =< 1) { »wrongSymbol\n}",
    "if (x <> 1) { »wrongSymbol\n}",
    "if (x === 1) { »wrongSymbol\n}",
    "if (x AND y) { »wrongSymbol\n}",
    "if (x): »wrongSymbol\n  y++;",
    "if () { »emptyCondition\n}",
    "If (x) »misspeltKeyword\n{\n}\nelse\n{\n}",
    "if (x) {\n} Else { »misspeltKeyword\n}",
    "if (x) {\n} elif (y) { »misspeltKeyword\n}",
    "if (x) {\n} else (y > 1) { »elseWithCondition\n}",
    "if (x) {\n} else {\n} else { »secondElse\n}",
    "if (x); »semicolonCutsOffElse\n{\n}\nelse\n{\n}",
    "if (x) {\n}; »semicolonBeforeElse\nelse {\n}",
    "if (x) »ifNeedsBraces\n  x++;\n  y++;\nelse\n  y--;",
    "if (x) {\n  y++; »missingClosingBrace\nelse {\n}",
    "if (x) { y++; else { »missingBraceBeforeElse\n}",
    "else { »elseWithoutIf\n}",
    "whlie (x) { »misspeltKeyword\n}",
    "retrun x; »misspeltKeyword",
    "for (int i = 0, i < 3, i++) { »forWithCommas\n}",
    "for (int i = 0; i < 3) { »forNeedsThreeParts\n}",
    "for (Int i = 0; i < 3; i++) { »misspeltKeyword\n}",
    "do {\n} »doWithoutWhile",
    "switch (x) {\n  case 1; »wrongSymbol\n    break;\n  case 2, 3: »caseWithCommas\n    break;\n}",
    "switch (x) {\n  case 1 »missingSymbol\n    break;\n}",
    "string s; »misspeltKeyword",
    "unsigned Long t; »misspeltKeyword",
    "int z == 1; »wrongSymbol",
    "turn the light on »looksLikeNote",
    "/ turn on »looksLikeNote",
    "a note */ »strayCommentEnd",
    "void flash() { »functionInFunction\n}",
    "if (x) {\n  y++; »missingClosingBrace",
    "for (;;) {\n  if (x) {\n    y++; »missingClosingBrace\n  y--;\n}",
    "if (x) »missingOpeningBrace\n  y++;\n}",
    "if (x) {\n} else »missingOpeningBrace\n  y++;\n}",
    "if (x) {\n}\n} »closesTooEarly",
    "if (x) {{ »unexpectedToken\n  y++;\n}",
    'asm("nop"); »unsupportedFeature',
    "run([&]() { x++; }); »unsupportedFeature",
  ])("%j", (lines) => expectMarked(inLoop(lines)));
});

describe("a mistake outside functions is reported once, on its line", () => {
  it.each([
    "int a = 1 »missingSemicolon\n\nvoid setup() {}",
    "int a = 1, »wrongSymbol\nint b = 2;",
    "struct P {\n  int x;\n} »missingSemicolon\nvoid setup() {}",
    "struct P »missingOpeningBrace\n  int x;\n};",
    "int a[] = {1, 2 »missingComma\n  3};",
    "int a[] = {1, 2; »missingClosing\nvoid setup() {}",
    "int a[] = 1, 2; »listWithoutBraces",
    "int a[] = [1, 2]; »wrongSymbol",
    "int[] a = {1}; »bracketsBeforeName",
    "float a = 1,5; »decimalComma",
    "int my led = 1; »spaceInName\nvoid f() { g(my led); }",
    "int my-led = 1; »dashInName",
    "int 2nd = 1; »nameStartsWithDigit\nvoid f() { g(2nd); }",
    "int long = 1; »missingName",
    "int case = 1; »keywordAsName\nvoid f() { g(case); }",
    "int tür; »foreignLetter\nvoid f() { tür++; }",
    "#define LED 1\nint LED = 2; »nameIsMacro",
    "const a = 1; »variableWithoutType",
    "int a;\na = 1; »outsideFunction",
    "delay(5); »outsideFunction",
    "setup() { »functionWithoutType\n}",
    "void setup { »functionWithoutBrackets\n}",
    "void setup(); »symbolBeforeBody\n{\n}",
    "void setup() {\n}\nvoid loop() »missingOpeningBrace\n  delay(1);\n}",
    "void blink(int a, b) { »parameterWithoutType\n}",
    "void setup() {\n  delay(1); »missingClosingBrace\n\nvoid loop() {\n}",
    "void loop() {\n  delay(1);\n}\n} »extraClosingBrace",
    "void loop() {\n} »closesTooEarly\n  delay(1);\n}",
    "void f() {\n  /* off »unclosedComment\n  delay(1);\n}\n/* on */\nvoid g() {\n}",
    "Servo arm; »missingInclude",
    "Robot r; »unknownType",
    "#include <Servo.h>\nvoid f() { Servo.attach(9); } »typeUsedAsObject",
    "#include <servo.h> »misspeltLibrary",
    "#include Servo.h »badInclude",
    "#include <WiFi.h> »unsupportedLibrary\nWiFiClient c;",
    "include <Servo.h> »misspeltKeyword",
    "#Define A 1 »misspeltKeyword",
    "# my sketch »looksLikeNote",
    "#define A = 1 »defineWithEquals\nint a = A;\nint b = A;",
    "#define A 1; »defineWithSemicolon\nvoid f() { delay(A); }",
    "#define A 1; »defineWithSemicolon\nvoid f() { x = A * 2; }",
    "#ifdef A »missingEndif",
    "#endif »directiveWithoutIf",
    "#if 1 + »badDirective\n#endif",
    "template <class T> T f(T t); »unsupportedFeature",
    "ISR(TIMER1_OVF_vect) {} »unsupportedFeature",
    "std::vector<int> v; »unsupportedFeature",
  ])("%j", expectMarked);
});

it("lists separate mistakes in order", () => {
  expectMarked(
    inLoop("delay(1) »missingSemicolon\nif (x => 1) { »wrongSymbol\n}\ntone(1 2); »missingComma"),
  );
});
