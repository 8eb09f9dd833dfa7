import { INTERRUPTS } from "@uno/simulator/core/interrupts";
import { PINS } from "@uno/simulator/core/pins";
import { PULSES } from "@uno/simulator/core/pulses";
import { SERIAL } from "@uno/simulator/core/serial";
import { STREAM } from "@uno/simulator/core/stream";
import { TIME } from "@uno/simulator/core/time";
import type { Library } from "@uno/simulator/libraries/library";

const SECTIONS = [PINS, INTERRUPTS, TIME, PULSES, STREAM, SERIAL];

const IDENTITY = `
#define Arduino_h
#define ARDUINO 10819
#define ARDUINO_AVR_UNO 1
#define ARDUINO_ARCH_AVR 1
#define __AVR__ 1
#define __AVR_ATmega328P__ 1
#define SERIAL 0x0
#define DISPLAY 0x1
#define RAMEND 0x8FF
#define E2END 0x3FF
`;

/** For a sketch with a main() of its own, which must start the board itself. */
const OWN_MAIN = `
void init() {}
void __afterMain() { exit(0); }
`;

/** Files of the core that sketches sometimes name, though Arduino.h has included them. */
const ALREADY_INCLUDED = [
  "HardwareSerial.h",
  "Stream.h",
  "pins_arduino.h",
  "avr/interrupt.h",
  "avr/io.h",
];

export const arduino: Library = {
  headers: {
    ...Object.fromEntries(ALREADY_INCLUDED.map((name) => [name, ""])),
    "Arduino.h": IDENTITY + SECTIONS.map(({ header }) => header).join("") + OWN_MAIN,
  },
  natives: Object.assign({}, ...SECTIONS.map(({ natives }) => natives)),
};
