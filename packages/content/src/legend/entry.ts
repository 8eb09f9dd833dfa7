import type { Localised } from "@uno/content/language";
import { type Area, PHOTO_SPOTS } from "@uno/content/legend/photo-spots";

export interface LegendEntry {
  id: string;
  name: Localised;
  /** In both languages. */
  keywords: string[];
  /** The picture that it opens with, where the build has the photo. */
  imageRef: "photo" | "drawing";
  /** The first of its spots on the photo. */
  rect: Area;
  /** A whole sketch. */
  example: Localised;
  text: Localised;
  /** The pins and parts to mark, on either picture. */
  spots: string[];
}

type Draft = Omit<LegendEntry, "rect" | "imageRef" | "keywords"> &
  Partial<Pick<LegendEntry, "imageRef">> & { keywords: string };

/** Keywords are given as one text, with commas between them. */
export const legendEntry = ({ keywords, imageRef = "photo", ...draft }: Draft): LegendEntry => ({
  ...draft,
  imageRef,
  keywords: keywords.split(", "),
  rect: PHOTO_SPOTS[draft.spots[0]],
});
