import { CYCLES } from "@uno/sketch/codegen/costs";
import type { Frame } from "@uno/sketch/codegen/frame";
import { type InMemory, isGlobalRegister, type Location } from "@uno/sketch/codegen/linker";
import { destroyLater, emitInto } from "@uno/sketch/codegen/objects";
import { emitValue } from "@uno/sketch/codegen/values";
import { Op } from "@uno/sketch/machine/opcodes";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { INT, isSigned, isWide, sizeOf, type Type } from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

export const at = (base: number, offset = 0, bits?: InMemory["bits"]): InMemory => ({
  kind: "memory",
  base,
  offset,
  bits,
});

export function locate(f: Frame, place: TypedExpression): Location {
  const { linker } = f;
  switch (place.kind) {
    case "text":
      return at(linker.constant(linker.data.text(place.bytes, place.inFlash)));
    case "variable":
      return f.locals.get(place.variable) ?? linker.static(place.variable);
    case "field": {
      const { base, offset } = locateInMemory(f, place.object);
      return at(base, offset + place.field.offset, place.field.bits);
    }
    case "element":
      return locateElement(f, place);
    case "dereference":
      return place.pointer.kind === "address"
        ? locateInMemory(f, place.pointer.place)
        : at(emitValue(f, place.pointer));
    default: {
      const location = f.memory(sizeOf(place.type));
      emitInto(f, place.kind === "temporary" ? place.value : place, location);
      destroyLater(f, place.type, location);
      return location;
    }
  }
}

/** An element's address, if it has to be worked out, goes to `into` where that is given. */
export function locateInMemory(f: Frame, place: TypedExpression, into?: number): InMemory {
  return inMemory(f, locate(f, place), sizeOf(place.type), into);
}

function inMemory(f: Frame, location: Location, size: number, into?: number): InMemory {
  if (location.kind === "memory") return location;
  if (location.kind === "register") throw new Error("a variable in a register has no address");
  const { base, index, bias, length, name } = location;
  const address = into ?? f.register();
  f.linker.arrayNames.set(f.asm.here, name);
  f.asm.emit(Op.Element, 1, address, base, index, length, bias, size);
  return at(address);
}

const indexCycles = (size: number): number => (size === 1 ? 2 : size === 2 ? 4 : 6);

function nameOf(array: TypedExpression): string {
  if (array.kind === "variable") return array.variable.name;
  if (array.kind === "field") return array.field.name;
  if (array.kind === "dereference") return nameOf(array.pointer);
  return array.kind === "element" ? `${nameOf(array.array)}[…]` : "[…]";
}

/** `i + 1` as `i` and 1, since the instructions that index can add a literal themselves. */
function splitIndex(index: TypedExpression): [TypedExpression, number] {
  if (index.kind !== "arithmetic" || index.type !== INT) return [index, 0];
  const { operator, left, right } = index;
  if (right.constant === undefined || (operator !== "+" && operator !== "-")) return [index, 0];
  return [left, operator === "+" ? right.constant : -right.constant];
}

function locateElement(f: Frame, { array, index, type }: TypedOf<"element">): Location {
  const size = sizeOf(type);
  const length = array.type.kind === "array" ? array.type.length : null;
  const whole = array.type.kind === "array" ? locateInMemory(f, array) : at(emitValue(f, array));
  if (length && index.constant !== undefined && index.constant >= 0 && index.constant < length) {
    return at(whole.base, whole.offset + index.constant * size);
  }
  const base = addressIn(f, whole);
  const [variablePart, bias] = length ? splitIndex(index) : [index, 0];
  const position = emitValue(f, variablePart);
  const name = nameOf(array);
  if (variablePart.kind === "variable") f.asm.pendingMovable += indexCycles(size);
  else f.asm.pendingCycles += indexCycles(size);
  if (length) {
    const indexed: Location = { kind: "indexed", base, index: position, bias, length, name };
    return isWide(type) || !liesInVariable(array) ? inMemory(f, indexed, size) : indexed;
  }
  const address = f.register();
  if (f.asm.line === HEADER_LINE && size === 1) {
    // A library may read past the end of what it is given, as it does on the board.
    f.asm.emit(Op.AddUnsigned, 2, address, base, position);
  } else {
    f.linker.arrayNames.set(f.asm.here, name);
    f.asm.emit(Op.PointerElement, 1, address, base, position, size);
  }
  return at(address);
}

/** An array that is reached through a pointer may lie anywhere, so its address is checked too. */
function liesInVariable(place: TypedExpression): boolean {
  if (place.kind === "field") return liesInVariable(place.object);
  if (place.kind === "element")
    return place.array.type.kind === "array" && liesInVariable(place.array);
  return place.kind === "variable" && place.variable.storage !== "flash";
}

export function addressIn(f: Frame, { base, offset }: InMemory, into?: number): number {
  const known = f.linker.constantIn(base);
  if (known !== undefined) return move(f, f.linker.constant(known + offset), into);
  if (offset === 0) return move(f, base, into);
  const address = into ?? f.register();
  f.asm.emit(Op.AddUnsigned, 1, address, base, f.linker.constant(offset));
  return address;
}

/** Returns where the value is: it stays put where no register is asked for. */
export function move(f: Frame, from: number, into: number | undefined, type?: Type): number {
  if (into === undefined || into === from) return from;
  f.asm.emit(Op.Move, 1, into, from);
  if (type && isWide(type)) f.asm.emit(Op.Move, 4, into + 1, from + 1);
  return into;
}

/** The place of a type's load among the five kinds, which all lists of loads share. */
function loadKind(type: Type): number {
  const size = sizeOf(type);
  if (size >= 4) return Op.LoadLong - Op.LoadChar;
  return 2 * (size - 1) + (isSigned(type) ? 0 : 1);
}

const storeKind = (size: number): number => Math.min(size >> 1, 2);

const bytesAround = ({ shift, width }: { shift: number; width: number }): number =>
  shift + width <= 8 ? 1 : shift + width <= 16 ? 2 : 4;

function loadBytesAround(f: Frame, { base, offset }: InMemory, size: number): number {
  const register = f.register();
  const op = size === 1 ? Op.LoadByte : size === 2 ? Op.LoadUnsigned : Op.LoadLong;
  f.asm.emit(op, CYCLES.byte * size, register, base, offset);
  return register;
}

export function load(f: Frame, location: Location, type: Type, into?: number): number {
  const { asm, linker } = f;
  const cycles = CYCLES.byte * sizeOf(type);
  if (location.kind === "register") {
    if (location.isVolatile) asm.pendingCycles += cycles;
    else if (isGlobalRegister(location.register)) asm.pendingMovable += cycles;
    return move(f, location.register, into, type);
  }
  if (location.kind === "indexed") {
    const { base, index, bias, length, name } = location;
    const result = into ?? f.register();
    linker.arrayNames.set(asm.here, name);
    const op = Op.LoadCharAt + loadKind(type);
    asm.emit(op, cycles, result, base, index, length, bias);
    return result;
  }
  const { base, offset, bits } = location;
  if (bits) {
    const value = loadBytesAround(f, location, bytesAround(bits));
    const op =
      type.kind === "integer" && type.signed && !type.enumeration
        ? Op.ShiftRight
        : Op.ShiftRightUnsigned;
    asm.emit(Op.ShiftLeft, 1, value, value, linker.constant(32 - bits.shift - bits.width));
    asm.emit(op, 1, into ?? value, value, linker.constant(32 - bits.width));
    return into ?? value;
  }
  const result = isWide(type) ? f.register(type) : (into ?? f.register());
  asm.emit(Op.LoadChar + loadKind(type), cycles, result, base, offset);
  if (isWide(type)) asm.emit(Op.LoadLong, 0, result + 1, base, offset + 4);
  return move(f, result, into, type);
}

export function store(f: Frame, location: Location, type: Type, value: number): void {
  const { asm, linker } = f;
  const size = sizeOf(type);
  const cycles = CYCLES.byte * size;
  if (location.kind === "register") {
    move(f, value, location.register, type);
    if (!isGlobalRegister(location.register)) return;
    asm.last.cycles += cycles;
    if (!location.isVolatile) asm.last.movable += cycles;
  } else if (location.kind === "indexed") {
    const { base, index, bias, length, name } = location;
    linker.arrayNames.set(asm.here, name);
    asm.emit(Op.Store8At + storeKind(size), cycles, value, base, index, length, bias);
  } else if (location.bits) {
    const { shift, width } = location.bits;
    const mask = (2 ** width - 1) << shift;
    const bytes = bytesAround(location.bits);
    const [kept, moved] = [loadBytesAround(f, location, bytes), f.register()];
    asm.emit(Op.And, 1, kept, kept, linker.constant(~mask));
    asm.emit(Op.ShiftLeft, 1, moved, value, linker.constant(shift));
    asm.emit(Op.And, 1, moved, moved, linker.constant(mask));
    asm.emit(Op.Or, 1, kept, kept, moved);
    asm.emit(Op.Store8 + storeKind(bytes), CYCLES.byte, kept, location.base, location.offset);
  } else {
    asm.emit(Op.Store8 + storeKind(size), cycles, value, location.base, location.offset);
    if (isWide(type)) asm.emit(Op.Store32, 0, value + 1, location.base, location.offset + 4);
  }
}
