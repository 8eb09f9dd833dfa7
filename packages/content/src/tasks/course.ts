import { BUTTONS } from "@uno/content/tasks/levels/buttons";
import { KNOBS } from "@uno/content/tasks/levels/knobs";
import { LIGHTS } from "@uno/content/tasks/levels/lights";
import { PROJECTS } from "@uno/content/tasks/levels/projects";
import { SENSORS } from "@uno/content/tasks/levels/sensors";
import type { Level, TaskDef } from "@uno/content/tasks/task";

export const LEVELS: Level[] = [LIGHTS, BUTTONS, KNOBS, SENSORS, PROJECTS];

export const TASKS: TaskDef[] = LEVELS.flatMap(({ tasks }) => tasks);

export const findTask = (id: string | null): TaskDef | undefined =>
  TASKS.find((task) => task.id === id);

export const taskAfter = (task: TaskDef): TaskDef | undefined => TASKS[TASKS.indexOf(task) + 1];
