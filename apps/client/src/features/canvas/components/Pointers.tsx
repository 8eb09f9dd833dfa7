import type { Circuit } from "@uno/circuit/model";
import type { Rect as Box } from "@uno/circuit/shape";
import type { ReactNode } from "react";
import { Circle, G, Rect } from "react-native-svg";
import { useShallow } from "zustand/react/shallow";
import { shiftParts } from "@/features/canvas/edits";
import { boundsOf, grow } from "@/features/canvas/geometry/rect";
import { findPart, findPin, holesUnder, stripOf } from "@/features/canvas/geometry/scene";
import { useView } from "@/features/canvas/stores/cameraStore";
import { pointedPins, useCanvas, useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { useTheme } from "@/lib/theme/useTheme";

const RING_RADIUS = 6.5;
/** Below this zoom a ring stops shrinking, so that it is still seen. */
const RING_SCALE = 1.1;

function Outline({
  box,
  colour,
  filled,
}: {
  box: Box;
  colour: string;
  filled?: boolean;
}): ReactNode {
  return (
    <Rect
      {...box}
      rx={5}
      stroke={colour}
      strokeWidth={1.5}
      fill={colour}
      fillOpacity={filled ? 0.25 : 0}
    />
  );
}

/** The strip of a hole that is pointed at, and those that a dragged part would plug into. */
function Strips({ circuit }: { circuit: Circuit }): ReactNode {
  const { accent } = useTheme();
  const hovered = useCanvas((state) => state.touched ?? state.hovered);
  const started = useCanvas(({ pending }) => pending?.from);
  const dragged = useCanvas(({ drag }) => drag?.uids[0]);
  const holes = dragged ? holesUnder(circuit, dragged) : [hovered, started];
  const strips = holes.map((hole) => (hole ? stripOf(circuit, hole) : []));
  const byFirstHole = new Map(strips.flatMap((strip) => (strip[0] ? [[strip[0].ref, strip]] : [])));
  return [...byFirstHole].map(([key, strip]) => (
    <Outline key={key} box={grow(boundsOf(strip), 4.5)} colour={accent[10]} filled />
  ));
}

function ChosenPart({ circuit }: { circuit: Circuit }): ReactNode {
  const { accent, status } = useTheme();
  const held = useCanvas(({ hold }) =>
    hold?.target.kind === "part" ? hold.target.uid : undefined,
  );
  const chosen = useCanvas(({ selection }) =>
    selection?.kind === "part" ? selection.uid : undefined,
  );
  const box = findPart(circuit, held ?? chosen ?? "")?.box;
  return box && <Outline box={grow(box, 6)} colour={held ? status.error : accent[10]} />;
}

function Rings({ circuit }: { circuit: Circuit }): ReactNode {
  const { accent } = useTheme();
  const size = useView(({ rested }) => Math.max(1, RING_SCALE / rested.scale));
  const advised = useCanvas(({ highlights }) => highlights.assistant);
  return useCanvas(useShallow(pointedPins)).map((ref) => {
    const pin = findPin(circuit, ref);
    const ring = pin && { cx: pin.x, cy: pin.y, r: RING_RADIUS * size, fill: "none" };
    return (
      ring && (
        <G key={ref} testID={`ring:${ref}`}>
          {advised.includes(ref) && (
            <Circle
              {...ring}
              r={ring.r * 1.6}
              stroke={accent[9]}
              strokeWidth={ring.r}
              opacity={0.45}
            />
          )}
          <Circle {...ring} stroke={accent.contrast} strokeWidth={3.6 * size} />
          <Circle {...ring} stroke={accent[9]} strokeWidth={2.2 * size} />
        </G>
      )
    );
  });
}

/** Whatever points at something on the canvas, as an SVG fragment in canvas units. */
export function Pointers(): ReactNode {
  const shown = useShownCircuit();
  const drag = useCanvas((state) => state.drag);
  const circuit = drag ? shiftParts(shown, drag.uids, drag.shift) : shown;
  return (
    <>
      <Strips circuit={circuit} />
      <ChosenPart circuit={circuit} />
      <Rings circuit={circuit} />
    </>
  );
}
