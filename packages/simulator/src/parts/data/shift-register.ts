import type { Element } from "@uno/circuit/element";
import { definePart, type Part } from "@uno/simulator/parts/definition";
import { chipShape, GND, moduleSupply, VCC } from "@uno/simulator/parts/module";
import type { PinSpec } from "@uno/simulator/parts/pins";

const OUTPUTS = ["Q0", "Q1", "Q2", "Q3", "Q4", "Q5", "Q6", "Q7"];
const OUTPUT_OHM = 35;

interface ShiftRegisterState {
  shifted: number;
  latched: number;
  /** Q7S follows on the falling edge, so that the next chip in a chain takes the old bit first. */
  carry: number;
  enabled: boolean;
}

export interface ShiftRegisterView {
  /** The outputs as a byte with Q0 lowest, or null while they are off. */
  outputs: number | null;
}

const output = (pin: string, bit: number): Element<Part<ShiftRegisterState>> => ({
  kind: "output",
  pin,
  ohm: OUTPUT_OHM,
  level: ({ state }) => (state.enabled ? (state.latched >> bit) & 1 : null),
});

/** A 74HC595. */
export const shiftRegister = definePart<ShiftRegisterState, ShiftRegisterView>({
  id: "shift-register",
  shape: chipShape([
    ...OUTPUTS.slice(1).map((id): PinSpec => [id, "digital"]),
    GND,
    ...["Q7S", "MR", "SHCP", "STCP", "OE", "DS", "Q0"].map((id): PinSpec => [id, "digital"]),
    VCC,
  ]),
  model: {
    supply: moduleSupply(2, 0.1, 7),
    elements: [
      ...OUTPUTS.map(output),
      { kind: "output", pin: "Q7S", level: ({ state }) => state.carry },
    ],
    initialState: () => ({ shifted: 0, latched: 0, carry: 0, enabled: false }),
    watches: ["SHCP", "STCP", "MR"],
    onEdge(part, pin, level) {
      const { state } = part;
      if (part.level("MR") !== 1) state.shifted = 0;
      else if (pin === "SHCP" && level === 1) {
        state.shifted = ((state.shifted << 1) | (part.level("DS") ?? 0)) & 0xff;
      }
      if (pin === "STCP" && level === 1) state.latched = state.shifted;
      if (pin !== "STCP" && level === 0) state.carry = state.shifted >> 7;
    },
    onChange(part) {
      part.state.enabled = part.powered && part.level("OE") === 0;
    },
    view: ({ state }) => ({ outputs: state.enabled ? state.latched : null }),
    hints(part) {
      const needs = [
        { pin: "OE", level: 0, code: "shiftRegisterDisabled" },
        { pin: "MR", level: 1, code: "shiftRegisterReset" },
      ];
      return needs
        .filter(
          ({ pin, level }) =>
            part.powered && part.boardPin(pin) === null && part.level(pin) !== level,
        )
        .map(({ pin, code }) => ({ code, pins: [pin] }));
    },
  },
});
