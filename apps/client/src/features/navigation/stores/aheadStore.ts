import { create } from "zustand";

/** The tabs that are mounted ahead of their first visit, so that it is as quick as a later one. */
export const useAhead = create<{ tabs: string[] }>(() => ({ tabs: [] }));

export const mountAhead = (tab: string): void =>
  useAhead.setState(({ tabs }) => ({ tabs: [...tabs, tab] }));
