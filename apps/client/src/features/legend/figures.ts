import type { Rect } from "@uno/circuit/shape";
import { PHOTO_SPOTS } from "@uno/content/legend/photo-spots";
import { board } from "@uno/simulator/parts/basics/board";
import { boundsOf, centreOf, clamp, grow } from "@/features/geometry/rect";
import { BOARD_LAYOUT } from "@/features/parts/drawings/basics/board-layout";

export type FigureKind = "photo" | "drawing";

/** Width to height. Both pictures have the same frame, so that nothing jumps between them. */
export const FRAME_RATIO = 1.25;

export interface Mark extends Rect {
  /** Clockwise degrees about its centre. */
  turn: number;
}

const frame = (x: number, y: number, width: number): Rect => ({
  x,
  y,
  width,
  height: width / FRAME_RATIO,
});

/** The whole board: in fractions of the square photo, and in the drawing's own units. */
export const WHOLE_BOARD: Record<FigureKind, Rect> = {
  photo: frame(0, 0.09, 1),
  drawing: frame(-8, -23, 320),
};

const DRAWN_SPOTS: Record<string, Rect> = {
  ...Object.fromEntries(
    board.shape.pins.map(({ id, x, y }) => [id, grow({ x, y, width: 0, height: 0 }, 5)]),
  ),
  ...BOARD_LAYOUT,
};

function spotOn(kind: FigureKind, spot: string): Mark {
  if (kind === "drawing") return { ...DRAWN_SPOTS[spot], turn: 0 };
  const { x, y, w, h, turn = 0 } = PHOTO_SPOTS[spot];
  return { x, y, width: w, height: h, turn };
}

const MAX_ZOOM = 2.2;

/** A closer view around these spots. It is the whole board where they lie far apart. */
export function excerptAround(kind: FigureKind, spots: string[]): Rect {
  const whole = WHOLE_BOARD[kind];
  const wanted = grow(boundsOf(spots.map((spot) => spotOn(kind, spot))), whole.width / 7);
  const least = Math.max(wanted.width, wanted.height * FRAME_RATIO);
  const { width, height } = frame(0, 0, clamp(least, whole.width / MAX_ZOOM, whole.width));
  const { x, y } = centreOf(wanted);
  return frame(
    clamp(x - width / 2, whole.x, whole.x + whole.width - width),
    clamp(y - height / 2, whole.y, whole.y + whole.height - height),
    width,
  );
}

/** A picture of the board as it is shown. */
export interface Figure {
  kind: FigureKind;
  /** The piece of it that fills the frame. */
  view: Rect;
  /** Of the frame, in pixels. */
  width: number;
}

/** Where a spot lies in the frame, in pixels. */
export function markOf({ kind, view, width }: Figure, spot: string): Mark {
  const scale = width / view.width;
  const mark = spotOn(kind, spot);
  return {
    x: (mark.x - view.x) * scale,
    y: (mark.y - view.y) * scale,
    width: mark.width * scale,
    height: mark.height * scale,
    turn: mark.turn,
  };
}
