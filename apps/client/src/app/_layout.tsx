import "@/global.css";
import { CrashScreen } from "@/components/DeadEnds";
import { AppFrame } from "@/features/navigation/components/AppFrame";

export const ErrorBoundary = CrashScreen;
export default AppFrame;
