import type { Circuit, PinRef } from "@uno/circuit/model";
import type { Language } from "@uno/content/language";
import { explain } from "@uno/content/messages/explain";
import { describeRule, describeSighting } from "@uno/content/tasks/words/behaviour";
import {
  describeRole,
  describeStray,
  describeWire,
  whyPartFails,
  whyWireFails,
} from "@uno/content/tasks/words/circuit";
import { describeCue } from "@uno/content/tasks/words/cues";
import { checkStrings } from "@uno/content/tasks/words/strings";
import type { Sighting } from "@uno/simulator/checking/judge";
import { matchWiring, type WiringMatch } from "@uno/simulator/checking/match-wiring";
import type { BehaviourRule, TaskCheck } from "@uno/simulator/checking/rules";
import type { Verdict } from "@uno/simulator/checking/verify";
import type { Message } from "@uno/sketch/diagnostic";

/** One thing that Verify checks. */
export interface CheckItem {
  /** The same in each language and for each circuit. Progress is saved under it. */
  id: string;
  /** What is expected. */
  text: string;
  /** What the check does to the board first. */
  cue?: string;
  rule?: BehaviourRule;
  /** The rest only comes with a verdict. */
  passed?: boolean;
  happened?: string;
  saw?: Sighting;
  /** The placed pins that a failed wiring rule wants joined. */
  pins?: PinRef[];
  /** It failed because the sketch does not compile. */
  isCodeError?: boolean;
}

export type Checklist = Record<"parts" | "wiring" | "behaviour", CheckItem[]>;

export interface Attempt {
  circuit: Circuit;
  verdict: Verdict;
}

/** All that it takes to judge the parts and the wires. */
interface Build {
  circuit: Circuit;
  wiring: WiringMatch;
}

/** A message with its advice, and its line if it has one. */
export function tell(message: Message & { line?: number }, language: Language): string {
  const explanation = explain(message, language);
  const text = `${explanation.message} ${explanation.hint}`.trim();
  return message.line
    ? checkStrings(language)("onLine", { line: message.line, message: text })
    : text;
}

const outcome = (passed: boolean, why: () => string) => ({
  passed,
  happened: passed ? undefined : why(),
});

const unless = (trouble: Message | null, language: Language) =>
  trouble ? { passed: false, happened: tell(trouble, language) } : { passed: true };

function partItems({ roles }: TaskCheck, language: Language, build?: Build): CheckItem[] {
  return Object.keys(roles).map((role) => {
    const item = { id: `part ${role}`, text: describeRole(roles, role, language) };
    if (!build) return item;
    const { uid, fits } = build.wiring.parts[role];
    return { ...item, ...outcome(fits, () => whyPartFails(build.circuit, uid, language)) };
  });
}

function wireItems(
  { roles, wiringRules }: TaskCheck,
  language: Language,
  build?: Build,
): CheckItem[] {
  return wiringRules.map((rule, at) => {
    const id = `wire ${rule.from} ${rule.to}`;
    if (!build) return { id, text: describeWire(roles, rule, language) };
    const match = build.wiring.rules[at];
    const { holds, from, to } = match;
    return {
      id,
      text: describeWire(roles, match.rule, language),
      ...outcome(holds, () => whyWireFails(roles, build.circuit, match, language)),
      pins: !holds && from && to ? [from, to] : undefined,
    };
  });
}

function behaviourItems(task: TaskCheck, language: Language, attempt?: Attempt): CheckItem[] {
  return task.behaviourRules.map((rule, at) => {
    const cue = task.cues.filter(({ atMs }) => atMs <= rule.fromMs).length - 1;
    const item = {
      id: `${rule.type} ${rule.target} ${at + 1}`,
      text: describeRule(rule, language),
      cue: task.cues.length > 1 ? describeCue(task, cue, language) : undefined,
      rule,
    };
    if (!attempt) return item;
    const { passed, saw } = attempt.verdict.behaviour[at];
    return { ...item, saw, ...outcome(passed, () => describeSighting(rule, saw, language)) };
  });
}

/** All that is checked, put into words from the rules themselves: for the brief, and for a result. */
export function checklist(task: TaskCheck, language: Language, attempt?: Attempt): Checklist {
  const t = checkStrings(language);
  const build = attempt && { circuit: attempt.circuit, wiring: attempt.verdict.wiring };
  const stray = attempt?.verdict.stray;
  const tidy = {
    id: "tidy",
    text: t("tidy"),
    passed: attempt && !stray,
    happened: stray ? describeStray(task.roles, stray, language) : undefined,
  };
  const safe = {
    id: "safe",
    text: t("safe"),
    ...(attempt && unless(attempt.verdict.fault, language)),
  };
  const runs = {
    id: "runs",
    text: t("runs"),
    isCodeError: attempt && !attempt.verdict.compiles,
    ...(attempt && unless(attempt.verdict.error, language)),
  };
  return {
    parts: partItems(task, language, build),
    wiring: [...wireItems(task, language, build), tidy, safe],
    behaviour: [runs, ...behaviourItems(task, language, attempt)],
  };
}

/** The parts and wires as they stand, without a run. */
export function buildingItems(task: TaskCheck, circuit: Circuit, language: Language): CheckItem[] {
  const build = { circuit, wiring: matchWiring(circuit, task.roles, task.wiringRules) };
  return [...partItems(task, language, build), ...wireItems(task, language, build)];
}

export const itemsOf = ({ parts, wiring, behaviour }: Checklist): CheckItem[] => [
  ...parts,
  ...wiring,
  ...behaviour,
];
