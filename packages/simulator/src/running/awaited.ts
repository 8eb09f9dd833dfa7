export const quietUntilOf = (machine: { cycles: number; quietUntil?: number }): number =>
  machine.quietUntil ?? machine.cycles;
