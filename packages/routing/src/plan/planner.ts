import { joins, stretch } from "@uno/routing/path";
import { BEND, CROSSING, FLAW, STEP } from "@uno/routing/plan/costs";
import { BRISK_GREED, Finder, type Wishes } from "@uno/routing/plan/finder";
import type { Grid } from "@uno/routing/plan/grid";
import { settle, untangle } from "@uno/routing/plan/lanes";
import { type Link, shortestFirst } from "@uno/routing/plan/link";
import { polish } from "@uno/routing/plan/polish";
import { blockersOf, improve, inTurn, rework } from "@uno/routing/plan/rework";

/** A wire that follows its part keeps its shape until another is better by this much. */
const RELUCTANCE = BEND + 2 * STEP;
/** During a drag there is seldom a better way, and making sure of that is the dearest search. */
const GLANCE: Wishes = { patience: 1000, greed: 8 };

/** Gives every link a path, and changes as few of the paths that are there as it can. */
export class Planner {
  /** Whether some link has had to take a flaw. */
  flawed = false;
  private readonly finder: Finder;
  /** Links on a new course, which may be improved at will. */
  private readonly fresh: Link[] = [];
  /** Links whose ends have left their paths behind. */
  private readonly moved: Link[] = [];

  constructor(
    private readonly grid: Grid,
    private readonly links: Link[],
    private readonly live: boolean,
  ) {
    const loose = links.filter(({ path, from, to }) => !joins(path, from.pin, to.pin));
    this.finder = new Finder(grid, loose.length, live);
  }

  run(): void {
    const { grid, links, fresh, moved, live } = this;
    for (const link of links) grid.reserve(link);
    const waiting: Link[] = [];
    for (const link of links) {
      if (!link.path.length) waiting.push(link);
      else if (!joins(link.path, link.from.pin, link.to.pin)) moved.push(link);
      else if (this.isSound(link)) grid.lay(link);
      else if (!live) waiting.push(link);
    }
    this.follow(waiting);
    inTurn(grid, waiting.sort(shortestFirst), (link) => this.place(link));
    untangle(grid, [...new Set([...moved, ...fresh])]);
    if (!live) polish(this.finder, fresh);
    for (const link of fresh) settle(grid, link);
  }

  private isSound(link: Link): boolean {
    return this.grid.price(link, link.path).flaws === 0;
  }

  /** Stretches the paths whose ends have moved. Those that this spoils join the waiting. */
  private follow(waiting: Link[]): void {
    const stretched: Link[] = [];
    for (const link of this.moved) {
      link.path = stretch(link.path, link.from.pin, link.to.pin);
      if (!link.path.every((point) => this.grid.contains(point))) link.path = [];
      if (link.path.length && this.isSound(link)) {
        this.grid.lay(link);
        stretched.push(link);
      } else waiting.push(link);
    }
    for (const link of stretched) {
      if (improve(this.finder, link, RELUCTANCE, this.live ? GLANCE : {})) this.fresh.push(link);
    }
  }

  /** Lays a link that has no path or a flawed one. A saved path yields only to one with fewer flaws. */
  private place(link: Link): void {
    const { grid, finder } = this;
    const present = link.path.length ? grid.price(link, link.path) : undefined;
    const saved = present && !this.moved.includes(link);
    // Early crossings count half: many are undone by trading lanes.
    const crossing = this.live ? CROSSING : CROSSING / 2;
    const found = saved
      ? finder.find(link, { below: present.total })
      : finder.findAny(link, { crossing, greed: BRISK_GREED });
    if (found) {
      const offer = grid.price(link, found);
      if (
        !present ||
        offer.flaws < present.flaws ||
        (!saved && offer.total + RELUCTANCE < present.total)
      ) {
        link.path = found;
        this.fresh.push(link);
      }
    }
    const sound = this.isSound(link);
    grid.lay(link);
    if (sound) return;
    this.flawed = true;
    if (!finder.isHurried) this.makeWay(link);
  }

  /** Moves the wires that force a flaw on a link, saved ones too. */
  private makeWay(link: Link): void {
    const { finder, links } = this;
    const gain = FLAW / 2;
    const blockers = blockersOf(finder, link, links, { gain, overlap: 2 * BEND });
    if (!rework(finder, [link, ...blockers], gain)) rework(finder, [...blockers, link], gain);
  }
}
