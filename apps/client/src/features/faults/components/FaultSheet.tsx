import type { ReactNode } from "react";

export function FaultSheet(): ReactNode {
  return null;
}
