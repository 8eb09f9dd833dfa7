import type { Branch } from "@uno/circuit/branch";
import { leadsOn, type WiringHint } from "@uno/circuit/hints/hint";
import type { Netlist } from "@uno/circuit/netlist";
import { pinName } from "@uno/circuit/pin-name";
import { IO_REFS } from "@uno/circuit/uno";

const SERIAL_PINS = 0b11;
const BUILT_IN_LED = 1 << 13;

/** What the sketch has done with the pins so far, one bit a pin. Hints are drawn from it. */
export interface PinHistory {
  outputs: number;
  pullups: number;
  digitalReads: number;
  analogReads: number;
  /** Read while floating. The first analog read of a pin does not count. */
  floatingReads: number;
  /** Named to a library. */
  lent: number;
  /** Made to carry more than the data sheet allows. */
  strained: number;
}

const pinsIn = (mask: number): number[] => [...IO_REFS.keys()].filter((pin) => (mask >> pin) & 1);

/** A switch to the supply and nothing else, which cannot change a pin that is pulled up anyway. */
function switchesOnlyToSupply(netlist: Netlist, pin: number): boolean {
  const parts = netlist
    .branchesAt(netlist.nodeOf(IO_REFS[pin]))
    .filter((branch) => branch.pin === undefined);
  const endsOnSupply = ({ nodes }: Branch): boolean =>
    nodes.some((node) => netlist.rails.get(node)?.volts);
  return (
    parts.length > 0 && parts.every((branch) => branch.kind === "switch" && endsOnSupply(branch))
  );
}

/** Where the sketch and the wiring do not agree. */
export function pinHints(netlist: Netlist, history: PinHistory, usesSerial: boolean): WiringHint[] {
  const { outputs, pullups, digitalReads, analogReads, floatingReads, lent, strained } = history;
  const occupied = IO_REFS.reduce(
    (mask, ref, pin) => (leadsOn(netlist, ref) ? mask | (1 << pin) : mask),
    0,
  );
  const about = (code: WiringHint["code"], ...pins: number[]): WiringHint => {
    const refs = pins.map((pin) => IO_REFS[pin]);
    const [pin, other = ""] = refs.map((ref) => pinName(netlist, ref));
    return { code, values: { pin, other }, pins: refs };
  };

  const used = outputs | pullups | digitalReads | analogReads | lent;
  // One look at the noise on an empty analog pin is how sketches seed their random numbers.
  const meant = outputs | pullups | digitalReads | floatingReads;
  // A library that misses its part has a hint of its own.
  const empty = meant & ~lent & ~netlist.wiredPins;
  const [wanted] = pinsIn(empty & ~BUILT_IN_LED || empty);
  const [nearest] = pinsIn(occupied & ~used).sort(
    (a, b) => Math.abs(a - wanted) - Math.abs(b - wanted),
  );
  const isMisplaced = wanted !== undefined && nearest !== undefined;
  const hasParts = netlist.parts.size > 1;
  const isForgotten = !isMisplaced && hasParts && (empty & ~BUILT_IN_LED) !== 0;
  const floating = floatingReads & ~lent & (hasParts ? netlist.wiredPins : digitalReads);
  return [
    ...(isMisplaced ? [about("otherPin", wanted, nearest)] : []),
    ...(isForgotten ? [about("emptyPin", wanted)] : []),
    ...pinsIn(floating).map((pin) => about("floatingInput", pin)),
    ...pinsIn(pullups & digitalReads)
      .filter((pin) => switchesOnlyToSupply(netlist, pin))
      .map((pin) => about("pullupToSupply", pin)),
    ...pinsIn(usesSerial ? occupied & SERIAL_PINS : 0).map((pin) => about("serialPins", pin)),
    ...pinsIn(strained).map((pin) => about("pinStrained", pin)),
  ];
}
