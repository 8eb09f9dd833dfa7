import { distance, distanceToPath, joins, stretch } from "@uno/routing/path";
import { BEND, CROSSING, FLAW, STEP } from "@uno/routing/plan/costs";
import type { Grid } from "@uno/routing/plan/grid";
import { jointPrice, settle, untangle } from "@uno/routing/plan/lanes";
import { type Link, type Port, plainPath } from "@uno/routing/plan/link";
import { CAREFUL, type Manner, search } from "@uno/routing/plan/search";
import { LANE, type Point } from "@uno/routing/scene";

/** Slots to visit before haste wins over polish. A count, not a time, so that results repeat. */
const BASE_EFFORT = 300_000;
const EFFORT_PER_WIRE = 50_000;
const MAX_EFFORT = 6_000_000;
const LIVE_EFFORT = 30_000;
const MAX_PARTY = 6;
/** A wire that follows its part keeps its shape until another is better by this much. */
const RELUCTANCE = BEND + 2 * STEP;

const BRISK: Manner = { ...CAREFUL, greed: 6 };
const HURRIED: Manner = { ...BRISK, patience: LIVE_EFFORT / 4 };
const HEEDLESS: Manner = { ...CAREFUL, greed: 12, overlap: FLAW / 2, terrainCap: FLAW / 8 };

const shortestFirst = (a: Link, b: Link): number =>
  distance(a.from.pin, a.to.pin) - distance(b.from.pin, b.to.pin);

const touch = (a: Point[], b: Point[]): boolean =>
  a.some((point) => distanceToPath(point, b) === 0) ||
  b.some((point) => distanceToPath(point, a) === 0);

const BUS_WIDTH = 8 * LANE;

/** Runs of links with neighbouring ends. One of them alone gains nothing by going another way. */
function busesOf(links: Link[]): Link[][] {
  const near = (a: Port, b: Port): boolean => distance(a.pin, b.pin) <= BUS_WIDTH;
  const buses: Link[][] = [];
  for (const link of links) {
    const bus = buses.find(
      ([{ from, to }]) =>
        (near(from, link.from) && near(to, link.to)) ||
        (near(from, link.to) && near(to, link.from)),
    );
    if (bus && bus.length < MAX_PARTY) bus.push(link);
    else buses.unshift([link]);
  }
  return buses;
}

/** Gives every link a path, and changes as few of the paths that are there as it can. */
export class Planner {
  /** Whether some link has had to take a flaw. */
  flawed = false;
  private effort: number;
  /** How far below zero the effort may go to get rid of flaws. */
  private readonly overdraft: number;
  /** Links on a new course, which may be improved at will. */
  private readonly fresh: Link[] = [];
  /** Links whose ends have left their paths behind. */
  private readonly moved: Link[] = [];

  constructor(
    private readonly grid: Grid,
    private readonly links: Link[],
    private readonly live: boolean,
  ) {
    const loose = links.filter(({ path, from, to }) => !joins(path, from.pin, to.pin)).length;
    this.overdraft = Math.min(BASE_EFFORT + loose * EFFORT_PER_WIRE, MAX_EFFORT);
    this.effort = live ? LIVE_EFFORT : this.overdraft;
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
    this.inTurn(waiting.sort(shortestFirst), (link) => this.place(link));
    untangle(grid, [...new Set([...moved, ...fresh])]);
    if (!live) this.polish();
    for (const link of fresh) settle(grid, link);
  }

  /** Handles links one by one, each with regard for the pins of those still to come. */
  private inTurn(links: Link[], handle: (link: Link) => void): void {
    for (const link of links) this.grid.expect(link, 1);
    for (const link of links) {
      this.grid.expect(link, -1);
      handle(link);
    }
  }

  private isSound(link: Link): boolean {
    return this.grid.price(link, link.path).flaws === 0;
  }

  private find(link: Link, manner: Manner): Point[] | undefined {
    const { path, visited } = search(this.grid, link, manner);
    this.effort -= visited;
    return path;
  }

  private manner(): Manner {
    if (this.live || this.effort < -this.overdraft) return HURRIED;
    return this.effort > 0 ? CAREFUL : BRISK;
  }

  private findAny(link: Link, crossing: number): Point[] {
    return (
      this.find(link, { ...this.manner(), crossing }) ??
      this.find(link, HEEDLESS) ??
      plainPath(link)
    );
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
    for (const link of stretched) if (this.improve(link, RELUCTANCE)) this.fresh.push(link);
  }

  /** Lays a link that has no path or a flawed one. A saved path yields only to one with fewer flaws. */
  private place(link: Link): void {
    const { grid } = this;
    const present = link.path.length ? grid.price(link, link.path) : undefined;
    const saved = present && !this.moved.includes(link);
    // Early crossings count half: many are undone by trading lanes.
    const found = saved
      ? this.find(link, { ...this.manner(), below: present.total })
      : this.findAny(link, this.live ? CROSSING : CROSSING / 2);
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
    this.makeWay(link);
  }

  private improve(link: Link, margin: number): boolean {
    if (this.effort <= 0) return false;
    const { grid } = this;
    grid.lift(link);
    const below = grid.price(link, link.path).total - margin;
    const found = this.find(link, { ...this.manner(), below });
    const better = found !== undefined && grid.price(link, found).total < below;
    if (better) link.path = found;
    grid.lay(link);
    return better;
  }

  /** The laid links that lie where a link would rather go, if that would save it `gain`. */
  private blockers(link: Link, gain: number, overlap: number, movable: Link[]): Link[] {
    const { grid } = this;
    grid.lift(link);
    const below = grid.price(link, link.path).total - gain;
    const wanted = this.find(link, { ...this.manner(), below, overlap });
    grid.lay(link);
    if (!wanted) return [];
    return movable.filter(
      (other) => other.group !== link.group && grid.holds(other) && touch(wanted, other.path),
    );
  }

  /** Routes a few links anew in this order, and keeps that if they gain more than `gain` together. */
  private rework(party: Link[], gain: number): boolean {
    if (party.length < 2 || party.length > MAX_PARTY) return false;
    const { grid } = this;
    const paths = (): Point[][] => party.map(({ path }) => path);
    const before = paths();
    for (const member of party) grid.lift(member);
    const limit = jointPrice(grid, party, before) - gain;
    this.inTurn(party, (member) => {
      member.path = this.findAny(member, CROSSING);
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

  /** Moves the wires that force a flaw on a link, saved ones too. */
  private makeWay(link: Link): void {
    if (this.live || this.effort < -this.overdraft) return;
    const gain = FLAW / 2;
    const blockers = this.blockers(link, gain, 2 * BEND, this.links);
    if (!this.rework([link, ...blockers], gain)) this.rework([...blockers, link], gain);
  }

  private polish(): void {
    const { grid, fresh } = this;
    for (const link of fresh) this.improve(link, 0);
    if (fresh.length < 2) return;
    for (const link of fresh) {
      if (this.effort <= 0) return;
      this.rework([link, ...this.blockers(link, BEND, 1, fresh)], 0);
    }
    untangle(grid, fresh);
    for (const bus of busesOf(fresh)) {
      if (this.effort > 0 && !this.rework(bus, 0)) this.rework(bus.reverse(), 0);
    }
    for (const link of fresh) this.improve(link, 0);
  }
}
