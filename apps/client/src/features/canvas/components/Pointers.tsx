import { uidOf } from "@uno/circuit/model";
import type { ReactNode } from "react";
import { Circle, G, Rect } from "react-native-svg";
import { useShallow } from "zustand/react/shallow";
import { grow } from "@/features/canvas/geometry/rect";
import { findPart, findPin } from "@/features/canvas/geometry/scene";
import { useView } from "@/features/canvas/stores/cameraStore";
import { pointedPins, useCanvas, useShownCircuit } from "@/features/canvas/stores/canvasStore";
import { useTheme } from "@/lib/theme/useTheme";

const RING_RADIUS = 6.5;
/** Below this zoom a ring stops shrinking, so that it is still seen. */
const RING_SCALE = 1.1;

interface Props {
  /** Whose outline and rings to draw, by uid. */
  shows(uid: string): boolean;
}

function ChosenPart({ shows }: Props): ReactNode {
  const circuit = useShownCircuit();
  const { accent, status } = useTheme();
  const held = useCanvas(({ hold }) =>
    hold?.target.kind === "part" ? hold.target.uid : undefined,
  );
  const chosen = useCanvas(({ selection }) =>
    selection?.kind === "part" ? selection.uid : undefined,
  );
  const uid = held ?? chosen;
  const box = uid !== undefined && shows(uid) && findPart(circuit, uid)?.box;
  const stroke = held ? status.error : accent[10];
  return box && <Rect {...grow(box, 6)} rx={5} fill="none" stroke={stroke} strokeWidth={1.5} />;
}

function Rings({ shows }: Props): ReactNode {
  const circuit = useShownCircuit();
  const { accent } = useTheme();
  const size = useView(({ rested }) => Math.max(1, RING_SCALE / rested.scale));
  const advised = useCanvas(({ highlights }) => highlights.assistant);
  return useCanvas(useShallow(pointedPins)).map((ref) => {
    const pin = shows(uidOf(ref)) && findPin(circuit, ref);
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

/** What points at a part or a pin, as an SVG fragment in canvas units. */
export function Pointers({ shows }: Props): ReactNode {
  return (
    <>
      <ChosenPart shows={shows} />
      <Rings shows={shows} />
    </>
  );
}
