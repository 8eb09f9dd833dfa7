import type { Localised } from "@uno/content/language";

/** Words for what a part shows, where many parts show the same. */
export const onOrOff = (on: boolean): Localised =>
  on ? { en: "on", de: "an" } : { en: "off", de: "aus" };

export const pressedOrReleased = (pressed: boolean): Localised =>
  pressed ? { en: "pressed", de: "gedrückt" } : { en: "released", de: "losgelassen" };

/** The least brightness that counts as lit. The faint glow through a pull-up stays below it. */
const LIT = 0.02;

export const isLit = (brightness: number): boolean => brightness >= LIT;

export const conductingOrNot = ({ conducting }: { conducting: boolean }): Localised =>
  conducting ? { en: "conducting", de: "leitet" } : { en: "not conducting", de: "leitet nicht" };

export const COLOUR_NAMES: Record<string, Localised> = {
  red: { en: "red", de: "rot" },
  yellow: { en: "yellow", de: "gelb" },
  green: { en: "green", de: "grün" },
  blue: { en: "blue", de: "blau" },
  white: { en: "white", de: "weiß" },
};
