import "@/global.css";
import { AppFrame } from "@/features/navigation/components/AppFrame";
import { CrashScreen } from "@/features/navigation/components/DeadEnds";

export const ErrorBoundary = CrashScreen;
export default AppFrame;
