import { emitArithmetic, emitNegation } from "@uno/sketch/codegen/arithmetic";
import { newLabel } from "@uno/sketch/codegen/assembler";
import { emitAssignment } from "@uno/sketch/codegen/assignments";
import { emitBranch } from "@uno/sketch/codegen/branches";
import { emitCall } from "@uno/sketch/codegen/calls";
import { emitConversion } from "@uno/sketch/codegen/conversions";
import type { Frame } from "@uno/sketch/codegen/frame";
import { isGlobalRegister } from "@uno/sketch/codegen/linker";
import { assignObject, emitChoice, emitInto } from "@uno/sketch/codegen/objects";
import { addressIn, at, load, locate, locateInMemory, move } from "@uno/sketch/codegen/places";
import { constantBits } from "@uno/sketch/codegen/static-data";
import { DISCARD, ZERO } from "@uno/sketch/machine/layout";
import { Op } from "@uno/sketch/machine/opcodes";
import { steadyValue } from "@uno/sketch/semantics/evaluation";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import { BOOL, isScalar, isWide } from "@uno/sketch/semantics/types";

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

export function hasEffects(value: TypedExpression): boolean {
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
