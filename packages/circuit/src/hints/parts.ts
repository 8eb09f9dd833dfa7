import { type Branch, isTransistor } from "@uno/circuit/branch";
import { milliamps } from "@uno/circuit/finding";
import { leadsOn, neighboursOf, type WiringHint } from "@uno/circuit/hints/hint";
import { type Loop, loopsThrough } from "@uno/circuit/loops";
import { BOARD_UID, type PinRef, pinRef, uidOf } from "@uno/circuit/model";
import type { Netlist, NetlistPart } from "@uno/circuit/netlist";
import { pinName } from "@uno/circuit/pin-name";
import type { PinDef } from "@uno/circuit/shape";
import { supplyFor } from "@uno/circuit/uno";
import type { WorstCase } from "@uno/circuit/ways";

const BRIGHT_AMPS = 0.025;
const DIM_AMPS = 0.0004;

/** Both ends of a part with two legs on one net, so that it does nothing. */
function joinedLegs({ defId }: NetlistPart, branches: Branch[]): WiringHint | null {
  const [only] = branches;
  if (branches.length !== 1 || only.nodes[0] !== only.nodes[1]) return null;
  return { code: "legsJoined", values: { part: defId }, pins: only.ends };
}

/** A button wired by two legs that are always joined, while its other side leads nowhere. */
function sameSide(
  netlist: Netlist,
  { uid, defId, shape }: NetlistPart,
  branches: Branch[],
): WiringHint | null {
  if (branches.length !== 1 || branches[0].kind !== "switch") return null;
  if (branches[0].ends.every((end) => leadsOn(netlist, end))) return null;
  for (const group of shape.joined ?? []) {
    const pins = group.map((id) => pinRef(uid, id));
    if (!pins.every((ref) => netlist.nets.hasOwnLink(ref))) continue;
    const chainTo = netlist.nets.chainsFrom(pins[0]);
    const exits = neighboursOf(netlist, pins[0]).flatMap((leg) => {
      const [first] = chainTo(leg);
      return [first?.from, first?.to];
    });
    if (pins.every((ref) => exits.includes(ref))) {
      return { code: "buttonSameSide", values: { part: defId }, pins };
    }
  }
  return null;
}

/** A part that is partly wired, with a leg that it cannot do without leading nowhere. */
function looseLeg(
  netlist: Netlist,
  { uid, defId, shape }: NetlistPart,
  branches: Branch[],
): WiringHint | null {
  const refsOf = (...types: PinDef["type"][]): PinRef[] =>
    shape.pins.filter(({ type }) => types.includes(type)).map(({ id }) => pinRef(uid, id));
  if (branches.length === 0 || !shape.pins.some(({ id }) => leadsOn(netlist, pinRef(uid, id))))
    return null;
  const needsAll = branches.some(({ kind }) => isTransistor(kind));
  const isCommon = (ref: PinRef): boolean => branches.every(({ ends }) => ends.includes(ref));
  const supplyPins = refsOf("power", "ground");
  const needed = shape.pins
    .map(({ id }) => pinRef(uid, id))
    .filter((ref) => needsAll || isCommon(ref) || supplyPins.includes(ref));
  const pins = needed.filter((ref) => !leadsOn(netlist, ref));
  if (pins.length === 0) return null;

  const [[plus], [minus]] = [refsOf("power"), refsOf("ground")];
  if (branches.length === 1 || !plus || !minus || !pins.some((ref) => supplyPins.includes(ref))) {
    return { code: "looseLeg", values: { part: defId, pin: pinName(netlist, pins[0]) }, pins };
  }
  // A knob needs only two legs to serve as the resistor of another part.
  const feedsPart = refsOf("analog").some((ref) =>
    neighboursOf(netlist, ref).some((leg) => uidOf(leg) !== BOARD_UID),
  );
  if (feedsPart && pins.length === 1) return null;
  const values = {
    part: defId,
    pin: pinName(netlist, plus),
    other: pinName(netlist, minus),
    supply: supplyFor(),
  };
  return { code: "noSupply", values, pins };
}

const anyLoops = (circuit: WorstCase, branch: Branch, forwards: boolean): Loop[] =>
  loopsThrough(circuit, branch, { forwards, maxOhm: Infinity, pins: ~0 });

/** A motor or a buzzer whose wires do not both reach a supply or a pin. */
function idleLoad(
  circuit: WorstCase,
  { defId }: NetlistPart,
  [load, other]: Branch[],
): WiringHint | null {
  if (load?.kind !== "load" || other || !leadsOn(circuit.netlist, load.ends[0])) return null;
  const isIdle = [true, false].every((forwards) => anyLoops(circuit, load, forwards).length === 0);
  return isIdle ? { code: "noLoop", values: { part: defId }, pins: load.ends } : null;
}

function ledHint(
  circuit: WorstCase,
  { defId }: NetlistPart,
  leds: Branch[],
  unset: number,
): WiringHint | null {
  const loopsOf = (forwards: boolean): [Branch, Loop][] =>
    leds.flatMap((led) =>
      anyLoops(circuit, led, forwards)
        .filter(({ branches }) =>
          branches.every((branch) => branch === led || branch.uid !== led.uid),
        )
        .slice(0, 1)
        .map((loop): [Branch, Loop] => [led, loop]),
    );
  const loops = loopsOf(true);
  if (loops.length === 0) {
    const [reversed] = loopsOf(false);
    if (reversed) return { code: "ledReversed", values: { part: defId }, pins: reversed[0].ends };
    const wired = leds.find(({ ends }) => ends.every((end) => leadsOn(circuit.netlist, end)));
    return wired ? { code: "noLoop", values: { part: defId }, pins: wired.ends } : null;
  }
  for (const [{ ends }, { source, amps, branches }] of loops) {
    const pin = source.output?.pin;
    if (pin !== undefined && unset & (1 << pin)) {
      return {
        code: "noPinMode",
        values: { pin: pinName(circuit.netlist, source.ref) },
        pins: [source.ref],
      };
    }
    const values = { part: defId, milliamps: milliamps(amps) };
    const isAdjustable = branches.some((b) => b.kind === "resistor" && circuit.movable.has(b));
    if (amps > BRIGHT_AMPS && !isAdjustable) return { code: "ledBright", values, pins: ends };
    if (amps < DIM_AMPS) return { code: "ledDim", values, pins: ends };
  }
  return null;
}

/**
 * The one likeliest mistake in wiring a part that has no supply of its own. `unset` has the pins
 * that the sketch set HIGH without making them outputs.
 */
export function partHint(
  circuit: WorstCase,
  part: NetlistPart,
  branches: Branch[],
  unset: number,
): WiringHint | null {
  const { netlist } = circuit;
  const leds = branches.filter(({ kind }) => kind === "led");
  return (
    joinedLegs(part, branches) ??
    sameSide(netlist, part, branches) ??
    looseLeg(netlist, part, branches) ??
    idleLoad(circuit, part, branches) ??
    ledHint(circuit, part, leds, unset)
  );
}
