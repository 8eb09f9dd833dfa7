import type { Statement } from "@uno/sketch/syntax/tree";
import { childrenOf, isFork, type Node } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** The statement can end in the ordinary way, so that the next one runs. */
export function completes(survey: Survey, statement: Statement): boolean {
  switch (statement.kind) {
    case "return":
    case "goto":
    case "break":
    case "continue":
      return false;
    case "expression":
      return survey.coreFunctionOf(statement.expression) !== "exit";
    case "block":
      return statement.statements.reduce(
        (reached, each) =>
          isLabel(each) || each.kind === "label" || (reached && completes(survey, each)),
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

/** It stands in loop() itself, outside any branch or inner loop. */
export const runsEachPass = (survey: Survey, node: Node): boolean =>
  survey.functionNameAround(node) === "loop" && !survey.around(node, isFork);

export const isLabel = ({ kind }: Statement): boolean => kind === "case" || kind === "default";

function breaksOut(statement: Statement | null): boolean {
  if (statement?.kind === "if")
    return breaksOut(statement.whenTrue) || breaksOut(statement.whenFalse);
  if (statement?.kind !== "block") return statement?.kind === "break";
  return statement.statements.some(
    (each, index, all) => all[index - 1]?.kind !== "return" && breaksOut(each),
  );
}

/** Working it out may change something. */
export function hasEffect(survey: Survey, node: Node): boolean {
  if (/^(?:assign|update|call|new|delete|construct)$/.test(node.kind)) return true;
  // An operator of a class may do anything.
  const operand =
    node.kind === "binary" ? node.left : node.kind === "unary" ? node.operand : undefined;
  if (operand && survey.classOf(operand)) return true;
  return childrenOf(node).some((child) => child !== null && hasEffect(survey, child));
}
