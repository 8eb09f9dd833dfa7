import { Fragment, type ReactNode } from "react";
import { DragPath } from "@/features/canvas/components/DragPath";
import type { DragStep } from "@/features/canvas/stores/dragStepStore";
import { WIRE_COLOURS, WIRE_PALETTE } from "@/features/wires/palette";
import { strokesOf } from "@/features/wires/strokes";

/** The wires of dragged parts. Its paths wait empty between drags, so that a grab mounts nothing. */
export function DraggedWires(): ReactNode {
  return WIRE_COLOURS.map((colour) => {
    const { edge, core } = strokesOf(WIRE_PALETTE[colour]);
    const outline = ({ lines }: DragStep): string => lines[colour] ?? "";
    return (
      <Fragment key={colour}>
        <DragPath outline={outline} {...edge} />
        <DragPath outline={outline} {...core} testID={`dragged:${colour}`} />
      </Fragment>
    );
  });
}
