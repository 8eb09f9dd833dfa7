import type { Circuit, PlacedComponent } from "@uno/circuit/model";
import { type PartShape, placedBox, placedPoint, type Rect } from "@uno/circuit/shape";
import { definitionOf } from "@uno/simulator/parts/registry";
import { boundsOf } from "@/features/canvas/geometry/rect";

/** The SVG transform that puts a part's drawing where the part lies. */
export function placementOf(part: PlacedComponent, shape: PartShape): string {
  const origin = placedPoint(part, shape, { x: 0, y: 0 });
  return `translate(${origin.x} ${origin.y}) rotate(${part.rotation ?? 0})`;
}

/** The box around a routed circuit's parts and wires. */
export function circuitBounds({ components, wires }: Circuit): Rect {
  const boxes = components.flatMap((part) => {
    const shape = definitionOf(part.defId)?.shape;
    return shape ? [placedBox(part, shape)] : [];
  });
  return boundsOf([...boxes, ...wires.flatMap((wire) => wire.path)]);
}
