import type { Circuit, PlacedComponent } from "@uno/circuit/model";
import { definitionOf } from "@uno/simulator/parts/registry";
import { useMemo } from "react";
import { G } from "react-native-svg";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import { Picture, type PictureSize } from "@/features/parts/components/Picture";
import { ResistanceLabel } from "@/features/parts/components/ResistanceLabel";
import { circuitBounds, placementOf } from "@/features/parts/placement";
import { CircuitWires } from "@/features/wires/components/CircuitWires";
import { withRoutes } from "@/features/wires/withRoutes";

const layerOf = ({ defId }: PlacedComponent): number =>
  definitionOf(defId)?.shape.sockets ? 0 : 1;

/** Any circuit, switched off and fitted into a box. Wires without a path are routed. */
export function CircuitPicture({ circuit, ...size }: PictureSize & { circuit: Circuit }) {
  const routed = useMemo(() => withRoutes(circuit), [circuit]);
  const parts = [...routed.components].sort((a, b) => layerOf(a) - layerOf(b));
  return (
    <Picture {...size} bounds={circuitBounds(routed)} margin={12}>
      {parts.map((part) => {
        const shape = definitionOf(part.defId)?.shape;
        return (
          shape && (
            <G key={part.uid} transform={placementOf(part, shape)}>
              <PartDrawing defId={part.defId} props={part.props} />
            </G>
          )
        );
      })}
      <CircuitWires circuit={routed} />
      {parts.map((part) => (
        <ResistanceLabel key={part.uid} part={part} />
      ))}
    </Picture>
  );
}
