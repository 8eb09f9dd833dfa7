import type { Expression } from "@uno/sketch/syntax/tree";
import { MOST_VALUES } from "@uno/sketch/warnings/counting";
import { isComparison, isLoop, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Places outside an array. */
export function checkIndexes(survey: Survey, values: Values): void {
  for (const node of survey.all("index")) checkIndex(survey, values, node);
}

function checkIndex(survey: Survey, values: Values, node: NodeOf<"index">): void {
  const type = survey.facts.typeOf(node.target);
  if (type?.kind !== "array" || !type.length) return;
  const { length } = type;
  const parent = survey.parentOf(node);
  // The address just past the end is a proper way to mark it.
  const last = parent?.kind === "unary" && parent.operator === "&" ? length : length - 1;
  const indexes =
    values.of(node.index) ?? (countsOneTooFar(survey, values, node.index, length) ? [length] : []);
  const outside = indexes.filter((index) => index < 0 || index > last);
  const isGuarded =
    values.only(node.index) !== undefined &&
    survey.facts.constantOf(node.index) === undefined &&
    values.isTested(node.index);
  if (outside.length === 0 || isGuarded) return;

  const loop = survey.around(node, isLoop);
  if (outside.length > 1 && loop && survey.hasJump(loop)) return;
  let array = node.target;
  while (array.kind === "index") array = array.target;
  const name = "name" in array ? array.name : "[…]";
  const shown = { name, index: outside[0], length, last: length - 1 };
  if (indexes.length > 1 && loop?.kind === "for" && values.countingOf(loop))
    survey.warn(node.line, "loopPastArrayEnd", shown, loop.line);
  else survey.warn(node.line, "pastArrayEnd", shown, `${name} ${outside[0]}`);
}

/** A counter whose only test lets it reach the length: `while (i <= 4)`, or `if (i > 4) i = 0;`. */
function countsOneTooFar(
  survey: Survey,
  values: Values,
  index: Expression,
  length: number,
): boolean {
  const counter = survey.variableOf(index);
  const mentions = counter ? survey.mentionsOf(counter) : [];
  if (!counter || mentions.length > MOST_VALUES) return false;
  const tests = mentions
    .map((mention) => survey.parentOf(mention))
    .filter((user) => user && isComparison(user));
  const [test] = tests;
  if (tests.length !== 1 || !test || !isComparison(test) || values.only(test.right) !== length)
    return false;
  const branch = survey.parentOf(test);
  const changes = survey.changesOf(counter);
  const step = changes.find((change) => survey.parentOf(change)?.kind === "update");
  if (!step || survey.variableOf(test.left) !== counter) return false;
  if (branch?.kind === "while")
    return test.operator === "<=" && survey.isInside(index, branch) && !survey.hasJump(branch);
  return (
    branch?.kind === "if" &&
    test.operator === ">" &&
    changes.length === 2 &&
    changes.some((change) => survey.isInside(change, branch.whenTrue))
  );
}
