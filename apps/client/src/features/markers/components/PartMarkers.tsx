import {
  BOARD_UID,
  PITCH,
  type PinRef,
  type PlacedComponent,
  type Point,
  pinRef,
} from "@uno/circuit/model";
import { type PartShape, placedPoint } from "@uno/circuit/shape";
import { IO_REFS } from "@uno/circuit/uno";
import { netsOf } from "@uno/simulator/electronics/nets";
import type { PinView } from "@uno/simulator/snapshot";
import { memo, type ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";
import { useShallow } from "zustand/react/shallow";
import { LevelGlyph } from "@/features/markers/components/LevelGlyph";
import { percentOf } from "@/features/markers/describeLevel";
import { useLevel } from "@/features/markers/hooks/useLevel";
import { Label } from "@/features/parts/kit/Label";
import { useProject } from "@/features/projects/stores/projectStore";
import {
  readableSignal,
  snapshotSignal,
  useReadableSnapshot,
} from "@/features/simulation/stores/simulationStore";
import { palettes } from "@/lib/theme/palettes";

const { gray } = palettes.light;
const TAG = { width: 27, height: 12, size: 9.5 };
/** Clear of the pin's printed name. */
const TAG_DISTANCE = 31;
/** A tag is three pins wide, so neighbours take turns in three rows. */
const TAG_ROWS = 3;
const BOARD_MIDDLE_Y = 105;

interface MarkedPin extends Point {
  pin: PinRef;
}

function tagText(view: PinView | undefined): string {
  return view?.level === "pwm" ? `${percentOf(view)}%` : `${view?.analog ?? ""}`;
}

/** A number on the board itself, where no wire runs. */
function ValueTag({ pin, x, y }: MarkedPin): ReactNode {
  if (useReadableSnapshot(({ pins }) => tagText(pins[pin]) === "")) return null;
  const inwards = y < BOARD_MIDDLE_Y ? 1 : -1;
  const row = (x / PITCH + 1) % TAG_ROWS;
  const middle = y + inwards * (TAG_DISTANCE + row * (TAG.height + 1));
  return (
    <>
      <Path
        d={`M${x} ${y + inwards * (TAG_DISTANCE - TAG.height / 2)}V${middle}`}
        stroke={gray[1]}
        strokeWidth={1}
      />
      <Rect
        x={x - TAG.width / 2}
        y={middle - TAG.height / 2}
        width={TAG.width}
        height={TAG.height}
        rx={3}
        fill={gray[1]}
      />
      <Label x={x} y={middle} size={TAG.size} colour={gray[12]}>
        {readableSignal(({ pins }) => tagText(pins[pin]))}
      </Label>
    </>
  );
}

function LiveGlyph({ pin, x, y }: MarkedPin): ReactNode {
  const share = snapshotSignal(({ pins }) => pins[pin]?.share ?? 0);
  return <LevelGlyph x={x} y={y} view={useLevel(pin, share)} />;
}

const Marker = memo(function Marker(marked: MarkedPin): ReactNode {
  const { pin } = marked;
  return (
    <G testID={`marker:${pin}`}>
      {IO_REFS.includes(pin) && <ValueTag {...marked} />}
      <LiveGlyph {...marked} />
    </G>
  );
});

interface Props {
  part: PlacedComponent;
  shape: PartShape;
}

/**
 * The level of every pin of the board, or of each pin of a part that is wired or plugged in: an SVG
 * fragment, measured from the part's corner. Each marker follows its own pin.
 */
export function PartMarkers({ part, shape }: Props): ReactNode {
  const { uid } = part;
  const marked = useProject(
    useShallow(({ project: { circuit } }) =>
      shape.pins.filter(
        ({ id }) => uid === BOARD_UID || netsOf(circuit).isConnected(pinRef(uid, id)),
      ),
    ),
  );
  return marked.map((pin) => (
    <Marker
      key={pin.id}
      pin={pinRef(uid, pin.id)}
      {...placedPoint({ ...part, x: 0, y: 0 }, shape, pin)}
    />
  ));
}
