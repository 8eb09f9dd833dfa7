import type { ReactNode } from "react";

export function TasksScreen(): ReactNode {
  return null;
}
