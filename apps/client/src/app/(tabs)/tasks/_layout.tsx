import { CrashScreen } from "@/components/DeadEnds";
import { TabStack } from "@/features/navigation/components/TabStack";

export const unstable_settings = { anchor: "index" };
export const ErrorBoundary = CrashScreen;
export default TabStack;
