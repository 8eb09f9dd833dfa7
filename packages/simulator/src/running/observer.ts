import { BOARD_UID, pinRef } from "@uno/circuit/model";
import { type LinePinCalls, microsOf } from "@uno/simulator/board/board";
import type { ChipState } from "@uno/simulator/board/chip-state";
import type { Views } from "@uno/simulator/electronics/electronics";
import { copyData, sameData } from "@uno/simulator/electronics/plain-data";
import { linePinsOf } from "@uno/simulator/running/check-sketch";
import type { Executor } from "@uno/simulator/running/executor";
import { bytesUnderWay } from "@uno/simulator/serial/uart";
import {
  type BoardView,
  type PinView,
  type Snapshot,
  STOPPED,
  type Variable,
} from "@uno/simulator/snapshot";
import { CYCLES_PER_MILLISECOND } from "@uno/sketch/machine/native";

const L_PIN = pinRef(BOARD_UID, "D13");
/** TX and RX stay lit for a moment after a byte, so that a single one is seen. */
const GLOW_CYCLES = 50 * CYCLES_PER_MILLISECOND;
/** At full speed, a line is only pointed out when the sketch waits there this long. */
const VISIBLE_WAIT_CYCLES = 60 * CYCLES_PER_MILLISECOND;

type Values = ReturnType<Executor["machine"]["variables"]>;

interface Situation extends Pick<Snapshot, "status" | "canStepBack" | "lagging"> {
  /** The learner follows single statements, so pins show this very instant. */
  isStepping: boolean;
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** `next`, with all that equals its counterpart in `previous`, down to `depth`, taken from there. */
function share<T>(previous: T, next: T, depth: number): T {
  if (previous === next || depth === 0 || !isRecord(previous) || !isRecord(next)) return next;
  const shared: Record<string, unknown> = next;
  const keys = Object.keys(next);
  let isSame = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    shared[key] = share(previous[key], shared[key], depth - 1);
    isSame &&= shared[key] === previous[key];
  }
  return isSame ? previous : next;
}

function haveSameFields(a: Snapshot, b: Snapshot): boolean {
  let key: keyof Snapshot;
  for (key in b) if (a[key] !== b[key]) return false;
  return true;
}

/** Takes snapshots of a board, each sharing with the last whatever has not changed. */
export class Observer {
  private last = STOPPED;
  private earlierValues: Values | null = null;
  private longWaitAt = -1;
  /** What the last `linePins` were made from. */
  private pinCalls: LinePinCalls | null = null;
  private usedPins: ChipState["usedPins"] = {};

  constructor(private readonly executor: Executor) {}

  /** From now on, a variable counts as changed if it differs from what it holds at this moment. */
  markVariables(): void {
    this.earlierValues = this.executor.machine.variables();
  }

  forgetVariables(): void {
    this.earlierValues = null;
  }

  views(isStepping: boolean): Views {
    const { machine, board } = this.executor;
    return board.electronics.views(microsOf(machine), isStepping);
  }

  snapshot({ status, canStepBack, lagging, isStepping }: Situation): Snapshot {
    const { last } = this;
    const { machine, board, isHeld } = this.executor;
    const { chip, electronics } = board;
    const isReadable = status === "paused" || isStepping;
    const views = this.views(isStepping);
    const log = board.monitor.read(isReadable ? 0 : bytesUnderWay(chip.serial, machine.cycles));
    const lights = share(last.parts[BOARD_UID], this.lights(views.pins[L_PIN]), 1);
    const hasLine = !isHeld && (isReadable || this.isInLongWait());
    const next: Snapshot = {
      status,
      millis: isHeld ? 0 : Math.floor((machine.cycles - chip.resetAt) / CYCLES_PER_MILLISECOND),
      currentLine: hasLine ? (machine.halt?.line ?? machine.line) || null : null,
      pins: views.pins,
      parts: share(last.parts, { ...views.parts, [BOARD_UID]: lights }, 1),
      linePins: this.linePins(),
      serialLog: log.lines,
      serialStart: log.dropped,
      serialOpen: log.open,
      baud: chip.serial.baud,
      variables: share(last.variables, isReadable ? this.variables() : [], 2),
      canStepBack,
      halted: machine.halt,
      crashed: machine.halt !== null && this.executor.lastStop === "fault",
      fault: electronics.fault,
      hints: share(last.hints, [...electronics.hints(chip.serial.baud !== null), ...chip.hints], 1),
      lagging,
    };
    if (!haveSameFields(last, next)) this.last = next;
    return this.last;
  }

  private linePins(): Snapshot["linePins"] {
    const { pinCalls, chip } = this.executor.board;
    if (pinCalls === this.pinCalls && sameData(chip.usedPins, this.usedPins))
      return this.last.linePins;
    this.pinCalls = pinCalls;
    this.usedPins = copyData(chip.usedPins);
    return share(this.last.linePins, linePinsOf(pinCalls, chip.usedPins), 2);
  }

  private isInLongWait(): boolean {
    const { isWaiting, cycles, statements } = this.executor.machine;
    const { quietUntil } = this.executor;
    if (isWaiting && quietUntil - cycles >= VISIBLE_WAIT_CYCLES) this.longWaitAt = statements;
    return isWaiting && this.longWaitAt === statements;
  }

  private lights(pin13: PinView | undefined): BoardView {
    const { machine, board, resetPressed } = this.executor;
    const { sentAt, receivedAt } = board.chip.serial;
    return {
      on: true,
      l: !pin13 || pin13.level === "floating" ? 0 : pin13.share,
      tx: machine.cycles < sentAt + GLOW_CYCLES,
      rx: machine.cycles < receivedAt + GLOW_CYCLES,
      reset: resetPressed,
    };
  }

  private variables(): Variable[] {
    return this.executor.machine.variables().map(({ name, type, value, isGlobal }) => {
      const earlier = this.earlierValues?.find(
        (it) => it.name === name && it.isGlobal === isGlobal,
      );
      return {
        name,
        type,
        value,
        changed: this.earlierValues !== null && earlier?.value !== value,
      };
    });
  }
}
