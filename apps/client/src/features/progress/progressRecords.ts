import type { Circuit } from "@uno/circuit/model";
import * as z from "zod/mini";
import { projectSchema } from "@/features/projects/projectRecord";

const { components, wires, code } = projectSchema.shape;

const solutionSchema: z.ZodMiniType<Solution> = z.object({
  components,
  wires,
  code,
  solvedAt: z.iso.datetime({ offset: true }),
});

export const taskProgressSchema = z.object({
  taskId: z.string(),
  state: z.enum(["notStarted", "inProgress", "solved"]),
  attempts: z.int().check(z.nonnegative()),
  lastResult: z.array(z.object({ rule: z.string(), passed: z.boolean() })),
  hintsShown: z.optional(z.int().check(z.nonnegative())),
  /** The latest circuit and code that passed. */
  solution: z.optional(solutionSchema),
  /** The solution as it was when the task was last repeated. */
  earlier: z.optional(solutionSchema),
});

export const exerciseProgressSchema = z.object({ exerciseId: z.string(), done: z.boolean() });

export type Solution = Circuit & { code: string; solvedAt: string };
export type TaskProgress = z.infer<typeof taskProgressSchema>;
export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;
