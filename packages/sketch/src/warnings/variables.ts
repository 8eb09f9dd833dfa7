import { isNumber } from "@uno/sketch/semantics/types";
import type { Expression, VariableDeclaration } from "@uno/sketch/syntax/tree";
import { firstValueOf, isLoop, type Node } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Variables that do not hold what the learner expects. */
export function checkVariables(survey: Survey): void {
  const globals = new Map(
    survey.sketch.declarations.flatMap((node) =>
      node.kind === "variable" ? [[node.name, node] as const] : [],
    ),
  );
  // What sizeof measures does not count as a mention, yet it is used.
  for (const { operand } of survey.all("sizeofValue"))
    if (operand.kind === "name") globals.delete(operand.name);
  for (const variable of survey.all("variable")) {
    const type = survey.facts.declaredType(variable);
    const isLocal = survey.parentOf(variable)?.kind === "declarations" && !variable.storage;
    if (!isLocal || !type || !isNumber(type) || variable.type.kind === "reference") continue;

    const { name, line } = variable;
    if (!variable.initialiser) checkSetBeforeRead(survey, variable);
    else if (hides(survey, variable, globals.get(name))) survey.warn(line, "hidesGlobal", { name });
    else if (isForgottenEachLoop(survey, variable))
      survey.warn(line, "forgottenEachLoop", { name });
  }
}

/** The local is never used, or else the global of its name is read but never gets a value. */
function hides(survey: Survey, local: VariableDeclaration, global?: VariableDeclaration): boolean {
  if (!global) return false;
  const first = firstValueOf(global);
  const staysZero =
    (!global.initialiser || (first && survey.facts.constantOf(first) === 0)) &&
    survey.facts.declaredType(global) === survey.facts.declaredType(local) &&
    survey.changesOf(global).length === 0 &&
    survey.mentionsOf(global).some((mention) => survey.facts.constantOf(mention) === undefined);
  const owner = survey.parentOf(local);
  const isCounter = owner && survey.parentOf(owner)?.kind === "for";
  return survey.mentionsOf(local).length === 0 || (Boolean(staysZero) && !isCounter);
}

function checkSetBeforeRead(survey: Survey, variable: VariableDeclaration): void {
  const [first] = survey.mentionsOf(variable);
  if (!first || survey.accessOf(first) === "escapes" || survey.all("goto").length > 0) return;
  if (survey.accessOf(first) === "sets") {
    checkSetOnEveryPath(survey, variable, first);
    return;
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
    survey.changesOf(variable).some((change) => setsAfresh(survey, change, variable));
  if (!isSetLater) survey.warn(first.line, "readBeforeSet", { name: variable.name });
}

/** Its only value is given inside an `if`, and it is read after that whichever way the `if` went. */
function checkSetOnEveryPath(
  survey: Survey,
  variable: VariableDeclaration,
  setter: Expression,
): void {
  const isFork = (node: Node) => isBranch(node) || isLoop(node);
  const branch = survey.around(setter, isFork);
  if (
    branch?.kind !== "if" ||
    branch.whenFalse ||
    survey.isInside(setter, branch.test) ||
    survey.changesOf(variable).length > 1
  )
    return;
  const outer = survey.around(variable, isFork);
  const read = survey
    .mentionsOf(variable)
    .find((mention) => survey.around(mention, isFork) === outer);
  const hasExit = survey
    .all("return")
    .some((exit) => exit.line >= variable.line && exit.line < (read?.line ?? 0));
  if (read && !hasExit && survey.around(branch, isFork) === outer)
    survey.warn(read.line, "readBeforeSet", { name: variable.name });
}

const isBranch = (node: Node) =>
  node.kind === "if" ||
  node.kind === "switch" ||
  node.kind === "conditional" ||
  (node.kind === "binary" && (node.operator === "&&" || node.operator === "||"));

const isAlwaysRun = (survey: Survey, mention: Expression, branch: Node) =>
  survey.isInside(
    mention,
    "test" in branch ? branch.test : branch.kind === "binary" ? branch.left : null,
  );

/** Not `n++` or `n = n + 1`, which need the old value. */
function setsAfresh(survey: Survey, change: Expression, variable: VariableDeclaration): boolean {
  const parent = survey.parentOf(change);
  if (survey.accessOf(change) === "changes") return false;
  return (
    parent?.kind !== "assign" || !survey.isInside(survey.mentionsOf(variable)[0], parent.value)
  );
}

/** It is read first and changed last, so only the next pass could use the new value. */
function isKeptForNextPass(survey: Survey, variable: VariableDeclaration, start: number): boolean {
  const mentions = survey.mentionsOf(variable);
  const last = mentions[mentions.length - 1];
  const change = last && survey.parentOf(last);
  if (!change || survey.accessOf(mentions[0]) !== "reads" || survey.around(last, isLoop))
    return false;
  if (survey.parentOf(change)?.kind !== "expression" || survey.all("goto").length > 0) return false;
  if (change.kind !== "assign") return change.kind === "update";
  return (
    change.target === last &&
    (change.operator !== null || survey.facts.constantOf(change.value) !== start)
  );
}

/** A counter or toggle made inside loop(), which starts again on every pass. */
function isForgottenEachLoop(survey: Survey, variable: VariableDeclaration): boolean {
  const owner = survey.functionAround(variable);
  const first = firstValueOf(variable);
  const changes = survey.changesOf(variable);
  const start = first && survey.facts.constantOf(first);
  if (owner?.kind !== "function" || owner.name !== "loop" || start === undefined) return false;
  if (isKeptForNextPass(survey, variable, start)) return true;
  if (changes.length !== 1 || start !== 0 || survey.around(changes[0], isLoop)) return false;

  const change = survey.parentOf(changes[0]);
  if (change?.kind === "update") return survey.parentOf(change)?.kind === "expression";
  if (change?.kind !== "assign") return false;
  const { operator, value } = change;
  const isSelf = (node: Expression) => survey.variableOf(node) === variable;
  if (value.kind === "unary") return value.operator === "!" && isSelf(value.operand);
  if (value.kind === "binary")
    return (
      value.operator === "+" && isSelf(value.left) && survey.facts.constantOf(value.right) === 1
    );
  return operator === "+" && survey.facts.constantOf(value) === 1;
}
