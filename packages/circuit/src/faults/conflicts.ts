import { type Branch, isModuleOutput } from "@uno/circuit/branch";
import type { Damage } from "@uno/circuit/faults/damage";
import type { Netlist } from "@uno/circuit/netlist";
import { pinName } from "@uno/circuit/pin-name";
import { RAILS } from "@uno/circuit/uno";

/** Two rails on one net. */
export function findRailShort({ nets }: Netlist): Damage | null {
  for (const [index, low] of RAILS.entries()) {
    const high = RAILS.slice(index + 1).find(({ ref }) => nets.joined(ref, low.ref));
    if (high) {
      return {
        code: "short",
        values: { pin: high.name, other: low.name },
        pins: [high.ref, low.ref],
      };
    }
  }
  return null;
}

/** An output that shares its net with a rail or with another output, whatever their levels. */
export function findOutputConflict(netlist: Netlist, outputs: number): Damage | null {
  const drivers = new Map<number, Branch>();
  for (const branch of netlist.branches) {
    const { kind, pin, nodes, ends, defId } = branch;
    if (pin === undefined ? !isModuleOutput(branch) : kind !== "pin" || !(outputs & (1 << pin))) {
      continue;
    }
    const values = { part: defId, pin: pinName(netlist, ends[0]) };
    const rail = netlist.rails.get(nodes[0]);
    if (rail) {
      return {
        code: "outputOnSupply",
        values: { ...values, other: rail.name },
        pins: [ends[0], rail.ref],
      };
    }
    const rival = drivers.get(nodes[0]);
    if (rival) {
      const other = pinName(netlist, rival.ends[0]);
      return {
        code: "outputsJoined",
        values: { ...values, other },
        pins: [ends[0], rival.ends[0]],
      };
    }
    drivers.set(nodes[0], branch);
  }
  return null;
}
