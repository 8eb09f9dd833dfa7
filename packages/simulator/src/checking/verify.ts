import type { Circuit } from "@uno/circuit/model";
import { type Judgement, judge } from "@uno/simulator/checking/judge";
import { matchWiring, type WiringMatch } from "@uno/simulator/checking/match-wiring";
import { Recording } from "@uno/simulator/checking/recording";
import type { WiringRule } from "@uno/simulator/checking/roles";
import { MAX_RUN_MS, readingOf, type TaskCheck } from "@uno/simulator/checking/rules";
import { inputsOf } from "@uno/simulator/checking/script";
import { findStrayJoin } from "@uno/simulator/checking/stray-join";
import { findFault } from "@uno/simulator/electronics/check";
import { pinUseOf } from "@uno/simulator/running/pin-use";
import { run, STILL_CLOCK } from "@uno/simulator/running/run";
import type { Simulation } from "@uno/simulator/simulation";
import type { Fault, Hint } from "@uno/simulator/snapshot";
import type { Diagnostic } from "@uno/sketch/diagnostic";

const SAMPLE_MS = 10;

export interface Verdict {
  passed: boolean;
  wiring: WiringMatch;
  /** Two role pins that are joined and should not be. */
  stray: WiringRule | null;
  fault: Fault | null;
  compiles: boolean;
  /** Why the sketch did not compile, or what halted it. */
  error: Diagnostic | null;
  /** In the order of the rules. */
  behaviour: Judgement[];
  hints: Hint[];
  warnings: Diagnostic[];
}

/** Yields often, so that a screen can stay alive, and then returns the verdict. */
export type Verification = Generator<void, Verdict>;

interface Trial extends Pick<Verdict, "fault" | "hints"> {
  reachedMs: number;
}

function* play(
  task: TaskCheck,
  { parts }: WiringMatch,
  simulation: Simulation,
  recording: Recording,
): Generator<void, Trial> {
  const rules = task.behaviourRules;
  const inputs = inputsOf(task.cues, parts);
  const endMs = Math.min(MAX_RUN_MS, Math.max(...rules.map(({ atMs }) => atMs)));
  const hints = new Map<string, Hint>();
  const trial: Trial = { reachedMs: 0, fault: null, hints: [] };
  for (let now = 0; now <= endMs && !trial.fault && !simulation.halted; now += SAMPLE_MS) {
    simulation.advanceTo(now);
    recording.noteSerial(now);
    for (const rule of rules) {
      const reading = readingOf(rule);
      if (!reading || reading === "pinLevel" || now < rule.fromMs || now > rule.atMs) continue;
      const view = simulation.partViews()[parts[rule.target].uid ?? ""];
      recording.notePart(rule.target, reading, view, now);
    }
    if (now === endMs || rules.some(({ atMs }) => atMs === now)) {
      const snapshot = simulation.snapshot();
      for (const hint of snapshot.hints) hints.set(`${hint.code} ${hint.pins}`, hint);
      trial.fault = snapshot.fault;
    }
    if (!trial.fault && !simulation.halted) trial.reachedMs = now;
    while (inputs.length > 0 && inputs[0].atMs <= now) {
      simulation.input(inputs[0]);
      inputs.shift();
    }
    yield;
  }
  return { ...trial, hints: [...hints.values()] };
}

/** Checks the wiring on the nets, and the behaviour in a headless run with the task's inputs. */
export function* verifyInSteps(task: TaskCheck, circuit: Circuit, code: string): Verification {
  const wiring = matchWiring(circuit, task.roles, task.wiringRules);
  yield;
  const stray = findStrayJoin(circuit, wiring);
  const recording = new Recording();
  const simulation = run(code, circuit, STILL_CLOCK, { log: recording.log });
  yield;
  const compiles = simulation.errors.length === 0;
  let trial: Trial = { reachedMs: 0, fault: findFault(circuit, pinUseOf(code)), hints: [] };
  if (!trial.fault && compiles) {
    trial = yield* play(task, wiring, simulation, recording);
  }
  const { fault, hints, reachedMs } = trial;
  const error = simulation.errors[0] ?? simulation.halted;
  const behaviour = task.behaviourRules.map(
    (rule): Judgement =>
      rule.atMs <= reachedMs
        ? judge(rule, recording, task.behaviourRules)
        : { passed: false, saw: { kind: "untried" } },
  );
  const passed =
    wiring.complete && !stray && !fault && !error && behaviour.every((it) => it.passed);
  return {
    passed,
    wiring,
    stray,
    fault,
    compiles,
    error,
    behaviour,
    hints,
    warnings: simulation.warnings,
  };
}

export function verify(task: TaskCheck, circuit: Circuit, code: string): Verdict {
  const steps = verifyInSteps(task, circuit, code);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
