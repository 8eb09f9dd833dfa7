import type { Frame } from "@uno/sketch/codegen/frame";
import { isGlobalRegister, type Location } from "@uno/sketch/codegen/linker";
import { load, locate, store } from "@uno/sketch/codegen/places";
import { emitValue, hasEffects } from "@uno/sketch/codegen/values";
import { Op } from "@uno/sketch/machine/opcodes";
import type { TypedExpression, TypedOf } from "@uno/sketch/semantics/typed-tree";
import { BOOL } from "@uno/sketch/semantics/types";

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

export function emitAssignment(f: Frame, node: TypedOf<"assign">, isUsed: boolean): number {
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
