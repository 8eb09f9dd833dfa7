import type { Point } from "@uno/circuit/model";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { glyphOf, type Level } from "@/features/markers/glyphs";
import { Live } from "@/lib/live/Live";
import { type Changing, mapped } from "@/lib/live/signal";

interface Props {
  view?: Changing<Level | undefined>;
}

const PIECES = ["body", "mark", "pulse"] as const;

/** A level in a box of 10 units around a point. */
export function LevelGlyph({ view, x = 0, y = 0 }: Props & Partial<Point>): ReactNode {
  return PIECES.map((name) => (
    <Live
      key={name}
      as={Path}
      value={mapped(view, (level) => glyphOf(level)[name])}
      // A transform for each of so many markers would be dear: a browser sorts each one in every frame.
      draw={(piece) => ({ ...piece, d: `M${x} ${y}${piece.d}` })}
      strokeLinejoin="round"
    />
  ));
}

/** The same glyph for use among text. */
export function LevelIcon({ view, size = 16 }: Props & { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-5.5 -6.5 11.5 12" aria-hidden>
      <LevelGlyph view={view} />
    </Svg>
  );
}
