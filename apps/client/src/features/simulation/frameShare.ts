import type { Clock } from "@uno/simulator/simulation";

/** A board that takes longer than this for its frame leaves too little for drawing. */
const DEAR_MS = 1.5;

export interface FrameShare {
  /**
   * Gives the board an input. While the board is strained, a gliding control's value waits for the
   * board's next frame, and a newer value of that control takes its place.
   */
  input(give: (hasWaited: boolean) => void, glidingControl?: string): void;
  /** Does the board's work for a frame, unless it sits this one out. True if it needs the next. */
  frame(work: () => void): boolean;
}

/** While inputs keep coming, a slow board sits out every other frame, so that a dial's pointer has them all. */
export function frameShare(clock: Clock): FrameShare {
  const waiting = new Map<string, (hasWaited: boolean) => void>();
  let hadInput = false;
  let isStrained = false;
  let sitsOut = false;

  function giveWaiting(): void {
    for (const give of waiting.values()) give(true);
    waiting.clear();
  }

  return {
    input(give, glidingControl) {
      hadInput = true;
      if (isStrained && glidingControl) waiting.set(glidingControl, give);
      else {
        giveWaiting();
        give(false);
      }
    },
    frame(work) {
      if (sitsOut) {
        sitsOut = false;
        return true;
      }
      const start = clock.now();
      giveWaiting();
      work();
      isStrained = hadInput && clock.now() - start > DEAR_MS;
      sitsOut = isStrained;
      hadInput = false;
      return isStrained;
    },
  };
}
