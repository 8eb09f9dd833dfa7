import { controlLabel } from "@uno/content/components/catalogue";
import type { Language } from "@uno/content/language";
import { roleName } from "@uno/content/tasks/words/circuit";
import { checkStrings } from "@uno/content/tasks/words/strings";
import { formatDuration } from "@uno/content/tasks/words/wording";
import type { Roles } from "@uno/simulator/checking/roles";
import type { TaskCheck } from "@uno/simulator/checking/rules";
import { type Action, TAP_MS } from "@uno/simulator/checking/script";
import { definitionOf } from "@uno/simulator/parts/registry";

type ControlKey = keyof typeof checkStrings.tables.en.control;

const hasOwnWords = (key: string): key is ControlKey => key in checkStrings.tables.en.control;

const keyOf = (action: Action): string | undefined =>
  action.kind === "tap" ? /^key(.)$/.exec(action.control)?.[1] : undefined;

function describeAction(roles: Roles, action: Action, language: Language): string {
  const t = checkStrings(language);
  if (action.kind === "send") return t("cue.send", { text: action.text });
  const state = `${action.control}${action.kind === "set" ? action.value : 1}`;
  if (hasOwnWords(state)) return t(`control.${state}`);
  const part = roleName(roles, action.role, language);
  if (action.kind === "tap") {
    if (action.holdMs === TAP_MS) return t("cue.tap", { part, count: action.times });
    return t("cue.longTap", { part, time: formatDuration(action.holdMs, language) });
  }
  const { defId } = roles[action.role];
  const control = definitionOf(defId)?.controls?.find(({ id }) => id === action.control);
  if (!control || !("min" in control)) return t(action.value ? "cue.hold" : "cue.letGo", { part });
  return t("cue.setTo", {
    what: control.kind === "dial" ? part : controlLabel(defId, control.id, language),
    value: control.unit ? `${action.value}\u00a0${control.unit}` : action.value,
  });
}

/** What the check does to the board at this point: "Push button held down". */
export function describeCue({ roles, cues }: TaskCheck, at: number, language: Language): string {
  const t = checkStrings(language);
  const { actions, atMs } = cues[at];
  const keys = actions.flatMap((action) => keyOf(action) ?? []);
  if (keys.length > 0) return t("cue.keys", { keys: keys.join(" ") });
  if (actions.length > 0)
    return actions.map((it) => describeAction(roles, it, language)).join(", ");
  if (at === 0) return t("cue.start");
  const actedAt =
    cues
      .slice(0, at)
      .filter((cue) => cue.actions.length > 0)
      .pop()?.atMs ?? 0;
  return t("cue.after", { time: formatDuration(atMs - actedAt, language) });
}
