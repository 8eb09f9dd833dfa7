import {
  BOARD_UID,
  type Circuit,
  PITCH,
  type PinRef,
  type PlacedComponent,
  type Point,
  type Rotation,
  uidOf,
  type Wire,
} from "@uno/circuit/model";
import { netsOf } from "@uno/simulator/electronics/nets";
import type { PartDefinition } from "@uno/simulator/parts/definition";
import { findPart, layOut } from "@/features/geometry/scene";

function freshId(stem: string, taken: string[]): string {
  const ids = new Set(taken);
  let count = 1;
  while (ids.has(`${stem}${count}`)) count++;
  return `${stem}${count}`;
}

export const newPart = (
  { components }: Circuit,
  { id, defaultProps }: PartDefinition,
  { x, y }: Point,
): PlacedComponent => ({
  uid: freshId(
    id,
    components.map(({ uid }) => uid),
  ),
  defId: id,
  x,
  y,
  props: { ...defaultProps },
});

export const withPart = (circuit: Circuit, part: PlacedComponent): Circuit => ({
  ...circuit,
  components: [...circuit.components, part],
});

export const changeParts = (
  circuit: Circuit,
  uids: string[],
  change: (part: PlacedComponent) => PlacedComponent,
): Circuit => ({
  ...circuit,
  components: circuit.components.map((part) => (uids.includes(part.uid) ? change(part) : part)),
});

/** A part, and whatever is plugged into it. */
export function withRiders(circuit: Circuit, uid: string): string[] {
  const riders = netsOf(circuit)
    .plugs.filter(({ hole }) => uidOf(hole) === uid)
    .map(({ leg }) => uidOf(leg));
  return [...new Set([uid, ...riders])].filter((rider) => rider !== BOARD_UID);
}

export const shiftParts = (circuit: Circuit, uids: string[], by: Point): Circuit =>
  by.x === 0 && by.y === 0
    ? circuit
    : changeParts(circuit, uids, (part) => ({ ...part, x: part.x + by.x, y: part.y + by.y }));

/** A quarter turn clockwise about the middle. Four of them end where they began. */
export function rotatePart(circuit: Circuit, uid: string): Circuit {
  const frame = findPart(circuit, uid)?.box;
  if (!frame || uid === BOARD_UID) return circuit;
  const shift = Math.trunc((frame.width - frame.height) / 2 / PITCH) * PITCH;
  return changeParts(circuit, withRiders(circuit, uid), (part) => ({
    ...part,
    x: frame.x + shift + frame.height - (part.y - frame.y) - (layOut(part)?.box.height ?? 0),
    y: frame.y - shift + (part.x - frame.x),
    rotation: (((part.rotation ?? 0) + 90) % 360) as Rotation,
  }));
}

export const hangsOn = (uids: string[], { fromPin, toPin }: Wire): boolean =>
  [fromPin, toPin].some((end) => uids.includes(uidOf(end)));

export function removePart(circuit: Circuit, uid: string): Circuit {
  if (uid === BOARD_UID) return circuit;
  return {
    components: circuit.components.filter((part) => part.uid !== uid),
    wires: circuit.wires.filter((wire) => !hangsOn([uid], wire)),
  };
}

export function addWire(circuit: Circuit, fromPin: PinRef, toPin: PinRef): Circuit {
  const id = freshId(
    "w",
    circuit.wires.map((wire) => wire.id),
  );
  return { ...circuit, wires: [...circuit.wires, { id, fromPin, toPin, path: [] }] };
}

export const removeWire = (circuit: Circuit, id: string): Circuit => ({
  ...circuit,
  wires: circuit.wires.filter((wire) => wire.id !== id),
});
