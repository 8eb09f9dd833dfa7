import type { Type } from "@uno/sketch/semantics/types";
import { type Expression, HEADER_LINE } from "@uno/sketch/syntax/tree";
import { firstValueOf, isLoop, type NodeOf } from "@uno/sketch/warnings/nodes";
import type { Survey } from "@uno/sketch/warnings/survey";
import { ANALOG_MAX, rangeOf, type Values } from "@uno/sketch/warnings/values";

/** Numbers that do not survive the board's small types, and text that is taken for a number. */
export function checkNumbers(survey: Survey, values: Values): void {
  const { facts } = survey;
  for (const node of survey.all("character")) {
    if (node.bytes.length > 1) survey.warn(node.line, "textInSingleQuotes");
  }
  for (const node of survey.all("binary")) checkArithmetic(survey, values, node);
  for (const { radix, value, line, macro } of survey.all("integer")) {
    if (radix === 8 && value > 7)
      survey.warn(
        line,
        "countedInEights",
        { text: `0${value.toString(8)}`, value: Number(value) },
        macro,
      );
  }

  const store = (value: Expression | undefined, type: Type | undefined) => {
    if (value && type) checkStored(survey, values, value, type);
  };
  for (const variable of survey.all("variable"))
    store(firstValueOf(variable), facts.declaredType(variable));
  for (const { operator, target, value } of survey.all("assign")) {
    if (!operator || facts.typeOf(target)?.kind === "float") store(value, facts.typeOf(target));
  }
  for (const node of survey.all("assign")) checkSum(survey, values, node);
  for (const statement of survey.all("return")) {
    const owner = survey.functionAround(statement);
    if (owner?.kind === "function") store(statement.value ?? undefined, facts.declaredType(owner));
  }
  for (const cast of survey.all("cast")) {
    if (facts.typeOf(cast)?.kind === "float") checkWholeDivision(survey, values, cast.operand);
  }
  for (const call of survey.all("call")) checkArguments(survey, values, call);
}

/** Readings that are added up in a loop, as for an average. */
function checkSum(survey: Survey, values: Values, node: NodeOf<"assign">): void {
  const { operator, target, value, line } = node;
  const variable = survey.variableOf(target);
  const isSpelledOut =
    !operator &&
    value.kind === "binary" &&
    value.operator === "+" &&
    survey.variableOf(value.left) === variable;
  const added = operator === "+" ? value : isSpelledOut ? value.right : undefined;
  const type = survey.facts.typeOf(target);
  if (!variable || !added || type?.kind !== "integer") return;
  if (survey.coreFunctionOf(survey.sourceOf(added)) !== "analogRead") return;
  const loop = survey.around(node, isLoop);
  const counting = loop?.kind === "for" && values.countingOf(loop);
  if (!counting) return;
  const [lowest, highest] = rangeOf(type);
  const sum = Math.floor((counting.limit - counting.start) / counting.step) * ANALOG_MAX;
  if (sum > highest)
    survey.warn(line, "tooBigForType", { value: sum, type: type.name, lowest, highest });
}

function checkArguments(survey: Survey, values: Values, call: NodeOf<"call">): void {
  for (const argument of call.args) {
    const value = survey.facts.constantOf(argument);
    // The core's functions take what they are given, such as the low byte in Serial.write.
    const isOwn =
      argument.kind !== "name" && survey.facts.declarationOf(call)?.line !== HEADER_LINE;
    const parameter =
      value !== undefined || isOwn ? survey.parameterFor(call, argument) : undefined;
    const type = parameter && survey.facts.declaredType(parameter);
    // A note of 261.63 Hz loses nothing that matters; half a millisecond loses everything.
    const isHarmless =
      value !== undefined &&
      !Number.isInteger(value) &&
      Math.abs(value) > 1 &&
      survey.coreFunctionOf(call) !== "delay";
    if (type && !isHarmless) checkStored(survey, values, argument, type);
  }
}

function checkStored(survey: Survey, values: Values, value: Expression, type: Type): void {
  const { line } = value;
  if (value.kind === "list") {
    if (type.kind === "array")
      for (const item of value.items) checkStored(survey, values, item, type.of);
    return;
  }
  if (type.kind === "float") checkWholeDivision(survey, values, value);
  if (type.kind !== "integer" || type.name === "bool" || type.enumeration) return;

  const [lowest, highest] = rangeOf(type);
  const name = type.name === "unsigned char" ? "byte" : type.name;
  const source = value.kind === "binary" && value.operator === "+" ? value.left : value;
  const reader = survey.coreFunctionOf(source);
  const constant = survey.facts.constantOf(value);
  if (value.kind === "string") {
    survey.warn(line, "textForCharacter");
  } else if ((reader === "millis" || reader === "micros") && type.size < 4) {
    survey.warn(line, "timeInSmallType", { name: reader, type: name }, storeName(survey, value));
  } else if (reader === "analogRead" && type.size === 1) {
    survey.warn(line, "readingInSmallType", { type: name });
  } else if (value.kind === "float" && !Number.isInteger(value.value)) {
    survey.warn(
      line,
      "fractionLost",
      { value: value.value, kept: Math.trunc(value.value), type: name },
      value.macro,
    );
  } else if (constant !== undefined) {
    // Bit patterns, and -1 for "all ones", are meant to fill the type whatever its sign.
    const isPattern =
      type.name === "char" || !isDecimal(value) || constant === -1 || (constant < 0 && type.signed);
    const count = highest - lowest + 1;
    const fits = isPattern
      ? constant >= -count / (type.signed ? 2 : 1) && constant < count
      : constant >= lowest && constant <= highest;
    if (
      !fits &&
      value.kind !== "character" &&
      !(value.kind === "unary" && value.operator === "~")
    ) {
      survey.warn(
        line,
        "tooBigForType",
        { value: constant, type: name, lowest, highest },
        value.macro,
      );
    }
  }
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
  return parent?.kind === "assign"
    ? survey.variableOf(parent.target)?.name
    : parent?.kind === "variable"
      ? parent.name
      : undefined;
}

/** A division of whole numbers inside a sum whose result is wanted with decimals. */
function checkWholeDivision(survey: Survey, values: Values, node: Expression): void {
  if (node.kind !== "binary" || survey.facts.typeOf(node)?.kind !== "integer") return;
  if (node.operator === "/") {
    const divisor = values.only(node.right);
    const isExact =
      divisor === 1 || (values.only(node.left) ?? Number.NaN) % (divisor ?? Number.NaN) === 0;
    if (!isExact) survey.warn(node.line, "wholeDivision");
  } else if (node.operator === "*" || node.operator === "+" || node.operator === "-") {
    checkWholeDivision(survey, values, node.left);
    checkWholeDivision(survey, values, node.right);
  }
}

/** `5 / 9`, or `reading / 1023`, which is 0 for every reading but the highest. */
function isBelowOne(values: Values, { left, right }: NodeOf<"binary">): boolean {
  const divisor = values.only(right) ?? 0;
  const dividends = values.of(left) ?? [];
  const sizes = dividends.map(Math.abs);
  return Math.max(...sizes) <= divisor && Math.min(...sizes) < divisor;
}

function checkArithmetic(survey: Survey, values: Values, node: NodeOf<"binary">): void {
  const { facts } = survey;
  const { operator, left, right, line } = node;
  const type = facts.typeOf(node);
  if (
    operator === "+" &&
    type?.kind === "pointer" &&
    (left.kind === "string" || right.kind === "string")
  ) {
    survey.warn(line, "textPlusNumber");
  }
  if (type?.kind === "float" && /^[-+*/]$/.test(operator)) {
    for (const operand of [left, right]) {
      if (operator === "*" || values.only(operand) !== undefined)
        checkWholeDivision(survey, values, operand);
    }
  }
  if (type?.kind !== "integer") return;

  if (operator === "/" || operator === "%") {
    const parent = survey.parentOf(node);
    const isFactor = parent?.kind === "binary" && parent.operator === "*";
    if (facts.constantOf(right) === 0) survey.warn(line, "dividesByZero");
    else if (
      operator === "/" &&
      isFactor &&
      isBelowOne(values, node) &&
      facts.constantOf(left) !== 0
    )
      survey.warn(line, "wholeDivision");
  } else if (operator === "<<") {
    if ((facts.constantOf(right) ?? 0) >= type.size * 8)
      survey.warn(line, "shiftTooFar", { bits: type.size * 8 });
  } else {
    const value = overflowOf(survey, values, node);
    const followsAnother = value !== undefined && overflowOf(survey, values, left) !== undefined;
    if (value !== undefined && !followsAnother)
      survey.warn(
        line,
        "overflows",
        { value, type: type.name, highest: rangeOf(type)[1] },
        node.macro,
      );
  }
}

/** The true result of a sum or product, where its type cannot hold that. */
function overflowOf(survey: Survey, values: Values, node: Expression): number | undefined {
  const type = survey.facts.typeOf(node);
  if (node.kind !== "binary" || type?.kind !== "integer") return undefined;
  // Hashes and random generators let unsigned numbers wrap on purpose.
  const matters =
    node.operator === "*" ? type.signed || type.size === 2 : node.operator === "+" && type.signed;
  if (!matters) return undefined;
  const [lowest, highest] = rangeOf(type);
  const results = values.exactly(node) ?? [constantFactor(survey, node)];
  return results.find((result) => result < lowest || result > highest);
}

/** 60000 in `minutes * 60 * 1000`, which overflows for any minutes but 0. */
function constantFactor(survey: Survey, node: Expression, depth = 4): number {
  const constant = survey.facts.constantOf(node);
  if (constant !== undefined || depth === 0 || node.kind !== "binary" || node.operator !== "*")
    return constant ?? 1;
  return (
    constantFactor(survey, node.left, depth - 1) * constantFactor(survey, node.right, depth - 1)
  );
}
