import { BOARD_UID, type PinRef, splitPinRef, uidOf } from "@uno/circuit/model";
import type { Netlist } from "@uno/circuit/netlist";
import type { PartShape } from "@uno/circuit/shape";

/** A pin as it is printed on its part, and the board's as a sketch writes them: "13", "A0", "GND". */
export function printedName(shape: PartShape | undefined, ref: PinRef): string {
  const { uid, pin } = splitPinRef(ref);
  const label = shape?.pins.find(({ id }) => id === pin)?.label ?? pin;
  return uid === BOARD_UID ? label.replace("~", "") : label;
}

export const pinName = ({ parts }: Netlist, ref: PinRef): string =>
  printedName(parts.get(uidOf(ref))?.shape, ref);
