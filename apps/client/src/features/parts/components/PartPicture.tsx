import { definitionOf } from "@uno/simulator/parts/registry";
import { PartDrawing, type PartDrawingProps } from "@/features/parts/components/PartDrawing";
import { Picture, type PictureSize } from "@/features/parts/components/Picture";

/** A part this many units across fills its picture. */
const SMALLEST_FULL_SIZE = 64;

/** Any part on its own, fitted into a box. */
export function PartPicture({ width, height, ...part }: PartDrawingProps & PictureSize) {
  const shape = definitionOf(part.defId)?.shape;
  if (!shape) return null;
  return (
    <Picture
      width={width}
      height={height}
      bounds={{ x: 0, y: 0, width: shape.width, height: shape.height }}
      margin={3}
      maxScale={Math.min(width, height) / SMALLEST_FULL_SIZE}
    >
      <PartDrawing {...part} />
    </Picture>
  );
}
