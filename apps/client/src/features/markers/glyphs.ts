import type { PinView } from "@uno/simulator/snapshot";
import type { PathProps } from "react-native-svg";
import { clamp } from "@/features/geometry/rect";
import { dotsPath, roundedBoxPath } from "@/features/parts/kit/paths";
import { palettes } from "@/lib/theme/palettes";

export type Level = Pick<PinView, "level" | "pulsed" | "share">;

/** Its outline is relative to the glyph's middle. */
export type Piece = Required<Pick<PathProps, "d" | "fill" | "stroke" | "strokeWidth">>;

/** Every level is the same three pieces, so that a pin can switch without mounting anything. */
export type Glyph = Record<"body" | "mark" | "pulse", Piece>;

/** Markers lie on parts, whose colours are the same in light and dark. */
const { high, low, floating, contrast } = palettes.light.level;
const RADIUS = 4.4;
/** So small a glyph shows no finer share, and a turning knob need not redraw it for less. */
const SHARE_STEPS = 16;

const filled = (d: string, fill: string): Piece => ({
  d,
  fill,
  stroke: contrast,
  strokeWidth: 0.7,
});

const stroked = (d: string, stroke = contrast, strokeWidth = 1.15): Piece => ({
  d,
  fill: "none",
  stroke,
  strokeWidth,
});

const relative = (outline: string): string => outline.replace("M", "m");
const dot = (radius: number, x = 0, y = 0): string => relative(dotsPath([{ x, y }], radius));
const SQUARE = relative(roundedBoxPath({ x: -4.1, y: -4.1, width: 8.2, height: 8.2 }, 1.2));
const NOTHING = filled("", "none");

/** A slice from twelve o'clock. Even the smallest share leaves a sliver of each colour. */
function slice(share: number): string {
  const turn = clamp(share, 0.06, 0.94);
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

function steady(body: Piece, letter: string, other: string): Record<"plain" | "pulsed", Glyph> {
  const plain = { body, mark: stroked(letter), pulse: NOTHING };
  return { plain, pulsed: { ...plain, pulse: filled(dot(2.2, 3, -4), other) } };
}

const mixed = (outline: string, red: (share: number) => string): Glyph[] =>
  Array.from({ length: SHARE_STEPS + 1 }, (_, step) => ({
    body: filled(outline, low),
    mark: filled(red(step / SHARE_STEPS), high),
    pulse: NOTHING,
  }));

const STEADY = {
  high: steady(filled(dot(RADIUS), high), "m-1.6-2.4v4.8m3.2 0v-4.8m0 2.4h-3.2", low),
  low: steady(filled(SQUARE, low), "m-1.2-2.4v4.3h3.1", high),
};
const MIXED = { pwm: mixed(dot(RADIUS), slice), analog: mixed(gauge(1), gauge) };
const FLOATING: Glyph = {
  body: stroked(dot(2.7), `${contrast}8c`, 2.2),
  mark: stroked(dot(2.7), floating, 1.5),
  pulse: NOTHING,
};

/** Each level has its own shape as well as its colour. Levels that look alike share one glyph. */
export function glyphOf(view: Level | undefined): Glyph {
  if (!view || view.level === "floating") return FLOATING;
  const { level, share, pulsed } = view;
  if (level === "high" || level === "low") return STEADY[level][pulsed ? "pulsed" : "plain"];
  return MIXED[level][Math.round(clamp(share, 0, 1) * SHARE_STEPS)];
}
