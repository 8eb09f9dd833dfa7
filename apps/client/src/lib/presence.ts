import { AppState } from "react-native";

/** Calls back when the learner leaves the app and when they return. Returns how to stop. */
export function watchPresence(onLeave: () => void, onReturn: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) =>
    state === "active" ? onReturn() : onLeave(),
  );
  return () => subscription.remove();
}
