import { compile } from "@uno/sketch/compile";
import type { Diagnostic } from "@uno/sketch/diagnostic";
import { Machine } from "@uno/sketch/machine/machine";
import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";
import { Environment } from "@uno/sketch/runtime/environment";

/** The least that can stand in for a board: a screen, a clock, one switch and one handler. */
export class Desk {
  text = "";
  isPressed = false;
  handler = 0;
  /** How often the switch was read. */
  reads = 0;
}

export const MS = CYCLES_PER_MILLISECOND;

export const environment = new Environment<Desk>(
  {
    "Arduino.h": `
      class Screen : public Print { public: size_t write(uint8_t value); };
      Screen Serial;
      #define show(...) (Serial.print(__VA_ARGS__), Serial.print(' '))
      void delay(unsigned long ms);
      unsigned long millis();
      int digitalRead(uint8_t pin);
      void awaitPress();
      void onPress(void (*handler)());
      void unwritten();`,
  },
  {
    "Screen::write/1"({ host }, _self, value) {
      host.text += String.fromCharCode(value);
      return 1;
    },
    delay: (call, ms) => call.sleepUntil(call.cycles + ms * MS),
    millis(call) {
      const now = Math.floor(call.cycles / MS);
      call.observed((now + 1) * MS);
      return now;
    },
    digitalRead(call) {
      call.host.reads++;
      call.observed(Number.POSITIVE_INFINITY);
      return call.host.isPressed;
    },
    awaitPress(call) {
      if (!call.host.isPressed) call.retryAt(Number.POSITIVE_INFINITY);
    },
    onPress({ host }, handler) {
      host.handler = handler;
    },
  },
);

/** A sketch whose `setup()` is `body`. With `top` on one line, `body` starts on line 2. */
export const sketchOf = (body: string, top = ""): string =>
  `${top}\nvoid setup() { ${body}\n}\nvoid loop() {}`;

export function start(code: string): Machine<Desk> {
  const { program, errors } = compile(code, environment);
  if (!program) throw new Error(JSON.stringify(errors));
  return new Machine(program, new Desk());
}

/** What `show()` puts out within a second, with spaces between. */
export function outputOf(body: string, top = ""): string {
  const machine = start(sketchOf(body, top));
  machine.run(1000 * MS);
  if (machine.halt) throw new Error(JSON.stringify(machine.halt));
  return machine.host.text.trimEnd();
}

export const errorsOf = (code: string): Diagnostic[] => compile(code, environment).errors;

/** A tiny program, and what avr-gcc 5.4 and the Arduino core make of it on an Uno. */
export interface Case {
  name: string;
  top?: string;
  body: string;
  shows: string;
}
