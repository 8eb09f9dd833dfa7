import type { Clock, Input } from "@uno/simulator/simulation";

/** A board that takes longer than this for a turn and its frame leaves too little for drawing. */
const DEAR_MS = 2;

export type Turn = Extract<Input, { uid: string }>;

export interface DialRelay {
  /** Hands it on at once, or keeps the latest while the board sits out. */
  offer(turn: Turn): void;
  /** Hands on what waits, before the board does anything else. */
  flush(): void;
  /** Does the board's work, unless it sits this frame out. True if it needs the next frame. */
  frame(work: () => void): boolean;
}

/**
 * Takes the values of turning dials to the board. On a slow device the board then sits out every
 * other frame, so that the dial's pointer has them all.
 */
export function dialRelay(clock: Clock, give: (turn: Turn) => void): DialRelay {
  const waiting = new Map<string, Turn>();
  /** Since the last frame. Null where nothing was turned. */
  let turningMs: number | null = null;
  let sitsOut = false;

  function timed(work: () => void): number {
    const start = clock.now();
    work();
    return clock.now() - start;
  }

  function flush(): void {
    sitsOut = false;
    for (const turn of waiting.values()) give(turn);
    waiting.clear();
  }

  return {
    flush,
    offer(turn) {
      waiting.set(`${turn.uid}.${turn.control}`, turn);
      if (!sitsOut) turningMs = (turningMs ?? 0) + timed(flush);
    },
    frame(work) {
      if (sitsOut) {
        sitsOut = false;
        return true;
      }
      flush();
      const workMs = timed(work);
      sitsOut = turningMs !== null && turningMs + workMs > DEAR_MS;
      turningMs = null;
      return sitsOut;
    },
  };
}
