import type { Element, Supply } from "@uno/circuit/element";
import type { PartProps } from "@uno/circuit/model";
import type { PartShape, Rect } from "@uno/circuit/shape";
import type { Message } from "@uno/sketch/diagnostic";

/** Something that the learner changes in the inspector. It is saved in props under its id. */
export type Setting =
  | { id: string; kind: "resistance"; min: number; max: number }
  | { id: string; kind: "colour"; options: string[] };

interface ControlBase {
  id: string;
  initial: number;
  /** It keeps its position: the value is saved in props under its id. */
  saved?: boolean;
  /** Where it is touched, on the unrotated part. Without one it is worked in the inspector. */
  area?: Rect;
  /** It also gets a labelled button, since its drawing does not look like one. */
  labelled?: boolean;
  /** What is printed on a key that is drawn too small for a finger. It also gets a button with this. */
  keycap?: string;
}

/** Something that the learner works while the sketch runs. Its value is always a number. */
export type Control = ControlBase &
  (
    | { kind: "press" | "toggle" }
    | {
        kind: "dial" | "slider";
        min: number;
        max: number;
        step: number;
        unit?: string;
        /** It returns to `initial` when let go, like a joystick. */
        springs?: boolean;
      }
  );

/** A placed part, as its model and its library see it. Pins are named by their ids. */
export interface Part<State = unknown> {
  readonly uid: string;
  /** The saved settings over the defaults. */
  readonly props: PartProps;
  /** Numbers, strings, arrays, typed arrays and plain objects only, since Step back copies it. */
  state: State;
  /** Virtual time in microseconds. */
  readonly now: number;
  /** Its supply is in range. Always true for a part that declares none. */
  readonly powered: boolean;
  control(id: string): number;
  /** Null while the pin floats. */
  level(pin: string): 0 | 1 | null;
  /** Above the board's ground and averaged over PWM. Null while the pin floats. */
  volts(pin: string): number | null;
  /** The share of the time that the pin is HIGH, by analogWrite or by fast switching. */
  duty(pin: string): number;
  /** In hertz, by tone() or by fast switching, also through a resistor or transistor. Else 0. */
  pitch(pin: string): number;
  /** The width in microseconds of the servo pulses that arrive, or 0. */
  pulse(pin: string): number;
  /** Through the element with this id, from `from` to `to`, averaged over PWM. */
  amps(id: string): number;
  /** How an LED element looks, from 0 to 1, averaged over PWM and multiplexing. For views. */
  brightness(id: string): number;
  /** The I/O pin (0 to 19) that is wired to this pin, directly or through one resistor. */
  boardPin(pin: string): number | null;
  /** The powered parts of the same kind whose `input` is wired to this part's `output`. */
  chained(output: string, input: string): Part<State>[];
  /** Has `onTimer` called with this tag, so many microseconds from now. */
  schedule(micros: number, tag: number): void;
  /** A library calls this after changing `state`, if the part's elements depend on it. */
  changed(): void;
}

/** How a part behaves. Elements are read again after each hook. */
export interface PartModel<State, View> {
  elements?: Element<Part<State>>[];
  supply?: Supply;
  /** The state at power-on. A part that loses its supply goes back to it. */
  initialState?(): State;
  /** The pins whose edges `onEdge` wants. A floating pin counts as LOW. */
  watches?: string[];
  /** Only while powered. */
  onEdge?(part: Part<State>, pin: string, level: 0 | 1): void;
  /** At power-on, and after any change of voltage, current, duty, pitch or pulse at its pins. */
  onChange?(part: Part<State>): void;
  onControl?(part: Part<State>, id: string, previous: number): void;
  onTimer?(part: Part<State>, tag: number): void;
  /** Plain data for the drawing, also while unpowered. It is copied, so it may share state. */
  view?(part: Part<State>): View;
  /** Harmless mistakes that only this part knows of. */
  hints?(part: Part<State>): (Message & { pins: string[] })[];
}

export interface PartDefinition<State = unknown, View extends object = object> {
  id: string;
  shape: PartShape;
  defaultProps?: PartProps;
  settings?: Setting[];
  controls?: Control[];
  model: PartModel<State, View>;
}

/** Checks a definition against its own state and view, and lets it join a list of any parts. */
export function definePart<State = undefined, View extends object = object>(
  definition: PartDefinition<State, View>,
): PartDefinition & PartDefinition<State, View> {
  return definition as PartDefinition & PartDefinition<State, View>;
}

/** The lowest and highest value of any kind of control. */
export function controlRange(control: Control): [min: number, max: number] {
  if ("min" in control) return [control.min, control.max];
  return [0, 1];
}

/** Where a control stands before anything works it. */
export function restingValue(control: Control, props: PartProps): number {
  const saved = control.saved ? props[control.id] : undefined;
  return typeof saved === "number" ? saved : control.initial;
}
