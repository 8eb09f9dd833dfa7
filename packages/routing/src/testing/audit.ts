import { groupsOf } from "@uno/routing/plan/link";
import type { Box, End, Point, Scene } from "@uno/routing/scene";

/** Findings about routed paths, from plain geometry and not from the router's grid. */
export interface Audit {
  bends: number;
  /** Points where two nets cross. */
  crossings: number;
  /** Paths that are slanted or miss a pin. */
  broken: number;
  /** Segments in or on a part, other than the way out of the wire's own pin. */
  throughParts: number;
  /** Segments on a pin or wire end that is not their own. */
  overPins: number;
  /** Pairs of segments of different nets that touch other than by crossing. */
  overlaps: number;
}

type Span = { left: number; right: number; top: number; bottom: number };

const spanOf = (a: Point, b: Point): Span => ({
  left: Math.min(a.x, b.x),
  right: Math.max(a.x, b.x),
  top: Math.min(a.y, b.y),
  bottom: Math.max(a.y, b.y),
});
const boxSpan = (box: Box): Span => spanOf(box, { x: box.x + box.width, y: box.y + box.height });
const meet = (a: Span, b: Span): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
const passesOver = (level: Span, upright: Span): boolean =>
  level.left < upright.left &&
  upright.right < level.right &&
  upright.top < level.top &&
  level.bottom < upright.bottom;
const at = (a: Point, b: Point): boolean => a.x === b.x && a.y === b.y;

function leavesOutward(end: End, next: Point): boolean {
  const ways = {
    up: next.y < end.y,
    down: next.y > end.y,
    left: next.x < end.x,
    right: next.x > end.x,
  };
  return !end.exit || ways[end.exit];
}

export function audit({ bodies, connections }: Scene, paths: Point[][]): Audit {
  const found = { bends: 0, broken: 0, throughParts: 0, overPins: 0, overlaps: 0 };
  const nets = groupsOf(connections.map(({ from, to }) => [from, to]));
  const segments = paths.map((path) => path.slice(1).map((point, i) => spanOf(path[i], point)));
  const pins = [
    ...bodies.flatMap((body) => body.pins),
    ...connections.flatMap(({ from, to }) => [from, to]),
  ];
  const pinSpans = pins.map((pin) => spanOf(pin, pin));
  const solids = bodies.filter(({ flat }) => !flat);
  const solidSpans = solids.map(boxSpan);
  const crossings = new Set<string>();
  connections.forEach(({ from, to }, i) => {
    const path = paths[i];
    const last = path.length - 2;
    const slanted = segments[i].some((s) => s.left !== s.right && s.top !== s.bottom);
    if (slanted || !at(path[0], from) || !at(path[last + 1], to)) found.broken++;
    found.bends += last;
    segments[i].forEach((segment, k) => {
      const leaves = (body: Box): boolean =>
        (k === 0 && at(body, from.box) && leavesOutward(from, path[1])) ||
        (k === last && at(body, to.box) && leavesOutward(to, path[last]));
      if (solids.some((body, n) => meet(segment, solidSpans[n]) && !leaves(body)))
        found.throughParts++;
      if (pins.some((pin, n) => meet(segment, pinSpans[n]) && !at(pin, from) && !at(pin, to)))
        found.overPins++;
      for (let j = 0; j < i; j++) {
        if (nets[i] === nets[j]) continue;
        for (const other of segments[j]) {
          if (!meet(segment, other)) continue;
          const [x, y] = [Math.max(segment.left, other.left), Math.max(segment.top, other.top)];
          const crossing = `${x},${y},${Math.min(nets[i], nets[j])},${Math.max(nets[i], nets[j])}`;
          if (passesOver(segment, other) || passesOver(other, segment)) crossings.add(crossing);
          else found.overlaps++;
        }
      }
    });
  });
  return { ...found, crossings: crossings.size };
}
