import type { Localised } from "@uno/content/language";

/** Words for what a part shows, where many parts show the same. */
export const onOrOff = (on: boolean): Localised =>
  on ? { en: "on", de: "an" } : { en: "off", de: "aus" };

export const pressedOrReleased = (pressed: boolean): Localised =>
  pressed ? { en: "pressed", de: "gedrückt" } : { en: "released", de: "losgelassen" };
