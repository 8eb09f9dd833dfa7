import type { Roles, WiringRule } from "@uno/simulator/checking/roles";
import type { Cue } from "@uno/simulator/checking/script";

/**
 * Something that has a value at every moment. The values are text:
 * - pinLevel: "HIGH", "LOW" or a duty from 1 to 254. With several pins, those that are HIGH
 *   ("D11+D12") or "none".
 * - servoAngle in degrees, tonePitch in hertz (0 is silent), ringLights as a count.
 * - lcdText: both lines. matrixDots: eight rows, two hex digits each.
 */
export type Reading =
  "pinLevel" | "servoAngle" | "tonePitch" | "ringLights" | "lcdText" | "matrixDots";

interface RuleBase {
  /** Board pins with spaces between them ("D12 D13"), a role, or "serial". */
  target: string;
  expected: string;
  /** The rule looks at the time from `fromMs` to `atMs`. */
  fromMs: number;
  atMs: number;
  /** How far a number may be off. */
  tolerance?: number;
}

/** Words are found whatever their case and spaces. A number has to stand on its own. */
export interface TextRule extends RuleBase {
  type: "serialContains" | "lcdText";
  /** The same words in German, which count too. */
  translated?: string;
  /** The words must not appear. */
  negated?: boolean;
  /** Only this line of the LCD, from 0. */
  line?: number;
}

/** Holds for the whole time. */
export interface SteadyRule extends RuleBase {
  type: Exclude<Reading, "lcdText">;
}

/** `expected` lists the values in turn, with spaces between them. */
export interface PatternRule extends RuleBase {
  type: "pattern";
  of: Reading;
  /** One for each value. Without `repeats` the last value has none, and stays. */
  durationsMs: number[];
  repeats: boolean;
}

/** A pin's duty goes from the bottom to the top and back, in small steps. */
export interface FadeRule extends RuleBase {
  type: "fade";
}

/** The numbers in `expected` are printed in turn. */
export interface CountRule extends RuleBase {
  type: "serialCount";
  everyMs: number;
}

/** So many numbers are printed, all in the range of `expected` ("1 6"), and they vary. */
export interface DiceRule extends RuleBase {
  type: "serialDice";
  throws: number;
}

export type BehaviourRule = TextRule | SteadyRule | PatternRule | FadeRule | CountRule | DiceRule;

/** All that Verify needs to know of a task. */
export interface TaskCheck {
  roles: Roles;
  wiringRules: WiringRule[];
  /** What is done to the board while the sketch runs. */
  cues: Cue[];
  behaviourRules: BehaviourRule[];
}

export const MAX_RUN_MS = 10_000;

/** Of several pins, none is HIGH. */
export const NO_PINS = "none";

/** A pin that the sketch has not made an output. */
export const NOT_DRIVEN = "floating";

/** What a rule reads, or null for the serial monitor. */
export function readingOf(rule: BehaviourRule): Reading | null {
  switch (rule.type) {
    case "pattern":
      return rule.of;
    case "fade":
      return "pinLevel";
    case "serialContains":
    case "serialCount":
    case "serialDice":
      return null;
    default:
      return rule.type;
  }
}

/** The value of "matrixDots" for these rows. */
export const dotsOf = (rows: number[]): string =>
  rows.map((row) => row.toString(16).padStart(2, "0")).join("");
