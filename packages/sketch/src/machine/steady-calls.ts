import { workspace } from "@uno/sketch/machine/workspace";

// A call that only looked at the outside world, or left it as it was, does the same again until the
// world changes. The hot loop repeats such a call by itself, from a record in `workspace.steady` that
// lies parallel to the instruction: the least fuel that must be left after the call (0 for no
// record), the result, the cycles, 1 if it observed the world, and the arguments.

/** More fuel than there ever is. A first call may differ from the later ones, so it is not kept. */
const MET_ONCE = 0x3fffffff;
const MET_AGAIN = MET_ONCE - 1;

const { code, registers, steady } = workspace;

/** The calls that have a record, and before which time each holds. */
const places: number[] = [];
const ends: number[] = [];
let count = 0;

/** Comes before the call, whose result may take an argument's register. */
export function noteArguments(pc: number): void {
  let isSame = steady[pc] !== 0;
  if (!isSame) {
    places[count] = pc;
    ends[count++] = 0;
  }
  for (let word = pc + 4, end = word + code[pc + 3]; word < end; word++) {
    const value = registers[code[word]];
    if (steady[word] !== value) isSame = false;
    steady[word] = value;
  }
  steady[pc] = isSame ? MET_AGAIN : MET_ONCE;
}

export const isMetAgain = (pc: number): boolean => steady[pc] === MET_AGAIN;

/** Lets the hot loop repeat the call that has just returned, while more than `fuel` is left. */
export function keepCall(pc: number, cycles: number, isPoll: boolean, end: number, fuel: number) {
  steady[pc] = Math.min(Math.max(fuel, 0) + 1, MET_ONCE);
  steady[pc + 1] = registers[code[pc + 1]];
  steady[pc + 2] = cycles;
  steady[pc + 3] = isPoll ? 1 : 0;
  ends[places.indexOf(pc)] = end;
}

/** The time before which every call that may still be repeated holds. */
export function steadyUntil(now: number): number {
  let until = Number.POSITIVE_INFINITY;
  for (let i = 0; i < count; i++) if (ends[i] > now && ends[i] < until) until = ends[i];
  return until;
}

export function forgetCalls(): void {
  while (count > 0) steady[places[--count]] = 0;
}
