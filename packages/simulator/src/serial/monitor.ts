import { SEND_CAPACITY } from "@uno/simulator/serial/uart";
import { decodeUtf8 } from "@uno/sketch/utf8";

export const MAX_LINES = 500;
export const MAX_LINE_LENGTH = 200;
const PENDING_BYTES = 8192;
const UNREAD_CHARACTERS = 65_536;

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
  pending: string;
  unread: string;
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
  /** Bytes, one in each character. */
  private pending = "";
  /** Text that has arrived, but is not in the log yet. */
  private unread = "";

  /** `onText` hears all text, with its line endings, as it is decoded. */
  constructor(private readonly onText?: (text: string) => void) {}

  receive(bytes: string): void {
    if (this.pending.length >= PENDING_BYTES) this.deliver(SEND_CAPACITY);
    this.pending += bytes;
  }

  /** Decodes all but the last bytes, which are still `underWay`. */
  deliver(underWay: number): void {
    const { pending } = this;
    if (pending.length <= underWay) return;
    const { text, used } = decodeUtf8(pending.slice(0, pending.length - underWay));
    this.pending = pending.slice(used);
    this.unread += text;
    this.onText?.(text);
    if (this.unread.length >= UNREAD_CHARACTERS) this.makeLines();
  }

  /** The log without the last bytes that are still `underWay`. */
  read(underWay: number): Log {
    this.deliver(underWay);
    if (this.unread !== "") this.makeLines();
    return this.log;
  }

  clear(): void {
    const { lines, dropped } = this.read(0);
    this.log = { lines: [], open: false, dropped: dropped + lines.length };
  }

  save(): MonitorState {
    return { log: this.log, pending: this.pending, unread: this.unread };
  }

  restore({ log, pending, unread }: MonitorState): void {
    this.log = log;
    this.pending = pending;
    this.unread = unread;
  }

  private makeLines(): void {
    this.log = append(this.log, this.unread);
    this.unread = "";
  }
}
