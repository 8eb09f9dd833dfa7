import { JUNCTIONS, junctionAmps, junctionConductance } from "@uno/circuit/solver/junction";
import { HOLDING_AMPS, type Law } from "@uno/circuit/solver/law";

/** An optocoupler's forward gain over its reverse gain. */
const COUPLER_ASYMMETRY = 100;
const MOSFET_AMPS_PER_SQUARE_VOLT = 10;

/** Ebers and Moll: what the emitter's junction passes on, less what the collector's does. */
export const npn: Law = (pass, { nodes: [from, to, base] }, rated) => {
  const { volts, equations } = pass;
  const forward = junctionAmps(JUNCTIONS.base, rated, volts[base] - volts[to]);
  const reverse = junctionAmps(JUNCTIONS.base, rated, volts[base] - volts[from]);
  equations.flow(from, to, forward - reverse);
  equations.slope(from, to, base, to, junctionConductance(JUNCTIONS.base, forward));
  equations.slope(from, to, base, from, -junctionConductance(JUNCTIONS.base, reverse));
  if (forward + reverse > HOLDING_AMPS) pass.hold(from, to);
  return forward - reverse;
};

/** The same for a base that only light drives, which gives a closed form. */
export const optocoupler: Law = (pass, { nodes: [from, to, anode, cathode], factor }, rated) => {
  const { volts, equations } = pass;
  const { slope } = JUNCTIONS.base;
  const ledAmps = junctionAmps(JUNCTIONS.led, rated, volts[anode] - volts[cathode]);
  const across = volts[from] - volts[to];
  const opening = 1 / (1 + COUPLER_ASYMMETRY * Math.exp(-across / slope));
  const swing = factor * (1 + 1 / COUPLER_ASYMMETRY);
  const gain = swing * opening - factor / COUPLER_ASYMMETRY;
  equations.flow(from, to, gain * ledAmps);
  // Backwards the current is flat, and its tangent would fling a loose collector far past its rest.
  const steepness = across < 0 ? gain / across : (swing * opening * (1 - opening)) / slope;
  equations.slope(from, to, from, to, steepness * ledAmps);
  equations.slope(from, to, anode, cathode, gain * junctionConductance(JUNCTIONS.led, ledAmps));
  if (ledAmps > HOLDING_AMPS) pass.hold(from, to);
  return gain * ledAmps;
};

/** The square law, from both ends of the channel: a resistor while both are open, else a source. */
export const mosfet: Law = (pass, { nodes: [from, to, gate], factor }) => {
  const { volts, equations } = pass;
  const atSource = Math.max(0, volts[gate] - volts[to] - factor);
  const atDrain = Math.max(0, volts[gate] - volts[from] - factor);
  const amps = (MOSFET_AMPS_PER_SQUARE_VOLT * (atSource ** 2 - atDrain ** 2)) / 2;
  equations.flow(from, to, amps);
  equations.slope(from, to, gate, to, MOSFET_AMPS_PER_SQUARE_VOLT * atSource);
  equations.slope(from, to, gate, from, -MOSFET_AMPS_PER_SQUARE_VOLT * atDrain);
  if (atSource + atDrain > 0) pass.hold(from, to);
  return amps;
};
