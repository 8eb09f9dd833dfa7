import type { Localised } from "@uno/content/language";
import { bilingualSketch } from "@uno/content/sketch-text";
import type { Level, TaskDef } from "@uno/content/tasks/task";
import type { Kit } from "@uno/content/tasks/writing/kits";
import { type Step, timeline } from "@uno/content/tasks/writing/steps";

type Words = [en: string, de: string];

interface Starter {
  /** Above setup(). */
  top?: string;
  setup?: string;
  loop?: string;
}

/** A task as it is written down. Code takes «English|Deutsch» for its comments. */
export interface TaskDraft {
  title: Words;
  idea: Words;
  goal: Words;
  circuit: Kit[];
  steps: Step[];
  hints: [...Words, code?: string][];
  starter: Starter;
}

/** What fits into the editor on a phone. */
const COMMENT_WIDTH = 38;

const localised = ([en, de]: Words): Localised => ({ en, de });

export function sketchFrom({ top, setup = "", loop = "" }: Starter): string {
  const body = (lines: string) => lines.replace(/^/gm, "  ");
  const functions = `void setup() {\n${body(setup)}\n}\n\nvoid loop() {\n${body(loop)}\n}\n`;
  return top ? `${top}\n\n${functions}` : functions;
}

/** Breaks a long comment at a space, since the editor does not wrap lines. */
function wrapComment(line: string): string {
  const marker = /^ *\/\/ /.exec(line)?.[0];
  const cut = line.lastIndexOf(" ", COMMENT_WIDTH);
  if (!marker || line.length <= COMMENT_WIDTH || cut < marker.length) return line;
  return `${line.slice(0, cut)}\n${wrapComment(marker + line.slice(cut + 1))}`;
}

function starterCodeOf(starter: Starter): Localised {
  const { en, de } = bilingualSketch(sketchFrom(starter));
  return { en: en.replace(/.+/g, wrapComment), de: de.replace(/.+/g, wrapComment) };
}

function defineTask(draft: TaskDraft, level: number, index: number): TaskDef {
  const roles: TaskDef["roles"] = Object.assign({}, ...draft.circuit.map((kit) => kit.roles));
  return {
    id: `${level}.${index}`,
    level,
    index,
    title: localised(draft.title),
    idea: localised(draft.idea),
    goal: localised(draft.goal),
    roles,
    requiredParts: Object.values(roles).map(({ defId }) => defId),
    wiringRules: draft.circuit.flatMap((kit) => kit.rules),
    ...timeline(draft.steps),
    hints: draft.hints.map(([en, de, code]) => ({
      text: { en, de },
      code: code ? bilingualSketch(code) : undefined,
    })),
    starterCode: starterCodeOf(draft.starter),
  };
}

export function defineLevel(
  level: number,
  { title, summary, emblem }: { title: Words; summary: Words; emblem: string },
  drafts: TaskDraft[],
): Level {
  const tasks = drafts.map((draft, at) => defineTask(draft, level, at + 1));
  return { level, title: localised(title), summary: localised(summary), emblem, tasks };
}
