import type { Clock } from "@uno/simulator/simulation";

/** A board that takes longer than this for an input and its frame leaves too little for drawing. */
const DEAR_MS = 2;

export interface FrameShare {
  /** Does the board's work for an input, at once. */
  input(work: () => void): void;
  /** Does the board's work for a frame, unless it sits this one out. True if it needs the next. */
  frame(work: () => void): boolean;
}

/** While inputs keep coming, a slow board sits out every other frame, so that a dial's pointer has them all. */
export function frameShare(clock: Clock): FrameShare {
  /** Since the last frame. Null where none came. */
  let inputMs: number | null = null;
  let sitsOut = false;

  function timed(work: () => void): number {
    const start = clock.now();
    work();
    return clock.now() - start;
  }

  return {
    input(work) {
      inputMs = (inputMs ?? 0) + timed(work);
    },
    frame(work) {
      const satOut = sitsOut;
      const workMs = satOut ? 0 : timed(work);
      sitsOut = !satOut && inputMs !== null && inputMs + workMs > DEAR_MS;
      inputMs = null;
      return satOut || sitsOut;
    },
  };
}
