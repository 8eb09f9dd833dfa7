import type { PartProps } from "@uno/circuit/model";
import { definitionOf } from "@uno/simulator/parts/registry";
import type { PartView } from "@uno/simulator/snapshot";
import { memo } from "react";
import type { DialSignals } from "@/features/parts/drawing";
import { DRAWINGS } from "@/features/parts/drawings/drawings";
import type { Signal } from "@/lib/live/signal";

export interface PartDrawingProps {
  defId: string;
  props?: PartProps;
  view?: PartView;
  glide?: Signal<number>;
  dial?: DialSignals;
}

/** Any part as an SVG fragment, unrotated and in canvas units. */
export const PartDrawing = memo(function PartDrawing({
  defId,
  props,
  view,
  glide,
  dial,
}: PartDrawingProps) {
  const definition = definitionOf(defId);
  const Drawing = DRAWINGS[defId];
  if (!definition || !Drawing) return null;
  return (
    <Drawing
      shape={definition.shape}
      props={{ ...definition.defaultProps, ...props }}
      // A drawing and the definition of the same id agree on the view's type.
      view={view as never}
      glide={glide}
      dial={dial}
    />
  );
});
