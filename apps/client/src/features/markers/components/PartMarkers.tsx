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
import { G, Path } from "react-native-svg";
import { useShallow } from "zustand/react/shallow";
import { LevelGlyph } from "@/features/markers/components/LevelGlyph";
import { percentOf } from "@/features/markers/describeLevel";
import { Label } from "@/features/parts/kit/Label";
import { roundedBoxPath } from "@/features/parts/kit/paths";
import { useProject } from "@/features/projects/stores/projectStore";
import { pinSignal, readablePin } from "@/features/simulation/stores/simulationStore";
import { Live } from "@/lib/live/Live";
import { mapped } from "@/lib/live/signal";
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

const tagRow = (x: number): number => (x / PITCH + 1) % TAG_ROWS;

function tagText(view: PinView | undefined): string {
  return view?.level === "pwm" ? `${percentOf(view)}%` : `${view?.analog ?? ""}`;
}

/** A number on the board itself, where no wire runs. */
function ValueTag({ pin, x, y }: MarkedPin): ReactNode {
  const text = mapped(readablePin(pin), tagText);
  const inwards = y < BOARD_MIDDLE_Y ? 1 : -1;
  const middle = y + inwards * (TAG_DISTANCE + tagRow(x) * (TAG.height + 1));
  const { width, height } = TAG;
  const stemEnds = [y + inwards * (TAG_DISTANCE - height / 2), middle - (inwards * height) / 2];
  const plate =
    roundedBoxPath({ x: x - width / 2, y: middle - height / 2, width, height }, 3) +
    `M${x - 0.5} ${stemEnds[0]}h1V${stemEnds[1]}h-1z`;
  return (
    <>
      <Live
        as={Path}
        value={mapped(text, (shown) => shown && plate)}
        draw={(d) => ({ d })}
        fill={gray[1]}
      />
      <Label x={x} y={middle} size={TAG.size} colour={gray[12]}>
        {text}
      </Label>
    </>
  );
}

const Marker = memo(function Marker(marked: MarkedPin): ReactNode {
  const { pin, x, y } = marked;
  return (
    <G testID={`marker:${pin}`}>
      {IO_REFS.includes(pin) && <ValueTag {...marked} />}
      <LevelGlyph x={x} y={y} view={pinSignal(pin)} />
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
  // The far rows come first, so that no stem cuts through a nearer number.
  const inOrder = [...marked].sort((a, b) => tagRow(b.x) - tagRow(a.x));
  return inOrder.map((pin) => (
    <Marker
      key={pin.id}
      pin={pinRef(uid, pin.id)}
      {...placedPoint({ ...part, x: 0, y: 0 }, shape, pin)}
    />
  ));
}
