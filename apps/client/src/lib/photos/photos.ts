import board from "@photos/board";
import breadboard from "@photos/breadboard";

export interface Photo {
  /** Null in a build without the photo pack: show our drawing instead, and call it a drawing. */
  source: number | null;
  aspectRatio: number;
  /** Must be shown wherever the photo is. */
  credit: string;
}

export const PHOTOS = {
  board: { source: board, aspectRatio: 1, credit: "SparkFun Electronics, CC BY 2.0" },
  breadboard: { source: breadboard, aspectRatio: 640 / 427, credit: "oomlout, CC BY-SA 2.0" },
} satisfies Record<string, Photo>;
