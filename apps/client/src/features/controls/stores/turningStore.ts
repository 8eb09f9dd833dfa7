import type { Rect } from "@uno/circuit/shape";
import { create } from "zustand";
import type { RangeHandle } from "@/features/controls/operate";

export interface Turning {
  handle: RangeHandle;
  /** The dial, on the canvas. */
  area: Rect;
}

/** The dials that are under a finger. */
export const useTurning = create<{ dials: Turning[] }>(() => ({ dials: [] }));

/** Returns how to take it back. */
export function showTurning(dial: Turning): () => void {
  const others = (): Turning[] =>
    useTurning.getState().dials.filter(({ handle }) => handle.part.uid !== dial.handle.part.uid);
  useTurning.setState({ dials: [...others(), dial] });
  return () => useTurning.setState({ dials: others() });
}
