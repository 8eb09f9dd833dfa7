import { deduce } from "@uno/sketch/checker/auto";
import {
  attempt,
  type Context,
  type FunctionContext,
  fail,
  inScope,
  type SwitchContext,
  warn,
} from "@uno/sketch/checker/context";
import { describeType, failConversion, handOver, promote } from "@uno/sketch/checker/conversions";
import { checkDeclaration } from "@uno/sketch/checker/declarations";
import {
  checkArgument,
  checkCondition,
  checkExpression,
  checkValue,
} from "@uno/sketch/checker/expressions";
import { block, constant, convertTo } from "@uno/sketch/checker/nodes";
import { checkRangeLoop } from "@uno/sketch/checker/range-loop";
import { isScopedEnum } from "@uno/sketch/checker/ranking";
import { AUTO } from "@uno/sketch/checker/type-nodes";
import { wrap } from "@uno/sketch/semantics/arithmetic";
import { newScope, type Scope } from "@uno/sketch/semantics/symbols";
import type { TypedExpression, TypedStatement } from "@uno/sketch/semantics/typed-tree";
import { BOOL, INT, isWide, LONG, VOID } from "@uno/sketch/semantics/types";
import type { Expression, Statement, StatementOf } from "@uno/sketch/syntax/tree";

const functionOf = (c: Context): FunctionContext => c.function as FunctionContext;

/** Checks them in the current scope. One with an error is left out. */
export function checkStatements(c: Context, nodes: Statement[]): TypedStatement[] {
  const statements: TypedStatement[] = [];
  for (const node of nodes) {
    if (node.kind === "declarations") {
      for (const declaration of node.declarations) {
        statements.push(
          ...(attempt(c, declaration.line, () => checkDeclaration(c, declaration)) ?? []),
        );
      }
    } else {
      const statement = attempt(c, node.line, () => checkStatement(c, node));
      if (statement) statements.push(statement);
    }
  }
  return statements;
}

function checkScoped(c: Context, node: Statement, names?: Scope["names"]): TypedStatement {
  const nodes = node.kind === "block" ? node.statements : [node];
  return inScope(c, newScope(c.scope, names), () => block(checkStatements(c, nodes)));
}

/** The body cannot declare again the `names` of the loop's own head. */
export function checkLoopBody(c: Context, node: Statement, names?: Scope["names"]): TypedStatement {
  functionOf(c).loops++;
  const body = checkScoped(c, node, names);
  functionOf(c).loops--;
  return body;
}

/** An error in the test does not hide those in the body. */
const checkTest = (c: Context, node: Expression): TypedExpression =>
  attempt(c, node.line, () => checkCondition(c, node)) ?? constant(BOOL, 0);

function checkStatement(
  c: Context,
  node: Exclude<Statement, { kind: "declarations" }>,
): TypedStatement {
  const { line } = node;
  const inside = functionOf(c);
  switch (node.kind) {
    case "empty":
      return block([]);
    case "block":
      return checkScoped(c, node);
    case "expression":
      return { kind: "evaluate", line, expression: checkExpression(c, node.expression) };
    case "if":
      return {
        kind: "if",
        line,
        test: checkTest(c, node.test),
        whenTrue: checkScoped(c, node.whenTrue),
        whenFalse: node.whenFalse && checkScoped(c, node.whenFalse),
      };
    case "while":
    case "do": {
      const test = checkTest(c, node.test);
      const body = checkLoopBody(c, node.body);
      const testsFirst = node.kind === "while";
      return { kind: "loop", line, test, step: null, body, testsFirst, testLine: node.test.line };
    }
    case "for":
      return inScope(c, newScope(c.scope), () => checkFor(c, node));
    case "forEach":
      return inScope(c, newScope(c.scope), () => checkRangeLoop(c, node));
    case "switch":
      return checkSwitch(c, node);
    case "case":
    case "default":
      return checkCase(c, node, inside.switch ?? fail(c, "caseOutsideSwitch"));
    case "label":
    case "goto":
      return checkLabel(c, node);
    case "break":
      if (inside.loops === 0 && !inside.switch) fail(c, "breakOutsideLoop", { word: "break" });
      return { kind: "break", line };
    case "continue":
      if (inside.loops === 0) fail(c, "breakOutsideLoop", { word: "continue" });
      return { kind: "continue", line };
    case "return":
      return { kind: "return", line, value: node.value && checkResult(c, node.value) };
  }
}

function checkFor(c: Context, node: StatementOf<"for">): TypedStatement {
  const { line, step: stepNode } = node;
  if (node.body.kind === "empty") c.unit.emptyLoops.add(line);
  const start = checkStatements(c, node.start ? [node.start] : []);
  const test = node.test && checkTest(c, node.test);
  const step = stepNode && attempt(c, stepNode.line, () => checkExpression(c, stepNode));
  const body = checkLoopBody(c, node.body, new Map(c.scope.names));
  return block([
    ...start,
    { kind: "loop", line, test, step, body, testsFirst: true, testLine: line },
  ]);
}

function checkSwitch(c: Context, node: StatementOf<"switch">): TypedStatement {
  const checked = attempt(c, node.line, () => {
    const chosen = checkValue(c, node.value);
    if (chosen.type.kind !== "integer")
      fail(c, "switchNotWhole", { type: describeType(chosen.type) });
    if (isScopedEnum(chosen.type)) return chosen;
    return isWide(chosen.type) ? convertTo(chosen, LONG) : promote(chosen);
  });
  if (checked?.type.kind !== "integer") return block([]);
  const inside = functionOf(c);
  const outer = inside.switch;
  const scope = newScope(c.scope);
  const own: SwitchContext = {
    type: checked.type,
    cases: [],
    fallback: null,
    initialised: null,
    scope,
  };
  inside.switch = own;
  const body = inScope(c, scope, () => block(checkStatements(c, node.body.statements)));
  inside.switch = outer;
  const { cases, fallback } = own;
  return { kind: "switch", line: node.line, value: promote(checked), cases, fallback, body };
}

function checkCase(
  c: Context,
  node: StatementOf<"case" | "default">,
  within: SwitchContext,
): TypedStatement {
  const target = { name: node.kind };
  const label: TypedStatement = { kind: "label", line: node.line, target };
  const labelValue = (given: Expression) => {
    const value = checkValue(c, given);
    if (value.type.kind !== "integer" || value.constant === undefined) fail(c, "caseNotConstant");
    if (value.type !== within.type && [value.type, within.type].some(isScopedEnum))
      failConversion(c, value, within.type);
    return wrap(value.constant, within.type);
  };
  const low = node.kind === "case" ? labelValue(node.value) : 0;
  const high = node.kind === "case" && node.upTo ? labelValue(node.upTo) : low;
  const isTaken =
    node.kind === "case"
      ? within.cases.some((other) => other.low <= high && low <= other.high)
      : within.fallback !== null;
  if (isTaken) fail(c, "caseTwice", { label: node.kind === "case" ? `case ${low}` : "default" });

  // avr-gcc lets a jump past a variable's first value through, but then drops the label.
  if (within.initialised) {
    const { name, line } = within.initialised;
    warn(c, "caseAfterVariable", { name }, line);
  } else if (node.kind === "case") {
    within.cases.push({ low, high, target });
  } else {
    within.fallback = target;
  }
  return label;
}

function checkLabel(c: Context, node: StatementOf<"label" | "goto">): TypedStatement {
  const { kind, line } = node;
  const name = node.kind === "label" ? node.name : node.label;
  const { labels } = functionOf(c);
  const label = labels.get(name) ?? { target: { name }, line, isDefined: false };
  labels.set(name, label);
  if (kind === "label" && label.isDefined) fail(c, "declaredTwice", { name, line: label.line });
  if (kind === "label") Object.assign(label, { line, isDefined: true });
  return { kind, line, target: label.target };
}

function checkResult(c: Context, node: Expression): TypedExpression {
  const { type } = functionOf(c).symbol;
  const value = checkArgument(c, node);
  functionOf(c).returned.add(value.kind === "variable" ? value.variable : null);
  if (type.returns.type === AUTO && value.kind !== "list" && value.type !== VOID) {
    type.returns = deduce(c, type.returns, value);
  }
  if (type.returns.type.kind !== "void") return handOver(c, value, type.returns);
  // -fpermissive lets a void function return a value, which is then dropped.
  return convertTo(value.kind === "list" ? constant(INT, 0) : value, VOID);
}
