import type { ReactNode } from "react";

export function LegendScreen(): ReactNode {
  return null;
}
