import { newLabel } from "@uno/sketch/codegen/assembler";
import { emitBranch } from "@uno/sketch/codegen/branches";
import { callWithRegisters, emitArguments, emitCall } from "@uno/sketch/codegen/calls";
import { CYCLES } from "@uno/sketch/codegen/costs";
import type { Frame } from "@uno/sketch/codegen/frame";
import type { InMemory } from "@uno/sketch/codegen/linker";
import { addressIn, at, locateInMemory, store } from "@uno/sketch/codegen/places";
import { emitEffect, emitValue } from "@uno/sketch/codegen/values";
import { DISCARD } from "@uno/sketch/machine/layout";
import { Op } from "@uno/sketch/machine/opcodes";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { destructorOf, elementOf, isScalar, sizeOf, type Type } from "@uno/sketch/semantics/types";

/** Makes a value of any type in memory that holds nothing yet. */
export function emitInto(f: Frame, value: TypedExpression, to: InMemory): void {
  const { next } = f;
  if (isScalar(value.type)) store(f, to, value.type, emitValue(f, value));
  else emitObject(f, value, to);
  f.next = next;
}

function emitObject(f: Frame, value: TypedExpression, to: InMemory): void {
  const size = sizeOf(value.type);
  switch (value.kind) {
    case "aggregate":
      if (value.clear && !isCovered(value)) clear(f, to, f.linker.constant(size), size);
      for (const { offset, bits, value: part } of value.parts) {
        emitInto(f, part, at(to.base, to.offset + offset, bits));
      }
      return;
    case "construct": {
      const args = emitArguments(f, value.args);
      if (value.clear) clear(f, to, f.linker.constant(size), size);
      callWithRegisters(f, value.target, [addressIn(f, to), ...args], DISCARD);
      return;
    }
    case "call":
    case "indirectCall":
      emitCall(f, value, DISCARD, to);
      return;
    case "conditional":
      emitChoice(f, value, (arm) => emitInto(f, arm, to));
      return;
    case "sequence":
      emitEffect(f, value.first);
      emitInto(f, value.last, to);
      return;
    default:
      copy(
        f,
        to,
        value.kind === "assign" ? assignObject(f, value) : locateInMemory(f, value),
        size,
      );
  }
}

const isCovered = ({ parts, type }: TypedOf<"aggregate">): boolean =>
  parts.every(({ bits, value }) => !bits && value.kind !== "construct") &&
  parts.reduce((bytes, { value }) => bytes + sizeOf(value.type), 0) === sizeOf(type);

export function clear(f: Frame, to: InMemory, size: number, typicalSize: number): void {
  f.asm.emit(Op.Clear, CYCLES.clearedByte * typicalSize, addressIn(f, to), size);
}

function copy(f: Frame, to: InMemory, from: InMemory, size: number): void {
  f.asm.emit(Op.Copy, CYCLES.copiedByte * size, addressIn(f, to), addressIn(f, from), size);
}

export function assignObject(f: Frame, { target, value }: TypedOf<"assign">): InMemory {
  const to = locateInMemory(f, target);
  copy(f, to, locateInMemory(f, value), sizeOf(target.type));
  return to;
}

/** Each arm of `?:` clears up its own temporaries, since only one of them runs. */
export function emitChoice(
  f: Frame,
  { test, whenTrue, whenFalse }: TypedOf<"conditional">,
  emitArm: (arm: TypedExpression) => void,
): void {
  const [otherwise, end] = [newLabel(), newLabel()];
  emitBranch(f, test, false, otherwise);
  f.scoped(() => emitArm(whenTrue));
  f.asm.jump(end);
  f.asm.bind(otherwise);
  f.scoped(() => emitArm(whenFalse));
  f.asm.bind(end);
}

export function destroyLater(f: Frame, type: Type, { base, offset }: InMemory): void {
  const destructor = destructorOf(type);
  if (!destructor) return;
  const step = sizeOf(elementOf(type));
  f.cleanups.push(() => {
    const address = f.register();
    for (let start = sizeOf(type) - step; start >= 0; start -= step) {
      callWithRegisters(f, destructor, [addressIn(f, at(base, offset + start), address)], DISCARD);
    }
  });
}
