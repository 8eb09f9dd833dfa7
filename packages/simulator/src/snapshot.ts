import type { PinRef } from "@uno/circuit/model";
import type { Diagnostic, Message } from "@uno/sketch/diagnostic";

/** What a marker shows. */
export interface PinView {
  /** "pwm" covers any switching too fast to see. */
  level: "high" | "low" | "floating" | "pwm" | "analog";
  /** The share of the time spent HIGH, from 0 to 1. */
  share: number;
  volts: number | null;
  /** What analogRead gives, where the level is "analog" and an analog input is on the net. */
  analog?: number;
  /** It has just been at the other level, too briefly to see. */
  pulsed?: boolean;
  /** Only on the board's I/O pins. */
  mode?: "input" | "pullup" | "output";
  /** Why it has this level, such as the line that wrote it. */
  reason: Message;
}

/** What a part shows. Each part's definition names its own fields. */
export type PartView = object;

/** The board's own lights. L follows pin 13, from 0 to 1. */
export interface BoardView {
  on: boolean;
  l: number;
  tx: boolean;
  rx: boolean;
  /** The reset button is down. */
  reset: boolean;
}

/** A circuit that would damage a real part. Confirming it removes the wire or unplugs the part. */
export interface Fault extends Message {
  blame: { wireId: string } | { uid: string };
}

/** A harmless mistake. Nothing is removed. */
export interface Hint extends Message {
  pins: PinRef[];
}

export interface Variable {
  name: string;
  type: string;
  value: string;
  changed: boolean;
}

export type Status = "stopped" | "running" | "paused";

/**
 * Everything that a screen shows of a simulation at one moment. Whatever has not changed since the
 * last snapshot keeps its identity, so that a view can subscribe to its own slice.
 */
export interface Snapshot {
  status: Status;
  /** Whole milliseconds since the sketch started. */
  millis: number;
  /** The line that runs next. At full speed it is only known during a long wait. */
  currentLine: number | null;
  /** Every pin of the board and every connected pin of a part. A pin that is absent is floating. */
  pins: Record<PinRef, PinView>;
  /** By uid. The board's own lights are under its uid. */
  parts: Record<string, PartView>;
  /** For each line with a pin call, the board pins that it names or last used. */
  linePins: Record<number, PinRef[]>;
  serialLog: string[];
  /** How many lines came before the log's first. */
  serialStart: number;
  /** The log's last line has not ended yet. */
  serialOpen: boolean;
  /** What Serial.begin asked for. */
  baud: number | null;
  /** The variables in scope, while paused or in slow motion. */
  variables: Variable[];
  canStepBack: boolean;
  /** The loop guard or a run-time fault that paused the sketch. */
  halted: Diagnostic | null;
  /** A run-time fault has ended the sketch. After the loop guard, it can go on. */
  crashed: boolean;
  fault: Fault | null;
  hints: Hint[];
  /** The device cannot keep up with real time. */
  lagging: boolean;
}

/** A board that is off: every marker is grey, and no part shows anything. */
export const STOPPED: Snapshot = {
  status: "stopped",
  millis: 0,
  currentLine: null,
  pins: {},
  parts: {},
  linePins: {},
  serialLog: [],
  serialStart: 0,
  serialOpen: false,
  baud: null,
  variables: [],
  canStepBack: false,
  halted: null,
  crashed: false,
  fault: null,
  hints: [],
  lagging: false,
};
