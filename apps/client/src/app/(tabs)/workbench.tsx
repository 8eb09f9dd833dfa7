import type { ReactNode } from "react";
import { CrashScreen } from "@/components/DeadEnds";
import { LaterScreen } from "@/features/navigation/components/LaterScreen";

export const ErrorBoundary = CrashScreen;
export default function Route(): ReactNode {
  return <LaterScreen name="WorkbenchScreen" />;
}
