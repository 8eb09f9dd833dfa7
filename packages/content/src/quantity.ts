import { defineStrings } from "@uno/content/language";

export type Unit = "Ω" | "V" | "A";
export type QuantityProblem =
  "empty" | "notANumber" | "ambiguous" | "notPositive" | "wrongUnit" | "outOfRange";
export type Quantity = { value: number } | { problem: QuantityProblem };

const SMALLEST = 1e-9;
const LARGEST = 1e9;

const UNIT_WORDS: Record<Unit, RegExp> = {
  Ω: /(ω|ohms?|r)$/,
  V: /(v|volts?)$/,
  A: /(a|amps?|amp[eè]res?)$/,
};

const SMALL_PREFIXES = { m: -3, milli: -3, u: -6, μ: -6, micro: -6, mikro: -6 };

/** Powers of ten. Letter case cannot matter: nobody here means milliohms or megaamps. */
const PREFIXES: Record<Unit, Map<string, number>> = {
  Ω: new Map(Object.entries({ k: 3, kil: 3, kilo: 3, m: 6, meg: 6, mega: 6 })),
  V: new Map(Object.entries({ ...SMALL_PREFIXES, k: 3, kilo: 3 })),
  A: new Map(Object.entries(SMALL_PREFIXES)),
};

/** The digits with one decimal point at most, or why they cannot be read. */
function plainDigits(text: string): string | { problem: QuantityProblem } {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return { problem: "ambiguous" };
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return text.replace(",", ".");
  const [, whole, separator, fraction = ""] =
    /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)([.,]\d+)?$/.exec(text) ?? [];
  if (!whole || fraction[0] === separator) return { problem: "notANumber" };
  return whole.replace(/\D/g, "") + fraction.replace(",", ".");
}

/**
 * Reads a number as people type it: "2,2", "4k7", "20 mA", "3V3". The value is in ohms, volts or
 * amperes. A number without a unit is multiplied by ten to the `barePower`: -3 for a field in mA.
 */
export function readQuantity(typed: string, unit: Unit, barePower = 0): Quantity {
  const text = typed
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, "")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/ ?([.,]) ?/g, "$1")
    .trim();
  if (text === "") return { problem: "empty" };
  const [, sign, number, letters = "", decimals, tail = ""] =
    /^([-+−–]?) ?([\d.,'’ ]*[\d.,]) ?(?:([^\d.,'’ ]+) ?(\d+)? ?([^\d.,'’ ]+)?)?$/.exec(text) ?? [];
  if (!number || (decimals && !/^\d+$/.test(number))) return { problem: "notANumber" };

  const suffix = letters + tail;
  const prefix = suffix.replace(UNIT_WORDS[unit], "");
  const power = suffix === "" ? barePower : prefix === "" ? 0 : PREFIXES[unit].get(prefix);
  if (power === undefined) {
    const otherUnit = Object.values(UNIT_WORDS).some((words) => words.test(suffix));
    return { problem: otherUnit && prefix === suffix ? "wrongUnit" : "notANumber" };
  }
  const digits = decimals ? `${number}.${decimals}` : plainDigits(number);
  if (typeof digits !== "string") return digits;
  const value = Number(`${digits}e${power}`);
  if (value === 0 || (sign && sign !== "+")) return { problem: "notPositive" };
  return value >= SMALLEST && value <= LARGEST ? { value } : { problem: "outOfRange" };
}

/** Words for each QuantityProblem. "wrongUnit" takes the field's `unit`. */
export const quantityStrings = defineStrings("quantity", {
  en: {
    empty: "Type a number here.",
    notANumber: "That is not a number. Write it like 220, 2.2 or 4k7.",
    ambiguous: "This could mean thousands or a decimal. Write it like 1000 or like 1.0.",
    notPositive: "The number must be greater than 0.",
    wrongUnit: "That is the wrong unit. This field takes {{unit}}.",
    outOfRange: "No real part has a number that large or small.",
  },
  de: {
    empty: "Trage hier eine Zahl ein.",
    notANumber: "Das ist keine Zahl. Schreibe sie wie 220, 2,2 oder 4k7.",
    ambiguous: "Das können Tausender oder eine Kommazahl sein. Schreibe es wie 1000 oder wie 1,0.",
    notPositive: "Die Zahl muss größer als 0 sein.",
    wrongUnit: "Das ist die falsche Einheit. Hier gehört {{unit}} hin.",
    outOfRange: "So große oder kleine Zahlen hat kein echtes Bauteil.",
  },
});
