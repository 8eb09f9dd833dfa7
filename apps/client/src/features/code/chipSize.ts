import type { ChipSize } from "@/features/markers/components/LevelChip";

/** In pixels, with the gap before each chip. A compact chip is wider where it shows a number. */
export const CHIP_WIDTH = { worded: 118, number: 88, compact: 48, bare: 20 };

/** The largest chips that fit the room after a line's code, or null if none does. */
export function chipSizeFor(code: string, count: number, room: number): ChipSize | null {
  const each = room / count;
  const showsNumber = /\b(analogRead|analogWrite|tone)\b/.test(code);
  if (each >= CHIP_WIDTH.worded) return "worded";
  if (each >= (showsNumber ? CHIP_WIDTH.number : CHIP_WIDTH.compact)) return "compact";
  return each >= CHIP_WIDTH.bare ? "bare" : null;
}
