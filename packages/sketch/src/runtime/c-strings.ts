import { FLASH_START, NEXT_TOKEN } from "@uno/sketch/machine/layout";
import { character, lowerCase, upperCase } from "@uno/sketch/runtime/characters";
import type { RuntimeCall, RuntimeModule, RuntimeNative } from "@uno/sketch/runtime/module";
import {
  fixedText,
  integerText,
  type Parsed,
  parseDecimal,
  parseInteger,
  wrappedInteger,
} from "@uno/sketch/runtime/number-text";

export const CYCLES_PER_CHARACTER = 6;
export const CYCLES_PER_DIGIT = { 16: 178, 32: 335 };
export const FIXED_TEXT_CYCLES = 1300;
const PARSE_FLOAT_CYCLES = 700;

function requireFlash(call: RuntimeCall, address: number): number {
  return address < FLASH_START ? call.fault({ code: "ramAsFlash" }) : address;
}

/** Reads up to `limit` characters of a text in RAM, or with `inFlash` of one in flash. */
export function textAt(
  call: RuntimeCall,
  address: number,
  inFlash = false,
  limit = 0xffff,
): string {
  const { memory } = call;
  if (inFlash) requireFlash(call, address);
  else if (limit > 0) memory.requireRam(address, 1);
  const length = memory.textLength(address, limit);
  call.cycles += CYCLES_PER_CHARACTER * (length + 1);
  return memory.readBytes(address, length);
}

function bytesAt(call: RuntimeCall, address: number, length: number, inFlash = false): string {
  if (inFlash) requireFlash(call, address);
  else if (length > 0) call.memory.requireRam(address, length);
  call.cycles += CYCLES_PER_CHARACTER * length;
  return call.memory.readBytes(address, length);
}

/** The difference between the first bytes that differ. */
export function compareText(a: string, b: string): number {
  let i = 0;
  while (i < a.length && a[i] === b[i]) i++;
  return (a.charCodeAt(i) || 0) - (b.charCodeAt(i) || 0);
}

function put(call: RuntimeCall, to: number, text: string): number {
  call.memory.writeText(to, text);
  return to;
}

/** Writes as much of a text as fits `size` with its closing zero. Returns its whole length. */
export function putAtMost(call: RuntimeCall, to: number, text: string, size: number): number {
  if (size > 0) call.memory.writeText(to, text.slice(0, size - 1));
  return text.length;
}

function putBytes(call: RuntimeCall, to: number, bytes: string): number {
  if (bytes.length > 0) call.memory.writeBytes(to, bytes);
  return to;
}

function copyInRam(call: RuntimeCall, to: number, from: number, size: number): number {
  if (size === 0) return to;
  call.memory.requireRam(from, size);
  call.memory.requireRam(to, size);
  call.ram.copyWithin(to, from, from + size);
  call.cycles += CYCLES_PER_CHARACTER * size;
  return to;
}

const pointerInto = (address: number, index: number): number => (index < 0 ? 0 : address + index);

/** How many characters at the start are, or are not, among `set`. */
function span(text: string, set: string, isAmong: boolean): number {
  let length = 0;
  while (length < text.length && set.includes(text[length]) === isAmong) length++;
  return length;
}

/** Cuts the next token out of a text. Returns it, and where the one after it is to be sought. */
function cutToken(call: RuntimeCall, from: number, delimiters: number): [number, number] {
  if (from === 0) return [0, 0];
  const [text, set] = [textAt(call, from), textAt(call, delimiters)];
  const start = span(text, set, true);
  const end = start + span(text.slice(start), set, false);
  if (end === text.length) return [start === end ? 0 : from + start, 0];
  call.memory.writeByte(from + end, 0);
  return [from + start, from + end + 1];
}

/** Each also exists with "_P" after its name, for a last text that lies in flash. */
function withSource(inFlash: boolean): Record<string, RuntimeNative> {
  const source = (call: RuntimeCall, address: number, limit?: number) =>
    textAt(call, address, inFlash, limit);
  const append = (call: RuntimeCall, to: number, text: string) =>
    put(call, to, textAt(call, to) + text);
  const compare =
    (fold: (text: string) => string): RuntimeNative =>
    (call, a, b, limit) =>
      compareText(fold(textAt(call, a, false, limit)), fold(source(call, b, limit)));
  return {
    strlen: (call, text) => source(call, text).length,
    strnlen: (call, text, limit) => source(call, text, limit).length,
    strcpy: (call, to, from) => put(call, to, source(call, from)),
    strncpy: (call, to, from, size) =>
      putBytes(call, to, source(call, from, size).padEnd(size, "\0")),
    strlcpy: (call, to, from, size) => putAtMost(call, to, source(call, from), size),
    strcat: (call, to, from) => append(call, to, source(call, from)),
    strncat: (call, to, from, limit) => append(call, to, source(call, from, limit)),
    strlcat: (call, to, from, size) =>
      putAtMost(call, to, textAt(call, to) + source(call, from), size),
    strcmp: compare(String),
    strncmp: compare(String),
    strcasecmp: compare(lowerCase),
    strncasecmp: compare(lowerCase),
    strstr: (call, text, part) => pointerInto(text, textAt(call, text).indexOf(source(call, part))),
    strchr: (call, text, code) =>
      pointerInto(text, `${source(call, text)}\0`.indexOf(character(code))),
    strrchr: (call, text, code) =>
      pointerInto(text, `${source(call, text)}\0`.lastIndexOf(character(code))),
    memcmp: (call, a, b, size) =>
      compareText(bytesAt(call, a, size), bytesAt(call, b, size, inFlash)),
  };
}

const declarationsWith = (suffix: string): string => `
size_t strlen${suffix}(const char *text);
size_t strnlen${suffix}(const char *text, size_t limit);
char *strcpy${suffix}(char *to, const char *from);
char *strncpy${suffix}(char *to, const char *from, size_t size);
size_t strlcpy${suffix}(char *to, const char *from, size_t size);
char *strcat${suffix}(char *to, const char *from);
char *strncat${suffix}(char *to, const char *from, size_t limit);
size_t strlcat${suffix}(char *to, const char *from, size_t size);
int strcmp${suffix}(const char *a, const char *b);
int strncmp${suffix}(const char *a, const char *b, size_t limit);
int strcasecmp${suffix}(const char *a, const char *b);
int strncasecmp${suffix}(const char *a, const char *b, size_t limit);
char *strstr${suffix}(const char *text, const char *part);
char *strchr${suffix}(const char *text, int character);
char *strrchr${suffix}(const char *text, int character);
void *memcpy${suffix}(void *to, const void *from, size_t size);
int memcmp${suffix}(const void *a, const void *b, size_t size);`;

const toText =
  (bits: 16 | 32): RuntimeNative =>
  (call, value, to, base) => {
    const text = integerText(value, base, bits);
    call.cycles += CYCLES_PER_DIGIT[bits] * text.length;
    return put(call, to, text);
  };

/** Tells the caller where the number ended, if it wants to know. */
function parsedValue(
  call: RuntimeCall,
  { value, length }: Parsed,
  text: number,
  end: number,
): number {
  if (end !== 0) call.memory.writeInteger(end, 2, text + length);
  call.cycles += 60 * length;
  return value;
}

const readFlash =
  (size: 1 | 2 | 4): RuntimeNative =>
  (call, address) =>
    call.memory.readInteger(requireFlash(call, address), size);

const flashReaders = ["byte", "word", "dword", "float", "ptr"]
  .map((kind) => `#define pgm_read_${kind}_near(address) pgm_read_${kind}(address)`)
  .join("\n");

/** string.h, the conversions of stdlib.h, and avr/pgmspace.h. */
export const cStrings: RuntimeModule = {
  header: `
${declarationsWith("")}
${declarationsWith("_P")}
void *memmove(void *to, const void *from, size_t size);
void *memset(void *to, int value, size_t size);
void *memchr(const void *bytes, int value, size_t size);
size_t strspn(const char *text, const char *accepted);
size_t strcspn(const char *text, const char *rejected);
char *strpbrk(const char *text, const char *wanted);
char *strtok(char *text, const char *delimiters);
char *strtok_r(char *text, const char *delimiters, char **rest);
char *strupr(char *text);
char *strlwr(char *text);
char *strrev(char *text);
char *strsep(char **rest, const char *delimiters) {
  char *token = *rest;
  if (token && (*rest = strpbrk(token, delimiters))) *(*rest)++ = 0;
  return token;
}

int atoi(const char *text);
long atol(const char *text);
long strtol(const char *text, char **end, int base);
unsigned long strtoul(const char *text, char **end, int base);
double strtod(const char *text, char **end);
double atof(const char *text) { return strtod(text, 0); }
char *itoa(int value, char *text, int base);
char *utoa(unsigned int value, char *text, int base);
char *ltoa(long value, char *text, int base);
char *ultoa(unsigned long value, char *text, int base);
char *dtostrf(double value, signed char width, unsigned char decimals, char *text);

struct __FlashStringHelper;
#define PROGMEM __attribute__((progmem))
#define PGM_P const char *
#define PSTR(text) ((const char *)__flashText(text))
#define F(text) ((const __FlashStringHelper *)__flashText(text))
uint8_t __flashByte(uint16_t address);
uint16_t __flashWord(uint16_t address);
uint32_t __flashLong(uint16_t address);
float __flashFloat(uint16_t address) { uint32_t bits = __flashLong(address); return *(float *)&bits; }
#define pgm_read_byte(address) __flashByte((uint16_t)(address))
#define pgm_read_word(address) __flashWord((uint16_t)(address))
#define pgm_read_dword(address) __flashLong((uint16_t)(address))
#define pgm_read_float(address) __flashFloat((uint16_t)(address))
#define pgm_read_ptr(address) ((void *)pgm_read_word(address))
${flashReaders}
`,
  natives: {
    ...withSource(false),
    ...Object.fromEntries(
      Object.entries(withSource(true)).map(([name, run]) => [`${name}_P`, run]),
    ),
    memcpy: copyInRam,
    memmove: copyInRam,
    memcpy_P: (call, to, from, size) => putBytes(call, to, bytesAt(call, from, size, true)),
    memset: (call, to, value, size) => {
      if (size > 0) call.memory.requireRam(to, size);
      call.ram.fill(value, to, to + size);
      call.cycles += CYCLES_PER_CHARACTER * size;
      return to;
    },
    memchr: (call, bytes, value, size) =>
      pointerInto(bytes, bytesAt(call, bytes, size).indexOf(character(value))),
    strspn: (call, text, set) => span(textAt(call, text), textAt(call, set), true),
    strcspn: (call, text, set) => span(textAt(call, text), textAt(call, set), false),
    strpbrk: (call, address, set) => {
      const text = textAt(call, address);
      const index = span(text, textAt(call, set), false);
      return index < text.length ? address + index : 0;
    },
    strtok: (call, text, delimiters) => {
      const [token, rest] = cutToken(call, text || call.registers[NEXT_TOKEN], delimiters);
      call.registers[NEXT_TOKEN] = rest;
      return token;
    },
    strtok_r: (call, text, delimiters, kept) => {
      const [token, rest] = cutToken(call, text || call.memory.word(kept), delimiters);
      call.memory.writeInteger(kept, 2, rest);
      return token;
    },
    strupr: (call, text) => put(call, text, upperCase(textAt(call, text))),
    strlwr: (call, text) => put(call, text, lowerCase(textAt(call, text))),
    strrev: (call, text) => put(call, text, [...textAt(call, text)].reverse().join("")),
    // On the board a null pointer reads as a text that is no number.
    atoi: (call, text) => (text === 0 ? 0 : wrappedInteger(textAt(call, text))),
    atol: (call, text) => (text === 0 ? 0 : wrappedInteger(textAt(call, text))),
    strtol: (call, text, end, base) => {
      const value = parsedValue(call, parseInteger(textAt(call, text), base), text, end);
      return Math.max(-(2 ** 31), Math.min(value, 2 ** 31 - 1));
    },
    strtoul: (call, text, end, base) => {
      const value = parsedValue(call, parseInteger(textAt(call, text), base), text, end);
      return Math.abs(value) < 2 ** 32 ? value : -1;
    },
    strtod: (call, text, end) => {
      call.cycles += PARSE_FLOAT_CYCLES;
      return parsedValue(call, parseDecimal(textAt(call, text)), text, end);
    },
    itoa: toText(16),
    utoa: toText(16),
    ltoa: toText(32),
    ultoa: toText(32),
    dtostrf: (call, value, width, decimals, to) => {
      call.cycles += FIXED_TEXT_CYCLES;
      return put(call, to, fixedText(value, width, Math.min(decimals, 100)));
    },
    __flashByte: readFlash(1),
    __flashWord: readFlash(2),
    __flashLong: readFlash(4),
  },
};
