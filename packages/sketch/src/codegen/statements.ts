import { type Label, newLabel } from "@uno/sketch/codegen/assembler";
import { emitBranch, jumpOnComparison } from "@uno/sketch/codegen/branches";
import { CYCLES, risingCounter } from "@uno/sketch/codegen/costs";
import type { Exit, Frame } from "@uno/sketch/codegen/frame";
import { emitDeclaration } from "@uno/sketch/codegen/locals";
import { emitInto } from "@uno/sketch/codegen/objects";
import { at, move } from "@uno/sketch/codegen/places";
import { emitEffect, emitValue } from "@uno/sketch/codegen/values";
import { RESULT_HIGH, ZERO } from "@uno/sketch/machine/layout";
import { Op } from "@uno/sketch/machine/opcodes";
import { Boundary } from "@uno/sketch/machine/program";
import type {
  JumpTarget,
  TypedExpression,
  TypedStatement,
  TypedStatementOf,
} from "@uno/sketch/semantics/typed-tree";
import { isScalar, isWide } from "@uno/sketch/semantics/types";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

/** The next instruction begins a statement, if this is a line of the sketch. */
export function beginStatement({ asm }: Frame, line: number): void {
  if (line === HEADER_LINE) return;
  asm.line = line;
  asm.boundary = Boundary.Statement;
}

export function emitStatement(f: Frame, node: TypedStatement, continuesLine = false): void {
  const { asm } = f;
  if (!continuesLine) beginStatement(f, node.kind === "label" ? HEADER_LINE : node.line);
  switch (node.kind) {
    case "block":
      emitBlock(f, node.statements);
      break;
    case "evaluate":
      f.scoped(() => emitEffect(f, node.expression));
      break;
    case "declare":
      emitDeclaration(f, node.variable, node.value);
      break;
    case "if":
      emitIf(f, node);
      break;
    case "loop":
      emitLoop(f, node);
      break;
    case "switch":
      emitSwitch(f, node);
      break;
    case "label":
      asm.bind(exitFor(f, node.target).label);
      break;
    case "goto":
      leave(f, exitFor(f, node.target));
      break;
    case "break":
      leave(f, f.breakTo);
      break;
    case "continue":
      leave(f, f.continueTo);
      break;
    case "return":
      if (f.inlined) leaveInlined(f, node.value, f.inlined);
      else emitReturn(f, node.value);
  }
  // A statement that needs no code is none.
  asm.boundary = Boundary.None;
}

function emitBlock(f: Frame, statements: TypedStatement[]): void {
  const { variables } = f.linker;
  const firstVariable = variables.length;
  f.scoped(() => {
    // Known beforehand, so that a `goto` from further in can tell which scopes it leaves.
    for (const node of statements) if (node.kind === "label") exitFor(f, node.target);
    let countBeforeLine = 0;
    statements.forEach((node, i) => {
      if (node.kind === "label") exitFor(f, node.target).cleanups = f.cleanups.length;
      if (statements[i - 1]?.line !== node.line) countBeforeLine = f.asm.statementCount;
      // A start that needs no code is no place to stop, so then the loop must be one.
      const followsStart = node.kind === "loop" && f.asm.statementCount > countBeforeLine;
      emitStatement(f, node, followsStart && f.asm.line === node.line);
    });
  });
  for (let i = firstVariable; i < variables.length; i++) {
    const { scope } = variables[i];
    if (scope && scope.to < 0) scope.to = f.asm.here;
  }
}

function exitFor(f: Frame, target: JumpTarget): Exit {
  const exit = f.labels.get(target) ?? exitHere(f);
  f.labels.set(target, exit);
  return exit;
}

const exitHere = (f: Frame): Exit => ({ label: newLabel(), cleanups: f.cleanups.length });

function leave(f: Frame, exit: Exit | null): void {
  if (!exit) return;
  f.unwind(exit.cleanups);
  f.asm.jump(exit.label);
}

/** Ends a statement's own part, before the statements within it begin. */
export function endHead({ asm }: Frame): void {
  if (asm.boundary !== Boundary.None) asm.emit(Op.Move, 0, ZERO, ZERO);
}

function emitIf(f: Frame, { test, whenTrue, whenFalse }: TypedStatementOf<"if">): void {
  const { asm } = f;
  const otherwise = newLabel();
  const end = newLabel();
  emitBranch(f, test, false, otherwise);
  endHead(f);
  emitStatement(f, whenTrue);
  if (whenFalse) asm.jump(end);
  asm.bind(otherwise);
  if (whenFalse) emitStatement(f, whenFalse);
  asm.bind(end);
}

/** The test is written twice, so that a pass takes only one jump. */
function emitLoop(f: Frame, node: TypedStatementOf<"loop">): void {
  const { asm, linker, breakTo, continueTo, calls } = f;
  const { line, test, step } = node;
  const done = exitHere(f);
  const again = exitHere(f);
  const info = { line, from: asm.here, to: 0 };
  if (line !== HEADER_LINE) asm.emit(Op.EnterLoop, 0, linker.loops.push(info) - 1);
  if (test && node.testsFirst) emitBranch(f, test, false, done.label);

  const top = asm.bind(newLabel());
  const counter = risingCounter(step);
  f.breakTo = done;
  f.continueTo = again;
  if (counter) f.counters.push(counter);
  emitStatement(f, node.body);
  if (counter) f.counters.pop();
  f.breakTo = breakTo;
  f.continueTo = continueTo;

  asm.bind(again.label);
  asm.boundary = Boundary.Hidden;
  beginStatement(f, node.testLine);
  if (step) f.scoped(() => emitEffect(f, step));
  if (test) emitBranch(f, test, true, top);
  else asm.jump(top);
  endHead(f);
  if (f.calls === calls) asm.moveOutOfLoop(top.at);
  info.to = asm.bind(done.label).at;
}

function emitSwitch(f: Frame, node: TypedStatementOf<"switch">): void {
  const { asm, linker, breakTo, next } = f;
  const { type } = node.value;
  const done = exitHere(f);
  const value = f.register();
  f.scoped(() => emitValue(f, node.value, value));
  const compare = (operator: "==" | "<" | "<=", bound: number, cycles: number, target: Label) =>
    jumpOnComparison(
      f,
      type,
      { left: value, operator, right: linker.constant(bound | 0) },
      true,
      cycles,
      target,
    );
  for (const [i, { low, high, target }] of node.cases.entries()) {
    const { label } = exitFor(f, target);
    // The board finds a case by halving or by a table, so further cases cost little.
    if (low === high) {
      compare("==", low, i < 3 ? 3 : 0, label);
      continue;
    }
    const skip = newLabel();
    compare("<", low, 3, skip);
    compare("<=", high, 3, label);
    asm.bind(skip);
  }
  asm.jump(node.fallback ? exitFor(f, node.fallback).label : done.label);
  f.next = next;
  f.breakTo = done;
  f.switches++;
  emitStatement(f, node.body);
  f.switches--;
  f.breakTo = breakTo;
  asm.bind(done.label);
}

function leaveInlined(
  f: Frame,
  value: TypedExpression | null,
  { result, exit }: { result: number; exit: Exit },
): void {
  if (value)
    f.scoped(() => (isScalar(value.type) ? emitValue(f, value, result) : emitEffect(f, value)));
  leave(f, exit);
}

export function emitReturn(f: Frame, value: TypedExpression | null): void {
  const { asm, linked, next, usedBytes } = f;
  const count = f.cleanups.length;
  let result = ZERO;
  if (value?.type.kind === "record") {
    if (!f.result) emitInto(f, value, at(f.resultAddress));
  } else if (value && !isScalar(value.type)) emitEffect(f, value);
  else if (value) result = emitValue(f, value, count > 0 ? f.register(value.type) : undefined);
  f.unwind(0);
  if (value && isWide(value.type)) move(f, result + 1, RESULT_HIGH);
  linked.overhead.push([asm.emit(Op.Return, CYCLES.return, result, 0), CYCLES.return]);
  asm.referTo(linked.entry);
  f.cleanups.length = count;
  f.next = next;
  f.usedBytes = usedBytes;
}
