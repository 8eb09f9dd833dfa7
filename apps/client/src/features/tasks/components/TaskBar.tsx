import type { ReactNode } from "react";

export function TaskBar(): ReactNode {
  return null;
}
