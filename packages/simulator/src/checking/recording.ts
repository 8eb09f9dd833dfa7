import { IO_PINS } from "@uno/circuit/uno";
import { EventLog } from "@uno/simulator/board/event-log";
import { dotsOf, NO_PINS, NOT_DRIVEN, type Reading } from "@uno/simulator/checking/rules";
import type { LcdPicture } from "@uno/simulator/parts/displays/hd44780";
import type { MatrixView } from "@uno/simulator/parts/displays/matrix";
import type { RingView } from "@uno/simulator/parts/light/neopixel-ring";
import type { BuzzerView } from "@uno/simulator/parts/motion/buzzers";
import type { ServoView } from "@uno/simulator/parts/motion/servos";
import type { PartView } from "@uno/simulator/snapshot";

/** A value, and for how long it lasted. */
export interface Phase {
  value: string;
  ms: number;
}

export interface PrintedLine {
  text: string;
  atMs: number;
}

type Change = [millis: number, value: string];
type PartReading = Exclude<Reading, "pinLevel">;

const READERS: Record<PartReading, (view: never) => string> = {
  servoAngle: ({ angle }: ServoView) => String(angle),
  tonePitch: ({ pitch }: BuzzerView) => String(pitch),
  ringLights: ({ pixels }: RingView) => String(pixels.filter((pixel) => pixel > 0).length),
  lcdText: ({ lines }: LcdPicture) => lines.join("\n"),
  matrixDots: ({ rows }: MatrixView) => dotsOf(rows),
};

const FULL_DUTY = 255;

function levelOf(duty: number): string {
  if (duty === 0) return "LOW";
  return duty === FULL_DUTY ? "HIGH" : String(duty);
}

export const dutyOf = (level: string): number =>
  level === "HIGH" ? FULL_DUTY : Number(level) || 0;

/** Cuts the time into phases. One shorter than its `blipMs` counts towards the one before it. */
function phasesOf(
  changes: Change[],
  fromMs: number,
  toMs: number,
  blipMs: (value: string) => number,
): Phase[] {
  const phases: Phase[] = [];
  changes.forEach(([startMs, value], at) => {
    const ms = Math.min(toMs, changes[at + 1]?.[0] ?? toMs) - Math.max(fromMs, startMs);
    if (ms <= 0) return;
    const last = phases[phases.length - 1];
    if (last && (last.value === value || ms < blipMs(value))) last.ms += ms;
    else if (last && last.ms < blipMs(last.value)) Object.assign(last, { value, ms: last.ms + ms });
    else phases.push({ value, ms });
  });
  return phases;
}

/** What a headless run did: the pins exactly, and the parts and the monitor as they were sampled. */
export class Recording {
  readonly log = new EventLog();
  private readonly shown = new Map<string, Change[]>();
  private readonly printed: PrintedLine[] = [];
  private serialLength = 0;

  notePart(role: string, reading: PartReading, view: PartView | undefined, millis: number): void {
    if (!view) return;
    const value = READERS[reading](view as never);
    const changes = this.shown.get(role) ?? [];
    this.shown.set(role, changes);
    if (changes[changes.length - 1]?.[1] !== value) changes.push([millis, value]);
  }

  noteSerial(millis: number): void {
    const { serial } = this.log;
    if (serial.length === this.serialLength) return;
    this.printed.push({ text: serial.slice(this.serialLength), atMs: millis });
    this.serialLength = serial.length;
  }

  /** Empty for a part that is missing. */
  phases(
    reading: Reading,
    target: string,
    fromMs: number,
    toMs: number,
    blipMs: (value: string) => number,
  ): Phase[] {
    const changes =
      reading === "pinLevel" ? this.pinChanges(target.split(" ")) : this.shown.get(target);
    return phasesOf(changes ?? [], fromMs, toMs, blipMs);
  }

  /** The lines that arrived in this time. One that has not ended counts once nothing more comes. */
  lines(fromMs: number, toMs: number, quietMs: number): PrintedLine[] {
    const lines: PrintedLine[] = [];
    let open: PrintedLine = { text: "", atMs: 0 };
    for (const { text, atMs } of this.printed) {
      if (atMs <= fromMs || atMs > toMs) continue;
      const pieces = (open.text + text).split("\n");
      open = { text: pieces.pop() ?? "", atMs };
      lines.push(...pieces.map((piece) => ({ text: piece, atMs })));
    }
    if (lines.length === 0 || toMs - open.atMs >= quietMs) lines.push(open);
    return lines.map((line) => ({ ...line, text: line.text.trim() })).filter(({ text }) => text);
  }

  private pinChanges(pins: string[]): Change[] {
    const changesOf = (pin: string) => this.log.pins[IO_PINS.indexOf(pin)] ?? [];
    if (pins.length === 1) {
      return [
        [0, NOT_DRIVEN],
        ...changesOf(pins[0]).map(([at, duty]): Change => [at, levelOf(duty)]),
      ];
    }
    const high = new Set<string>();
    const changes = pins
      .flatMap((pin) => changesOf(pin).map(([at, duty]) => ({ pin, at, duty })))
      .sort((a, b) => a.at - b.at)
      .map(({ pin, at, duty }): Change => {
        if (duty > 0) high.add(pin);
        else high.delete(pin);
        return [at, pins.filter((it) => high.has(it)).join("+") || NO_PINS];
      });
    return [[0, NO_PINS], ...changes];
  }
}
