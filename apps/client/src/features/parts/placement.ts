import type { Circuit, PlacedComponent } from "@uno/circuit/model";
import { type PartShape, placedBox, placedPoint, type Rect } from "@uno/circuit/shape";
import { definitionOf } from "@uno/simulator/parts/registry";

/** The SVG transform that puts a part's drawing where the part lies. */
export function placementOf(part: PlacedComponent, shape: PartShape): string {
  const origin = placedPoint(part, shape, { x: 0, y: 0 });
  return `translate(${origin.x} ${origin.y}) rotate(${part.rotation ?? 0})`;
}

/** The box around a routed circuit's parts and wires. */
export function boundsOf({ components, wires }: Circuit): Rect {
  const corners = components.flatMap((part) => {
    const shape = definitionOf(part.defId)?.shape;
    if (!shape) return [];
    const box = placedBox(part, shape);
    return [box, { x: box.x + box.width, y: box.y + box.height }];
  });
  const points = [...corners, ...wires.flatMap((wire) => wire.path)];
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
