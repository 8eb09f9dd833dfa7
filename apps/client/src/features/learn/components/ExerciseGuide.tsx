import type { ReactNode } from "react";

export function ExerciseGuide(): ReactNode {
  return null;
}
