import type { Block, Expression } from "@uno/sketch/syntax/tree";
import { completes } from "@uno/sketch/warnings/flow";
import { isFork, type Node, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

const MISNAMED_ENTRY = /^(?:setup|loop|serialevent)\d?$/i;

/** Functions that do not run, do not end, or do not give what they promise. */
export function checkFunctions(survey: Survey): void {
  for (const declared of survey.all("function")) {
    if (declared.body) checkDefinition(survey, declared, declared.body);
    else checkPrototype(survey, declared);
  }
  for (const statement of survey.all("return")) checkReturn(survey, statement);
  for (const name of survey.uncalled) checkUncalled(survey, name);
}

/** `void blink();` inside a function, where a call was meant. */
function checkPrototype(survey: Survey, declared: NodeOf<"function">): void {
  const { name, line } = declared;
  const owner =
    survey.parentOf(declared)?.kind === "declarations" && survey.functionAround(declared);
  if (owner && !survey.named(name).some((mention) => survey.isInside(mention, owner)))
    survey.warn(line, "declaredNotCalled", { name });
}

function checkDefinition(survey: Survey, declared: NodeOf<"function">, body: Block): void {
  const { name, line } = declared;
  const returns = survey.facts.declaredType(declared);
  if (MISNAMED_ENTRY.test(name) && survey.neverRuns(body))
    survey.warn(line, "neverCalled", { name });
  if (returns && returns.kind !== "void" && name !== "main" && completes(survey, body))
    survey.warn(line, "missingReturn", { name });
  for (const call of survey.callsOf(declared)) {
    if (call.callee.kind !== "name" || survey.functionAround(call) !== declared) continue;
    if (name === "loop" && !survey.parentOf(declared)) survey.warn(call.line, "loopCallsItself");
    else if (isAlwaysReached(survey, call, body))
      survey.warn(call.line, "endlessRecursion", { name }, line);
  }
}

function isAlwaysReached(survey: Survey, node: Node, body: Block): boolean {
  const before = body.statements.findIndex((statement) => survey.isInside(node, statement));
  return (
    !survey.around(node, isFork) &&
    body.statements
      .slice(0, before)
      .every(({ kind }) => kind === "declarations" || kind === "expression")
  );
}

function checkReturn(survey: Survey, statement: NodeOf<"return">): void {
  const { value, line } = statement;
  const owner = survey.functionAround(statement);
  const returns = owner?.kind === "function" && survey.facts.declaredType(owner);
  if (!returns) return;
  const { name } = owner;
  if (returns.kind !== "void") {
    if (!value) survey.warn(line, "missingReturn", { name }, owner.line);
    else if (returns.kind === "pointer") checkReturnedPlace(survey, value);
  } else if (value && survey.facts.typeOf(value)?.kind !== "void") {
    survey.warn(line, "voidGivesNothing", { name }, owner.line);
  }
}

function checkReturnedPlace(survey: Survey, value: Expression): void {
  const isAddress = value.kind === "unary" && value.operator === "&";
  const variable = survey.variableOf(isAddress ? value.operand : value);
  if (!variable || variable.storage || !survey.functionAround(variable)) return;
  const { kind } = variable.type;
  if (isAddress ? kind !== "reference" : kind === "array")
    survey.warn(value.line, "returnsLocal", { name: variable.name });
}

/** `if (millis > 1000)`: a function's name where a number belongs. */
function checkUncalled(survey: Survey, name: NodeOf<"name">): void {
  const { facts } = survey;
  const parent = survey.parentOf(name);
  if (!parent) return;
  const parameter = parent.kind === "call" && survey.parameterFor(parent, name);
  let wanted = parameter ? facts.declaredType(parameter) : undefined;
  if (parent.kind === "binary")
    wanted = facts.typeOf(parent.left === name ? parent.right : parent.left);
  if (parent.kind === "assign") wanted = facts.typeOf(parent.target);
  if (parent.kind === "variable") wanted = facts.declaredType(parent);
  const isTested =
    ("test" in parent && parent.test === name) ||
    (parent.kind === "unary" && parent.operator === "!");
  if (isTested || wanted?.kind === "integer")
    survey.warn(name.line, "functionNotCalled", { name: name.name });
}
