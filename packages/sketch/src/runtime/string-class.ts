import { OUT_OF_MEMORY } from "@uno/sketch/machine/run-faults";
import { STRING_BUFFER, STRING_LENGTH } from "@uno/sketch/machine/sketch-memory";
import { ALLOCATE_CYCLES, RELEASE_CYCLES } from "@uno/sketch/runtime/allocation";
import {
  CYCLES_PER_CHARACTER,
  CYCLES_PER_DIGIT,
  compareText,
  FIXED_TEXT_CYCLES,
  textAt,
} from "@uno/sketch/runtime/c-strings";
import { character, lowerCase, upperCase } from "@uno/sketch/runtime/characters";
import type { RuntimeCall, RuntimeModule, RuntimeNative } from "@uno/sketch/runtime/module";
import { fixedText, integerText } from "@uno/sketch/runtime/number-text";

const CALL_CYCLES = 50;

function read(call: RuntimeCall, self: number): string {
  const text = call.memory.readString(self);
  call.cycles += CALL_CYCLES + CYCLES_PER_CHARACTER * text.length;
  return text;
}

/** A real String that finds no room turns invalid without a word. Here the sketch halts. */
function write(call: RuntimeCall, self: number, text: string, from = 0): number {
  call.cycles += CALL_CYCLES + ALLOCATE_CYCLES + CYCLES_PER_CHARACTER * text.length;
  return call.memory.writeString(self, text, from) ? self : call.fault(OUT_OF_MEMORY);
}

const append = (call: RuntimeCall, self: number, text: string): number =>
  write(call, self, text, call.memory.word(self + STRING_LENGTH));

/** A kind of value that a String can be made from or joined with. */
interface Source {
  /** As a header declares it, and as a native's name spells it. */
  declared: string;
  name: string;
  option: string;
  text(call: RuntimeCall, value: number, option?: number): string;
}

const source = (name: string, text: Source["text"], option = "", declared = name): Source => ({
  name,
  declared,
  option,
  text,
});

const integerSource = (name: string, bits: 16 | 32): Source =>
  source(
    name,
    (call, value, base = 10) => {
      const text = integerText(value, base, bits);
      call.cycles += CYCLES_PER_DIGIT[bits] * text.length;
      return text;
    },
    ", unsigned char base = 10",
  );

const floatSource = (name: string): Source =>
  source(
    name,
    (call, value, decimals = 2) => {
      call.cycles += FIXED_TEXT_CYCLES;
      return fixedText(value, Math.min(decimals, 10) + 2, Math.min(decimals, 10));
    },
    ", unsigned char decimals = 2",
  );

const TEXTS = [
  source("String", read, "", "const String &"),
  source("const char*", (call, text) => (text === 0 ? "" : textAt(call, text))),
  source("const __FlashStringHelper*", (call, text) => textAt(call, text, true)),
];

const NUMBERS = [
  source("char", (_, code) => character(code)),
  integerSource("unsigned char", 16),
  integerSource("int", 16),
  integerSource("unsigned int", 16),
  integerSource("long", 32),
  integerSource("unsigned long", 32),
  floatSource("float"),
  floatSource("double"),
];

const SOURCES = [...TEXTS, ...NUMBERS];

const each = (sources: Source[], line: (source: Source) => string): string =>
  sources.map(line).join("\n");

function appendBytes(call: RuntimeCall, self: number, from: number, count: number): number {
  call.cycles += 2 * CALL_CYCLES + ALLOCATE_CYCLES + 2 * CYCLES_PER_CHARACTER * count;
  return call.memory.appendToString(self, from, count) ? self : call.fault(OUT_OF_MEMORY);
}

/** The commonest sources are in RAM already, and need not become a text first. */
function joinerFor({
  name,
  text,
}: Source): (call: RuntimeCall, self: number, value: number, option?: number) => number {
  if (name === "String") {
    return (call, self, other) =>
      appendBytes(
        call,
        self,
        call.memory.word(other + STRING_BUFFER),
        call.memory.word(other + STRING_LENGTH),
      );
  }
  if (name === "const char*") {
    return (call, self, from) =>
      appendBytes(call, self, from, from && call.memory.textLength(from));
  }
  return (call, self, value, option) => append(call, self, text(call, value, option));
}

function nativesFor(source: Source): [string, RuntimeNative][] {
  const { name, option, text } = source;
  const join = joinerFor(source);
  const create: RuntimeNative = (call, self, value, choice) => {
    call.cycles += ALLOCATE_CYCLES / 2;
    call.memory.setWord(self + STRING_BUFFER, 0);
    call.memory.setWord(self + STRING_LENGTH, 0);
    // The core counts a zero character that is added, but not one that a String is made from.
    if (name === "char" && value === 0) write(call, self, "");
    else join(call, self, value, choice);
  };
  return [
    [`String::String(${name}${option ? ",unsigned char" : ""})`, create],
    [`String::operator=(${name})`, (call, self, value) => write(call, self, text(call, value))],
    [`String::operator+=(${name})`, join],
    [`operator+(StringSumHelper,${name})`, join],
  ];
}

const changing =
  (change: (text: string, call: RuntimeCall, a: number, b: number) => string): RuntimeNative =>
  (call, self, a, b) =>
    write(call, self, change(read(call, self), call, a, b));

const asking =
  (ask: (text: string, other: string, number: number) => number | boolean): RuntimeNative =>
  (call, self, other, number) =>
    ask(read(call, self), read(call, other), number);

/** As far as the C library sees it. */
const visible = (text: string): string => text.split("\0", 1)[0];

const findFrom = (text: string, part: string, from: number): number =>
  from >= text.length ? -1 : text.indexOf(part, from);

/** Arduino's String. As there, `a + b + c` makes one StringSumHelper and adds to it. */
export const stringClass: RuntimeModule = {
  header: `
class StringSumHelper;
class String {
public:
  String(const char *text = "");
  String(const String &text);
  String(const __FlashStringHelper *text);
${each(NUMBERS, ({ name, option }) => `explicit String(${name} value${option});`)}
  ~String();
${each(TEXTS, ({ declared }) => `String &operator=(${declared} text);`)}
${each(
  SOURCES,
  ({ declared }) => `String &operator+=(${declared} value);
  unsigned char concat(${declared} value) { *this += value; return 1; }`,
)}
  String &operator=(const StringSumHelper &text) { return *this = (const String &)text; }
  explicit operator bool() const { return buffer; }
  unsigned char reserve(unsigned int size);
  unsigned int length() const { return len; }
  int compareTo(const String &other) const;
  unsigned char equals(const String &other) const { return len == other.len && !compareTo(other); }
  unsigned char equals(const char *other) const { return other ? !strcmp(buffer, other) : !len; }
  unsigned char equalsIgnoreCase(const String &other) const;
${each(
  TEXTS.slice(0, 2),
  ({ declared }) => `unsigned char operator==(${declared} other) const { return equals(other); }
  unsigned char operator!=(${declared} other) const { return !equals(other); }`,
)}
${["<", ">", "<=", ">="].map((sign) => `unsigned char operator${sign}(const String &other) const { return compareTo(other) ${sign} 0; }`).join("\n")}
  unsigned char startsWith(const String &start, unsigned int offset = 0) const;
  unsigned char endsWith(const String &end) const;
  char charAt(unsigned int index) const { return index < len ? buffer[index] : 0; }
  void setCharAt(unsigned int index, char character) { if (index < len) buffer[index] = character; }
  char operator[](unsigned int index) const { return charAt(index); }
  char &operator[](unsigned int index) {
    static char outside;
    outside = 0;
    return index < len ? buffer[index] : outside;
  }
  void toCharArray(char *to, unsigned int size, unsigned int from = 0) const;
  void getBytes(unsigned char *to, unsigned int size, unsigned int from = 0) const {
    toCharArray((char *)to, size, from);
  }
  const char *c_str() const { return buffer; }
  char *begin() const { return buffer; }
  char *end() const { return buffer + len; }
  int indexOf(char character, unsigned int from = 0) const;
  int indexOf(const String &part, unsigned int from = 0) const;
  int lastIndexOf(char character) const { return lastIndexOf(character, len - 1); }
  int lastIndexOf(char character, unsigned int from) const;
  int lastIndexOf(const String &part) const { return lastIndexOf(part, len - part.len); }
  int lastIndexOf(const String &part, unsigned int from) const;
  String substring(unsigned int from) const { return substring(from, len); }
  String substring(unsigned int from, unsigned int to) const {
    String part;
    __copyPart(part, from, to);
    return part;
  }
  void replace(char old, char replacement);
  void replace(const String &old, const String &replacement);
  void remove(unsigned int index, unsigned int count = UINT_MAX);
  void toLowerCase();
  void toUpperCase();
  void trim();
  long toInt() const { return atol(buffer); }
  float toFloat() const { return atof(buffer); }
  double toDouble() const { return atof(buffer); }
protected:
  void __copyPart(String &part, unsigned int from, unsigned int to) const;
  char *buffer;
  unsigned int capacity;
  unsigned int len;
};

class StringSumHelper : public String {
public:
${each([...TEXTS.slice(0, 2), ...NUMBERS], ({ declared }) => `StringSumHelper(${declared} value) : String(value) {}`)}
};
${each(SOURCES, ({ declared }) => `StringSumHelper &operator+(const StringSumHelper &left, ${declared} right);`)}
`,
  natives: {
    ...Object.fromEntries(SOURCES.flatMap(nativesFor)),
    "String::~String": (call, self) => {
      call.cycles += RELEASE_CYCLES;
      call.memory.heap.release(call.memory.word(self + STRING_BUFFER));
    },
    "String::reserve": (call, self, size) => call.memory.reserveString(self, size) !== 0,
    "String::compareTo": asking((text, other) => compareText(visible(text), visible(other))),
    "String::equalsIgnoreCase": asking((text, other) => lowerCase(text) === lowerCase(other)),
    "String::startsWith": asking(
      (text, start, offset) => offset <= text.length && text.startsWith(start, offset),
    ),
    "String::endsWith": asking((text, end) => text.endsWith(end)),
    "String::toCharArray": (call, self, to, size, from) => {
      if (to !== 0 && size > 0)
        call.memory.writeText(to, read(call, self).slice(from, from + size - 1));
    },
    "String::indexOf(char,unsigned int)": (call, self, code, from) => {
      const text = read(call, self);
      return from >= text.length ? -1 : `${text}\0`.indexOf(character(code), from);
    },
    "String::indexOf": asking(findFrom),
    "String::lastIndexOf(char,unsigned int)": (call, self, code, from) => {
      const text = read(call, self);
      return from >= text.length ? -1 : text.lastIndexOf(character(code), from);
    },
    "String::lastIndexOf": asking((text, part, from) =>
      part === "" ? -1 : text.lastIndexOf(part, from),
    ),
    "String::__copyPart": (call, self, part, from, to) =>
      write(call, part, read(call, self).substring(from, to)),
    "String::replace(char,char)": changing((text, _, old, replacement) =>
      text.split(character(old)).join(character(replacement)),
    ),
    "String::replace": changing((text, call, old, replacement) => {
      const part = read(call, old);
      return part === "" ? text : text.split(part).join(read(call, replacement));
    }),
    "String::remove": changing(
      (text, _, index, count) => text.slice(0, index) + text.slice(index + count),
    ),
    "String::toLowerCase": changing(lowerCase),
    "String::toUpperCase": changing(upperCase),
    "String::trim": changing((text) => text.replace(/^[ \t-\r]+|[ \t-\r]+$/g, "")),
  },
};
