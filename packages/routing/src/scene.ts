/** Canvas units between two neighbouring wires, and between a wire and a part. */
export const LANE = 10;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export type Side = "up" | "right" | "down" | "left";

export interface Body extends Box {
  /** Points that no wire may cover, unless it ends there. */
  pins: Point[];
  /** Wires may cross it, as they do a breadboard. */
  flat?: boolean;
}

export interface End extends Point {
  /** The box of the part that the pin belongs to. */
  box: Box;
  /** The way out of that box. Without one, any way will do. */
  exit?: Side;
}

export interface Connection {
  from: End;
  to: End;
  /** The path so far: empty, still right, or left behind by a change. */
  path: Point[];
}

/** Connections run from oldest to newest. Of two in each other's way, the older one stays. */
export interface Scene {
  bodies: Body[];
  connections: Connection[];
}
