/** The remainder, also for negative values from 0 up to `length`. */
export const wrap = (value: number, length: number): number => ((value % length) + length) % length;
