import type { Circuit } from "@uno/circuit/model";
import { Board, blankEeprom } from "@uno/simulator/board/board";
import type { EventLog } from "@uno/simulator/board/event-log";
import { createElectronics } from "@uno/simulator/electronics/create";
import { checkSketch, compileSketch } from "@uno/simulator/running/check-sketch";
import { Executor } from "@uno/simulator/running/executor";
import { LiveSimulation } from "@uno/simulator/running/live-simulation";
import type { Check, Clock, Simulation, TimedInput } from "@uno/simulator/simulation";
import { STOPPED } from "@uno/simulator/snapshot";

export interface RunOptions {
  /** Is filled with what the sketch does. A run that keeps a log cannot step back. */
  log?: EventLog;
  /** Is read and written in place, so that it can outlast the run. */
  eeprom?: Uint8Array;
}

/** For a run that only `advanceTo` and `step` move. */
export const STILL_CLOCK: Clock = { now: () => 0 };

/** What a sketch with an error gives: a board that stays off. */
function unpowered({ errors, warnings, linePins }: Check): Simulation {
  const nothing = () => {};
  const snapshot = { ...STOPPED, linePins };
  return {
    errors,
    warnings,
    linePins,
    halted: null,
    resume: nothing,
    pause: nothing,
    tick: nothing,
    idleFor: () => Number.POSITIVE_INFINITY,
    advanceTo: nothing,
    step: nothing,
    stepBack: nothing,
    input: nothing,
    setCircuit: nothing,
    upload: checkSketch,
    setBreakpoints: nothing,
    setSlowMotion: nothing,
    clearSerial: nothing,
    partViews: () => snapshot.parts,
    snapshot: () => snapshot,
  };
}

/** Compiles the sketch and powers a board with it, paused before the first statement. */
export function run(
  code: string,
  circuit: Circuit,
  clock: Clock,
  { log, eeprom = blankEeprom() }: RunOptions = {},
): Simulation {
  const sketch = compileSketch(code);
  if (!sketch.program) return unpowered(sketch);
  const board = new Board(createElectronics(circuit), eeprom, log ?? null);
  board.pinCalls = sketch.pinCalls;
  return new LiveSimulation(sketch, new Executor(sketch.program, board), circuit, clock);
}

/** Runs without the clock until that time, and makes each input at its own. */
export function play(simulation: Simulation, inputs: TimedInput[], untilMs: number): void {
  const due = inputs.filter(({ atMs }) => atMs < untilMs).sort((a, b) => a.atMs - b.atMs);
  for (const input of due) {
    simulation.advanceTo(input.atMs);
    simulation.input(input);
  }
  simulation.advanceTo(untilMs);
}
