import type { Point } from "@uno/circuit/model";
import { placedPoint, type Rect } from "@uno/circuit/shape";
import type { Control } from "@uno/simulator/parts/definition";
import type { ScenePart } from "@/features/geometry/scene";

const sameSpot = (a: Rect, b: Rect | undefined): boolean => a.x === b?.x && a.y === b.y;

/** The sliders that share an area. Two of them are a stick: the first goes across, the second down. */
export const slidersOn = ({ definition }: ScenePart, area: Rect): Control[] =>
  (definition.controls ?? []).filter(
    (other) => other.kind === "slider" && sameSpot(area, other.area),
  );

/** How far across (axis 0) or down (axis 1) an area a point of the canvas is, on the part as it lies. */
export function shareAlong(
  { part, definition }: ScenePart,
  area: Rect,
  axis: number,
  point: Point,
): number {
  const far =
    axis === 0 ? { x: area.x + area.width, y: area.y } : { x: area.x, y: area.y + area.height };
  const [start, end] = [area, far].map((corner) => placedPoint(part, definition.shape, corner));
  const [x, y] = [end.x - start.x, end.y - start.y];
  return ((point.x - start.x) * x + (point.y - start.y) * y) / (x * x + y * y);
}
