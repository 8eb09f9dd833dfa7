import { type BranchKind, CONTACT_OHM, type Device, OFF, PULLUP } from "@uno/circuit/branch";
import type { Equations } from "@uno/circuit/solver/equations";
import { JUNCTIONS, junctionAmps, junctionConductance } from "@uno/circuit/solver/junction";
import { HIGH_VOLTS, PULLUP_OHM, SUPPLY_VOLTS } from "@uno/circuit/uno";

/** Beyond the supply by this much, the chip's protection diodes conduct. */
export const CLAMP_VOLTS = 0.5;
const KNEE_VOLTS = 0.1;
const SATURATED_OHM = 1;
const REVERSE_GAIN = 0.01;
const MOSFET_SIEMENS_PER_SQUARE_VOLT = 1;
/** Less than this does not hold a pin against noise. */
const HOLDING_AMPS = 1e-6;

/** One pass over the devices at the present voltages. */
export interface Pass {
  volts: Float64Array;
  equations: Equations;
  /** Told of each pair of nodes that a device holds together. */
  hold(a: number, b: number): void;
}

/** Enters a device into the equations, and returns its current. */
type Law = (pass: Pass, device: Device, value: number) => number;

/** A resistance in series with a voltage by which `from` rests above `to`. */
function conduct(pass: Pass, from: number, to: number, ohm: number, offset = 0): number {
  const siemens = 1 / Math.max(ohm, CONTACT_OHM);
  const amps = (pass.volts[from] - pass.volts[to] - offset) * siemens;
  pass.equations.flow(from, to, amps);
  pass.equations.slope(from, to, from, to, siemens);
  pass.hold(from, to);
  return amps;
}

const resistor: Law = (pass, { nodes }, ohm) => conduct(pass, nodes[0], nodes[1], ohm);

const junction =
  (kind: keyof typeof JUNCTIONS, holdingAmps: number): Law =>
  (pass, { nodes: [from, to] }, rated) => {
    const amps = junctionAmps(JUNCTIONS[kind], rated, pass.volts[from] - pass.volts[to]);
    pass.equations.flow(from, to, amps);
    pass.equations.slope(from, to, from, to, junctionConductance(JUNCTIONS[kind], amps));
    if (amps > holdingAmps) pass.hold(from, to);
    return amps;
  };

const pin: Law = (pass, { nodes: [node, ground], ohm }, value) => {
  if (value >= 0) return conduct(pass, node, ground, ohm, value * SUPPLY_VOLTS);
  const volts = pass.volts[node];
  const limit = Math.max(-CLAMP_VOLTS, Math.min(SUPPLY_VOLTS + CLAMP_VOLTS, volts));
  const clamped = limit === volts ? 0 : conduct(pass, node, ground, ohm, limit);
  return clamped + (value === PULLUP ? conduct(pass, node, ground, PULLUP_OHM, SUPPLY_VOLTS) : 0);
};

const output: Law = (pass, { nodes: [node, minus, plus], ohm }, level) => {
  if (level === OFF) return 0;
  // The current comes from the nearer side of the supply, and the other side only sets the voltage.
  const [near, far, share] = level > 0.5 ? [plus, minus, 1 - level] : [minus, plus, level];
  pass.equations.slope(node, near, far, near, -share / ohm);
  return conduct(pass, node, near, ohm, share * (pass.volts[far] - pass.volts[near]));
};

const driver: Law = (pass, { nodes: [node, ground, high, input, enable], ohm }, value) => {
  const isHigh = (control: number): boolean =>
    pass.volts[control] - pass.volts[ground] >= HIGH_VOLTS;
  if (value === OFF || !isHigh(enable)) return 0;
  return conduct(pass, node, isHigh(input) ? high : ground, ohm);
};

const npn: Law = (pass, { nodes: [from, to, base, cathode], factor, optical }, rated) => {
  const { volts, equations } = pass;
  const input = optical ? JUNCTIONS.led : JUNCTIONS.base;
  const baseAmps = junctionAmps(input, rated, volts[base] - volts[cathode]);
  const across = volts[from] - volts[to];
  const gain = across < 0 ? factor * REVERSE_GAIN : factor;
  const most = gain * baseAmps;
  // A smooth knee between the saturated switch and the current source.
  const knee = KNEE_VOLTS + SATURATED_OHM * most;
  const span = Math.abs(across) + knee;
  const amps = (most * across) / span;
  const byMost = (across * (Math.abs(across) + KNEE_VOLTS)) / span ** 2;
  equations.flow(from, to, amps);
  equations.slope(from, to, from, to, (most * knee) / span ** 2);
  equations.slope(from, to, base, cathode, byMost * gain * junctionConductance(input, baseAmps));
  if (baseAmps > HOLDING_AMPS) pass.hold(from, to);
  return amps;
};

const mosfet: Law = (pass, { nodes: [from, to, gate], factor }) => {
  const overdrive = pass.volts[gate] - pass.volts[to] - factor;
  if (overdrive <= 0) return 0;
  const siemens = MOSFET_SIEMENS_PER_SQUARE_VOLT * overdrive ** 2;
  const across = pass.volts[from] - pass.volts[to];
  pass.equations.flow(from, to, siemens * across);
  pass.equations.slope(from, to, from, to, siemens);
  pass.equations.slope(from, to, gate, to, (2 * siemens * across) / overdrive);
  pass.hold(from, to);
  return siemens * across;
};

export const LAWS: Record<BranchKind, Law> = {
  resistor,
  load: resistor,
  supply: resistor,
  switch: (pass, device, closed) => (closed ? resistor(pass, device, CONTACT_OHM) : 0),
  led: junction("led", HOLDING_AMPS),
  base: junction("base", HOLDING_AMPS),
  // A plain diode passes a level on to an input that draws nothing.
  diode: junction("diode", 1e-11),
  source: (pass, { nodes, ohm }, volts) => conduct(pass, nodes[0], nodes[1], ohm, -volts),
  voltage: (pass, { nodes, ohm }, volts) =>
    volts === OFF ? 0 : conduct(pass, nodes[0], nodes[1], ohm, volts),
  pin,
  output,
  driver,
  npn,
  mosfet,
};
