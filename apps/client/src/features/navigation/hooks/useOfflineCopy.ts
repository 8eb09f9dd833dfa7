/** A phone app is its own offline copy. */
export function useOfflineCopy(): void {}
