import type { ReactNode } from "react";

export function RunBar(): ReactNode {
  return null;
}
