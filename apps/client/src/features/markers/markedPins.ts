import { BOARD_UID, type Circuit, type PinRef, type Point, pinRef } from "@uno/circuit/model";
import { placedPoint } from "@uno/circuit/shape";
import { netsOf } from "@uno/simulator/electronics/nets";
import { definitionOf } from "@uno/simulator/parts/registry";

export interface MarkedPin extends Point {
  pin: PinRef;
}

/** Every pin of the board, and each pin of a part that is wired or plugged in. */
export function markedPins(circuit: Circuit): MarkedPin[] {
  const nets = netsOf(circuit);
  return circuit.components.flatMap((part) => {
    const shape = definitionOf(part.defId)?.shape;
    if (!shape || shape.sockets) return [];
    return shape.pins
      .map((pin) => ({ pin: pinRef(part.uid, pin.id), ...placedPoint(part, shape, pin) }))
      .filter(({ pin }) => part.uid === BOARD_UID || nets.isConnected(pin));
  });
}
