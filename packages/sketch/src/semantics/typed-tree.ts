import type { FunctionSymbol, Variable } from "@uno/sketch/semantics/symbols";
import type { Field, FunctionType, RecordType, Type } from "@uno/sketch/semantics/types";
import type { ArithmeticOperator, ComparisonOperator } from "@uno/sketch/syntax/tree";

/**
 * Every conversion is spelt out, overloads are resolved, and references have become pointers.
 * A node of array or class type is either a place, or makes its value in a place given to it.
 */
export type TypedExpression = {
  type: Type;
  /** Known when compiling. Integers hold their true value, so unsigned ones are never negative. */
  constant?: number;
} & (
  | { kind: "constant" }
  | { kind: "wideConstant"; value: bigint }
  // Places
  | { kind: "text"; bytes: number[]; inFlash: boolean }
  | { kind: "variable"; variable: Variable }
  | { kind: "field"; object: TypedExpression; field: Field }
  /** `array` is a place of array type, or a pointer. */
  | { kind: "element"; array: TypedExpression; index: TypedExpression }
  | { kind: "dereference"; pointer: TypedExpression }
  /** Holds `value` until the statement ends. */
  | { kind: "temporary"; value: TypedExpression }
  // Values
  | { kind: "address"; place: TypedExpression }
  | { kind: "function"; target: FunctionSymbol }
  | { kind: "methodTable"; record: RecordType }
  | { kind: "convert"; operand: TypedExpression }
  | { kind: "negate"; operand: TypedExpression }
  | { kind: "not"; operand: TypedExpression }
  | {
      kind: "arithmetic";
      operator: ArithmeticOperator;
      left: TypedExpression;
      right: TypedExpression;
    }
  | { kind: "compare"; operator: ComparisonOperator; left: TypedExpression; right: TypedExpression }
  | { kind: "logical"; operator: "&&" | "||"; left: TypedExpression; right: TypedExpression }
  | {
      kind: "conditional";
      test: TypedExpression;
      whenTrue: TypedExpression;
      whenFalse: TypedExpression;
    }
  | { kind: "sequence"; first: TypedExpression; last: TypedExpression }
  /** In `+=` and `++`, `value` holds a "previous" node. `x++` yields the previous value. */
  | {
      kind: "assign";
      target: TypedExpression;
      value: TypedExpression;
      mode: "plain" | "compound" | "postfix";
    }
  | { kind: "previous" }
  /** A method's first argument is `this`. An object passed by value is a temporary's address. */
  | { kind: "call"; target: FunctionSymbol; args: TypedExpression[]; isVirtual: boolean }
  | {
      kind: "indirectCall";
      pointer: TypedExpression;
      signature: FunctionType;
      args: TypedExpression[];
    }
  /** Makes `value` at `address`, and yields the address. */
  | { kind: "place"; address: TypedExpression; value: TypedExpression }
  // Values that are made in a place
  | { kind: "construct"; target: FunctionSymbol; args: TypedExpression[]; clear: boolean }
  /** With `clear`, whatever the parts leave out is zero. */
  | { kind: "aggregate"; parts: Part[]; clear: boolean }
);

export interface Part {
  offset: number;
  value: TypedExpression;
  bits?: Field["bits"];
}

export type TypedOf<Kind extends TypedExpression["kind"]> = Extract<
  TypedExpression,
  { kind: Kind }
>;

/** A place that `goto` or `switch` jumps to. Only its identity matters. */
export interface JumpTarget {
  name: string;
}

export interface SwitchCase {
  low: number;
  high: number;
  target: JumpTarget;
}

export type TypedStatement = { line: number } & (
  | { kind: "block"; statements: TypedStatement[] }
  | { kind: "evaluate"; expression: TypedExpression }
  | { kind: "declare"; variable: Variable; value: TypedExpression | null }
  | {
      kind: "if";
      test: TypedExpression;
      whenTrue: TypedStatement;
      whenFalse: TypedStatement | null;
    }
  | {
      kind: "loop";
      test: TypedExpression | null;
      step: TypedExpression | null;
      body: TypedStatement;
      testsFirst: boolean;
      /** The line of the test, which in a `do` loop is its last. */
      testLine: number;
    }
  | {
      kind: "switch";
      value: TypedExpression;
      cases: SwitchCase[];
      fallback: JumpTarget | null;
      body: TypedStatement;
    }
  | { kind: "label"; target: JumpTarget }
  | { kind: "goto"; target: JumpTarget }
  | { kind: "break" }
  | { kind: "continue" }
  | { kind: "return"; value: TypedExpression | null }
);

export type TypedStatementOf<Kind extends TypedStatement["kind"]> = Extract<
  TypedStatement,
  { kind: Kind }
>;

const PLACES = new Set(["text", "variable", "field", "element", "dereference", "temporary"]);

/** Whether it has an address: what C++ calls an lvalue, and temporaries. */
export const isPlace = (expression: TypedExpression): boolean => PLACES.has(expression.kind);
