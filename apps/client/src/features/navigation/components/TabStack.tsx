import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** The screens inside one tab. Each draws its own header. */
export function TabStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
