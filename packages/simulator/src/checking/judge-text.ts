import type { Judgement } from "@uno/simulator/checking/judge";
import { isOnTime } from "@uno/simulator/checking/judge-readings";
import type { PrintedLine, Recording } from "@uno/simulator/checking/recording";
import type { BehaviourRule, CountRule, DiceRule, TextRule } from "@uno/simulator/checking/rules";

/** After this long without a new character, a line is taken as finished. */
const QUIET_MS = 60;
/** A line with more numbers than this is guessing. */
const NUMBERS_IN_A_LINE = 4;
const DIFFERENT_THROWS = 3;

const plain = (text: string): string => text.toLowerCase().replace(/\s/g, "");

/** The digit of a pin's name, as in "A0: 512", is not a number. */
const numbersIn = (text: string): number[] =>
  (text.replace(/\bA[0-5]\b/g, "").match(/-?\d+(?:\.\d+)?/g) ?? []).map(Number);

const isNumber = (text: string): boolean => /^-?\d+$/.test(text);

function shows(
  text: string,
  { expected, translated = expected, tolerance = 0 }: TextRule,
): boolean {
  if (!isNumber(expected))
    return [expected, translated].some((it) => plain(text).includes(plain(it)));
  const numbers = numbersIn(text);
  const isNear = (number: number) => Math.abs(number - Number(expected)) <= tolerance;
  return numbers.length <= NUMBERS_IN_A_LINE && numbers.some(isNear);
}

/** Text that holds every answer which the task asks for at other moments is no answer. */
function answers(text: string, rule: TextRule, all: BehaviourRule[]): boolean {
  const rivals = all.filter(
    (other): other is TextRule =>
      other.type === rule.type &&
      other.line === rule.line &&
      !other.negated &&
      other.expected !== rule.expected,
  );
  const hedges = !rule.negated && rivals.length > 0 && rivals.every((rival) => shows(text, rival));
  return shows(text, rule) && !hedges;
}

const linesFor = ({ fromMs, atMs }: BehaviourRule, recording: Recording): PrintedLine[] =>
  recording.lines(fromMs, atMs, QUIET_MS);

export function judgeSerial(rule: TextRule, recording: Recording, all: BehaviourRule[]): Judgement {
  const lines = linesFor(rule, recording).map(({ text }) => text);
  // Only the newest reading counts, so that printing every number does not pass.
  const newest = lines.filter((line) => numbersIn(line).length > 0).slice(-1);
  const isFound = isNumber(rule.expected)
    ? newest.some((line) => answers(line, rule, all))
    : answers(lines.join(""), rule, all);
  const culprit = rule.negated ? lines.find((line) => shows(line, rule)) : newest[0];
  return {
    passed: isFound !== Boolean(rule.negated),
    saw: { kind: "text", text: culprit ?? lines[lines.length - 1] ?? "" },
  };
}

/** It is enough that the text shows at some moment, since many sketches clear and redraw. */
export function judgeLcd(rule: TextRule, recording: Recording, all: BehaviourRule[]): Judgement {
  const texts = recording
    .phases("lcdText", rule.target, rule.fromMs, rule.atMs, () => 0)
    .sort((a, b) => b.ms - a.ms)
    .map(({ value }) => (rule.line === undefined ? value : (value.split("\n")[rule.line] ?? "")));
  const found = texts.find((text) => answers(text, rule, all));
  const text = (found ?? texts[0] ?? "").trim().replace(/\s*\n\s*/, " / ");
  return { passed: (found !== undefined) !== Boolean(rule.negated), saw: { kind: "text", text } };
}

function printedNumbers(
  rule: BehaviourRule,
  recording: Recording,
): { number: number; atMs: number }[] {
  return linesFor(rule, recording).flatMap(({ text, atMs }) =>
    numbersIn(text)
      .slice(-1)
      .map((number) => ({ number, atMs })),
  );
}

export function judgeCount(rule: CountRule, recording: Recording): Judgement {
  const wanted = rule.expected.split(" ").map(Number);
  const all = printedNumbers(rule, recording);
  // A countdown may end with a zero.
  const printed = all[wanted.length]?.number === 0 ? all.slice(0, -1) : all;
  const numbers = all.map(({ number }) => number);
  const isInOrder =
    printed.length === wanted.length && wanted.every((it, at) => it === numbers[at]);
  const gaps = printed.slice(1).map(({ atMs }, at) => atMs - printed[at].atMs);
  const gapMs = isInOrder ? gaps.find((gap) => !isOnTime(gap, rule.everyMs)) : undefined;
  return { passed: isInOrder && gapMs === undefined, saw: { kind: "numbers", numbers, gapMs } };
}

export function judgeDice(rule: DiceRule, recording: Recording): Judgement {
  const [lowest, highest] = rule.expected.split(" ").map(Number);
  const numbers = printedNumbers(rule, recording).map(({ number }) => number);
  const sides = highest - lowest + 1;
  const steps = numbers.slice(1).map((number, at) => (number - numbers[at] + sides) % sides);
  const passed =
    numbers.length === rule.throws &&
    numbers.every((number) => Number.isInteger(number) && number >= lowest && number <= highest) &&
    new Set(numbers).size >= DIFFERENT_THROWS &&
    new Set(steps).size > 1;
  return { passed, saw: { kind: "numbers", numbers } };
}
