import type { Point } from "@uno/circuit/model";
import { G, Path } from "react-native-svg";
import { perceived } from "@/features/parts/kit/Glow";
import { LIGHT_COLOUR } from "@/features/parts/kit/materials";
import { dotsPath } from "@/features/parts/kit/paths";

const FULL_HEIGHT = 50;

const across = (y: number) => `M3.4 ${y}l2.6-2.6h16l2.6 2.6l-2.6 2.6h-16z`;
const down = (x: number, y: number) => `M${x} ${y}l2.6 2.6v15.6l-2.6 2.6l-2.6-2.6v-15.6z`;

/** a to g, then the decimal point. */
const SEGMENT_PATHS = [
  across(2.6),
  down(25.4, 3.4),
  down(25.4, 25.8),
  across(47.4),
  down(2.6, 25.8),
  down(2.6, 3.4),
  across(25),
  dotsPath([{ x: 33, y: 47.4 }], 2.6),
];

interface SegmentDigitProps extends Point {
  /** The digit is 0.8 of this wide, with its point. */
  height: number;
  /** The brightness of a to g and of the point. */
  segments: number[] | undefined;
  colour?: string;
}

export function SegmentDigit({
  x,
  y,
  height,
  segments,
  colour = LIGHT_COLOUR.red,
}: SegmentDigitProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${height / FULL_HEIGHT}) matrix(1 0 -0.08 1 4 0)`}>
      <Path d={SEGMENT_PATHS.join("")} fill="#3b3c41" />
      {SEGMENT_PATHS.map((d, index) => {
        const brightness = segments?.[index] ?? 0;
        // Against black, even a multiplexed segment looks bright.
        const opacity = perceived(perceived(4 * brightness));
        return brightness > 0 && <Path key={d} d={d} fill={colour} opacity={opacity} />;
      })}
    </G>
  );
}
