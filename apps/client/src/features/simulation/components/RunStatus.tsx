import type { ReactNode } from "react";

export function RunStatus(): ReactNode {
  return null;
}
