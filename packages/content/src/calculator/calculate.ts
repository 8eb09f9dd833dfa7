import {
  type Answer,
  divider,
  ledResistor,
  ohmsLaw,
  pullUp,
} from "@uno/content/calculator/formulas";
import { calculatorStrings } from "@uno/content/calculator/strings";
import type { Language } from "@uno/content/language";
import { quantityStrings, readQuantity, type Unit } from "@uno/content/quantity";

const UNITS = {
  supply: "V",
  forward: "V",
  input: "V",
  voltage: "V",
  current: "A",
  resistance: "Ω",
  r1: "Ω",
  r2: "Ω",
} satisfies Record<string, Unit>;

export type FieldName = keyof typeof UNITS;
export type Typed = Partial<Record<FieldName, string>>;

/** Each mode's fields in order, with the text that they start with. */
export const MODES = {
  led: { supply: "5", forward: "2", current: "20" },
  pullUp: { supply: "5", resistance: "10k" },
  divider: { input: "5", r1: "10k", r2: "10k" },
  ohm: { voltage: "", current: "", resistance: "" },
} satisfies Record<string, Typed>;

export type Mode = keyof typeof MODES;

export interface Calculation {
  answer?: Answer;
  /** Beside each field. */
  errors: Typed;
  /** About the fields together. */
  problem?: string;
}

export const fieldsOf = (mode: Mode): FieldName[] => Object.keys(MODES[mode]) as FieldName[];

const DEFAULT_PULL_UP_OHMS = 10_000;

export function calculate(mode: Mode, typed: Typed, language: Language): Calculation {
  const t = calculatorStrings(language);
  const errors: Typed = {};
  // Complete but for the fields that may be empty, once there is no error.
  const values = {} as Record<FieldName, number>;
  for (const field of fieldsOf(mode)) {
    const unit = UNITS[field];
    const read = readQuantity(typed[field] ?? "", unit, unit === "A" ? -3 : 0);
    const mayBeEmpty = mode === "ohm" || field === "resistance";
    if ("value" in read) values[field] = read.value;
    else if (read.problem !== "empty" || !mayBeEmpty) {
      errors[field] = quantityStrings(language)(read.problem, { unit: unit === "A" ? "mA" : unit });
    }
  }
  if (values.forward >= values.supply) errors.forward = t("forwardTooHigh");
  if (Object.keys(errors).length > 0) return { errors };

  switch (mode) {
    case "led":
      return {
        errors,
        answer: ledResistor(values.supply, values.forward, values.current, language),
      };
    case "pullUp":
      return {
        errors,
        answer: pullUp(values.supply, values.resistance ?? DEFAULT_PULL_UP_OHMS, language),
      };
    case "divider":
      return { errors, answer: divider(values.input, values.r1, values.r2, language) };
    case "ohm":
      if (Object.keys(values).length !== 2) return { errors, problem: t("exactlyTwo") };
      return { errors, answer: ohmsLaw(values, language) };
  }
}
