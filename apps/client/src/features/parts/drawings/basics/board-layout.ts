import type { Rect } from "@uno/circuit/shape";

const box = (x: number, y: number, width: number, height: number): Rect => ({
  x,
  y,
  width,
  height,
});

/** Where the notable parts of our Uno drawing lie, in the board's own units. */
export const BOARD_LAYOUT = {
  usb: box(4, 38, 64, 46),
  powerJack: box(20, 161, 56, 36),
  resetButton: box(42, 8, 26, 26),
  digitalHeaderHigh: box(95, 5, 100, 10),
  digitalHeaderLow: box(205, 5, 80, 10),
  powerHeader: box(135, 195, 80, 10),
  analogHeader: box(225, 195, 60, 10),
  microcontroller: box(143, 119, 142, 34),
  usbChip: box(88, 61, 24, 24),
  crystal: box(80, 98, 44, 18),
  regulator: box(40, 122, 30, 28),
  capacitors: box(84, 161, 48, 24),
  icsp: box(272, 82, 20, 30),
  ledL: box(125, 49, 24, 10),
  ledTx: box(125, 66, 24, 10),
  ledRx: box(125, 77, 24, 10),
  ledOn: box(254, 63, 26, 10),
} satisfies Record<string, Rect>;
