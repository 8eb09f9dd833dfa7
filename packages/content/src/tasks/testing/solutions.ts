import type { TaskDef } from "@uno/content/tasks/task";
import { BUTTONS } from "@uno/content/tasks/testing/buttons";
import { KNOBS } from "@uno/content/tasks/testing/knobs";
import { LIGHTS } from "@uno/content/tasks/testing/lights";
import { PROJECTS } from "@uno/content/tasks/testing/projects";
import { SENSORS } from "@uno/content/tasks/testing/sensors";
import type { Solution } from "@uno/content/tasks/testing/solution";

const BY_LEVEL = [LIGHTS, BUTTONS, KNOBS, SENSORS, PROJECTS];

export const solutionOf = ({ level, index }: TaskDef): Solution => BY_LEVEL[level - 1][index - 1];
