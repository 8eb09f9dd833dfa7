import { useNavigation } from "expo-router";
import { type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { create } from "zustand";
import type { LaterScreens } from "@/features/navigation/laterScreens";

/** Lets the first screen be drawn first. */
const PRELOAD_AFTER_MS = 60;

type Script = typeof import("@/features/navigation/laterScript.web");

const useLater = create<{ script?: Script }>(() => ({}));

async function load(): Promise<Script> {
  const script = await import("@/features/navigation/laterScript.web");
  useLater.setState({ script });
  return script;
}

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Lets a tap and the screen that it opens go first. Safari cannot tell when it is idle. */
const idle = (): Promise<unknown> =>
  "requestIdleCallback" in window
    ? new Promise((resolve) => requestIdleCallback(resolve))
    : pause(0);

async function preload(): Promise<void> {
  await pause(PRELOAD_AFTER_MS);
  for (const step of (await load()).WARM_UP_STEPS) {
    await idle();
    step();
  }
}

/** Call it once the first screen is mounted. */
export function preloadLaterScreens(): void {
  // A screen that needs the script asks again, and shows the failure.
  requestAnimationFrame(() => preload().catch(() => undefined));
}

/** A screen that is mounted ahead of its visit is rendered in slices, between which a tap goes first. */
function Unhurried({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, useNavigation().isFocused()) && children;
}

/** Not React.lazy or the router's async routes: each Suspense boundary stays blank for 300 ms. */
export function LaterScreen({ name }: { name: keyof LaterScreens }): ReactNode {
  const { script } = useLater();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    load().catch(setError);
  }, []);
  if (error) throw error;
  const Screen = script?.laterScreens()[name];
  return (
    Screen && (
      <Unhurried>
        <Screen />
      </Unhurried>
    )
  );
}
