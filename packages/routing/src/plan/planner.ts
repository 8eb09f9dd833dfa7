import { distance, distanceToPath, joins, stretch } from "@uno/routing/path";
import { BEND, CROSSING, FLAW, ON_OTHER_WIRE, STEP } from "@uno/routing/plan/costs";
import type { Grid } from "@uno/routing/plan/grid";
import { jointPrice, settle, untangle } from "@uno/routing/plan/lanes";
import { type Link, plainPath } from "@uno/routing/plan/link";
import { CAREFUL, type Manner, search } from "@uno/routing/plan/search";
import type { Point } from "@uno/routing/scene";

/** Slots to visit before haste wins over polish. A count, not a time, so that results repeat. */
const EFFORT = 3_000_000;
const LIVE_EFFORT = 30_000;
const POLISH_ROUNDS = 2;
/** Most early crossings are undone by trading lanes, so they are not worth a detour yet. */
const FIRST_CROSSING = CROSSING / 4;
const MAX_DISPLACED = 4;
/** A wire that follows its part keeps its shape until another is better by this much. */
const RELUCTANCE = BEND + 2 * STEP;

const BRISK: Manner = { ...CAREFUL, greed: 7, patience: 40_000 };
const HEEDLESS: Manner = { ...CAREFUL, greed: 12, overlap: FLAW, terrainCap: FLAW / 4 };
const PUSHY: Manner = { ...CAREFUL, overlap: 1 };

const shortestFirst = (a: Link, b: Link): number =>
  distance(a.from.pin, a.to.pin) - distance(b.from.pin, b.to.pin);

const touch = (a: Point[], b: Point[]): boolean =>
  a.some((point) => distanceToPath(point, b) === 0) ||
  b.some((point) => distanceToPath(point, a) === 0);

/** Gives every link a path, and changes as few of the paths that are there as it can. */
export class Planner {
  private effort: number;
  /** Links on a new course, which may be improved at will. */
  private readonly fresh: Link[] = [];
  /** Links whose ends have left their paths behind. */
  private readonly moved: Link[] = [];

  constructor(
    private readonly grid: Grid,
    private readonly links: Link[],
    private readonly live: boolean,
  ) {
    this.effort = live ? LIVE_EFFORT : EFFORT;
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

  private findBelow(link: Link, below: number, crossing = CROSSING): Point[] | undefined {
    const manner = this.effort > 0 && !this.live ? CAREFUL : BRISK;
    const patience = this.live ? LIVE_EFFORT / 4 : manner.patience;
    return this.find(link, { ...manner, below, patience, crossing });
  }

  private findAny(link: Link): Point[] {
    return (
      this.findBelow(link, CAREFUL.below, FIRST_CROSSING) ??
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

  /** Lays a link that has no path or a flawed one. A flawed path stays unless another has fewer flaws. */
  private place(link: Link): void {
    const { grid } = this;
    const found = this.findAny(link);
    const offer = grid.price(link, found);
    const present = link.path.length ? grid.price(link, link.path) : undefined;
    const shorter =
      present && offer.total + RELUCTANCE < present.total && this.moved.includes(link);
    if (!present || offer.flaws < present.flaws || shorter) {
      link.path = found;
      this.fresh.push(link);
    }
    grid.lay(link);
    if (offer.flaws && !this.live) this.displace(link, this.links);
  }

  private improve(link: Link, margin: number): boolean {
    if (this.effort <= 0) return false;
    const { grid } = this;
    grid.lift(link);
    const below = grid.price(link, link.path).total - margin;
    const found = this.findBelow(link, below);
    const better = found !== undefined && grid.price(link, found).total < below;
    if (better) link.path = found;
    grid.lay(link);
    return better;
  }

  /** Lets a link go first and the few in its way after it, if that is better for all of them. */
  private displace(link: Link, movable: Link[]): void {
    const { grid } = this;
    grid.lift(link);
    const present = grid.price(link, link.path);
    const mustMove = present.flaws >= ON_OTHER_WIRE;
    const below = present.total - (present.flaws ? FLAW / 2 : BEND);
    const wanted =
      this.effort > 0 || mustMove
        ? this.find(link, {
            ...PUSHY,
            below,
            greed: this.effort > 0 ? 4 : 7,
            overlap: present.flaws ? 2 * BEND : 1,
          })
        : undefined;
    const inTheWay = wanted
      ? movable.filter(
          (other) => other.group !== link.group && grid.holds(other) && touch(wanted, other.path),
        )
      : [];
    if (!inTheWay.length || inTheWay.length > MAX_DISPLACED) {
      grid.lay(link);
      return;
    }
    const party = [link, ...inTheWay];
    for (const other of inTheWay) grid.lift(other);
    const before = party.map(({ path }) => path);
    const limit = jointPrice(grid, party, before) - (present.flaws ? FLAW / 2 : 0);
    this.inTurn(party, (member) => {
      member.path = this.findAny(member);
      grid.lay(member);
    });
    for (const member of party) grid.lift(member);
    if (
      jointPrice(
        grid,
        party,
        party.map(({ path }) => path),
      ) >= limit
    ) {
      party.forEach((member, i) => {
        member.path = before[i];
      });
    }
    for (const member of party) grid.lay(member);
  }

  private polish(): void {
    for (let round = 0; round < POLISH_ROUNDS; round++) {
      for (const link of this.fresh) this.improve(link, 0);
      if (!round) for (const link of this.fresh) this.displace(link, this.fresh);
      untangle(this.grid, this.fresh);
    }
  }
}
