import { isNumber } from "@uno/sketch/semantics/types";
import { isLoop, isVolatile, type Node } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

/** Interrupts that never come, and what their handlers cannot do. */
export function checkInterrupts(survey: Survey, values: Values): void {
  const handlers = new Set<Node | undefined>();
  for (const { args, line } of survey.coreCalls("attachInterrupt")) {
    const [number, given, moment] = args;
    const isConverted =
      number.kind === "call" && survey.coreFunctionOf(number) === "digitalPinToInterrupt";
    const value = isConverted ? values.only(number.args[0]) : values.only(number);
    const allowed = isConverted ? [2, 3] : [0, 1];
    if (value !== undefined && !allowed.includes(value)) survey.warn(line, "notInterruptPin");
    if (moment.macro === "HIGH") survey.warn(line, "interruptOnHigh");

    const named = given.kind === "unary" ? given.operand : given;
    if (named.kind === "lambda") handlers.add(named);
    if (named.kind === "name")
      for (const each of survey.all("function")) if (each.name === named.name) handlers.add(each);
  }
  if (handlers.size > 0) checkHandlers(survey, (node) => handlers.has(survey.functionAround(node)));
}

function checkHandlers(survey: Survey, isInHandler: (node: Node) => boolean): void {
  for (const call of survey.coreCalls("delay").filter(isInHandler))
    survey.warn(call.line, "delayInHandler", {}, survey.functionAround(call)?.line);
  for (const call of survey.coreCalls("millis").filter(isInHandler)) {
    const loop = survey.around(call, isLoop);
    if (loop && "test" in loop && survey.isInside(call, loop.test))
      survey.warn(call.line, "clockStandsInHandler");
  }
  for (const variable of survey.sketch.declarations) {
    if (variable.kind !== "variable" || isVolatile(variable)) continue;
    const type = survey.facts.declaredType(variable);
    if (!type || !isNumber(type)) continue;
    const isReadOutside = survey
      .mentionsOf(variable)
      .some((mention) => !isInHandler(mention) && survey.accessOf(mention) !== "sets");
    if (isReadOutside && survey.changesOf(variable).some(isInHandler))
      survey.warn(variable.line, "needsVolatile", { name: variable.name });
  }
}
