import { BOARD_UID, type PlacedComponent } from "@uno/circuit/model";
import { describePart } from "@uno/content/components/catalogue";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { G } from "react-native-svg";
import { accessProps } from "@/features/canvas/access";
import { revealSelection } from "@/features/canvas/actions";
import { LiveDrawing } from "@/features/canvas/components/LiveDrawing";
import { CANVAS_CURSOR, frameStyle } from "@/features/canvas/components/layers";
import { Surface } from "@/features/canvas/components/Surface";
import { grow } from "@/features/canvas/geometry/rect";
import type { ScenePart } from "@/features/canvas/geometry/scene";
import { select, useCanvas } from "@/features/canvas/stores/canvasStore";
import { ControlSpots } from "@/features/controls/components/ControlSpots";
import { ResistanceLabel } from "@/features/parts/components/ResistanceLabel";
import { DRAWING_BLEED } from "@/features/parts/drawing";
import { placementOf } from "@/features/parts/placement";
import { useReadableSnapshot } from "@/features/simulation/stores/simulationStore";
import { useLanguage } from "@/lib/useStrings";

/** Leaves the holes along a part's edge free to be touched. */
const INSET = 2;
/** To a browser, a click on a control is a click on its part. VoiceOver would skip nested ones. */
const NESTS_CONTROLS = Platform.OS === "web";

function choose({ uid }: PlacedComponent): void {
  // On the way from one pin to the next, the keyboard passes other parts.
  if (useCanvas.getState().pending) return;
  select(uid === BOARD_UID ? null : { kind: "part", uid });
  revealSelection();
}

/** Only the name follows the view here: its children are not drawn again with it. */
function Named({
  item: { part, box },
  children,
}: {
  item: ScenePart;
  children: ReactNode;
}): ReactNode {
  const view = useReadableSnapshot(({ parts }) => parts[part.uid]);
  return (
    <View
      testID={`part:${part.defId}:${part.uid}`}
      role="group"
      tabIndex={0}
      aria-label={describePart(part.defId, view, useLanguage())}
      style={[frameStyle(grow({ ...box, x: 0, y: 0 }, -INSET)), CANVAS_CURSOR]}
      {...accessProps({ activate: () => choose(part), enter: () => choose(part) })}
    >
      {children}
    </View>
  );
}

export function PartBody({ item }: { item: ScenePart }): ReactNode {
  const { part, definition, box } = item;
  const inFrame = { ...part, x: -INSET, y: -INSET };
  const controls = <ControlSpots item={item} inset={NESTS_CONTROLS ? INSET : 0} />;
  return (
    <>
      <Named item={item}>
        <Surface region={grow(box, DRAWING_BLEED)} origin={grow(box, -INSET)}>
          <G transform={placementOf(inFrame, definition.shape)}>
            <LiveDrawing part={part} />
          </G>
          <ResistanceLabel part={inFrame} />
        </Surface>
        {NESTS_CONTROLS && controls}
      </Named>
      {!NESTS_CONTROLS && controls}
    </>
  );
}
