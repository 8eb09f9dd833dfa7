import { groupsOf } from "@uno/routing/plan/link";
import { type Box, type End, LANE, type Point, type Scene } from "@uno/routing/scene";

/** Findings about routed paths, from plain geometry and not from the router's grid. */
export interface Audit {
  /** Corners as drawn: one that two wires of a net share counts once. */
  bends: number;
  /** Points where two nets cross. */
  crossings: number;
  /** Paths that are slanted or miss a pin. */
  broken: number;
  /** Segments inside a part, other than the way out of the wire's own pin. */
  throughParts: number;
  /** Segments that keep less than the clearance from a part, likewise. */
  tooClose: number;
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
const boxSpan = ({ x, y, width, height }: Box, margin: number): Span =>
  spanOf({ x: x - margin, y: y - margin }, { x: x + width + margin, y: y + height + margin });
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
  const found = { broken: 0, throughParts: 0, tooClose: 0, overPins: 0, overlaps: 0 };
  const nets = groupsOf(connections.map(({ from, to }) => [from, to]));
  const segments = paths.map((path) => path.slice(1).map((point, i) => spanOf(path[i], point)));
  const pins = [
    ...bodies.flatMap((body) => body.pins),
    ...connections.flatMap(({ from, to }) => [from, to]),
  ];
  const pinSpans = pins.map((pin) => spanOf(pin, pin));
  const solids = bodies.filter(({ flat }) => !flat);
  const insides = solids.map((body) => boxSpan(body, -1));
  const surroundings = solids.map((body) => boxSpan(body, LANE / 2));
  const bends = new Set<string>();
  const crossings = new Set<string>();
  connections.forEach(({ from, to }, i) => {
    const path = paths[i];
    const last = path.length - 2;
    const slanted = segments[i].some((s) => s.left !== s.right && s.top !== s.bottom);
    if (slanted || !at(path[0], from) || !at(path[last + 1], to)) found.broken++;
    for (const { x, y } of path.slice(1, -1)) bends.add(`${x},${y},${nets[i]}`);
    segments[i].forEach((segment, k) => {
      const leaves = (body: Box): boolean =>
        (k === 0 && at(body, from.box) && leavesOutward(from, path[1])) ||
        (k === last && at(body, to.box) && leavesOutward(to, path[last]));
      const enters = (spans: Span[]): boolean =>
        solids.some((body, n) => meet(segment, spans[n]) && !leaves(body));
      if (enters(insides)) found.throughParts++;
      if (enters(surroundings)) found.tooClose++;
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
  return { ...found, bends: bends.size, crossings: crossings.size };
}
