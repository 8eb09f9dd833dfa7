import type { Localised } from "@uno/content/language";
import type { RotorView } from "@uno/simulator/parts/motion/rotor";

export function showRotation({ rpm }: RotorView): Localised {
  if (rpm === 0) return { en: "still", de: "steht" };
  const [en, de] = rpm > 0 ? ["clockwise", "rechtsherum"] : ["anticlockwise", "linksherum"];
  return {
    en: `${Math.abs(rpm)} turns a minute ${en}`,
    de: `${Math.abs(rpm)} Umdrehungen pro Minute ${de}`,
  };
}
