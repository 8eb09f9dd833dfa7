import type {
  ComparisonOperator,
  Declaration,
  Expression,
  Initialiser,
  Statement,
} from "@uno/sketch/syntax/tree";

export type Node = Expression | Statement | Declaration;
export type NodeOf<Kind extends Node["kind"]> = Extract<Node, { kind: Kind }>;

export const COMPARISONS: Record<ComparisonOperator, (a: number, b: number) => boolean> = {
  "<": (a, b) => a < b,
  "<=": (a, b) => a <= b,
  ">": (a, b) => a > b,
  ">=": (a, b) => a >= b,
  "==": (a, b) => a === b,
  "!=": (a, b) => a !== b,
};

export const isComparison = (
  node: Node,
): node is NodeOf<"binary"> & { operator: ComparisonOperator } =>
  node.kind === "binary" && node.operator in COMPARISONS;

export const isLogical = (node: Node): node is NodeOf<"binary"> & { operator: "&&" | "||" } =>
  node.kind === "binary" && (node.operator === "&&" || node.operator === "||");

export const isLoop = ({ kind }: Node): boolean =>
  kind === "for" || kind === "forEach" || kind === "while" || kind === "do";

export const isBranch = (node: Node): boolean =>
  node.kind === "if" || node.kind === "switch" || node.kind === "conditional" || isLogical(node);

export const isFork = (node: Node): boolean => isBranch(node) || isLoop(node);

export const isVolatile = ({ type }: NodeOf<"variable">): boolean =>
  "isVolatile" in type && type.isVolatile;

export const firstValueOf = ({ initialiser }: NodeOf<"variable">): Expression | undefined =>
  initialiser?.kind === "value" ? initialiser.value : undefined;

export const expressionOf = (statement: Node | null | undefined): Expression | undefined =>
  statement?.kind === "expression" ? statement.expression : undefined;

export const statementsOf = (body: Statement): Statement[] =>
  body.kind === "block" ? body.statements : [body];

export const lastOf = <Item>(items: Item[]): Item | undefined => items[items.length - 1];

/** What an assignment, a `++` or a `--` changes. */
export const targetOf = (node: Node | undefined): Expression | undefined =>
  node?.kind === "assign" ? node.target : node?.kind === "update" ? node.operand : undefined;

/** A decimal number that stands in the sketch itself, with no name. */
export const writtenNumber = (node: Expression): number | undefined =>
  node.kind === "integer" && node.radix === 10 && !node.macro ? Number(node.value) : undefined;

/** "table" for `table[1][2]`. */
export const wholeNameOf = (node: Expression): string | undefined =>
  node.kind === "index" ? wholeNameOf(node.target) : "name" in node ? node.name : undefined;

export const textOf = ({ bytes }: NodeOf<"string">): string =>
  bytes.map((byte) => String.fromCharCode(byte)).join("");

/** Both are written alike, and give the same value when they are worked out twice. */
export function isSame(a: Node | null, b: Node | null): boolean {
  const signOf = (node: Node) => {
    if (node.kind === "name" || node.kind === "member")
      return [...node.scope, node.name].join("::");
    if (node.kind === "integer" || node.kind === "float") return node.value;
    if (node.kind === "character" || node.kind === "string") return node.bytes.join();
    if (node.kind === "unary" || node.kind === "binary") return node.operator;
    const readsPin =
      node.kind === "call" &&
      "name" in node.callee &&
      /^(?:digital|analog)Read$/.test(node.callee.name);
    return readsPin || node.kind === "index" ? "" : undefined;
  };
  if (!a || a.kind !== b?.kind || signOf(a) === undefined || signOf(a) !== signOf(b)) return false;
  const others = childrenOf(b);
  return childrenOf(a).every((child, index) => isSame(child, others[index]));
}

export function partsOf(initialiser: Initialiser | null): Expression[] {
  if (!initialiser) return [];
  return initialiser.kind === "value" ? [initialiser.value] : initialiser.args;
}

/** In the order in which they run. What `sizeof` measures never runs, and is left out. */
export function childrenOf(node: Node): readonly (Node | null)[] {
  switch (node.kind) {
    case "unary":
    case "update":
    case "cast":
    case "delete":
      return [node.operand];
    case "binary":
      return [node.left, node.right];
    case "assign":
      return [node.value, node.target];
    case "conditional":
    case "if":
      return [node.test, node.whenTrue, node.whenFalse];
    case "call":
      return [node.callee, ...node.args];
    case "index":
      return [node.target, node.index];
    case "member":
      return [node.target];
    case "construct":
      return node.args;
    case "list":
      return node.items;
    case "new":
      return [node.count, ...partsOf(node.initialiser)];
    case "lambda":
      return [node.body];
    case "variable":
      return partsOf(node.initialiser);
    case "function":
      return [
        ...node.memberInitialisers.flatMap((member) => partsOf(member.initialiser)),
        node.body,
      ];
    case "record":
      return node.members?.map((member) => member.declaration) ?? [];
    case "block":
      return node.statements;
    case "expression":
      return [node.expression];
    case "declarations":
    case "namespace":
      return node.declarations;
    case "while":
      return [node.test, node.body];
    case "do":
      return [node.body, node.test];
    case "for":
      return [node.start, node.test, node.body, node.step];
    case "forEach":
      return [node.range, node.variable, node.body];
    case "switch":
      return [node.value, node.body];
    case "case":
    case "return":
      return [node.value];
    default:
      return [];
  }
}
