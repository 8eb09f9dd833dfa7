import type { ReactNode } from "react";
import { useAfterFirstFrame } from "@/lib/useAfterFirstFrame";

/** Lets the rest of a screen show first. Give it a new key to wait again. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useAfterFirstFrame() ? children : null;
}
