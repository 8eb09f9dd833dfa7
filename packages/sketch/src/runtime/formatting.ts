import { CYCLES_PER_DIGIT, putAtMost, textAt } from "@uno/sketch/runtime/c-strings";
import { character } from "@uno/sketch/runtime/characters";
import type { RuntimeCall, RuntimeModule, RuntimeNative } from "@uno/sketch/runtime/module";
import { parseInteger } from "@uno/sketch/runtime/number-text";
import { wrap } from "@uno/sketch/semantics/arithmetic";
import { INT, LONG } from "@uno/sketch/semantics/types";

const CONVERSION = /%([-+ #0]*)(\d*)(?:\.(\d*))?(h*l?)(.?)/gs;
const BASES: Record<string, number> = { d: 10, i: 10, u: 10, o: 8, x: 16, X: 16, p: 16 };
const CYCLES_PER_OUTPUT = 80;

function integerField(
  value: number,
  letter: string,
  flags: string,
  width: number,
  precision?: string,
): string {
  const digits = Math.abs(value)
    .toString(BASES[letter])
    .padStart(Number(precision ?? 0), "0");
  const isSigned = letter === "d" || letter === "i";
  const plus = flags.includes("+") ? "+" : flags.includes(" ") ? " " : "";
  const isMarked = (flags.includes("#") || letter === "p") && value !== 0;
  const base = !isMarked || letter === "u" ? "" : letter === "o" ? "0" : "0x";
  const prefix = isSigned ? (value < 0 ? "-" : plus) : base;
  const isZeroPadded = flags.includes("0") && !flags.includes("-") && precision === undefined;
  const text = prefix + digits.padStart(isZeroPadded ? width - prefix.length : 0, "0");
  return letter === "X" ? text.toUpperCase() : text;
}

/** avr-libc's usual `vfprintf`: a float is a question mark, and it gives up at what it does not know. */
function format(call: RuntimeCall, pattern: string, argumentsAt: number): string {
  let next = argumentsAt;
  const take = (size: 2 | 4): number => {
    next += size;
    return call.memory.readInteger(next - size, size);
  };
  let text = "";
  let done = 0;
  for (const match of pattern.matchAll(CONVERSION)) {
    const [all, flags, digits, precision, length, letter] = match;
    const width = Number(digits) & 0xff;
    text += pattern.slice(done, match.index);
    done = match.index + all.length;
    let field: string;
    if (letter in BASES) {
      const type = length.endsWith("l") ? LONG : INT;
      const bits = take(type === LONG ? 4 : 2);
      const value = letter === "d" || letter === "i" ? wrap(bits, type) : bits;
      field = integerField(value, letter, flags, width, precision?.slice(0, 2));
      call.cycles += 140 * field.length + CYCLES_PER_DIGIT[16];
    } else if (letter === "s" || letter === "S") {
      field = textAt(
        call,
        take(2),
        letter === "S",
        precision === undefined ? undefined : Number(precision),
      );
    } else if (letter === "c") {
      field = character(take(2));
    } else if (/[efg]/i.test(letter)) {
      next += 4;
      field = "?";
    } else if (all === "%%") {
      field = "%";
    } else {
      return text;
    }
    text += flags.includes("-") ? field.padEnd(width) : field.padStart(width);
  }
  return text + pattern.slice(done);
}

const printInto =
  (inFlash: boolean): RuntimeNative =>
  (call, to, size, pattern, argumentsAt) => {
    const text = format(call, textAt(call, pattern, inFlash), argumentsAt);
    call.cycles += CYCLES_PER_OUTPUT * (text.length + 3);
    return putAtMost(call, to, text, size);
  };

const SCAN_STEP = /\s+|%(\*?)(\d*)(hh|h|l)?(\[\^?\]?[^\]]*\]|.)|./gs;

/** What a `%s`, `%c` or `%[…]` takes from the start of a text. */
function scanText(text: string, letter: string): string {
  if (letter === "c") return text;
  const isNegated = letter === "s" || letter[1] === "^";
  const listed = letter === "s" ? " \t-\r" : letter.slice(isNegated ? 2 : 1, -1);
  const isListed = (c: string) =>
    [...listed].some((item, i) =>
      item === "-" && i > 0 && i < listed.length - 1
        ? c >= listed[i - 1] && c <= listed[i + 1]
        : c === item,
    );
  const end = [...text].findIndex((c) => isListed(c) === isNegated);
  return end < 0 ? text : text.slice(0, end);
}

/** As avr-libc's usual `sscanf`, which reads no floats. */
const scan: RuntimeNative = (call, source, pattern, argumentsAt) => {
  const { memory } = call;
  let rest = textAt(call, source);
  let count = 0;
  call.cycles += 150 * rest.length;
  for (const [all, skip, digits, length, letter] of textAt(call, pattern).matchAll(SCAN_STEP)) {
    const isSpace = /^\s/.test(all);
    if (isSpace || (letter && !/^[c[%]/.test(letter))) rest = rest.replace(/^[ \t-\r]+/, "");
    if (isSpace) continue;
    if (rest === "") return count || -1;
    if (!letter || letter === "%") {
      if (rest[0] !== all[0]) break;
      rest = rest.slice(1);
      continue;
    }
    const field = rest.slice(0, Number(digits) || (letter === "c" ? 1 : undefined));
    const number = letter in BASES ? parseInteger(field, letter === "i" ? 0 : BASES[letter]) : null;
    const text = /^[sc[]/.test(letter) ? scanText(field, letter) : "";
    if (!number?.length && text === "") break;
    rest = rest.slice(number?.length ?? text.length);
    if (skip) continue;
    const to = memory.word(argumentsAt + 2 * count++);
    if (number) memory.writeInteger(to, length === "l" ? 4 : length === "hh" ? 1 : 2, number.value);
    else memory.writeBytes(to, letter === "c" ? text : `${text}\0`);
  }
  return count;
};

const declarationsWith = (suffix: string): string => `
int vsnprintf${suffix}(char *text, size_t size, const char *format, va_list values);
int snprintf${suffix}(char *text, size_t size, const char *format, ...) {
  return vsnprintf${suffix}(text, size, format, __arguments);
}
int sprintf${suffix}(char *text, const char *format, ...) {
  return vsnprintf${suffix}(text, SIZE_MAX, format, __arguments);
}
int vsprintf${suffix}(char *text, const char *format, va_list values) {
  return vsnprintf${suffix}(text, SIZE_MAX, format, values);
}`;

/** The part of stdio.h that needs no stream. */
export const formatting: RuntimeModule = {
  header: `
${declarationsWith("")}
${declarationsWith("_P")}
#define EOF (-1)
int sscanf(const char *text, const char *format, ...);
`,
  natives: { vsnprintf: printInto(false), vsnprintf_P: printInto(true), sscanf: scan },
};
