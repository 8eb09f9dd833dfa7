import type { Localised } from "@uno/content/language";
import type { Listing } from "@uno/content/tutorial/exercise";

export interface Riddle {
  /** The id of the board part to find. */
  part: string;
  text: Localised;
  /** What it looks like, on the photo and on the drawing. */
  clue: Localised;
}

/** The first exercise. It is done on the picture of the board, not on the workbench. */
export const BOARD_TOUR: Listing & { riddles: Riddle[] } = {
  id: "board",
  title: { en: "Meet the board", de: "Das Board" },
  goal: { en: "Find five things on it.", de: "Finde fünf Dinge darauf." },
  lesson: {
    en: "You know your way around. Now make an LED blink!",
    de: "Du kennst dich aus. Jetzt bringst du eine LED zum Blinken!",
  },
  riddles: [
    {
      part: "usb",
      text: { en: "Tap the USB socket.", de: "Tippe auf die USB-Buchse." },
      clue: { en: "It is the big silver box.", de: "Sie ist der große silberne Kasten." },
    },
    {
      part: "digital",
      text: { en: "Tap the digital pins.", de: "Tippe auf die digitalen Pins." },
      clue: {
        en: "They are the long row of holes at the top, numbered 0 to 13.",
        de: "Das ist die lange Lochreihe oben, mit den Nummern 0 bis 13.",
      },
    },
    {
      part: "power",
      text: { en: "Tap the power pins.", de: "Tippe auf die Strom-Pins." },
      clue: {
        en: "They are the row of eight holes on the other side.",
        de: "Das ist die Reihe mit acht Löchern auf der anderen Seite.",
      },
    },
    {
      part: "analog",
      text: { en: "Tap the analog pins.", de: "Tippe auf die analogen Pins." },
      clue: {
        en: "They are the shortest row, with six holes.",
        de: "Das ist die kürzeste Reihe, mit sechs Löchern.",
      },
    },
    {
      part: "microcontroller",
      text: { en: "Tap the microcontroller.", de: "Tippe auf den Mikrocontroller." },
      clue: {
        en: "It is the black chip close to the power pins.",
        de: "Er ist der schwarze Chip nah bei den Strom-Pins.",
      },
    },
  ],
};
