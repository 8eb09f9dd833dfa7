import type { WiringHint } from "@uno/circuit/hints/hint";
import { type PinRef, pinRef, splitPinRef, uidOf, type Wire } from "@uno/circuit/model";
import type { Netlist } from "@uno/circuit/netlist";

const STRIP_HOLE = /^([a-j])(\d+)$/;
const RAIL_HOLE = /^([tb])([pn])\d+$/;

/** The hole that beginners take to be joined to this one: over the gap, or on the far rail. */
function twinOf(ref: PinRef): { twin: PinRef; code: "centreGap" | "railsApart" } | null {
  const { uid, pin } = splitPinRef(ref);
  const strip = STRIP_HOLE.exec(pin);
  if (strip)
    return { twin: pinRef(uid, `${strip[1] < "f" ? "f" : "e"}${strip[2]}`), code: "centreGap" };
  const rail = RAIL_HOLE.exec(pin);
  return (
    rail && { twin: pinRef(uid, `${rail[1] === "t" ? "b" : "t"}${rail[2]}1`), code: "railsApart" }
  );
}

/** A rail with parts on it and no supply, while the rail of the same sign opposite has one. */
function isUnfedRail(netlist: Netlist, net: number, twinNet: number): boolean {
  const { nets, rails } = netlist;
  const isFed = netlist.branchesAt(net).some(({ kind }) => kind === "source" || kind === "pin");
  return rails.has(twinNet) && !rails.has(net) && !isFed && nets.legsOf(net).length > 0;
}

/** Wires and legs that end in a strip or rail where nothing carries on. */
export function breadboardHints(netlist: Netlist, wires: Wire[]): WiringHint[] {
  const { nets, parts } = netlist;
  const isHole = (ref: PinRef): boolean => parts.get(uidOf(ref))?.shape.sockets === true;
  const wireEnds = wires.flatMap(({ fromPin, toPin }) => [fromPin, toPin]).filter(isHole);
  const holes = [...wireEnds, ...nets.plugs.map(({ hole }) => hole)];
  const usesOfStrip = new Map<PinRef, number>();
  // Two holes of one strip have the same twin.
  for (const hole of holes) {
    const strip = twinOf(hole)?.twin ?? hole;
    usesOfStrip.set(strip, (usesOfStrip.get(strip) ?? 0) + 1);
  }
  const isAlone = (hole: PinRef): boolean => usesOfStrip.get(twinOf(hole)?.twin ?? hole) === 1;
  const partsOn = (net: number): string[] => nets.legsOf(net).map(uidOf);
  const pluggedAt = new Map(nets.plugs.map(({ leg, hole }) => [hole, uidOf(leg)]));

  const hints = new Map<number, WiringHint>();
  for (const hole of holes) {
    const across = twinOf(hole);
    if (!across) continue;
    const { twin, code } = across;
    const [net, twinNet] = [nets.netOf(hole), nets.netOf(twin)];
    const hint = { code, values: { hole: splitPinRef(hole).pin }, pins: [hole, twin] };
    if (code === "railsApart") {
      if (isUnfedRail(netlist, net, twinNet)) hints.set(net, hint);
      continue;
    }
    if (!isAlone(hole) || hints.get(twinNet)?.code === code) continue;
    const part = pluggedAt.get(hole);
    // A chip or a button that straddles the gap may leave a leg unused.
    const straddles = part !== undefined && partsOn(twinNet).includes(part);
    if (twinNet !== net && isAlone(twin) && !straddles) hints.set(net, hint);
    else if (!part) hints.set(net, { ...hint, code: "emptyStrip", pins: [hole] });
  }
  return [...hints.values()];
}
