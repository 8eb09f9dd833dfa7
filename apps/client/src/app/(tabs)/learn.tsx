import type { ReactNode } from "react";
import { CrashScreen } from "@/components/DeadEnds";
import { LearnScreen } from "@/features/learn/components/LearnScreen";
import { LaterScreen } from "@/features/navigation/components/LaterScreen";

export const ErrorBoundary = CrashScreen;
export default function Route(): ReactNode {
  return <LearnScreen tour={<LaterScreen name="TourSheet" />} />;
}
