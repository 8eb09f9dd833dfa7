import { definePart } from "@uno/simulator/parts/definition";
import { GND, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { pinRow } from "@uno/simulator/parts/pins";

const REGISTER = { decode: 9, intensity: 10, scanLimit: 11, awake: 12, test: 15 };
/** The segments that the chip's own digit decoder lights: 0 to 9, -, E, H, L, P and blank. */
const DECODED = [
  0x7e, 0x30, 0x6d, 0x79, 0x33, 0x5b, 0x5f, 0x70, 0x7f, 0x7b, 1, 0x4f, 0x37, 0x0e, 0x67, 0,
];

interface Max7219 {
  /** 1 to 8 are the rows. */
  registers: number[];
  shifted: number;
  /** DOUT follows on the falling edge, so that the next module takes the old bit first. */
  carry: number;
  everAwake: boolean;
}

export interface MatrixView {
  /** Eight rows from the top. The highest bit is the left dot, as in setRow. */
  rows: number[];
  brightness: number;
}

/** Takes a word as it is sent: the register above its value. */
export function writeRegister(chip: Max7219, word: number): void {
  chip.registers[(word >> 8) & 0x0f] = word & 0xff;
  chip.everAwake ||= (chip.registers[REGISTER.awake] & 1) === 1;
}

function litRow(registers: number[], row: number): number {
  if (registers[REGISTER.test] & 1) return 0xff;
  if (!(registers[REGISTER.awake] & 1) || row > (registers[REGISTER.scanLimit] & 7)) return 0;
  const value = registers[row + 1];
  return (registers[REGISTER.decode] >> row) & 1 ? DECODED[value & 0x0f] | (value & 0x80) : value;
}

/** A MAX7219 module. The pins at its top lead on to the next module of a chain. */
export const matrix = definePart<Max7219, MatrixView>({
  id: "matrix",
  shape: {
    width: 100,
    height: 170,
    pins: [
      ...pinRow({ x: 30, y: 170 }, "down", [
        VCC,
        GND,
        ["DIN", "digital"],
        ["CS", "digital"],
        ["CLK", "digital"],
      ]),
      ...pinRow({ x: 30, y: 0 }, "up", [
        ["VCC2", "power", "VCC"],
        ["GND2", "ground", "GND"],
        ["DOUT", "digital"],
        ["CS2", "digital", "CS"],
        ["CLK2", "digital", "CLK"],
      ]),
    ],
    joined: ["VCC", "GND", "CS", "CLK"].map((pin) => [pin, `${pin}2`]),
  },
  model: {
    supply: moduleSupply(4, 80),
    elements: [{ kind: "output", pin: "DOUT", level: ({ state }) => state.carry }],
    initialState: () => ({
      registers: new Array(16).fill(0),
      shifted: 0,
      carry: 0,
      everAwake: false,
    }),
    watches: ["CLK", "CS"],
    onEdge(part, pin, level) {
      const { state } = part;
      if (pin === "CS") {
        if (level === 1) writeRegister(state, state.shifted);
      } else if (level === 1) {
        state.shifted = ((state.shifted << 1) | (part.level("DIN") ?? 0)) & 0xffff;
      } else {
        state.carry = state.shifted >> 15;
      }
    },
    view: ({ state: { registers } }) => ({
      rows: Array.from({ length: 8 }, (_, row) => litRow(registers, row)),
      brightness: ((registers[REGISTER.intensity] & 0x0f) + 1) / 16,
    }),
    hints: ({ state }) =>
      !state.everAwake && state.registers.slice(1, 9).some((row) => row !== 0)
        ? [{ code: "matrixAsleep", pins: ["DIN"] }]
        : [],
  },
});
