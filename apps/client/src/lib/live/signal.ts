import type { StoreApi } from "zustand/vanilla";

type Plain = number | string;

/** A value that may change in every frame. */
export interface Signal<T extends Plain> {
  get(): T;
  /** Returns how to stop. The listener may also be called when the value has not changed. */
  subscribe(listener: () => void): () => void;
}

export type Changing<T extends Plain> = T | Signal<T>;

export const signalOf = <State, T extends Plain>(
  store: StoreApi<State>,
  select: (state: State) => T,
): Signal<T> => ({ get: () => select(store.getState()), subscribe: store.subscribe });

export const mapped = (
  value: Changing<number>,
  map: (value: number) => number,
): Changing<number> =>
  typeof value === "object" ? { ...value, get: () => map(value.get()) } : map(value);
