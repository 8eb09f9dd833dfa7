import type { Expression } from "@uno/sketch/syntax/tree";
import { firstValueOf, isComparison, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import type { Values } from "@uno/sketch/warnings/values";

const LONGEST_MICROSECONDS = 16_383;
const LOWEST_TONE = 31;
/** Every usual rate is one of these, doubled or multiplied: 300, 9600, 115200, 31250, 74880. */
const BAUD_FACTORS = [300, 31_250, 74_880];

/** Values that the core's functions take without complaint, but cannot work with. */
export function checkCoreArguments(survey: Survey, values: Values): void {
  for (const call of survey.all("call")) {
    const { line, args } = call;
    const name = survey.coreFunctionOf(call);
    const given = (index: number) => (args[index] && values.only(args[index])) ?? Number.NaN;
    if (name === "delayMicroseconds" && given(0) > LONGEST_MICROSECONDS && given(0) < 2 ** 16)
      survey.warn(line, "microsecondsTooMany", { highest: LONGEST_MICROSECONDS });
    if (name === "tone" && given(1) > 0 && given(1) < LOWEST_TONE)
      survey.warn(line, "toneTooLow", { lowest: LOWEST_TONE });
    if (name === "random" && given(0) > given(1)) survey.warn(line, "limitsSwapped");
    if (name === "map" && args.slice(3).some(({ kind }) => kind === "float"))
      survey.warn(line, "mapIsWhole");
    const isPrint = /^print/.test(serialMethodOf(call) ?? "") && args.length === 2;
    if (isPrint && /Read$|^millis$/.test(survey.coreFunctionOf(survey.sourceOf(args[1])) ?? ""))
      survey.warn(line, "printsOneValue");
    if (serialMethodOf(call) === "begin" && BAUD_FACTORS.every((factor) => given(0) % factor > 0))
      survey.warn(line, "unusualBaud", { value: given(0) });
  }
  const readsSerial = (test: Expression) =>
    isComparison(test) && serialMethodOf(test.left) === "read";
  for (const { test, whenFalse } of survey.all("if")) {
    if (whenFalse?.kind === "if" && readsSerial(test) && readsSerial(whenFalse.test))
      survey.warn(whenFalse.line, "readTwice", {}, "serial");
  }
  for (const variable of survey.sketch.declarations) {
    const first = variable.kind === "variable" && firstValueOf(variable);
    const name = (first && survey.coreFunctionOf(first)) || "";
    if (first && /^(?:analog|digital)Read$/.test(name) && survey.changesOf(variable).length === 0)
      survey.warn(variable.line, "readOnlyOnce", { name });
  }
}

/** "print" for `Serial.print(…)`. */
export function serialMethodOf(node: Expression): string | undefined {
  const callee = node.kind === "call" ? node.callee : undefined;
  const isSerial =
    callee?.kind === "member" && callee.target.kind === "name" && callee.target.name === "Serial";
  return isSerial ? callee.name : undefined;
}

/** Returns whether the port is opened. */
export function checkSerialStart(survey: Survey): boolean {
  let firstUse: NodeOf<"name"> | undefined;
  let isHandedOn = false;
  for (const name of survey.all("name")) {
    if (name.name !== "Serial") continue;
    const parent = survey.parentOf(name);
    if (parent?.kind === "member") {
      if (parent.name === "begin") {
        const owner = survey.functionAround(name);
        const isSetup = owner?.kind === "function" && owner.name === "setup";
        if (firstUse && isSetup && survey.isInside(firstUse, owner))
          survey.warn(firstUse.line, "serialStartedLate");
        return true;
      }
      if (parent.name !== "setTimeout") firstUse ??= name;
    } else if (
      parent?.kind === "unary"
        ? parent.operator === "&"
        : parent?.kind !== "while" && parent?.kind !== "if"
    ) {
      isHandedOn = true;
    }
  }
  if (firstUse && !isHandedOn) survey.warn(firstUse.line, "serialNotStarted");
  return false;
}
