import { type Language, withDecimalMark } from "@uno/content/language";
import type { Control } from "@uno/simulator/parts/definition";

/** "22 °C", "45°", "512". */
export function formatValue(control: Control, value: number, language: Language): string {
  const unit = ("unit" in control && control.unit) || "";
  return `${withDecimalMark(String(value), language)}${unit === "°" ? "" : " "}${unit}`.trim();
}
