import type { Finding, HintCode } from "@uno/circuit/finding";
import { type PinRef, uidOf } from "@uno/circuit/model";
import type { Netlist } from "@uno/circuit/netlist";

export type WiringHint = Finding<HintCode>;

/** The pins of other parts on this pin's net. */
export function neighboursOf({ nets }: Netlist, ref: PinRef): PinRef[] {
  return nets.legsOf(nets.netOf(ref)).filter((leg) => uidOf(leg) !== uidOf(ref));
}

/** Whether any other part is on this pin's net. */
export function leadsOn({ nets }: Netlist, ref: PinRef): boolean {
  return nets.legsOf(nets.netOf(ref)).some((leg) => uidOf(leg) !== uidOf(ref));
}

const isVague = (code: HintCode): boolean => code === "noLoop" || code === "emptyPin";

/** Leaves out the hints that only tell what follows from another one. */
export function withoutEchoes(netlist: Netlist, hints: WiringHint[]): WiringHint[] {
  const causes = hints.filter(({ code }) => !isVague(code) && code !== "floatingInput");
  const explained = new Set(causes.flatMap(({ pins }) => pins.map(uidOf)));
  return hints.filter(({ code, pins }) => {
    if (isVague(code)) return causes.length === 0;
    return (
      code !== "floatingInput" ||
      !neighboursOf(netlist, pins[0]).some((leg) => explained.has(uidOf(leg)))
    );
  });
}
