import type { RuntimeModule } from "@uno/sketch/runtime/module";

const fixedWidthTypes = Object.entries({ 8: "char", 16: "int", 32: "long", 64: "long long" })
  .flatMap(([bits, type]) =>
    ["", "_least", "_fast"].map(
      (kind) =>
        `typedef signed ${type} int${kind}${bits}_t; typedef unsigned ${type} uint${kind}${bits}_t;`,
    ),
  )
  .join("\n");

/** Types, limits and the macros of Arduino.h. */
export const basics: RuntimeModule = {
  header: `
${fixedWidthTypes}
typedef unsigned int size_t;
typedef int ptrdiff_t;
typedef int intptr_t;
typedef unsigned int uintptr_t;
typedef uint8_t byte;
typedef unsigned int word;
typedef bool boolean;
typedef uint8_t u8;
typedef unsigned short u16;
typedef uint32_t u32;
typedef uint8_t *va_list;
typedef unsigned long __object;

#define NULL 0
#define CHAR_BIT 8
#define CHAR_MIN (-128)
#define CHAR_MAX 127
#define SCHAR_MIN (-128)
#define SCHAR_MAX 127
#define UCHAR_MAX 255
#define SHRT_MIN (-32767 - 1)
#define SHRT_MAX 32767
#define USHRT_MAX 65535U
#define INT_MIN (-32767 - 1)
#define INT_MAX 32767
#define UINT_MAX 65535U
#define LONG_MIN (-2147483647L - 1)
#define LONG_MAX 2147483647L
#define ULONG_MAX 4294967295UL
#define INT8_MIN (-128)
#define INT8_MAX 127
#define UINT8_MAX 255
#define INT16_MIN INT_MIN
#define INT16_MAX INT_MAX
#define UINT16_MAX UINT_MAX
#define INT32_MIN LONG_MIN
#define INT32_MAX LONG_MAX
#define UINT32_MAX ULONG_MAX
#define INT64_MAX 9223372036854775807LL
#define UINT64_MAX 18446744073709551615ULL
#define SIZE_MAX UINT_MAX
#define UINT8_C(n) n
#define UINT16_C(n) n##U
#define UINT32_C(n) n##UL
#define INT32_C(n) n##L
#define FLT_MAX 3.40282347e38F
#define FLT_MIN 1.17549435e-38F
#define FLT_EPSILON 1.19209290e-7F
#define DBL_MAX FLT_MAX
#define DBL_MIN FLT_MIN
#define DBL_EPSILON FLT_EPSILON

#define offsetof(type, member) ((size_t)&((type *)0)->member)
#define va_start(list, last) ((list) = __arguments)
#define va_arg(list, type) (*(type *)(((list) += sizeof(type)) - sizeof(type)))
#define va_copy(to, from) ((to) = (from))
#define va_end(list) ((void)0)

#define min(a, b) ((a) < (b) ? (a) : (b))
#define max(a, b) ((a) > (b) ? (a) : (b))
#define abs(x) ((x) > 0 ? (x) : -(x))
#define constrain(x, low, high) ((x) < (low) ? (low) : ((x) > (high) ? (high) : (x)))
#define round(x) ((x) >= 0 ? (long)((x) + 0.5) : (long)((x) - 0.5))
#define sq(x) ((x) * (x))

#define _BV(n) (1 << (n))
#define bit(n) (1UL << (n))
#define bitRead(value, n) (((value) >> (n)) & 1)
#define bitSet(value, n) ((value) |= (1UL << (n)))
#define bitClear(value, n) ((value) &= ~(1UL << (n)))
#define bitToggle(value, n) ((value) ^= (1UL << (n)))
#define bitWrite(value, n, isSet) ((isSet) ? bitSet(value, n) : bitClear(value, n))
#define lowByte(value) ((uint8_t)((value) & 0xff))
#define highByte(value) ((uint8_t)((value) >> 8))
uint16_t makeWord(uint16_t value) { return value; }
uint16_t makeWord(byte high, byte low) { return high << 8 | low; }
#define word(...) makeWord(__VA_ARGS__)

void yield();
`,
  natives: {},
};
