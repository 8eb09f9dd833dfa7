import type { Circuit } from "@uno/circuit/model";
import * as z from "zod/mini";
import { projectSchema } from "@/features/projects/projectRecord";

const { components, wires, code } = projectSchema.shape;
const count = z.int().check(z.nonnegative());

const solutionSchema: z.ZodMiniType<Solution> = z.object({
  components,
  wires,
  code,
  solvedAt: z.iso.datetime({ offset: true }),
});

export const taskProgressSchema = z.object({
  taskId: z.string(),
  state: z.enum(["notStarted", "inProgress", "solved"]),
  attempts: count,
  lastResult: z.array(z.object({ rule: z.string(), passed: z.boolean() })),
  hintsShown: z.optional(count),
  /** The latest circuit and code that passed. */
  solution: z.optional(solutionSchema),
  /** The solution as it was when the task was last repeated. */
  earlier: z.optional(solutionSchema),
});

export const exerciseProgressSchema = z.object({
  exerciseId: z.string(),
  done: z.boolean(),
  /** How far the guide has come in this project. */
  step: z.optional(z.object({ projectId: z.string(), passed: count, seen: count })),
});

export type Solution = Circuit & { code: string; solvedAt: string };
export type TaskProgress = z.infer<typeof taskProgressSchema>;
export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;
