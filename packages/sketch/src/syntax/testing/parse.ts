import { HeaderTable } from "@uno/sketch/syntax/headers";
import { parseSketch } from "@uno/sketch/syntax/parse-sketch";

const headers = new HeaderTable({
  "Arduino.h": `
    #define HIGH 0x1
    #define LOW 0x0
    #define OUTPUT 0x1
    #define PROGMEM __attribute__((progmem))
    #define min(a, b) ((a) < (b) ? (a) : (b))
    typedef unsigned char uint8_t, byte;
    typedef signed char int8_t;
    typedef int int16_t;
    typedef unsigned int uint16_t, word, size_t;
    typedef long int32_t;
    typedef unsigned long uint32_t;
    typedef bool boolean;
    class String { public: String(const char *text = ""); };
    void delay(unsigned long ms);`,
  "Servo.h": "class Servo { public: enum Side { LEFT }; void attach(int pin); };",
  "EEPROM.h": "",
});

/** Parses with a few small headers in the place of the core. */
export const parse = (source: string) => parseSketch(source, headers);
