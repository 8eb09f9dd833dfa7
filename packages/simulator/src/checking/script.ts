import type { WiringMatch } from "@uno/simulator/checking/match-wiring";
import type { TimedInput } from "@uno/simulator/simulation";

export type Action =
  | { kind: "set"; role: string; control: string; value: number }
  | { kind: "tap"; role: string; control: string; times: number; holdMs: number }
  | { kind: "send"; text: string };

/** Actions that follow one another from a time on. A cue without any only lets time pass. */
export interface Cue {
  atMs: number;
  actions: Action[];
}

/** As long as a finger takes, so that a sketch may wait a little after a press. */
export const TAP_MS = 200;
const TAP_GAP_MS = 300;

export const durationOf = (action: Action): number =>
  action.kind === "tap" ? action.times * (action.holdMs + TAP_GAP_MS) : 0;

function inputsFor(action: Action, atMs: number, parts: WiringMatch["parts"]): TimedInput[] {
  if (action.kind === "send") return [{ atMs, serial: `${action.text}\n` }];
  const { uid } = parts[action.role];
  const { control } = action;
  if (uid === null) return [];
  if (action.kind === "set") return [{ atMs, uid, control, value: action.value }];
  return Array.from({ length: action.times }, (_, tap) => {
    const downAt = atMs + tap * (action.holdMs + TAP_GAP_MS);
    return [
      { atMs: downAt, uid, control, value: 1 },
      { atMs: downAt + action.holdMs, uid, control, value: 0 },
    ];
  }).flat();
}

/** The cues as inputs to the parts that play the roles, in order of time. */
export function inputsOf(cues: Cue[], parts: WiringMatch["parts"]): TimedInput[] {
  const inputs: TimedInput[] = [];
  for (const cue of cues) {
    let atMs = cue.atMs;
    for (const action of cue.actions) {
      inputs.push(...inputsFor(action, atMs, parts));
      atMs += durationOf(action);
    }
  }
  return inputs;
}
