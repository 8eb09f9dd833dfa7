import { type Language, withDecimalMark } from "@uno/content/language";

/** Degrees from one end stop to the other. */
export const SWEEP = 270;

export const formatVolts = (volts: number, language: Language): string =>
  `${withDecimalMark(volts.toFixed(2), language)} V`;
