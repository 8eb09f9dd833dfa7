import type { PlacedComponent } from "@uno/circuit/model";
import { type PartShape, placedPoint } from "@uno/circuit/shape";

/** The SVG transform that puts a part's drawing where the part lies. */
export function placementOf(part: PlacedComponent, shape: PartShape): string {
  const origin = placedPoint(part, shape, { x: 0, y: 0 });
  return `translate(${origin.x} ${origin.y}) rotate(${part.rotation ?? 0})`;
}
