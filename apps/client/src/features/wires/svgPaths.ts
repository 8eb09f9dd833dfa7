import type { Point } from "@uno/circuit/model";

export const lineThrough = (points: Point[]): string =>
  points.map(({ x, y }, i) => `${i ? "L" : "M"}${x} ${y}`).join(" ");

/** Many dots as one path, which costs one element to draw. */
export const dotsAt = (points: Point[], r: number): string =>
  points
    .map(({ x, y }) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`)
    .join("");
