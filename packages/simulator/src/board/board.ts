import { type ChipState, freshChip } from "@uno/simulator/board/chip-state";
import type { EventLog } from "@uno/simulator/board/event-log";
import type { Electronics } from "@uno/simulator/electronics/electronics";
import { Monitor } from "@uno/simulator/serial/monitor";
import type { PinCall } from "@uno/sketch/compile";
import { CYCLES_PER_MICROSECOND, type NativeCall } from "@uno/sketch/machine/native";

export const EEPROM_BYTES = 1024;

export const blankEeprom = (): Uint8Array => new Uint8Array(EEPROM_BYTES).fill(255);

/** All that a native function can reach outside the sketch's memory. */
export class Board {
  chip: ChipState = freshChip(0);
  /** By line: the pins that its calls name, and how many calls only know theirs when running. */
  pinCalls: LinePinCalls = [];
  readonly monitor: Monitor;

  constructor(
    readonly electronics: Electronics,
    readonly eeprom: Uint8Array,
    readonly log: EventLog | null,
  ) {
    this.monitor = new Monitor((text) => {
      if (log) log.serial += text;
    });
  }
}

export type LinePinCalls = ({ named: number[]; unknown: number } | undefined)[];

export function groupPinCalls(calls: PinCall[]): LinePinCalls {
  const lines: LinePinCalls = [];
  for (const { line, name, pin } of calls) {
    const entry = lines[line] ?? { named: [], unknown: 0 };
    lines[line] = entry;
    if (pin === null) entry.unknown++;
    else entry.named.push(name === "analogRead" ? analogPin(pin) : pin);
  }
  return lines;
}

/** analogRead takes a channel or a pin: 0 and A0 are the same. */
export const analogPin = (pin: number): number => 14 + ((pin >= 14 ? pin - 14 : pin) & 7);

/** A call from the sketch into the core or a library. */
export type Call = NativeCall<Board>;

/** The time as the electronics counts it. */
export const microsOf = (call: Call): number => call.cycles / CYCLES_PER_MICROSECOND;

export const cyclesAt = (micros: number): number => Math.ceil(micros * CYCLES_PER_MICROSECOND);
