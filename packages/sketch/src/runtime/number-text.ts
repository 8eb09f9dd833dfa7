// Numbers to text and back, as avr-libc and Print do it.

import { character } from "@uno/sketch/runtime/characters";

const { fround } = Math;

/** As `itoa` and its kin: only base 10 has a sign. */
export function integerText(value: number, base: number, bits: 16 | 32): string {
  if (base < 2 || base > 36) return "";
  return (base === 10 || value >= 0 ? value : value + 2 ** bits).toString(base);
}

/** As `Print` shows a whole number. Digits above 9 go on through the alphabet and past it. */
export function printedInteger(value: number, wantedBase: number): string {
  const base = wantedBase < 2 ? 10 : wantedBase;
  if (base === 10) return String(value);
  let text = "";
  for (let rest = value >>> 0; rest > 0 || text === ""; rest = Math.floor(rest / base)) {
    const digit = rest % base;
    text = character(digit < 10 ? 48 + digit : 55 + digit) + text;
  }
  return text;
}

const LARGEST_PRINTED = 4294967040;

/** As `Print` shows a float: digit by digit in 32-bit arithmetic, with all its rounding errors. */
export function printedFloat(value: number, digits: number): string {
  if (Number.isNaN(value)) return "nan";
  if (!Number.isFinite(value)) return "inf";
  if (Math.abs(value) > LARGEST_PRINTED) return "ovf";
  let rounding = 0.5;
  for (let i = 0; i < digits; i++) rounding = fround(rounding / 10);
  const rounded = fround(Math.abs(value) + rounding);
  let rest = fround(rounded - Math.trunc(rounded));
  let text = `${value < 0 ? "-" : ""}${rounded >>> 0}${digits > 0 ? "." : ""}`;
  for (let i = 0; i < digits; i++) {
    rest = fround(rest * 10);
    text += rest | 0;
    rest -= rest | 0;
  }
  return text;
}

const SIGNIFICANT_DIGITS = 8;

/** As `dtostrf`: eight digits at most, and zeros after them. A negative width pads on the right. */
export function fixedText(value: number, width: number, decimals: number): string {
  const sign = value < 0 || Object.is(value, -0) ? "-" : "";
  const special = Number.isNaN(value) ? "NAN" : "INF";
  const text = sign + (Number.isFinite(value) ? fixedDigits(Math.abs(value), decimals) : special);
  return width < 0 ? text.padEnd(-width) : text.padStart(width);
}

function fixedDigits(value: number, decimals: number): string {
  const [mantissa, power] = value.toExponential(SIGNIFICANT_DIGITS - 1).split("e");
  const wholeDigits = Number(power) + 1;
  if (wholeDigits + decimals <= SIGNIFICANT_DIGITS) return value.toFixed(decimals);
  const digits = "0".repeat(Math.max(1 - wholeDigits, 0)) + mantissa.replace(".", "");
  const point = Math.max(wholeDigits, 1);
  const all = digits.padEnd(point + decimals, "0");
  return all.slice(0, point) + (decimals > 0 ? `.${all.slice(point)}` : "");
}

export interface Parsed {
  value: number;
  /** How many characters it took. Zero where there is no number. */
  length: number;
}

/** As `strtol`, but not yet held to a range. Base 0 goes by the prefix. */
export function parseInteger(text: string, wantedBase: number): Parsed {
  const [lead, sign] = /^[ \t-\r]*([+-]?)/.exec(text) ?? ["", ""];
  let at = lead.length;
  const isHex = (wantedBase === 0 || wantedBase === 16) && /^0x[\da-f]/i.test(text.slice(at));
  const base = isHex ? 16 : wantedBase || (text[at] === "0" ? 8 : 10);
  if (isHex) at += 2;
  const first = at;
  let value = 0;
  for (; Number.parseInt(text[at] ?? "", 36) < base; at++) {
    value = value * base + Number.parseInt(text[at], 36);
  }
  return { value: sign === "-" ? -value : value, length: at > first ? at : 0 };
}

/** As `atol`, which wraps where `strtol` stops at the limit. */
export function wrappedInteger(text: string): number {
  const [, sign, digits] = /^[ \t-\r]*([+-]?)(\d*)/.exec(text) ?? ["", "", ""];
  let value = 0;
  for (const digit of digits) value = (value * 10 + Number(digit)) | 0;
  return sign === "-" ? -value : value;
}

const FLOAT = /^[ \t-\r]*([+-]?)(?:(inf(?:inity)?|nan)|(?=\.?\d)(\d*)\.?(\d*)(?:e([+-]?\d+))?)/i;
const MOST_BEFORE_ANOTHER_DIGIT = 429496728;

/** As `strtod`: the digits that fit into 32 bits, times powers of ten in float arithmetic. */
export function parseDecimal(text: string): Parsed {
  const match = FLOAT.exec(text);
  if (!match) return { value: 0, length: 0 };
  const [all, sign, word, whole = "", fraction = "", power = "0"] = match;
  let digits = 0;
  let exponent = Math.max(-3200, Math.min(Number(power), 3200)) - fraction.length;
  for (const digit of whole + fraction) {
    if (digits < MOST_BEFORE_ANOTHER_DIGIT) digits = digits * 10 + Number(digit);
    else exponent++;
  }
  let value = fround(digits);
  let left = Math.abs(exponent);
  for (let step = 32; step >= 1 && value !== 0; step /= 2) {
    const factor = fround(Number(`1e${Math.sign(exponent) * step}`));
    for (; left >= step; left -= step) value = fround(value * factor);
  }
  if (word) value = /^n/i.test(word) ? Number.NaN : Number.POSITIVE_INFINITY;
  return { value: sign === "-" ? -value : value, length: all.length };
}
