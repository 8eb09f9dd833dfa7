import type { Localised } from "@uno/content/language";
import type { TaskCheck } from "@uno/simulator/checking/rules";

export interface TaskHint {
  text: Localised;
  /** A few lines to go with it. Never the whole sketch. */
  code?: Localised;
}

export interface TaskDef extends TaskCheck {
  /** "<level>.<index>" */
  id: string;
  level: number;
  index: number;
  title: Localised;
  /** The one new thing that it teaches. */
  idea: Localised;
  goal: Localised;
  /** A defId for each part that is needed. The first is the task's picture. */
  requiredParts: string[];
  hints: TaskHint[];
  starterCode: Localised;
}

export interface Level {
  level: number;
  title: Localised;
  summary: Localised;
  /** The defId of the part that stands for it. */
  emblem: string;
  tasks: TaskDef[];
}
