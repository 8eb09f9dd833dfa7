import * as z from "zod/mini";

/** A part's changed starter code. Null stands for the original. */
export const starterSchema = z.object({ code: z.nullable(z.string()) });

export type Starter = z.infer<typeof starterSchema>;
