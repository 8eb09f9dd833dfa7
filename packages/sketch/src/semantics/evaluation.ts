import { foldArithmetic, foldComparison, foldConversion } from "@uno/sketch/semantics/arithmetic";
import type { FunctionSymbol, Variable } from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import { HEADER_LINE } from "@uno/sketch/syntax/tree";

/** The compiler works these out itself, and more exactly than the board would. */
const BUILT_IN = new Map<string, (...args: number[]) => number>(
  Object.entries({
    sin: Math.sin,
    cos: Math.cos,
    tan: Math.tan,
    asin: Math.asin,
    acos: Math.acos,
    atan: Math.atan,
    atan2: Math.atan2,
    sqrt: Math.sqrt,
    pow: Math.pow,
    exp: Math.exp,
    log: Math.log,
    log10: Math.log10,
    floor: Math.floor,
    ceil: Math.ceil,
    fabs: Math.abs,
  }),
);

const MOST_STEPS = 20_000;
const MOST_DEPTH = 200;

interface Evaluation {
  bound: Map<Variable, number>;
  /** Whether a variable that nothing changes counts as its first value. */
  trustsVariables: boolean;
  depth: number;
  budget: { steps: number };
}

const begin = (trustsVariables: boolean): Evaluation => ({
  bound: new Map(),
  trustsVariables,
  depth: 0,
  budget: { steps: MOST_STEPS },
});

/**
 * The value that gcc's optimiser would find, which also sees through variables that never change.
 * Ask only when the whole sketch is checked.
 */
export const steadyValue = (node: TypedExpression): number | undefined =>
  evaluate(node, begin(true));

/** The result of a call that is known when compiling: of a `constexpr` function, or of maths. */
export function foldCall(symbol: FunctionSymbol, args: TypedExpression[]): number | undefined {
  if (symbol.line === HEADER_LINE && /^str(len|cmp)$/.test(symbol.name))
    return foldOnLiterals(args);
  return evaluateCall(symbol, args, begin(false));
}

function foldOnLiterals(args: TypedExpression[]): number | undefined {
  const texts = args.flatMap((arg) =>
    arg.kind === "address" && arg.place.kind === "text" ? [[...arg.place.bytes, 0]] : [],
  );
  if (texts.length < args.length) return undefined;
  const [a, b] = texts;
  if (!b) return a.indexOf(0);
  const at = a.findIndex((byte, i) => byte === 0 || byte !== b[i]);
  return Math.sign(a[at] - b[at]);
}

function evaluateCall(
  symbol: FunctionSymbol,
  args: TypedExpression[],
  outer: Evaluation,
): number | undefined {
  if (!symbol.source?.isConstexpr && !BUILT_IN.has(symbol.name)) return undefined;
  const values = args.map((arg) => evaluate(arg, outer));
  if (!values.every((value) => value !== undefined) || outer.depth > MOST_DEPTH) return undefined;
  const builtIn = symbol.line === HEADER_LINE && !symbol.owner && BUILT_IN.get(symbol.name);
  if (builtIn) return Math.fround(builtIn(...values));
  const body = symbol.source?.isConstexpr ? symbol.body?.() : undefined;
  const result = body && onlyResult(body.statement);
  if (!result) return undefined;
  const bound = new Map(body.parameters.map((parameter, i) => [parameter, values[i]]));
  return evaluate(result, { ...outer, bound, depth: outer.depth + 1 });
}

function onlyResult(statement: TypedStatement): TypedExpression | null {
  if (statement.kind === "return") return statement.value;
  const isSingle = statement.kind === "block" && statement.statements.length === 1;
  return isSingle ? onlyResult(statement.statements[0]) : null;
}

function evaluate(node: TypedExpression, state: Evaluation): number | undefined {
  if (node.constant !== undefined || state.budget.steps-- < 0) return node.constant;
  const using = (operand: TypedExpression, next: (value: number) => number | undefined) => {
    const value = evaluate(operand, state);
    return value === undefined ? undefined : next(value);
  };
  switch (node.kind) {
    case "variable": {
      const { isAssigned, isAddressed, isVolatile, initial } = node.variable;
      const isSteady =
        state.trustsVariables && initial && !isAssigned && !isAddressed && !isVolatile;
      if (!isSteady || state.depth > MOST_DEPTH) return state.bound.get(node.variable);
      return evaluate(initial, { ...state, depth: state.depth + 1 });
    }
    case "convert":
      return using(node.operand, (value) => foldConversion(value, node.operand.type, node.type));
    case "negate":
      return using(node.operand, (value) => foldArithmetic("*", node.type, value, -1));
    case "not":
      return using(node.operand, (value) => Number(value === 0));
    case "arithmetic":
      return using(node.left, (a) =>
        using(node.right, (b) => foldArithmetic(node.operator, node.type, a, b)),
      );
    case "compare":
      return using(node.left, (a) => using(node.right, (b) => foldComparison(node.operator, a, b)));
    case "logical":
      return using(node.left, (a) =>
        (a !== 0) === (node.operator === "||") ? a : evaluate(node.right, state),
      );
    case "conditional":
      return using(node.test, (test) => evaluate(test ? node.whenTrue : node.whenFalse, state));
    case "call":
      return evaluateCall(node.target, node.args, state);
    default:
      return undefined;
  }
}
