import type { IntegerType } from "@uno/sketch/semantics/types";
import type {
  BinaryOperator,
  ComparisonOperator,
  Expression,
  VariableDeclaration,
} from "@uno/sketch/syntax/tree";
import type { Node, NodeOf } from "@uno/sketch/warnings/children";
import type { Survey } from "@uno/sketch/warnings/survey";

const MOST_VALUES = 64;
const DEEPEST = 40;
export const ANALOG_MAX = 1023;

type Operation<Result> = Partial<Record<BinaryOperator, (a: number, b: number) => Result>>;

export const COMPARISONS: Operation<boolean> = {
  "<": (a, b) => a < b,
  "<=": (a, b) => a <= b,
  ">": (a, b) => a > b,
  ">=": (a, b) => a >= b,
  "==": (a, b) => a === b,
  "!=": (a, b) => a !== b,
};

const ARITHMETIC: Operation<number> = {
  "+": (a, b) => a + b,
  "-": (a, b) => a - b,
  "*": (a, b) => a * b,
  "/": (a, b) => Math.trunc(a / b),
};

export function rangeOf({ name, size, signed }: IntegerType): [number, number] {
  if (name === "bool") return [0, 1];
  const count = 2 ** (size * 8);
  return signed ? [-count / 2, count / 2 - 1] : [0, count - 1];
}

export const isComparison = (
  node: Node,
): node is NodeOf<"binary"> & { operator: ComparisonOperator } =>
  node.kind === "binary" && node.operator in COMPARISONS;

/** A `for` that moves one variable by a fixed step from a known start, and compares it with a known limit. */
export interface Counting {
  loop: NodeOf<"for">;
  counter: VariableDeclaration;
  start: number;
  step: number;
  operator: BinaryOperator;
  limit: number;
}

/**
 * Works out the values that an expression really takes: through constants, variables that never
 * change, loop counters and tables. Of a long run it gives only the two ends. Where the sketch
 * tests a variable, the test may keep any value away, so nothing is claimed about it.
 */
export class Values {
  private readonly known = new Map<Expression, number[] | undefined>();
  private readonly tested = new Map<VariableDeclaration, Expression[]>();
  private readonly countings = new Map<NodeOf<"for">, Counting | undefined>();
  private depth = 0;

  constructor(private readonly survey: Survey) {}

  of(expression: Expression): number[] | undefined {
    const constant = this.survey.facts.constantOf(expression);
    if (constant !== undefined) return [constant];
    if (this.known.has(expression) || this.depth > DEEPEST) return this.known.get(expression);

    this.known.set(expression, undefined);
    this.depth++;
    const type = this.survey.facts.typeOf(expression);
    const values = type?.kind === "integer" ? this.find(expression) : undefined;
    this.depth--;
    const [lowest, highest] = type?.kind === "integer" ? rangeOf(type) : [0, 0];
    if (values?.every((value) => value >= lowest && value <= highest))
      this.known.set(expression, values);
    return this.known.get(expression);
  }

  only(expression: Expression): number | undefined {
    const values = this.of(expression);
    return values?.length === 1 ? values[0] : undefined;
  }

  isTested(expression: Expression): boolean {
    const variable = this.survey.variableOf(expression);
    return variable !== undefined && this.testsOf(variable).length > 0;
  }

  /** What the sum or product would be if nothing overflowed. */
  exactly({ operator, left, right }: NodeOf<"binary">): number[] | undefined {
    const operation = ARITHMETIC[operator];
    const lefts = operation && this.of(left);
    const rights = lefts && this.of(right);
    // Two values that both vary may depend on each other.
    if (!operation || !lefts || !rights || (lefts.length > 1 && rights.length > 1))
      return undefined;
    return lefts.flatMap((a) => rights.map((b) => operation(a, b)));
  }

  countingOf(loop: NodeOf<"for">): Counting | undefined {
    if (!this.countings.has(loop)) {
      this.countings.set(loop, undefined);
      this.countings.set(loop, this.findCounting(loop));
    }
    return this.countings.get(loop);
  }

  private find(expression: Expression): number[] | undefined {
    if (expression.kind === "binary") return this.exactly(expression);
    if (expression.kind === "index") return this.ofTable(expression.target, expression.index);
    if (expression.kind === "name") return this.ofVariable(expression);
    if (expression.kind !== "call") return undefined;

    const name = this.survey.coreFunctionOf(expression);
    if (name === "analogRead") return [0, ANALOG_MAX];
    if (name === "digitalRead") return [0, 1];
    if (name !== "random" || expression.args.length === 0) return undefined;
    const [high, low = 0] = expression.args
      .map((argument) => this.only(argument) ?? Number.NaN)
      .reverse();
    return high > low ? [low, high - 1] : undefined;
  }

  private ofTable(table: Expression, index?: Expression): number[] | undefined {
    const variable = this.survey.variableOf(table);
    const list =
      variable && this.survey.changesOf(variable).length === 0 ? firstValueOf(variable) : undefined;
    if (list?.kind !== "list" || list.items.length > MOST_VALUES) return undefined;
    const items = index ? this.of(index)?.map((at) => list.items[at]) : list.items;
    const values = items?.map((item) => item && this.only(item));
    return values?.every((value) => value !== undefined) ? values : undefined;
  }

  private ofVariable(mention: Expression): number[] | undefined {
    const { survey } = this;
    const variable = survey.variableOf(mention);
    if (!variable) return undefined;
    const owner = survey.parentOf(variable);
    const changes = survey.changesOf(variable);
    const tests = this.testsOf(variable);

    if (changes.length === 0) {
      if (owner?.kind === "record") return undefined;
      const first = firstValueOf(variable);
      const values =
        owner?.kind === "forEach" ? this.ofTable(owner.range) : first && this.of(first);
      return values?.length === 1 || tests.length === 0 ? values : undefined;
    }

    const loop = survey.around(
      mention,
      (node) => node.kind === "for" && this.countingOf(node)?.counter === variable,
    );
    const counting =
      loop?.kind === "for" && survey.isInside(mention, loop.body)
        ? this.countingOf(loop)
        : undefined;
    if (!counting) return undefined;
    const isInBody = (node: Expression) => survey.isInside(node, counting.loop.body);
    if (
      changes.length > MOST_VALUES ||
      tests.length > MOST_VALUES ||
      changes.some(isInBody) ||
      tests.some(isInBody)
    )
      return undefined;
    return countedValues(counting);
  }

  /** The mentions whose value decides a branch, as in `if (i + 1 < count)`. */
  private testsOf(variable: VariableDeclaration): Expression[] {
    const { survey } = this;
    const tests =
      this.tested.get(variable) ??
      survey.mentionsOf(variable).filter((mention) => {
        const user = survey.around(mention, (node) => node.kind !== "binary" || isComparison(node));
        return (
          user !== undefined &&
          (isComparison(user) || /^(?:if|switch|conditional|unary)$/.test(user.kind))
        );
      });
    this.tested.set(variable, tests);
    return tests;
  }

  private findCounting(loop: NodeOf<"for">): Counting | undefined {
    const { test, step: change } = loop;
    if (!test || !change || !isComparison(test)) return undefined;
    const counter = this.survey.variableOf(test.left);
    if (!counter) return undefined;

    const opening = loop.start?.kind === "expression" ? loop.start.expression : undefined;
    const isDeclaredHere =
      loop.start?.kind === "declarations" && loop.start.declarations.includes(counter);
    const isSetHere =
      opening?.kind === "assign" &&
      !opening.operator &&
      this.survey.variableOf(opening.target) === counter;
    const first = isDeclaredHere ? firstValueOf(counter) : isSetHere ? opening.value : undefined;
    const start = first && this.only(first);
    const limit = this.only(test.right);
    const step = this.stepOf(change, counter);
    if (start === undefined || limit === undefined || !step) return undefined;
    return { loop, counter, start, step, operator: test.operator, limit };
  }

  private stepOf(change: Expression, counter: VariableDeclaration): number | undefined {
    const isCounter = (node: Expression) => this.survey.variableOf(node) === counter;
    if (change.kind === "update")
      return isCounter(change.operand) ? (change.operator === "++" ? 1 : -1) : undefined;
    if (change.kind !== "assign" || !isCounter(change.target)) return undefined;
    const { value } = change;
    const isSpelledOut = !change.operator && value.kind === "binary" && isCounter(value.left);
    const operator = isSpelledOut ? value.operator : change.operator;
    const amount = this.only(isSpelledOut ? value.right : value);
    return operator === "+" ? amount : operator === "-" && amount ? -amount : undefined;
  }
}

export const firstValueOf = ({ initialiser }: VariableDeclaration): Expression | undefined =>
  initialiser?.kind === "value" ? initialiser.value : undefined;

function countedValues({ start, step, operator, limit }: Counting): number[] | undefined {
  if (operator[0] !== (step > 0 ? "<" : ">")) return undefined;
  const steps = (limit - start) / step;
  const count = operator[1] === "=" ? Math.floor(steps) + 1 : Math.ceil(steps);
  if (count <= 0) return undefined;
  if (count > MOST_VALUES) return [start, start + (count - 1) * step];
  return Array.from({ length: count }, (_, index) => start + index * step);
}
