import type { ReactNode } from "react";

export function SerialPanel(): ReactNode {
  return null;
}
