import type { PinRef } from "@uno/circuit/model";
import type { Level } from "@/features/markers/components/LevelGlyph";
import { useReadableSnapshot } from "@/features/simulation/stores/simulationStore";
import type { Signal } from "@/lib/live/signal";

/** What a pin's glyph shows. Only a change of its shape renders again: the share follows its signal. */
export function useLevel(pin: PinRef, share: Signal<number>): Level | undefined {
  const level = useReadableSnapshot(({ pins }) => pins[pin]?.level);
  const pulsed = useReadableSnapshot(({ pins }) => pins[pin]?.pulsed);
  return level && { level, pulsed, share };
}
