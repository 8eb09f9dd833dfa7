import { definePart, type Part } from "@uno/simulator/parts/definition";
import { moduleShape, moduleSupply } from "@uno/simulator/parts/module";
import type { PinSpec } from "@uno/simulator/parts/pins";

const COILS = ["IN1", "IN2", "IN3", "IN4"];
const HALF_STEPS_PER_TURN = 4096;
/** The pins of one step change one after another, far faster than the rotor can notice. */
const SETTLE_MICROS = 100;
/** About 20 turns a minute. */
const FASTEST_HALF_STEP_MICROS = 700;

interface StepperState {
  halfSteps: number;
  /** Which of eight ways the coils last pulled. */
  field: number | null;
  steppedAt: number;
  settling: boolean;
  /** Steps in a row that the rotor could not follow. */
  missed: number;
  trouble: "stepperOrder" | "stepperTooFast" | null;
}

export interface StepperView {
  /** In degrees from where it started, counting whole turns. */
  angle: number;
  /** The driver's four lights. */
  coils: boolean[];
}

const coilsOf = (part: Part): boolean[] =>
  COILS.map((pin) => part.powered && part.level(pin) === 1);

/** Null where no coil is on, or opposite coils cancel. */
function fieldOf(part: Part): number | null {
  const [a, b, c, d] = coilsOf(part).map(Number);
  if (a === c && b === d) return null;
  return (Math.round(Math.atan2(b - d, a - c) / (Math.PI / 4)) + 8) % 8;
}

function follow(state: StepperState, field: number, now: number): void {
  const turn = ((field - (state.field ?? field) + 12) % 8) - 4;
  state.field = field;
  if (turn === 0) return;
  const opposite = turn === -4;
  const tooFast = now - state.steppedAt < Math.abs(turn) * FASTEST_HALF_STEP_MICROS;
  state.steppedAt = now;
  if (!opposite && !tooFast) {
    state.halfSteps += turn;
    state.missed = 0;
  } else if (++state.missed > 2) {
    state.trouble = opposite ? "stepperOrder" : "stepperTooFast";
  }
}

/** A 28BYJ-48 on its ULN2003 driver board. */
export const stepper = definePart<StepperState, StepperView>({
  id: "stepper",
  shape: moduleShape(110, 190, [
    ...COILS.map((id): PinSpec => [id, "digital"]),
    ["GND", "ground", "−"],
    ["VCC", "power", "+"],
  ]),
  model: {
    supply: moduleSupply(4, 200, 12.5),
    initialState: () => ({
      halfSteps: 0,
      field: null,
      steppedAt: 0,
      settling: false,
      missed: 0,
      trouble: null,
    }),
    watches: COILS,
    onEdge(part) {
      if (!part.state.settling) part.schedule(SETTLE_MICROS, 0);
      part.state.settling = true;
    },
    onTimer(part) {
      part.state.settling = false;
      const field = fieldOf(part);
      if (field !== null) follow(part.state, field, part.now);
    },
    view: (part) => ({
      angle: Math.round((360 * part.state.halfSteps) / HALF_STEPS_PER_TURN) || 0,
      coils: coilsOf(part),
    }),
    hints: ({ state }) => (state.trouble ? [{ code: state.trouble, pins: COILS }] : []),
  },
});
