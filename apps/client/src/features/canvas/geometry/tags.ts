import type { Point } from "@uno/circuit/model";
import type { Rect } from "@uno/circuit/shape";
import { cheapest, clamp, grow, overlap, type Size } from "@/features/geometry/rect";

const HEIGHT = 28;
const MARGIN = 4;
/** How near to a tag's end its point may come. */
const CORNER = 12;
const RING_RADIUS = 12;

/** All in pixels. */
export interface TagPlace {
  spot: Point;
  width: number;
  /** Between the spot and the tag: above it, or below it when negative. */
  lift: number;
  /** To the right. */
  shift: number;
}

/** Kept inside the view. */
export function tagFrame({ spot, width, lift, shift }: TagPlace, scale: number, view: Size): Rect {
  "worklet";
  const gap = Math.abs(lift) + 6 * scale;
  const fitsAbove = spot.y - gap - HEIGHT > 0;
  const isAbove = fitsAbove && (lift > 0 || spot.y + gap + HEIGHT > view.height);
  return {
    x: clamp(spot.x + shift - width / 2, MARGIN, view.width - width - MARGIN),
    y: isAbove ? spot.y - gap - HEIGHT : spot.y + gap,
    width,
    height: HEIGHT,
  };
}

/** Moves each tag aside, or else to its pin's other side, where it would hide another pin or tag. */
export function clearOfPins(wishes: TagPlace[], scale: number, view: Size): TagPlace[] {
  const rings = wishes.map(({ spot }) => grow({ ...spot, width: 0, height: 0 }, RING_RADIUS));
  const taken: Rect[] = [];
  return wishes.map((wish, index) => {
    const obstacles = [...rings.filter((_, other) => other !== index), ...taken];
    const aside = wish.width / 2 - CORNER;
    const choices = [wish.lift, -wish.lift].flatMap((lift) =>
      [0, aside, -aside].map((shift) => ({ ...wish, lift, shift })),
    );
    const hidden = (choice: TagPlace): number =>
      obstacles.filter((obstacle) => overlap(obstacle, tagFrame(choice, scale, view))).length;
    const place = cheapest(choices, hidden) ?? wish;
    taken.push(tagFrame(place, scale, view));
    return place;
  });
}
