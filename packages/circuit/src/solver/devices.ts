import { type BranchKind, CONTACT_OHM, OFF, PULLUP } from "@uno/circuit/branch";
import {
  JUNCTIONS,
  type Junction,
  junctionAmps,
  junctionConductance,
} from "@uno/circuit/solver/junction";
import { HOLDING_AMPS, type Law, type Pass } from "@uno/circuit/solver/law";
import { mosfet, npn, optocoupler } from "@uno/circuit/solver/transistors";
import { HIGH_VOLTS, PULLUP_OHM, SUPPLY_VOLTS } from "@uno/circuit/uno";

/** Beyond the supply by this much, the chip's protection diodes conduct. */
export const CLAMP_VOLTS = 0.5;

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

/** A base draws only the share of the current that its gain leaves it. */
const junction =
  (kind: Junction, holdingAmps: number): Law =>
  (pass, { nodes: [from, to], factor }, rated) => {
    const gain = factor || 1;
    const amps = junctionAmps(kind, rated, pass.volts[from] - pass.volts[to]);
    pass.equations.flow(from, to, amps / gain);
    pass.equations.slope(from, to, from, to, junctionConductance(kind, amps) / gain);
    if (amps / gain > holdingAmps) pass.hold(from, to);
    return amps / gain;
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

export const LAWS: Record<BranchKind, Law> = {
  resistor,
  load: resistor,
  supply: resistor,
  switch: (pass, device, closed) => (closed ? resistor(pass, device, CONTACT_OHM) : 0),
  led: junction(JUNCTIONS.led, HOLDING_AMPS),
  base: junction(JUNCTIONS.base, HOLDING_AMPS),
  // A plain diode passes a level on to an input that draws nothing.
  diode: junction(JUNCTIONS.diode, 1e-11),
  source: (pass, { nodes, ohm }, volts) => conduct(pass, nodes[0], nodes[1], ohm, -volts),
  voltage: (pass, { nodes, ohm }, volts) =>
    volts === OFF ? 0 : conduct(pass, nodes[0], nodes[1], ohm, volts),
  pin,
  output,
  driver,
  npn,
  optocoupler,
  mosfet,
};
