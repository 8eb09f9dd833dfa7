import { type Branch, isModuleOutput, OFF, PULLUP } from "@uno/circuit/branch";
import type { Meter } from "@uno/circuit/meter";
import { pinName } from "@uno/circuit/pin-name";
import { analogValue, isInBetween, OUTPUT_OHM, PULLUP_OHM, SUPPLY_VOLTS } from "@uno/circuit/uno";
import { clamp } from "@uno/simulator/clamp";
import type { Bench } from "@uno/simulator/electronics/bench";
import { type ChipPin, SERVO_HERTZ } from "@uno/simulator/electronics/chip-pins";
import { bareShare, bareVolts, type ChipSide } from "@uno/simulator/electronics/chip-side";
import type { Probe } from "@uno/simulator/electronics/probe";
import type { PinView } from "@uno/simulator/snapshot";
import type { Message } from "@uno/sketch/diagnostic";

const FIRST_ANALOG_PIN = 14;

interface Reading {
  volts: number | null;
  share: number;
  meter?: Meter;
}

const rounded = (value: number): number => Math.round(value * 100) / 100 + 0;

/** How weakly a branch holds its node, in ohms. Infinity if it does not. */
function weakness(bench: Bench, { kind, index, ohm }: Branch): number {
  const { island, slot } = bench.places[index];
  const value = island.values[slot];
  if (kind === "resistor" || kind === "load" || kind === "supply") return value;
  if (kind === "switch") return value ? 0 : Infinity;
  if (kind === "pin" && value === PULLUP) return PULLUP_OHM;
  if (ohm > 0) return value === OFF ? Infinity : ohm;
  const conducts = Math.abs(island.state.amps[slot]) > 1e-6;
  return conducts ? 2 * OUTPUT_OHM : Infinity;
}

/** Names whatever has the firmest hold on a node. */
function reasonAt(bench: Bench, node: number, level: PinView["level"], self?: number): Message {
  const { netlist } = bench;
  const rail = netlist.rails.get(node);
  if (rail)
    return rail.volts === 0
      ? { code: "isGround" }
      : { code: "isSupply", values: { supply: rail.name } };
  const branches = netlist.branchesAt(node);
  if (level === "floating" || branches.length === 0) return { code: "undriven" };
  const holder = branches.reduce((best, branch) =>
    weakness(bench, branch) < weakness(bench, best) ? branch : best,
  );
  const part = holder.defId;
  if (holder.pin !== undefined) {
    if (holder.kind !== "pin") return { code: "heldOutside" };
    if (holder.pin === self) return { code: "pullupHolds" };
    return { code: "followsPin", values: { pin: pinName(netlist, holder.ends[0]) } };
  }
  if (level === "analog" && self === undefined && !isModuleOutput(holder))
    return { code: "inBetween" };
  const code = level === "high" ? "pulledHigh" : level === "low" ? "pulledLow" : "setByPart";
  return { code, values: { part } };
}

function outputReason({ value, wave, hertz, line }: ChipPin): Message {
  if (wave === "pwm") return { code: "wrotePwm", values: { line, value: Math.round(value * 255) } };
  if (wave === "tone") return { code: "wroteTone", values: { line, hertz } };
  if (wave === "servo") {
    return {
      code: "wroteServo",
      values: { line, micros: Math.round((value * 1e6) / SERVO_HERTZ) },
    };
  }
  return { code: value ? "wroteHigh" : "wroteLow", values: { line } };
}

/** `pins` are the I/O pins on the node, one bit a pin. */
function levelOf(
  chip: ChipSide,
  reading: Reading,
  pins: number,
  exact: boolean,
): Omit<PinView, "reason"> & { fast?: true } {
  const { volts, share, meter } = reading;
  const { now, history, pinUse } = chip;
  if (!exact && meter?.isFast(now)) {
    const mean = rounded(meter.average(now));
    return { level: "pwm", share: mean, volts: rounded(mean * SUPPLY_VOLTS), fast: true };
  }
  if (volts === null) return { level: "floating", share: 0, volts };
  if (share > 0 && share < 1) return { level: "pwm", share, volts: rounded(volts) };

  const isJudged = pins & (history.digitalReads | history.pullups | ((1 << FIRST_ANALOG_PIN) - 1));
  if (
    !(pins & pinUse.outputs) &&
    (pins & history.analogReads || (isInBetween(volts) && !isJudged))
  ) {
    const view = {
      level: "analog",
      share: rounded(clamp(volts / SUPPLY_VOLTS, 0, 1)),
      volts: rounded(volts),
    } as const;
    return pins ? { ...view, analog: analogValue(volts) } : view;
  }
  const view = { level: share ? "high" : "low", share, volts: rounded(volts) } as const;
  return !exact && meter?.pulsed(now) ? { ...view, pulsed: true } : view;
}

/** The view of a node, as it is shown on the pins of parts. */
export function nodeView(chip: ChipSide, bench: Bench, probe: Probe, self?: number): PinView {
  const { node, meter } = probe;
  const { netlist } = bench;
  const reading = { volts: probe.volts(), share: probe.share(), meter };
  const isRail = netlist.rails.has(node);
  const pins = netlist.ioPinsAt(node);
  // A rail that no analog input reads is HIGH or LOW, also at 3.3 V.
  const judged = isRail && self === undefined ? 1 : pins;
  const { fast, ...view } = levelOf(chip, reading, judged, bench.exact);
  if (pins === 0 && view.level !== "pwm") {
    // Behind its resistor, a dimmed LED's leg switches without ever reaching HIGH.
    const share = rounded(probe.shareInBetween(chip.now, bench.exact));
    if (share > 0 && share < 1)
      return { level: "pwm", share, volts: null, reason: { code: "pulsing" } };
  }
  return {
    ...view,
    reason: fast ? { code: "switchingFast" } : reasonAt(bench, node, view.level, self),
  };
}

function bareView(chip: ChipSide, pin: number, exact: boolean): PinView {
  const state = chip.pins[pin];
  const reading = { volts: bareVolts(state), share: bareShare(state), meter: chip.bareMeters[pin] };
  const { fast, ...view } = levelOf(chip, reading, 1 << pin, exact);
  const input = state.value === PULLUP ? "pullupHolds" : "unconnected";
  const code = state.held === OFF ? input : "heldOutside";
  return { ...view, reason: { code: fast ? "switchingFast" : code } };
}

export function ioPinView(chip: ChipSide, bench: Bench, pin: number): PinView {
  const state = chip.pins[pin];
  const place = bench.pinPlaces[pin];
  const view = place
    ? nodeView(chip, bench, bench.probeOf(place.island.plan.branches[place.slot].nodes[0]), pin)
    : bareView(chip, pin, bench.exact);
  if (state.value < 0) return { ...view, mode: state.value === PULLUP ? "pullup" : "input" };
  const reason = view.reason.code === "switchingFast" ? view.reason : outputReason(state);
  return { ...view, mode: "output", reason };
}
