import type { ReactNode } from "react";
import { LaterScreen } from "@/features/navigation/components/LaterScreen";

export default function Route(): ReactNode {
  return <LaterScreen name="TasksScreen" />;
}
