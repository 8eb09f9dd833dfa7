import { emitWide } from "@uno/sketch/codegen/arithmetic";
import { CYCLES } from "@uno/sketch/codegen/costs";
import type { Frame } from "@uno/sketch/codegen/frame";
import { move } from "@uno/sketch/codegen/places";
import { emitValue } from "@uno/sketch/codegen/values";
import { ZERO } from "@uno/sketch/machine/layout";
import { Op, WideOp } from "@uno/sketch/machine/opcodes";
import type { TypedOf } from "@uno/sketch/semantics/typed-tree";
import { BOOL, isScalar, isSigned, isWide, sizeOf, type Type } from "@uno/sketch/semantics/types";

/** Cuts a register's value down to what a type of one or two bytes holds. */
export function narrow(f: Frame, value: number, type: Type, into: number | undefined): number {
  if (!isScalar(type) || sizeOf(type) >= 4) return move(f, value, into);
  const result = into ?? f.register();
  f.asm.emit(Op.ToChar + 2 * (sizeOf(type) - 1) + Number(!isSigned(type)), 0, result, value);
  return result;
}

const holdsAllOf = (to: Type, from: Type): boolean =>
  from === BOOL ||
  (isSigned(to) === isSigned(from)
    ? sizeOf(to) >= sizeOf(from)
    : isSigned(to) && sizeOf(to) > sizeOf(from));

export function widen(f: Frame, value: number, from: Type, to: Type): number {
  if (isWide(from)) return value;
  if (from.kind === "float")
    return emitWide(f, WideOp.FromFloat, to, value, ZERO, CYCLES.fromFloat);
  const result = f.register(to);
  move(f, value, result);
  f.asm.emit(Op.ShiftRight, 4, result + 1, isSigned(from) ? value : ZERO, f.linker.constant(31));
  return result;
}

export function emitConversion(
  f: Frame,
  { operand, type }: TypedOf<"convert">,
  into?: number,
): number {
  const from = operand.type;
  if (isWide(type)) return move(f, widen(f, emitValue(f, operand), from, type), into, type);
  const isFloat = type.kind === "float";
  if (isFloat === (from.kind === "float") && !isWide(from)) {
    if (sizeOf(type) === 4 || holdsAllOf(type, from)) return emitValue(f, operand, into);
  }
  const { next } = f;
  const value = emitValue(f, operand);
  if (isWide(from)) {
    if (!isFloat) return narrow(f, value, type, into);
    return move(f, emitWide(f, WideOp.ToFloat, from, value, value, CYCLES.toFloat), into);
  }
  f.next = next;
  const result = into ?? f.register();
  if (isFloat) {
    const op = isSigned(from) ? Op.SignedToFloat : Op.UnsignedToFloat;
    f.asm.emit(op, CYCLES.toFloat, result, value);
    return result;
  }
  if (from.kind !== "float") return narrow(f, value, type, result);
  f.asm.emit(
    isSigned(type) ? Op.FloatToSigned : Op.FloatToUnsigned,
    CYCLES.fromFloat,
    result,
    value,
  );
  return narrow(f, result, type, result);
}
