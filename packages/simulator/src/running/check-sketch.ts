import { IO_REFS } from "@uno/circuit/uno";
import { type Board, groupPinCalls, type LinePinCalls } from "@uno/simulator/board/board";
import { LIBRARIES } from "@uno/simulator/libraries/registry";
import type { Check } from "@uno/simulator/simulation";
import type { Snapshot } from "@uno/simulator/snapshot";
import { compile } from "@uno/sketch/compile";
import type { Program } from "@uno/sketch/machine/program";
import { Environment } from "@uno/sketch/runtime/environment";

export interface CheckedSketch extends Check {
  /** Null where there is an error. */
  readonly program: Program<Board> | null;
  readonly pinCalls: LinePinCalls;
}

let environment: Environment<Board> | undefined;
let latest: { code: string; checked: CheckedSketch } | undefined;

/** The pins that each line names, and then those that it last used. */
export function linePinsOf(
  pinCalls: LinePinCalls,
  usedPins: Record<number, number[]>,
): Snapshot["linePins"] {
  const linePins: Snapshot["linePins"] = {};
  pinCalls.forEach((calls, line) => {
    const pins = new Set([...(calls?.named ?? []), ...(usedPins[line] ?? [])]);
    const refs = [...pins].flatMap((pin) => IO_REFS[pin] ?? []);
    if (refs.length > 0) linePins[line] = refs;
  });
  return linePins;
}

/** As `compileSketch`, but asking again for the same text is free. */
export const checkSketch = (code: string): CheckedSketch =>
  latest?.code === code ? latest.checked : compileSketch(code);

function unoEnvironment(): Environment<Board> {
  environment ??= new Environment(
    Object.assign({}, ...LIBRARIES.map(({ headers }) => headers)),
    Object.assign({}, ...LIBRARIES.map(({ natives }) => natives)),
  );
  return environment;
}

/** Does ahead of time what the first compile would begin with. */
export function readCoreHeader(): void {
  unoEnvironment().headers.startFile();
}

/** Compiles a sketch against the core and every library. */
export function compileSketch(code: string): CheckedSketch {
  const { errors, warnings, program, ...found } = compile(code, unoEnvironment());
  const pinCalls = groupPinCalls(found.pinCalls);
  const checked = { errors, warnings, program, pinCalls, linePins: linePinsOf(pinCalls, {}) };
  latest = { code, checked };
  return checked;
}
