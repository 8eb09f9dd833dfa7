import { sketchFrom } from "@uno/content/tasks/writing/level";

export interface Solution {
  reference: string;
  /** Written in another way. */
  other: string;
  /** One change to the reference, and words from the rule that must then fail. */
  mistake: [find: string, replace: string, rule: string];
}

export const sketch = (top: string, setup: string, loop = ""): string =>
  sketchFrom({ top, setup, loop });

export const outputs = (...pins: number[]): string =>
  pins.map((pin) => `pinMode(${pin}, OUTPUT);`).join(" ");
export const pullups = (...pins: number[]): string =>
  pins.map((pin) => `pinMode(${pin}, INPUT_PULLUP);`).join(" ");
export const on = (pin: number): string => `digitalWrite(${pin}, HIGH);`;
export const off = (pin: number): string => `digitalWrite(${pin}, LOW);`;
export const flash = (pin: number, onMs: number | string, offMs: number | string): string =>
  `${on(pin)} delay(${onMs}); ${off(pin)} delay(${offMs});`;

export const SERIAL = "Serial.begin(9600);";

/** Runs the lines once for each press, waiting for the release. */
export const onPress = (pin: number, lines: string): string =>
  `if (digitalRead(${pin}) == LOW) { ${lines} while (digitalRead(${pin}) == LOW) { delay(20); } }`;

/** The same without waiting, by remembering the last level. */
export const onEdge = (pin: number, lines: string): string =>
  `static bool was; bool is = !digitalRead(${pin}); if (is && !was) { ${lines} } was = is; delay(10);`;
