import type { Statement } from "@uno/sketch/syntax/tree";
import type { NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Functions that end without their result, and statements that are never reached. */
export function checkReachability(survey: Survey): void {
  for (const declared of survey.all("function")) checkFunction(survey, declared);
  for (const statement of survey.all("return")) {
    const owner = survey.functionAround(statement);
    const isVoid = owner?.kind === "function" && survey.facts.declaredType(owner)?.kind === "void";
    if (isVoid && statement.value && survey.facts.typeOf(statement.value)?.kind !== "void")
      survey.warn(statement.line, "voidGivesNothing", { name: owner.name }, owner.line);
  }
  for (const [{ kind }, next] of survey.neighbours()) {
    const leaves = kind === "return" || kind === "break" || kind === "continue";
    if (leaves && /^(?:expression|if|for|while)$/.test(next.kind))
      survey.warn(next.line, "neverReached", { keyword: kind });
  }
}

function checkFunction(survey: Survey, declared: NodeOf<"function">): void {
  const { body, name, line } = declared;
  if (!body) {
    if (
      survey.parentOf(declared)?.kind === "declarations" &&
      survey.mentionsOf(declared).length === 0 &&
      declared.type.parameters.length === 0
    ) {
      survey.warn(line, "declaredNotCalled", { name });
    }
    return;
  }
  const returns = survey.facts.declaredType(declared);
  checkRecursion(survey, declared, body.statements);
  checkLastChange(survey, declared, body.statements[body.statements.length - 1]);
  if (returns && returns.kind !== "void" && name !== "main" && completes(survey, body))
    survey.warn(line, "missingReturn", { name });
}

/** A function that calls itself before anything could stop it. */
function checkRecursion(
  survey: Survey,
  declared: NodeOf<"function">,
  statements: Statement[],
): void {
  for (const statement of statements) {
    if (statement.kind === "declarations") continue;
    if (statement.kind !== "expression") return;
    const { expression, line } = statement;
    const callsItself =
      expression.kind === "call" &&
      expression.callee.kind === "name" &&
      survey.facts.declarationOf(expression) === declared;
    if (callsItself && declared.name !== "loop")
      survey.warn(line, "endlessRecursion", { name: declared.name });
  }
}

/** The last thing that a function does is to change its own copy of a value. */
function checkLastChange(survey: Survey, { type }: NodeOf<"function">, last?: Statement): void {
  const node = last?.kind === "expression" ? last.expression : undefined;
  const target =
    node?.kind === "assign" ? node.target : node?.kind === "update" ? node.operand : null;
  if (target?.kind !== "name") return;
  const parameter = type.parameters.find((each) => each === survey.facts.declarationOf(target));
  if (parameter?.type.kind === "builtin")
    survey.warn(target.line, "changesCopy", { name: target.name });
}

/** The statement can end in the ordinary way, so that the next one runs. */
export function completes(survey: Survey, statement: Statement): boolean {
  switch (statement.kind) {
    case "return":
    case "goto":
    case "break":
    case "continue":
      return false;
    case "block":
      return statement.statements.reduce(
        (reached, each) =>
          /^(?:label|case|default)$/.test(each.kind) || (reached && completes(survey, each)),
        true,
      );
    case "if":
      return (
        !statement.whenFalse ||
        completes(survey, statement.whenTrue) ||
        completes(survey, statement.whenFalse)
      );
    case "while":
    case "for":
    case "do": {
      const isEndless = !statement.test || Boolean(survey.facts.constantOf(statement.test));
      return (
        breaksOut(statement.body) ||
        (!isEndless && (statement.kind !== "do" || completes(survey, statement.body)))
      );
    }
    case "switch": {
      const type = survey.facts.typeOf(statement.value);
      const coversAll =
        (type?.kind === "integer" && type.enumeration) ||
        statement.body.statements.some(({ kind }) => kind === "default");
      return !coversAll || breaksOut(statement.body) || completes(survey, statement.body);
    }
    default:
      return true;
  }
}

function breaksOut(statement: Statement | null): boolean {
  if (statement?.kind === "if")
    return breaksOut(statement.whenTrue) || breaksOut(statement.whenFalse);
  if (statement?.kind !== "block") return statement?.kind === "break";
  return statement.statements.some(
    (each, index, all) => all[index - 1]?.kind !== "return" && breaksOut(each),
  );
}
