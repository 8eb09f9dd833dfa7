import type { Branch } from "@uno/circuit/branch";
import { type FaultCode, type Finding, milliamps } from "@uno/circuit/finding";
import type { Island } from "@uno/circuit/island";
import type { Netlist } from "@uno/circuit/netlist";
import { pinName } from "@uno/circuit/pin-name";
import { CLAMP_VOLTS } from "@uno/circuit/solver/devices";
import type { Solution } from "@uno/circuit/solver/solve";
import { RAILS, SUPPLY_VOLTS, supplyFor } from "@uno/circuit/uno";

export type Damage = Finding<FaultCode>;

export const LED_MAX_AMPS = 0.04;
/** Twice the data sheet's limit: multiplexed displays briefly pass that, and get a hint instead. */
const PIN_MAX_AMPS = 0.08;
const CLAMP_MAX_AMPS = 0.02;
const HEAVY_AMPS = 1.5;
const RESISTOR_MAX_WATTS = 0.5;
const REVERSED_VOLTS = -2;

function harmTo(netlist: Netlist, branch: Branch, volts: number, amps: number): FaultCode | null {
  switch (branch.kind) {
    case "led":
      return amps > LED_MAX_AMPS ? "ledOverCurrent" : null;
    case "pin": {
      const outside = volts > SUPPLY_VOLTS + CLAMP_VOLTS || volts < -CLAMP_VOLTS;
      if (outside && amps > CLAMP_MAX_AMPS) return "pinOverVoltage";
      return amps > PIN_MAX_AMPS ? "pinOverload" : null;
    }
    case "output":
      return amps > PIN_MAX_AMPS ? "pinOverload" : null;
    case "supply": {
      if (volts < REVERSED_VOLTS) return "supplyReversed";
      const maxVolts = netlist.parts.get(branch.uid)?.supply?.maxVolts ?? volts;
      return volts > maxVolts + 0.01 ? "supplyTooHigh" : null;
    }
    case "source":
      if (amps <= HEAVY_AMPS) return null;
      return branch.nodes.every((node) => netlist.rails.has(node))
        ? "batteryOnSupply"
        : "batteryShort";
    case "resistor":
      return Math.abs(volts) * amps > RESISTOR_MAX_WATTS ? "partOverheats" : null;
    case "load":
    case "voltage":
      return null;
    default:
      return amps > HEAVY_AMPS ? "partOverheats" : null;
  }
}

/** When one current harms several parts, the first of these explains it best. */
const BY_CLARITY: FaultCode[] = [
  "supplyReversed",
  "supplyTooHigh",
  "ledOverCurrent",
  "pinOverVoltage",
  "pinOverload",
  "batteryOnSupply",
  "batteryShort",
  "partOverheats",
];

/** What these voltages and currents would destroy. Its pins trace the current that does it. */
export function findDamage(island: Island, { volts, amps }: Solution): Damage | null {
  const { branches, netlist, network } = island;
  const harms = branches.map((branch, slot) => {
    const { nodes } = network.devices[slot];
    return harmTo(netlist, branch, volts[nodes[0]] - volts[nodes[1]], Math.abs(amps[slot]));
  });
  const code = BY_CLARITY.find((harm) => harms.includes(harm));
  if (!code) return null;
  const slot = harms.indexOf(code);
  const victim = branches[slot];
  const path = branches.filter((_, other) => Math.abs(amps[other]) >= Math.abs(amps[slot]) / 5);
  return {
    code,
    values: {
      part: victim.defId,
      pin: pinName(netlist, victim.ends[0]),
      milliamps: milliamps(amps[slot]),
      supply: supplyFor(netlist.parts.get(victim.uid)?.supply?.maxVolts),
    },
    pins: [...path.flatMap(({ ends }) => ends), ...RAILS.map(({ ref }) => ref)],
  };
}
