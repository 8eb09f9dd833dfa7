import { distance, snap } from "@uno/routing/path";
import {
  ALONG_EDGE,
  ALONG_FLAT_EDGE,
  BEND,
  CROSSING,
  FLAW,
  ON_OTHER_WIRE,
  ON_TRUNK,
  OVER_FLAT,
  OVER_PIN,
  SIDEWAYS_EXIT,
  STEP,
  THROUGH_PART,
} from "@uno/routing/plan/costs";
import { ANY_HEADING, frontOf, headingOf, type Link, type Port } from "@uno/routing/plan/link";
import { Occupancy } from "@uno/routing/plan/occupancy";
import { type Body, type Box, LANE, type Point } from "@uno/routing/scene";

/** The ring of cells around the grid, which spares the search its bounds checks. */
export const FENCE = 0xffff;
const APPROACH_STEPS = 8;

let memory = new Uint8Array(0);

/** A drag makes a grid for each frame, so all grids share one buffer: a new one ends the last. */
function blankMemory(bytes: number): ArrayBuffer {
  if (memory.length < bytes) memory = new Uint8Array(bytes + (bytes >> 2));
  else memory.fill(0, 0, bytes);
  return memory.buffer;
}

export interface Price {
  /** Everything, flaws included. */
  total: number;
  flaws: number;
}

/** The points where lanes meet, with what lies on each. A slot is `cell * 2 + axis`. */
export class Grid {
  readonly columns: number;
  readonly rows: number;
  /** The change of cell for a step in each heading. */
  readonly strides: number[];
  /** By cell: the extra cost of entering it. */
  readonly terrain: Uint16Array;
  /** By slot: the group whose wire runs there, or 0. A corner takes both slots of its cell. */
  readonly owners: Int16Array;
  /** By slot: how many pins that still wait for their wire face it. */
  readonly approaches: Int16Array;
  private readonly occupancy: Occupancy;
  private readonly laid = new Set<Link>();

  constructor(
    private readonly area: Box,
    bodies: Body[],
  ) {
    // Truncating tells the engine that cells are whole numbers, also after a drag by fractions.
    this.columns = (area.width / LANE + 1) | 0;
    this.rows = (area.height / LANE + 1) | 0;
    this.strides = [-this.columns, 1, this.columns, -1];
    const cells = this.columns * this.rows;
    const slots = cells * 2;
    const buffer = blankMemory(slots * 7);
    this.owners = new Int16Array(buffer, 0, slots);
    this.approaches = new Int16Array(buffer, slots * 2, slots);
    this.occupancy = new Occupancy(this.owners, new Uint16Array(buffer, slots * 4, slots));
    this.terrain = new Uint16Array(buffer, slots * 6, cells).fill(FENCE);
    this.paint(area, 1, 0);
    // Cheapest first, so that the dearer cost wins where bodies overlap.
    for (const body of bodies) if (body.flat) this.paint(body, 0, ALONG_FLAT_EDGE);
    for (const body of bodies) if (body.flat) this.paint(body, 1, OVER_FLAT);
    for (const body of bodies) if (!body.flat) this.paint(body, 0, ALONG_EDGE);
    for (const body of bodies) if (!body.flat) this.paint(body, 1, THROUGH_PART);
    for (const body of bodies) for (const pin of body.pins) this.guard(snap(pin));
  }

  contains({ x, y }: Point): boolean {
    const { area } = this;
    return x > area.x && y > area.y && x < area.x + area.width && y < area.y + area.height;
  }

  cellAt({ x, y }: Point): number {
    return (((y - this.area.y) / LANE) * this.columns + (x - this.area.x) / LANE) | 0;
  }

  pointAt(cell: number): Point {
    const column = cell % this.columns;
    const row = (cell - column) / this.columns;
    return { x: this.area.x + column * LANE, y: this.area.y + row * LANE };
  }

  /** Keeps other wires off a link's ends and out of their way out, before it has a path. */
  reserve(link: Link): void {
    const { from, to, group } = link;
    for (const port of [from, to]) {
      this.guard(port.pin);
      if (port.heading === ANY_HEADING) continue;
      this.occupancy.claim(this.cellAt(frontOf(port)) * 2 + (port.heading & 1), group);
    }
  }

  /** Asks searches to leave room ahead of a link's pins (1), or takes that back (-1). */
  expect({ from, to }: Link, change: 1 | -1): void {
    for (const { gate, heading } of [from, to]) {
      if (heading === ANY_HEADING) continue;
      for (let step = 1; step <= APPROACH_STEPS; step++) {
        const cell = this.cellAt(gate) + step * this.strides[heading];
        if (this.terrain[cell] === FENCE) break;
        this.approaches[cell * 2 + (heading & 1)] += change;
      }
    }
  }

  holds(link: Link): boolean {
    return this.laid.has(link);
  }

  lay(link: Link): void {
    this.laid.add(link);
    this.trace(link, true);
  }

  lift(link: Link): void {
    this.laid.delete(link);
    this.trace(link, false);
  }

  /** What a link that is not laid would pay for this path. */
  price({ from, to, group, flatFactor }: Link, path: Point[]): Price {
    const { terrain, owners } = this;
    const last = path.length - 1;
    const head = stubSteps(from, path[0], path[1]);
    const tail = stubSteps(to, path[last], path[last - 1]);
    let steps = 0;
    for (let i = 1; i <= last; i++) steps += distance(path[i - 1], path[i]) / LANE;
    let fair = steps * STEP + (last - 1) * BEND;
    let flaws = (head < 0 ? SIDEWAYS_EXIT : 0) + (tail < 0 ? SIDEWAYS_EXIT : 0);
    const lastCharged = steps - Math.max(tail, 0) - 1;
    let step = 0;
    for (let i = 1; i <= last; i++) {
      const heading = headingOf(path[i - 1], path[i]);
      const stride = this.strides[heading];
      const end = this.cellAt(path[i]);
      for (let cell = this.cellAt(path[i - 1]); cell !== end; ) {
        cell += stride;
        if (++step <= head || step > lastCharged) continue;
        if (terrain[cell] >= FLAW) flaws += terrain[cell];
        else fair += terrain[cell] * flatFactor;
        const along = owners[cell * 2 + (heading & 1)];
        const across = owners[cell * 2 + (~heading & 1)];
        if (along === group) fair -= cell === end && across === group ? ON_TRUNK + BEND : ON_TRUNK;
        else if (along) flaws += ON_OTHER_WIRE;
        if (!across || across === group) continue;
        if (cell === end) flaws += ON_OTHER_WIRE;
        else if (!along) fair += CROSSING;
      }
    }
    return { total: fair + flaws, flaws };
  }

  private trace({ path, group }: Link, claims: boolean): void {
    const { occupancy } = this;
    for (let i = 1; i < path.length; i++) {
      const heading = headingOf(path[i - 1], path[i]);
      const stride = this.strides[heading] * 2;
      const end = this.cellAt(path[i]) * 2 + (heading & 1);
      for (let slot = this.cellAt(path[i - 1]) * 2 + (heading & 1); ; slot += stride) {
        if (claims) occupancy.claim(slot, group);
        else occupancy.release(slot, group);
        if (slot === end) break;
      }
    }
  }

  private guard(pin: Point): void {
    if (this.contains(pin)) this.terrain[this.cellAt(pin)] = OVER_PIN;
  }

  private paint(box: Box, inset: number, cost: number): void {
    const { area, columns, rows } = this;
    const lane = (length: number): number => Math.round(length / LANE);
    const left = Math.max(1, lane(box.x - area.x) + inset);
    const right = Math.min(columns - 2, lane(box.x + box.width - area.x) - inset);
    const bottom = Math.min(rows - 2, lane(box.y + box.height - area.y) - inset);
    if (right < left) return;
    for (let row = Math.max(1, lane(box.y - area.y) + inset); row <= bottom; row++) {
      this.terrain.fill(cost, row * columns + left, row * columns + right + 1);
    }
  }
}

/** The steps from a pin to its gate, which are free, or -1 if the path leaves another way. */
function stubSteps(port: Port, pin: Point, corner: Point): number {
  if (port.heading === ANY_HEADING) return 0;
  if (headingOf(pin, corner) !== port.heading) return -1;
  return Math.min(distance(pin, port.gate), distance(pin, corner)) / LANE;
}
