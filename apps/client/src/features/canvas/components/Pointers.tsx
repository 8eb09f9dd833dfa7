import { type PinRef, uidOf } from "@uno/circuit/model";
import type { ReactNode } from "react";
import { Circle, G, Rect } from "react-native-svg";
import { useShallow } from "zustand/react/shallow";
import { LAYER } from "@/features/canvas/components/layers";
import { Sliding } from "@/features/canvas/components/Sliding";
import { Surface } from "@/features/canvas/components/Surface";
import { useView } from "@/features/canvas/stores/cameraStore";
import {
  type CanvasState,
  isCarried,
  pointedPins,
  useCanvas,
  useShownCircuit,
} from "@/features/canvas/stores/canvasStore";
import { grow } from "@/features/geometry/rect";
import { findPart, findPin } from "@/features/geometry/scene";
import { useTheme } from "@/lib/theme/useTheme";

const RING_RADIUS = 6.5;
/** Below this zoom a ring stops shrinking, so that it is still seen. */
const RING_SCALE = 1.1;

const ORIGIN = { x: 0, y: 0, width: 0, height: 0 };

interface Props {
  /** Those on the dragged parts, or else the others. */
  carried: boolean;
}

function outlinedPart({ hold, selection, drag }: CanvasState, carried: boolean): string | null {
  const target = hold?.target.kind === "part" ? hold.target : selection;
  return target?.kind === "part" && isCarried(drag, target.uid) === carried ? target.uid : null;
}

const ringedPins = (state: CanvasState, carried: boolean): PinRef[] =>
  pointedPins(state).filter((ref) => isCarried(state.drag, uidOf(ref)) === carried);

function ChosenPart({ carried }: Props): ReactNode {
  const circuit = useShownCircuit();
  const { accent, status } = useTheme();
  const held = useCanvas(({ hold }) => hold?.target.kind === "part");
  const uid = useCanvas((state) => outlinedPart(state, carried));
  const box = uid !== null && findPart(circuit, uid)?.box;
  const stroke = held ? status.error : accent[10];
  return box && <Rect {...grow(box, 6)} rx={5} fill="none" stroke={stroke} strokeWidth={1.5} />;
}

function Rings({ carried }: Props): ReactNode {
  const circuit = useShownCircuit();
  const { accent } = useTheme();
  const size = useView(({ rested }) => Math.max(1, RING_SCALE / rested.scale));
  const advised = useCanvas(({ highlights }) => highlights.assistant);
  return useCanvas(useShallow((state) => ringedPins(state, carried))).map((ref) => {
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

/** What points at a part or a pin, as an SVG fragment in canvas units. */
export function Pointers({ carried }: Props): ReactNode {
  return (
    <>
      <ChosenPart carried={carried} />
      <Rings carried={carried} />
    </>
  );
}

/** What points at the dragged parts slides with them. */
export function CarriedPointers(): ReactNode {
  const hasAny = useCanvas(
    (state) => outlinedPart(state, true) !== null || ringedPins(state, true).length > 0,
  );
  return (
    hasAny && (
      <Sliding box={ORIGIN} layer={LAYER.lifted + LAYER.pins} slides>
        <Surface>
          <Pointers carried />
        </Surface>
      </Sliding>
    )
  );
}
