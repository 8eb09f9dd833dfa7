import { snap } from "@uno/routing/path";
import type { Link } from "@uno/routing/plan/link";
import { type Body, type Box, LANE } from "@uno/routing/scene";

/** Bounds the grid's memory, however far apart parts lie. */
const MAX_SPAN = 1000 * LANE;

function span(values: number[], margin: number): [start: number, length: number] {
  let low = values[0];
  let high = low;
  for (const value of values) {
    if (value < low) low = value;
    if (value > high) high = value;
  }
  if (high - low > MAX_SPAN) {
    const median = [...values].sort((a, b) => a - b)[values.length >> 1];
    low = Math.min(Math.max(low, median - MAX_SPAN / 2), high - MAX_SPAN);
    high = low + MAX_SPAN;
  }
  return [low - margin, high - low + 2 * margin];
}

/** The part of the canvas in which wires find their way: all of the scene and room around it. */
export function areaOf(bodies: Body[], links: Link[]): Box {
  const points = bodies.flatMap((body) => [
    snap(body),
    snap({ x: body.x + body.width, y: body.y + body.height }),
  ]);
  for (const { from, to, path } of links) points.push(from.gate, to.gate, ...path);
  const margin = (10 + Math.ceil(links.length / 16)) * LANE;
  const [x, width] = span(
    points.map((point) => point.x),
    margin,
  );
  const [y, height] = span(
    points.map((point) => point.y),
    margin,
  );
  return { x, y, width, height };
}
