import { Cursor } from "@uno/sketch/syntax/cursor";
import { parseExpression } from "@uno/sketch/syntax/expressions";
import type { MacroExpander } from "@uno/sketch/syntax/macros";
import { asMistake, mistake } from "@uno/sketch/syntax/mistake";
import { isWord, type Token, tokenAt } from "@uno/sketch/syntax/token";
import type { BinaryOperator, Expression } from "@uno/sketch/syntax/tree";

const ZERO = BigInt(0);
const WIDTH = 64;

type Operation = (left: bigint, right: bigint) => bigint | boolean;

const OPERATIONS: Partial<Record<BinaryOperator, Operation>> = {
  "+": (a, b) => a + b,
  "-": (a, b) => a - b,
  "*": (a, b) => a * b,
  "/": (a, b) => a / b,
  "%": (a, b) => a % b,
  "<<": (a, b) => a << BigInt.asUintN(6, b),
  ">>": (a, b) => a >> BigInt.asUintN(6, b),
  "&": (a, b) => a & b,
  "|": (a, b) => a | b,
  "^": (a, b) => a ^ b,
  "==": (a, b) => a === b,
  "!=": (a, b) => a !== b,
  "<": (a, b) => a < b,
  "<=": (a, b) => a <= b,
  ">": (a, b) => a > b,
  ">=": (a, b) => a >= b,
};

/** Decides an `#if` or `#elif`. */
export function holds(
  directive: Token,
  tokens: Token[],
  expander: MacroExpander,
  isDefined: (name: string) => boolean,
): boolean {
  const asked: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index].text !== "defined") {
      asked.push(tokens[index]);
      continue;
    }
    const bracketed = tokens[index + 1]?.text === "(";
    const name = tokens[index + (bracketed ? 2 : 1)]?.text ?? "";
    asked.push(tokenAt(tokens[index], "number", isDefined(name) ? "1" : "0"));
    index += bracketed ? 3 : 1;
  }

  const numeric = expander
    .expand(asked)
    .map((token) =>
      isWord(token) ? tokenAt(token, "number", token.text === "true" ? "1" : "0") : token,
    );
  const cursor = new Cursor([...numeric, tokenAt(directive, "end", "")], new Set());
  try {
    const condition = parseExpression(cursor);
    if (cursor.token.kind === "end") return evaluate(condition) !== ZERO;
  } catch (thrown) {
    if (asMistake(thrown).isFatal) throw thrown;
  }
  throw mistake(directive.line, "badDirective", { directive: `#${directive.text}` });
}

function evaluate(node: Expression): bigint {
  if (node.kind === "integer") return node.value;
  if (node.kind === "character") return BigInt(node.bytes[0]);
  if (node.kind === "conditional")
    return evaluate(evaluate(node.test) ? node.whenTrue : node.whenFalse);
  if (node.kind === "unary" && "+-~!".includes(node.operator)) {
    const value = evaluate(node.operand);
    if (node.operator === "!") return BigInt(value === ZERO);
    return node.operator === "+" ? value : node.operator === "-" ? -value : ~value;
  }
  if (node.kind === "binary") {
    const left = evaluate(node.left);
    if (node.operator === "&&") return BigInt(left !== ZERO && evaluate(node.right) !== ZERO);
    if (node.operator === "||") return BigInt(left !== ZERO || evaluate(node.right) !== ZERO);
    const right = evaluate(node.right);
    const operation = OPERATIONS[node.operator];
    const dividesByZero = right === ZERO && (node.operator === "/" || node.operator === "%");
    if (operation && !dividesByZero) return BigInt.asIntN(WIDTH, BigInt(operation(left, right)));
  }
  throw mistake(node.line, "badDirective");
}
