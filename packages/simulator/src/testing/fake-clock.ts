import type { Clock } from "@uno/simulator/simulation";

export interface FakeClock extends Clock {
  advance(millis: number): void;
}

/** A wall clock that moves only when told to. */
export function fakeClock(): FakeClock {
  let millis = 0;
  return {
    now: () => millis,
    advance(by) {
      millis += by;
    },
  };
}
