import { LANGUAGES } from "@uno/content/language";
import { explain } from "@uno/content/messages/explain";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { describe, expect, it } from "vitest";

/** `top --- body` goes above and inside loop(). Each `»code` marks a line that must get that warning. */
function expectWarnings(marked: string): void {
  const [body, top = ""] = marked.split(" --- ").reverse();
  const setup = top.includes("void setup")
    ? ""
    : "void setup() { Serial.begin(9600); pinMode(13, OUTPUT); }";
  const sketch = `int x, y;\n${top}\n${setup}\nvoid loop() {\n${body.replace(/^/gm, "  ")}\n}`;
  const wanted = sketch
    .split("\n")
    .flatMap((text, index) => (text.includes("»") ? [`${index + 1} ${text.split("»")[1]}`] : []));

  const { errors, warnings } = checkSketch(sketch.replace(/».*/g, ""));
  expect(errors).toEqual([]);
  expect(warnings.map(({ line, code }) => `${line} ${code}`)).toEqual(wanted);
  for (const warning of warnings) {
    for (const language of LANGUAGES) {
      const { message, hint } = explain(warning, language);
      expect(hint).not.toBe("");
      expect(message + hint).not.toContain("{{");
    }
  }
}

describe("a trap gets one warning", () => {
  it.each([
    "if (x = HIGH) y++; »assignmentInCondition",
    "while (x = y) y--; »assignmentInCondition",
    "if ((x = 1) && (y == 2)) y++; »assignmentInCondition",
    "if (digitalRead(2) == LOW && (y = 0)) y++; »assignmentInCondition",
    "if (x == 1, y == 2) y++; »commaInCondition",
    "if (1 <= x <= 9) y++; »chainedComparison",
    "if (x == y == 3) y++; »chainedComparison",
    "if (x == 1 || 2) y++; »orWithoutComparison",
    "if (x & 1 == 0) y++; »comparisonBindsFirst",
    'char s[4] = "on"; --- if (s == "on") y++; »textsComparedByPlace',
    'char c = Serial.read();\nif (c == "a") y++; »textForCharacter',
    "for (byte b = 0; b < 256; b++) y++; »loopNeverEnds",
    "for (unsigned int u = 9; u >= 0; u--) y++; »loopNeverEnds",
    "for (int i = 0; i < 50000; i++) y++; »loopNeverEnds",
    "byte b; --- b++;\nif (b > 300) y++; »neverTrue",
    "if (digitalRead(A0) > 500) y++; »readingNeverThere",
    "for (int i = 255; i >= 0; i++) y++; »countsAwayFromEnd",
    "for (int i = 0; i > 9; i++) y++; »loopNeverRuns",
    "x == 0; »comparisonAsStatement",
    "x + 1; »resultUnused",
    "map(x, 0, 1023, 0, 255); »resultUnused",
    "for (int i = 0; i < 9; i + 2) y++; »resultUnused",
    "x = x++; »updateUndone",
    "x =+ 1; »signAfterEquals",
    "float f; --- f = 2,5; »decimalComma",
    "void wink() {} --- wink; »functionNotCalled",
    "bool isOn() { return x; } --- if (isOn) y++; »functionNotCalled",
    "void wink() {} --- void wink(); »declaredNotCalled",
    "if (x); »semicolonEndsBlock\ny++;",
    "while (x < 9); »semicolonEndsBlock\n{\n  x++;\n}",
    "for (x = 0; x < 9; x++); »semicolonEndsBlock\n  y++;",
    "if (x) y++;\nelse; »semicolonEndsBlock\n{\n  y--;\n}",
    "if (x)\n  y++;\n  x++; »looksInsideBlock",
    "switch (x) {\n  case 1:\n    y = 5; »missingBreak\n  case 2:\n    y = 6;\n}",
    "int sign(int n) { »missingReturn\n  if (n > 0) return 1;\n  else if (n < 0) return -1;\n} --- x = sign(y);",
    "int wait = 60000; »tooBigForType\n --- delay(wait);",
    "byte levels[] = {100, 300}; »tooBigForType\n --- x = levels[y];",
    "void rest(int ms) { delay(ms); } --- rest(40000); »tooBigForType",
    "delayMicroseconds(100000); »tooBigForType",
    "long hour = 60 * 60 * 1000; »overflows\n --- delay(hour);",
    "int seconds = 45; --- delay(seconds * 1000); »overflows",
    "x++;\ndelay(x * 60 * 1000); »overflows",
    "int raw = analogRead(A0);\nlong mv = raw * 5000 / 1023; »overflows\nx = mv;",
    "long big = 1 << 20; »shiftTooFar\nx = big;",
    "x = millis(); »timeInSmallType\nif (y) x = millis();",
    "byte b = analogRead(A0); »readingInSmallType\nx = b;",
    "delay(0.5); »fractionLost",
    "x = 2.5; »fractionLost",
    "float c; --- c = 5 / 9 * (c - 32); »wholeDivision",
    "float mean; --- x++;\nmean = x / 10; »wholeDivision",
    "x++;\nSerial.println(x / 1023 * 5.0); »wholeDivision",
    "x = 10 ^ 3; »caretIsNotPower",
    "delay(010); »countedInEights",
    "Serial.print('on'); »textInSingleQuotes",
    'Serial.print(x + " cm"); »textPlusNumber',
    "int n;\nn++; »readBeforeSet\nx = n;",
    "int best;\nfor (int i = 0; i < 3; i++) {\n  if (x > best) best = x; »readBeforeSet\n}",
    "int n;\nfor (int i = 0; i < 3; i++) {\n  if (x) n += i; »readBeforeSet\n}",
    "if (y) {\n  int x = 5; »hidesGlobal\n}",
    "int presses = 0; »forgottenEachLoop\nif (x) presses++;\nSerial.println(presses);",
    "int a[3]; --- a[3] = 1; »pastArrayEnd",
    "int a[2][3]; --- a[1][3] = 1; »pastArrayEnd",
    "int a[6]; --- x = a[random(1, 7)]; »pastArrayEnd",
    "int a[3]; --- for (int i = 0; i < sizeof(a); i++) {\n  x = a[i]; »loopPastArrayEnd\n  y = a[i];\n}",
    "int a[3]; --- for (int i = 3; i > 0; i--) x = a[i]; »loopPastArrayEnd",
    "int a[3]; --- for (x = 0; x < 3; x++) a[x] = a[x + 1]; »loopPastArrayEnd",
    "int led = 22; --- pinMode(led, OUTPUT); »noSuchPin\ndigitalWrite(led, HIGH);",
    "x = analogRead(8); »notAnalogPin",
    "#define LED 13 --- analogWrite(LED, 100); »notPwmPin\nanalogWrite(LED, 50);",
    "int rgb[] = {9, 10, 12}; --- for (int i = 0; i < 3; i++) analogWrite(rgb[i], x++); »notPwmPin",
    "void dim(int pin) {\n  analogWrite(pin, 9); »notPwmPin\n} --- dim(9);\ndim(4);",
    "void wait(int s) {\n  delay(s * 1000); »overflows\n} --- wait(2);\nwait(60);",
    "void note(int time) { x = time; } --- note(millis()); »timeInSmallType",
    "int raw = 0; --- raw = analogRead(A0);\nx = raw * 100 / 1023; »overflows",
    "float share = analogRead(A0) / 1023; »wholeDivision\nx = share;",
    "int n;\nif (x) n = 1;\ny = n; »readBeforeSet",
    "for (int i = 0; i < 3; i++); »semicolonEndsBlock\ny++;",
    "int a[3]; --- for (int i = 0; i <= 3; i++) {\n  if (i > 0) y++;\n  x = a[i]; »loopPastArrayEnd\n}",
    "digitalWrite(4, !digitalRead(4)); »notAnOutput",
    "pinMode(4, INPUT);\ndigitalWrite(4, HIGH); »notAnOutput",
    "analogWrite(9, 500); »pwmTooHigh",
    "int knob = analogRead(A0);\nanalogWrite(9, knob); »readingAsBrightness",
    "digitalWrite(12, HIGH); »notAnOutput\ndigitalWrite(12, LOW);",
    "pinMode(7, INPUT);\ndigitalWrite(7, HIGH); »notAnOutput\ndigitalWrite(7, LOW);",
    "for (int p = 2; p < 5; p++) pinMode(p, OUTPUT);\ndigitalWrite(5, HIGH); »notAnOutput",
    "digitalWrite(HIGH, 13); »pinComesFirst",
    "if (digitalRead(2 == HIGH)) y++; »comparisonAsPin",
    "analogWrite(~9, 5); »tildeBeforePin",
    "int leds[2]; --- pinMode(leds, OUTPUT); »arrayAsPin",
    "pinMode(13, HIGH); »levelForMode",
    "digitalWrite(13, OUTPUT); »modeForLevel",
    "pinMode(1, OUTPUT); »serialPinInUse",
    "void tick() {} --- attachInterrupt(digitalPinToInterrupt(4), tick, RISING); »notInterruptPin",
    "void setup() {} --- Serial.print(1); »serialNotStarted\nSerial.print(2);",
    "if (x < 1 && x > 9) y++; »neverBoth",
    "if (x != 1 || x != 2) y++; »alwaysEither",
    "if (x > 100) y++;\nelse if (x > 500) y--; »branchNeverReached",
    "switch (x) {\n  case 1:\n    y++; »missingBreak\n  case 2:\n    y--;\n  case 3:\n    y *= 2;\n}",
    "return;\ny++; »neverReached",
    "x = digitalRead(2);\nwhile (x == LOW) delay(1); »testNeverChanges",
    "for (int j = 0; j < 3; x++) y++; »testNeverChanges",
    "if (x) loop(); »loopCallsItself",
    "digitalWrite(13, HIGH);\ndelay(500);\ndigitalWrite(13, LOW); »undoneAtOnce",
    "void set(int x) { x = x; } »assignedToItself\n --- set(1);",
    "y = max(x++, 5); »workedOutTwice",
    "#define TOTAL 2 + 3 --- x = TOTAL * 2; »macroLacksBrackets",
    "#define TWICE(n) (n * 2) --- x = TWICE(y + 1); »macroLacksBrackets",
    "if (millis() == 5000) y++; »momentMayBeMissed",
    "for (float f = 0; f != 1; f += 0.1) y++; »floatsRarelyEqual",
    "int cold = -5; unsigned limit = 9; --- if (cold < limit) y++; »negativeBesideUnsigned",
    "int a[3]; --- x = a[1, 2]; »commaInIndex",
    "x = y ^ 2; »caretIsNotPower",
    "digitalRead(2); »resultUnused",
    "const int button = 2; --- pinMode(button, INPUT);\nif (button == HIGH) y++; »pinNumberTested",
    "int led = 13; --- pinMode(led, OUTPUT);\nled = HIGH; »pinNumberSet",
    "pinMode((2, 3), OUTPUT); »severalPins",
    "analogWrite(9, HIGH); »levelForBrightness",
    "digitalWrite(13, 128); »brightnessForLevel",
    "if (analogRead(A0) == HIGH) y++; »readingIsNotLevel",
    "void tick() { delay(9); } »delayInHandler\n --- attachInterrupt(0, tick, RISING);",
    "bool hit; »needsVolatile\nvoid tick() { hit = true; } --- attachInterrupt(0, tick, RISING);\ny = hit;",
    "x = map(y, 0, 1023, 0.0, 5.0); »mapIsWhole",
    'char s[20]; --- sprintf(s, "%f", 2.5); »formatLacksFloats',
    'char s[20]; --- sprintf(s, "%d%% %d", x, millis()); »formatOfOtherSize',
    'char s[4]; --- strcpy(s, "four"); »textOverflows',
    "char s[] = {'h', 'i'}; »textWithoutEnd\n --- Serial.println(s);",
    "char *name() {\n  char s[4] = {};\n  return s; »returnsLocal\n} --- Serial.print(name());",
    "int count(int a[]) { return sizeof(a) / 2; } »sizeOfParameter\n --- x = count(&y);",
    "int level;\nvoid show() { y = level; } --- int level = analogRead(A0); »hidesGlobal\nx = level;\nshow();",
  ])("%j", expectWarnings);
});

it("names the first product that overflows, not what follows from it", () => {
  const { warnings } = checkSketch("void setup() { delay(1000 * 60 * 60); } void loop() {}");
  expect(warnings).toMatchObject([{ code: "overflows", values: { value: 60_000 } }]);
});

describe("correct code gets none", () => {
  it.each([
    "while (!Serial);\nwhile (digitalRead(2) == LOW);\nx++;",
    "while (!Serial) {\n  ;\n}\nwhile (x)\n  ;\ny++;",
    "while (!Serial);\n{\n  x++;\n}",
    "#define LOG(text) --- if (x) LOG(1);\nLOG(2);",
    "char s[4], *p = s; --- while (x = *p++) y++;\nif ((x = Serial.read())) y++;\nif ((x = y) > 1) y++;",
    "if ((x > 1) == (y > 1)) y++;\nif (x > 1 == y > 1) y++;\nif (x > 1 & y > 1) y++;",
    "byte b; --- b++;\nif (b >= 0 && b <= 255) b = constrain(b, 0, 255);",
    "for (byte b = 9; b < 255; b--) y++;\nfor (byte b = 1; b > 0; b++) y++;",
    'String s; --- if (s == "on") s = "a" + s + x;',
    "int mask = 0xFFFF; byte all = -1, low = ~0x0F; char degree = 223; unsigned int top = 65535; --- x = -1;",
    "delay(60000);\ndelay(60L * 1000);\ndelay(1000UL * 60 * 60);\ntone(8, 261.63);",
    "unsigned long t; --- x = millis() - t;\ny = millis() / 1000;\nt = millis();",
    "float f; --- f = x / 2.0;\nf = (float)x / y;\nf = 10 / 2;\ny = x / 2;",
    "int n;\nif (x) n = 1;\nelse n = 2;\ny = n;",
    "void read(int &n) { n = 1; } --- int a, b;\nread(a);\nmemset(&b, 0, sizeof b);\ny = a + b;",
    "int last;\nfor (int i = 0; i < 3; i++) {\n  if (i > 0) y = last;\n  last = i;\n}",
    "int hits = 0;\nif (x) hits++;\nif (y) hits++;\ny = hits;",
    "int a[3]; --- for (int i = 0; i < 3; i++) {\n  if (i < 2) a[i] = a[i + 1];\n}\nint *end = &a[3];\nx = end - a;",
    "int a[3]; --- for (int i = 1; i <= 3; i++) a[i - 1] = i;\nfor (int i = 0; i < 9; i++) a[i % 3] = i;",
    "int a[3], at = 3; --- if (at < 3) x = a[at];",
    "int f() {\n  while (true) {\n    if (x) return 1;\n  }\n}\nint g() {\n  switch (x) {\n    case 1: return 1; break;\n    default: return 2;\n  }\n} --- x = f() + g();",
    "switch (x) {\n  case 1:\n  case 2:\n    y++; // falls through\n  default:\n    y++;\n}",
    "switch (x) {\n  case 2:\n    y++;\n  case 1:\n    y++;\n  default:\n    break;\n}",
    "if (x > 1 && x < 9) y++;\nelse if (x < 0 || x > 20) y--;\nif (x > 500) y++;\nelse if (x > 100) y--;",
    "void next() { x++; } --- while (x < 9) next();\nwhile (y < 9) {\n  if (x) break;\n}",
    "#define TOTAL (2 + 3)\n#define TWICE(n) n * 2\n#define COLD -5 --- x = TOTAL * 2 + TWICE(y) + 1 - COLD * 2;",
    "x = x ^ 2;\nif (millis() >= 5000) y++;",
    'char s[20]; --- sprintf(s, "%02d%% %lu", x, millis());',
    "pinMode(2, INPUT);\ndigitalWrite(2, HIGH);\nx = digitalRead(2) + analogRead(0);",
    "int leds[] = {4, 7}; --- for (int led : leds) pinMode(led, OUTPUT);\ndigitalWrite(7, HIGH);",
    "void use(int pin) { pinMode(pin, OUTPUT); } --- use(4);\ndigitalWrite(4, HIGH);",
    "analogWrite(13, 0);\nanalogWrite(13, 255);\nanalogWrite(9, analogRead(A0) / 4);",
    "int a[3];\nint at(int i) { return i < 3 ? a[i] : 0; } --- x = at(1) + at(7);",
    "int a[3]; --- for (int i = 0; i < 5; i++) {\n  if (i >= 3) continue;\n  x = a[i];\n}",
    "int n;\nif (x) n = 1;\nif (x) y = n;",
    "int pin = 4; --- pin = 5;\nanalogWrite(pin, 9);",
    "void tick() {}\nvoid (*next)() = tick; --- attachInterrupt(0, tick, RISING);\nif (next == tick) next();",
    "bitWrite(x, 1, y);\nbitSet(x, 2);\nx = -y;\n(void)x;",
  ])("%j", expectWarnings);
});
