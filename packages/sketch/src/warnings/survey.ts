import type { Diagnostic, Message } from "@uno/sketch/diagnostic";
import type { DeclaringNode, Facts } from "@uno/sketch/semantics/facts";
import type { ParsedSketch } from "@uno/sketch/syntax/parse-sketch";
import {
  type BinaryOperator,
  type Expression,
  HEADER_LINE,
  type Parameter,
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

export type MethodCall = NodeOf<"call"> & { callee: NodeOf<"member"> };

const MOST_CALLS = 64;
/** The functions that the core calls by itself. */
const ENTRIES = /^(?:setup|loop|main|serialEvent|yield|operator.*)$/;

/**
 * The sketch's tree, indexed for the rules that look for traps, and what they have found. A rule
 * asks for the few nodes that concern it, so it costs nothing in a sketch that has none of them.
 */
export class Survey {
  readonly warnings = new Map<number, Diagnostic>();
  /** The names of functions that have no brackets after them. */
  readonly uncalled: NodeOf<"name">[] = [];
  private readonly byKind = new Map<Node["kind"], Node[]>();
  private readonly byOperator = new Map<BinaryOperator, NodeOf<"binary">[]>();
  private readonly byName = new Map<string, NodeOf<"name">[]>();
  private readonly byCoreFunction = new Map<string, NodeOf<"call">[]>();
  private readonly byMethod = new Map<string, MethodCall[]>();
  private readonly parents = new Map<Node, Node>();
  private readonly places = new Map<Node, number>();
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
    for (const declared of this.all("function")) if (!declared.body) this.handOnCalls(declared);
  }

  private visit(node: Node): void {
    addTo(this.byKind, node.kind, node);
    switch (node.kind) {
      case "name":
      case "member": {
        if (node.kind === "name") addTo(this.byName, node.name, node);
        const declaration = this.facts.declarationOf(node);
        if (declaration) addTo(this.mentions, declaration, node);
        if (declaration?.type.kind === "function" && node.kind === "name") this.uncalled.push(node);
        break;
      }
      case "binary":
        addTo(this.byOperator, node.operator, node);
        break;
      case "call":
        this.noteCall(node);
        break;
      case "break":
      case "continue":
      case "return":
      case "goto":
        this.loopsWithJump.add(this.around(node, isLoop));
        if (node.kind !== "continue") this.noteExit(node);
        break;
      default:
    }
    for (const child of childrenOf(node)) {
      if (!child) continue;
      this.parents.set(child, node);
      this.visit(child);
    }
  }

  private noteCall(call: NodeOf<"call">): void {
    const { callee } = call;
    const declaration = this.facts.declarationOf(call);
    if (declaration) addTo(this.calls, declaration, call);
    if (declaration?.line !== HEADER_LINE) return;
    if (callee.kind === "name") addTo(this.byCoreFunction, callee.name, call);
    if (callee.kind === "member") addTo(this.byMethod, callee.name, call as MethodCall);
  }

  /** A call above a function's body reaches only its prototype, but counts for the function. */
  private handOnCalls(prototype: NodeOf<"function">): void {
    const calls = this.callsOf(prototype);
    const count = prototype.type.parameters.length;
    for (const declared of calls.length > 0 ? this.all("function") : []) {
      const { body, name, type } = declared;
      if (body && name === prototype.name && type.parameters.length === count)
        this.calls.set(declared, [...calls, ...this.callsOf(declared)]);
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

  binaries(...operators: BinaryOperator[]): NodeOf<"binary">[] {
    return gather(this.byOperator, operators);
  }

  named(name: string): NodeOf<"name">[] {
    return this.byName.get(name) ?? [];
  }

  /** The calls of these plain functions of the core. */
  coreCalls(...names: string[]): NodeOf<"call">[] {
    return gather(this.byCoreFunction, names);
  }

  /** The calls of these methods of a library's class, which may be known by its name's start. */
  methodCalls(className: string, ...names: string[]): MethodCall[] {
    return gather(this.byMethod, names).filter(({ callee }) =>
      this.classOf(callee.target)?.startsWith(className),
    );
  }

  classOf(expression: Expression): string | undefined {
    const type = this.facts.typeOf(expression);
    return type?.kind === "record" ? type.name : undefined;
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

  /** The name of the plain function that this node is in, or "". */
  functionNameAround(node: Node): string {
    const owner = this.functionAround(node);
    return owner?.kind === "function" && !this.parents.has(owner) ? owner.name : "";
  }

  /** It lies in a function that nothing calls. */
  neverRuns(node: Node): boolean {
    const owner = this.functionAround(node);
    if (owner?.kind !== "function" || this.parents.has(owner) || owner.scope.length > 0)
      return false;
    return !this.byName.has(owner.name) && !ENTRIES.test(owner.name);
  }

  /** The statement so many places before or after the one that this is, or is the whole of. */
  neighbourOf(node: Node, offset: -1 | 1): Statement | undefined {
    const parent = this.parents.get(node);
    if (parent?.kind === "expression") return this.neighbourOf(parent, offset);
    if (parent?.kind !== "block") return undefined;
    if (!this.places.has(node))
      parent.statements.forEach((statement, index) => {
        this.places.set(statement, index);
      });
    return parent.statements[(this.places.get(node) ?? 0) + offset];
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

  /** The core function that this value comes from, also by way of a variable. */
  readerOf(expression: Expression): string | undefined {
    return this.coreFunctionOf(this.sourceOf(expression));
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

  /** What each call of a plain function passes for the parameter, which never changes, named here. */
  argumentsFor(mention: Expression): (Expression | undefined)[] | undefined {
    const parameter = this.facts.declarationOf(mention);
    const owner = parameter && this.functionAround(mention);
    if (!parameter || owner?.kind !== "function" || this.parents.has(owner)) return undefined;
    const position = (owner.type.parameters as DeclaringNode[]).indexOf(parameter);
    const calls = this.callsOf(owner);
    const isKnown = position >= 0 && calls.length > 0 && calls.length <= MOST_CALLS;
    if (!isKnown || this.changesOf(parameter).length > 0 || this.mentionsOf(owner).length > 0)
      return undefined;
    return calls.map(({ args }) => args[position]);
  }

  parameterFor(call: NodeOf<"call">, argument: Expression): Parameter | undefined {
    const callee = this.facts.declarationOf(call);
    return callee?.type.kind === "function"
      ? callee.type.parameters[call.args.indexOf(argument)]
      : undefined;
  }
}

/** The headers' stand-in for a template's `T &`, as in EEPROM.get. */
const isAnyObject = ({ type }: DeclaringNode): boolean =>
  type.kind === "named" && type.path[0] === "__object";

function gather<Key, Item>(lists: Map<Key, Item[]>, keys: Key[]): Item[] {
  let items: Item[] = [];
  for (const key of keys) {
    const list = lists.get(key);
    if (list) items = items.length === 0 ? list : items.concat(list);
  }
  return items;
}

function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}
