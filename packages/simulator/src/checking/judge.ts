import { judgeFade, judgePattern, judgeSteady } from "@uno/simulator/checking/judge-readings";
import { judgeCount, judgeDice, judgeLcd, judgeSerial } from "@uno/simulator/checking/judge-text";
import type { Phase, Recording } from "@uno/simulator/checking/recording";
import type { BehaviourRule } from "@uno/simulator/checking/rules";

/** What happened where a rule looked. */
export type Sighting =
  /** The first wrong value. Null if there was none, or the part is missing. */
  | { kind: "value"; value: string | null }
  | { kind: "flicker" }
  | { kind: "phases"; phases: Phase[] }
  /** `jump` is 0 unless a step was too big. */
  | { kind: "fade"; lowest: number; highest: number; jump: number; turns: number }
  | { kind: "text"; text: string }
  /** `gapMs` is a wrong time between two right numbers. */
  | { kind: "numbers"; numbers: number[]; gapMs?: number }
  /** The run did not get this far. */
  | { kind: "untried" };

export interface Judgement {
  passed: boolean;
  saw: Sighting;
}

/** `all` are the task's rules, this one among them. */
export function judge(rule: BehaviourRule, recording: Recording, all: BehaviourRule[]): Judgement {
  switch (rule.type) {
    case "serialContains":
      return judgeSerial(rule, recording, all);
    case "lcdText":
      return judgeLcd(rule, recording, all);
    case "serialCount":
      return judgeCount(rule, recording);
    case "serialDice":
      return judgeDice(rule, recording);
    case "pattern":
      return judgePattern(rule, recording);
    case "fade":
      return judgeFade(rule, recording);
    default:
      return judgeSteady(rule, recording);
  }
}
