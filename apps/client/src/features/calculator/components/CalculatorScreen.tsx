import type { ReactNode } from "react";

export function CalculatorScreen(): ReactNode {
  return null;
}
