import { rangeOf } from "@uno/sketch/semantics/arithmetic";
import type { DeclaringNode } from "@uno/sketch/semantics/facts";
import type { BinaryOperator, Expression, VariableDeclaration } from "@uno/sketch/syntax/tree";
import {
  type Counting,
  type CountingLoop,
  countedValues,
  findCounting,
  MOST_VALUES,
} from "@uno/sketch/warnings/counting";
import {
  childrenOf,
  firstValueOf,
  isComparison,
  isSame,
  type Node,
  type NodeOf,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

const DEEPEST = 40;
export const ANALOG_MAX = 1023;

const ARITHMETIC: Partial<Record<BinaryOperator, (a: number, b: number) => number>> = {
  "+": (a, b) => a + b,
  "-": (a, b) => a - b,
  "*": (a, b) => a * b,
  "/": (a, b) => Math.trunc(a / b),
  ">>": (a, b) => Math.floor(a / 2 ** b),
};

/**
 * Works out the values that an expression really takes: through constants, variables that never
 * change, loop counters and tables. Of a long run it gives only the two ends. Where the sketch
 * tests a variable, the test may keep any value away, so nothing is claimed about it.
 */
export class Values {
  private readonly known = new Map<Expression, number[] | undefined>();
  private readonly tested = new Map<DeclaringNode, Expression[]>();
  private readonly countings = new Map<CountingLoop, Counting | undefined>();
  private readonly users = new Map<Node, Node | undefined>();
  private depth = 0;

  constructor(private readonly survey: Survey) {}

  of(expression: Expression): number[] | undefined {
    const constant = this.survey.facts.constantOf(expression);
    if (constant !== undefined) return [constant];
    if (this.known.has(expression) || this.depth > DEEPEST) return this.known.get(expression);
    const type = this.survey.facts.typeOf(expression);
    if (type?.kind !== "integer") return undefined;

    this.known.set(expression, undefined);
    this.depth++;
    const values = this.find(expression);
    this.depth--;
    if (!values) return undefined;
    const [lowest, highest] = rangeOf(type);
    if (!values.every((value) => value >= lowest && value <= highest)) return undefined;
    this.known.set(expression, values);
    return values;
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
    if (!operation || !lefts || !rights) return undefined;
    if (lefts.length === 1 || rights.length === 1)
      return lefts.flatMap((a) => rights.map((b) => operation(a, b)));
    // Two values that both vary may depend on each other, so only a square is certain.
    return isSame(left, right) ? lefts.map((a) => operation(a, a)) : undefined;
  }

  countingOf(loop: Node | undefined): Counting | undefined {
    if (loop?.kind !== "for" && loop?.kind !== "while" && loop?.kind !== "do") return undefined;
    if (!this.countings.has(loop)) {
      this.countings.set(loop, undefined);
      this.countings.set(loop, findCounting(this.survey, this, loop));
    }
    return this.countings.get(loop);
  }

  private find(expression: Expression): number[] | undefined {
    if (expression.kind === "binary")
      return expression.operator === "%" ? this.ofRemainder(expression) : this.exactly(expression);
    if (expression.kind === "index") return this.ofTable(expression.target, expression.index);
    if (expression.kind === "name") return this.ofName(expression);
    if (expression.kind !== "call") return undefined;

    const name = this.survey.coreFunctionOf(expression);
    if (name === "analogRead") return [0, ANALOG_MAX];
    if (name === "digitalRead") return [0, 1];
    if (name === "map") return this.ofMap(expression.args);
    if (name !== "random" || expression.args.length === 0) return undefined;
    const [high, low = 0] = expression.args
      .map((argument) => this.only(argument) ?? Number.NaN)
      .reverse();
    return high > low ? [low, high - 1] : undefined;
  }

  /** What is not known, or runs over a long stretch, is taken to leave every remainder. */
  private ofRemainder({ left, right }: NodeOf<"binary">): number[] | undefined {
    const divisor = this.only(right) ?? 0;
    if (divisor <= 0 || divisor > MOST_VALUES) return undefined;
    const dividends = this.of(left);
    const isLongRun = dividends?.length === 2 && Math.abs(dividends[1] - dividends[0]) >= divisor;
    return dividends && !isLongRun
      ? dividends.map((dividend) => dividend % divisor)
      : Array.from({ length: divisor }, (_, remainder) => remainder);
  }

  /** What lies outside the range that `map` is told of is taken not to occur. */
  private ofMap([value, ...limits]: Expression[]): number[] | undefined {
    const [from, to, low, high] = limits.map((limit) => this.only(limit) ?? Number.NaN);
    return this.of(value)
      ?.map((each) => Math.max(Math.min(from, to), Math.min(each, Math.max(from, to))))
      .map((each) => Math.trunc(((each - from) * (high - low)) / (to - from)) + low);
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

  private ofName(mention: Expression): number[] | undefined {
    const { survey } = this;
    const declaration = survey.facts.declarationOf(mention);
    if (!declaration) return undefined;
    const variable = survey.variableOf(mention);
    const counted = variable && this.ofCounter(variable, mention);
    if (counted) return counted;
    const values = variable ? this.ofSettled(variable, mention) : this.ofParameter(mention);
    if (!values) return undefined;
    const isCertain = variable && values.length === 1;
    return isCertain || this.testsOf(declaration).length === 0 ? values : undefined;
  }

  /** A variable that gets its value in one place only. */
  private ofSettled(variable: VariableDeclaration, mention: Expression): number[] | undefined {
    const { survey } = this;
    const owner = survey.parentOf(variable);
    const isUnchanged = survey.changesOf(variable).length === 0;
    if (owner?.kind === "forEach") return isUnchanged ? this.ofTable(owner.range) : undefined;
    const source = survey.sourceOf(mention);
    if (owner?.kind === "record" || source === mention) return undefined;
    const values = this.of(source);
    return isUnchanged || !variable.initialiser || values?.[0] === 0 ? values : undefined;
  }

  private ofParameter(mention: Expression): number[] | undefined {
    const { survey } = this;
    const passed = survey.argumentsFor(mention)?.map((argument) => argument && this.of(argument));
    if (!passed?.every((values) => values !== undefined)) return undefined;
    // Another parameter may choose the branch that suits each call.
    const parameters = passed.length > 1 ? survey.functionAround(mention)?.type.parameters : [];
    const isChosen = parameters?.some((other) => this.testsOf(other).length > 0);
    return isChosen ? undefined : [...new Set(passed.flat())];
  }

  private ofCounter(variable: VariableDeclaration, mention: Expression): number[] | undefined {
    const { survey } = this;
    const changes = survey.changesOf(variable);
    if (changes.length === 0) return undefined;
    const body = survey.around(
      mention,
      (node) => this.countingOf(this.loopOf(node))?.counter === variable,
    );
    const counting = body && this.countingOf(this.loopOf(body));
    if (!counting) return undefined;
    const tests = this.testsOf(variable);
    if (changes.length + tests.length > MOST_VALUES) return undefined;

    const isInBody = (node: Node) =>
      survey.isInside(node, body) && survey.parentOf(node) !== counting.change;
    // An inner loop that runs up to this counter may not run at all for its lowest value.
    const endsAtCounter = (node: Node) => {
      const loop = node !== body && this.loopOf(node);
      return (
        !!loop &&
        "test" in loop &&
        !!loop.test &&
        this.isMentionedIn(variable, loop.test) &&
        isInBody(loop)
      );
    };
    const isUncertain =
      changes.some(isInBody) ||
      tests.some((test) => isInBody(test) && this.mayGuard(test, mention, counting.loop)) ||
      survey.around(mention, endsAtCounter);
    return isUncertain ? undefined : countedValues(counting);
  }

  /** The loop whose body this is. */
  private loopOf(body: Node): Node | undefined {
    const loop = this.survey.parentOf(body);
    return loop && "body" in loop && loop.body === body ? loop : undefined;
  }

  private isMentionedIn(variable: VariableDeclaration, node: Node | null): boolean {
    if (node?.kind === "name") return this.survey.variableOf(node) === variable;
    return node !== null && childrenOf(node).some((child) => this.isMentionedIn(variable, child));
  }

  /** Whether a test of a counter may keep some of its values away from this mention. */
  private mayGuard(test: Expression, mention: Expression, loop: Node): boolean {
    const { survey } = this;
    const branch = survey.around(test, (node) => node.kind === "if" || node.kind === "block");
    if (branch?.kind !== "if" || survey.hasJump(loop)) return true;
    // In `if (i < lit) … else …`, the `else` gets the high values, whatever `lit` is.
    const { test: asked, whenFalse } = branch;
    const letsRestPass =
      isComparison(asked) &&
      asked.left === test &&
      /^(?:<=?|==)$/.test(asked.operator) &&
      !this.of(asked.right);
    return (
      survey.isInside(mention, branch) && !(letsRestPass && survey.isInside(mention, whenFalse))
    );
  }

  /** What takes the result of the sum or product that this is a part of. */
  private userOf(part: Node): Node | undefined {
    const parent = this.survey.parentOf(part);
    if (parent?.kind !== "binary" || isComparison(parent)) return parent;
    if (!this.users.has(parent)) this.users.set(parent, this.userOf(parent));
    return this.users.get(parent);
  }

  /** The mentions whose value decides a branch, as in `if (i + 1 < count)`. */
  private testsOf(declaration: DeclaringNode): Expression[] {
    const { survey } = this;
    const tests =
      this.tested.get(declaration) ??
      survey.mentionsOf(declaration).filter((mention) => {
        const user = this.userOf(mention);
        if (!user || !isComparison(user))
          return /^(?:if|switch|conditional|unary)$/.test(user?.kind ?? "");
        // The limit of a `for` keeps nothing away from itself.
        return survey.parentOf(user)?.kind !== "for" || !survey.isInside(mention, user.right);
      });
    this.tested.set(declaration, tests);
    return tests;
  }
}
