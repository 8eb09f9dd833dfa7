import type { PinHistory } from "@uno/circuit/hints/pins";
import type { Circuit, PinRef } from "@uno/circuit/model";
import { Bench, type BenchMemory } from "@uno/simulator/electronics/bench";
import { type ChipPin, emptyHistory } from "@uno/simulator/electronics/chip-pins";
import { ChipSide } from "@uno/simulator/electronics/chip-side";
import type { Electronics, SavedElectronics, Views } from "@uno/simulator/electronics/electronics";
import { HintFinder } from "@uno/simulator/electronics/hints";
import { LibraryLinks, type Wiring } from "@uno/simulator/electronics/library-links";
import { netlistOf } from "@uno/simulator/electronics/netlists";
import { copyData } from "@uno/simulator/electronics/plain-data";
import { ViewMaker } from "@uno/simulator/electronics/views";
import type { Part, PartDefinition } from "@uno/simulator/parts/definition";
import type { Hint } from "@uno/simulator/snapshot";

interface Saved {
  circuit: Circuit;
  data: {
    now: number;
    levels: number;
    outputs: number;
    pins: ChipPin[];
    history: PinHistory;
    bench?: BenchMemory;
  };
}

const isPowered = ({ powered }: Part): boolean => powered;

class WiredElectronics extends ChipSide implements Electronics {
  private readonly links = new LibraryLinks();
  private readonly viewMaker = new ViewMaker();
  private readonly hintFinder = new HintFinder();

  constructor(private circuit: Circuit) {
    super();
    if (circuit.components.length > 1 || circuit.wires.length > 0) this.build().wake();
  }

  voltsAt(ref: PinRef): number | null {
    return this.bench?.probeAt(ref).volts() ?? null;
  }

  setControl(uid: string, control: string, value: number, now: number): void {
    this.advance(now);
    this.built().setControl(uid, control, value);
  }

  partsOn<State>(definition: PartDefinition<State>, wiring: Wiring, now: number): Part<State>[] {
    this.advance(now);
    const { parts, pins } = this.links.find(this.built(), definition as PartDefinition, wiring);
    this.history.lent |= pins;
    return (parts.every(isPowered) ? parts : parts.filter(isPowered)) as Part[] as Part<State>[];
  }

  setCircuit(circuit: Circuit, now: number): void {
    this.advance(now);
    if (circuit === this.circuit) return;
    this.circuit = circuit;
    if (this.bench?.netlist === netlistOf(circuit)) {
      this.bench.takeSettings(circuit);
      if (this.fault) this.checkFault();
      return;
    }
    // What went wrong with the old wiring says nothing about the new.
    this.history.floatingReads = 0;
    this.history.strained = 0;
    this.build(this.bench?.memory).wake();
  }

  forgetPinUse(): void {
    this.history = emptyHistory();
    this.links.all.length = 0;
  }

  save(): Saved {
    const { circuit, now, levels, outputs, pins, history, bench } = this;
    return {
      circuit,
      data: copyData({ now, levels, outputs, pins, history, bench: bench?.memory }),
    };
  }

  restore(saved: SavedElectronics): void {
    const { circuit, data } = saved as Saved;
    const { bench, ...chip } = copyData(data);
    const { onEdge } = this;
    Object.assign(this, chip, { circuit, onEdge: null, bareMeters: [] });
    this.build(bench);
    this.onEdge = onEdge;
  }

  views(now: number, exact: boolean): Views {
    this.advance(now);
    return this.viewMaker.make(this, this.built(), exact);
  }

  hints(usesSerial: boolean): Hint[] {
    return this.hintFinder.find(this.built(), this.history, this.links.all, usesSerial);
  }

  private built(): Bench {
    return this.bench ?? this.build();
  }

  private build(memory?: BenchMemory): Bench {
    const bench = new Bench(this, this.circuit, memory);
    this.attach(bench);
    this.links.renew(bench);
    return bench;
  }
}

export const createElectronics = (circuit: Circuit): Electronics => new WiredElectronics(circuit);
