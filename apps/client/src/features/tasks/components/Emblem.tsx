import { findComponent } from "@uno/content/components/catalogue";
import type { ReactNode } from "react";
import { PartPicture } from "@/features/parts/components/PartPicture";

/** A part at work, as the picture of a task or a level. */
export function Emblem({ defId, size }: { defId: string; size: number }): ReactNode {
  const view = findComponent(defId)?.atWork;
  return <PartPicture defId={defId} view={view} width={size} height={size} />;
}
