import { decodeUtf8 } from "@uno/simulator/serial/utf8";

export const MAX_LINES = 500;
export const MAX_LINE_LENGTH = 200;
const PENDING_BYTES = 2048;

/** The monitor's text. It is never changed in place, so a checkpoint can share it. */
export interface Log {
  lines: string[];
  /** The last line has not ended yet. */
  open: boolean;
  /** How many lines came before the first. */
  dropped: number;
}

export interface MonitorState {
  log: Log;
  pending: Uint8Array;
}

function append({ lines: before, open, dropped }: Log, text: string): Log {
  const lines = before.slice();
  const pieces = ((open ? lines.pop() : "") + text.replace(/\r/g, "")).split("\n");
  const endsOpen = pieces[pieces.length - 1] !== "";
  if (!endsOpen) pieces.pop();
  for (let piece of pieces) {
    while (piece.length > MAX_LINE_LENGTH) {
      const splitsPair = (piece.charCodeAt(MAX_LINE_LENGTH) & 0xfc00) === 0xdc00;
      const end = splitsPair ? MAX_LINE_LENGTH - 1 : MAX_LINE_LENGTH;
      lines.push(piece.slice(0, end));
      piece = piece.slice(end);
    }
    lines.push(piece);
  }
  const excess = Math.max(0, lines.length - MAX_LINES);
  return { lines: lines.slice(excess), open: endsOpen, dropped: dropped + excess };
}

/** The computer's end of the serial cable. Bytes become lines only when somebody looks. */
export class Monitor {
  private log: Log = { lines: [], open: false, dropped: 0 };
  private readonly pending = new Uint8Array(PENDING_BYTES);
  private length = 0;

  /** `onText` hears all text, with its line endings, as it is decoded. */
  constructor(private readonly onText?: (text: string) => void) {}

  receive(byte: number): void {
    if (this.length === PENDING_BYTES) this.read(PENDING_BYTES / 4);
    this.pending[this.length++] = byte;
  }

  /** The log without the last bytes that are still `underWay`. */
  read(underWay: number): Log {
    if (this.length <= underWay) return this.log;
    const { text, used } = decodeUtf8(this.pending, this.length - underWay);
    if (used === 0) return this.log;
    this.pending.copyWithin(0, used, this.length);
    this.length -= used;
    this.log = append(this.log, text);
    this.onText?.(text);
    return this.log;
  }

  clear(): void {
    const { lines, dropped } = this.read(0);
    this.log = { lines: [], open: false, dropped: dropped + lines.length };
  }

  save(): MonitorState {
    return { log: this.log, pending: this.pending.slice(0, this.length) };
  }

  restore({ log, pending }: MonitorState): void {
    this.log = log;
    this.pending.set(pending);
    this.length = pending.length;
  }
}
