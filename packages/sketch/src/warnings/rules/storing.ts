import { rangeOf } from "@uno/sketch/semantics/arithmetic";
import { BOOL, CHAR, type IntegerType, sizeOf, VOID } from "@uno/sketch/semantics/types";
import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import { passesOf, type Step, stepOf } from "@uno/sketch/warnings/counting";
import { firstValueOf, isFork, type NodeOf, partsOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, type Values } from "@uno/sketch/warnings/values";
import { wantedType } from "@uno/sketch/warnings/wanted-type";

const LONGEST_RUN = 2000;

/** Values that do not survive the type that they are put into. */
export function checkStoring(survey: Survey, values: Values): void {
  const store = (value: Expression | null) => {
    if (value?.kind === "list") value.items.forEach(store);
    else if (value) checkStored(survey, values, value);
  };
  for (const { initialiser } of survey.all("variable")) partsOf(initialiser).forEach(store);
  for (const node of survey.all("assign")) {
    if (!node.operator) store(node.value);
    checkStep(survey, values, node);
  }
  for (const { value } of survey.all("return")) store(value);
  for (const call of survey.all("call")) {
    // The core's functions take what they are given, such as the low byte in shiftOut.
    const isOwn = survey.facts.declarationOf(call)?.line !== HEADER_LINE;
    for (const argument of call.args) {
      const value = survey.facts.constantOf(argument);
      const matters =
        value === undefined
          ? isOwn || argument.kind === "string"
          : isOwn || !isHarmless(survey, call, value);
      if (matters) store(argument);
    }
  }
  for (const { args } of survey.methodCalls("EEPROM", "write", "update")) store(args[1]);
}

/** A note of 261.63 Hz loses nothing that matters; half a millisecond loses everything. */
const isHarmless = (survey: Survey, call: NodeOf<"call">, value: number): boolean =>
  !Number.isInteger(value) && Math.abs(value) > 1 && survey.coreFunctionOf(call) !== "delay";

const nameOf = ({ name }: IntegerType): string => (name === "unsigned char" ? "byte" : name);

function warnTooBig(
  survey: Survey,
  { line, macro }: Expression,
  value: number,
  type: IntegerType,
): void {
  const [lowest, highest] = rangeOf(type);
  survey.warn(line, "tooBigForType", { value, type: nameOf(type), lowest, highest }, macro);
}

function checkStored(survey: Survey, values: Values, value: Expression): void {
  const constant = survey.facts.constantOf(value);
  const fitsAnyType = constant !== undefined && constant === (constant & 0x7f);
  const type = fitsAnyType ? undefined : wantedType(survey, value);
  if (type?.kind !== "integer" || type.enumeration || type === survey.facts.typeOf(value)) return;

  const { line } = value;
  const name = nameOf(type);
  const reader = survey.readerOf(value);
  const clock = type.size < 4 && type !== BOOL && clockIn(survey, value);
  if (clock) {
    survey.warn(line, "timeInSmallType", { name: clock, type: name }, storeName(survey, value));
  } else if (
    type.size === 1 &&
    (reader === "analogRead" || (reader === "pulseIn" && type !== BOOL))
  ) {
    survey.warn(line, "readingInSmallType", { name: reader, type: name });
  } else if (value.kind === "string") {
    survey.warn(line, "textForCharacter");
  } else if (type === BOOL) {
    return;
  } else if (constant !== undefined && losesFraction(value, constant)) {
    const shown = {
      value: Number(constant.toPrecision(6)),
      kept: Math.trunc(constant),
      type: name,
    };
    survey.warn(line, "fractionLost", shown, value.macro);
  } else if (constant === undefined && value.kind === "call" && reader === "pow") {
    if (values.only(value.args[1]) !== 2 && values.of(value.args[1])?.length !== 1)
      survey.warn(line, "powIsInexact");
  } else {
    const numbers = constant === undefined ? (values.of(value) ?? []) : [constant];
    const misfit = numbers.find((number) => !fits(number, value, type));
    if (misfit !== undefined) warnTooBig(survey, value, misfit, type);
  }
}

/** A sum such as `x + 0.5` may be meant to be cut, unless nothing of it is left. */
const losesFraction = (written: Expression, value: number): boolean =>
  !Number.isInteger(value) &&
  (written.kind === "float" || (written.kind === "binary" && Math.abs(value) < 1));

/** "millis" for `millis()`, `millis() + 500` and a variable that holds either. */
function clockIn(survey: Survey, value: Expression): string | undefined {
  const parts =
    value.kind === "binary" && value.operator === "+" ? [value.left, value.right] : [value];
  return parts
    .filter((part) => sizeOf(survey.facts.typeOf(part) ?? VOID) === 4)
    .map((part) => survey.readerOf(part))
    .find((reader) => reader === "millis" || reader === "micros");
}

function fits(number: number, written: Expression, type: IntegerType): boolean {
  const [lowest, highest] = rangeOf(type);
  if (number >= lowest && number <= highest) return true;
  const picksBits =
    written.kind === "unary"
      ? written.operator === "~"
      : written.kind === "binary" && written.operator === ">>";
  if (picksBits || written.kind === "character") return true;
  // Bit patterns, and -1 for "all ones", are meant to fill the type whatever its sign.
  const count = highest - lowest + 1;
  const isPattern = type === CHAR || !isDecimal(written) || number === -1;
  return isPattern && number >= -count / (type.signed ? 2 : 1) && number < count;
}

function isDecimal(node: Expression): boolean {
  if (node.kind === "integer") return node.radix === 10;
  return (
    node.kind !== "binary" ||
    (/^[-+*/]$/.test(node.operator) && isDecimal(node.left) && isDecimal(node.right))
  );
}

function storeName(survey: Survey, value: Expression): string | undefined {
  const parent = survey.parentOf(value);
  if (parent?.kind === "variable") return parent.name;
  return parent?.kind === "assign" ? survey.variableOf(parent.target)?.name : undefined;
}

/** `level += 0.5`, and sums or products that outgrow their variable in a loop. */
function checkStep(survey: Survey, values: Values, node: NodeOf<"assign">): void {
  const type = survey.facts.typeOf(node.target);
  if (type?.kind !== "integer") return;
  const step = stepOf(survey, node);
  if (!step?.operand || (step.operator !== "+" && step.operator !== "*")) return;
  const operand = survey.sourceOf(step.operand);
  if (step.operator === "+" && operand.kind === "float" && operand.value < 1 && operand.value > 0)
    survey.warn(node.line, "fractionLost", { value: operand.value, kept: 0, type: nameOf(type) });

  const isReading = survey.coreFunctionOf(operand) === "analogRead";
  // Checksums and hashes let unsigned numbers wrap on purpose.
  const total =
    type.signed || isReading ? totalOf(survey, values, node, step, isReading) : undefined;
  if (total !== undefined && total > rangeOf(type)[1]) warnTooBig(survey, node, total, type);
}

/** What the variable holds once the counting loop around its only step has run. */
function totalOf(
  survey: Survey,
  values: Values,
  node: NodeOf<"assign">,
  { variable, operator, operand }: Step,
  isReading: boolean,
): number | undefined {
  const loop = survey.around(node, isFork);
  const counting = values.countingOf(loop);
  const passes = loop ? counting && !survey.hasJump(loop) && passesOf(counting) : 1;
  if (!passes || !operand) return undefined;
  if (isReading) return operator === "+" ? passes * ANALOG_MAX : undefined;

  const first = survey.changesOf(variable).length === 1 && firstValueOf(variable);
  let total = first ? values.only(first) : undefined;
  const fixed = values.only(operand);
  const isCounter = counting && survey.variableOf(operand) === counting.counter;
  if (total === undefined || (fixed === undefined && !isCounter)) return undefined;
  for (let pass = 0; pass < Math.min(passes, LONGEST_RUN) && total < 2 ** 31; pass++) {
    const by = isCounter ? counting.start + pass * counting.step : (fixed ?? 0);
    total = operator === "+" ? total + by : total * by;
  }
  return total;
}
