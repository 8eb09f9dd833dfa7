import type { Circuit, Point, Wire } from "@uno/circuit/model";
import { distanceToPath } from "@uno/routing/path";

/** The nearest wire within reach. Of wires on one trunk it is the newest, which is drawn on top. */
export function wireAt({ wires }: Circuit, point: Point, reach: number): Wire | undefined {
  let nearest: Wire | undefined;
  let least = reach;
  for (const wire of wires) {
    const distance = distanceToPath(point, wire.path);
    if (distance > least) continue;
    least = distance;
    nearest = wire;
  }
  return nearest;
}
