import { BOARD_UID, type Circuit, type PinRef, uidOf } from "@uno/circuit/model";
import type { Link, Nets } from "@uno/circuit/nets";

export type Blame = { wireId: string } | { uid: string };

/** Of what joins these pins: the newest wire, or else the newest part that is plugged in. */
export function blameFor(circuit: Circuit, nets: Nets, pins: PinRef[]): Blame {
  const chainsByNet = new Map<number, (to: PinRef) => Link[]>();
  const links = pins.flatMap((ref) => {
    const net = nets.netOf(ref);
    const chainTo = chainsByNet.get(net) ?? nets.chainsFrom(ref);
    chainsByNet.set(net, chainTo);
    return chainTo(ref);
  });
  const newest = links.reduce((latest, { wire = -1 }) => Math.max(latest, wire), -1);
  if (newest >= 0) return { wireId: circuit.wires[newest].id };
  const suspects = links.length > 0 ? links.map(({ from }) => from) : pins;
  const uids = new Set(suspects.map(uidOf));
  return { uid: circuit.components.filter(({ uid }) => uids.has(uid)).pop()?.uid ?? BOARD_UID };
}
