import { IO_PINS } from "@uno/circuit/uno";
import type { Hint } from "@uno/simulator/snapshot";

export const PIN_COUNT = IO_PINS.length;
export const NEVER = Number.POSITIVE_INFINITY;
export const NO_PIN = -1;

/** After a reset the C runtime clears the variables, then makes the objects, then starts the timer. */
export const OBJECTS_START = 1100;
const TIMER_START = 1210;

export interface SerialState {
  /** Null before Serial.begin. */
  baud: number | null;
  /** Cycles from one byte to the next, coming in and going out. */
  frame: number;
  sendFrame: number;
  /** When the last byte written will have left. */
  sentAt: number;
  /** Bytes that the sketch can read. */
  received: number[];
  /** Bytes from the monitor. The one at `nextIncoming` arrives at `arrivesAt`. */
  incoming: number[];
  nextIncoming: number;
  arrivesAt: number;
  /** When the last incoming byte arrives. */
  receivedAt: number;
}

/** The microcontroller apart from its memory, as plain data. A reset starts it afresh. */
export interface ChipState {
  /** All times are cycles since the board was powered. */
  resetAt: number;
  /** When the timer behind millis() would have started, had it never missed a tick. */
  timerStart: number;
  /** When noInterrupts() stopped the counting of ticks. */
  timerHeldAt: number;
  /** One bit a pin, like the chip's direction and port registers. */
  outputs: number;
  port: number;
  /** Each pin's PWM, tone or servo signal, or 0. */
  waves: number[];
  /** The signal that the electronics last got for each pin, and the line that asked for it. */
  signals: number[];
  lines: number[];
  /** The pins whose timer a library has taken, one bit a pin. */
  pwmLost: number;
  tonePin: number;
  toneEndsAt: number;
  analogReference: number;
  hasConverted: boolean;
  /** For the two external interrupts. A handler of 0 is none. */
  handlers: number[];
  triggers: number[];
  /** How their pins stood at the last look, and when they need another. */
  waveLevels: number[];
  watchAt: number;
  /** The step of pulseIn that is under way: when it began, and how many loops are left. */
  pulse: { since: number; loops: number };
  serial: SerialState;
  /** For each line whose pin is only known when running, the pins last used. */
  usedPins: Record<number, number[]>;
  hints: Hint[];
  libraries: Record<string, unknown>;
}

export const freshChip = (now: number): ChipState => ({
  resetAt: now,
  timerStart: now + TIMER_START,
  timerHeldAt: NEVER,
  outputs: 0,
  port: 0,
  waves: new Array(PIN_COUNT).fill(0),
  signals: new Array(PIN_COUNT).fill(0),
  lines: new Array(PIN_COUNT).fill(0),
  pwmLost: 0,
  tonePin: NO_PIN,
  toneEndsAt: NEVER,
  analogReference: 1,
  hasConverted: false,
  handlers: [0, 0],
  triggers: [0, 0],
  waveLevels: [0, 0],
  watchAt: NEVER,
  pulse: { since: 0, loops: 0 },
  serial: {
    baud: null,
    frame: 1,
    sendFrame: 1,
    sentAt: -NEVER,
    received: [],
    incoming: [],
    nextIncoming: 0,
    arrivesAt: NEVER,
    receivedAt: -NEVER,
  },
  usedPins: {},
  hints: [],
  libraries: {},
});
