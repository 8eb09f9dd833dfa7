import { WIDE_UNSIGNED, WideOp } from "@uno/sketch/machine/opcodes";

/** 64-bit arithmetic, not yet wrapped. Undefined for a division by zero. */
function computeWide(op: WideOp, left: bigint, right: bigint): bigint | undefined {
  switch (op) {
    case WideOp.Add:
      return left + right;
    case WideOp.Subtract:
      return left - right;
    case WideOp.Multiply:
      return left * right;
    case WideOp.Divide:
      return right === 0n ? undefined : left / right;
    case WideOp.Remainder:
      return right === 0n ? undefined : left % right;
    case WideOp.And:
      return left & right;
    case WideOp.Or:
      return left | right;
    case WideOp.Xor:
      return left ^ right;
    case WideOp.ShiftLeft:
      return left << (right & 63n);
    case WideOp.ShiftRight:
      return left >> (right & 63n);
    default:
      return left < right ? -1n : left > right ? 1n : 0n;
  }
}

export function joinHalves(low: number, high: number, signed: boolean): bigint {
  return (BigInt(signed ? high | 0 : high >>> 0) << 32n) | BigInt(low >>> 0);
}

export const lowHalf = (value: bigint): number => Number(BigInt.asIntN(32, value));
export const highHalf = (value: bigint): number => lowHalf(value >> 32n);

/** Carries out the Wide instruction at `pc`. False for a division by zero. */
export function executeWide(
  registers: Int32Array,
  floats: Float32Array,
  code: Int32Array,
  pc: number,
): boolean {
  const result = code[pc + 1];
  const op: WideOp = code[pc + 4] % WIDE_UNSIGNED;
  const read = (at: number) => joinHalves(registers[at], registers[at + 1], op === code[pc + 4]);
  if (op === WideOp.ToFloat) {
    floats[result] = Number(read(code[pc + 2]));
    return true;
  }
  const float = floats[code[pc + 2]];
  const value =
    op === WideOp.FromFloat
      ? BigInt(Number.isFinite(float) ? Math.trunc(float) : 0)
      : computeWide(op, read(code[pc + 2]), read(code[pc + 3]));
  if (value === undefined) return false;
  registers[result] = lowHalf(value);
  if (op !== WideOp.Compare) registers[result + 1] = highHalf(value);
  return true;
}
