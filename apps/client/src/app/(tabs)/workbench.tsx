import { CrashScreen } from "@/features/navigation/components/DeadEnds";
import { WorkbenchScreen } from "@/features/workbench/components/WorkbenchScreen";

export const ErrorBoundary = CrashScreen;
export default WorkbenchScreen;
