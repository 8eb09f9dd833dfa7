import {
  off,
  on,
  outputs,
  pullups,
  SERIAL,
  type Solution,
  sketch,
} from "@uno/content/tasks/testing/solution";
import {
  LCD_START,
  LCD_TOP,
  MATRIX_TOP,
  RANGER_START,
  RANGER_TOP,
  SERVO_TOP,
} from "@uno/content/tasks/writing/starters";

const RING = "#include <Adafruit_NeoPixel.h>\nAdafruit_NeoPixel ring(12, 6);";
const HEART = `${MATRIX_TOP}\nbyte heart[8] = {0, 0x66, 0xff, 0xff, 0xff, 0x7e, 0x3c, 0x18};`;
const WAKE = "matrix.shutdown(0, false);";
const FAN = `${pullups(2)} ${outputs(9)}`;

export const SENSORS: Solution[] = [
  {
    reference: sketch(
      "",
      outputs(13),
      `if (analogRead(A0) < 300) { ${on(13)} } else { ${off(13)} }`,
    ),
    other: sketch(
      "",
      outputs(13),
      "float volts = analogRead(A0) * 5.0 / 1024; digitalWrite(13, volts < 1.5); delay(250);",
    ),
    mistake: ["<", ">", "Light at 25 %"],
  },
  {
    reference: sketch(
      "",
      SERIAL,
      "float volts = analogRead(A0) * 5.0 / 1024; Serial.println((volts - 0.5) * 100); delay(500);",
    ),
    other: sketch(
      "",
      SERIAL,
      'Serial.print(map(analogRead(A0), 0, 1024, 0, 500) - 50); Serial.println(" C");',
    ),
    mistake: [" - 0.5", "", "The monitor shows about 22"],
  },
  {
    reference: sketch(
      SERVO_TOP,
      `servo.attach(9); ${pullups(2)}`,
      "if (digitalRead(2) == LOW) { servo.write(90); } else { servo.write(0); }",
    ),
    other: sketch(
      `${SERVO_TOP}\nint a;`,
      `servo.attach(9); ${pullups(2)}`,
      "a = constrain(a + (digitalRead(2) ? -1 : 1), 0, 90); servo.write(a); delay(10);",
    ),
    mistake: ["write(90)", "write(180)", "The servo stands at 90°"],
  },
  {
    reference: sketch(
      SERVO_TOP,
      "servo.attach(9);",
      "servo.write(map(analogRead(A0), 0, 1023, 0, 180));",
    ),
    other: sketch(SERVO_TOP, "servo.attach(9);", "servo.write(analogRead(A0) / 5.7); delay(15);"),
    mistake: ["0, 180", "0, 255", "The servo stands at 45°"],
  },
  {
    reference: sketch(
      "",
      outputs(8),
      "if (digitalRead(2) == HIGH) { tone(8, 600); delay(250); tone(8, 900); delay(250); } else { noTone(8); }",
    ),
    other: sketch(
      "",
      "",
      "if (digitalRead(2)) tone(8, millis() % 500 < 250 ? 900 : 600); else noTone(8); delay(2);",
    ),
    mistake: ["noTone(8);", "", "After 4 s: The buzzer is quiet"],
  },
  {
    reference: sketch(
      RANGER_TOP,
      `${SERIAL} ${RANGER_START}`,
      "Serial.println(centimetres()); delay(200);",
    ),
    other: sketch(
      "",
      `${SERIAL} ${outputs(7)}`,
      `${on(7)} delayMicroseconds(12); ${off(7)} Serial.print(pulseIn(6, HIGH) * 0.034 / 2); Serial.println(" cm"); delay(1000);`,
    ),
    mistake: ["58", "29", "The monitor shows about 150"],
  },
  {
    reference: sketch("", FAN, `if (digitalRead(2) == LOW) { ${on(9)} } else { ${off(9)} }`),
    other: sketch("", FAN, "analogWrite(9, digitalRead(2) ? 0 : 255);"),
    mistake: ["INPUT_PULLUP", "INPUT", "Pin 9 is LOW"],
  },
  {
    reference: sketch(
      LCD_TOP,
      `${LCD_START} lcd.print("Secret lab"); lcd.setCursor(0, 1); lcd.print("Keep out");`,
    ),
    other: sketch(
      LCD_TOP,
      LCD_START,
      'lcd.clear(); lcd.setCursor(2, 1); lcd.print("KEIN ZUTRITT!"); lcd.home(); lcd.print("geheim labor"); delay(300);',
    ),
    mistake: ["(0, 1)", "(1, 0)", "bottom line"],
  },
  {
    reference: sketch(
      HEART,
      `${WAKE} for (int row = 0; row < 8; row++) { matrix.setRow(0, row, heart[row]); }`,
    ),
    other: sketch(
      HEART,
      WAKE,
      "for (int i = 0; i < 64; i++) matrix.setLed(0, i / 8, i % 8, bitRead(heart[i / 8], 7 - i % 8)); delay(100);",
    ),
    mistake: ["row < 8", "row < 7", "The matrix shows this picture"],
  },
  {
    reference: sketch(
      RING,
      "ring.begin();",
      "ring.clear(); int count = map(analogRead(A0), 0, 1023, 0, 12); for (int i = 0; i < count; i++) { ring.setPixelColor(i, 0, 80, 120); } ring.show(); delay(50);",
    ),
    other: sketch(
      RING,
      "ring.begin();",
      "int n = analogRead(A0) / 85; for (int i = 0; i < 12; i++) ring.setPixelColor(11 - i, i < n ? 0xff0000 : 0); ring.show(); delay(200);",
    ),
    mistake: ["ring.clear();", "", "ring: 3"],
  },
];
