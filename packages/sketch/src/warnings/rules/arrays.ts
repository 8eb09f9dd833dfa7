import { CHAR, elementOf, sizeOf } from "@uno/sketch/semantics/types";
import type { NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";

/** Arrays that are not filled or measured as the learner thinks. */
export function checkArrays(survey: Survey): void {
  const { facts } = survey;
  for (const list of survey.all("list")) {
    const owner = list.items.length === 1 && survey.parentOf(list);
    const type = owner && owner.kind === "variable" && facts.declaredType(owner);
    const value = facts.constantOf(list.items[0]);
    // A 1 or a letter may well be the first of several values, and 0 does fill them all.
    if (
      type &&
      type.kind === "array" &&
      (type.length ?? 0) > 1 &&
      type.of !== CHAR &&
      value &&
      (value !== 1 || list.items[0].kind !== "integer" || list.items[0].macro)
    )
      survey.warn(list.line, "onlyFirstFilled", { value });
  }
  for (const { args, line } of survey.coreCalls("memset")) {
    const type = facts.typeOf(args[0]);
    const value = facts.constantOf(args[1]) ?? 0;
    const isWide = type?.kind === "array" && sizeOf(elementOf(type)) > 1;
    if (isWide && value > 0 && value < 0xff) survey.warn(line, "memsetFillsBytes");
  }
  for (const { args, line } of survey.coreCalls("memset", "memcpy")) {
    const type = facts.typeOf(args[0]);
    const bytes = facts.constantOf(args[2]) ?? 0;
    // A row of a table may stand for all the rows from there on.
    if (args[0].kind === "name" && type?.kind === "array" && type.length && bytes > sizeOf(type))
      survey.warn(line, "fillsPastArrayEnd", { name: args[0].name, bytes, room: sizeOf(type) });
  }
  for (const node of survey.all("sizeofValue")) checkMeasured(survey, node);
}

function checkMeasured(survey: Survey, node: NodeOf<"sizeofValue">): void {
  const { operand, line } = node;
  if (operand.kind !== "name") return;
  const { name } = operand;
  const parent = survey.parentOf(node);
  // Printing the size shows just this to a class.
  if (parent?.kind === "call" && parent.callee.kind === "member") return;
  const parameter = survey.functionAround(node)?.type.parameters.find((each) => each.name === name);
  const isCounting = parent?.kind === "binary" && parent.operator === "/";
  const kind = parameter?.type.kind;
  if (kind === "array" || (kind === "pointer" && isCounting))
    survey.warn(line, "sizeOfParameter", { name });
  else if (survey.classOf(operand) === "String") survey.warn(line, "sizeOfString", { name });
}
