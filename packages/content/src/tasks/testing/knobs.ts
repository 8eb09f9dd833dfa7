import {
  off,
  on,
  onEdge,
  outputs,
  pullups,
  SERIAL,
  type Solution,
  sketch,
} from "@uno/content/tasks/testing/solution";

const READ = "int value = analogRead(A0);";
const LAUNCH = `${SERIAL} ${pullups(2)} ${outputs(13)}`;

export const KNOBS: Solution[] = [
  {
    reference: sketch(
      "",
      `${SERIAL} ${pullups(2)}`,
      'if (digitalRead(2) == LOW) { Serial.println("Hello"); delay(300); }',
    ),
    other: sketch("", `${SERIAL} ${pullups(2)}`, onEdge(2, 'Serial.print("HALLO du! ");')),
    mistake: ["digitalRead(2) == LOW", "true", 'does not show "Hello"'],
  },
  {
    reference: sketch("", SERIAL, `${READ} Serial.println(value); delay(200);`),
    other: sketch(
      "",
      "Serial.begin(115200);",
      'Serial.print("A0 = "); Serial.println(analogRead(0)); delay(1000);',
    ),
    mistake: ["println(value)", "println(1023)", "The monitor shows 387"],
  },
  {
    reference: sketch(
      "",
      outputs(13),
      `${READ} if (value > 600 && value < 700) { ${on(13)} } else { ${off(13)} }`,
    ),
    other: sketch("", outputs(13), "digitalWrite(13, analogRead(A0) / 100 == 6); delay(100);"),
    mistake: [" && value < 700", "", "Rotary knob at 710"],
  },
  {
    reference: sketch(
      "",
      outputs(12, 11, 10),
      `${READ} if (value < 300) { ${on(10)} ${off(11)} ${off(12)} } else if (value < 700) { ${off(10)} ${on(11)} ${off(12)} } else { ${off(10)} ${off(11)} ${on(12)} }`,
    ),
    other: sketch(
      "",
      outputs(12, 11, 10),
      `${READ} for (int p = 10; p <= 12; p++) digitalWrite(p, LOW); digitalWrite(10 + (value >= 300) + (value >= 700), HIGH); delay(20);`,
    ),
    mistake: ["700", "800", "Rotary knob at 710"],
  },
  {
    reference: sketch(
      "",
      `${pullups(2)} ${outputs(9)}`,
      "if (digitalRead(2) == LOW) { analogWrite(9, 255); } else { analogWrite(9, 40); }",
    ),
    other: sketch("", pullups(2), `analogWrite(9, 40); while (!digitalRead(2)) ${on(9)}`),
    mistake: ["40", "140", "Pin 9 is PWM 40"],
  },
  {
    reference: sketch("", outputs(9), `${READ} analogWrite(9, value / 4);`),
    other: sketch("", "", "analogWrite(9, map(analogRead(A0), 0, 1023, 0, 255)); delay(30);"),
    mistake: [" / 4", "", "Pin 9 is PWM 100"],
  },
  {
    reference: sketch(
      "",
      outputs(8),
      `${READ} tone(8, map(value, 0, 1023, 200, 1000)); delay(20);`,
    ),
    other: sketch("", "", "tone(8, 200 + analogRead(A0) * 800.0 / 1023);"),
    mistake: ["200, 1000", "1000, 200", "The buzzer plays 200"],
  },
  {
    reference: sketch(
      "",
      outputs(9),
      "for (int glow = 0; glow <= 255; glow++) { analogWrite(9, glow); delay(5); } for (int glow = 255; glow >= 0; glow--) { analogWrite(9, glow); delay(5); }",
    ),
    other: sketch("", "", "analogWrite(9, 127 + 127 * sin(millis() * TWO_PI / 5000)); delay(30);"),
    mistake: ["glow >= 0", "glow >= 255", "Pin 9 fades"],
  },
  {
    reference: sketch(
      "",
      LAUNCH,
      `if (digitalRead(2) == LOW) { for (int n = 5; n >= 1; n--) { Serial.println(n); delay(1000); } ${on(13)} }`,
    ),
    other: sketch(
      "",
      `${LAUNCH} while (digitalRead(2)); int n = 5; do { Serial.println(n); delay(1000); } while (n--); Serial.println("Go!"); ${on(13)}`,
    ),
    mistake: ["delay(1000)", "delay(100)", "The monitor counts"],
  },
  {
    reference: sketch(
      "",
      `${SERIAL} ${outputs(13)}`,
      `if (Serial.available() > 0) { char order = Serial.read(); if (order == '1') { ${on(13)} } if (order == '0') { ${off(13)} } }`,
    ),
    other: sketch(
      "",
      `${SERIAL} ${outputs(13)}`,
      `switch (Serial.read()) { case '0': ${off(13)} break; case '1': ${on(13)} }`,
    ),
    mistake: ["if (order == '0')", "else", '"1" sent: Pin 13 is HIGH'],
  },
];
