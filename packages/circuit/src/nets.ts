import {
  BOARD_UID,
  type Circuit,
  type PinRef,
  type PlacedComponent,
  pinRef,
  splitPinRef,
} from "@uno/circuit/model";
import { type PartShape, placedPoint } from "@uno/circuit/shape";
import { UnionFind } from "@uno/circuit/union-find";

export const NO_NET = -1;

/** A part's leg that lies on a breadboard hole. */
export interface Plug {
  leg: PinRef;
  hole: PinRef;
}

/** A wire or a plugged leg, between two pieces of metal. */
export interface Link {
  from: PinRef;
  to: PinRef;
  /** Its place in the circuit's list of wires. A plugged leg has none. */
  wire?: number;
}

interface Metals {
  /** By pin id. Pins that are joined inside the part share a number. */
  ofPin: Map<string, number>;
  pins: string[][];
}

interface Member {
  part: PlacedComponent;
  shape: PartShape;
  metals: Metals;
  firstMetal: number;
}

const metalsByShape = new WeakMap<PartShape, Metals>();

function metalsOf(shape: PartShape): Metals {
  const known = metalsByShape.get(shape);
  if (known) return known;
  const joined = shape.joined ?? [];
  const grouped = new Set(joined.flat());
  const pins = [
    ...joined,
    ...shape.pins.filter(({ id }) => !grouped.has(id)).map(({ id }) => [id]),
  ];
  const ofPin = new Map(pins.flatMap((ids, metal) => ids.map((id) => [id, metal] as const)));
  metalsByShape.set(shape, { ofPin, pins });
  return { ofPin, pins };
}

function findPlugs(members: Member[]): Plug[] {
  const spots = (sockets: boolean): [spot: string, ref: PinRef][] =>
    members
      .filter(({ shape }) => (shape.sockets ?? false) === sockets)
      .flatMap(({ part, shape }) =>
        shape.pins.map((pin): [string, PinRef] => {
          const { x, y } = placedPoint(part, shape, pin);
          return [`${x},${y}`, pinRef(part.uid, pin.id)];
        }),
      );
  const holes = new Map(spots(true));
  if (holes.size === 0) return [];
  return spots(false).flatMap(([spot, leg]) => {
    const hole = holes.get(spot);
    return hole ? [{ leg, hole }] : [];
  });
}

/** Which pins are one conductor, through wires, joins inside parts and plugged legs. */
export class Nets {
  /** Nets are numbered from 0 to count - 1. */
  readonly count: number;
  readonly plugs: Plug[];
  private readonly members = new Map<string, Member>();
  private readonly netOfMetal: number[] = [];
  private readonly linksOfMetal: { link: Link; next: number }[][] = [];
  private readonly pins: PinRef[][] = [];
  private readonly legs: PinRef[][] = [];
  private readonly linked = new Set<number>();

  /** Parts without a shape, and wires to pins that do not exist, are left out. */
  constructor(circuit: Circuit, shapeOf: (defId: string) => PartShape | undefined) {
    for (const part of circuit.components) {
      const shape = shapeOf(part.defId);
      if (!shape) continue;
      const metals = metalsOf(shape);
      this.members.set(part.uid, { part, shape, metals, firstMetal: this.linksOfMetal.length });
      for (const _ of metals.pins) this.linksOfMetal.push([]);
    }
    // The board's pins are sockets themselves, so they plug into nothing.
    this.plugs = findPlugs([...this.members.values()].filter(({ part }) => part.uid !== BOARD_UID));

    const sets = new UnionFind(this.linksOfMetal.length);
    const links: Link[] = [
      ...this.plugs.map(({ leg, hole }) => ({ from: leg, to: hole })),
      ...circuit.wires.map(({ fromPin, toPin }, wire) => ({ from: fromPin, to: toPin, wire })),
    ];
    for (const link of links) {
      const from = this.metalOf(link.from);
      const to = this.metalOf(link.to);
      if (from === NO_NET || to === NO_NET) continue;
      sets.join(from, to);
      this.linksOfMetal[from].push({ link, next: to });
      this.linksOfMetal[to].push({ link, next: from });
    }
    this.count = this.numberNets(sets);
  }

  /** NO_NET for a pin that does not exist. */
  netOf(ref: PinRef): number {
    return this.netOfMetal[this.metalOf(ref)] ?? NO_NET;
  }

  joined(a: PinRef, b: PinRef): boolean {
    const net = this.netOf(a);
    return net !== NO_NET && net === this.netOf(b);
  }

  /** Every pin and hole of a net. */
  pinsOf(net: number): readonly PinRef[] {
    return this.pins[net] ?? [];
  }

  /** The pins of a net without breadboard holes. */
  legsOf(net: number): readonly PinRef[] {
    return this.legs[net] ?? [];
  }

  /** Whether a wire or a hole touches this pin, or a pin that is joined to it inside its part. */
  isConnected(ref: PinRef): boolean {
    return this.linked.has(this.netOf(ref));
  }

  /** Whether a wire or a hole touches this very pin. */
  hasOwnLink(ref: PinRef): boolean {
    const links = this.linksOfMetal[this.metalOf(ref)] ?? [];
    return links.some(({ link }) => link.from === ref || link.to === ref);
  }

  /** Gives the shortest chain of wires and plugged legs from this pin to any other of its net. */
  chainsFrom(from: PinRef): (to: PinRef) => Link[] {
    const chains = new Map<number, Link[]>([[this.metalOf(from), []]]);
    for (const [metal, chain] of chains) {
      for (const { link, next } of this.linksOfMetal[metal] ?? []) {
        if (!chains.has(next)) chains.set(next, [...chain, link]);
      }
    }
    return (to) => chains.get(this.metalOf(to)) ?? [];
  }

  private metalOf(ref: PinRef): number {
    const { uid, pin } = splitPinRef(ref);
    const member = this.members.get(uid);
    const metal = member?.metals.ofPin.get(pin);
    return member && metal !== undefined ? member.firstMetal + metal : NO_NET;
  }

  private numberNets(sets: UnionFind): number {
    const netOfRoot = new Map<number, number>();
    for (const { part, shape, metals, firstMetal } of this.members.values()) {
      metals.pins.forEach((ids, offset) => {
        const metal = firstMetal + offset;
        const root = sets.find(metal);
        const net = netOfRoot.get(root) ?? netOfRoot.size;
        netOfRoot.set(root, net);
        this.netOfMetal[metal] = net;
        this.pins[net] ??= [];
        this.legs[net] ??= [];
        const refs = ids.map((id) => pinRef(part.uid, id));
        this.pins[net].push(...refs);
        if (!shape.sockets) this.legs[net].push(...refs);
        if (this.linksOfMetal[metal].length > 0) this.linked.add(net);
      });
    }
    return netOfRoot.size;
  }
}
