import { distance, isRightAngled, simplify, snap } from "@uno/routing/path";
import { PASSER_BY } from "@uno/routing/plan/costs";
import { type End, LANE, type Point, type Scene } from "@uno/routing/scene";

/** Headings count clockwise from up, so `heading & 1` is the axis and `heading ^ 2` the reverse. */
const HEADINGS = { up: 0, right: 1, down: 2, left: 3 };
export const ANY_HEADING = -1;
const DX = [0, 1, 0, -1];
const DY = [-1, 0, 1, 0];

export function headingOf(a: Point, b: Point): number {
  if (a.x === b.x) return b.y < a.y ? HEADINGS.up : HEADINGS.down;
  return b.x < a.x ? HEADINGS.left : HEADINGS.right;
}

export const advance = ({ x, y }: Point, heading: number, length: number): Point => ({
  x: x + DX[heading] * length,
  y: y + DY[heading] * length,
});

export interface Port {
  pin: Point;
  heading: number;
  /** Where the wire leaves its own part's box, and the search takes over. */
  gate: Point;
}

/** A connection on the lanes. */
export interface Link {
  from: Port;
  to: Port;
  /** Above 0, and the same for wires that are joined end to end. Only those may share a lane. */
  group: number;
  /** Multiplies its cost over flat bodies. */
  flatFactor: number;
  path: Point[];
}

function portOf(end: End): Port {
  const pin = snap(end);
  if (!end.exit) return { pin, heading: ANY_HEADING, gate: pin };
  const { x, y, width, height } = end.box;
  const heading = HEADINGS[end.exit];
  const depth = [end.y - y, x + width - end.x, y + height - end.y, end.x - x][heading];
  const lanes = Math.max(0, Math.round(depth / LANE));
  return { pin, heading, gate: advance(pin, heading, lanes * LANE) };
}

/** For each pair of ends, a number that it shares with all the pairs that it is joined to. */
export function groupsOf(pairs: [Point, Point][]): number[] {
  const parents = pairs.map((_, i) => i);
  const root = (i: number): number => {
    while (parents[i] !== i) i = parents[i] = parents[parents[i]];
    return i;
  };
  const firstAt = new Map<number, number>();
  pairs.forEach((ends, i) => {
    for (const { x, y } of ends) {
      const key = x * 1_000_003 + y;
      const first = firstAt.get(key);
      if (first === undefined) firstAt.set(key, i);
      else parents[root(i)] = root(first);
    }
  });
  return pairs.map((_, i) => root(i) + 1);
}

/** Most paths are the same array from one step of a drag to the next. */
const cornersByPath = new WeakMap<Point[], Point[]>();

/** A saved path on the lanes, or none if it is of no use. */
function cornersOf(path: Point[]): Point[] {
  const corners = cornersByPath.get(path) ?? (isRightAngled(path) ? simplify(path.map(snap)) : []);
  cornersByPath.set(path, corners);
  return corners.length > 1 ? corners : [];
}

export function linksOf({ bodies, connections }: Scene): Link[] {
  const flats = bodies.filter(({ flat }) => flat);
  const onFlat = ({ x, y }: Point): boolean =>
    flats.some(
      (box) => x >= box.x && y >= box.y && x <= box.x + box.width && y <= box.y + box.height,
    );
  const links = connections.map(
    ({ from, to, path }): Link => ({
      from: portOf(from),
      to: portOf(to),
      group: 0,
      flatFactor: onFlat(from) || onFlat(to) ? 1 : PASSER_BY,
      path: cornersOf(path),
    }),
  );
  groupsOf(links.map(({ from, to }) => [from.pin, to.pin])).forEach((group, i) => {
    links[i].group = group;
  });
  return links;
}

export const shortestFirst = (a: Link, b: Link): number =>
  distance(a.from.pin, a.to.pin) - distance(b.from.pin, b.to.pin);

export const frontOf = ({ gate, heading }: Port): Point =>
  heading === ANY_HEADING ? gate : advance(gate, heading, LANE);

/** A path that leaves both pins outward and minds nothing else. */
export function plainPath({ from, to }: Pick<Link, "from" | "to">): Point[] {
  const a = frontOf(from);
  const b = frontOf(to);
  const goesOn =
    from.heading === ANY_HEADING || from.heading & 1 ? { x: b.x, y: a.y } : { x: a.x, y: b.y };
  const turns = goesOn.x === b.x && goesOn.y === a.y ? { x: a.x, y: b.y } : { x: b.x, y: a.y };
  const corner = headingOf(a, goesOn) === (from.heading ^ 2) ? turns : goesOn;
  return simplify([from.pin, a, corner, b, to.pin]);
}
