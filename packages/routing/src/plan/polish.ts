import { distance } from "@uno/routing/path";
import { BEND } from "@uno/routing/plan/costs";
import type { Finder } from "@uno/routing/plan/finder";
import { untangle } from "@uno/routing/plan/lanes";
import { type Link, shortestFirst } from "@uno/routing/plan/link";
import { blockersOf, improve, MAX_PARTY, rework } from "@uno/routing/plan/rework";
import { LANE } from "@uno/routing/scene";

const HEADER_WIDTH = 8 * LANE;

/** Links that leave neighbouring pins. One of them alone gains nothing by going another way. */
function* neighboursAtPins(links: Link[]): Generator<Link[]> {
  const ends = links.flatMap((link) => [link.from, link.to].map((port) => ({ link, port })));
  const waiting = new Set(ends);
  for (const { port } of waiting) {
    const away = (end: (typeof ends)[number]): number => distance(end.port.pin, port.pin);
    const nearest = ends
      .filter((end) => end.port.heading === port.heading && away(end) <= HEADER_WIDTH)
      .sort((a, b) => away(a) - away(b))
      .slice(0, MAX_PARTY);
    for (const end of nearest) waiting.delete(end);
    yield [...new Set(nearest.map(({ link }) => link))].sort(shortestFirst);
  }
}

/** Searches laid links again while the effort lasts: alone, with neighbours, and with blockers. */
export function polish(finder: Finder, links: Link[]): void {
  for (const link of links) improve(finder, link, 0);
  for (const party of neighboursAtPins(links)) {
    if (!finder.canPolish) return;
    rework(finder, party, 0);
  }
  for (const link of links.length > 1 ? links : []) {
    if (!finder.canPolish) return;
    rework(finder, [link, ...blockersOf(finder, link, links, { gain: BEND, overlap: 1 })], 0);
  }
  untangle(finder.grid, links);
  for (const link of links) improve(finder, link, 0, { backwards: true });
}
