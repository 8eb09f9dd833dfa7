import type { StoreApi } from "zustand/vanilla";

/** A value that may change in every frame. */
export interface Signal<T> {
  get(): T;
  /** Returns how to stop. The listener may also be called when the value has not changed. */
  subscribe(listener: () => void): () => void;
}

export type Changing<T> = T | Signal<T>;

export const isSignal = <T>(value: Changing<T>): value is Signal<T> =>
  typeof value === "object" && value !== null && "subscribe" in value;

export const signalOf = <State, T>(
  store: StoreApi<State>,
  select: (state: State) => T,
): Signal<T> => ({ get: () => select(store.getState()), subscribe: store.subscribe });

/** A signal for each entry of a record. A change calls only the listeners of the entries that it changed. */
export function entrySignals<State, T>(
  store: StoreApi<State>,
  select: (state: State) => Record<string, T>,
): (key: string) => Signal<T | undefined> {
  const listeners = new Map<string, Set<() => void>>();
  store.subscribe((state, earlier) => {
    const [now, before] = [select(state), select(earlier)];
    if (now === before) return;
    listeners.forEach((ofKey, key) => {
      if (now[key] !== before[key]) for (const listener of ofKey) listener();
    });
  });
  return (key) => ({
    get: () => select(store.getState())[key],
    subscribe(listener) {
      const ofKey = listeners.get(key) ?? new Set();
      listeners.set(key, ofKey.add(listener));
      return () => {
        if (ofKey.delete(listener) && ofKey.size === 0) listeners.delete(key);
      };
    },
  });
}

export function mapped<T, U>(value: Signal<T>, map: (value: T) => U): Signal<U>;
export function mapped<T, U>(value: Changing<T>, map: (value: T) => U): Changing<U>;
export function mapped<T, U>(value: Changing<T>, map: (value: T) => U): Changing<U> {
  return isSignal(value) ? { ...value, get: () => map(value.get()) } : map(value);
}

export const NO_SIGNAL: Signal<undefined> = { get: () => undefined, subscribe: () => () => {} };
