import type { Call } from "@uno/simulator/board/board";
import type { Brush } from "@uno/simulator/libraries/gfx/shapes";
import { libraryState } from "@uno/simulator/libraries/library";

const [BLACK, WHITE, INVERSE] = [0, 1, 2];
const BLOCK_CYCLES = 110;
const BYTE_CYCLES = 14;

/** What an Adafruit_GFX object remembers. Its pixels are in the sketch's own memory. */
export interface Canvas {
  /** The address of the pixels, or 0 before begin(). */
  buffer: number;
  /** Before rotation. */
  width: number;
  height: number;
  rotation: number;
  cursorX: number;
  cursorY: number;
  scaleX: number;
  scaleY: number;
  /** Where the two are equal, the background is left as it is. */
  ink: number;
  paper: number;
  wraps: boolean;
  cp437: boolean;
  /** What has been printed since the picture was last cleared. */
  text: string;
}

const freshCanvas = (): Canvas => ({
  buffer: 0,
  width: 0,
  height: 0,
  rotation: 0,
  cursorX: 0,
  cursorY: 0,
  scaleX: 1,
  scaleY: 1,
  ink: 0xffff,
  paper: 0xffff,
  wraps: true,
  cp437: false,
  text: "",
});

// One screen's pixels take half of the Uno's memory, so a sketch has a single canvas.
export const canvasOf = (call: Call): Canvas => libraryState(call, "Adafruit_GFX", freshCanvas);

export const visibleWidth = ({ rotation, width, height }: Canvas): number =>
  rotation & 1 ? height : width;
export const visibleHeight = ({ rotation, width, height }: Canvas): number =>
  rotation & 1 ? width : height;

type Block = [x: number, y: number, width: number, height: number];

function unrotated(
  { rotation, width, height }: Canvas,
  x: number,
  y: number,
  w: number,
  h: number,
): Block {
  if (rotation === 0) return [x, y, w, h];
  if (rotation === 1) return [width - y - h, x, h, w];
  return rotation === 2 ? [width - x - w, height - y - h, w, h] : [y, height - x - w, h, w];
}

/** Calls `visit` with the address of each byte that a block touches, and the bits that it covers. */
export function eachByte(
  canvas: Canvas,
  block: Block,
  visit: (address: number, mask: number) => void,
): void {
  if (canvas.buffer === 0) return;
  const [x, y, width, height] = unrotated(canvas, ...block);
  const right = Math.min(canvas.width, x + width);
  const bottom = Math.min(canvas.height, y + height);
  for (let top = Math.max(0, y); top < bottom; top = (top | 7) + 1) {
    const mask = (((1 << Math.min(8, bottom - top)) - 1) << (top & 7)) & 0xff;
    const row = canvas.buffer + (top >> 3) * canvas.width;
    for (let column = Math.max(0, x); column < right; column++) visit(row + column, mask);
  }
}

/** As in the real library, a colour other than the three draws nothing. */
export function brushOf(call: Call, colour: number): Brush {
  const canvas = canvasOf(call);
  const { memory } = call;
  const paint = (address: number, mask: number): void => {
    const byte = memory.readByte(address);
    if (colour === WHITE) memory.writeByte(address, byte | mask);
    else if (colour === BLACK) memory.writeByte(address, byte & ~mask);
    else if (colour === INVERSE) memory.writeByte(address, byte ^ mask);
    call.cycles += BYTE_CYCLES;
  };
  return (...block) => {
    call.cycles += BLOCK_CYCLES;
    eachByte(canvas, block, paint);
  };
}
