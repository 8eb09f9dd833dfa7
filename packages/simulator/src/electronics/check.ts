import { NO_PIN_USE, type PinUse } from "@uno/circuit/finding";
import type { Circuit } from "@uno/circuit/model";
import { Bench } from "@uno/simulator/electronics/bench";
import { idlePins } from "@uno/simulator/electronics/chip-pins";
import { possibleFault } from "@uno/simulator/electronics/faults";
import type { Fault } from "@uno/simulator/snapshot";

/** The first thing in a circuit that would damage a real part, without running its sketch. */
export function findFault(circuit: Circuit, use: PinUse = NO_PIN_USE): Fault | null {
  const bench = new Bench({ now: 0, nextEventAt: Infinity, pins: idlePins(), sense() {} }, circuit);
  bench.wake();
  return possibleFault(bench, use);
}
