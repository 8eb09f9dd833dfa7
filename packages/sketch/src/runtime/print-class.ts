import type { RuntimeCall, RuntimeModule } from "@uno/sketch/runtime/module";
import { printedFloat, printedInteger } from "@uno/sketch/runtime/number-text";

/** Print divides a long for each digit, whatever the base. */
const CYCLES_PER_DIGIT = 636;
const FLOAT_CYCLES = 950;
const CYCLES_PER_DECIMAL = 945;
const MOST_DECIMALS = 28;

function put(call: RuntimeCall, to: number, text: string, cycles: number): number {
  call.cycles += cycles + CYCLES_PER_DIGIT * text.length;
  call.memory.writeBytes(to, text);
  return text.length;
}

function spell(call: RuntimeCall, to: number, value: number, base: number): number {
  if (base === 0) return put(call, to, String.fromCharCode(value & 0xff), 0);
  return put(
    call,
    to,
    printedInteger(value, base & 0xff),
    value < 0 && base === 10 ? -CYCLES_PER_DIGIT : 0,
  );
}

const NUMBERS: [string, string][] = [
  ["unsigned char", "Unsigned"],
  ["int", "Signed"],
  ["unsigned int", "Unsigned"],
  ["long", "Signed"],
  ["unsigned long", "Unsigned"],
];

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
${NUMBERS.map(([type, kind]) =>
  printAndPrintln(
    `${type} value, int base = DEC`,
    "value, base",
    `uint8_t text[33]; return write((const uint8_t *)text, __spell${kind}(text, value, base));`,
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
    __spellSigned: spell,
    __spellUnsigned: spell,
    __spellFloat: (call, to, value, wanted) => {
      const decimals = Math.min(wanted, MOST_DECIMALS);
      const notDigits = Number(value < 0) + Number(decimals > 0);
      const cycles = FLOAT_CYCLES + CYCLES_PER_DECIMAL * decimals - CYCLES_PER_DIGIT * notDigits;
      return put(call, to, printedFloat(value, decimals), cycles);
    },
  },
};
