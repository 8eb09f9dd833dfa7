import type { Point } from "@uno/circuit/model";
import { memo } from "react";
import { Circle, G, type GProps, Rect } from "react-native-svg";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { Live } from "@/lib/live/Live";
import type { Changing } from "@/lib/live/signal";

const RINGS = [1, 0.86, 0.72, 0.58, 0.44];

/** Finer than this, a change of light cannot be seen and need not be drawn. */
const LIGHT_STEPS = 32;

/** The eye sees a quarter of the light as about half as bright. */
export const perceived = (brightness: number): number =>
  Math.ceil(Math.sqrt(Math.min(1, brightness)) * LIGHT_STEPS) / LIGHT_STEPS;

interface LightProps extends Point {
  colour?: string;
  /** From 0 to 1. */
  brightness: number;
}

const Rings = memo(function Rings({ x, y, radius }: Point & { radius: number }) {
  return RINGS.map((ring) => <Circle key={ring} cx={x} cy={y} r={radius * ring} />);
});

const haloOf = (brightness: number): GProps => ({ fillOpacity: 0.13 * perceived(brightness) });

/** A halo of light. Rings stand in for a gradient, which would need an id unique to the page. */
export function Glow({
  x,
  y,
  radius,
  colour = LIGHT_COLOUR.red,
  brightness,
}: Omit<LightProps, "brightness"> & { radius: number; brightness: Changing<number> }) {
  if (brightness === 0) return null;
  return (
    <Live as={G} value={brightness} draw={haloOf} fill={colour}>
      <Rings x={x} y={y} radius={radius} />
    </Live>
  );
}

/** The tiny flat LED that boards and modules carry. */
export const StatusLight = memo(function StatusLight({
  x,
  y,
  colour = LIGHT_COLOUR.green,
  brightness,
}: LightProps) {
  const lens = { x: x - 3, y: y - 2, width: 6, height: 4, rx: 0.8 };
  return (
    <>
      <Rect x={x - 4.5} y={y - 1.6} width={9} height={3.2} fill={MATERIAL.metal} />
      <Rect {...lens} fill="#8d8f7f" />
      <Glow x={x} y={y} radius={11} colour={colour} brightness={brightness} />
      {brightness > 0 && <Rect {...lens} fill={colour} opacity={perceived(brightness)} />}
    </>
  );
});
