import type { PinUse } from "@uno/circuit/finding";
import type { Circuit, PinRef } from "@uno/circuit/model";
import type { Part, PartDefinition } from "@uno/simulator/parts/definition";
import type { Fault, Hint, PartView, PinView } from "@uno/simulator/snapshot";

/** What the chip does with a pin. */
export const enum Drive {
  Input,
  Pullup,
  Low,
  High,
}

/** A copy for Step back. */
export type SavedElectronics = object;

export interface Views {
  pins: Record<PinRef, PinView>;
  /** The board's own lights are not among them. */
  parts: Record<string, PartView>;
}

/**
 * Everything outside the chip. Pins are numbered from 0 to 19 and are not checked. `now` is virtual
 * time in microseconds and never runs backwards, except through `restore`.
 */
export interface Electronics {
  /** Each pin's level as the chip senses it, one bit a pin. A floating pin keeps its last bit. */
  readonly levels: number;
  /** The pins that nothing drives, one bit a pin. */
  readonly floating: number;
  /** The pins that are outputs now, and those that have been read. */
  readonly pinUse: PinUse;
  /** When a part next acts by itself, or Infinity. */
  readonly nextEventAt: number;
  /** Set as soon as the running circuit would damage a part, until that is no longer so. */
  readonly fault: Fault | null;
  /** Called for each change of `levels`, also of outputs, for interrupts and pulseIn. */
  onEdge: ((pin: number, level: 0 | 1, now: number) => void) | null;

  /** Ends any wave on the pin. `line` is the sketch's line, for the pin's reason. */
  drive(pin: number, drive: Drive, now: number, line: number): void;
  /** analogWrite: HIGH for this share of the time, from 0 to 1. */
  pwm(pin: number, duty: number, now: number, line: number): void;
  tone(pin: number, hertz: number, now: number, line: number): void;
  /** Servo pulses of this width, 50 times a second. */
  pulse(pin: number, micros: number, now: number, line: number): void;
  /** A floating pin reads seeded noise, and a wave reads as it stands at `now`. */
  read(pin: number, now: number): 0 | 1;
  readVolts(pin: number, now: number): number;
  /** Until when reading the pin gives the same answer, unless something acts on the circuit. */
  steadyUntil(pin: number, now: number): number;
  /** An input of the board, such as "board.AREF". Null while it floats. */
  voltsAt(ref: PinRef): number | null;
  /** Holds a pin at a voltage from outside while it is not an output. Null lets go. */
  force(pin: number, volts: number | null, now: number): void;
  setControl(uid: string, control: string, value: number, now: number): void;
  /** Runs the parts' events that are due, each at its own time. Every call with `now` does so. */
  advance(now: number): void;

  /**
   * For a library: the powered parts of this kind whose pins are wired to these board pins, such as
   * { RS: 12, E: 11 }. If a part of the kind is wired otherwise and none matches, a hint says so.
   */
  partsOn<State>(
    definition: PartDefinition<State>,
    wiring: Record<string, number>,
    now: number,
  ): Part<State>[];

  /** Parts that stay keep their state. A saved control follows its props when those change. */
  setCircuit(circuit: Circuit, now: number): void;
  /** The sketch starts over: hints no longer draw on what it did with the pins before. */
  forgetPinUse(): void;
  save(): SavedElectronics;
  /** Exact: the circuit, the controls and held pins go back too. */
  restore(saved: SavedElectronics): void;
  /** With `exact`, as for Step, this instant is shown. Otherwise fast switching is averaged. */
  views(now: number, exact: boolean): Views;
  /** Keeps its identity while unchanged. Cheap unless the wiring or the use of a pin has changed. */
  hints(usesSerial: boolean): Hint[];
}
