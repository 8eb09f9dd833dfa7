import type { Language } from "@uno/content/language";
import { checkStrings } from "@uno/content/tasks/words/strings";
import { capitalised, formatDuration, listed, shortened } from "@uno/content/tasks/words/wording";
import type { Sighting } from "@uno/simulator/checking/judge";
import type { Phase } from "@uno/simulator/checking/recording";
import {
  type BehaviourRule,
  NO_PINS,
  NOT_DRIVEN,
  type PatternRule,
  readingOf,
  type SteadyRule,
  type TextRule,
} from "@uno/simulator/checking/rules";

/** Of what a sketch did, so many phases are told. */
const TOLD = 8;
const FLICKER_MS = 30;

const pinNumbers = (pins: string): string[] => pins.replace(/D/g, "").split(/[ +]/);
const hasManyPins = ({ target }: BehaviourRule): boolean => target.includes(" ");

/** The eight rows of a matrix picture. */
export const rowsOf = (dots: string): number[] =>
  (dots.match(/../g) ?? []).map((row) => Number.parseInt(row, 16));

export const phasesWanted = ({ expected, durationsMs }: PatternRule): Phase[] =>
  durationsMs.map((ms, at) => ({ value: expected.split(" ")[at], ms }));

function valueText(rule: BehaviourRule, value: string, language: Language): string {
  const t = checkStrings(language);
  switch (readingOf(rule)) {
    case "servoAngle":
      return `${value}°`;
    case "tonePitch":
      return value === "0" ? t("value.silence") : `${value}\u00a0Hz`;
    case "pinLevel":
      if (hasManyPins(rule))
        return value === NO_PINS ? t("value.noPins") : pinNumbers(value).join("+");
      if (value === NOT_DRIVEN) return t("value.notDriven");
      return /\d/.test(value) ? t("value.pwm", { value }) : value;
    default:
      return value;
  }
}

const cutShort = (items: string[]): string =>
  items.length > TOLD ? `${items.slice(0, TOLD).join(", ")}, …` : items.join(", ");

/** A pair that repeats is told once: "3 × (HIGH 200 ms, LOW 200 ms)". */
function phasesText(rule: BehaviourRule, phases: Phase[], language: Language): string {
  const isOnePin = readingOf(rule) === "pinLevel" && !hasManyPins(rule);
  const beats = phases.map(({ value, ms }) => {
    const beat = { value: valueText(rule, value, language), time: formatDuration(ms, language) };
    return isOnePin ? `${beat.value}\u00a0${beat.time}` : checkStrings(language)("rule.beat", beat);
  });
  if (!isOnePin) return cutShort(beats);
  const told: string[] = [];
  for (let at = 0; at < beats.length; ) {
    const pair = (from: number) => beats.slice(from, from + 2).join(", ");
    let times = 1;
    while (at + 2 * times + 1 < beats.length && pair(at + 2 * times) === pair(at)) times++;
    told.push(times > 1 ? `${times}\u00a0×\u00a0(${pair(at)})` : beats[at]);
    at += times > 1 ? 2 * times : 1;
  }
  return cutShort(told);
}

function describeText(rule: TextRule, language: Language): string {
  const t = checkStrings(language);
  const { expected, translated, tolerance, negated, line } = rule;
  let text = tolerance ? t("rule.about", { value: expected }) : expected;
  if (translated) text = t("rule.quoted", { text: language === "de" ? translated : expected });
  if (rule.type === "serialContains")
    return t(negated ? "rule.neverPrints" : "rule.prints", { text });
  if (line === undefined) return t("rule.lcd", { text });
  return t(line === 0 ? "rule.lcdLine0" : "rule.lcdLine1", { text });
}

function describeDots(dots: string, language: Language): string {
  const t = checkStrings(language);
  const bits = rowsOf(dots)
    .map((row) => row.toString(2).padStart(8, "0"))
    .join("");
  const at = bits.indexOf("1");
  if (at !== bits.lastIndexOf("1")) return t("rule.picture");
  return t("rule.dot", { row: Math.floor(at / 8), column: at % 8 });
}

function describeSteady(rule: SteadyRule, language: Language): string {
  const t = checkStrings(language);
  const value = valueText(rule, rule.expected, language);
  const pins = listed(pinNumbers(rule.target), language);
  switch (rule.type) {
    case "pinLevel":
      if (!hasManyPins(rule)) return t("rule.pin", { pin: pins, value });
      return t(rule.expected === NO_PINS ? "rule.noPins" : "rule.pins", { pins, value });
    case "servoAngle":
      return t("rule.servo", { value });
    case "tonePitch":
      return t(rule.expected === "0" ? "rule.silent" : "rule.tone", { value });
    case "ringLights":
      return t("rule.ring", { value });
    case "matrixDots":
      return describeDots(rule.expected, language);
  }
}

function describePattern(rule: PatternRule, language: Language): string {
  const t = checkStrings(language);
  const pins = hasManyPins(rule)
    ? t("rule.highPins")
    : t("pin", { name: pinNumbers(rule.target)[0] });
  return t(rule.repeats ? "rule.repeats" : "rule.once", {
    subject: capitalised(rule.of === "tonePitch" ? t("rule.buzzer") : pins),
    phases: phasesText(rule, phasesWanted(rule), language),
    end: valueText(rule, rule.expected.split(" ").pop() ?? "", language),
  });
}

/** What a rule expects, as a sentence. */
export function describeRule(rule: BehaviourRule, language: Language): string {
  const t = checkStrings(language);
  const numbers = rule.expected.split(" ");
  switch (rule.type) {
    case "serialContains":
    case "lcdText":
      return describeText(rule, language);
    case "pattern":
      return describePattern(rule, language);
    case "fade":
      return t("rule.fade", { pin: pinNumbers(rule.target)[0] });
    case "serialCount":
      return t("rule.count", {
        numbers: numbers.join(", "),
        time: formatDuration(rule.everyMs, language),
      });
    case "serialDice":
      return t("rule.dice", { throws: rule.throws, min: numbers[0], max: numbers[1] });
    default:
      return describeSteady(rule, language);
  }
}

function describeValue(rule: BehaviourRule, seen: string | null, language: Language): string {
  const t = checkStrings(language);
  if (seen === null) return t("saw.untried");
  if (seen === NOT_DRIVEN) return t("saw.notDriven");
  if (rule.type === "matrixDots") return t("saw.dots");
  return t(hasManyPins(rule) ? "saw.highPins" : "saw.value", {
    value: valueText(rule, seen, language),
  });
}

function describePhases(rule: BehaviourRule, phases: Phase[], language: Language): string {
  const t = checkStrings(language);
  const [first] = phases;
  if (!first || (phases.length === 1 && first.value === NOT_DRIVEN))
    return describeValue(rule, first?.value ?? null, language);
  if (phases.length === 1)
    return t("saw.always", { value: valueText(rule, first.value, language) });
  if (phases.every(({ ms }) => ms < FLICKER_MS)) return t("saw.flicker");
  // Of a rhythm, one round and a little more is enough. The run's end cut its last phase short.
  const repeats = rule.type === "pattern" && rule.repeats && phases.length > 3;
  const whole = repeats ? phases.slice(0, -1).slice(0, rule.durationsMs.length + 2) : phases;
  return t("saw.phases", { phases: phasesText(rule, whole, language) });
}

/** What happened instead, as a sentence. */
export function describeSighting(rule: BehaviourRule, saw: Sighting, language: Language): string {
  const t = checkStrings(language);
  switch (saw.kind) {
    case "untried":
    case "flicker":
      return t(`saw.${saw.kind}`);
    case "value":
      return describeValue(rule, saw.value, language);
    case "phases":
      return describePhases(rule, saw.phases, language);
    case "fade":
      if (saw.jump > 0) return t("saw.jump", { jump: saw.jump });
      return saw.turns > 0
        ? t("saw.fewFades")
        : t("saw.range", { lowest: saw.lowest, highest: saw.highest });
    case "text":
      return saw.text ? t("saw.text", { text: shortened(saw.text) }) : t("saw.nothing");
    case "numbers":
      if (saw.gapMs !== undefined)
        return t("saw.gap", { time: formatDuration(saw.gapMs, language) });
      if (saw.numbers.length === 0) return t("saw.nothing");
      return t("saw.numbers", { numbers: shortened(saw.numbers.slice(0, 40).join(", "), 64) });
  }
}
