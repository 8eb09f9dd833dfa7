import { isRightAngled, joins, samePath, samePoint, stretch } from "@uno/routing/path";
import { areaOf } from "@uno/routing/plan/area";
import { Grid } from "@uno/routing/plan/grid";
import { advance, frontOf, type Link, linksOf, plainPath } from "@uno/routing/plan/link";
import { Planner } from "@uno/routing/plan/planner";
import { type Connection, LANE, type Point, type Scene } from "@uno/routing/scene";

const MAX_ROUNDS = 3;

interface Options {
  /** For one frame of a drag: only wires whose ends have moved change, and quickly. */
  live?: boolean;
}

/** A wire from a point to itself goes out and back, so that there is something to see. */
function outAndBack({ from, to }: Connection, link: Link): Point[] {
  const start = { x: from.x, y: from.y };
  const far = advance(frontOf(link.from), Math.max(0, link.from.heading), LANE);
  const tip = far.x === link.from.pin.x ? { x: from.x, y: far.y } : { x: far.x, y: from.y };
  if (samePoint(from, to)) return [start, tip, start];
  return [start, { x: to.x, y: from.y }, { x: to.x, y: to.y }];
}

function routeOnce(
  { bodies, connections }: Scene,
  live: boolean,
): { paths: Point[][]; flawed: boolean } {
  const links = linksOf({ bodies, connections });
  const before = links.map(({ path }) => path);
  const grid = new Grid(areaOf(bodies, links), bodies);
  const inGrid = (point: Point): boolean => grid.contains(point);
  const planned = links.filter((link) => {
    const { from, to, path } = link;
    const reachable = [from.pin, to.pin, frontOf(from), frontOf(to)].every(inGrid);
    if (reachable && !samePoint(from.gate, to.gate) && !samePoint(from.pin, to.pin)) {
      if (!path.every(inGrid)) link.path = [];
      return true;
    }
    if (!joins(path, from.pin, to.pin)) link.path = plainPath(link);
    return false;
  });
  const planner = new Planner(grid, planned, live);
  planner.run();

  const paths = connections.map((connection, i) => {
    const { from, to, path: saved } = connection;
    const link = links[i];
    if (link.path === before[i] && joins(saved, from, to) && isRightAngled(saved)) return saved;
    const isLoop = samePoint(link.from.pin, link.to.pin);
    // Lanes are whole, but a part under a finger is not on one: the last few units are stretched.
    const path = isLoop ? outAndBack(connection, link) : stretch(link.path, from, to);
    return samePath(path, saved) ? saved : path;
  });
  return { paths, flawed: planner.flawed };
}

/**
 * A right-angled path for each connection. A path that is still right comes back as the same
 * array, so callers can tell what changed by identity.
 */
export function route(scene: Scene, { live = false }: Options = {}): Point[][] {
  let { connections } = scene;
  // A wire with a flaw may find room once the others have settled. Better now than at the next edit.
  for (let round = 0; connections.length && round < MAX_ROUNDS; round++) {
    const { paths, flawed } = routeOnce({ ...scene, connections }, live);
    if (live || !flawed || connections.every(({ path }, i) => path === paths[i])) return paths;
    connections = connections.map((connection, i) => ({ ...connection, path: paths[i] }));
  }
  return connections.map(({ path }) => path);
}
