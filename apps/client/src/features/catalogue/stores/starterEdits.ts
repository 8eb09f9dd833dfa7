import * as z from "zod/mini";
import { archive } from "@/lib/storage/deviceArchive";
import { createRecordTable } from "@/lib/storage/recordTable";

/** Changed starter code by defId. Null stands for the original. */
export const starterEdits = createRecordTable<{ code: string | null }>(archive, {
  prefix: "starter:",
  schema: z.object({ code: z.nullable(z.string()) }),
  initial: () => ({ code: null }),
});

export const editStarter = (defId: string, code: string | null): void =>
  starterEdits.update(defId, () => ({ code }));
