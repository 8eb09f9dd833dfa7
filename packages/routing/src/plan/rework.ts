import { distanceToPath } from "@uno/routing/path";
import { BRISK_GREED, type Finder, type Wishes } from "@uno/routing/plan/finder";
import type { Grid } from "@uno/routing/plan/grid";
import { jointPrice, untangle } from "@uno/routing/plan/lanes";
import type { Link } from "@uno/routing/plan/link";
import type { Point } from "@uno/routing/scene";

/** The most links that are routed anew together. */
export const MAX_PARTY = 6;
const REWORK_GREED = 5;

const touch = (a: Point[], b: Point[]): boolean =>
  a.some((point) => distanceToPath(point, b) === 0) ||
  b.some((point) => distanceToPath(point, a) === 0);

/** Handles links one by one, each with regard for the pins of those still to come. */
export function inTurn(grid: Grid, links: Link[], handle: (link: Link) => void): void {
  for (const link of links) grid.expect(link, 1);
  for (const link of links) {
    grid.expect(link, -1);
    handle(link);
  }
}

/** Gives a laid link another path, if that saves more than `gain`. */
export function improve(finder: Finder, link: Link, gain: number, wishes: Wishes = {}): boolean {
  if (!finder.canPolish) return false;
  const { grid } = finder;
  grid.lift(link);
  const below = grid.price(link, link.path).total - gain;
  const found = finder.find(link, { ...wishes, below });
  const better = found !== undefined && grid.price(link, found).total < below;
  if (better) link.path = found;
  grid.lay(link);
  return better;
}

/** The laid links that lie where a link would rather go, if that would save it `gain`. */
export function blockersOf(
  finder: Finder,
  link: Link,
  movable: Link[],
  { gain, overlap }: { gain: number; overlap: number },
): Link[] {
  const { grid } = finder;
  grid.lift(link);
  const below = grid.price(link, link.path).total - gain;
  const wanted = finder.find(link, { below, overlap, greed: BRISK_GREED });
  grid.lay(link);
  if (!wanted) return [];
  return movable.filter(
    (other) => other.group !== link.group && grid.holds(other) && touch(wanted, other.path),
  );
}

/** Routes a few links anew in this order, and keeps that if they gain more than `gain` together. */
export function rework(finder: Finder, party: Link[], gain: number): boolean {
  if (party.length < 2 || party.length > MAX_PARTY) return false;
  const { grid } = finder;
  const paths = (): Point[][] => party.map(({ path }) => path);
  const before = paths();
  for (const member of party) grid.lift(member);
  const limit = jointPrice(grid, party, before) - gain;
  inTurn(grid, party, (member) => {
    member.path = finder.findAny(member, { greed: REWORK_GREED });
    grid.lay(member);
  });
  untangle(grid, party);
  for (const member of party) grid.lift(member);
  const worthIt = jointPrice(grid, party, paths()) < limit;
  party.forEach((member, i) => {
    if (!worthIt) member.path = before[i];
    grid.lay(member);
  });
  return worthIt;
}
