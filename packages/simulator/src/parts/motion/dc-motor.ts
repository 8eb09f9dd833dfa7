import { definePart } from "@uno/simulator/parts/definition";
import { type Rotor, type RotorView, turning } from "@uno/simulator/parts/motion/rotor";
import { pinRow } from "@uno/simulator/parts/pins";

const RUNNING_OHM = 30;
const RPM_PER_VOLT = 200 / 6;
/** Below this, friction holds it. */
const STARTING_VOLTS = 1;

/** The yellow gear motor of robot kits. */
export const dcMotor = definePart<Rotor, RotorView>({
  id: "dc-motor",
  shape: {
    width: 80,
    height: 150,
    pins: pinRow(
      { x: 30, y: 150 },
      "down",
      [
        ["PLUS", "passive", "+"],
        ["MINUS", "passive", "−"],
      ],
      20,
    ),
  },
  model: {
    elements: [{ kind: "load", id: "coil", from: "PLUS", to: "MINUS", ohm: RUNNING_OHM }],
    ...turning((part) => {
      const volts = part.amps("coil") * RUNNING_OHM;
      return Math.abs(volts) < STARTING_VOLTS ? 0 : volts * RPM_PER_VOLT;
    }),
  },
});
