import { definePart, type Part } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";

/** With the time screw turned right down. */
const HOLD_MICROS = 2_500_000;

interface PirState {
  /** How many movements have ended within the hold time. */
  recent: number;
}

export interface PirView {
  motion: boolean;
}

const seesMotion = (part: Part<PirState>): boolean =>
  part.powered && (part.control("motion") === 1 || part.state.recent > 0);

/** An HC-SR501. It has its own regulator, so that its HIGH is 3.3 V. */
export const pir = definePart<PirState, PirView>({
  id: "pir",
  shape: moduleShape(100, 110, [VCC, ["OUT", "digital"], GND]),
  controls: [
    { id: "motion", kind: "press", initial: 0, area: { x: 25, y: 13, width: 50, height: 50 } },
  ],
  model: {
    supply: moduleSupply(4.2, 0.1, 20),
    elements: [{ kind: "voltage", pin: "OUT", volts: (part) => (seesMotion(part) ? 3.3 : 0) }],
    initialState: () => ({ recent: 0 }),
    onControl(part, id, previous) {
      if (part.control(id) >= previous) return;
      part.state.recent++;
      part.schedule(HOLD_MICROS, 0);
    },
    onTimer({ state }) {
      state.recent = Math.max(0, state.recent - 1);
    },
    view: (part) => ({ motion: seesMotion(part) }),
  },
});
