import { NEVER, type SerialState } from "@uno/simulator/board/chip-state";

const CLOCK_HERTZ = 16_000_000;
const BITS_PER_FRAME = 10;
/** One byte is on the wire while the others wait. */
export const SEND_CAPACITY = 64;
const RECEIVE_CAPACITY = 63;

/** The chip divides its clock by a whole number, so most rates are a little off. */
export function frameCycles(baud: number): number {
  const divide = (by: number) => Math.floor((Math.floor(CLOCK_HERTZ / by / baud) - 1) / 2);
  const isDoubled = baud !== 57_600 && divide(4) <= 4095;
  const setting = Math.max(0, isDoubled ? divide(4) : divide(8)) & 0xfff;
  return (setting + 1) * (isDoubled ? 8 : 16) * BITS_PER_FRAME;
}

/** How many of the bytes written have not yet left the board. */
export function bytesUnderWay({ sentAt, sendFrame }: SerialState, now: number): number {
  return sentAt > now ? Math.ceil((sentAt - now) / sendFrame) : 0;
}

/** Takes in the bytes that have arrived by now. What does not fit is lost, as on the board. */
export function receiveUntil(serial: SerialState, now: number): void {
  while (serial.arrivesAt <= now) {
    const byte = serial.incoming[serial.nextIncoming++];
    if (serial.received.length < RECEIVE_CAPACITY) serial.received.push(byte);
    serial.arrivesAt += serial.frame;
    if (serial.nextIncoming === serial.incoming.length) dropIncoming(serial);
  }
}

export function dropIncoming(serial: SerialState): void {
  serial.incoming = [];
  serial.nextIncoming = 0;
  serial.arrivesAt = NEVER;
}

/** Bytes from the monitor follow each other at the baud rate, unless they are to come `atOnce`. */
export function sendToBoard(serial: SerialState, bytes: number[], now: number, atOnce: boolean) {
  if (serial.baud === null || bytes.length === 0) return;
  receiveUntil(serial, now);
  if (serial.arrivesAt === NEVER) serial.arrivesAt = now + serial.frame;
  serial.incoming = serial.incoming.slice(serial.nextIncoming).concat(bytes);
  serial.nextIncoming = 0;
  if (atOnce) {
    const early = Math.min(serial.incoming.length, RECEIVE_CAPACITY - serial.received.length);
    serial.arrivesAt = now - (early - 1) * serial.frame;
  }
  serial.receivedAt = serial.arrivesAt + (serial.incoming.length - 1) * serial.frame;
}
