import type { ReactNode } from "react";
import type { Viewport } from "@/features/code/hooks/useViewport";

export interface CodeScrollerProps {
  viewport: Viewport;
  /** It scrolls up and down with the code, but not sideways. */
  gutter: ReactNode;
  gutterWidth: number;
  /** The least size of the code. */
  width: number;
  height: number;
  children: ReactNode;
}
