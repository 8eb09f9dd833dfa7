import { BOARD_UID } from "@uno/circuit/model";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Carried } from "@/features/canvas/components/Carried";
import { LAYER, OWN_LAYER } from "@/features/canvas/components/layers";
import { PartBody } from "@/features/canvas/components/PartBody";
import { PinSpots } from "@/features/canvas/components/PinSpots";
import { Pointers } from "@/features/canvas/components/Pointers";
import { Sliding } from "@/features/canvas/components/Sliding";
import { Strips } from "@/features/canvas/components/Strips";
import { Surface } from "@/features/canvas/components/Surface";
import { hasSockets, type ScenePart, sceneOf } from "@/features/canvas/geometry/scene";
import { isCarried, useCanvas, useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { MarkerLayer } from "@/features/markers/components/MarkerLayer";
import { DraggedWires } from "@/features/wires/components/DraggedWires";
import { WireLayer } from "@/features/wires/components/WireLayer";
import { WirePreview } from "@/features/wires/components/WirePreview";
import { useAfterFirstFrame } from "@/lib/useAfterFirstFrame";

const ORIGIN = { x: 0, y: 0, width: 0, height: 0 };

const Part = memo(function Part({
  item,
  hasSpots,
}: {
  item: ScenePart;
  hasSpots: boolean;
}): ReactNode {
  const { part, definition, box } = item;
  const { uid, rotation } = part;
  const isBase = hasSockets(item) || uid === BOARD_UID;
  return (
    <>
      <Carried uid={uid} box={box} layer={isBase ? LAYER.bases : LAYER.parts}>
        <PartBody item={item} />
      </Carried>
      <Carried uid={uid} box={box} layer={hasSockets(item) ? LAYER.holes : LAYER.pins}>
        {hasSpots && <PinSpots uid={uid} definition={definition} rotation={rotation} />}
      </Carried>
    </>
  );
});

function Parts(): ReactNode {
  // They are many and unseen.
  const hasSpots = useAfterFirstFrame();
  return sceneOf(useShownCircuit()).map((item) => (
    <Part key={item.part.uid} item={item} hasSpots={hasSpots} />
  ));
}

/** Tells the dragged parts, or else the others, by their uid. */
function useFilter(carried: boolean): (uid: string) => boolean {
  const drag = useCanvas((state) => state.drag);
  return (uid) => isCarried(drag, uid) === carried;
}

/** What lies on the dragged parts slides with them. */
function CarriedMarks(): ReactNode {
  const shows = useFilter(true);
  const isDragging = useCanvas(({ drag }) => drag !== null);
  return (
    isDragging && (
      <Sliding box={ORIGIN} layer={LAYER.live} slides>
        <Surface>
          <MarkerLayer shows={shows} />
          <Pointers shows={shows} />
        </Surface>
      </Sliding>
    )
  );
}

/** What follows the pointer has a layer of its own, so that the rest is not drawn again under it. */
export function CircuitLayers(): ReactNode {
  const standsStill = useFilter(false);
  return (
    <>
      <Parts />
      <View pointerEvents="none" style={{ position: "absolute", zIndex: LAYER.wires }}>
        <Surface>
          <WireLayer />
        </Surface>
        <Surface>
          <MarkerLayer shows={standsStill} />
        </Surface>
      </View>
      <View pointerEvents="none" style={[{ position: "absolute", zIndex: LAYER.live }, OWN_LAYER]}>
        <Surface>
          <DraggedWires />
          <WirePreview />
          <Strips />
          <Pointers shows={standsStill} />
        </Surface>
      </View>
      <CarriedMarks />
    </>
  );
}
