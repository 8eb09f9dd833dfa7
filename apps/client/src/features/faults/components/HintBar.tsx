import type { ReactNode } from "react";

export function HintBar(): ReactNode {
  return null;
}
