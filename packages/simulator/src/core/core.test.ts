import { emptyCircuit } from "@uno/circuit/model";
import { EventLog } from "@uno/simulator/board/event-log";
import { play, run, STILL_CLOCK } from "@uno/simulator/running/run";
import type { TimedInput } from "@uno/simulator/simulation";
import { Bench } from "@uno/simulator/testing/bench";
import { describe, expect, it } from "vitest";

interface Case {
  name: string;
  globals?: string;
  /** The body of setup(). `say` prints a value and a space. */
  setup: string;
  inputs?: TimedInput[];
  says: string;
}

/** A pin that starts LOW and flips at each of these times. */
const flips = (pin: number, ...times: number[]): TimedInput[] =>
  [0, ...times].map((atMs, index) => ({ atMs, pin, level: index % 2 ? 1 : 0 }));

const COUNTER = "volatile long n; void count() { n++; }";

// Each `says` is what the real core prints, compiled with avr-gcc and run on avr8js.
const CASES: Case[] = [
  {
    name: "millis counts ticks of 1.024 ms",
    setup: "for (int i = 0; i < 3; i++) { delay(1000); say(millis()); }",
    says: "999 1999 3000",
  },
  {
    name: "delayMicroseconds wraps above 16383",
    setup: "volatile unsigned us = 20000; delayMicroseconds(us); say(micros() / 100);",
    says: "36",
  },
  {
    name: "a thousand analog readings take 107 ms",
    setup: "for (int i = 0; i < 1000; i++) analogRead(A0); say(millis() / 4);",
    says: "26",
  },
  {
    name: "analogReference changes the scale",
    setup:
      "say(analogRead(0)); analogReference(INTERNAL); say(analogRead(A0)); say(analogRead(1));",
    inputs: [
      { atMs: 0, pin: 14, analog: 100 },
      { atMs: 0, pin: 15, analog: 500 },
    ],
    says: "100 456 1023",
  },
  {
    name: "the port bit is both pull-up and output level",
    setup: `digitalWrite(4, HIGH); say(digitalRead(4)); pinMode(4, OUTPUT); say(digitalRead(4));
      pinMode(4, INPUT); pinMode(4, OUTPUT); say(digitalRead(4));`,
    says: "1 1 0",
  },
  {
    name: "noInterrupts remembers one edge and loses the time",
    globals: COUNTER,
    setup: `attachInterrupt(0, count, RISING); delay(10); noInterrupts();
      for (int i = 0; i < 20; i++) delayMicroseconds(10000);
      long during = n; interrupts(); delay(5); say(during); say(n); say(millis() / 10);`,
    inputs: flips(2, 50, 60, 70),
    says: "0 1 1",
  },
  {
    name: "detachInterrupt drops an edge that is waiting",
    globals: COUNTER,
    setup: `attachInterrupt(0, count, RISING); noInterrupts(); delayMicroseconds(10000);
      detachInterrupt(0); interrupts(); delay(5); say(n);`,
    inputs: flips(2, 5),
    says: "0",
  },
  {
    name: "a LOW level keeps calling its handler",
    globals: COUNTER,
    setup: "attachInterrupt(1, count, LOW); delay(50); say(n > 100);",
    inputs: flips(3, 10),
    says: "1",
  },
  {
    name: "a delay in a handler rushes through",
    globals: "void wait() { delay(500); }",
    setup: "attachInterrupt(0, wait, RISING); delay(50); say(millis() / 100);",
    inputs: flips(2, 10),
    says: "0",
  },
  {
    name: "a loop may wait for a handler as long as it likes",
    globals: COUNTER,
    setup: "attachInterrupt(0, count, CHANGE); while (n == 0) {} say(millis() / 100);",
    inputs: flips(2, 750),
    says: "7",
  },
  {
    name: "pulseIn skips a pulse under way, and gives up early",
    setup: `delay(15); say(pulseIn(7, HIGH) / 100); say(pulseInLong(7, HIGH) / 300);
      say(pulseIn(7, HIGH, 100000)); say(millis() / 10);`,
    inputs: flips(7, 10, 20, 30, 35, 40, 45),
    says: "49 16 0 11",
  },
  {
    name: "printing waits once 64 bytes are under way",
    setup: `for (int i = 0; i < 10; i++) Serial.print("          ");
      long full = millis(); int room = Serial.availableForWrite(); Serial.flush();
      say(full / 2); say(room); say(millis() / 10);`,
    says: "18 0 10",
  },
  {
    name: "bytes arrive one by one, and only 63 are kept",
    setup:
      "delay(20); int early = Serial.available(); delay(99); say(early); say(Serial.available());",
    inputs: [{ atMs: 10, serial: "x".repeat(80) }],
    says: "9 63",
  },
  {
    name: "find, findUntil and the ways of parseInt",
    setup: `Serial.setTimeout(100); say(Serial.find("aabc")); say(Serial.parseInt());
      say(Serial.findUntil("bar", "END")); say(Serial.parseInt(SKIP_WHITESPACE));
      say(Serial.parseInt(SKIP_ALL, ',')); say(Serial.find('z'));`,
    inputs: [{ atMs: 5, serial: "xaabaabc-12; END bar 7,000 x" }],
    says: "1 -12 0 0 7000 0",
  },
  {
    name: "parseFloat and the reading of text",
    setup: `say(Serial.parseFloat()); say(Serial.parseFloat()); char word[4] = "";
      say(Serial.readBytesUntil(';', word, 3)); say(Serial.readStringUntil(';'));
      say(Serial.readString()); say(millis() / 100);`,
    inputs: [{ atMs: 5, serial: "-.5 1.25.3abc;grün" }],
    says: "-0.50 1.25 3 bc grün 10",
  },
  {
    name: "the EEPROM takes its time to write",
    globals: "#include <EEPROM.h>",
    setup: `for (int i = 0; i < 30; i++) EEPROM.write(i, i);
      for (int i = 0; i < 30; i++) EEPROM.update(i, i);
      say(millis() / 10); EEPROM[3] += 5; say(1 + EEPROM[3]);
      float saved = 1.5, loaded; EEPROM.put(40, saved); say(EEPROM.get(40, loaded));`,
    says: "10 9 1.50",
  },
  {
    name: "avr-libc's delay and atomic block",
    globals: "#include <util/delay.h>\n#include <util/atomic.h>",
    setup:
      "ATOMIC_BLOCK(ATOMIC_RESTORESTATE) { _delay_ms(100); } _delay_ms(55); say(millis() / 10);",
    says: "5",
  },
];

function logOf({ globals = "", setup, inputs = [] }: Omit<Case, "name" | "says">): EventLog {
  const code = `${globals}
    #define say(...) (Serial.print(__VA_ARGS__), Serial.print(' '))
    void setup() { Serial.begin(9600); ${setup} }
    void loop() {}`;
  const log = new EventLog();
  const simulation = run(code, emptyCircuit(), STILL_CLOCK, { log });
  play(simulation, inputs, 3500);
  expect([simulation.errors, simulation.halted]).toEqual([[], null]);
  return log;
}

const dutiesOf = ({ pins }: EventLog, pin: number) => pins[pin].map(([, duty]) => duty);

describe("as on a real Uno", () => {
  it.each(CASES)("$name", (example) => {
    expect(logOf(example).serial.trim()).toBe(example.says);
  });

  it.each([
    'F("flash")',
    'String("object")',
    '"text"',
    "(char *)0",
    "'c'",
    "(byte)200, BIN",
    "-5, HEX",
    "65, 0",
    "40000U",
    "-2147483647L",
    "4000000000UL",
    "-1.005, 3",
  ])("Serial prints %s as any Print does", (value) => {
    const printedBy = (port: string) =>
      logOf({ setup: `say(${port}.print(${value})); say(${port}.println(${value}));` }).serial;
    expect(printedBy("Serial")).toBe(printedBy("((Print &)Serial)"));
  });

  it("keeps the low byte of a duty, and ends PWM on a read", () => {
    const setup = `analogWrite(9, 300); pinMode(9, OUTPUT); digitalRead(9);
      analogWrite(7, 127); analogWrite(7, 128);`;
    const log = logOf({ setup });
    expect([dutiesOf(log, 9), dutiesOf(log, 7)]).toEqual([
      [44, 0],
      [0, 255],
    ]);
  });

  it("plays one tone at a time, which takes the PWM of pin 3 and ends by itself", () => {
    const log = logOf({ setup: "analogWrite(3, 9); tone(8, 440, 100); tone(7, 300); delay(900);" });
    expect([dutiesOf(log, 3), log.pins[7]]).toEqual([[9, 0], undefined]);
    expect(log.pins[8][1]).toEqual([expect.closeTo(100, 0), 0]);
  });

  it("has the notes of pitches.h", () => {
    const setup = "say(NOTE_B0); say(NOTE_A4); say(NOTE_FS5); say(NOTE_DS8);";
    expect(logOf({ globals: '#include "pitches.h"', setup }).serial).toBe("31 440 740 4978 ");
  });
});

describe("one pin wired to another", () => {
  const printed = (globals: string, setup: string) => {
    const code = `${globals} void setup() { Serial.begin(9600); ${setup} } void loop() {}`;
    return Number(new Bench(code, {}, ["D9 D2"]).runFor(1200).serial[0]);
  };

  it("measures PWM with pulseIn", () => {
    const micros = printed("", "analogWrite(9, 64); Serial.println(pulseIn(2, HIGH));");
    expect(micros).toBeCloseTo(510, -1.3);
  });

  it("counts a tone's edges with an interrupt", () => {
    const setup =
      "attachInterrupt(0, count, RISING); tone(9, 300); delay(1000); Serial.println(n);";
    expect(printed(COUNTER, setup)).toBeCloseTo(300, -0.7);
  });
});

it("leaves blips out of the log once a pin has changed very often", () => {
  const setup = `pinMode(4, OUTPUT);
    for (long i = 0; i < 30000; i++) { digitalWrite(4, i & 1); if (i % 10001 == 10000) delay(5); }`;
  const duties = dutiesOf(logOf({ setup }), 4);
  expect(duties).toEqual([0, 255, 255]);
});
