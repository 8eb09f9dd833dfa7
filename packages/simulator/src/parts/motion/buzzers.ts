import { definePart, type Part } from "@uno/simulator/parts/definition";
import { moduleShape } from "@uno/simulator/parts/module";

const OWN_HERTZ = 2300;
const SOUNDING_AMPS = 0.004;
const FLOWING_AMPS = 1e-5;
/** Half a wave of the lowest tone that can be heard. */
const WAVE_GAP_MICROS = 25_000;
const STEADY_MICROS = 200_000;

export interface BuzzerView {
  /** In hertz, and 0 while silent. */
  pitch: number;
}

const shape = moduleShape(
  60,
  70,
  [
    ["PLUS", "passive", "+"],
    ["MINUS", "passive", "−"],
  ],
  20,
);

/** It has its own oscillator, and sounds whenever current flows the right way. */
export const activeBuzzer = definePart<undefined, BuzzerView>({
  id: "active-buzzer",
  shape,
  model: {
    elements: [{ kind: "resistor", id: "body", from: "PLUS", to: "MINUS", ohm: 220 }],
    view: (part) => ({ pitch: part.amps("body") > SOUNDING_AMPS ? OWN_HERTZ : 0 }),
    hints: (part) =>
      part.amps("body") < -SOUNDING_AMPS
        ? [{ code: "buzzerReversed", pins: ["PLUS", "MINUS"] }]
        : [],
  },
});

interface PiezoState {
  /** When it last carried current, which it does for only half of each wave. */
  flowedAt: number;
  flowing: boolean;
  /** When the current last began. */
  startedAt: number;
  hasSounded: boolean;
}

function pitchOf(part: Part<PiezoState>): number {
  const inCircuit = part.state.flowing || part.now - part.state.flowedAt < WAVE_GAP_MICROS;
  return inCircuit ? Math.round(part.pitch("PLUS") || part.pitch("MINUS")) : 0;
}

/** A piezo disc: it sounds at the rate at which it is switched. */
export const passiveBuzzer = definePart<PiezoState, BuzzerView>({
  id: "passive-buzzer",
  shape,
  model: {
    elements: [{ kind: "resistor", id: "body", from: "PLUS", to: "MINUS", ohm: 2000 }],
    initialState: () => ({
      flowedAt: -WAVE_GAP_MICROS,
      flowing: false,
      startedAt: 0,
      hasSounded: false,
    }),
    onChange(part) {
      const { state } = part;
      if (state.flowing) state.flowedAt = part.now;
      else state.startedAt = part.now;
      state.flowing = Math.abs(part.amps("body")) > FLOWING_AMPS;
      state.hasSounded ||= pitchOf(part) > 0;
    },
    view: (part) => ({ pitch: pitchOf(part) }),
    hints: ({ state, now }) =>
      state.flowing && !state.hasSounded && now - state.startedAt > STEADY_MICROS
        ? [{ code: "buzzerNeedsTone", pins: ["PLUS"] }]
        : [],
  },
});
