import {
  flash,
  off,
  on,
  outputs,
  type Solution,
  sketch,
} from "@uno/content/tasks/testing/solution";

const SHOW =
  "void show(int bits, int ms) { for (int i = 0; i < 3; i++) digitalWrite(FIRST + i, bitRead(bits, i)); delay(ms); }";

export const LIGHTS: Solution[] = [
  {
    reference: sketch("", outputs(13), on(13)),
    other: sketch("", "pinMode(LED_BUILTIN, OUTPUT); digitalWrite(LED_BUILTIN, 1);"),
    mistake: [outputs(13), "", "Pin 13 is HIGH"],
  },
  {
    reference: sketch("", outputs(13), flash(13, 1000, 1000)),
    other: sketch("", outputs(13), "digitalWrite(13, millis() / 1000 % 2);"),
    mistake: ["LOW); delay(1000);", "LOW);", "Pin 13, again and again"],
  },
  {
    reference: sketch("", outputs(8), flash(8, 500, 2000)),
    other: sketch("", outputs(8), `delay(2000); ${on(8)} delay(500); ${off(8)}`),
    mistake: ["2000", "1500", "Pin 8, again and again"],
  },
  {
    reference: sketch("", `${outputs(8)} ${on(8)} delay(3000); ${off(8)}`),
    other: sketch("", outputs(8), "digitalWrite(8, millis() < 3000);"),
    mistake: ["void loop() {", `void loop() { delay(4000); ${on(8)}`, "Pin 8, once"],
  },
  {
    reference: sketch(
      "",
      outputs(12, 11),
      `${on(12)} ${off(11)} delay(300); ${off(12)} ${on(11)} delay(300);`,
    ),
    other: sketch("", outputs(11, 12), `${flash(11, 300, 0)} ${flash(12, 300, 0)}`),
    mistake: [off(11), "", "The pins that are HIGH"],
  },
  {
    reference: sketch("", outputs(8), `${flash(8, 100, 100)} ${flash(8, 100, 700)}`),
    other: sketch(
      "",
      outputs(8),
      "int t = millis() % 1000 / 100; digitalWrite(8, t == 0 || t == 2);",
    ),
    mistake: ["700", "100", "Pin 8, again and again"],
  },
  {
    reference: sketch(
      "",
      outputs(12, 11, 10),
      `${on(12)} delay(2000); ${on(11)} delay(500); ${off(12)} ${off(11)} ${flash(10, 2000, 0)} ${flash(11, 500, 0)}`,
    ),
    other: sketch(
      `#define FIRST 10\n${SHOW}`,
      outputs(10, 11, 12),
      "show(1, 2000); show(2, 500); show(4, 2000); show(6, 500);",
    ),
    mistake: [off(11), "", "The pins that are HIGH"],
  },
  {
    reference: sketch(
      "",
      outputs(11, 10, 9),
      `${on(11)} ${on(10)} ${off(9)} delay(1000); ${off(11)} ${on(9)} delay(1000); ${on(11)} ${off(10)} delay(1000);`,
    ),
    other: sketch(
      `#define FIRST 9\n${SHOW}`,
      outputs(9, 10, 11),
      "show(6, 1000); show(3, 1000); show(5, 1000);",
    ),
    mistake: [off(10), "", "The pins that are HIGH"],
  },
  {
    reference: sketch(
      "",
      outputs(13),
      `for (int i = 0; i < 5; i++) { ${flash(13, 200, 200)} } delay(1000);`,
    ),
    other: sketch(
      "",
      outputs(13),
      "delay(1000); int n = 10; while (n--) { digitalWrite(13, n & 1); delay(200); }",
    ),
    mistake: ["i < 5", "i <= 5", "Pin 13, again and again"],
  },
  {
    reference: sketch(
      `void flash(int ms) { ${flash(13, "ms", 200)} }`,
      outputs(13),
      "flash(200); flash(200); flash(200); flash(600); flash(600); flash(600); flash(200); flash(200); flash(200); delay(1000);",
    ),
    other: sketch(
      "",
      outputs(13),
      `delay(1000); for (int i = 0; i < 9; i++) { ${flash(13, "i / 3 == 1 ? 600 : 200", 200)} }`,
    ),
    mistake: ["flash(600);", "", "Pin 13, again and again"],
  },
];
