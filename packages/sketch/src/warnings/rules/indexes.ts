import { sizeOf, VOID } from "@uno/sketch/semantics/types";
import type { Expression, VariableDeclaration } from "@uno/sketch/syntax/tree";
import { amountOf, MOST_VALUES, stepOf } from "@uno/sketch/warnings/counting";
import { runsEachPass } from "@uno/sketch/warnings/flow";
import {
  isComparison,
  isLoop,
  type Node,
  type NodeOf,
  wholeNameOf,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Places outside an array. */
export function checkIndexes(survey: Survey, values: Values): void {
  for (const node of survey.all("index")) {
    const length = lengthOf(survey, node.target);
    if (length) checkIndex(survey, values, node, length);
  }
}

/** That of an array, or of a parameter where every call passes an array of one length. */
function lengthOf(survey: Survey, array: Expression): number | null | undefined {
  const lengthByType = (node: Expression | undefined) => {
    const type = node && survey.facts.typeOf(node);
    return type?.kind === "array" ? type.length : undefined;
  };
  if (survey.facts.typeOf(array)?.kind !== "pointer") return lengthByType(array);
  const [first, ...others] = survey.argumentsFor(array)?.map(lengthByType) ?? [];
  return others.every((length) => length === first) ? first : undefined;
}

function checkIndex(survey: Survey, values: Values, node: NodeOf<"index">, length: number): void {
  const parent = survey.parentOf(node);
  // The address just past the end is a proper way to mark it.
  const last = parent?.kind === "unary" && parent.operator === "&" ? length : length - 1;
  const indexes =
    values.of(node.index) ?? (countsTooFar(survey, values, node.index, length) ? [length] : []);
  const outside = indexes.filter((index) => index < 0 || index > last);
  if (outside.length === 0) return;
  const isGuarded =
    indexes.length === 1 &&
    values.of(node.index) &&
    survey.facts.constantOf(node.index) === undefined &&
    values.isTested(node.index);
  const loop = survey.around(node, isLoop);
  if (isGuarded || (outside.length > 1 && loop && survey.hasJump(loop))) return;

  const name = wholeNameOf(node) ?? "[…]";
  const shown = { name, index: outside[0], length, last: length - 1 };
  if (indexes.length > 1 && values.countingOf(loop))
    survey.warn(node.line, "loopPastArrayEnd", shown, loop?.line);
  else survey.warn(node.line, "pastArrayEnd", shown, `${name} ${outside[0]}`);
}

/** A counter that nothing stops, or whose only test lets it reach the length: `if (i > 4) i = 0;`. */
function countsTooFar(survey: Survey, values: Values, index: Expression, length: number): boolean {
  const counter = survey.variableOf(index.kind === "update" ? index.operand : index);
  const mentions = counter ? survey.mentionsOf(counter) : [];
  if (!counter || mentions.length > MOST_VALUES) return false;
  const changes = survey.changesOf(counter);
  const step = changes.find((change) => {
    const moving = stepOf(survey, survey.parentOf(change));
    return moving && amountOf(values, moving) === 1;
  });
  if (!step) return false;
  const tests = mentions.flatMap((mention) => {
    const user = survey.parentOf(mention);
    return user && isComparison(user) ? [user] : [];
  });
  if (tests.length === 0) return changes.length === 1 && growsForEver(survey, counter, step, index);

  const [test] = tests;
  if (
    tests.length > 1 ||
    survey.variableOf(test.left) !== counter ||
    values.only(test.right) !== length
  )
    return false;
  const branch = survey.parentOf(test);
  if (branch?.kind === "while")
    return test.operator === "<=" && survey.isInside(index, branch) && !survey.hasJump(branch);
  return (
    branch?.kind === "if" &&
    test.operator === ">" &&
    changes.length === 2 &&
    changes.some((change) => survey.isInside(change, branch.whenTrue))
  );
}

/** Each pass of loop() counts a global on and uses it, and it is too wide to wrap round in time. */
function growsForEver(
  survey: Survey,
  counter: VariableDeclaration,
  ...uses: Expression[]
): boolean {
  const mayStop = (exit: Node) => survey.functionNameAround(exit) === "loop";
  return (
    !survey.parentOf(counter) &&
    sizeOf(survey.facts.declaredType(counter) ?? VOID) > 1 &&
    uses.every((use) => runsEachPass(survey, use)) &&
    ![...survey.all("return"), ...survey.all("while")].some(mayStop)
  );
}
