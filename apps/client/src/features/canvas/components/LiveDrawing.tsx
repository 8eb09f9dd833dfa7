import type { PlacedComponent } from "@uno/circuit/model";
import { type ReactNode, useMemo } from "react";
import { useControls } from "@/features/controls/stores/controlStore";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import { DRAWINGS } from "@/features/parts/drawings/drawings";
import {
  snapshotSignal,
  useReadableSnapshot,
  useSnapshot,
} from "@/features/simulation/stores/simulationStore";

/** A placed part's drawing, as the board or the learner's hand has it now. */
export function LiveDrawing({ part: { uid, defId, props } }: { part: PlacedComponent }): ReactNode {
  const glideOf = DRAWINGS[defId]?.glideOf;
  const useViews = glideOf ? useReadableSnapshot : useSnapshot;
  const view = useViews(({ parts }) => parts[uid]);
  const glide = useMemo(
    () => glideOf && snapshotSignal(({ parts }) => (parts[uid] ? glideOf(parts[uid] as never) : 0)),
    [glideOf, uid],
  );
  // A stopped board has no views, so there the drawing follows the control itself.
  const worked = useControls(({ values }) => (view ? undefined : values[uid]));
  return (
    <PartDrawing
      defId={defId}
      props={worked ? { ...props, ...worked } : props}
      view={view}
      glide={view && glide}
    />
  );
}
