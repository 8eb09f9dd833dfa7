import { explain } from "@uno/content/messages/explain";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { expect, it } from "vitest";

it.each([
  ["analogRead(AO);", "Write A0 with a zero."],
  ["pinMode(D13, OUTPUT);", "Write 13 instead."],
  ["digitalWrite(13, AUS);", "Write LOW instead."],
  ["pinMode(2, INPUT PULLUP);", "INPUT_PULLUP"],
  ['println("a");', "Serial.println"],
  ["for (int i = 0; i < 3; i++);\n{ delay(i); }", "Take the ; away."],
  ["int pins = {2, 3};\ndelay(pins[0]);", "make it an array"],
  ["EEPROM.read(0);", "#include <EEPROM.h>"],
  ["int pins[2]; delay(pins.length);", "sizeof(list) / sizeof(list[0])"],
  ["String text();\ntext.trim();", "Take away the ( ) after text."],
  ["delay(1000 / millis);", "Write millis()"],
])("says how to mend %s", (line, advice) => {
  const { errors } = checkSketch(`void setup() {\n${line}\n}\nvoid loop() {}`);
  expect(errors).toMatchObject([{ line: 2 }]);
  expect(explain(errors[0], "en").hint).toContain(advice);
});
