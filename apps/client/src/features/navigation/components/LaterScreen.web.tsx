import { type ReactNode, useEffect, useState } from "react";
import { create } from "zustand";
import type { LaterScreens } from "@/features/navigation/laterScreens";

const PRELOAD_AFTER_MS = 500;

const useLater = create<{ screens?: LaterScreens }>(() => ({}));

async function load(): Promise<void> {
  const { LATER_SCREENS } = await import("@/features/navigation/laterScreens");
  useLater.setState({ screens: LATER_SCREENS });
}

// A screen that needs the script asks again, and shows the failure.
setTimeout(() => load().catch(() => undefined), PRELOAD_AFTER_MS);

/** Not React.lazy or the router's async routes: each Suspense boundary stays blank for 300 ms. */
export function LaterScreen({ name }: { name: keyof LaterScreens }): ReactNode {
  const { screens } = useLater();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    load().catch(setError);
  }, []);
  if (error) throw error;
  const Screen = screens?.[name];
  return Screen && <Screen />;
}
