import {
  flash,
  off,
  on,
  onEdge,
  onPress,
  outputs,
  pullups,
  SERIAL,
  type Solution,
  sketch,
} from "@uno/content/tasks/testing/solution";
import {
  KEYPAD_TOP,
  LCD_START,
  LCD_TOP,
  MATRIX_TOP,
  RANGER_START,
  RANGER_TOP,
  READER_START,
  READER_TOP,
  SERVO_TOP,
} from "@uno/content/tasks/writing/starters";

const TALKS = `${SERIAL} ${pullups(2)}`;
const WEATHER = `#include <DHT.h>\n${LCD_TOP}\nDHT sensor(2, DHT11);`;
const SCORE = "#include <LiquidCrystal.h>\nLiquidCrystal lcd(12, 11, 5, 4, 3, 2);\nint goals = 0;";
const WAKE = "matrix.shutdown(0, false);";
const PARKING = `${RANGER_START} ${outputs(8)}`;
const LOCK = `${SERVO_TOP}\n${KEYPAD_TOP}`;
const VAULT = `${SERVO_TOP}\n${LCD_TOP}\n${READER_TOP}`;
const VAULT_START = `${LCD_START} ${READER_START} servo.attach(6);`;

export const PROJECTS: Solution[] = [
  {
    reference: sketch(
      "",
      `${TALKS} randomSeed(analogRead(A0));`,
      onPress(2, "Serial.println(random(1, 7));"),
    ),
    other: sketch(
      "",
      TALKS,
      onEdge(2, 'Serial.print("You threw "); Serial.println(random(6) + 1);'),
    ),
    mistake: ["random(1, 7)", "4", "random numbers"],
  },
  {
    reference: sketch(
      "int notes[] = {262, 330, 392, 523, 392, 523};",
      pullups(2),
      "if (digitalRead(2) == LOW) { for (int i = 0; i < 6; i++) { tone(8, notes[i]); delay(300); } noTone(8); }",
    ),
    other: sketch(
      "const int TUNE[] = {262, 330, 392, 523, 392, 523};",
      pullups(2),
      onEdge(2, "for (int note : TUNE) { tone(8, note, 280); delay(300); }"),
    ),
    mistake: ["i < 6", "i < 5", "The buzzer, once"],
  },
  {
    reference: sketch(
      "",
      TALKS,
      "if (digitalRead(2) == LOW) { unsigned long start = millis(); while (digitalRead(2) == LOW) { delay(10); } Serial.println(millis() - start); }",
    ),
    other: sketch(
      "",
      TALKS,
      'int ms = 0; while (!digitalRead(2)) { delay(10); ms += 10; } if (ms) { Serial.print(ms); Serial.println(" ms"); }',
    ),
    mistake: [" - start", "", "about 700"],
  },
  {
    reference: sketch(
      RANGER_TOP,
      PARKING,
      `int cm = centimetres(); if (cm < 20) { ${on(8)} } else if (cm < 50) { ${flash(8, 200, 200)} } else { ${off(8)} }`,
    ),
    other: sketch(
      RANGER_TOP,
      PARKING,
      "int cm = centimetres(); digitalWrite(8, cm < 20 || (cm < 50 && millis() % 400 < 200)); delay(15);",
    ),
    mistake: ["cm < 20", "cm < 10", "Distance at 16 cm"],
  },
  {
    reference: sketch(
      WEATHER,
      `${LCD_START} sensor.begin();`,
      "int celsius = sensor.readTemperature(); int percent = sensor.readHumidity(); lcd.clear(); lcd.print(celsius); lcd.setCursor(0, 1); lcd.print(percent); delay(2000);",
    ),
    other: sketch(
      WEATHER,
      `${LCD_START} sensor.begin();`,
      'delay(1900); lcd.home(); lcd.print("Temp "); lcd.print(sensor.readTemperature()); lcd.print(" C  "); lcd.setCursor(0, 1); lcd.print(sensor.readHumidity(), 1); lcd.print("%");',
    ),
    mistake: ["lcd.clear();", "lcd.home();", "top line shows 8"],
  },
  {
    reference: sketch(
      SCORE,
      `lcd.begin(16, 2); ${pullups(8)} lcd.print(goals);`,
      onPress(8, "goals++; lcd.clear(); lcd.print(goals);"),
    ),
    other: sketch(
      SCORE,
      `lcd.begin(16, 2); ${pullups(8)}`,
      `lcd.setCursor(0, 1); lcd.print("Tore: "); lcd.print(goals); ${onEdge(8, "goals += 1;")}`,
    ),
    mistake: ["lcd.clear();", "", "The LCD shows 4"],
  },
  {
    reference: sketch(
      MATRIX_TOP,
      WAKE,
      "int column = analogRead(A0) / 128; int row = analogRead(A1) / 128; matrix.clearDisplay(0); matrix.setLed(0, row, column, true); delay(50);",
    ),
    other: sketch(
      MATRIX_TOP,
      WAKE,
      "int x = map(analogRead(A0), 0, 1023, 0, 7), y = map(analogRead(A1), 0, 1023, 0, 7); for (int r = 0; r < 8; r++) matrix.setRow(0, r, r == y ? 128 >> x : 0); delay(20);",
    ),
    mistake: ["matrix.clearDisplay(0);", "", "row 0, column 7"],
  },
  {
    reference: sketch(
      READER_TOP,
      `${SERIAL} ${READER_START}`,
      'if (seesCard()) { if (reader.uid.uidByte[0] == 0xA3) { Serial.println("Welcome"); } else { Serial.println("Stop"); } reader.PICC_HaltA(); }',
    ),
    other: sketch(
      `${READER_TOP}\nbyte member[] = {0xA3, 0x5C, 0x19, 0xE7};`,
      `${SERIAL} ${READER_START}`,
      'if (!seesCard()) return; Serial.println(memcmp(member, reader.uid.uidByte, 4) ? "Halt!" : "Willkommen!"); delay(500);',
    ),
    mistake: ["== 0xA3", "!= 0", 'Key fob at the reader: The monitor shows "Stop"'],
  },
  {
    reference: sketch(
      `${LOCK}\nString typed = "";`,
      "servo.attach(10); servo.write(0);",
      `char key = keypad.getKey(); if (key != NO_KEY) { if (key == '#') { if (typed == "427") { servo.write(90); } else { servo.write(0); } typed = ""; } else { typed += key; } }`,
    ),
    other: sketch(
      `${LOCK}\nlong number;`,
      "servo.attach(10); servo.write(0);",
      "char key = keypad.getKey(); if (isDigit(key)) number = number * 10 + key - '0'; if (key == '#') { servo.write(number == 427 ? 90 : 0); number = 0; } delay(20);",
    ),
    mistake: ['typed = ""; }', "}", "# typed: The servo stands at 90°"],
  },
  {
    reference: sketch(
      `${VAULT}\nvoid lock() { servo.write(0); lcd.clear(); lcd.print("Locked"); }`,
      `${VAULT_START} lock();`,
      'if (seesCard() && reader.uid.uidByte[0] == 0xA3) { servo.write(90); lcd.clear(); lcd.print("Open"); delay(3000); lock(); }',
    ),
    other: sketch(
      `${VAULT}\nunsigned long until;`,
      VAULT_START,
      'if (seesCard() && reader.uid.uidByte[3] == 0xE7) until = millis() + 3000; bool open = millis() < until; servo.write(open ? 90 : 0); lcd.setCursor(0, 0); lcd.print(open ? "Offen   " : "Gesperrt"); delay(100);',
    ),
    mistake: [
      " && reader.uid.uidByte[0] == 0xA3",
      "",
      "Key fob at the reader: The servo stands at 0°",
    ],
  },
];
