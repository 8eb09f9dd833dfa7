import { CrashScreen } from "@/features/navigation/components/DeadEnds";
import { laterScreen } from "@/features/navigation/laterScreen";

export const ErrorBoundary = CrashScreen;
export default laterScreen("WorkbenchScreen");
