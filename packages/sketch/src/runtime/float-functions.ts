// The board's maths functions are short polynomials, worked with 32 bits of mantissa and cut off
// rather than rounded. Their errors show: `int x = pow(2, n)` is 3 for n = 2. So they are the same here.

const { fround, abs, floor, trunc } = Math;
const double = new DataView(new ArrayBuffer(8));

/** Keeps that many bits of the mantissa, of which a float has 24. */
function cut(value: number, bits: 24 | 32): number {
  double.setFloat64(0, value);
  double.setInt32(4, double.getInt32(4) & (-1 << (53 - bits)));
  return double.getFloat64(0);
}

function exponentOf(value: number): number {
  double.setFloat64(0, value);
  return ((double.getInt32(0) >> 20) & 0x7ff) - 1023;
}

/** The smaller term loses the bits that the larger one has no place for. */
function add(a: number, b: number): number {
  if (abs(a) < abs(b)) return add(b, a);
  if (b === 0) return a;
  const unit = 2 ** (exponentOf(a) - 31);
  const steps = b / unit;
  return cut(a + unit * (a < 0 ? Math.ceil(steps) : floor(steps)), 32);
}

/** A table of coefficients, highest power first, as the board stores it. */
const table = (...coefficients: number[]): number[] =>
  coefficients.map((value, i) => (i === 0 ? fround(value) : cut(value * (1 + 2 ** -33), 32)));

function polynomial(coefficients: number[], x: number): number {
  let sum = coefficients[0];
  for (let i = 1; i < coefficients.length; i++)
    sum = add(cut(cut(sum, 24) * x, 32), coefficients[i]);
  return sum;
}

const oddPolynomial = (coefficients: number[], x: number): number =>
  fround(cut(polynomial(coefficients, fround(x * x)), 24) * x);

// Abramowitz and Stegun, Handbook of Mathematical Functions, chapter 4, and Taylor's series.
const HALF_POWER = table(
  -0.0000108635,
  0.0001474911,
  -0.00132824,
  0.0096159779,
  -0.0555036542,
  0.2402264688,
  -0.6931471802,
  1,
);
const LOG_NEAR_ONE = table(-1 / 8, 1 / 7, -1 / 6, 1 / 5, -1 / 4, 1 / 3, -1 / 2, 1, 0);
const LOG = table(
  -0.0064535442,
  0.0360884937,
  -0.0953293897,
  0.1676540711,
  -0.2407338084,
  0.3317990258,
  -0.4998741238,
  0.9999964239,
  0,
);
const SINE = table(-0.0000000239, 0.0000027526, -0.000198409, 0.0083333315, -0.1666666664, 1);
const TANGENT = table(
  0.0095168091,
  0.002900525,
  0.0245650893,
  0.0533740603,
  0.1333923995,
  0.3333314036,
  1,
);
const ARC_TANGENT = table(
  0.0028662257,
  -0.0161657367,
  0.0429096138,
  -0.07528964,
  0.1065626393,
  -0.1420889944,
  0.1999355085,
  -0.3333314528,
  1,
);

const ARC_COSINE = table(
  -0.0012624911,
  0.0066700901,
  -0.0170881256,
  0.030891881,
  -0.0501743046,
  0.0889789874,
  -0.2145988016,
  1.570796305,
);
const SMALL_ARC_SINE = table(15 / 336, 3 / 40, 1 / 6, 1);

const QUARTER_TURN = cut(Math.PI / 2, 32);

export function exp(x: number): number {
  if (!(abs(x) < 128)) return Math.exp(x * 1000);
  const twos = cut(abs(x) * fround(Math.LOG2E), 24);
  const falling = fround(cut(polynomial(HALF_POWER, twos % 1), 24) * 2 ** -trunc(twos));
  return x < 0 ? falling : fround(1 / falling);
}

export function log(x: number): number {
  if (!(x > 0 && Number.isFinite(x))) return Math.log(x);
  const twos = exponentOf(x) + Number(x / 2 ** exponentOf(x) >= 1.75);
  const rest = x / 2 ** twos - 1;
  const fraction = polynomial(rest < 0.1875 ? LOG_NEAR_ONE : LOG, rest);
  return fround(add(cut(twos * fround(Math.LN2), 32), fraction));
}

export const log10 = (x: number): number => log(x) * fround(Math.LOG10E);

export function pow(x: number, y: number): number {
  if (y === 0 || x === 1) return 1;
  if (x < 0 && Number.isFinite(x) && Number.isFinite(y) && !Number.isInteger(y)) return Number.NaN;
  const size = exp(fround(log(abs(x)) * y));
  return x < 0 && abs(y % 2) === 1 ? -size : size;
}

function quartersIn(x: number): number {
  return Math.round((abs(x) - (abs(x) % QUARTER_TURN)) / QUARTER_TURN);
}

function sine(x: number, extraQuarters: number): number {
  const quarters = (quartersIn(x) % 4) + extraQuarters;
  const rest = abs(x) % QUARTER_TURN;
  const angle = fround(quarters & 1 ? add(rest, -QUARTER_TURN) : rest);
  return oddPolynomial(SINE, (quarters + 1) & 2 ? -angle : angle);
}

export const sin = (x: number): number => sine(x, x < 0 ? 2 : 0);
export const cos = (x: number): number => sine(x, 1);

export function tan(x: number): number {
  const isOdd = quartersIn(x) % 2 === 1;
  const rest = abs(x) % QUARTER_TURN;
  const isSteep = rest > QUARTER_TURN / 2;
  const slope = oddPolynomial(TANGENT, isSteep ? fround(add(QUARTER_TURN, -rest)) : cut(rest, 24));
  const size = isSteep === isOdd ? slope : 1 / slope;
  return isOdd === x < 0 ? size : -size;
}

export function atan(x: number): number {
  const small = abs(x) > 1 ? fround(1 / x) : x;
  const angle = fround(polynomial(ARC_TANGENT, fround(small * small))) * small;
  return fround(abs(x) > 1 ? add(Math.sign(x) * QUARTER_TURN, -cut(angle, 32)) : angle);
}

function arcCosine(size: number): number {
  return cut(fround(Math.sqrt(fround(1 - size))) * fround(polynomial(ARC_COSINE, size)), 32);
}

export const acos = (x: number): number =>
  x < 0 ? add(2 * QUARTER_TURN, -arcCosine(-x)) : arcCosine(x);

export const asin = (x: number): number =>
  abs(x) < 0.2431640625
    ? oddPolynomial(SMALL_ARC_SINE, x)
    : Math.sign(x) * add(QUARTER_TURN, -arcCosine(abs(x)));

export function atan2(y: number, x: number): number {
  if (!Number.isFinite(x + y)) return Math.atan2(y, x);
  if (x === 0 && y === 0) return 0;
  const halfTurn = (y < 0 ? -1 : 1) * fround(Math.PI);
  if (abs(y) > abs(x)) return halfTurn / 2 - atan(fround(x / y));
  return atan(fround(y / x)) + (x < 0 ? halfTurn : 0);
}
