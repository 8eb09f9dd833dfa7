import type { Diagnostic, Message } from "@uno/sketch/diagnostic";
import type { DeclaringNode } from "@uno/sketch/semantics/facts";
import type { FunctionSymbol, Scope, Variable } from "@uno/sketch/semantics/symbols";
import type { JumpTarget, SwitchCase, TypedExpression } from "@uno/sketch/semantics/typed-tree";
import type { IntegerType, Type } from "@uno/sketch/semantics/types";
import { LIMITS } from "@uno/sketch/syntax/mistake";
import { type Expression, type FunctionDeclaration, HEADER_LINE } from "@uno/sketch/syntax/tree";

/** What is gathered while one file, a header or the sketch, is checked. */
export interface Unit {
  isHeader: boolean;
  errors: Diagnostic[];
  warnings: Diagnostic[];
  /** The file's outermost scope. */
  scope: Scope;
  /** Globals and static members, in the order of their definitions. */
  globals: Variable[];
  /** Bodies that wait until the outermost class around them is complete. */
  waitingBodies: FunctionSymbol[];
  /** The definitions for which the IDE adds a prototype. */
  prototypes: Map<FunctionDeclaration, FunctionSymbol>;
  /** The line of each call, to blame one whose function never gets a body. */
  uses: Map<FunctionSymbol | Variable, number>;
  /** The arguments of each function that is called from one place only, and else null. */
  onlyCalls: Map<FunctionSymbol, TypedExpression[] | null>;
  /** Where names are declared that may be out of sight, to explain why. */
  localNames: Map<string, number>;
  globalNames: Map<string, number>;
  /** The lines of each `for (…);`, whose counter is gone by the next line. */
  emptyLoops: Set<number>;
  /** An unknown name is reported once. */
  unknownNames: Set<string>;
  macroNames(): string[];
  /** The header that would declare this type. */
  libraryOf(name: string): string | undefined;
  /** Calls of a header's function whose first parameter is named `pin`. */
  pinCalls: { line: number; name: string; pin: TypedExpression }[];
  typed: Map<Expression, TypedExpression>;
  declarations: Map<Expression, DeclaringNode>;
  declaredTypes: Map<DeclaringNode, Type>;
}

export interface SwitchContext {
  type: IntegerType;
  cases: SwitchCase[];
  fallback: JumpTarget | null;
  /** The first variable that gets a value directly in the switch's body. */
  initialised: Variable | null;
  scope: Scope;
}

export interface FunctionContext {
  symbol: FunctionSymbol;
  self: Variable | null;
  locals: Set<Variable>;
  loops: number;
  /** What each `return` names, or null where it is not a variable. */
  returned: Set<Variable | null>;
  switch: SwitchContext | null;
  labels: Map<string, { target: JumpTarget; line: number; isDefined: boolean }>;
}

export const enterFunction = (symbol: FunctionSymbol, self: Variable | null): FunctionContext => ({
  symbol,
  self,
  locals: new Set(self ? [self] : []),
  loops: 0,
  returned: new Set(),
  switch: null,
  labels: new Map(),
});

export interface Context {
  unit: Unit;
  scope: Scope;
  function: FunctionContext | null;
  /** The line that an error is put on. */
  line: number;
}

/** Abandons a statement or declaration. Without a diagnostic, the cause is reported already. */
export class CheckError {
  constructor(readonly diagnostic: Diagnostic | null) {}
}

export function fail(c: Context, code: string, values?: Message["values"]): never {
  throw new CheckError({ code, values, line: c.line });
}

/** For code that compiles, but not to what was meant. One a line. */
export function warn(c: Context, code: string, values?: Message["values"], line = c.line): void {
  const { warnings } = c.unit;
  if (!warnings.some((other) => other.line === line)) warnings.push({ code, values, line });
}

/** For valid C++ that the simulator leaves out. */
export function unsupported(c: Context, what: string): never {
  fail(c, "unsupportedFeature", { what });
}

/** Runs one step of the check on a line, and records its error. */
export function attempt<T>(c: Context, line: number, step: () => T): T | null {
  const { scope } = c;
  if (c.unit.errors.length > 2 * LIMITS.errors) return null;
  if (line !== HEADER_LINE) c.line = line;
  try {
    return step();
  } catch (error) {
    if (!(error instanceof CheckError)) throw error;
    if (error.diagnostic) c.unit.errors.push(error.diagnostic);
    c.scope = scope;
    return null;
  }
}

/** An error in a header is a bug of the simulator, not a mistake of the learner. */
export function requireSoundHeader(unit: Unit, where: string): void {
  const [mistake] = unit.isHeader ? unit.errors.splice(0) : [];
  if (mistake) throw new Error(`${where}: ${JSON.stringify(mistake)}`);
}

export function inScope<T>(c: Context, scope: Scope, step: () => T): T {
  const outer = c.scope;
  c.scope = scope;
  const result = step();
  c.scope = outer;
  return result;
}

export function noteUse(c: Context, used: FunctionSymbol | Variable): void {
  if (used.line !== HEADER_LINE && !c.unit.uses.has(used)) c.unit.uses.set(used, c.line);
}
