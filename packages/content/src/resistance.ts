import { defineStrings, type Language, withDecimalMark } from "@uno/content/language";

const DIGIT_BANDS = [
  "black",
  "brown",
  "red",
  "orange",
  "yellow",
  "green",
  "blue",
  "violet",
  "grey",
  "white",
] as const;

export type Band = (typeof DIGIT_BANDS)[number] | "gold" | "silver";

/** From a hundredth upwards. */
const MULTIPLIER_BANDS: Band[] = ["silver", "gold", ...DIGIT_BANDS];

/** A 5% resistor's colour code: two digits, the multiplier and gold. A plain link has one band. */
export function resistorBands(ohms: number): Band[] {
  if (!(ohms >= 0.1)) return ["black"];
  const [digits, exponent] = Math.min(ohms, 99e9).toExponential(1).split("e");
  return [
    DIGIT_BANDS[Number(digits[0])],
    DIGIT_BANDS[Number(digits[2])],
    MULTIPLIER_BANDS[Number(exponent) + 1],
    "gold",
  ];
}

/** "220 Ω", "4.7 kΩ" or "1 MΩ", to three digits, with a decimal comma in German. */
export function formatOhms(ohms: number, language: Language): string {
  const rounded = Number(ohms.toPrecision(3));
  const [scale, prefix] = rounded >= 1e6 ? [1e6, "M"] : rounded >= 1e3 ? [1e3, "k"] : [1, ""];
  const number = String(Number((rounded / scale).toPrecision(3)));
  return `${withDecimalMark(number, language)} ${prefix}Ω`;
}

const bandNames = defineStrings("bands", {
  en: {
    black: "black",
    brown: "brown",
    red: "red",
    orange: "orange",
    yellow: "yellow",
    green: "green",
    blue: "blue",
    violet: "violet",
    grey: "grey",
    white: "white",
    gold: "gold",
    silver: "silver",
  },
  de: {
    black: "schwarz",
    brown: "braun",
    red: "rot",
    orange: "orange",
    yellow: "gelb",
    green: "grün",
    blue: "blau",
    violet: "violett",
    grey: "grau",
    white: "weiß",
    gold: "gold",
    silver: "silber",
  },
});

/** "red, red, brown, gold". */
export const describeBands = (ohms: number, language: Language): string =>
  resistorBands(ohms)
    .map((band) => bandNames(language)(band))
    .join(", ");
