/** One way to end several subscriptions. */
export const stopAll = (stops: (() => void)[]) => (): void => {
  for (const stop of stops) stop();
};
