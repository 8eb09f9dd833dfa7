import { BOARD_UID, type Circuit, type PinRef, pinRef, uidOf } from "@uno/circuit/model";
import { FIVE_VOLT_REF, GROUND_REF, IO_REFS, RAILS } from "@uno/circuit/uno";
import { netsOf } from "@uno/simulator/electronics/nets";

/** The ground pins beside 5V. */
const GROUNDS = ["GND2", "GND3"].map((pin) => pinRef(BOARD_UID, pin));

/** The wires that a knob lacks if its wiper goes to an input and nowhere else. */
function missingWires(circuit: Circuit, uid: string): [PinRef, PinRef][] {
  const nets = netsOf(circuit);
  const [low, wiper, high] = ["GND", "OUT", "VCC"].map((pin) => pinRef(uid, pin));
  const beyond = (ref: PinRef): PinRef[] =>
    nets.legsOf(nets.netOf(ref)).filter((leg) => leg !== ref);
  const isOnRail = (ref: PinRef): boolean => RAILS.some((rail) => nets.joined(ref, rail.ref));
  // With another part on its wiper, the knob may be meant as a plain resistor with two legs.
  const feedsOnlyInput =
    beyond(wiper).some((leg) => IO_REFS.includes(leg)) &&
    beyond(wiper).every((leg) => uidOf(leg) === BOARD_UID) &&
    !isOnRail(wiper);
  const loose = [high, low].filter((leg) => beyond(leg).length === 0);
  if (!feedsOnlyInput || ![high, low].every((leg) => loose.includes(leg) || isOnRail(leg)))
    return [];

  const isReversed =
    nets.joined(high, GROUND_REF) || (isOnRail(low) && !nets.joined(low, GROUND_REF));
  const isTaken = (ref: PinRef): boolean =>
    circuit.wires.some(({ fromPin, toPin }) => fromPin === ref || toPin === ref);
  const ground = GROUNDS.find((ref) => !isTaken(ref)) ?? GROUNDS[0];
  return loose.map((leg) => [(leg === high) !== isReversed ? FIVE_VOLT_REF : ground, leg]);
}

/** Adds the 5V and GND wires that knobs lack. It is the same circuit if there are none to add. */
export function withKnobsSupplied(circuit: Circuit, newId: () => string): Circuit {
  const added = circuit.components
    .flatMap(({ uid, defId }) => (defId === "knob" ? missingWires(circuit, uid) : []))
    .map(([fromPin, toPin]) => ({ id: newId(), fromPin, toPin, path: [] }));
  return added.length > 0 ? { ...circuit, wires: [...circuit.wires, ...added] } : circuit;
}
