import { newLabel } from "@uno/sketch/codegen/assembler";
import type { Frame } from "@uno/sketch/codegen/frame";
import { showVariable } from "@uno/sketch/codegen/locals";
import { emitStatement, endHead } from "@uno/sketch/codegen/statements";
import { emitValue } from "@uno/sketch/codegen/values";
import { ZERO } from "@uno/sketch/machine/layout";
import type { FunctionBody, Variable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedOf, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import { isScalar, storedType, VOID } from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

const MOST_NODES = 40;
const TOO_BIG = Number.POSITIVE_INFINITY;

const fitsRegister = (variable: Variable): boolean =>
  variable.storage === "local" && !variable.isAddressed && isScalar(storedType(variable));

/** Counts the nodes of plain computing. Calls, loops and objects are too big. */
function weigh(node: TypedStatement | TypedExpression | null): number {
  switch (node?.kind) {
    case undefined:
    case "constant":
    case "variable":
    case "previous":
      return 1;
    case "block":
      return node.statements.reduce((sum, statement) => sum + weigh(statement), 0);
    case "evaluate":
      return weigh(node.expression);
    case "declare":
      return fitsRegister(node.variable) ? weigh(node.value) : TOO_BIG;
    case "return":
      return weigh(node.value);
    case "if":
    case "conditional":
      return weigh(node.test) + weigh(node.whenTrue) + weigh(node.whenFalse);
    case "assign":
      return weigh(node.target) + weigh(node.value);
    case "element":
      return weigh(node.array) + weigh(node.index);
    case "field":
      return weigh(node.object);
    case "dereference":
      return weigh(node.pointer);
    default:
      if (node && "left" in node) return 1 + weigh(node.left) + weigh(node.right);
      return node && "operand" in node ? weigh(node.operand) : TOO_BIG;
  }
}

/** A small function of the sketch that a loop calls is written into that loop, as gcc does. */
export function bodyToInline(f: Frame, call: TypedOf<"call">): FunctionBody | null {
  const { target, type, isVirtual } = call;
  if (!f.continueTo || isVirtual || target.line === HEADER_LINE || target.hasThis) return null;
  const body = target.body?.();
  const isSimple = (type === VOID || isScalar(type)) && body?.parameters.every(fitsRegister);
  return body && isSimple && weigh(body.statement) <= MOST_NODES ? body : null;
}

/** Step, breakpoints and the variables in scope behave as for a call. */
export function emitInline(f: Frame, call: TypedOf<"call">, body: FunctionBody): number {
  const { asm, linker } = f;
  const { line } = asm;
  const result = f.register(call.type);
  const registers = body.parameters.map((parameter) => f.register(storedType(parameter)));
  for (let i = registers.length - 1; i >= 0; i--) emitValue(f, call.args[i], registers[i]);
  endHead(f);

  const scope = { from: asm.here, to: 0 };
  linker.variables.push({ name: "", type: VOID, scope, register: ZERO, offset: null });
  body.parameters.forEach((parameter, i) => {
    const location = { kind: "register", register: registers[i] } as const;
    f.locals.set(parameter, location);
    showVariable(linker, parameter, location, scope);
  });
  const exit = { label: newLabel(), cleanups: f.cleanups.length };
  f.inlined = { result, exit };
  emitStatement(f, body.statement);
  f.inlined = null;
  asm.dropJumpTo(exit.label);
  scope.to = asm.bind(exit.label).at;
  asm.line = line;
  return result;
}
