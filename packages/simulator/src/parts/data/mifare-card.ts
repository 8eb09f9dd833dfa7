export const BLOCK_BYTES = 16;
const BLOCKS = 64;
const BLOCKS_PER_SECTOR = 4;
export const KEY_BYTES = 6;
const KEY_B_OFFSET = 10;
/** The "select acknowledge" byte by which a MIFARE Classic 1K names its type. */
export const CLASSIC_1K_SAK = 0x08;

/** Invented numbers: the white card and the blue key fob. */
export const CARD_UIDS = [
  [0xa3, 0x5c, 0x19, 0xe7],
  [0x4b, 0xd2, 0x86, 0x3f],
];

const FACTORY_KEY: number[] = new Array(KEY_BYTES).fill(0xff);
const FACTORY_TRAILER = [...FACTORY_KEY, 0xff, 0x07, 0x80, 0x69, ...FACTORY_KEY];

export interface MifareCard {
  uid: number[];
  /** Only the blocks that a sketch has written, by number. */
  written: Record<number, number[]>;
}

export const sectorOf = (block: number): number => Math.floor(block / BLOCKS_PER_SECTOR);

const trailerOf = (block: number): number => (sectorOf(block) + 1) * BLOCKS_PER_SECTOR - 1;

function storedBlock(card: MifareCard, block: number): number[] {
  if (card.written[block]) return card.written[block];
  if (block === trailerOf(block)) return FACTORY_TRAILER;
  const checksum = card.uid.reduce((sum, byte) => sum ^ byte);
  const start = block === 0 ? [...card.uid, checksum, CLASSIC_1K_SAK, 0x04] : [];
  return Array.from({ length: BLOCK_BYTES }, (_, index) => start[index] ?? 0);
}

export function keyFits(card: MifareCard, block: number, keyB: boolean, key: number[]): boolean {
  const stored = storedBlock(card, trailerOf(block)).slice(keyB ? KEY_B_OFFSET : 0);
  return block < BLOCKS && key.every((byte, index) => byte === stored[index]);
}

/** A card never gives away key A: it reads as zeros. */
export const readBlock = (card: MifareCard, block: number): number[] =>
  storedBlock(card, block).map((byte, index) =>
    block === trailerOf(block) && index < KEY_BYTES ? 0 : byte,
  );

/** Block 0 holds the UID, and the maker has locked it. */
export function writeBlock(card: MifareCard, block: number, bytes: number[]): boolean {
  if (block !== 0) card.written[block] = bytes;
  return block !== 0;
}
