import { type Starter, starterSchema } from "@/features/catalogue/starterRecord";
import { archive } from "@/lib/storage/deviceArchive";
import { createRecordTable } from "@/lib/storage/recordTable";

/** Changed starter code by defId. */
export const starterEdits = createRecordTable<Starter>(archive, {
  prefix: "starter:",
  schema: starterSchema,
  initial: () => ({ code: null }),
});

export const editStarter = (defId: string, code: string | null): void =>
  starterEdits.update(defId, () => ({ code }));
