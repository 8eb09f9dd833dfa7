import * as z from "zod/mini";

export const taskProgressSchema = z.object({
  taskId: z.string(),
  state: z.enum(["notStarted", "inProgress", "solved"]),
  attempts: z.int().check(z.nonnegative()),
  lastResult: z.array(z.object({ rule: z.string(), passed: z.boolean() })),
});

export const exerciseProgressSchema = z.object({ exerciseId: z.string(), done: z.boolean() });

export type TaskProgress = z.infer<typeof taskProgressSchema>;
export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;
