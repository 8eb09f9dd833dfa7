import { create } from "zustand";

/** Changed starter code by defId. It outlives the info view, so that Back loses nothing. */
export const useStarterEdits = create<Record<string, string | undefined>>(() => ({}));

export const editStarter = (defId: string, code: string | undefined): void =>
  useStarterEdits.setState({ [defId]: code });
