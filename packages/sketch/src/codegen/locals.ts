import { newLabel } from "@uno/sketch/codegen/assembler";
import type { Frame } from "@uno/sketch/codegen/frame";
import type { InMemory, Linker, Location } from "@uno/sketch/codegen/linker";
import { clear, destroyLater, emitInto } from "@uno/sketch/codegen/objects";
import { addressIn, at, move, store } from "@uno/sketch/codegen/places";
import { emitValue } from "@uno/sketch/codegen/values";
import { STACK_POINTER, ZERO } from "@uno/sketch/machine/layout";
import { Op } from "@uno/sketch/machine/opcodes";
import type { CodeRange } from "@uno/sketch/machine/program";
import type { Variable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression } from "@uno/sketch/semantics/typed-tree";
import { isScalar, sizeOf, storedType } from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

const TYPICAL_ARRAY_BYTES = 16;

/** Lists a variable for the learner to watch. An open scope is closed by its block. */
export function showVariable(
  linker: Linker,
  variable: Variable,
  location: Location,
  scope: CodeRange | null,
): void {
  const { name, type, isReference } = variable;
  if (variable.line === HEADER_LINE || variable.constant !== undefined || name.startsWith("__"))
    return;
  if (location.kind === "register") {
    linker.variables.push({
      name,
      type,
      scope,
      register: location.register,
      offset: isReference ? 0 : null,
    });
  } else if (location.kind === "memory" && !isReference) {
    linker.variables.push({ name, type, scope, register: location.base, offset: location.offset });
  }
}

/** Computes a static variable's first value. What it points to for good must not be a temporary. */
export function emitFirstValue(f: Frame, variable: Variable): void {
  const { initial } = variable;
  const location = f.linker.static(variable);
  if (!initial) return;
  f.scoped(() => {
    if (initial.kind === "address" && initial.place.kind === "temporary") {
      const kept = f.linker.constant(f.linker.data.allocate(sizeOf(initial.place.type), false));
      emitInto(f, initial.place.value, at(kept));
      store(f, location, initial.type, kept);
    } else if (location.kind === "memory") {
      emitInto(f, initial, location);
    } else {
      store(f, location, initial.type, emitValue(f, initial));
    }
  });
}

function emitStaticLocal(f: Frame, variable: Variable): Location {
  const { asm, linker } = f;
  const location = linker.static(variable);
  if (!linker.computed.delete(variable)) return location;
  const [isSet, end] = [linker.global([0]), newLabel()];
  asm.jumpIf(Op.JumpNotEqual, 4, isSet, ZERO, end);
  emitFirstValue(f, variable);
  move(f, linker.constant(1), isSet);
  asm.bind(end);
  return location;
}

export function emitDeclaration(f: Frame, variable: Variable, value: TypedExpression | null): void {
  if (variable.constant !== undefined && !variable.isAddressed) return;
  const location =
    variable.storage !== "local"
      ? emitStaticLocal(f, variable)
      : variable.byteCount
        ? emitSizedWhenRunning(f, variable, variable.byteCount, value)
        : emitLocal(f, variable, value);
  showVariable(f.linker, variable, location, { from: f.asm.here, to: -1 });
}

function emitLocal(f: Frame, variable: Variable, value: TypedExpression | null): Location {
  const type = storedType(variable);
  // A temporary that a reference stands for lives as long as the reference.
  const evaluate = (write: () => void) => (variable.isReference ? write() : f.scoped(write));
  if (isScalar(type) && !variable.isAddressed && (variable.isReference || !variable.isVolatile)) {
    const location = { kind: "register", register: f.register(type) } as const;
    f.locals.set(variable, location);
    f.registerBytes += sizeOf(type);
    evaluate(() =>
      emitValue(f, value ?? { kind: "constant", type, constant: 0 }, location.register),
    );
    return location;
  }
  const inFrame = variable === f.result ? at(f.resultAddress) : f.memory(sizeOf(type));
  const isIndexed = type.kind === "array" && f.switches === 0;
  const location = isIndexed ? at(addressIn(f, inFrame, f.register())) : inFrame;
  f.locals.set(variable, location);
  if (value) evaluate(() => emitInto(f, value, location));
  if (type.kind === "array" && variable.isAddressed && variable.line !== HEADER_LINE) {
    markArray(f, inFrame, f.linker.constant(sizeOf(type)));
  }
  if (variable !== f.result) destroyLater(f, type, inFrame);
  return location;
}

/** Lets the machine check an index that reaches the array through a pointer. */
function markArray(f: Frame, array: InMemory, size: number): void {
  const mark = (isAlive: number) => f.asm.emit(Op.MarkArray, 0, addressIn(f, array), size, isAlive);
  f.scoped(() => mark(1));
  f.cleanups.push(() => mark(0));
}

function emitSizedWhenRunning(
  f: Frame,
  variable: Variable,
  byteCount: Variable,
  value: TypedExpression | null,
): Location {
  const { asm } = f;
  const size = emitValue(f, { kind: "variable", type: byteCount.type, variable: byteCount });
  const before = move(f, STACK_POINTER, f.register());
  const location = at(f.register());
  asm.emit(Op.Reserve, 10, location.base, size);
  f.cleanups.push(() => move(f, before, STACK_POINTER));
  markArray(f, location, size);
  f.locals.set(variable, location);
  if (value) {
    clear(f, location, size, TYPICAL_ARRAY_BYTES);
    f.scoped(() => emitInto(f, value, location));
  }
  return location;
}
