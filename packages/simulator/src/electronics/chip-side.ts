import { OFF, PULLUP } from "@uno/circuit/branch";
import type { PinUse } from "@uno/circuit/finding";
import { Meter } from "@uno/circuit/meter";
import { HIGH_VOLTS, IO_PINS, SUPPLY_VOLTS } from "@uno/circuit/uno";
import { clamp } from "@uno/simulator/clamp";
import type { Bench, Host } from "@uno/simulator/electronics/bench";
import {
  type ChipPin,
  emptyHistory,
  heldVolts,
  idlePins,
  NOISE_MICROS,
  noiseVolts,
  SERVO_HERTZ,
} from "@uno/simulator/electronics/chip-pins";
import type { Drive, Electronics } from "@uno/simulator/electronics/electronics";
import { conflictIn, presentFault } from "@uno/simulator/electronics/faults";
import type { LiveIsland } from "@uno/simulator/electronics/live-island";
import { keepIfSame } from "@uno/simulator/electronics/plain-data";
import type { Fault } from "@uno/simulator/snapshot";

const ALL_PINS = 2 ** IO_PINS.length - 1;
/** By Drive. */
const DRIVE_VALUES = [OFF, PULLUP, 0, 1];
const FAST_PWM_PINS = (1 << 5) | (1 << 6);
const PWM_HERTZ = 490;
const FAST_PWM_HERTZ = 980;

/** The voltage of a pin with nothing on it. */
export function bareVolts(pin: ChipPin): number | null {
  if (pin.value >= 0) return pin.value * SUPPLY_VOLTS;
  if (pin.held !== OFF) return pin.held;
  return pin.value === PULLUP ? SUPPLY_VOLTS : null;
}

/** The share of the time that a pin with nothing on it is HIGH. */
export const bareShare = (pin: ChipPin): number =>
  pin.value >= 0 ? pin.value : Number((bareVolts(pin) ?? 0) >= HIGH_VOLTS);

/** The hot path: what the chip drives and senses. A pin with nothing on it never meets the solver. */
export class ChipSide implements Host {
  now = 0;
  nextEventAt = Infinity;
  levels = 0;
  floating = ALL_PINS;
  fault: Fault | null = null;
  onEdge: Electronics["onEdge"] = null;
  pins = idlePins();
  history = emptyHistory();
  /** For the pins with nothing on them, made at their first change. */
  bareMeters: (Meter | undefined)[] = [];
  outputs = 0;
  /** Null until something needs it, for a bare board. */
  protected bench: Bench | null = null;
  private waving = 0;
  /** The sets of wired outputs that have been found free of conflicts. */
  private safeOutputs = new Set<number>();

  get pinUse(): PinUse {
    return { outputs: this.outputs, reads: this.history.digitalReads | this.history.analogReads };
  }

  drive(pin: number, drive: Drive, now: number, line: number): void {
    this.set(pin, DRIVE_VALUES[drive], null, 0, now, line);
  }

  pwm(pin: number, duty: number, now: number, line: number): void {
    const hertz = (FAST_PWM_PINS >> pin) & 1 ? FAST_PWM_HERTZ : PWM_HERTZ;
    if (duty > 0 && duty < 1) this.set(pin, duty, "pwm", hertz, now, line);
    else this.set(pin, duty > 0 ? 1 : 0, null, 0, now, line);
  }

  tone(pin: number, hertz: number, now: number, line: number): void {
    if (hertz > 0) this.set(pin, 0.5, "tone", hertz, now, line);
    else this.set(pin, 0, null, 0, now, line);
  }

  pulse(pin: number, micros: number, now: number, line: number): void {
    const duty = clamp((micros * SERVO_HERTZ) / 1e6, 0.001, 0.999);
    this.set(pin, duty, "servo", SERVO_HERTZ, now, line);
  }

  force(pin: number, volts: number | null, now: number): void {
    this.advance(now);
    this.pins[pin].held = volts === null ? OFF : Math.max(volts, 0);
    this.publish(pin, false);
  }

  read(pin: number, now: number): 0 | 1 {
    if (now >= this.nextEventAt) this.advance(now);
    const bit = 1 << pin;
    this.history.digitalReads |= bit;
    if (((this.floating | this.waving) & bit) === 0) return this.levels & bit ? 1 : 0;
    if (this.floating & bit) {
      this.history.floatingReads |= bit;
      return noiseVolts(pin, now) >= HIGH_VOLTS ? 1 : 0;
    }
    const cycles = (now * this.hertzAt(pin)) / 1e6 + 1e-9;
    return cycles % 1 < this.shareAt(pin) ? 1 : 0;
  }

  readVolts(pin: number, now: number): number {
    if (now >= this.nextEventAt) this.advance(now);
    const { history } = this;
    const bit = 1 << pin;
    history.floatingReads |= bit & this.floating & history.analogReads;
    history.analogReads |= bit;
    if (this.floating & bit) return noiseVolts(pin, now);
    const place = this.bench?.pinPlaces[pin];
    if (!place) return bareVolts(this.pins[pin]) ?? 0;
    const { state, plan } = place.island;
    return state.volts[plan.network.devices[place.slot].nodes[0]];
  }

  steadyUntil(pin: number, now: number): number {
    if ((((this.floating | this.waving) >> pin) & 1) === 0) return this.nextEventAt;
    if ((this.floating >> pin) & 1) {
      return Math.min(this.nextEventAt, (Math.floor(now / NOISE_MICROS) + 1) * NOISE_MICROS);
    }
    const period = 1e6 / this.hertzAt(pin);
    const cycles = now / period + 1e-9;
    const share = this.shareAt(pin);
    return Math.min(
      this.nextEventAt,
      (Math.floor(cycles) + (cycles % 1 < share ? share : 1)) * period,
    );
  }

  advance(now: number): void {
    while (this.nextEventAt <= now && this.bench) this.bench.runNextTimer();
    this.now = now;
  }

  sense({ plan, state }: LiveIsland): void {
    this.history.strained |= state.strainedPins;
    this.report(plan.pins, state.highPins, state.floatingPins, state.wavingPins);
    if (state.damage || this.fault) this.checkFault();
  }

  /** Takes up a bench that has just been built for the present pins. */
  protected attach(bench: Bench): void {
    this.bench = bench;
    this.safeOutputs = new Set();
    this.fault = null;
    for (const island of bench.islands) this.sense(island);
    for (let pin = 0; pin < this.pins.length; pin++) if (!bench.pinPlaces[pin]) this.senseBare(pin);
    this.checkFault();
  }

  protected checkFault(): void {
    const fault = this.bench && presentFault(this.bench, this.outputs);
    this.fault = fault && keepIfSame(this.fault ?? undefined, fault);
  }

  private set(
    pin: number,
    value: number,
    wave: ChipPin["wave"],
    hertz: number,
    now: number,
    line: number,
  ): void {
    const state = this.pins[pin];
    state.line = line;
    const retuned = state.hertz !== hertz;
    if (state.value === value && !retuned) return;
    if (now >= this.nextEventAt) this.advance(now);
    this.now = now;
    const turned = state.value >= 0 !== value >= 0;
    state.value = value;
    state.wave = wave;
    state.hertz = hertz;
    if (value === PULLUP) this.history.pullups |= 1 << pin;
    if (turned) {
      this.outputs ^= 1 << pin;
      this.history.outputs |= this.outputs;
    }
    this.publish(pin, retuned);
    if (turned) this.checkOutputs();
  }

  private publish(pin: number, retuned: boolean): void {
    const place = this.bench?.pinPlaces[pin];
    if (place) this.bench?.updatePin(place, this.pins[pin], retuned);
    else this.senseBare(pin);
  }

  private senseBare(pin: number): void {
    const state = this.pins[pin];
    const bit = 1 << pin;
    const share = state.value >= 0 ? state.value : bareShare(state);
    const meter = this.bareMeters[pin];
    if (meter) meter.set(share, this.now);
    else this.bareMeters[pin] = new Meter(share);
    const floats = state.value === OFF && heldVolts(state) === OFF;
    this.report(bit, share >= 0.5 ? bit : 0, floats ? bit : 0, state.wave ? bit : 0);
  }

  private report(pins: number, high: number, floating: number, waving: number): void {
    this.floating = (this.floating & ~pins) | floating;
    this.waving = (this.waving & ~pins) | waving;
    let flipped = (this.levels ^ high) & pins & ~floating;
    this.levels ^= flipped;
    for (; flipped !== 0 && this.onEdge; flipped &= flipped - 1) {
      const pin = 31 - Math.clz32(flipped & -flipped);
      this.onEdge(pin, (high >> pin) & 1 ? 1 : 0, this.now);
    }
  }

  private checkOutputs(): void {
    if (!this.bench) return;
    const outputs = this.outputs & this.bench.netlist.wiredPins;
    if (!this.fault && this.safeOutputs.has(outputs)) return;
    if (this.fault || conflictIn(this.bench, outputs)) this.checkFault();
    else this.safeOutputs.add(outputs);
  }

  private shareAt(pin: number): number {
    const place = this.bench?.pinPlaces[pin];
    if (!place) return this.pins[pin].value;
    return place.island.state.signals[place.island.plan.network.devices[place.slot].nodes[0]];
  }

  private hertzAt(pin: number): number {
    const place = this.bench?.pinPlaces[pin];
    const node = place?.island.plan.branches[place.slot].nodes[0];
    const source =
      node === undefined ? this.pins[pin] : this.bench?.probeOf(node).waveSource(this.pins);
    return source?.hertz || PWM_HERTZ;
  }
}
