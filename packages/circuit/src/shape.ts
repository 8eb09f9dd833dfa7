import type { PlacedComponent, Point } from "@uno/circuit/model";

export type Side = "up" | "right" | "down" | "left";

export interface Rect extends Point {
  width: number;
  height: number;
}

/** A pin's place is measured from the top left of the unrotated part, in multiples of PITCH. */
export interface PinDef extends Point {
  id: string;
  /** As printed on the real part. */
  label: string;
  type: "power" | "ground" | "digital" | "analog" | "passive";
  /** The way a wire leaves. A breadboard hole has none: any way will do. */
  exit?: Side;
}

/** A part's box and pins. Width and height are multiples of PITCH. */
export interface PartShape {
  width: number;
  height: number;
  pins: PinDef[];
  /** Groups of pins that are one piece of metal. */
  joined?: string[][];
  /** Its pins are holes: another part's pin on the same point is plugged in. */
  sockets?: boolean;
}

const CLOCKWISE: Side[] = ["up", "right", "down", "left"];

export function placedBox(part: PlacedComponent, shape: PartShape): Rect {
  const onItsSide = (part.rotation ?? 0) % 180 !== 0;
  const [width, height] = onItsSide ? [shape.height, shape.width] : [shape.width, shape.height];
  return { x: part.x, y: part.y, width, height };
}

/** Where a point of the unrotated part lies on the canvas. */
export function placedPoint(part: PlacedComponent, shape: PartShape, { x, y }: Point): Point {
  switch (part.rotation ?? 0) {
    case 0:
      return { x: part.x + x, y: part.y + y };
    case 90:
      return { x: part.x + shape.height - y, y: part.y + x };
    case 180:
      return { x: part.x + shape.width - x, y: part.y + shape.height - y };
    case 270:
      return { x: part.x + y, y: part.y + shape.width - x };
  }
}

export function placedPin(part: PlacedComponent, shape: PartShape, pin: PinDef): PinDef {
  const turns = (part.rotation ?? 0) / 90;
  const exit = pin.exit && CLOCKWISE[(CLOCKWISE.indexOf(pin.exit) + turns) % 4];
  return { ...pin, ...placedPoint(part, shape, pin), exit };
}
