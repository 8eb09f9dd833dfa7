import {
  type Blueprint,
  type Branch,
  blueprintsOf,
  isModuleOutput,
  OFF,
  supplyBlueprint,
} from "@uno/circuit/branch";
import type { Element, Supply } from "@uno/circuit/element";
import { Island } from "@uno/circuit/island";
import { BOARD_UID, type PinRef, pinRef } from "@uno/circuit/model";
import { type Nets, NO_NET } from "@uno/circuit/nets";
import type { PartShape } from "@uno/circuit/shape";
import { UnionFind } from "@uno/circuit/union-find";
import { GROUND_REF, IO_PINS, IO_REFS, OUTPUT_OHM, RAILS } from "@uno/circuit/uno";

export interface NetlistPart<Part = never> {
  uid: string;
  defId: string;
  shape: PartShape;
  elements?: Element<Part>[];
  supply?: Supply;
}

export type Rail = (typeof RAILS)[number];

/**
 * A circuit as branches between nodes. The nodes are its nets, then the points inside parts. It
 * depends on the wiring alone, not on settings or controls.
 */
export class Netlist<Part = never> {
  readonly branches: Branch<Part>[] = [];
  readonly islands: Island[];
  /** By node. Where two rails are shorted, the lower one wins. */
  readonly rails = new Map<number, Rail>();
  readonly ground: number;
  readonly parts: Map<string, NetlistPart<Part>>;
  /** The I/O pins that anything is connected to, one bit a pin. */
  readonly wiredPins: number = 0;
  private readonly innerNodes = new Map<PinRef, number>();
  private readonly ioPinsByNode = new Map<number, number>();
  private readonly branchesByNode: Branch<Part>[][] = [];

  constructor(
    readonly nets: Nets,
    parts: NetlistPart<Part>[],
  ) {
    this.parts = new Map(parts.map((part) => [part.uid, part]));
    this.ground = this.nodeOf(GROUND_REF);
    for (const rail of RAILS) {
      const node = this.nodeOf(rail.ref);
      if (!this.rails.has(node)) this.rails.set(node, rail);
    }
    for (const part of parts) {
      const { elements = [], supply } = part;
      if (supply) this.add(part, supplyBlueprint(supply));
      for (const blueprint of elements.flatMap((element) => blueprintsOf(element, supply))) {
        this.add(part, blueprint);
      }
    }
    for (const [pin, ref] of IO_REFS.entries()) {
      if (!nets.isConnected(ref)) continue;
      this.wiredPins |= 1 << pin;
      const node = this.nodeOf(ref);
      this.ioPinsByNode.set(node, this.ioPinsAt(node) | (1 << pin));
      const board = { uid: BOARD_UID, defId: "board" };
      const pins = [IO_PINS[pin], "GND1"];
      this.add(board, { kind: "pin", pins, value: OFF, ohm: OUTPUT_OHM }, pin);
      // The branch after each pin is the hand that can hold it at a voltage from outside.
      this.add(board, { kind: "voltage", pins, value: OFF, ohm: 1 }, pin);
    }
    this.islands = this.splitIntoIslands();
  }

  get nodeCount(): number {
    return this.nets.count + this.innerNodes.size;
  }

  nodeOf(ref: PinRef): number {
    const net = this.nets.netOf(ref);
    if (net !== NO_NET) return net;
    const node = this.innerNodes.get(ref) ?? this.nodeCount;
    this.innerNodes.set(ref, node);
    return node;
  }

  /** The branches whose current enters or leaves by one of a part's pins at this node. */
  branchesAt(node: number): readonly Branch<Part>[] {
    return this.branchesByNode[node] ?? [];
  }

  /** The I/O pins on a node, one bit a pin. */
  ioPinsAt(node: number): number {
    return this.ioPinsByNode.get(node) ?? 0;
  }

  private add(
    part: { uid: string; defId: string },
    blueprint: Blueprint<Part>,
    pin?: number,
  ): void {
    const { kind, id, value, ohm = 0, factor = 0, needsSupply = false } = blueprint;
    const { uid, defId } = part;
    const refs = blueprint.pins.map((name) => pinRef(uid, name));
    const nodes = refs.map((ref) => this.nodeOf(ref));
    const index = this.branches.length;
    const ends = refs.slice(0, kind === "pin" || isModuleOutput(blueprint) ? 1 : 2);
    const branch = {
      kind,
      nodes,
      ohm,
      factor,
      index,
      uid,
      defId,
      id,
      ends,
      value,
      needsSupply,
      pin,
    };
    this.branches.push(branch);
    for (const node of new Set(nodes.slice(0, ends.length))) {
      this.branchesByNode[node] ??= [];
      this.branchesByNode[node].push(branch);
    }
  }

  /** Nothing changes a rail's voltage, so branches that meet only there are solved apart. */
  private splitIntoIslands(): Island[] {
    const sets = new UnionFind(this.branches.length);
    const firstAt = new Map<number, number>();
    for (const { index, nodes } of this.branches) {
      for (const node of nodes) {
        if (this.rails.has(node)) continue;
        sets.join(index, firstAt.get(node) ?? index);
        firstAt.set(node, index);
      }
    }
    const groups = new Map<number, Branch[]>();
    for (const branch of this.branches) {
      const root = sets.find(branch.index);
      const group = groups.get(root) ?? [];
      group.push(branch);
      groups.set(root, group);
    }
    return [...groups.values()].map((group) => new Island(group, this));
  }
}
