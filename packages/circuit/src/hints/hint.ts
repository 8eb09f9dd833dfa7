import type { Finding, HintCode } from "@uno/circuit/finding";
import { type PinRef, splitPinRef } from "@uno/circuit/model";
import type { Netlist } from "@uno/circuit/netlist";

export type WiringHint = Finding<HintCode>;

export const uidOf = (ref: PinRef): string => splitPinRef(ref).uid;

/** The pins of other parts on this pin's net. */
export function neighboursOf({ nets }: Netlist, ref: PinRef): PinRef[] {
  return nets.legsOf(nets.netOf(ref)).filter((leg) => uidOf(leg) !== uidOf(ref));
}
