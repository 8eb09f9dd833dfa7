import type { Expression, Statement } from "@uno/sketch/syntax/tree";
import { childrenOf, type Node, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

const ONLY_COMPUTES = /^(?:map|digitalRead|millis|sqrt|pow|toupper|tolower)$/;
const ONLY_ASKS = /^(?:substring|toInt|toFloat|charAt|indexOf|length|equals)$/;
const REPEATING_MACROS = /^(?:min|max|abs|constrain|sq)$/;

/** Statements that do nothing, or that do not belong where their layout puts them. */
export function checkStatements(survey: Survey): void {
  for (const statement of survey.all("expression")) {
    // `for (i; …)` only names its counter, which does no harm.
    const namesCounter =
      statement.expression.kind === "name" &&
      survey.parentOf(statement)?.kind === "for" &&
      survey.variableOf(statement.expression);
    if (!namesCounter) checkEffect(survey, statement.expression);
  }
  for (const { step } of survey.all("for")) if (step) checkEffect(survey, step);
  for (const name of survey.all("name")) checkUncalled(survey, name);
  checkLayout(survey);
  checkTokens(survey);
  for (const update of survey.all("update")) checkRepeated(survey, update);
  for (const call of survey.all("call")) {
    const { callee } = call;
    const takesByte = callee.kind === "member" && /^(?:parseInt|parseFloat)$/.test(callee.name);
    if (takesByte || survey.coreFunctionOf(call) === "random") checkRepeated(survey, call);
  }
}

const isFunction = (survey: Survey, node: Expression) =>
  (node.kind === "name" || node.kind === "member") &&
  survey.facts.typeOf(node)?.kind === "function";

function isString(survey: Survey, node: Expression): boolean {
  const type = survey.facts.typeOf(node);
  return type?.kind === "record" && type.name === "String";
}

function checkEffect(survey: Survey, node: Expression): void {
  const { line } = node;
  if (node.macro && node.kind !== "conditional") return;
  if (node.kind === "binary" && node.operator === ",") {
    const whole = node.left.kind === "assign" ? lastOperand(node.left.value) : undefined;
    if (whole?.kind === "integer" && node.right.kind === "integer") {
      const [before, after] = [whole.value, node.right.value];
      survey.warn(line, "decimalComma", {
        found: `${before},${after}`,
        instead: `${before}.${after}`,
      });
    } else {
      checkEffect(survey, node.right);
    }
  } else if ((node.kind === "name" || node.kind === "member") && isFunction(survey, node)) {
    survey.warn(line, "functionNotCalled", { name: node.name });
  } else if (node.kind === "binary" && node.operator === "==") {
    survey.warn(line, "comparisonAsStatement");
  } else if (
    node.kind === "call"
      ? ONLY_COMPUTES.test(survey.coreFunctionOf(node) ?? "") ||
        (node.callee.kind === "member" &&
          isString(survey, node.callee.target) &&
          ONLY_ASKS.test(node.callee.name))
      : (node.kind === "binary" && node.operator === "+" && isString(survey, node.left)) ||
        (node.kind !== "cast" && !hasEffect(survey, node))
  ) {
    survey.warn(line, "resultUnused");
  } else if (node.kind === "assign" && !node.operator && node.value.kind === "name") {
    const { target, value } = node;
    if (
      target.kind === "name" &&
      target.name === value.name &&
      target.scope.length === value.scope.length
    )
      survey.warn(line, "assignedToItself", { name: value.name });
  } else if (
    node.kind === "assign" &&
    !node.operator &&
    node.value.kind === "update" &&
    !node.value.prefix
  ) {
    const variable = survey.variableOf(node.target);
    if (variable && variable === survey.variableOf(node.value.operand)) {
      survey.warn(line, "updateUndone", { name: variable.name, operator: node.value.operator });
    }
  }
}

const lastOperand = (node: Expression): Expression =>
  node.kind === "binary" ? lastOperand(node.right) : node;

function hasEffect(survey: Survey, node: Node): boolean {
  if (/^(?:assign|update|call|new|delete|construct)$/.test(node.kind)) return true;
  // An operator of a class may do anything.
  const operand =
    node.kind === "binary" ? node.left : node.kind === "unary" ? node.operand : undefined;
  if (operand && survey.facts.typeOf(operand)?.kind === "record") return true;
  return childrenOf(node).some((child) => child !== null && hasEffect(survey, child));
}

/** `max(n++, 5)` counts twice, because the core's `max` is a macro. */
function checkRepeated(survey: Survey, node: Expression): void {
  const macroOf = (outer: Node) => ("macro" in outer && outer.macro) || "";
  const use = survey.around(node, (outer) => REPEATING_MACROS.test(macroOf(outer)));
  if (use) survey.warn(node.line, "workedOutTwice", { name: macroOf(use) });
}

/** `if (millis > 1000)`: a function's name where a number belongs. */
function checkUncalled(survey: Survey, name: NodeOf<"name">): void {
  const parent = survey.parentOf(name);
  if (!parent || (parent.kind === "call" && parent.callee === name) || !isFunction(survey, name))
    return;
  const { facts } = survey;
  let wantsNumber = "test" in parent && parent.test === name;
  if (parent.kind === "unary") wantsNumber = parent.operator === "!";
  if (parent.kind === "binary")
    wantsNumber =
      facts.typeOf(parent.left === name ? parent.right : parent.left)?.kind === "integer";
  if (parent.kind === "assign") wantsNumber = facts.typeOf(parent.target)?.kind === "integer";
  if (parent.kind === "variable") wantsNumber = facts.declaredType(parent)?.kind === "integer";
  if (wantsNumber) survey.warn(name.line, "functionNotCalled", { name: name.name });
}

/** The statement that an `if` or a loop controls last, and the keyword that controls it. */
function lastBodyOf(statement: Statement): { body: Statement; keyword: string } | undefined {
  if (statement.kind === "if") {
    const { whenTrue, whenFalse } = statement;
    if (whenFalse?.kind === "if") return lastBodyOf(whenFalse);
    return whenFalse ? { body: whenFalse, keyword: "else" } : { body: whenTrue, keyword: "if" };
  }
  if (statement.kind === "while") return { body: statement.body, keyword: "while" };
  return statement.kind === "for" || statement.kind === "forEach"
    ? { body: statement.body, keyword: "for" }
    : undefined;
}

/** `while (!Serial);` is meant just as it is written. */
function waitsForSerial(statement: Statement): boolean {
  const test = statement.kind === "while" && statement.body.kind === "empty" && statement.test;
  return (
    test && test.kind === "unary" && test.operand.kind === "name" && test.operand.name === "Serial"
  );
}

function checkLayout(survey: Survey): void {
  const indents = new Map<number, number>();
  const elseLines = new Set<number>();
  const deliberate = new Set<number>();
  for (const { line, indent, text, startsLine, expansion } of survey.sketch.tokens) {
    if (!indents.has(line)) indents.set(line, indent);
    if (text === "else" && startsLine) elseLines.add(line);
    if (text === ";" && (startsLine || expansion)) deliberate.add(line);
  }
  const isStray = (body: Statement) => body.kind === "empty" && !deliberate.has(body.line);
  const indentOf = ({ line }: Statement) => indents.get(line) ?? 0;

  for (const outer of survey.all("if")) {
    const { whenTrue, whenFalse } = outer;
    const stolen = !whenFalse && whenTrue.kind === "if" && whenTrue.whenFalse;
    const line = stolen && [stolen.line, stolen.line - 1].find((each) => elseLines.has(each));
    if (line && indents.get(line) === indentOf(outer) && indentOf(whenTrue) > indentOf(outer))
      survey.warn(line, "elseOfInnerIf", { line: whenTrue.line });
    if (isStray(whenTrue) && !whenFalse)
      survey.warn(whenTrue.line, "semicolonEndsBlock", { keyword: "if" });
  }
  for (const { start, test, step, body } of survey.all("for")) {
    const [counter] = start?.kind === "declarations" ? start.declarations : [];
    // A volatile counter is an old way to wait.
    const isPlain =
      counter?.kind === "variable" && "isVolatile" in counter.type && !counter.type.isVolatile;
    const onlyCounts = isPlain && step?.kind === "update" && test && !hasEffect(survey, test);
    if (onlyCounts && isStray(body))
      survey.warn(body.line, "semicolonEndsBlock", { keyword: "for" });
  }
  for (const [statement, next] of survey.neighbours()) {
    const { body, keyword } = lastBodyOf(statement) ?? {};
    if (!body || !keyword || body.kind === "block" || waitsForSerial(statement)) continue;
    const looksInside = next.line > body.line && indentOf(next) > indentOf(statement);
    if (isStray(body) && (next.kind === "block" || looksInside)) {
      survey.warn(body.line, "semicolonEndsBlock", { keyword });
    } else if (
      looksInside &&
      body.line > statement.line &&
      indentOf(next) === indentOf(body) &&
      next.kind !== "empty"
    ) {
      survey.warn(next.line, "looksInsideBlock", { keyword });
    }
  }
}

/** Macros that fall apart, and `x =+ 1` for `x += 1`, which only the spacing tells from a sign. */
function checkTokens(survey: Survey): void {
  const { tokens } = survey.sketch;
  for (let index = 1; index < tokens.length - 1; index++) {
    const { text, spaced, line, expansion } = tokens[index];
    const name = expansion?.lacksBrackets;
    if (name) survey.warn(line, "macroLacksBrackets", { name }, name);
    if ((text !== "+" && text !== "-") || spaced || expansion || tokens[index - 1].text !== "=")
      continue;
    if (text === "+" || tokens[index + 1].spaced)
      survey.warn(line, "signAfterEquals", { sign: text });
  }
}
