import { type ReactNode, useEffect, useState } from "react";
import { create } from "zustand";
import type { LaterScreens } from "@/features/navigation/laterScreens";

const PRELOAD_AFTER_MS = 500;
/** Room for a tap and its frame. */
const STEP_GAP_MS = 30;

const useLater = create<{ screens?: LaterScreens }>(() => ({}));

async function load() {
  const script = await import("@/features/navigation/laterScreens");
  useLater.setState({ screens: script.LATER_SCREENS });
  return script;
}

async function preload(): Promise<void> {
  for (const step of (await load()).WARM_UP_STEPS) {
    await new Promise((resolve) => setTimeout(resolve, STEP_GAP_MS));
    step();
  }
}

// A screen that needs the script asks again, and shows the failure.
setTimeout(() => preload().catch(() => undefined), PRELOAD_AFTER_MS);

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
