import { type Branch, OFF } from "@uno/circuit/branch";
import { type PartProps, type PlacedComponent, pinRef } from "@uno/circuit/model";
import { clamp } from "@uno/simulator/clamp";
import type { Bench } from "@uno/simulator/electronics/bench";
import { SERVO_HERTZ } from "@uno/simulator/electronics/chip-pins";
import type { Place } from "@uno/simulator/electronics/live-island";
import type { Probe } from "@uno/simulator/electronics/probe";
import {
  controlRange,
  type Part,
  type PartDefinition,
  restingValue,
} from "@uno/simulator/parts/definition";

/** All that a part carries over a rewiring or a Step back. */
export interface PartMemory {
  defId: string;
  props: PartProps;
  state: unknown;
  powered: boolean;
  controls: Record<string, number>;
  /** The last level seen on each watched pin. */
  levels: number[];
}

/** Pulses that repeat faster than this are no servo signal. */
const SERVO_MAX_HERTZ = 400;

/** One placed part in a running circuit. */
export class LivePart implements Part {
  readonly uid: string;
  readonly defId: string;
  props: PartProps = {};
  state: unknown;
  powered: boolean;
  controls: Record<string, number> = {};
  levels: number[];
  /** It is waiting to be told of a change. */
  queued = false;
  readonly branches: Branch<Part>[] = [];
  private readonly probes = new Map<string, Probe>();

  constructor(
    private readonly bench: Bench,
    readonly definition: PartDefinition,
    placed: PlacedComponent,
    memory?: PartMemory,
  ) {
    const { supply, initialState, watches = [] } = definition.model;
    this.uid = placed.uid;
    this.defId = definition.id;
    this.state = initialState?.();
    this.powered = !supply;
    this.levels = watches.map(() => 0);
    Object.assign(this, memory);
    this.setProps(placed.props);
  }

  get now(): number {
    return this.bench.host.now;
  }

  get memory(): PartMemory {
    const { defId, props, state, powered, controls, levels } = this;
    return { defId, props, state, powered, controls, levels };
  }

  /** A saved control follows its setting, but only when that changes: it may be being worked. */
  setProps(saved: PartProps): void {
    const before = this.props;
    this.props = { ...this.definition.defaultProps, ...saved };
    for (const control of this.definition.controls ?? []) {
      const { id } = control;
      if (id in this.controls && before[id] === this.props[id]) continue;
      this.setControl(id, restingValue(control, this.props));
    }
  }

  /** Keeps the value within the control's range. False if nothing changed. */
  setControl(id: string, value: number): boolean {
    const control = this.definition.controls?.find((candidate) => candidate.id === id);
    if (!control) return false;
    const [min, max] = controlRange(control);
    const before = this.controls[id];
    this.controls[id] = Number.isNaN(value) ? control.initial : clamp(value, min, max);
    return this.controls[id] !== before;
  }

  valueFor(branch: Branch<Part>): number {
    if (branch.needsSupply && !this.powered) return OFF;
    const value = typeof branch.value === "number" ? branch.value : branch.value(this);
    return Number.isFinite(value) ? value : 0;
  }

  control(id: string): number {
    return this.controls[id] ?? 0;
  }

  probe(pin: string): Probe {
    let probe = this.probes.get(pin);
    if (!probe) {
      probe = this.bench.probeAt(pinRef(this.uid, pin));
      this.probes.set(pin, probe);
    }
    return probe;
  }

  /** Without a ground in common with the board, the board's levels mean nothing to it. */
  get isGrounded(): boolean {
    const { supply } = this.definition.model;
    return !supply || this.probe(supply.minus).volts() !== null;
  }

  level(pin: string): 0 | 1 | null {
    const probe = this.probe(pin);
    if (probe.volts() === null || !this.isGrounded) return null;
    return probe.share() >= 0.5 ? 1 : 0;
  }

  volts(pin: string): number | null {
    return this.probe(pin).volts();
  }

  duty(pin: string): number {
    const probe = this.probe(pin);
    return this.isGrounded ? (probe.meter?.average(this.now) ?? probe.share()) : 0;
  }

  pitch(pin: string): number {
    const probe = this.probe(pin);
    if (!this.isGrounded) return 0;
    return probe.waveSource(this.bench.host.pins)?.hertz ?? probe.meter?.hertz(this.now) ?? 0;
  }

  pulse(pin: string): number {
    const hertz = this.pitch(pin);
    if (hertz === 0 || hertz > SERVO_MAX_HERTZ) return 0;
    const probe = this.probe(pin);
    const source = probe.waveSource(this.bench.host.pins);
    if (!source) return probe.meter?.width ?? 0;
    return source.wave === "servo" ? Math.round((source.value * 1e6) / SERVO_HERTZ) : 0;
  }

  amps(id: string): number {
    const { island, slot } = this.placeOf(id);
    return island.state.amps[slot];
  }

  brightness(id: string): number {
    const { island, slot } = this.placeOf(id);
    const signal = island.plan.nodes.length + slot;
    const light = this.bench.exact
      ? island.state.signals[signal]
      : island.meters[signal].glow(this.now);
    return Math.round(light * 1000) / 1000;
  }

  /** The I/O pins that reach this pin, one bit a pin. */
  ioPinsAt(pin: string): number {
    const { netlist } = this.bench;
    const { node } = this.probe(pin);
    if (netlist.rails.has(node)) return 0;
    const behindResistors = (): number =>
      netlist
        .branchesAt(node)
        .filter(({ kind, uid }) => kind === "resistor" && uid !== this.uid)
        .map(({ nodes: [from, to] }) => (from === node ? to : from))
        .reduce((pins, far) => (netlist.rails.has(far) ? pins : pins | netlist.ioPinsAt(far)), 0);
    return netlist.ioPinsAt(node) || behindResistors();
  }

  boardPin(pin: string): number | null {
    const pins = this.ioPinsAt(pin);
    return pins === 0 ? null : 31 - Math.clz32(pins & -pins);
  }

  chained(output: string, input: string): Part[] {
    const { node } = this.probe(output);
    return [...this.bench.parts.values()].filter(
      (part) => part.defId === this.defId && part.powered && part.probe(input).node === node,
    );
  }

  schedule(micros: number, tag: number): void {
    this.bench.schedule({ at: this.now + Math.max(micros, 0), uid: this.uid, tag });
  }

  changed(): void {
    this.bench.refresh(this);
    this.bench.settle();
  }

  private placeOf(id: string): Place {
    const branch = this.branches.find((candidate) => candidate.id === id);
    if (!branch) throw new Error(`${this.defId} has no element "${id}"`);
    return this.bench.places[branch.index];
  }
}
