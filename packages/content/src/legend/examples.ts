import type { Localised } from "@uno/content/language";
import { bilingualSketch } from "@uno/content/sketch-text";

const body = (lines: string[]): string => lines.map((line) => `  ${line}\n`).join("");

const sketch = (setup: string[], loop: string[], head = ""): Localised =>
  bilingualSketch(`${head}void setup() {\n${body(setup)}}\n\nvoid loop() {\n${body(loop)}}\n`);

const BEGIN = "Serial.begin(9600);";

export const blinkOn = (pin: number | string, note = "5 V"): Localised =>
  sketch(
    [`pinMode(${pin}, OUTPUT);`],
    [
      `digitalWrite(${pin}, HIGH); // ${note}`,
      "delay(500);",
      `digitalWrite(${pin}, LOW);`,
      "delay(500);",
    ],
  );

export const dimOn = (pin: number): Localised =>
  sketch(
    [`pinMode(${pin}, OUTPUT);`],
    [
      `analogWrite(${pin}, 40); // «dim|schwach»`,
      "delay(500);",
      `analogWrite(${pin}, 255); // «bright|hell»`,
      "delay(500);",
    ],
  );

export const buttonOn = (pin: number): Localised =>
  sketch(
    [
      BEGIN,
      `// «A button from ${pin} to GND|Ein Taster von ${pin} zu GND»`,
      `pinMode(${pin}, INPUT_PULLUP);`,
    ],
    [`Serial.println(digitalRead(${pin}));`, "delay(200);"],
  );

/** Prints a value again and again, under a comment. */
export const printing = (note: string, value: string, setup: string[] = []): Localised =>
  sketch([BEGIN, ...setup], [`// ${note}`, `Serial.println(${value});`, "delay(500);"]);

export const voltsOnA0 = (wiredTo: string): Localised =>
  printing(`«Wire A0 to|Verbinde A0 mit» ${wiredTo}`, "analogRead(A0) * 5.0 / 1024");

export const GREETING = printing(
  "«Text for the computer|Text für den Computer»",
  '"«Hello|Hallo»!"',
);

export const UPTIME = printing(
  "«Seconds since the start|Sekunden seit dem Start»",
  "millis() / 1000",
);

export const ECHO = sketch(
  [BEGIN],
  [
    "// «Sends back what you type|Schickt deinen Text zurück»",
    "if (Serial.available() > 0) {",
    "  Serial.write(Serial.read());",
    "}",
  ],
);

export const I2C_CALL = sketch(
  [BEGIN, "Wire.begin();"],
  [
    "Wire.beginTransmission(0x27);",
    "// «0: a display has answered|0: Ein Display antwortet»",
    "Serial.println(Wire.endTransmission());",
    "delay(1000);",
  ],
  "#include <Wire.h>\n\n",
);

export const SPI_BYTE = sketch(
  ["SPI.begin();"],
  ["SPI.transfer(42); // «one byte|ein Byte»", "delay(1000);"],
  "#include <SPI.h>\n\n",
);
