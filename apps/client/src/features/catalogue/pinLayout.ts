import type { Point } from "@uno/circuit/model";
import type { PartShape, PinDef, Side } from "@uno/circuit/shape";
import type { PictureSize } from "@/features/parts/components/Picture";
import { LETTER_WIDTH } from "@/features/parts/kit/Label";
import { behindPin } from "@/features/parts/kit/paths";

/** All in pixels, so that the names are as legible on a large part as on a small one. */
export const NAME_SIZE = 13;
const NAME_GAP = 14;
const UPRIGHT_PITCH = 17;
const LEADER = 30;
const MARGIN = 10;
const MAX_SCALE = 3;

export interface Callout {
  /** In pixels. */
  pin: PinDef;
  /** The same pin, moved to where its line ends and its name starts. */
  name: PinDef;
  /** The row has room to print its names level. */
  level: boolean;
}

const longestOf = (pins: PinDef[]): number =>
  Math.max(0, ...pins.map(({ label }) => label.length)) * NAME_SIZE * LETTER_WIDTH;

/** Fits a part into a picture, and fans the names of its pins out around it. */
export function layOutPins(
  shape: PartShape,
  { width, height }: PictureSize,
): { origin: Point; scale: number; callouts: Callout[] } {
  const room = width - 2 * MARGIN;
  const on = (side: Side) => shape.pins.filter(({ exit }) => exit === side);
  const fitsLevel = (row: PinDef[]) => row.length * (longestOf(row) + NAME_GAP) <= room;
  const reach = (side: Side): number => {
    const row = on(side);
    if (row.length === 0) return MARGIN;
    const oneLine = (side === "up" || side === "down") && fitsLevel(row);
    return MARGIN + LEADER + (oneLine ? NAME_SIZE : longestOf(row));
  };
  const across = width - reach("left") - reach("right");
  const down = height - reach("up") - reach("down");
  const scale = Math.min(MAX_SCALE, across / shape.width, down / shape.height);
  const origin = {
    x: reach("left") + (across - shape.width * scale) / 2,
    y: reach("up") + (down - shape.height * scale) / 2,
  };
  const inPixels = (pin: PinDef): PinDef => ({
    ...pin,
    x: origin.x + pin.x * scale,
    y: origin.y + pin.y * scale,
  });

  const fan = (side: Side, y: number): Callout[] => {
    const row = on(side)
      .map(inPixels)
      .sort((a, b) => a.x - b.x);
    if (row.length === 0) return [];
    const level = fitsLevel(row);
    const [first, last] = [row[0].x, row[row.length - 1].x];
    const wanted = Math.max(
      level ? longestOf(row) + NAME_GAP : UPRIGHT_PITCH,
      (last - first) / Math.max(1, row.length - 1),
    );
    const pitch = Math.min(wanted, room / row.length);
    const span = pitch * row.length;
    const left = Math.max(MARGIN, Math.min(width - MARGIN - span, (first + last - span) / 2));
    return row.map((pin, index) => ({
      pin,
      level,
      name: { ...pin, x: left + pitch * (index + 0.5), y },
    }));
  };
  const sideways = [...on("left"), ...on("right")]
    .map(inPixels)
    .map((pin) => ({ pin, level: false, name: { ...pin, ...behindPin(pin, -LEADER) } }));
  return {
    origin,
    scale,
    callouts: [
      ...fan("up", origin.y - LEADER),
      ...fan("down", origin.y + shape.height * scale + LEADER),
      ...sideways,
    ],
  };
}
