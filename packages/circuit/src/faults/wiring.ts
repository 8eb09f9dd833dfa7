import type { Branch } from "@uno/circuit/branch";
import { findOutputConflict, findRailShort } from "@uno/circuit/faults/conflicts";
import { type Damage, LED_MAX_AMPS } from "@uno/circuit/faults/damage";
import { type FaultCode, milliamps, type PinUse } from "@uno/circuit/finding";
import { type Loop, loopsThrough, pinsOfLoop } from "@uno/circuit/loops";
import type { Wire } from "@uno/circuit/model";
import { pinName } from "@uno/circuit/pin-name";
import { GROUND_REF, PIN_AMPS, supplyFor } from "@uno/circuit/uno";
import { branchesOf, type WorstCase, waysFrom } from "@uno/circuit/ways";

/** Less than this across a supply trips the fuse of a USB port. */
const SHORT_OHM = 5;
/** Less than this is only wire and contacts. */
const BARE_OHM = 0.9;
/** No supply here pushes a harmful current through more. */
const HARMLESS_OHM = 400;
const LIT_AMPS = 0.001;

/** A wire from a pin to itself, or one that is there twice. */
export function findNeedlessWire(wires: Wire[]): { code: FaultCode; wireId: string } | null {
  const seen = new Set<string>();
  for (const { id, fromPin, toPin } of wires) {
    if (fromPin === toPin) return { code: "selfWire", wireId: id };
    const pair = [fromPin, toPin].sort().join(" ");
    if (seen.has(pair)) return { code: "duplicateWire", wireId: id };
    seen.add(pair);
  }
  return null;
}

/** A supply that reaches its own return through contacts, a diode or next to no resistance. */
function findShort(circuit: WorstCase): Damage | null {
  const { netlist, movable } = circuit;
  const crosses = ({ kind }: Branch): boolean =>
    kind === "switch" || kind === "resistor" || kind === "diode";
  const supplies = [
    ...[...netlist.rails]
      .filter(([node]) => node !== netlist.ground)
      .map(([node, { ref }]) => ({
        nodes: [netlist.ground, node],
        ends: [GROUND_REF, ref],
        kind: "rail",
      })),
    ...netlist.branches.filter(({ kind }) => kind === "source"),
  ];
  for (const { nodes, ends, kind } of supplies) {
    const way = waysFrom(circuit, nodes[1], true, { maxOhm: SHORT_OHM, crosses }).get(nodes[0]);
    if (!way) continue;
    const branches = branchesOf(way);
    const control = branches.find((branch) => movable.has(branch));
    const always = kind === "source" ? "batteryShort" : "short";
    const worked = control?.kind === "switch" ? "shortWhenClosed" : "shortWhenTurned";
    return {
      code: control ? worked : always,
      values: {
        part: control?.defId ?? "",
        pin: pinName(netlist, ends[1]),
        other: pinName(netlist, ends[0]),
      },
      pins: [...ends, ...branches.flatMap((branch) => branch.ends)],
    };
  }
  return null;
}

function ledFault({ netlist, movable }: WorstCase, loop: Loop): FaultCode | null {
  if (loop.ohm > BARE_OHM) return loop.amps > LED_MAX_AMPS ? "ledOverCurrent" : null;
  if (loop.amps < LIT_AMPS) return null;
  if (loop.branches.some((branch) => branch.kind === "resistor" && movable.has(branch))) {
    return "ledOnKnob";
  }
  const bypassed = loop.branches
    .flatMap(({ nodes }) => nodes.slice(0, 2))
    .flatMap((node) => netlist.branchesAt(node))
    .some(({ kind, nodes }) => kind === "resistor" && nodes[0] === nodes[1]);
  return bypassed ? "ledResistorBypassed" : "ledNoResistor";
}

const isWeak = ({ source, sink }: Loop): boolean =>
  [source, sink].some(({ output }) => output && output.kind !== "driver");

function harmIn(circuit: WorstCase, { kind }: Branch, loop: Loop): FaultCode | null {
  if (kind === "led") return ledFault(circuit, loop);
  if (kind === "base") return loop.ohm <= BARE_OHM ? "baseNoResistor" : null;
  return isWeak(loop) && loop.amps > PIN_AMPS ? "loadOnPin" : null;
}

/** An LED, a base or a motor that a pin or supply could push too much current through. */
function findHarmfulLoop(circuit: WorstCase, branch: Branch, use: PinUse): Damage | null {
  const { kind, defId } = branch;
  if (kind !== "led" && kind !== "base" && kind !== "load" && kind !== "supply") return null;
  // Any pin may become an output, unless the sketch is known to read it.
  const pins = kind === "base" ? use.outputs : use.outputs | ~use.reads;
  for (const forwards of kind === "load" ? [true, false] : [true]) {
    for (const loop of loopsThrough(circuit, branch, { forwards, maxOhm: HARMLESS_OHM, pins })) {
      const code = harmIn(circuit, branch, loop);
      if (!code) continue;
      const { ref } = loop.source.output || !loop.sink.output ? loop.source : loop.sink;
      const pin = pinName(circuit.netlist, ref);
      return {
        code,
        values: { part: defId, pin, milliamps: milliamps(loop.amps) },
        pins: pinsOfLoop(loop),
      };
    }
  }
  return null;
}

/** A module's supply pin on a rail that is too high for it, even before its ground is wired. */
function findHighSupply(
  { netlist }: WorstCase,
  { kind, uid, defId, nodes, ends }: Branch,
): Damage | null {
  const rail = kind === "supply" ? netlist.rails.get(nodes[0]) : undefined;
  const volts = netlist.parts.get(uid)?.supply?.maxVolts ?? 0;
  if (!rail || rail.volts <= volts) return null;
  return {
    code: "supplyTooHigh",
    values: { part: defId, supply: supplyFor(volts) },
    pins: [ends[0], rail.ref],
  };
}

/** What is wrong with the wiring itself, whatever the sketch writes and the controls are set to. */
export function findWiringFault(circuit: WorstCase, use: PinUse): Damage | null {
  const { netlist } = circuit;
  let found =
    findRailShort(netlist) ?? findShort(circuit) ?? findOutputConflict(netlist, use.outputs);
  for (const branch of netlist.branches) {
    found ??= findHighSupply(circuit, branch) ?? findHarmfulLoop(circuit, branch, use);
  }
  return found;
}
