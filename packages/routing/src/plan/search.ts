import { simplify } from "@uno/routing/path";
import {
  BEND,
  CROSSING,
  FLAW,
  IN_APPROACH,
  ON_OTHER_WIRE,
  ON_TRUNK,
  SIDEWAYS_EXIT,
  STEP,
} from "@uno/routing/plan/costs";
import { FENCE, type Grid } from "@uno/routing/plan/grid";
import { ANY_HEADING, frontOf, type Link, type Port } from "@uno/routing/plan/link";
import { BucketQueue } from "@uno/routing/plan/queue";
import type { Point } from "@uno/routing/scene";

export interface Manner {
  /** Gives up on routes that cost this much or more. */
  below: number;
  /** Gives up after visiting this many slots. */
  patience: number;
  /** In quarters: 4 finds the cheapest route, and more finds a fair one sooner. */
  greed: number;
  crossing: number;
  /** What a step on another group's wire costs. */
  overlap: number;
  /** The most that a cell's terrain costs. */
  terrainCap: number;
  /** Sets out from the far end. A trunk is only found near the end where a search begins. */
  backwards: boolean;
}

export const CAREFUL: Manner = {
  below: 1 << 30,
  patience: 300_000,
  greed: 4,
  crossing: CROSSING,
  overlap: ON_OTHER_WIRE,
  terrainCap: FENCE,
  backwards: false,
};

export interface Outcome {
  path?: Point[];
  visited: number;
}

// Working memory, kept between searches. A slot's entries count only if its stamp is current.
const queue = new BucketQueue();
let stamps = new Int32Array(0);
let costs = new Int32Array(0);
let parents = new Int32Array(0);
let stamp = 0;

function prepare(slots: number): void {
  if (stamps.length < slots) {
    stamps = new Int32Array(slots + (slots >> 2));
    costs = new Int32Array(stamps.length);
    parents = new Int32Array(stamps.length);
  }
  stamp += 2;
  queue.clear();
}

/** The least that is left to pay without a trunk, from `dx, dy` short of the goal, which faces `facing`. */
function estimate(dx: number, dy: number, axis: number, facing: number): number {
  if (facing === ANY_HEADING) {
    return (Math.abs(dx) + Math.abs(dy)) * STEP + ((axis ? dy : dx) ? BEND : 0);
  }
  const ahead = facing === 0 ? dy : facing === 1 ? -dx : facing === 2 ? -dy : dx;
  const aside = Math.abs(facing & 1 ? dy : dx);
  const inLine = axis === (facing & 1);
  if (ahead > 0) return (ahead + aside) * STEP + (inLine ? (aside ? 2 * BEND : 0) : BEND);
  return (2 - ahead + aside) * STEP + (inLine ? 2 * BEND : 3 * BEND);
}

const exitCost = (port: Port, heading: number): number =>
  port.heading === ANY_HEADING || port.heading === heading ? 0 : SIDEWAYS_EXIT;

/** A* over cell and axis, from one gate to the other. */
function explore(grid: Grid, { from, to, group, flatFactor }: Link, manner: Manner): Outcome {
  const { terrain, owners, approaches, strides, columns } = grid;
  const { below, patience, greed, crossing, overlap, terrainCap } = manner;
  prepare(owners.length);
  const open = stamp;
  const closed = stamp + 1;
  const start = grid.cellAt(from.gate);
  const goal = grid.cellAt(to.gate);
  const goalX = goal % columns;
  const goalY = (goal - goalX) / columns;
  for (let axis = 0; axis < 2; axis++) {
    stamps[start * 2 + axis] = open;
    costs[start * 2 + axis] = 0;
  }
  queue.push(start * 2, 0);

  let visited = 0;
  for (let slot = queue.pop(); slot >= 0 && visited < patience; slot = queue.pop()) {
    if (stamps[slot] === closed) continue;
    stamps[slot] = closed;
    visited++;
    const cell = slot >> 1;
    if (cell === goal) {
      const points = [to.pin];
      for (let at = slot; at >> 1 !== start; at = parents[at]) points.push(grid.pointAt(at >> 1));
      return { path: simplify([...points, from.gate, from.pin]).reverse(), visited };
    }
    const x = cell % columns;
    const y = (cell - x) / columns;
    const crossed = owners[slot ^ 1];
    let turn = BEND;
    if (crossed && crossed !== group) turn += overlap;
    else if (crossed && owners[slot] === group) turn = 0;
    for (let heading = 0; heading < 4; heading++) {
      const axis = heading & 1;
      const next = cell + strides[heading];
      const nextSlot = next * 2 + axis;
      const ground = terrain[next];
      if (stamps[nextSlot] === closed || ground === FENCE) continue;
      let cost = costs[slot] + STEP;
      if (cell === start) cost += exitCost(from, heading);
      else if (axis !== (slot & 1)) cost += approaches[slot ^ 1] ? turn + IN_APPROACH : turn;
      let left = 0;
      if (next === goal) cost += exitCost(to, heading ^ 2);
      else {
        const along = owners[nextSlot];
        const across = owners[nextSlot ^ 1];
        if (ground) cost += ground < FLAW ? ground * flatFactor : Math.min(ground, terrainCap);
        if (approaches[nextSlot] && along !== group) cost += IN_APPROACH;
        if (along) cost += along === group ? -ON_TRUNK : overlap;
        else if (across && across !== group) cost += crossing;
        const dx = goalX - x - (axis ? 2 - heading : 0);
        const dy = goalY - y - (axis ? 0 : heading - 1);
        left = estimate(dx, dy, axis, to.heading);
      }
      if (cost + left >= below || (stamps[nextSlot] === open && costs[nextSlot] <= cost)) continue;
      stamps[nextSlot] = open;
      costs[nextSlot] = cost;
      parents[nextSlot] = slot;
      queue.push(nextSlot, cost + ((left * greed) >> 2));
    }
  }
  return { visited };
}

/** The cheapest path for a link that is not laid. */
export function search(grid: Grid, link: Link, manner: Manner): Outcome {
  const { from, to } = link;
  const isWalledIn = (port: Port): boolean => grid.terrain[grid.cellAt(frontOf(port))] >= FLAW;
  // Breaking out of a wall is quick. Breaking in comes only after trying everything else.
  const backwards = isWalledIn(to) || (manner.backwards && !isWalledIn(from));
  if (!backwards) return explore(grid, link, manner);
  const outcome = explore(grid, { ...link, from: to, to: from }, manner);
  outcome.path?.reverse();
  return outcome;
}
