import { BOARD_UID, type PinRef, pinRef } from "@uno/circuit/model";
import { IO_REFS } from "@uno/circuit/uno";
import type { Bench } from "@uno/simulator/electronics/bench";
import type { ChipPin } from "@uno/simulator/electronics/chip-pins";
import type { ChipSide } from "@uno/simulator/electronics/chip-side";
import type { Views } from "@uno/simulator/electronics/electronics";
import { ioPinView, nodeView } from "@uno/simulator/electronics/pin-view";
import { copyData, keepIfSame, sameData } from "@uno/simulator/electronics/plain-data";
import type { Probe } from "@uno/simulator/electronics/probe";
import type { PartView, PinView } from "@uno/simulator/snapshot";

/** By then every average and pulse has faded, and a view stays as it is until the next change. */
const AT_REST_MICROS = 250_000;

/** The board's pins that are I/O pins under a second name. */
const ALIASES: Record<PinRef, number> = { "board.SDA": 18, "board.SCL": 19 };

/** Pins that show the same: an I/O pin, or the other marked pins of a net. */
interface Group {
  refs: PinRef[];
  probe: Probe;
  ioPin?: number;
  /** What the chip did with the I/O pin when its view was made. */
  seen?: ChipPin;
}

function groupsOf(bench: Bench): Group[] {
  const { nets } = bench.netlist;
  const groups = new Map<string, Group>();
  for (const { uid, definition } of bench.parts.values()) {
    if (definition.shape.sockets) continue;
    for (const { id } of definition.shape.pins) {
      const ref = pinRef(uid, id);
      if (uid !== BOARD_UID && !nets.isConnected(ref)) continue;
      const probe = bench.probeAt(ref);
      const number = ALIASES[ref] ?? IO_REFS.indexOf(ref);
      const ioPin = number < 0 ? undefined : number;
      const key = `${probe.node} ${ioPin}`;
      const group = groups.get(key) ?? { refs: [], probe, ioPin };
      group.refs.push(ref);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}

/** Whether the group's view is sure to be the same as last time. */
function isAtRest(chip: ChipSide, { probe, ioPin, seen }: Group, restingBefore: number): boolean {
  const bareMeter = ioPin === undefined ? undefined : chip.bareMeters[ioPin];
  const changedAt = probe.island?.changedAt ?? bareMeter?.since ?? -AT_REST_MICROS;
  if (changedAt >= restingBefore) return false;
  if (ioPin === undefined) return true;
  const { value, hertz, line, held } = chip.pins[ioPin];
  return seen?.value === value && seen.hertz === hertz && seen.line === line && seen.held === held;
}

function viewOf(chip: ChipSide, bench: Bench, group: Group): PinView {
  const { probe, ioPin } = group;
  if (ioPin === undefined) return nodeView(chip, bench, probe);
  group.seen = { ...chip.pins[ioPin] };
  return ioPinView(chip, bench, probe, ioPin);
}

/** Makes the views of pins and parts. Whatever has not changed keeps its identity. */
export class ViewMaker {
  private views: Views = { pins: {}, parts: {} };
  private bench: Bench | null = null;
  private groups: Group[] = [];
  private madeAt = 0;
  private usage = "";

  make(chip: ChipSide, bench: Bench, exact: boolean): Views {
    const isNew = bench !== this.bench;
    if (isNew) this.groups = groupsOf(bench);
    const { digitalReads, analogReads, pullups } = chip.history;
    const usage = `${digitalReads} ${analogReads} ${pullups} ${chip.outputs} ${exact}`;
    const restingBefore = isNew || usage !== this.usage ? -Infinity : this.madeAt - AT_REST_MICROS;
    this.bench = bench;
    this.usage = usage;
    this.madeAt = chip.now;
    bench.exact = exact;

    const pins = this.pinViews(chip, bench, restingBefore, isNew);
    const parts = this.partViews(bench, isNew);
    if (pins !== this.views.pins || parts !== this.views.parts) this.views = { pins, parts };
    return this.views;
  }

  private pinViews(
    chip: ChipSide,
    bench: Bench,
    restingBefore: number,
    isNew: boolean,
  ): Views["pins"] {
    const { groups } = this;
    const old = this.views.pins;
    let pins: Record<PinRef, PinView> = isNew ? {} : old;
    for (let at = 0; at < groups.length; at++) {
      if (isAtRest(chip, groups[at], restingBefore)) continue;
      const { refs } = groups[at];
      const view = viewOf(chip, bench, groups[at]);
      if (!isNew && sameData(old[refs[0]], view)) continue;
      if (pins === old) pins = { ...old };
      for (const ref of refs) pins[ref] = isNew ? keepIfSame(old[ref], view) : view;
    }
    return pins;
  }

  private partViews(bench: Bench, isNew: boolean): Views["parts"] {
    const old = this.views.parts;
    let parts: Record<string, PartView> = isNew ? {} : old;
    for (const part of bench.parts.values()) {
      const view = part.definition.model.view?.(part);
      if (!view) continue;
      const isSame = sameData(old[part.uid], view);
      if (isSame && !isNew) continue;
      if (parts === old) parts = { ...old };
      parts[part.uid] = isSame ? old[part.uid] : copyData(view);
    }
    return isNew ? keepIfSame(old, parts) : parts;
  }
}
