import { buildCircuit } from "@uno/content/circuit-plan";
import { buildList } from "@uno/content/real-build/build-list";
import { extraHeaders, sketchForIde } from "@uno/content/real-build/ide-sketch";
import { expect, test } from "vitest";

test("lists equal parts together, then each plugged leg and each wire", () => {
  const circuit = buildCircuit({
    parts: [
      { uid: "b", defId: "breadboard", x: 400, y: 0 },
      { uid: "led1", defId: "led", x: 410, y: 0, props: { colour: "green" } },
      { uid: "r1", defId: "resistor", x: 0, y: 300 },
      { uid: "r2", defId: "resistor", x: 0, y: 400, props: { resistanceOhm: 220 } },
    ],
    connections: [
      ["board.D9", "r2.1"],
      ["b.bn3", "board.GND2"],
    ],
  });
  const { parts, connections } = buildList(circuit, "en");
  expect(parts.slice(2).map(({ count, name }) => `${count} ${name}`)).toEqual([
    "1 LED (green)",
    "2 Resistor (220 Ω: red, red, brown, gold)",
    "2 Jumper wire",
    "1 USB cable",
  ]);
  expect(connections.map(({ from, to }) => `${from} > ${to}`)).toEqual([
    "LED (green), long leg (+) > Breadboard, hole j1 (plug it in)",
    "LED (green), short leg (−) > Breadboard, hole j3 (plug it in)",
    expect.stringMatching(/Uno.*, pin ~9 > Resistor \(220 Ω\) 2, leg 1$/),
    expect.stringMatching(/^Breadboard, bottom − rail > .*Uno.*, pin GND$/),
  ]);
});

test("the copied sketch brings its own note names", () => {
  expect(sketchForIde('#include "pitches.h"\nint tune[] = {NOTE_A4, NOTE_C4};')).toBe(
    "#define NOTE_C4 262\n#define NOTE_A4 440\nint tune[] = {NOTE_A4, NOTE_C4};",
  );
});

test("only libraries that do not come with the board are named", () => {
  expect(
    extraHeaders(
      '#include <Wire.h>\n#include <math.h>\n#include <util/delay.h>\n#include "DHT.h"\n// #include <Servo.h>',
    ),
  ).toEqual(["DHT.h"]);
});

test("gives the IDE plain quotes and spaces", () => {
  expect(sketchForIde("\ufeffSerial.print(“Hi”,\u00a01);")).toBe('Serial.print("Hi", 1);');
});
