import { elementOf, isScalar } from "@uno/sketch/semantics/types";
import type { Expression, VariableDeclaration } from "@uno/sketch/syntax/tree";
import { haveOneSubject, limitOf } from "@uno/sketch/warnings/limits";
import { isBranch, isFork, isLoop, type Node } from "@uno/sketch/warnings/nodes";
import { isSerialRead } from "@uno/sketch/warnings/serial-calls";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Local variables that are read before they have a value. */
export function checkUnset(survey: Survey, values: Values): void {
  if (survey.all("goto").length > 0) return;
  for (const variable of survey.all("variable")) {
    if (survey.parentOf(variable)?.kind !== "declarations" || variable.storage) continue;
    const [first] = survey.mentionsOf(variable);
    const type = survey.facts.declaredType(variable);
    if (!first || !type || !isScalar(elementOf(type))) continue;
    const read = variable.initialiser
      ? survey.isInside(first, variable) && survey.accessOf(first) === "reads" && first
      : firstUnsetRead(survey, values, variable, first);
    if (read)
      survey.warn(read.line, type.kind === "array" ? "arrayNotFilled" : "readBeforeSet", {
        name: variable.name,
      });
  }
}

function firstUnsetRead(
  survey: Survey,
  values: Values,
  variable: VariableDeclaration,
  first: Expression,
): Expression | undefined {
  const access = survey.accessOf(first);
  if (access === "sets") return readAfterGap(survey, values, variable, first);
  if (access === "escapes") {
    const call = survey.parentOf(first);
    const isAppendedTo =
      call?.kind === "call" && call.args[0] === first && survey.coreFunctionOf(call) === "strcat";
    return isAppendedTo ? first : undefined;
  }

  // In a loop, a read behind an `if` may wait for a value that a later line sets on an earlier pass.
  const branch = survey.around(
    first,
    (node) => isLoop(node) || (isBranch(node) && !isAlwaysRun(survey, first, node)),
  );
  const loop = branch && !isLoop(branch) ? survey.around(branch, isLoop) : undefined;
  const isSetLater =
    loop &&
    !survey.isInside(variable, loop) &&
    survey.changesOf(variable).some((change) => setsAfresh(survey, change, first));
  return isSetLater ? undefined : first;
}

const isAlwaysRun = (survey: Survey, mention: Expression, branch: Node): boolean =>
  survey.isInside(
    mention,
    "test" in branch ? branch.test : branch.kind === "binary" ? branch.left : null,
  );

/** Not `n++` or `n = n + 1`, which need the old value. */
function setsAfresh(survey: Survey, change: Expression, firstRead: Expression): boolean {
  const parent = survey.parentOf(change);
  if (survey.accessOf(change) === "changes") return false;
  return parent?.kind !== "assign" || !survey.isInside(firstRead, parent.value);
}

/** It gets its values inside one `if`, `switch` or loop, and is read after that even if no branch ran. */
function readAfterGap(
  survey: Survey,
  values: Values,
  variable: VariableDeclaration,
  setter: Expression,
): Expression | undefined {
  const outer = survey.around(variable, isFork);
  const isOutermost = (node: Node) => survey.around(node, isFork) === outer;
  const branch = isOutermost(setter)
    ? undefined
    : survey.around(setter, (node) => isFork(node) && isOutermost(node));
  const changes = survey.changesOf(variable);
  if (!branch || isAlwaysRun(survey, setter, branch)) return undefined;
  const hasGap = isLoop(branch)
    ? changes.length === 1 && raisesFlag(survey, setter)
    : leavesGap(survey, values, branch);
  if (!hasGap || !changes.every((change) => survey.isInside(change, branch))) return undefined;
  const read = survey.mentionsOf(variable).find(isOutermost);
  const hasExit = survey
    .all("return")
    .some((exit) => exit.line >= variable.line && exit.line < (read?.line ?? 0));
  return hasExit ? undefined : read;
}

function leavesGap(survey: Survey, values: Values, branch: Node): boolean {
  if (branch.kind === "switch") {
    const hasDefault = branch.body.statements.some(({ kind }) => kind === "default");
    return !hasDefault && isSerialRead(survey, survey.sourceOf(branch.value));
  }
  const tests: Expression[] = [];
  let rung: Node | null = branch;
  for (; rung?.kind === "if"; rung = rung.whenFalse) tests.push(rung.test);
  if (rung || tests.length === 1) return !rung;

  const limits = tests.flatMap((test) => limitOf(survey, test) ?? []);
  const isOneLadder =
    limits.length === tests.length && limits.every((limit) => haveOneSubject(limit, limits[0]));
  const reached = isOneLadder ? values.of(survey.sourceOf(limits[0].subject)) : undefined;
  return reached?.some((value) => !limits.some(({ passes }) => passes(value))) ?? false;
}

/** `if (…) found = true;` in a search, which may find nothing. */
function raisesFlag(survey: Survey, change: Expression): boolean {
  const node = survey.parentOf(change);
  const branch = survey.around(change, isFork);
  return (
    node?.kind === "assign" &&
    node.value.kind === "boolean" &&
    branch?.kind === "if" &&
    !branch.whenFalse
  );
}
