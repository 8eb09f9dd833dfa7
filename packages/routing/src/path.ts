import { LANE, type Point } from "@uno/routing/scene";

export const samePoint = (a: Point, b: Point): boolean => a.x === b.x && a.y === b.y;

export const samePath = (a: Point[], b: Point[]): boolean =>
  a.length === b.length && a.every((point, i) => samePoint(point, b[i]));

export const distance = (a: Point, b: Point): number => Math.abs(a.x - b.x) + Math.abs(a.y - b.y);

export const joins = (path: Point[], from: Point, to: Point): boolean =>
  path.length > 1 && samePoint(path[0], from) && samePoint(path[path.length - 1], to);

export const isRightAngled = (path: Point[]): boolean =>
  path.every(
    ({ x, y }, i) => Number.isFinite(x + y) && (!i || x === path[i - 1].x || y === path[i - 1].y),
  );

/** The nearest point where two lanes meet. Adding 0 turns -0 into 0. */
export const snap = ({ x, y }: Point): Point => ({
  x: Math.round(x / LANE) * LANE + 0,
  y: Math.round(y / LANE) * LANE + 0,
});

/** Leaves only the ends and the corners. */
export function simplify(path: Point[]): Point[] {
  const corners: Point[] = [];
  for (const point of path) {
    const count = corners.length;
    if (count > 1) {
      const before = corners[count - 2];
      const last = corners[count - 1];
      const upright = before.x === last.x && last.x === point.x;
      if (upright || (before.y === last.y && last.y === point.y)) corners.pop();
    }
    if (!corners.length || !samePoint(corners[corners.length - 1], point)) corners.push(point);
  }
  return corners;
}

/** Moves a simplified path's ends and keeps its shape. A straight one gains a step if it must. */
export function stretch(path: Point[], from: Point, to: Point): Point[] {
  const first = path[0];
  const last = path[path.length - 1];
  const dx = from.x - first.x;
  const dy = from.y - first.y;
  const carried = Math.abs(to.x - last.x - dx) + Math.abs(to.y - last.y - dy) < 1e-6;
  const startsUpright = path[1].x === first.x;
  const endsUpright = path[path.length - 2].x === last.x;
  const middle = snap({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  const corners =
    path.length === 2
      ? [middle, { ...middle }]
      : path.slice(1, -1).map(({ x, y }) => (carried ? { x: x + dx, y: y + dy } : { x, y }));
  const head = corners[0];
  const tail = corners[corners.length - 1];
  if (startsUpright) head.x = from.x;
  else head.y = from.y;
  if (endsUpright) tail.x = to.x;
  else tail.y = to.y;
  return simplify([{ x: from.x, y: from.y }, ...corners, { x: to.x, y: to.y }]);
}

const between = (value: number, a: number, b: number): boolean => (value - a) * (value - b) < 0;

/** How often one path passes straight over the other. */
export function countCrossings(a: Point[], b: Point[]): number {
  let count = 0;
  for (let i = 1; i < a.length; i++) {
    const p = a[i - 1];
    const q = a[i];
    for (let j = 1; j < b.length; j++) {
      const r = b[j - 1];
      const s = b[j];
      const crosses =
        p.x === q.x
          ? between(p.x, r.x, s.x) && between(r.y, p.y, q.y)
          : between(p.y, r.y, s.y) && between(r.x, p.x, q.x);
      if (crosses) count++;
    }
  }
  return count;
}

export function distanceToSegment({ x, y }: Point, a: Point, b: Point): number {
  const dx = Math.max(Math.min(a.x, b.x) - x, x - Math.max(a.x, b.x), 0);
  const dy = Math.max(Math.min(a.y, b.y) - y, y - Math.max(a.y, b.y), 0);
  return Math.sqrt(dx * dx + dy * dy);
}

export function distanceToPath(point: Point, path: Point[]): number {
  let nearest = Number.POSITIVE_INFINITY;
  for (let i = 1; i < path.length; i++) {
    nearest = Math.min(nearest, distanceToSegment(point, path[i - 1], path[i]));
  }
  return nearest;
}
