import { BOARD_UID, type PlacedComponent } from "@uno/circuit/model";
import { describePart } from "@uno/content/components/catalogue";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { G } from "react-native-svg";
import { accessProps } from "@/features/canvas/access";
import { revealSelection } from "@/features/canvas/actions";
import { CANVAS_CURSOR, frameStyle } from "@/features/canvas/components/layers";
import { Surface } from "@/features/canvas/components/Surface";
import { grow } from "@/features/canvas/geometry/rect";
import type { ScenePart } from "@/features/canvas/geometry/scene";
import { select, useCanvas } from "@/features/canvas/stores/canvasStore";
import { useControls } from "@/features/controls/stores/controlStore";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import { ResistanceLabel } from "@/features/parts/components/ResistanceLabel";
import { DRAWING_BLEED } from "@/features/parts/drawing";
import { placementOf } from "@/features/parts/placement";
import { useSnapshot } from "@/features/simulation/stores/simulationStore";
import { useLanguage } from "@/lib/useStrings";

/** Leaves the holes along a part's edge free to be touched. */
const INSET = 2;

function choose({ uid }: PlacedComponent): void {
  // On the way from one pin to the next, the keyboard passes other parts.
  if (useCanvas.getState().pending) return;
  select(uid === BOARD_UID ? null : { kind: "part", uid });
  revealSelection();
}

export function PartBody({ item }: { item: ScenePart }): ReactNode {
  const { part, definition, box } = item;
  const language = useLanguage();
  const view = useSnapshot(({ parts }) => parts[part.uid]);
  // A stopped board has no views, so there the drawing follows the control itself.
  const worked = useControls(({ values }) => (view ? undefined : values[part.uid]));
  const props = useMemo(
    () => (worked ? { ...part.props, ...worked } : part.props),
    [part.props, worked],
  );
  const frame = grow(box, -INSET);
  const inFrame = { ...part, x: -INSET, y: -INSET };

  return (
    <View
      testID={`part:${part.defId}:${part.uid}`}
      role="img"
      tabIndex={0}
      aria-label={describePart(part.defId, view, language)}
      style={[frameStyle({ ...frame, x: INSET, y: INSET }), CANVAS_CURSOR]}
      {...accessProps({ activate: () => choose(part), enter: () => choose(part) })}
    >
      <Surface region={grow(box, DRAWING_BLEED)} origin={frame}>
        <G transform={placementOf(inFrame, definition.shape)}>
          <PartDrawing defId={part.defId} props={props} view={view} />
        </G>
        <ResistanceLabel part={inFrame} />
      </Surface>
    </View>
  );
}
