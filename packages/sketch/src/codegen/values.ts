import { newLabel } from "@uno/sketch/codegen/assembler";
import { emitBranch } from "@uno/sketch/codegen/branches";
import { emitCall } from "@uno/sketch/codegen/calls";
import { arithmeticCycles, CYCLES } from "@uno/sketch/codegen/costs";
import type { Frame } from "@uno/sketch/codegen/frame";
import { isGlobalRegister, type Location } from "@uno/sketch/codegen/linker";
import { assignObject, emitChoice, emitInto } from "@uno/sketch/codegen/objects";
import {
  addressIn,
  at,
  load,
  locate,
  locateInMemory,
  move,
  store,
} from "@uno/sketch/codegen/places";
import { constantBits } from "@uno/sketch/codegen/static-data";
import { DISCARD, ZERO } from "@uno/sketch/machine/layout";
import { Op, WIDE_UNSIGNED, WideOp } from "@uno/sketch/machine/opcodes";
import { steadyValue } from "@uno/sketch/semantics/evaluation";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { BOOL, isScalar, isWide, sizeOf, type Type } from "@uno/sketch/semantics/types";
import type { ArithmeticOperator } from "@uno/sketch/syntax/tree";

/** For int, unsigned int, long, unsigned long and float, and then for 64 bits. */
const OPERATIONS: Record<ArithmeticOperator, [Op, Op, Op, Op, Op, WideOp]> = {
  "+": [Op.AddInt, Op.AddUnsigned, Op.AddLong, Op.AddLong, Op.AddFloat, WideOp.Add],
  "-": [
    Op.SubtractInt,
    Op.SubtractUnsigned,
    Op.SubtractLong,
    Op.SubtractLong,
    Op.SubtractFloat,
    WideOp.Subtract,
  ],
  "*": [
    Op.MultiplyInt,
    Op.MultiplyUnsigned,
    Op.MultiplyLong,
    Op.MultiplyLong,
    Op.MultiplyFloat,
    WideOp.Multiply,
  ],
  "/": [Op.Divide, Op.Divide, Op.Divide, Op.DivideUnsigned, Op.DivideFloat, WideOp.Divide],
  "%": forIntegers(Op.Remainder, Op.RemainderUnsigned, WideOp.Remainder),
  "<<": forIntegers(Op.ShiftLeft, Op.ShiftLeft, WideOp.ShiftLeft),
  ">>": forIntegers(Op.ShiftRight, Op.ShiftRightUnsigned, WideOp.ShiftRight),
  "&": forIntegers(Op.And, Op.And, WideOp.And),
  "|": forIntegers(Op.Or, Op.Or, WideOp.Or),
  "^": forIntegers(Op.Xor, Op.Xor, WideOp.Xor),
};

function forIntegers(op: Op, unsignedLong: Op, wide: WideOp): [Op, Op, Op, Op, Op, WideOp] {
  return [op, op, op, unsignedLong, op, wide];
}

const isSigned = (type: Type): boolean => type.kind === "integer" && type.signed;

const operationFor = (operator: ArithmeticOperator, type: Type): Op =>
  OPERATIONS[operator][
    type.kind === "float" ? 4 : (sizeOf(type) & 4) / 2 + Number(!isSigned(type))
  ] as Op;

/**
 * Returns the register with a scalar's value: `into` if that is given, and else perhaps a
 * variable's own. Only the last instruction on each path writes to `into`.
 */
export function emitValue(f: Frame, value: TypedExpression, into?: number): number {
  const { linker } = f;
  const { type } = value;
  // Here gcc's own answer differs from the board's, so it matters which of them works it out.
  const isDelicate =
    value.kind === "convert"
      ? value.operand.type.kind === "float"
      : value.kind === "call" && type.kind === "float";
  const known = constantBits(value, isDelicate ? steadyValue(value) : value.constant);
  if (known) {
    return move(
      f,
      known.length > 1 ? linker.constantRun(known) : linker.constant(known[0]),
      into,
      type,
    );
  }
  switch (value.kind) {
    case "address":
      return addressIn(f, locateInMemory(f, value.place, into), into);
    case "function":
      return move(f, linker.constant(linker.functionPointer(value.target)), into);
    case "methodTable":
      return move(f, linker.constant(linker.methodTable(value.record)), into);
    case "convert":
      return type === BOOL ? emitTruth(f, value, into) : emitConversion(f, value, into);
    case "negate":
      return emitNegation(f, value, into);
    case "arithmetic":
      return emitArithmetic(f, value, into);
    case "not":
    case "compare":
    case "logical":
      return emitTruth(f, value, into);
    case "conditional": {
      const result = into ?? f.register(type);
      emitChoice(f, value, (arm) => emitValue(f, arm, result));
      return result;
    }
    case "sequence":
      emitEffect(f, value.first);
      return emitValue(f, value.last, into);
    case "assign":
      return move(f, emitAssignment(f, value, true), into, type);
    case "previous":
      return move(f, f.previous, into, type);
    case "call":
    case "indirectCall":
      return emitCall(f, value, into);
    case "place": {
      const address = emitValue(f, value.address);
      emitInto(f, value.value, at(address));
      return move(f, address, into);
    }
    default:
      return load(f, locate(f, value), type, into);
  }
}

/** Evaluates for the side effects alone. */
export function emitEffect(f: Frame, value: TypedExpression): void {
  const { next } = f;
  if (value.constant !== undefined || value.kind === "variable") return;
  if (value.kind === "assign") {
    if (isScalar(value.type)) emitAssignment(f, value, false);
    else assignObject(f, value);
  } else if (value.kind === "convert") {
    emitEffect(f, value.operand);
  } else if (value.kind === "dereference") {
    emitEffect(f, value.pointer);
  } else if (value.kind === "sequence") {
    emitEffect(f, value.first);
    emitEffect(f, value.last);
  } else if (value.kind === "conditional") {
    emitChoice(f, value, (arm) => emitEffect(f, arm));
  } else if (value.type.kind === "record" || value.type.kind === "array") {
    locate(f, value);
  } else if (value.kind === "call" || value.kind === "indirectCall") {
    emitCall(f, value, DISCARD);
  } else {
    emitValue(f, value);
  }
  f.next = next;
}

function hasEffects(value: TypedExpression): boolean {
  if ("operand" in value) return hasEffects(value.operand);
  if ("left" in value) return hasEffects(value.right) || hasEffects(value.left);
  return value.kind === "call" || value.kind === "indirectCall" || value.kind === "assign";
}

/** Evaluates an operand so that the calls among the later ones cannot change it. */
export function emitBefore(f: Frame, value: TypedExpression, later: TypedExpression[]): number {
  const register = emitValue(f, value);
  const isAtRisk = isGlobalRegister(register) && later.some(hasEffects);
  return isAtRisk ? move(f, register, f.register(value.type), value.type) : register;
}

function emitTruth(f: Frame, test: TypedExpression, into: number | undefined): number {
  const { asm, next } = f;
  const operand = test.kind === "not" ? test.operand : test;
  const number = operand.kind === "convert" ? operand.operand : operand;
  const isPlain = number.type.kind !== "float" && !isWide(number.type);
  if (test.kind === "not" && isPlain) {
    const value = emitValue(f, number);
    f.next = next;
    const result = into ?? f.register();
    asm.emit(Op.IsZero, 3, result, value);
    return result;
  }
  const [otherwise, end] = [newLabel(), newLabel()];
  emitBranch(f, test, false, otherwise);
  const result = into ?? f.register();
  move(f, f.linker.constant(1), result);
  asm.jump(end);
  asm.bind(otherwise);
  move(f, ZERO, result);
  asm.bind(end);
  return result;
}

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

export function emitWide(
  f: Frame,
  op: WideOp,
  type: Type,
  left: number,
  right: number,
  cycles: number,
): number {
  const result = f.register(type);
  f.asm.emit(Op.Wide, cycles, result, left, right, op + (isSigned(type) ? 0 : WIDE_UNSIGNED));
  return result;
}

function widen(f: Frame, value: number, from: Type, to: Type): number {
  if (isWide(from)) return value;
  if (from.kind === "float")
    return emitWide(f, WideOp.FromFloat, to, value, ZERO, CYCLES.fromFloat);
  const result = f.register(to);
  move(f, value, result);
  f.asm.emit(Op.ShiftRight, 4, result + 1, isSigned(from) ? value : ZERO, f.linker.constant(31));
  return result;
}

function emitConversion(f: Frame, { operand, type }: TypedOf<"convert">, into?: number): number {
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

function emitNegation(f: Frame, { operand, type }: TypedOf<"negate">, into?: number): number {
  const value = emitValue(f, operand);
  if (isWide(type)) {
    const zero = f.linker.constantRun([0, 0]);
    return move(f, emitWide(f, WideOp.Subtract, type, zero, value, CYCLES.wide), into, type);
  }
  const result = into ?? f.register();
  if (type.kind === "float") f.asm.emit(Op.Xor, 1, result, value, f.linker.constant(1 << 31));
  else f.asm.emit(operationFor("-", type), sizeOf(type) + 1, result, ZERO, value);
  return result;
}

function emitArithmetic(f: Frame, node: TypedOf<"arithmetic">, into?: number): number {
  const { operator, type } = node;
  const { next } = f;
  // avr-gcc makes a call first where the order of the operands does not matter.
  const isSwapped = "+*&|^".includes(operator) || node.left.kind === "previous";
  const left = emitBefore(f, node.left, isSwapped ? [] : [node.right]);
  const right = emitValue(f, node.right);
  const cycles = arithmeticCycles(node);
  if (isWide(type)) {
    const other = widen(f, right, node.right.type, type);
    return move(f, emitWide(f, OPERATIONS[operator][5], type, left, other, cycles), into, type);
  }
  f.next = next;
  const result = into ?? f.register();
  f.asm.emit(operationFor(operator, type), cycles, result, left, right);
  const mayOverflow =
    operator === "<<" || (operator === "/" && isSigned(type) && (node.right.constant ?? -1) === -1);
  return mayOverflow ? narrow(f, result, type, result) : result;
}

/** A store cuts the value down by itself. */
function withoutNarrowing(value: TypedExpression): TypedExpression {
  if (value.kind !== "convert" || value.type === BOOL || value.constant !== undefined) return value;
  const { operand, type } = value;
  const isCut =
    operand.type.kind === "integer" && type.kind === "integer" && type.size < operand.type.size;
  return isCut ? operand : value;
}

/** The same place, even if the variables that lead to it change before it is written. */
function pinned(f: Frame, location: Location): Location {
  const keep = (register: number) => {
    const copy = f.register();
    f.asm.emit(Op.Move, 0, copy, register);
    return copy;
  };
  if (location.kind === "indexed") return { ...location, index: keep(location.index) };
  const isMovable = location.kind === "memory" && isGlobalRegister(location.base);
  return isMovable ? { ...location, base: keep(location.base) } : location;
}

function emitAssignment(f: Frame, node: TypedOf<"assign">, isUsed: boolean): number {
  const { target, type, mode } = node;
  const location = hasEffects(node.value) ? pinned(f, locate(f, target)) : locate(f, target);
  const outer = f.previous;
  if (mode !== "plain") {
    const kept = mode === "postfix" && isUsed ? f.register(type) : undefined;
    f.previous = load(f, location, type, kept);
  }
  const { previous } = f;
  const own = location.kind === "register" ? location.register : undefined;
  const value = emitValue(
    f,
    own !== undefined || isUsed ? node.value : withoutNarrowing(node.value),
    own,
  );
  f.previous = outer;
  store(f, location, type, value);
  if (target.kind === "variable" && target.variable.isVolatile && mode !== "plain")
    f.asm.last.cycles++;
  if (mode === "postfix") return previous;
  return isUsed && location.kind === "memory" && location.bits ? load(f, location, type) : value;
}
