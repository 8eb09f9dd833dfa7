import type { ReactNode } from "react";
import { LATER_SCREENS, type LaterScreens } from "@/features/navigation/laterScreens";

/** A phone app is one bundle, so nothing comes later. */
export function preloadLaterScreens(): void {}

export function LaterScreen({ name }: { name: keyof LaterScreens }): ReactNode {
  const Screen = LATER_SCREENS[name];
  return <Screen />;
}
