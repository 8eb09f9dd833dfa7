import type { Circuit } from "@uno/circuit/model";
import { useMemo } from "react";
import { G } from "react-native-svg";
import { boundsOf } from "@/features/geometry/rect";
import { hasSockets, sceneOf } from "@/features/geometry/scene";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import { Picture, type PictureSize } from "@/features/parts/components/Picture";
import { ResistanceLabel } from "@/features/parts/components/ResistanceLabel";
import { placementOf } from "@/features/parts/placement";
import { CircuitWires } from "@/features/wires/components/CircuitWires";
import { withRoutes } from "@/features/wires/withRoutes";

/** Any circuit, switched off and fitted into a box. Wires without a path are routed. */
export function CircuitPicture({ circuit, ...size }: PictureSize & { circuit: Circuit }) {
  const routed = useMemo(() => withRoutes(circuit), [circuit]);
  const scene = sceneOf(routed).sort((a, b) => Number(hasSockets(b)) - Number(hasSockets(a)));
  const bounds = boundsOf([
    ...scene.map(({ box }) => box),
    ...routed.wires.flatMap(({ path }) => path),
  ]);
  return (
    <Picture {...size} bounds={bounds} margin={12}>
      {scene.map(({ part, definition }) => (
        <G key={part.uid} transform={placementOf(part, definition.shape)}>
          <PartDrawing defId={part.defId} props={part.props} />
        </G>
      ))}
      <CircuitWires circuit={routed} />
      {scene.map(({ part }) => (
        <ResistanceLabel key={part.uid} part={part} />
      ))}
    </Picture>
  );
}
