import { type Board, type Call, microsOf } from "@uno/simulator/board/board";
import { PIN_COUNT } from "@uno/simulator/board/chip-state";
import type { Part, PartDefinition } from "@uno/simulator/parts/definition";
import type { Hint } from "@uno/simulator/snapshot";
import { CYCLES_PER_MICROSECOND, type Natives } from "@uno/sketch/machine/native";

/**
 * C++ text by header name, and a native for each function that it declares without a body.
 * An object's fields live in the sketch's memory, so Step back restores them by itself.
 */
export interface Library {
  headers: Record<string, string>;
  natives: Natives<Board>;
}

/**
 * The powered parts of a kind whose pins are really wired to these board pins, such as
 * { RS: 12, E: 11 }. Change their `state` to change what they show.
 */
export function wiredParts<State>(
  call: Call,
  definition: PartDefinition<State>,
  wiring: Record<string, number>,
): Part<State>[] {
  for (const pin in wiring) if (!(wiring[pin] >= 0 && wiring[pin] < PIN_COUNT)) return [];
  return call.host.electronics.partsOn(definition, wiring, microsOf(call));
}

/** The call returns after so long. Like a delay, it costs no CPU and resets the loop guard. */
export function spend(call: Call, micros: number): void {
  call.sleepUntil(call.cycles + Math.round(micros * CYCLES_PER_MICROSECOND));
}

/** Plain data that a library keeps outside the sketch's memory, such as `Servo@${address}`. */
export function libraryState<State>(call: Call, key: string, create: () => State): State {
  const { libraries } = call.host.chip;
  libraries[key] ??= create();
  return libraries[key] as State;
}

/** Tells the learner of a harmless mistake, once for each code, until the sketch restarts. */
export function raiseHint(call: Call, hint: Hint): void {
  const { chip } = call.host;
  if (!chip.hints.some(({ code }) => code === hint.code)) chip.hints = [...chip.hints, hint];
}
