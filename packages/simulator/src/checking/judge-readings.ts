import type { Judgement } from "@uno/simulator/checking/judge";
import { dutyOf, type Phase, type Recording } from "@uno/simulator/checking/recording";
import type { FadeRule, PatternRule, Reading, SteadyRule } from "@uno/simulator/checking/rules";

/** A time may be off by this share, and by one sample on top. */
const TIME_SHARE = 0.1;
const TIME_SLACK_MS = 25;
/** How long a sketch may take to begin a pattern that happens once. */
const REACTION_MS = 600;
/** Too short to see, such as the moment between two digitalWrite calls. */
const BLIP_MS = 4;
/** A breath between two notes is not a rest. */
const NOTE_GAP_MS = 130;
const FADE_EDGE = 30;
const FADE_STEP = 35;

export const isOnTime = (ms: number, wanted: number): boolean =>
  Math.abs(ms - wanted) <= wanted * TIME_SHARE + TIME_SLACK_MS;

const endsInTime = (ms: number, wanted: number): boolean => ms < wanted || isOnTime(ms, wanted);

function agrees(
  reading: Reading,
  target: string,
  value: string,
  wanted: string,
  tolerance = 0,
): boolean {
  if (reading === "matrixDots" || target.includes(" ")) return value === wanted;
  const toNumber = reading === "pinLevel" ? dutyOf : Number;
  return Math.abs(toNumber(value) - toNumber(wanted)) <= tolerance;
}

export function judgeSteady(rule: SteadyRule, recording: Recording): Judgement {
  const { type, target, expected, tolerance } = rule;
  const phases = recording.phases(type, target, rule.fromMs, rule.atMs, () => 0);
  const wrong = phases.filter(({ value }) => !agrees(type, target, value, expected, tolerance));
  const wrongMs = wrong.reduce((sum, { ms }) => sum + ms, 0);
  // A sketch may clear a display, or switch all pins off, just before it sets them again.
  const share = type === "matrixDots" || type === "ringLights" ? 0.7 : 0.15;
  const allowedMs = (rule.atMs - rule.fromMs) * share;
  const lasts = wrong.some(({ ms }) => type === "pinLevel" && ms > TIME_SLACK_MS);
  const passed = phases.length > 0 && wrongMs <= allowedMs && !lasts;
  const flickers = type === "pinLevel" && phases.length > 20 && wrong.length < phases.length;
  return {
    passed,
    saw: flickers ? { kind: "flicker" } : { kind: "value", value: wrong[0]?.value ?? null },
  };
}

export function judgePattern(rule: PatternRule, recording: Recording): Judgement {
  const { of, target, durationsMs, tolerance } = rule;
  const values = rule.expected.split(" ");
  const blipMs = (value: string) => (of === "tonePitch" && value === "0" ? NOTE_GAP_MS : BLIP_MS);
  const phases = recording.phases(of, target, rule.fromMs, rule.atMs, blipMs);
  const is = (phase: Phase, at: number) => agrees(of, target, phase.value, values[at], tolerance);

  /** The window cuts the first and the last phase short, so those only must not be too long. */
  function repeatsFrom(offset: number): boolean {
    if (phases.length < values.length + 2) return false;
    return phases.every((phase, index) => {
      if (index === 0) return endsInTime(phase.ms, Math.max(...durationsMs) + REACTION_MS);
      const at = (index + offset) % values.length;
      const fits = index === phases.length - 1 ? endsInTime : isOnTime;
      return is(phase, at) && fits(phase.ms, durationsMs[at]);
    });
  }

  function happensOnce(): boolean {
    const waits = phases.length > 0 && !is(phases[0], 0) && phases[0].ms <= REACTION_MS;
    const shown = phases.slice(waits ? 1 : 0);
    const lasts = (phase: Phase, at: number) =>
      at >= durationsMs.length || isOnTime(phase.ms, durationsMs[at]);
    return shown.length === values.length && shown.every((it, at) => is(it, at) && lasts(it, at));
  }

  const passed = rule.repeats ? values.some((_, offset) => repeatsFrom(offset)) : happensOnce();
  return { passed, saw: { kind: "phases", phases } };
}

export function judgeFade({ target, fromMs, atMs }: FadeRule, recording: Recording): Judgement {
  const duties = recording
    .phases("pinLevel", target, fromMs, atMs, () => 0)
    .map(({ value }) => dutyOf(value));
  let jump = 0;
  let turns = 0;
  let end: "bottom" | "top" | null = null;
  duties.forEach((duty, at) => {
    // The first value is the pin before the sketch has set it.
    if (at > 2) jump = Math.max(jump, Math.abs(duty - duties[at - 1]));
    const reached = duty <= FADE_EDGE ? "bottom" : duty >= 255 - FADE_EDGE ? "top" : end;
    if (end !== null && reached !== end) turns++;
    end = reached;
  });
  const lowest = duties.reduce((a, b) => Math.min(a, b), 255);
  const highest = duties.reduce((a, b) => Math.max(a, b), 0);
  const meanMs = (atMs - fromMs) / Math.max(1, turns);
  const isTooFast = meanMs < 250;
  const passed = turns >= 3 && jump <= FADE_STEP && !isTooFast;
  if (isTooFast) return { passed, saw: { kind: "flicker" } };
  return {
    passed,
    saw: { kind: "fade", lowest, highest, jump: jump > FADE_STEP ? jump : 0, turns },
  };
}
