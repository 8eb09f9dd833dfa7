/** Canvas units between two breadboard holes (0.1 inch). Parts and pins sit on this grid. */
export const PITCH = 10;
export const BOARD_UID = "board";
export const MAX_PARTS = 200;
export const MAX_WIRES = 600;

export interface Point {
  x: number;
  y: number;
}

/** "uid.pin", for example "board.D13". A uid never contains a dot. */
export type PinRef = string;

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

/** A part's saved settings. A control that keeps its position is saved under the control's id. */
export interface PartProps {
  resistanceOhm?: number;
  colour?: string;
  knobValue?: number;
  [setting: string]: number | string | undefined;
}

/** x and y are the top left corner of the part's box as it lies, that is after rotation. */
export interface PlacedComponent extends Point {
  uid: string;
  defId: string;
  rotation?: Rotation;
  props: PartProps;
}

export interface Wire {
  id: string;
  fromPin: PinRef;
  toPin: PinRef;
  /** The corners from pin to pin. Empty until the wire has been routed. */
  path: Point[];
  /** A name from the wire palette. Without one, the net decides. */
  colour?: string;
}

/** The board is the first component, and both lists run from oldest to newest. */
export interface Circuit {
  components: PlacedComponent[];
  wires: Wire[];
}

export const emptyCircuit = (): Circuit => ({
  components: [{ uid: BOARD_UID, defId: "board", x: 0, y: 0, props: {} }],
  wires: [],
});

export const pinRef = (uid: string, pin: string): PinRef => `${uid}.${pin}`;

export function splitPinRef(ref: PinRef): { uid: string; pin: string } {
  const dot = ref.indexOf(".");
  return { uid: ref.slice(0, dot), pin: ref.slice(dot + 1) };
}

export const uidOf = (ref: PinRef): string => splitPinRef(ref).uid;
