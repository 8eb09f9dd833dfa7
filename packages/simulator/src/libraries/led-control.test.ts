import type { MatrixView } from "@uno/simulator/parts/displays/matrix";
import { Bench } from "@uno/simulator/testing/bench";
import { hintsOf, moduleBench, SUPPLY, sketchOf, wiresOf } from "@uno/simulator/testing/modules";
import { expect, it } from "vitest";

const WIRING = `${SUPPLY} DIN:D12 CLK:D11 CS:D10`;
const library = (count: number) =>
  `#include <LedControl.h>\nLedControl lc = LedControl(12, 11, 10, ${count});`;
const rowsOf = (bench: Bench, uid = "m") => bench.view<MatrixView>(uid).rows;

it("lights rows, columns and single dots", () => {
  const code =
    "lc.shutdown(0, false); lc.setColumn(0, 0, B11000000); lc.setRow(0, 3, 0x0F); lc.setLed(0, 7, 6, true); lc.setLed(0, 8, 0, true);";
  const bench = moduleBench("matrix", WIRING, sketchOf(library(1), code)).runFor(50);
  expect(rowsOf(bench)).toEqual([0x80, 0x80, 0, 0x0f, 0, 0, 0, 0x02]);
});

it("stays dark until it is woken, and says so", () => {
  const bench = moduleBench("matrix", WIRING, sketchOf(library(1), "lc.setRow(0, 0, 255);")).runFor(
    600,
  );
  expect(rowsOf(bench)[0]).toBe(0);
  expect(hintsOf(bench)).toEqual(["matrixAsleep"]);
});

it("reaches each module of a chain", () => {
  const code = "for (int i = 0; i < 2; i++) { lc.shutdown(i, false); lc.setRow(i, 0, 5 + i); }";
  const bench = new Bench(sketchOf(library(2), code), { m: "matrix", n: "matrix" }, [
    ...wiresOf("m", WIRING),
    ...wiresOf("n", "VCC:m.VCC2 GND:m.GND2 DIN:m.DOUT CLK:m.CLK2 CS:m.CS2"),
  ]).runFor(100);
  expect([rowsOf(bench)[0], rowsOf(bench, "n")[0]]).toEqual([5, 6]);
  expect(hintsOf(bench)).toEqual([]);
});

it("follows shiftOut without the library", () => {
  const send =
    "void send(byte a, byte b) { digitalWrite(10, LOW); shiftOut(12, 11, MSBFIRST, a); shiftOut(12, 11, MSBFIRST, b); digitalWrite(10, HIGH); }";
  const code =
    "for (int pin = 10; pin <= 12; pin++) pinMode(pin, OUTPUT); send(11, 7); send(12, 1); send(2, 0xA5);";
  expect(rowsOf(moduleBench("matrix", WIRING, sketchOf(send, code)).runFor(50))[1]).toBe(0xa5);
});
