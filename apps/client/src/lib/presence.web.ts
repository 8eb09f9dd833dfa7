/** Calls back when the learner leaves the page and when they return. Returns how to stop. */
export function watchPresence(onLeave: () => void, onReturn: () => void): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal };
  window.addEventListener("pagehide", onLeave, options);
  window.addEventListener("blur", onLeave, options);
  window.addEventListener("focus", onReturn, options);
  document.addEventListener(
    "visibilitychange",
    () => (document.hidden ? onLeave() : onReturn()),
    options,
  );
  return () => listening.abort();
}
