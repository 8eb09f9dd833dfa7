import type { Part, PartModel } from "@uno/simulator/parts/definition";

/** A shaft that has turned at a steady speed since it stood at `angle`. */
export interface Rotor {
  angle: number;
  rpm: number;
  since: number;
}

export interface RotorView {
  /** Turns a minute, negative when anticlockwise. */
  rpm: number;
  angle: number;
}

const DEGREES_PER_MICRO_AT_1_RPM = 360 / 60e6;

const angleAt = ({ angle, rpm, since }: Rotor, now: number): number =>
  (angle + rpm * (now - since) * DEGREES_PER_MICRO_AT_1_RPM) % 360;

/** The behaviour of any motor that turns round and round. */
export const turning = (rpmOf: (part: Part) => number): PartModel<Rotor, RotorView> => ({
  initialState: () => ({ angle: 0, rpm: 0, since: 0 }),
  onChange(part) {
    const rpm = part.powered ? rpmOf(part) : 0;
    part.state = { angle: angleAt(part.state, part.now), rpm, since: part.now };
  },
  view: ({ state, now }) => ({
    rpm: Math.round(state.rpm) || 0,
    angle: Math.round(angleAt(state, now)) || 0,
  }),
});
