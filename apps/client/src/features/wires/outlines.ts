import type { Wire } from "@uno/circuit/model";
import { junctionsOf } from "@uno/routing/junctions";
import { dotsPath, linePath } from "@/features/parts/kit/paths";
import type { WireColour } from "@/features/wires/palette";

const END_RADIUS = 2.8;
const JUNCTION_RADIUS = 4.2;

/** Two SVG paths. As strings, they tell at once whether a wire must be drawn again. */
export interface WireOutline {
  line: string;
  /** Its ends, and where joined wires branch. */
  dots: string;
}

/** By id, in the order of drawing. A wire without a path has none. */
export function outlinesOf(wires: Wire[]): Map<string, WireOutline> {
  const routed = wires.filter(({ path }) => path.length > 1);
  const junctions = junctionsOf(routed.map(({ path }) => path));
  return new Map(
    routed.map(({ id, path }, i) => {
      const ends = dotsPath([path[0], path[path.length - 1]], END_RADIUS);
      return [id, { line: linePath(path), dots: ends + dotsPath(junctions[i], JUNCTION_RADIUS) }];
    }),
  );
}

/** For wires that change in every frame, where each shape counts. */
export function linesByColour(
  wires: Wire[],
  colours: Map<string, WireColour>,
): Partial<Record<WireColour, string>> {
  const lines: Partial<Record<WireColour, string>> = {};
  for (const { id, path } of wires) {
    const colour = colours.get(id);
    if (colour) lines[colour] = (lines[colour] ?? "") + linePath(path);
  }
  return lines;
}
