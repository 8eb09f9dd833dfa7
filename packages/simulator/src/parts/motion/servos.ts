import { clamp } from "@uno/simulator/clamp";
import { definePart } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply, VCC } from "@uno/simulator/parts/module";
import { type Rotor, type RotorView, turning } from "@uno/simulator/parts/motion/rotor";

const PULSE_AT_0 = 544;
const PULSE_AT_180 = 2400;
/** An SG90 takes a tenth of a second for 60 degrees. */
const DEGREES_PER_MICRO = 60 / 100_000;

const STOP_PULSE = 1500;
const DEAD_BAND_MICROS = 35;
const FULL_SPEED_MICROS = 700;
const FULL_RPM = 110;

const shape = moduleShape(120, 130, [GND, VCC, ["SIG", "digital"]]);
const supply = moduleSupply(4, 100, 7.2);

/** The horn left `from` at the time `since`, on its way to `target`. */
interface Horn {
  from: number;
  target: number;
  since: number;
}

export interface ServoView {
  /** Where the horn is now, in whole degrees. */
  angle: number;
}

function hornAngle({ from, target, since }: Horn, now: number): number {
  const reach = (now - since) * DEGREES_PER_MICRO;
  return clamp(target, from - reach, from + reach);
}

export const servo = definePart<Horn, ServoView>({
  id: "servo",
  shape,
  model: {
    supply,
    initialState: () => ({ from: 90, target: 90, since: 0 }),
    onChange(part) {
      const from = hornAngle(part.state, part.now);
      const pulse = part.powered ? part.pulse("SIG") : 0;
      const asked = clamp((180 * (pulse - PULSE_AT_0)) / (PULSE_AT_180 - PULSE_AT_0), 0, 180);
      part.state = { from, target: pulse > 0 ? asked : from, since: part.now };
    },
    view: ({ state, now }) => ({ angle: Math.round(hornAngle(state, now)) }),
  },
});

/** An FS90R: pulses shorter than 1.5 ms turn it clockwise, and longer ones anticlockwise. */
export const continuousServo = definePart<Rotor, RotorView>({
  id: "continuous-servo",
  shape,
  model: {
    supply,
    ...turning((part) => {
      const pulse = part.pulse("SIG");
      const offset = STOP_PULSE - pulse;
      if (pulse === 0 || Math.abs(offset) < DEAD_BAND_MICROS) return 0;
      return FULL_RPM * clamp(offset / FULL_SPEED_MICROS, -1, 1);
    }),
  },
});
