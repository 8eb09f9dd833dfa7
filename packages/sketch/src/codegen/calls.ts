import { CYCLES } from "@uno/sketch/codegen/costs";
import type { Frame } from "@uno/sketch/codegen/frame";
import { bodyToInline, emitInline } from "@uno/sketch/codegen/inlining";
import type { InMemory } from "@uno/sketch/codegen/linker";
import { addressIn, move } from "@uno/sketch/codegen/places";
import { emitBefore, emitValue } from "@uno/sketch/codegen/values";
import { DISCARD, RESULT_HIGH } from "@uno/sketch/machine/layout";
import { Op } from "@uno/sketch/machine/opcodes";
import type { FunctionSymbol } from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { isWide } from "@uno/sketch/semantics/types";

/** From right to left, as avr-gcc does. */
export function emitArguments(f: Frame, args: TypedExpression[]): number[] {
  const registers: number[] = [];
  for (let i = args.length - 1; i >= 0; i--) {
    const register = emitBefore(f, args[i], args.slice(0, i));
    if (isWide(args[i].type)) registers.push(register + 1);
    registers.push(register);
  }
  return registers.reverse();
}

export function callWithRegisters(
  f: Frame,
  target: FunctionSymbol,
  args: number[],
  result: number,
): void {
  const { asm, linker } = f;
  if (target.body || target.type.returns.type.kind !== "float") f.calls++;
  if (target.body) {
    const linked = linker.function(target);
    const cycles = CYCLES.call + args.length;
    const inUse = linked === f.linked ? f.next - f.first : 0;
    const call = asm.emit(Op.Call, cycles, result, 0, args.length, ...args, inUse);
    linked.overhead.push([call, cycles]);
    linked.callers++;
    asm.referTo(linked.entry);
  } else {
    asm.emit(Op.CallNative, CYCLES.call, result, linker.native(target), args.length, ...args);
  }
}

/** An object is returned by making it at `resultPlace`, whose address goes first. */
export function emitCall(
  f: Frame,
  call: TypedOf<"call" | "indirectCall">,
  into: number | undefined,
  resultPlace?: InMemory,
): number {
  const body = call.kind === "call" && bodyToInline(f, call);
  if (body)
    return move(f, emitInline(f, call, body), into === DISCARD ? undefined : into, call.type);
  const { next } = f;
  const args = emitArguments(f, call.args);
  const pointer = call.kind === "call" ? findMethod(f, call, args[0]) : emitValue(f, call.pointer);
  if (resultPlace) args.unshift(addressIn(f, resultPlace));
  f.next = next;
  const result = into ?? f.register(call.type);
  if (pointer !== null) {
    f.calls++;
    f.asm.emit(Op.CallPointer, CYCLES.call + args.length, result, pointer, args.length, ...args, 0);
  } else if (call.kind === "call") {
    callWithRegisters(f, call.target, args, result);
  }
  if (isWide(call.type) && result !== DISCARD) move(f, RESULT_HIGH, result + 1);
  return result;
}

function findMethod(f: Frame, { target, isVirtual }: TypedOf<"call">, self: number): number | null {
  if (!isVirtual || !target.owner) return null;
  f.linker.callVirtually(target);
  const pointer = f.register();
  f.asm.emit(Op.LoadUnsigned, 2 * CYCLES.byte, pointer, self, target.owner.tableOffset);
  f.asm.emit(Op.FindMethod, 2 * CYCLES.byte, pointer, pointer, target.slot);
  return pointer;
}
