import { breadboardHints } from "@uno/circuit/hints/breadboard";
import { type WiringHint, withoutEchoes } from "@uno/circuit/hints/hint";
import { partHint } from "@uno/circuit/hints/parts";
import { type PinHistory, pinHints } from "@uno/circuit/hints/pins";
import { BOARD_UID, pinRef } from "@uno/circuit/model";
import { pinName } from "@uno/circuit/pin-name";
import { IO_REFS, supplyFor } from "@uno/circuit/uno";
import type { Bench } from "@uno/simulator/electronics/bench";
import { type LibraryLink, miswiredPins } from "@uno/simulator/electronics/library-links";
import type { LivePart } from "@uno/simulator/electronics/live-part";
import { keepIfSame } from "@uno/simulator/electronics/plain-data";
import { worstCaseOf } from "@uno/simulator/electronics/worst-case";
import type { Hint } from "@uno/simulator/snapshot";

/** Less than this across the supply pins is no supply at all. */
const SOME_VOLTS = 2.5;

function supplyHint(bench: Bench, part: LivePart, history: PinHistory): WiringHint | null {
  const { supply } = part.definition.model;
  if (!supply) return null;
  const { netlist } = bench;
  const pins = [supply.plus, supply.minus].map((pin) => pinRef(part.uid, pin));
  const [pin, other] = pins.map((ref) => pinName(netlist, ref));
  const values = { part: part.defId, pin, other, supply: supplyFor(supply.maxVolts) };
  if (part.powered)
    return part.isGrounded ? null : { code: "noCommonGround", values, pins: [pins[1]] };
  const isSwitched = netlist.ioPinsAt(part.probe(supply.plus).node) & history.outputs;
  if (isSwitched && part.volts(supply.minus) === 0) return null;
  const isLow = bench.supplyVolts(part) > SOME_VOLTS && part.volts(supply.minus) === 0;
  return { code: isLow ? "lowSupply" : "noSupply", values, pins };
}

/** A part that no library has found, though one is looking for its kind. */
function wrongPinHint(bench: Bench, part: LivePart, links: LibraryLink[]): WiringHint | null {
  if (links.some(({ parts }) => parts.includes(part))) return null;
  const [closest] = links
    .filter(({ definition, parts }) => definition === part.definition && parts.length === 0)
    .map(({ wiring }) => ({ wiring, wrong: miswiredPins(part, wiring) }))
    .sort((a, b) => a.wrong.length - b.wrong.length);
  if (!closest) return null;
  const [pin] = closest.wrong;
  const [own, wanted] = [pinRef(part.uid, pin), IO_REFS[closest.wiring[pin]]];
  const other = wanted ? pinName(bench.netlist, wanted) : closest.wiring[pin];
  const values = { part: part.defId, pin: pinName(bench.netlist, own), other };
  return { code: "wrongPin", values, pins: wanted ? [own, wanted] : [own] };
}

function wiringHints(
  bench: Bench,
  history: PinHistory,
  links: LibraryLink[],
  usesSerial: boolean,
): WiringHint[] {
  const { netlist, circuit } = bench;
  const worstCase = worstCaseOf(bench);
  const unset = history.pullups & ~(history.outputs | history.digitalReads | history.analogReads);
  const ofParts = [...netlist.parts.values()].flatMap((listed) => {
    const part = bench.parts.get(listed.uid);
    if (!part || part.uid === BOARD_UID) return [];
    const own = listed.supply
      ? supplyHint(bench, part, history)
      : partHint(worstCase, listed, part.branches, unset);
    return own ?? wrongPinHint(bench, part, links) ?? [];
  });
  return withoutEchoes(netlist, [
    ...breadboardHints(netlist, circuit.wires),
    ...ofParts,
    ...pinHints(netlist, history, usesSerial),
  ]);
}

/** Finds the harmless mistakes, looking at the wiring again only when something has changed. */
export class HintFinder {
  private bench: Bench | null = null;
  private signature = "";
  private ofWiring: Hint[] = [];
  private hints: Hint[] = [];

  find(bench: Bench, history: PinHistory, links: LibraryLink[], usesSerial: boolean): Hint[] {
    const signature = [bench.revision, links.length, usesSerial, ...Object.values(history)].join();
    if (bench !== this.bench || signature !== this.signature) {
      this.ofWiring = wiringHints(bench, history, links, usesSerial);
      Object.assign(this, { bench, signature });
    }
    const hints = [...this.ofWiring];
    for (const part of bench.parts.values()) {
      for (const hint of part.definition.model.hints?.(part) ?? []) {
        hints.push({ ...hint, pins: hint.pins.map((pin) => pinRef(part.uid, pin)) });
      }
    }
    this.hints = keepIfSame(this.hints, hints);
    return this.hints;
  }
}
