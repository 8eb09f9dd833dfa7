import type { Circuit, PinRef } from "@uno/circuit/model";
import { UnionFind } from "@uno/circuit/union-find";
import type { WiringMatch } from "@uno/simulator/checking/match-wiring";
import type { WiringRule } from "@uno/simulator/checking/roles";
import { netsOf } from "@uno/simulator/electronics/nets";

/**
 * Two role pins that the circuit joins although the rules keep them apart, such as both legs of an
 * LED. Every rule can hold with such a wire in place.
 */
export function findStrayJoin(circuit: Circuit, { rules }: WiringMatch): WiringRule | null {
  const ends = rules.flatMap(({ rule }) => [rule.from, rule.to]);
  const wanted = new UnionFind(ends.length);
  for (const { rule } of rules) wanted.join(ends.indexOf(rule.from), ends.indexOf(rule.to));
  const groupOf = (end: PinRef) => wanted.find(ends.indexOf(end));

  const endOnNet = new Map<number, PinRef>();
  for (const { holds, rule, to } of rules) {
    if (!holds || to === null) continue;
    const net = netsOf(circuit).netOf(to);
    const other = endOnNet.get(net) ?? rule.to;
    if (groupOf(other) !== groupOf(rule.to)) return { from: other, to: rule.to };
    endOnNet.set(net, rule.to);
  }
  return null;
}
