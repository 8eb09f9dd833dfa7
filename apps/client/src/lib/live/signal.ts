import type { StoreApi } from "zustand/vanilla";

/** A value that may change in every frame. */
export interface Signal<T> {
  get(): T;
  /** Returns how to stop. The listener may also be called when the value has not changed. */
  subscribe(listener: () => void): () => void;
}

export type Changing<T extends number | string> = T | Signal<T>;

export const signalOf = <State, T>(
  store: StoreApi<State>,
  select: (state: State) => T,
): Signal<T> => ({ get: () => select(store.getState()), subscribe: store.subscribe });

export const mapped = (
  value: Changing<number>,
  map: (value: number) => number,
): Changing<number> =>
  typeof value === "object" ? { ...value, get: () => map(value.get()) } : map(value);

export const NO_SIGNAL: Signal<undefined> = { get: () => undefined, subscribe: () => () => {} };
