import type { Rect } from "@uno/circuit/shape";

export interface RemoteKey {
  id: string;
  /** As printed on the key. */
  label: string;
  command: number;
  area: Rect;
}

const KEY_SIZE = 24;

// The 21-key remote of most starter kits, row by row.
const KEYS: [id: string, label: string, command: number][] = [
  ["power", "ON", 0x45],
  ["louder", "V+", 0x46],
  ["stop", "FN", 0x47],
  ["back", "◀◀", 0x44],
  ["play", "▶", 0x40],
  ["next", "▶▶", 0x43],
  ["down", "↓", 0x07],
  ["quieter", "V−", 0x15],
  ["up", "↑", 0x09],
  ["key0", "0", 0x16],
  ["eq", "EQ", 0x19],
  ["repeat", "ST", 0x0d],
  ["key1", "1", 0x0c],
  ["key2", "2", 0x18],
  ["key3", "3", 0x5e],
  ["key4", "4", 0x08],
  ["key5", "5", 0x1c],
  ["key6", "6", 0x5a],
  ["key7", "7", 0x42],
  ["key8", "8", 0x52],
  ["key9", "9", 0x4a],
];

export const REMOTE_KEYS: RemoteKey[] = KEYS.map(([id, label, command], index) => ({
  id,
  label,
  command,
  area: {
    x: 74 + (index % 3) * KEY_SIZE,
    y: 8 + Math.floor(index / 3) * KEY_SIZE,
    width: KEY_SIZE,
    height: KEY_SIZE,
  },
}));

export const REPEAT_MICROS = 108_000;
const UNIT_MICROS = 562.5;

/** The 32 bits of an NEC frame, first bit lowest: address 0 and the command, each also inverted. */
export const necBits = (command: number): number =>
  (0xff00 | (command << 16) | (~command << 24)) >>> 0;

/** The lengths of a frame's flashes and of the gaps between them. */
export function necTimings(command: number, repeat: boolean): number[] {
  const units = repeat ? [16, 4] : [16, 8];
  for (let bit = 0; bit < (repeat ? 0 : 32); bit++)
    units.push(1, (necBits(command) >>> bit) & 1 ? 3 : 1);
  return [...units, 1].map((count) => count * UNIT_MICROS);
}
