import type { Point } from "@uno/circuit/model";
import type { PinView } from "@uno/simulator/snapshot";
import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Live } from "@/lib/live/Live";
import { type Changing, mapped } from "@/lib/live/signal";
import { palettes } from "@/lib/theme/palettes";

/** Markers lie on parts, whose colours are the same in light and dark. */
const { high, low, floating, contrast } = palettes.light.level;
const RADIUS = 4.4;
const SIDE = 8.2;
const RIM = { stroke: contrast, strokeWidth: 0.7 };
const LETTER = { stroke: contrast, strokeWidth: 1.15, fill: "none" };

export type Level = Pick<PinView, "level" | "pulsed"> & { share: Changing<number> };

/** A slice from twelve o'clock. Even the smallest share leaves a sliver of each colour. */
function slice(share: number): string {
  const turn = Math.max(0.06, Math.min(0.94, share));
  const [x, y] = [
    Math.sin(turn * 2 * Math.PI) * RADIUS,
    (1 - Math.cos(turn * 2 * Math.PI)) * RADIUS,
  ];
  return `v${-RADIUS}a${RADIUS} ${RADIUS} 0 ${turn > 0.5 ? 1 : 0} 1 ${x.toFixed(2)} ${y.toFixed(2)}Z`;
}

/** A diamond that fills from the bottom, like a gauge. */
function gauge(share: number): string {
  const top = 5 - 10 * share;
  const half = 5 - Math.abs(top);
  if (top > 0) return `m0 5l${-half} ${-half}h${2 * half}z`;
  return `m0 5l-5-5l${-top} ${top}h${2 * half}l${-top} ${-top}z`;
}

function Pulse({ x, y, colour }: Point & { colour: string }): ReactNode {
  return <Circle cx={x + 3} cy={y - 4} r={2.2} fill={colour} {...RIM} />;
}

/** So small a glyph shows no finer share, and a turning knob need not redraw it for less. */
const SHARE_STEPS = 16;

const inSteps = (share: number): number => Math.round(share * SHARE_STEPS) / SHARE_STEPS;

interface GlyphProps extends Partial<Point> {
  view?: Level;
}

/** The red piece of a mixed level. */
function Share({
  share,
  outline,
}: {
  share: Changing<number>;
  outline(share: number): string;
}): ReactNode {
  return (
    <Live
      as={Path}
      value={mapped(share, inSteps)}
      draw={(step) => ({ d: outline(step) })}
      fill={high}
      {...RIM}
      strokeLinejoin="round"
    />
  );
}

/** A level in a box of 10 units around a point. Each has its own shape as well as its colour. */
export function LevelGlyph({ view, x = 0, y = 0 }: GlyphProps): ReactNode {
  // A transform for each of so many markers would be dear: a browser sorts each one in every frame.
  const middle = `M${x} ${y}`;
  const centred = { cx: x, cy: y };
  switch (view?.level) {
    case "high":
      return (
        <>
          <Circle {...centred} r={RADIUS} fill={high} {...RIM} />
          <Path d={`${middle}m-1.6-2.4v4.8m3.2 0v-4.8m0 2.4h-3.2`} {...LETTER} />
          {view.pulsed && <Pulse x={x} y={y} colour={low} />}
        </>
      );
    case "low":
      return (
        <>
          <Rect
            x={x - SIDE / 2}
            y={y - SIDE / 2}
            width={SIDE}
            height={SIDE}
            rx={1.2}
            fill={low}
            {...RIM}
          />
          <Path d={`${middle}m-1.2-2.4v4.3h3.1`} {...LETTER} />
          {view.pulsed && <Pulse x={x} y={y} colour={high} />}
        </>
      );
    case "pwm":
      return (
        <>
          <Circle {...centred} r={RADIUS} fill={low} {...RIM} />
          <Share share={view.share} outline={(share) => middle + slice(share)} />
        </>
      );
    case "analog":
      return (
        <>
          <Path d={middle + gauge(1)} fill={low} {...RIM} />
          <Share share={view.share} outline={(share) => middle + gauge(share)} />
        </>
      );
    default:
      return (
        <>
          <Circle
            {...centred}
            r={2.7}
            fill="none"
            stroke={contrast}
            strokeOpacity={0.55}
            strokeWidth={2.2}
          />
          <Circle {...centred} r={2.7} fill="none" stroke={floating} strokeWidth={1.5} />
        </>
      );
  }
}

interface IconProps {
  view?: Level;
  size?: number;
}

/** The same glyph for use among text. */
export function LevelIcon({ view, size = 16 }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-5.5 -6.5 11.5 12" aria-hidden>
      <LevelGlyph view={view} />
    </Svg>
  );
}
