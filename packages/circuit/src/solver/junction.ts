/** Shockley's equation behind a series resistance: the volts per e-fold of current, and the ohms. */
export const JUNCTIONS = {
  led: { slope: 0.05, ohm: 8 },
  diode: { slope: 0.026, ohm: 0.6 },
  /** For the current that a junction of a transistor passes on. Its base draws a share of that. */
  base: { slope: 0.026, ohm: 0.5 },
};

export type Junction = (typeof JUNCTIONS)["led"];

/** The current at which a forward voltage is stated. */
export const RATED_AMPS = 0.02;

export function junctionVolts({ slope, ohm }: Junction, rated: number, amps: number): number {
  return rated + slope * Math.log(amps / RATED_AMPS) + ohm * (amps - RATED_AMPS);
}

/** Wright's omega function: the w for which w + ln w = z. */
function omega(z: number): number {
  if (z < -20) return Math.exp(z);
  let w = z > 1 ? z - Math.log(z) : Math.log(1 + Math.exp(z));
  for (let round = 0; round < 4; round++) w *= (1 + z - Math.log(w)) / (1 + w);
  return w;
}

/** The inverse of junctionVolts. It grows only linearly, so no voltage makes it overflow. */
export function junctionAmps({ slope, ohm }: Junction, rated: number, volts: number): number {
  const scaled = (RATED_AMPS * ohm) / slope;
  return (slope / ohm) * omega((volts - rated) / slope + scaled + Math.log(scaled));
}

export function junctionConductance({ slope, ohm }: Junction, amps: number): number {
  return amps / (slope + ohm * amps);
}
