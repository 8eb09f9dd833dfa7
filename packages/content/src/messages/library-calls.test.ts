import { LANGUAGES } from "@uno/content/language";
import { explain } from "@uno/content/messages/explain";
import { checkSketch } from "@uno/simulator/running/check-sketch";
import { expect, it } from "vitest";

const check = (body: string) =>
  checkSketch(`#include <LiquidCrystal.h>
#include <LiquidCrystal_I2C.h>
LiquidCrystal lcd(12, 11, 5, 4, 3, 2);
LiquidCrystal_I2C i2c(0x27, 16, 2);
char letters[4] = "abc"; const char *name = "abc"; byte bytes[2]; String text;
void setup() { Serial.begin(9600); lcd.begin(16, 2); i2c.init(); ${body} }
void loop() {}`);

it.each([
  ["i2c.write(bytes, 2);", "writesOneCharacter"],
  ["lcd.write(0);", "unclearZero"],
  ["Serial.find(name);", "constNotTaken"],
  ["Serial.find(text.c_str());", "constNotTaken"],
  ['Serial.findUntil(name, "!");', "constNotTaken"],
  ["Serial.parseInt(',');", "privateMember"],
])("explains %s, which the real library refuses", (body, code) => {
  const { errors } = check(body);
  expect(errors).toMatchObject([{ code }]);
  for (const language of LANGUAGES) {
    const { message, hint } = explain(errors[0], language);
    expect(hint).not.toBe("");
    expect(message + hint).not.toContain("{{");
  }
});

it.each([
  "lcd.write(bytes, 2); lcd.write(letters); lcd.write(byte(0));",
  "i2c.write(0); Wire.write(bytes, 2); Serial.write(letters, 2);",
  'Serial.find("ok"); Serial.find(letters); Serial.find((char *)name);',
])("takes %s", (body) => {
  expect(check(body)).toMatchObject({ errors: [], warnings: [] });
});

it("warns of a text for the I2C LCD's write, which takes it for one character", () => {
  expect(check('i2c.write("hi");').warnings).toMatchObject([{ code: "textForCharacter" }]);
});
