import { segmentText } from "@uno/content/components/segments";
import { COLOUR_NAMES, isLit, onOrOff } from "@uno/content/components/states";
import type { Language, Localised } from "@uno/content/language";
import { type LightsView, SEGMENTS } from "@uno/simulator/parts/light/led-groups";

/** Names the lights that are on: "red + yellow". */
export const litColours =
  (colours: string[]) =>
  ({ lights }: LightsView): Localised => {
    const lit = colours.filter((_, index) => isLit(lights[index]));
    const names = (language: Language) =>
      lit.map((colour) => COLOUR_NAMES[colour][language]).join(" + ");
    return lit.length > 0 ? { en: names("en"), de: names("de") } : onOrOff(false);
  };

export function digitsShown({ lights }: LightsView): Localised | string {
  const masks = new Array<number>(lights.length / SEGMENTS.length).fill(0);
  lights.forEach((brightness, index) => {
    if (isLit(brightness))
      masks[Math.floor(index / SEGMENTS.length)] |= 1 << (index % SEGMENTS.length);
  });
  return segmentText(masks) || onOrOff(false);
}

/** The view of digits that show these segments, A being the lowest bit. */
export const lightsOf = (masks: number[]): LightsView => ({
  lights: masks.flatMap((mask) => SEGMENTS.map((_, segment) => (mask >> segment) & 1)),
});
