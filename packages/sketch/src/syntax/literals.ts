import { Mistake, mistake, unsupported } from "@uno/sketch/syntax/mistake";
import type { Token } from "@uno/sketch/syntax/token";
import type { Expression } from "@uno/sketch/syntax/tree";
import { addUtf8 } from "@uno/sketch/utf8";

const INTEGER = /^(0x[\da-f]+|0b[01]+|\d+)(u?)(l{0,2})(u?)$/i;
const FLOAT = /^((?:\d+\.\d*|\.\d+)(?:e[+-]?\d+)?|\d+e[+-]?\d+)[fl]?$/i;
const RADIX_BY_PREFIX: Partial<Record<string, 2 | 16>> = { "0x": 16, "0X": 16, "0b": 2, "0B": 2 };
const LONGEST_NUMBER = 100;
const LARGEST_INTEGER = BigInt("0xffffffffffffffff");

export function readNumber({ text, line, flaw }: Token): Expression {
  if (flaw) throw new Mistake(flaw);
  if (text.length > LONGEST_NUMBER) throw mistake(line, "hugeNumber");
  const integer = INTEGER.exec(text);
  if (!integer || (integer[2] && integer[4])) {
    const float = FLOAT.exec(text);
    if (float) {
      const hasSuffixF = /f$/i.test(text) || undefined;
      return { kind: "float", line, value: Number(float[1]), hasSuffixF };
    }
    if (/^0x[\da-f.]+p/i.test(text)) throw unsupported(line, text);
    if (/^\d[\d.oO]*$/.test(text) && /o/i.test(text))
      throw mistake(line, "letterForZero", { name: text, instead: text.replace(/o/gi, "0") });
    const [, number, unit] = /^([\d.]+)(ms|s|us|sec|min|hz|v|cm|mm|m|k)$/i.exec(text) ?? [];
    throw unit
      ? mistake(line, "numberWithUnit", { number, unit })
      : mistake(line, "badNumber", { text });
  }

  const digits = integer[1];
  const radix =
    digits[0] === "0" && digits.length > 1 ? (RADIX_BY_PREFIX[digits.slice(0, 2)] ?? 8) : 10;
  if (radix === 8 && /[89]/.test(digits)) {
    throw mistake(line, "leadingZero", { text, instead: digits.replace(/^0+/, "") });
  }
  const value = BigInt(radix === 8 ? `0o${digits}` : digits);
  if (value > LARGEST_INTEGER) throw mistake(line, "hugeNumber");
  const unsigned = integer[2] !== "" || integer[4] !== "";
  return { kind: "integer", line, value, radix, unsigned, longs: integer[3].length as 0 | 1 | 2 };
}

const ESCAPE = /\\(?:([0-7]{1,3})|x([\da-fA-F]+)|u([\da-fA-F]{4})|U([\da-fA-F]{8})|([\s\S]))/y;
const CONTROL_ESCAPES: Record<string, number> = {
  a: 7,
  b: 8,
  t: 9,
  n: 10,
  v: 11,
  f: 12,
  r: 13,
  e: 27,
};

/** Adds the bytes between the quotes of a string or character literal. */
export function readQuoted({ text }: Token, bytes: number[]): void {
  const isRaw = text[0] === "R";
  const opening = isRaw ? text.indexOf("(") + 1 : 1;
  const end = text.length - (isRaw ? opening - 1 : 1);

  for (let at = opening; at < end; ) {
    ESCAPE.lastIndex = at;
    const escaped = text[at] === "\\" && !isRaw ? ESCAPE.exec(text) : null;
    if (!escaped) {
      const point = text.codePointAt(at) ?? 0;
      addUtf8(point, bytes);
      at += point > 0xffff ? 2 : 1;
      continue;
    }
    const [whole, octal, hex, short, long, other] = escaped;
    if (octal) bytes.push(Number.parseInt(octal, 8) & 0xff);
    else if (hex) bytes.push(Number.parseInt(hex.slice(-2), 16));
    else if (short || long) addUtf8(Number.parseInt(short ?? long, 16), bytes);
    else if (other !== "\n") addUtf8(CONTROL_ESCAPES[other] ?? other.charCodeAt(0), bytes);
    at += whole.length;
  }
}
