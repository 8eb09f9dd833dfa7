import { character } from "@uno/sketch/runtime/characters";
import type { RuntimeCall, RuntimeModule, RuntimeNative } from "@uno/sketch/runtime/module";
import { printedFloat, printedInteger } from "@uno/sketch/runtime/number-text";

/** Print divides a long for each digit, whatever the base. */
const CYCLES_PER_DIGIT = 636;
const FLOAT_CYCLES = 950;
const CYCLES_PER_DECIMAL = 945;
const MOST_DECIMALS = 28;

/** Each of these two gives a number's text, and charges the time that Print takes to find it. */
export function spellInteger(call: RuntimeCall, value: number, base: number): string {
  const text = base === 0 ? character(value) : printedInteger(value, base & 0xff);
  call.cycles += CYCLES_PER_DIGIT * (value < 0 && base === 10 ? text.length - 1 : text.length);
  return text;
}

export function spellFloat(call: RuntimeCall, value: number, wanted: number): string {
  const decimals = Math.min(wanted & 0xff, MOST_DECIMALS);
  const text = printedFloat(value, decimals);
  const digits = text.length - Number(value < 0) - Number(decimals > 0);
  call.cycles += FLOAT_CYCLES + CYCLES_PER_DECIMAL * decimals + CYCLES_PER_DIGIT * digits;
  return text;
}

const intoBuffer =
  (spell: typeof spellInteger): RuntimeNative =>
  (call, to, value, option) => {
    const text = spell(call, value, option);
    call.memory.writeBytes(to, text);
    return text.length;
  };

export const PRINTED_INTEGERS = ["unsigned char", "int", "unsigned int", "long", "unsigned long"];

const printAndPrintln = (parameters: string, args: string, body: string): string => `
  size_t print(${parameters}) { ${body} }
  size_t println(${parameters}) { size_t count = print(${args}); return count + println(); }`;

/** Whatever shows text derives from Print, and says how to write a byte. */
export const printClass: RuntimeModule = {
  header: `
#define DEC 10
#define HEX 16
#define OCT 8
#define BIN 2
size_t __spellSigned(uint8_t *to, long value, int base);
size_t __spellUnsigned(uint8_t *to, unsigned long value, int base);
size_t __spellFloat(uint8_t *to, double value, uint8_t decimals);

class Print;
class Printable {
public:
  virtual size_t printTo(Print &output) const = 0;
};

class Print {
  int writeError = 0;
protected:
  void setWriteError(int error = 1) { writeError = error; }
public:
  int getWriteError() { return writeError; }
  void clearWriteError() { writeError = 0; }
  virtual size_t write(uint8_t value) = 0;
  virtual size_t write(const uint8_t *bytes, size_t length) {
    size_t count = 0;
    while (count < length && write(bytes[count])) count++;
    return count;
  }
  size_t write(const char *text) { return text ? write((const uint8_t *)text, strlen(text)) : 0; }
  size_t write(const char *text, size_t length) { return write((const uint8_t *)text, length); }
  virtual int availableForWrite() { return 0; }
  virtual void flush() {}
  size_t println() { return write((const uint8_t *)"\\r\\n", 2); }
${printAndPrintln(
  "const __FlashStringHelper *text",
  "text",
  `size_t count = 0;
    uint8_t next;
    while ((next = pgm_read_byte((const char *)text + count)) && write(next)) count++;
    return count;`,
)}
${printAndPrintln("const String &text", "text", "return write((const uint8_t *)text.c_str(), text.length());")}
${printAndPrintln("const char *text", "text", "return write(text);")}
${printAndPrintln("char character", "character", "return write((uint8_t)character);")}
${PRINTED_INTEGERS.map((type) =>
  printAndPrintln(
    `${type} value, int base = DEC`,
    "value, base",
    `uint8_t text[33]; return write((const uint8_t *)text, __spell${type.startsWith("unsigned") ? "Unsigned" : "Signed"}(text, value, base));`,
  ),
).join("")}
${printAndPrintln(
  "double value, int decimals = 2",
  "value, decimals",
  "uint8_t text[40]; return write((const uint8_t *)text, __spellFloat(text, value, decimals));",
)}
${printAndPrintln("const Printable &thing", "thing", "return thing.printTo(*this);")}
};
`,
  natives: {
    __spellSigned: intoBuffer(spellInteger),
    __spellUnsigned: intoBuffer(spellInteger),
    __spellFloat: intoBuffer(spellFloat),
  },
};
