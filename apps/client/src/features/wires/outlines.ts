import { type PinRef, type Point, uidOf, type Wire } from "@uno/circuit/model";
import { junctionsOf } from "@uno/routing/junctions";
import { dotsPath, linePath } from "@/features/parts/kit/paths";

const END_RADIUS = 2.8;
const JUNCTION_RADIUS = 4.2;

/** Two SVG paths. As strings, they tell at once whether a wire must be drawn again. */
export interface WireOutline {
  line: string;
  /** Its ends, and where joined wires branch. */
  dots: string;
}

/**
 * By id, in the order of drawing. A wire without a path has none. Its ends on `carried` parts go
 * without their dots, which spares a drag a third of its drawing.
 */
export function outlinesOf(wires: Wire[], carried: string[] = []): Map<string, WireOutline> {
  const routed = wires.filter(({ path }) => path.length > 1);
  const junctions = junctionsOf(routed.map(({ path }) => path));
  const dotAt = (ref: PinRef, point: Point): string =>
    carried.includes(uidOf(ref)) ? "" : dotsPath([point], END_RADIUS);
  return new Map(
    routed.map(({ id, fromPin, toPin, path }, i) => {
      const ends = dotAt(fromPin, path[0]) + dotAt(toPin, path[path.length - 1]);
      return [id, { line: linePath(path), dots: ends + dotsPath(junctions[i], JUNCTION_RADIUS) }];
    }),
  );
}
