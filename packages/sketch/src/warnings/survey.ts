import type { Diagnostic, Message } from "@uno/sketch/diagnostic";
import type { DeclaringNode, Facts } from "@uno/sketch/semantics/facts";
import type { ParsedSketch } from "@uno/sketch/syntax/parse-sketch";
import {
  type Expression,
  HEADER_LINE,
  type Statement,
  type VariableDeclaration,
} from "@uno/sketch/syntax/tree";
import {
  childrenOf,
  firstValueOf,
  isLoop,
  type Node,
  type NodeOf,
} from "@uno/sketch/warnings/nodes";

/** What one mention of a variable does. After "escapes", anything may happen to it. */
export type Access = "reads" | "sets" | "changes" | "escapes";

/** The sketch's tree, indexed for the rules that look for traps, and what they have found. */
export class Survey {
  readonly warnings = new Map<number, Diagnostic>();
  private readonly byKind = new Map<Node["kind"], Node[]>();
  private readonly parents = new Map<Node, Node>();
  private readonly mentions = new Map<DeclaringNode, Expression[]>();
  private readonly changes = new Map<DeclaringNode, Expression[]>();
  private readonly calls = new Map<DeclaringNode, NodeOf<"call">[]>();
  private readonly loopsWithJump = new Set<Node | undefined>();
  private readonly loopsWithExit = new Set<Node>();
  private readonly reported = new Set<string>();

  constructor(
    readonly sketch: ParsedSketch,
    readonly facts: Facts,
  ) {
    for (const declaration of sketch.declarations) this.visit(declaration);
  }

  private visit(node: Node): void {
    addTo(this.byKind, node.kind, node);
    if (node.kind === "name" || node.kind === "member") {
      const declaration = this.facts.declarationOf(node);
      if (declaration) addTo(this.mentions, declaration, node);
    }
    const callee = node.kind === "call" && this.facts.declarationOf(node);
    if (callee) addTo(this.calls, callee, node);
    if (node.kind === "break" || node.kind === "continue" || node.kind === "return")
      this.loopsWithJump.add(this.around(node, isLoop));
    if (node.kind === "break" || node.kind === "return" || node.kind === "goto")
      this.noteExit(node);
    for (const child of childrenOf(node)) {
      if (!child) continue;
      this.parents.set(child, node);
      this.visit(child);
    }
  }

  private noteExit(exit: Node): void {
    for (let outer = this.parents.get(exit); outer; outer = this.parents.get(outer)) {
      if (isLoop(outer)) this.loopsWithExit.add(outer);
      if (exit.kind === "break" && (isLoop(outer) || outer.kind === "switch")) return;
    }
  }

  /** Keeps one warning a line, and one for each `subject` however often it recurs. */
  warn(line: number, code: string, values?: Message["values"], subject?: string | number): void {
    const key = `${code} ${subject ?? `line ${line}`}`;
    if (!this.reported.has(key) && !this.warnings.has(line))
      this.warnings.set(line, { line, code, values });
    this.reported.add(key);
  }

  all<Kind extends Node["kind"]>(kind: Kind): NodeOf<Kind>[] {
    return (this.byKind.get(kind) ?? []) as NodeOf<Kind>[];
  }

  parentOf(node: Node): Node | undefined {
    return this.parents.get(node);
  }

  /** The nearest node around this one that passes the test. */
  around(node: Node, test: (ancestor: Node) => boolean): Node | undefined {
    let ancestor = this.parents.get(node);
    while (ancestor && !test(ancestor)) ancestor = this.parents.get(ancestor);
    return ancestor;
  }

  isInside(node: Node, outer: Node | null): boolean {
    return node === outer || this.around(node, (ancestor) => ancestor === outer) !== undefined;
  }

  functionAround(node: Node): NodeOf<"function" | "lambda"> | undefined {
    return this.around(node, ({ kind }) => kind === "function" || kind === "lambda") as
      | NodeOf<"function" | "lambda">
      | undefined;
  }

  /** Each statement that has another after it in its block, with that other. */
  *neighbours(): Iterable<[Statement, Statement]> {
    for (const { statements } of this.all("block")) {
      for (let index = 1; index < statements.length; index++)
        yield [statements[index - 1], statements[index]];
    }
  }

  variableOf(expression: Expression): VariableDeclaration | undefined {
    const declaration =
      expression.kind === "name" ? this.facts.declarationOf(expression) : undefined;
    return declaration && "kind" in declaration && declaration.kind === "variable"
      ? declaration
      : undefined;
  }

  /** The one expression that gives this variable its values, or else the expression itself. */
  sourceOf(expression: Expression): Expression {
    const variable = this.variableOf(expression);
    if (!variable) return expression;
    const first = firstValueOf(variable);
    const changes = this.changesOf(variable);
    if (changes.length === 0) return first ?? expression;
    const change = this.parentOf(changes[0]);
    const startsEmpty = !variable.initialiser || (first && this.facts.constantOf(first) === 0);
    const isOnly = changes.length === 1 && startsEmpty && this.accessOf(changes[0]) === "sets";
    return isOnly && change?.kind === "assign" ? change.value : expression;
  }

  /** The name of the core's plain function that this expression calls, such as "millis". */
  coreFunctionOf(expression: Expression): string | undefined {
    if (expression.kind !== "call" || expression.callee.kind !== "name") return undefined;
    return this.facts.declarationOf(expression)?.line === HEADER_LINE
      ? expression.callee.name
      : undefined;
  }

  /** Some pass of this loop may end early. */
  hasJump(loop: Node): boolean {
    return this.loopsWithJump.has(loop);
  }

  /** Something other than its test may end this loop. */
  hasExit(loop: Node): boolean {
    return this.loopsWithExit.has(loop);
  }

  callsOf(declaration: DeclaringNode): NodeOf<"call">[] {
    return this.calls.get(declaration) ?? [];
  }

  mentionsOf(declaration: DeclaringNode): Expression[] {
    return this.mentions.get(declaration) ?? [];
  }

  /** The mentions that may give it another value. */
  changesOf(declaration: DeclaringNode): Expression[] {
    const changes =
      this.changes.get(declaration) ??
      this.mentionsOf(declaration).filter((mention) => this.accessOf(mention) !== "reads");
    this.changes.set(declaration, changes);
    return changes;
  }

  accessOf(mention: Expression): Access {
    const parent = this.parents.get(mention);
    switch (parent?.kind) {
      case "index":
        if (parent.target === mention && this.facts.typeOf(mention)?.kind === "array")
          return this.accessOf(parent);
        return "reads";
      case "assign":
        if (parent.target === mention) return parent.operator ? "changes" : "sets";
        break;
      case "update":
        return "changes";
      case "unary":
        if (parent.operator === "&") return "escapes";
        break;
      case "conditional":
        if (parent.test !== mention) return this.accessOf(parent) === "reads" ? "reads" : "escapes";
        break;
      case "forEach":
        return parent.variable.type.kind === "reference" ? "escapes" : "reads";
      case "cast":
        if (
          parent.type.kind === "reference" ||
          (parent.type.kind === "builtin" && parent.type.name === "void")
        )
          return "escapes";
        break;
      default:
    }
    const kind = this.facts.typeOf(mention)?.kind;
    return kind === "array" ||
      kind === "record" ||
      (parent && this.mayBindReference(mention, parent))
      ? "escapes"
      : "reads";
  }

  private mayBindReference(mention: Expression, parent: Node): boolean {
    if (parent.kind === "call") {
      const parameter = this.parameterFor(parent, mention);
      return (
        !parameter ||
        this.facts.declaredType(parameter)?.kind === "record" ||
        parameter.type.kind === "reference" ||
        isAnyObject(parameter)
      );
    }
    if (parent.kind === "variable")
      return parent.type.kind === "reference" || this.facts.declaredType(parent)?.kind === "record";
    if (parent.kind === "return")
      return this.functionAround(parent)?.type.returns.kind === "reference";
    return (
      parent.kind === "function" ||
      parent.kind === "new" ||
      (parent.kind === "construct" && parent.type.kind === "named")
    );
  }

  parameterFor(call: NodeOf<"call">, argument: Expression) {
    const callee = this.facts.declarationOf(call);
    return callee?.type.kind === "function"
      ? callee.type.parameters[call.args.indexOf(argument)]
      : undefined;
  }
}

/** The headers' stand-in for a template's `T &`, as in EEPROM.get. */
const isAnyObject = ({ type }: DeclaringNode) =>
  type.kind === "named" && type.path[0] === "__object";

function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}
