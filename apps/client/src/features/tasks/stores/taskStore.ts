import { findTask } from "@uno/content/tasks/course";
import type { TaskDef } from "@uno/content/tasks/task";
import { router } from "expo-router";
import { useStore } from "zustand";
import { favourCircuit } from "@/features/panels/stores/panelStore";
import type { TaskProgress } from "@/features/progress/progressRecords";
import { taskProgress } from "@/features/progress/stores/progressStore";
import { begun, repeated, withHints } from "@/features/progress/taskChanges";
import type { Draft, Lesson } from "@/features/projects/project";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { taskStrings } from "@/features/tasks/strings";
import { notify } from "@/lib/notify";
import { currentSettings } from "@/lib/settings/settingsStore";
import { stringsNow } from "@/lib/useStrings";

export type TaskState = TaskProgress["state"];

export const useTaskProgress = ({ id }: TaskDef): TaskProgress | undefined =>
  useStore(taskProgress, ({ records }) => records[id]);

export const useOpenTask = (): TaskDef | undefined =>
  useProject(({ project }) => (project.kind === "task" ? findTask(project.taskId) : undefined));

export function useStateOf(): (task: TaskDef) => TaskState {
  const records = useStore(taskProgress, (table) => table.records);
  return ({ id }) => records[id]?.state ?? "notStarted";
}

export function useSolvedCount(tasks: TaskDef[]): { solved: number; total: number } {
  const stateOf = useStateOf();
  return { solved: tasks.filter((task) => stateOf(task) === "solved").length, total: tasks.length };
}

const lessonOf = ({ id }: TaskDef): Lesson => ({ kind: "task", taskId: id });

function draftOf({ id, title, starterCode }: TaskDef): Draft {
  const { language } = currentSettings();
  return { name: `${id} ${title[language]}`, code: starterCode[language] };
}

export const showBrief = ({ id }: TaskDef): void => router.navigate(`/tasks/${id}`);

/** Goes on with the wires and code where the learner left them. */
export async function openTask(task: TaskDef): Promise<void> {
  if ((taskProgress.getState().records[task.id]?.state ?? "notStarted") === "notStarted") {
    favourCircuit();
  }
  taskProgress.update(task.id, begun);
  await projectActions.openLesson(lessonOf(task), draftOf(task));
}

/** Starts from the starter code in a new project, so that nothing is lost. */
export function repeatTask(task: TaskDef): void {
  taskProgress.update(task.id, repeated);
  projectActions.create(draftOf(task), lessonOf(task));
  favourCircuit();
  const isKept = taskProgress.getState().records[task.id]?.earlier !== undefined;
  if (!isKept) notify({ text: stringsNow(taskStrings)("startedAgain") });
  router.navigate("/workbench");
}

export const showHints = ({ id, hints }: TaskDef, count: number): void =>
  taskProgress.update(id, withHints(Math.min(count, hints.length)));
