import type { DeclaringNode } from "@uno/sketch/semantics/facts";
import type { Expression, Statement, VariableDeclaration } from "@uno/sketch/syntax/tree";
import { MOST_VALUES, stepOf } from "@uno/sketch/warnings/counting";
import { limitOf } from "@uno/sketch/warnings/limits";
import {
  expressionOf,
  firstValueOf,
  isBranch,
  isFork,
  isLoop,
  isSame,
  lastOf,
  type Node,
  statementsOf,
  targetOf,
} from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Variables that do not keep, or never get, the value that the learner expects. */
export function checkVariables(survey: Survey): void {
  const earlier = new Map<string, VariableDeclaration[]>();
  for (const variable of survey.all("variable")) {
    const { name, line, initialiser, storage, type } = variable;
    const namesakes = earlier.get(name) ?? [];
    earlier.set(name, [...namesakes.slice(-MOST_VALUES), variable]);
    if (survey.parentOf(variable)?.kind !== "declarations") continue;
    if (!initialiser || storage || type.kind === "reference") continue;
    const hidden = namesakes.find((outer) => hides(survey, variable, outer));
    if (hidden) survey.warn(line, "hidesOuter", { name, line: hidden.line });
    else if (isForgottenEachTime(survey, variable))
      survey.warn(line, "forgottenEachTime", { name, owner: survey.functionNameAround(variable) });
  }
  for (const { type, body } of survey.all("function"))
    if (body) checkLastChange(survey, type.parameters, body);
  for (const { variable, body } of survey.all("forEach")) checkLastChange(survey, [variable], body);
}

/** The local is of no use by itself, or else the global of its name is read but never gets a value. */
function hides(survey: Survey, local: VariableDeclaration, outer: VariableDeclaration): boolean {
  const { facts } = survey;
  const home = survey.around(outer, ({ kind }) => kind !== "declarations");
  if (home && !survey.isInside(local, home)) return false;
  const mentions = survey.mentionsOf(local);
  // What sizeof measures does not count as a mention, yet it is used.
  const isMeasured = () =>
    survey.all("sizeofValue").some(({ operand }) => facts.declarationOf(operand) === local);
  if (mentions.length === 0 ? !isMeasured() : survey.isInside(mentions[0], local)) return true;

  const first = firstValueOf(outer);
  const isCounter = survey.around(local, ({ kind }) => kind !== "declarations")?.kind === "for";
  return (
    !home &&
    !isCounter &&
    (!outer.initialiser || (first !== undefined && facts.constantOf(first) === 0)) &&
    facts.declaredType(outer) === facts.declaredType(local) &&
    survey.changesOf(outer).length === 0 &&
    survey.mentionsOf(outer).some((mention) => facts.constantOf(mention) === undefined)
  );
}

/** A counter or toggle made inside a function, which starts again each time that runs. */
function isForgottenEachTime(survey: Survey, variable: VariableDeclaration): boolean {
  const first = firstValueOf(variable);
  const start = first && survey.facts.constantOf(first);
  const owner = start === undefined ? "" : survey.functionNameAround(variable);
  if (start === undefined || /^(?:setup|main|)$/.test(owner)) return false;
  if (
    owner === "loop" &&
    (isKeptForNextPass(survey, variable, start) || isTestedAtOnce(survey, variable))
  )
    return true;
  const changes = survey.changesOf(variable);
  const change = changes.length === 1 ? survey.parentOf(changes[0]) : undefined;
  if (!change || survey.around(change, isLoop) || survey.parentOf(change)?.kind !== "expression")
    return false;

  if (change.kind === "assign" && change.value.kind === "unary")
    return (
      owner === "loop" &&
      change.value.operator === "!" &&
      isSame(change.target, change.value.operand)
    );
  const step = stepOf(survey, change);
  if (!step || (step.operator !== "+" && step.operator !== "-")) return false;
  const amount = step.operand ? survey.facts.constantOf(step.operand) : 1;
  const isCount = start === 0 && amount === 1;
  const isSometimes = survey.around(change, isBranch) !== undefined;
  if (owner !== "loop") return isCount && !isSometimes;
  if (isSometimes) return isCount && isMeantToGrow(survey, variable, change);
  return amount !== undefined || !survey.isInside(survey.mentionsOf(variable)[0], change);
}

/** Raised at most once a pass, a count is 0 or 1. That is right for a flag or a part of a sum. */
function isMeantToGrow(survey: Survey, variable: VariableDeclaration, change: Node): boolean {
  const reads = survey.mentionsOf(variable).filter((mention) => !survey.isInside(mention, change));
  return (
    reads.some((read) => expectsMoreThanOne(survey, read)) ||
    reads.every((read) => isShown(survey, read))
  );
}

function expectsMoreThanOne(survey: Survey, read: Expression): boolean {
  const { facts } = survey;
  const user = survey.parentOf(read);
  if (user?.kind === "switch") {
    return survey
      .all("case")
      .some(
        (label) =>
          label.value && survey.isInside(label, user) && (facts.constantOf(label.value) ?? 0) > 1,
      );
  }
  if (user?.kind === "index") {
    const table = facts.typeOf(user.target);
    return table?.kind === "array" && (table.length ?? 0) > 2;
  }
  if (user?.kind !== "binary") return false;
  const limit = limitOf(survey, user);
  return limit
    ? limit.passes(0) === limit.passes(1) && limit.at > 0
    : user.operator === "%" && user.left === read;
}

/** It goes unchanged to a method such as `print`, or is joined to a String. */
function isShown(survey: Survey, read: Expression): boolean {
  const user = survey.parentOf(read);
  if (user?.kind === "call") return user.callee.kind === "member";
  return user?.kind === "binary" && survey.facts.typeOf(user)?.kind === "record";
}

/** An `if` asks for its value before anything could have changed it, and then changes it. */
function isTestedAtOnce(survey: Survey, variable: VariableDeclaration): boolean {
  const [first] = survey.mentionsOf(variable);
  const branch = first && survey.around(first, isFork);
  if (branch?.kind !== "if" || survey.around(branch, isLoop)) return false;
  const isAsked = branch.test === first || limitOf(survey, branch.test)?.subject === first;
  return isAsked && survey.changesOf(variable).some((change) => survey.isInside(change, branch));
}

/** It is read first and changed last, so only the next pass could use the new value. */
function isKeptForNextPass(survey: Survey, variable: VariableDeclaration, start: number): boolean {
  const mentions = survey.mentionsOf(variable);
  const last = lastOf(mentions);
  const change = last && survey.parentOf(last);
  if (!change || targetOf(change) !== last || survey.accessOf(mentions[0]) !== "reads")
    return false;
  if (survey.around(last, isLoop) || survey.all("goto").length > 0) return false;
  if (survey.parentOf(change)?.kind !== "expression") return false;
  return (
    change.kind !== "assign" ||
    change.operator !== null ||
    survey.facts.constantOf(change.value) !== start
  );
}

const isAlias = (survey: Survey, name: string): boolean =>
  survey.all("alias").some((alias) => alias.name === name);

/** The last thing that a function or loop does is to change its own copy of a value. */
function checkLastChange(survey: Survey, copies: DeclaringNode[], body: Statement): void {
  let target = targetOf(expressionOf(lastOf(statementsOf(body))));
  while (target?.kind === "member" && !target.arrow) target = target.target;
  if (target?.kind !== "name") return;
  const copy = survey.facts.declarationOf(target);
  const isByValue =
    copy?.type.kind === "builtin" ||
    (copy?.type.kind === "named" && !isAlias(survey, copy.type.path[0]));
  const type = survey.facts.typeOf(target);
  // A library's object may stand for something else, as a cell of the EEPROM does.
  const isStandIn = type?.kind === "record" && type.fromHeader && type.name !== "String";
  if (copy && copies.includes(copy) && isByValue && !isStandIn)
    survey.warn(target.line, "changesCopy", { name: target.name });
}
