import { foldArithmetic, foldComparison, foldConversion } from "@uno/sketch/semantics/arithmetic";
import type { FunctionSymbol, Variable } from "@uno/sketch/semantics/symbols";
import {
  isPlace,
  type TypedExpression,
  type TypedStatement,
} from "@uno/sketch/semantics/typed-tree";
import {
  BOOL,
  type Declared,
  type Field,
  isScalar,
  type PointerType,
  pointerTo,
  sameType,
  storedType,
  type Type,
} from "@uno/sketch/semantics/types";
import {
  type ArithmeticOperator,
  type ComparisonOperator,
  HEADER_LINE,
} from "@uno/sketch/syntax/tree";

// Builders of typed nodes. They fold constants, and check nothing.

export const constant = (type: Type, value: number): TypedExpression => ({
  kind: "constant",
  type,
  constant: value,
});

export const dereference = (pointer: TypedExpression): TypedExpression => ({
  kind: "dereference",
  type: (pointer.type as PointerType).to,
  pointer,
});

/** What a variable, field or call stands for: a reference is followed. */
export const follow = (stored: TypedExpression, { isReference }: Declared): TypedExpression =>
  isReference ? dereference(stored) : stored;

export const variableNode = (variable: Variable): TypedExpression =>
  follow(
    { kind: "variable", type: storedType(variable), constant: variable.constant, variable },
    variable,
  );

export const storedField = (object: TypedExpression, field: Field): TypedExpression => ({
  kind: "field",
  type: storedType(field),
  object,
  field,
});

export const temporary = (value: TypedExpression): TypedExpression => ({
  kind: "temporary",
  type: value.type,
  value,
});

export const materialise = (value: TypedExpression): TypedExpression =>
  isPlace(value) ? value : temporary(value);

const POINTEE = { isConst: "toConst", isVolatile: "toVolatile" } as const;

/** A place takes `const` and `volatile` from what it is a part of, or from the pointer to it. */
function isQualified(place: TypedExpression, qualifier: keyof typeof POINTEE): boolean {
  switch (place.kind) {
    case "text":
      return qualifier === "isConst";
    case "variable":
      return place.variable[qualifier];
    case "field":
      return place.field[qualifier] || isQualified(place.object, qualifier);
    case "element":
      return place.array.type.kind === "pointer"
        ? place.array.type[POINTEE[qualifier]]
        : isQualified(place.array, qualifier);
    case "dereference":
      return (place.pointer.type as PointerType)[POINTEE[qualifier]];
    default:
      return false;
  }
}

export const isReadonly = (place: TypedExpression): boolean => isQualified(place, "isConst");
export const isVolatile = (place: TypedExpression): boolean => isQualified(place, "isVolatile");

/** `(int)n` and `+n` give what was read from a place, which is no longer volatile. */
export const readOut = (value: TypedExpression): TypedExpression =>
  isScalar(value.type) && isVolatile(value)
    ? { kind: "convert", type: value.type, operand: value }
    : value;

export const pointerInto = (place: TypedExpression, to: Type): PointerType =>
  pointerTo(to, isReadonly(place), isVolatile(place));

/** The variable that a place is, or is a part of. */
export function rootVariable(place: TypedExpression): Variable | null {
  if (place.kind === "variable") return place.variable;
  if (place.kind === "field") return rootVariable(place.object);
  return place.kind === "element" && place.array.type.kind === "array"
    ? rootVariable(place.array)
    : null;
}

export function addressOf(place: TypedExpression, to: Type = place.type): TypedExpression {
  const root = rootVariable(place);
  if (root) root.isAddressed = true;
  return { kind: "address", type: pointerInto(place, to), place };
}

/** An array becomes a pointer to its first element. */
export const decay = (value: TypedExpression): TypedExpression =>
  value.type.kind === "array" ? addressOf(materialise(value), value.type.of) : value;

export function convertTo(operand: TypedExpression, type: Type): TypedExpression {
  if (sameType(operand.type, type)) return operand;
  const known = operand.constant;
  const folded = known === undefined ? undefined : foldConversion(known, operand.type, type);
  return { kind: "convert", type, constant: folded, operand };
}

export function arithmetic(
  operator: ArithmeticOperator,
  left: TypedExpression,
  right: TypedExpression,
): TypedExpression {
  const { type } = left;
  const folded =
    left.constant === undefined || right.constant === undefined
      ? undefined
      : foldArithmetic(operator, type, left.constant, right.constant);
  return { kind: "arithmetic", type, constant: folded, operator, left, right };
}

export function comparison(
  operator: ComparisonOperator,
  left: TypedExpression,
  right: TypedExpression,
): TypedExpression {
  const folded =
    left.constant === undefined || right.constant === undefined
      ? undefined
      : foldComparison(operator, left.constant, right.constant);
  return { kind: "compare", type: BOOL, constant: folded, operator, left, right };
}

export const assignment = (target: TypedExpression, value: TypedExpression): TypedExpression => ({
  kind: "assign",
  type: target.type,
  target,
  value,
  mode: "plain",
});

export const callNode = (
  target: FunctionSymbol,
  args: TypedExpression[],
  isVirtual = false,
): TypedExpression => ({
  kind: "call",
  type: storedType(target.type.returns),
  constant: undefined,
  target,
  args,
  isVirtual,
});

export const functionPointer = (target: FunctionSymbol): TypedExpression => ({
  kind: "function",
  type: pointerTo(target.type),
  target,
});

export const makeAt = (address: TypedExpression, value: TypedExpression): TypedExpression => ({
  kind: "place",
  type: address.type,
  address,
  value,
});

/** A statement that the compiler adds, which Step passes over. */
export const hiddenStatement = (expression: TypedExpression): TypedStatement => ({
  kind: "evaluate",
  line: HEADER_LINE,
  expression,
});

export const block = (statements: TypedStatement[]): TypedStatement => ({
  kind: "block",
  line: HEADER_LINE,
  statements,
});

/** Turns `(a ? b : c)` and `(a = b)` into the place that they stand for. */
export function asPlace(value: TypedExpression): TypedExpression {
  if (value.kind === "conditional" && isPlace(value.whenTrue) && isPlace(value.whenFalse)) {
    const [whenTrue, whenFalse] = [addressOf(value.whenTrue), addressOf(value.whenFalse)];
    const { type } = isVolatile(value.whenFalse) ? whenFalse : whenTrue;
    return dereference({ ...value, type, constant: undefined, whenTrue, whenFalse });
  }
  if (value.kind === "assign" && value.mode !== "postfix" && value.target.kind === "variable") {
    const last = addressOf(value.target);
    return dereference({ kind: "sequence", type: pointerTo(value.type), first: value, last });
  }
  return value;
}
