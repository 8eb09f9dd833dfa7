import { type Branch, isModuleOutput, OFF, PULLUP } from "@uno/circuit/branch";
import type { Meter } from "@uno/circuit/meter";
import { pinName } from "@uno/circuit/pin-name";
import {
  analogValue,
  FIRST_ANALOG_PIN,
  isInBetween,
  OUTPUT_OHM,
  PULLUP_OHM,
  SUPPLY_VOLTS,
} from "@uno/circuit/uno";
import { clamp } from "@uno/simulator/clamp";
import type { Bench } from "@uno/simulator/electronics/bench";
import { type ChipPin, SERVO_HERTZ } from "@uno/simulator/electronics/chip-pins";
import { bareShare, bareVolts, type ChipSide } from "@uno/simulator/electronics/chip-side";
import type { Probe } from "@uno/simulator/electronics/probe";
import type { PinView } from "@uno/simulator/snapshot";
import type { Message } from "@uno/sketch/diagnostic";

const DIGITAL_PINS = (1 << FIRST_ANALOG_PIN) - 1;
const ANY_DIGITAL_PIN = 1;
const FAST: Message = { code: "switchingFast" };
const UNDRIVEN: Message = { code: "undriven" };

interface Reading {
  volts: number | null;
  share: number;
  /** Absent where this very instant is shown. */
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
  if (level === "floating" || branches.length === 0) return UNDRIVEN;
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

/** Whether a voltage is better shown as a number than as HIGH or LOW. */
function isAnalog({ history, outputs }: ChipSide, volts: number, pins: number): boolean {
  if (pins & outputs) return false;
  const isJudged = pins & (history.digitalReads | history.pullups | DIGITAL_PINS);
  return (pins & history.analogReads) !== 0 || (isInBetween(volts) && !isJudged);
}

/** `pins` are the I/O pins on the node, one bit a pin. Only fast switching has its reason yet. */
function levelView(chip: ChipSide, { volts, share, meter }: Reading, pins: number): PinView {
  if (meter?.isFast(chip.now)) {
    const mean = rounded(meter.average(chip.now));
    return { level: "pwm", share: mean, volts: rounded(mean * SUPPLY_VOLTS), reason: FAST };
  }
  if (volts === null) return { level: "floating", share: 0, volts, reason: UNDRIVEN };
  const view: PinView = { level: "pwm", share, volts: rounded(volts), reason: UNDRIVEN };
  if (share > 0 && share < 1) return view;
  if (isAnalog(chip, volts, pins)) {
    view.level = "analog";
    view.share = rounded(clamp(volts / SUPPLY_VOLTS, 0, 1));
    if (pins) view.analog = analogValue(volts);
    return view;
  }
  view.level = share ? "high" : "low";
  if (meter?.pulsed(chip.now)) view.pulsed = true;
  return view;
}

const readingOf = ({ exact }: Bench, probe: Probe): Reading => ({
  volts: probe.volts(),
  share: probe.share(),
  meter: exact ? undefined : probe.meter,
});

/** The view of a node, as it is shown on the pins of parts. */
export function nodeView(chip: ChipSide, bench: Bench, probe: Probe): PinView {
  const { netlist } = bench;
  const pins = netlist.ioPinsAt(probe.node);
  // A rail is HIGH or LOW, also at 3.3 V.
  const judged = netlist.rails.has(probe.node) ? ANY_DIGITAL_PIN : pins;
  const view = levelView(chip, readingOf(bench, probe), judged);
  if (pins === 0 && view.level !== "pwm") {
    // Behind its resistor, a dimmed LED's leg switches without ever reaching HIGH.
    const share = rounded(probe.shareInBetween(chip.now, bench.exact));
    if (share > 0 && share < 1)
      return { level: "pwm", share, volts: null, reason: { code: "pulsing" } };
  }
  if (view.reason !== FAST) view.reason = reasonAt(bench, probe.node, view.level);
  return view;
}

const bareReading = ({ pins, bareMeters }: ChipSide, { exact }: Bench, pin: number): Reading => ({
  volts: bareVolts(pins[pin]),
  share: bareShare(pins[pin]),
  meter: exact ? undefined : bareMeters[pin],
});

function bareReason({ value, held }: ChipPin): Message {
  if (held !== OFF) return { code: "heldOutside" };
  return { code: value === PULLUP ? "pullupHolds" : "unconnected" };
}

export function ioPinView(chip: ChipSide, bench: Bench, probe: Probe, pin: number): PinView {
  const state = chip.pins[pin];
  const isWired = bench.pinPlaces[pin] !== undefined;
  const view = isWired
    ? levelView(chip, readingOf(bench, probe), bench.netlist.ioPinsAt(probe.node))
    : levelView(chip, bareReading(chip, bench, pin), 1 << pin);
  view.mode = state.value >= 0 ? "output" : state.value === PULLUP ? "pullup" : "input";
  if (view.reason === FAST) return view;
  if (view.mode === "output") view.reason = outputReason(state);
  else view.reason = isWired ? reasonAt(bench, probe.node, view.level, pin) : bareReason(state);
  return view;
}
