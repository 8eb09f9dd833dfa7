import { FLAW } from "@uno/routing/plan/costs";
import type { Grid } from "@uno/routing/plan/grid";
import { type Link, plainPath } from "@uno/routing/plan/link";
import { CAREFUL, type Manner, search } from "@uno/routing/plan/search";
import type { Point } from "@uno/routing/scene";

/** Slots to visit before haste wins over polish. A count, not a time, so that results repeat. */
const BASE_EFFORT = 300_000;
const EFFORT_PER_WIRE = 50_000;
const MAX_EFFORT = 6_000_000;
const LIVE_EFFORT = 30_000;

export const BRISK_GREED = 6;
const BRISK: Manner = { ...CAREFUL, greed: BRISK_GREED };
const HURRIED: Manner = { ...BRISK, patience: LIVE_EFFORT / 4 };
const HEEDLESS: Manner = { ...CAREFUL, greed: 12, overlap: FLAW / 2, terrainCap: FLAW / 8 };

/** How one search differs from what the effort left allows. It is never the more careful for it. */
export type Wishes = Partial<Manner>;

/** Searches for paths, the more hastily the more of its effort it has spent. */
export class Finder {
  private effort: number;
  /** How far below zero the effort may go to get rid of flaws. */
  private readonly overdraft: number;

  constructor(
    readonly grid: Grid,
    looseLinks: number,
    private readonly live: boolean,
  ) {
    this.overdraft = Math.min(BASE_EFFORT + looseLinks * EFFORT_PER_WIRE, MAX_EFFORT);
    this.effort = live ? LIVE_EFFORT : this.overdraft;
  }

  /** There is effort left for making a sound path better. */
  get canPolish(): boolean {
    return this.effort > 0;
  }

  get isHurried(): boolean {
    return this.live || this.effort < -this.overdraft;
  }

  find(link: Link, wishes: Wishes): Point[] | undefined {
    const manner = this.isHurried ? HURRIED : this.canPolish ? CAREFUL : BRISK;
    const greed = Math.max(manner.greed, wishes.greed ?? 0);
    return this.spend(link, { ...manner, ...wishes, greed });
  }

  findAny(link: Link, wishes: Wishes): Point[] {
    return this.find(link, wishes) ?? this.spend(link, HEEDLESS) ?? plainPath(link);
  }

  private spend(link: Link, manner: Manner): Point[] | undefined {
    const { path, visited } = search(this.grid, link, manner);
    this.effort -= visited;
    return path;
  }
}
