import { type Circuit, PITCH, type PlacedComponent, type Wire } from "@uno/circuit/model";
import { placedBox, type Rect } from "@uno/circuit/shape";
import { definitionOf } from "@uno/simulator/parts/registry";
import type { Fault } from "@uno/simulator/snapshot";

const CLEARANCE = 3 * PITCH;

const boxOf = (part: PlacedComponent): Rect =>
  placedBox(part, definitionOf(part.defId)?.shape ?? { width: 0, height: 0, pins: [] });

/** Lays a part down below everything that shares its columns. */
function unplugged(part: PlacedComponent, { components }: Circuit): PlacedComponent {
  const { x, width } = boxOf(part);
  const bottoms = components
    .map(boxOf)
    .filter((box) => box.x <= x + width && x <= box.x + box.width)
    .map((box) => box.y + box.height);
  return { ...part, y: Math.max(...bottoms) + CLEARANCE };
}

export const blamedWire = ({ blame }: Fault, { wires }: Circuit): Wire | undefined =>
  "wireId" in blame ? wires.find(({ id }) => id === blame.wireId) : undefined;

/** The circuit without the wire that is to blame, or with the part unplugged. */
export function remedied(circuit: Circuit, { blame }: Fault): Circuit {
  if ("wireId" in blame)
    return { ...circuit, wires: circuit.wires.filter(({ id }) => id !== blame.wireId) };
  return {
    ...circuit,
    components: circuit.components.map((part) =>
      part.uid === blame.uid ? unplugged(part, circuit) : part,
    ),
  };
}

/** Whether the wire that is to blame is all that the last edit added. */
export function isLatestWire(
  { blame }: Fault,
  circuit: Circuit,
  before: Circuit | undefined,
): boolean {
  return (
    "wireId" in blame &&
    before?.wires.length === circuit.wires.length - 1 &&
    before.components.length === circuit.components.length &&
    before.wires.every(({ id }) => id !== blame.wireId)
  );
}
