import { RAND_SEED, RANDOM_SEED } from "@uno/sketch/machine/layout";
import {
  acos,
  asin,
  atan,
  atan2,
  cos,
  exp,
  log,
  log10,
  pow,
  sin,
  tan,
} from "@uno/sketch/runtime/float-functions";
import {
  type RuntimeCall,
  type RuntimeModule,
  type RuntimeNative,
  timed,
} from "@uno/sketch/runtime/module";

const roundAway = (x: number): number => Math.sign(x) * Math.round(Math.abs(x));

/** Each with its typical cycles on the board. */
const OF_ONE: Record<string, [number, (x: number) => number]> = {
  sin: [1775, sin],
  cos: [1780, cos],
  tan: [2190, tan],
  asin: [2140, asin],
  acos: [2450, acos],
  atan: [2270, atan],
  sinh: [3460, Math.sinh],
  cosh: [3450, Math.cosh],
  tanh: [3170, Math.tanh],
  exp: [2300, exp],
  log: [2350, log],
  log10: [2485, log10],
  sqrt: [470, Math.sqrt],
  cbrt: [2500, Math.cbrt],
  square: [131, (x) => x * x],
  fabs: [0, Math.abs],
  floor: [110, Math.floor],
  ceil: [110, Math.ceil],
  trunc: [100, Math.trunc],
};

const OF_TWO: Record<string, [number, (x: number, y: number) => number]> = {
  pow: [4900, pow],
  atan2: [2810, atan2],
  hypot: [900, Math.hypot],
  fmod: [160, (x, y) => x % y],
  fmin: [30, (x, y) => (Number.isNaN(y) || x < y ? x : y)],
  fmax: [30, (x, y) => (Number.isNaN(y) || x > y ? x : y)],
  fdim: [110, (x, y) => Math.max(x - y, 0)],
  copysign: [2, (x, y) => (y < 0 || Object.is(y, -0) ? -Math.abs(x) : Math.abs(x))],
};

const INVERSE_CYCLES = 485;

/** The board finds a result above 1 as the inverse of one below, which takes a division more. */
const withInverse =
  ([cycles, compute]: [number, (x: number, y: number) => number]): RuntimeNative =>
  (call, x, y) => {
    const result = compute(x, y);
    call.cycles += cycles + (Math.abs(result) >= 1 ? INVERSE_CYCLES : 0);
    return result;
  };

/** `sinf` and its kin are only other names in avr-libc, but `sqrtf` is a function of floats. */
const aliasOf = (name: string): string => (name === "sqrt" ? "" : `#define ${name}f ${name}`);

const declarations = (table: object, parameters: string): string =>
  Object.keys(table)
    .map((name) => `double ${name}(${parameters});\n${aliasOf(name)}`)
    .join("\n");

const LARGEST_RANDOM = 0x7fffffff;
const RANDOM_CYCLES = 800;
const REMAINDER_CYCLES = 634;

/** avr-libc's generator: Park and Miller's "minimal standard". */
function nextRandom(call: RuntimeCall, seedRegister: number): number {
  const seed = call.registers[seedRegister] || 123459876;
  const next = (16807 * (seed % 127773) - 2836 * Math.trunc(seed / 127773)) | 0;
  call.registers[seedRegister] = next < 0 ? next + LARGEST_RANDOM : next;
  call.cycles += RANDOM_CYCLES;
  return call.registers[seedRegister] & LARGEST_RANDOM;
}

function randomBelow(call: RuntimeCall, limit: number): number {
  if (limit === 0) return 0;
  call.cycles += REMAINDER_CYCLES;
  return nextRandom(call, RANDOM_SEED) % limit;
}

export const maths: RuntimeModule = {
  header: `
#define PI 3.1415926535897932384626433832795
#define HALF_PI 1.5707963267948966192313216916398
#define TWO_PI 6.283185307179586476925286766559
#define DEG_TO_RAD 0.017453292519943295769236907684886
#define RAD_TO_DEG 57.295779513082320876798154814105
#define EULER 2.718281828459045235360287471352
#define M_PI PI
#define M_PI_2 HALF_PI
#define M_PI_4 0.78539816339744830962
#define M_1_PI 0.31830988618379067154
#define M_2_PI 0.63661977236758134308
#define M_E EULER
#define M_LN2 0.69314718055994530942
#define M_LN10 2.30258509299404568402
#define M_LOG2E 1.4426950408889634074
#define M_LOG10E 0.43429448190325182765
#define M_SQRT2 1.41421356237309504880
#define M_SQRT1_2 0.70710678118654752440
#define INFINITY (1.0 / 0.0)
#define NAN (0.0 / 0.0)
#define RAND_MAX 0x7FFF
#define radians(angle) ((angle) * DEG_TO_RAD)
#define degrees(angle) ((angle) * RAD_TO_DEG)
${declarations(OF_ONE, "double x")}
${declarations(OF_TWO, "double x, double y")}
float sqrtf(float x) { return sqrt(x); }
#define roundf round
long lround(double x);
long lrint(double x);
#define lroundf lround
double ldexp(double x, int exponent);
double fma(double x, double y, double z) { return x * y + z; }
double modf(double x, double *whole) { *whole = trunc(x); return x - *whole; }
float modff(float x, float *whole) { *whole = trunc(x); return x - *whole; }
int isnan(double x);
int isinf(double x);
int isfinite(double x);
int signbit(double x);
long labs(long x) { return x < 0 ? -x : x; }
struct div_t { int quot; int rem; };
struct ldiv_t { long quot; long rem; };
div_t div(int a, int b) { return {a / b, a % b}; }
ldiv_t ldiv(long a, long b) { return {a / b, a % b}; }

long map(long value, long fromLow, long fromHigh, long toLow, long toHigh) {
  return (value - fromLow) * (toHigh - toLow) / (fromHigh - fromLow) + toLow;
}

long random();
long random(long max);
long random(long min, long max);
void srandom(unsigned long seed);
void randomSeed(unsigned long seed) { if (seed != 0) srandom(seed); }
int rand();
void srand(unsigned int seed);
`,
  natives: {
    ...Object.fromEntries(
      Object.entries({ ...OF_ONE, ...OF_TWO }).map(([name, [cycles, compute]]) => [
        name,
        timed(cycles, (x, y) => compute(x, y)),
      ]),
    ),
    exp: withInverse(OF_ONE.exp),
    pow: withInverse(OF_TWO.pow),
    lround: timed(90, roundAway),
    lrint: timed(90, (x) => (Math.abs(x % 1) === 0.5 ? 2 * roundAway(x / 2) : roundAway(x))),
    ldexp: timed(70, (x, exponent) => x * 2 ** exponent),
    isnan: timed(50, (x) => Number.isNaN(x)),
    isinf: timed(50, (x) => (Math.abs(x) === Number.POSITIVE_INFINITY ? Math.sign(x) : 0)),
    isfinite: timed(10, (x) => Number.isFinite(x)),
    signbit: timed(4, (x) => x < 0 || Object.is(x, -0)),
    "random/0": (call) => nextRandom(call, RANDOM_SEED),
    "random/1": randomBelow,
    "random/2": (call, low, high) =>
      low >= high ? low : randomBelow(call, (high - low) | 0) + low,
    srandom: (call, seed) => {
      call.registers[RANDOM_SEED] = seed;
    },
    rand: (call) => nextRandom(call, RAND_SEED) & 0x7fff,
    srand: (call, seed) => {
      call.registers[RAND_SEED] = seed;
    },
  },
};
