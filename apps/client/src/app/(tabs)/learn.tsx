import { LearnScreen } from "@/features/learn/components/LearnScreen";
import { CrashScreen } from "@/features/navigation/components/DeadEnds";

export const ErrorBoundary = CrashScreen;
export default LearnScreen;
