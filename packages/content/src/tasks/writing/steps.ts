import type { BehaviourRule, TaskCheck } from "@uno/simulator/checking/rules";
import { type Action, type Cue, durationOf, TAP_MS } from "@uno/simulator/checking/script";

type Untimed<Rule> = Rule extends unknown ? Omit<Rule, "fromMs" | "atMs"> : never;

/** A rule before it has its place in time. With `atOnce` it watches from the first action on. */
export type Expectation = Untimed<BehaviourRule> & { atOnce?: boolean };

interface Timing {
  /** How long the sketch has to react after the actions. */
  settleMs?: number;
  /** For how long the rules then watch. */
  watchMs?: number;
}

export interface Step extends Timing {
  actions: Action[];
  expectations: Expectation[];
  /** For a step without actions: how long after the last action it begins. */
  afterMs?: number;
}

/** Leaves room for a delay(500) in the learner's loop(). */
const SETTLE_MS = 600;
const WATCH_MS = 200;

/** For a sketch that prints or draws once a second. */
export const UNHURRIED: Timing = { settleMs: 1100, watchMs: 300 };

export function when(
  actions: Action | Action[],
  expectations: Expectation | Expectation[],
  timing: Timing = {},
): Step {
  return { actions: [actions].flat(), expectations: [expectations].flat(), ...timing };
}

export const atStart = (expectations: Expectation | Expectation[], timing?: Timing): Step =>
  when([], expectations, timing);

export const after = (afterMs: number, expectations: Expectation | Expectation[]): Step => ({
  ...when([], expectations, { settleMs: 0 }),
  afterMs,
});

export const set = (role: string, control: string, value: number): Action => ({
  kind: "set",
  role,
  control,
  value,
});

export const tap = (role: string, control: string, times = 1, holdMs = TAP_MS): Action => ({
  kind: "tap",
  role,
  control,
  times,
  holdMs,
});

export const hold = (pin: number): Action => set(`button${pin}`, "pressed", 1);
export const letGo = (pin: number): Action => set(`button${pin}`, "pressed", 0);
export const press = (pin: number, times?: number, holdMs?: number): Action =>
  tap(`button${pin}`, "pressed", times, holdMs);
export const turn = (value: number): Action => set("knob", "knobValue", value);
export const send = (text: string): Action => ({ kind: "send", text });

/** Lays the steps end to end. */
export function timeline(steps: Step[]): Pick<TaskCheck, "cues" | "behaviourRules"> {
  const cues: Cue[] = [];
  const behaviourRules: BehaviourRule[] = [];
  let now = 0;
  let actedAt = 0;
  for (const {
    actions,
    expectations,
    afterMs,
    settleMs = SETTLE_MS,
    watchMs = WATCH_MS,
  } of steps) {
    if (afterMs === undefined) actedAt = now;
    const startMs = actedAt + (afterMs ?? 0);
    const settledMs = actions.reduce((ms, action) => ms + durationOf(action), startMs + settleMs);
    now = settledMs + watchMs;
    cues.push({ atMs: startMs, actions });
    for (const { atOnce, ...rule } of expectations) {
      behaviourRules.push({ ...rule, fromMs: atOnce ? startMs : settledMs, atMs: now });
    }
  }
  return { cues, behaviourRules };
}
