import { definitionOf } from "@uno/simulator/parts/registry";
import { PartDrawing, type PartDrawingProps } from "@/features/parts/components/PartDrawing";
import { Picture, type PictureSize } from "@/features/parts/components/Picture";

/** Keeps a small part smaller than a big one, and leaves room for its glow. */
const LEAST_EXTENT = 76;

/** Any part on its own, fitted into a box. */
export function PartPicture({ width, height, ...part }: PartDrawingProps & PictureSize) {
  const shape = definitionOf(part.defId)?.shape;
  if (!shape) return null;
  return (
    <Picture
      width={width}
      height={height}
      bounds={{ x: 0, y: 0, width: shape.width, height: shape.height }}
      margin={Math.max(3, (LEAST_EXTENT - Math.max(shape.width, shape.height)) / 2)}
    >
      <PartDrawing {...part} />
    </Picture>
  );
}
