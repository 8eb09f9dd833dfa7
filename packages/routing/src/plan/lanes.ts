import { countCrossings, simplify } from "@uno/routing/path";
import { FLAW } from "@uno/routing/plan/costs";
import type { Grid } from "@uno/routing/plan/grid";
import type { Link } from "@uno/routing/plan/link";
import { LANE, type Point } from "@uno/routing/scene";

/** Segment `i` runs from point `i` to the next. This names the coordinate that both share. */
const laneKey = (path: Point[], i: number): "x" | "y" => (path[i].x === path[i + 1].x ? "x" : "y");

function shift(path: Point[], i: number, key: "x" | "y", lane: number): Point[] {
  return path.map((point, at) => (at === i || at === i + 1 ? { ...point, [key]: lane } : point));
}

/** What these paths would cost together, for links that are not laid. */
export function jointPrice(grid: Grid, links: Link[], paths: Point[][]): number {
  const trials = links.map((link, i) => ({ ...link, path: paths[i] }));
  let total = 0;
  const laid = trials.slice(0, -1);
  trials.forEach((trial, i) => {
    total += grid.price(trial, trial.path).total;
    if (i < laid.length) grid.lay(trial);
  });
  for (const trial of laid) grid.lift(trial);
  return total;
}

const MAX_TRADE_GAP = 8 * LANE;

function sideBySide(a: Point[], i: number, b: Point[], j: number): boolean {
  const key = laneKey(a, i);
  if (key !== laneKey(b, j) || Math.abs(a[i][key] - b[j][key]) > MAX_TRADE_GAP) return false;
  const along = key === "x" ? "y" : "x";
  return (
    Math.min(a[i][along], a[i + 1][along]) <= Math.max(b[j][along], b[j + 1][along]) &&
    Math.min(b[j][along], b[j + 1][along]) <= Math.max(a[i][along], a[i + 1][along])
  );
}

/** Every way for two paths to trade lanes along a run of inner segments. */
function* trades(a: Point[], b: Point[]): Generator<Point[][]> {
  for (let first = 1; first < a.length - 2; first++) {
    for (let partner = 1; partner < b.length - 2; partner++) {
      if (!sideBySide(a, first, b, partner)) continue;
      for (const way of [1, -1]) {
        let [newA, newB] = [a, b];
        for (
          let i = first, j = partner;
          i < a.length - 2 && j > 0 && j < b.length - 2;
          i++, j += way
        ) {
          const key = laneKey(a, i);
          if (Math.abs(a[i][key] - b[j][key]) > MAX_TRADE_GAP) break;
          newA = shift(newA, i, key, b[j][key]);
          newB = shift(newB, j, key, a[i][key]);
          if (way > 0 || i > first) yield [newA, newB];
        }
      }
    }
  }
}

function tradeLanes(grid: Grid, a: Link, b: Link, crossings: number): boolean {
  const pair = [a, b];
  const before = a.path;
  let best: number | undefined;
  for (const trade of trades(a.path, b.path)) {
    if (countCrossings(trade[0], trade[1]) >= crossings) continue;
    if (best === undefined) {
      for (const link of pair) grid.lift(link);
      best = jointPrice(grid, pair, [a.path, b.path]);
    }
    const paths = trade.map(simplify);
    // Apart they cost no more than together, and that is far quicker to find out.
    if (grid.price(a, paths[0]).total + grid.price(b, paths[1]).total >= best) continue;
    const total = jointPrice(grid, pair, paths);
    if (total >= best) continue;
    best = total;
    [a.path, b.path] = paths;
  }
  if (best !== undefined) for (const link of pair) grid.lay(link);
  return a.path !== before;
}

/** Sorts wires that run side by side: two that cross twice have taken each other's lanes. */
export function untangle(grid: Grid, links: Link[]): void {
  let unsettled = new Set(links);
  for (let round = 0; unsettled.size && round < 8; round++) {
    const traded = new Set<Link>();
    for (let i = 0; i < links.length; i++) {
      const a = links[i];
      const changed = unsettled.has(a);
      for (let j = i + 1; j < links.length; j++) {
        const b = links[j];
        if (a.group === b.group || !(changed || unsettled.has(b))) continue;
        const crossings = countCrossings(a.path, b.path);
        if (crossings > 1 && tradeLanes(grid, a, b, crossings)) traded.add(a).add(b);
      }
    }
    unsettled = traded;
  }
}

const ROOMY = 4;

/** How well segment `i` lies: on its own group's trunk, beside other wires, and clear of parts. */
function comfort(grid: Grid, group: number, path: Point[], i: number): number {
  const { owners, terrain } = grid;
  const axis = laneKey(path, i) === "x" ? 0 : 1;
  const [forward, sideways] = axis ? [1, grid.columns] : [grid.columns, 1];
  const ends = [grid.cellAt(path[i]), grid.cellAt(path[i + 1])];
  let shared = 0;
  let beside = 0;
  let room = ROOMY;
  for (let cell = Math.min(...ends); cell <= Math.max(...ends); cell += forward) {
    if (owners[cell * 2 + axis] === group) shared++;
    if (owners[(cell - sideways) * 2 + axis] || owners[(cell + sideways) * 2 + axis]) beside++;
    for (let gap = 1; gap < room; gap++) {
      if (terrain[cell - gap * sideways] >= FLAW || terrain[cell + gap * sideways] >= FLAW)
        room = gap;
    }
  }
  return (shared ? 100 + shared : 0) + (beside > 1 ? ROOMY : 0) + room;
}

/** Slides each inner segment to the most comfortable of the lanes that cost no more. */
export function settle(grid: Grid, link: Link): void {
  grid.lift(link);
  for (let i = 1; i < link.path.length - 2; i++) {
    const { path, group } = link;
    const key = laneKey(path, i);
    const [before, after] = [path[i - 1][key], path[i + 2][key]];
    const middle = (before + after) / 2;
    const rate = (trial: Point[]): number =>
      comfort(grid, group, trial, i) - Math.abs(trial[i][key] - middle) / 1e5;
    const limit = grid.price(link, path).total;
    let best = rate(path);
    for (let lane = Math.min(before, after) + LANE; lane < Math.max(before, after); lane += LANE) {
      const trial = shift(path, i, key, lane);
      const rating = rate(trial);
      if (rating <= best || grid.price(link, trial).total > limit) continue;
      best = rating;
      link.path = trial;
    }
  }
  grid.lay(link);
}
