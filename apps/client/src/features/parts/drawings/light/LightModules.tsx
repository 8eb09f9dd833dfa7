import type { Point } from "@uno/circuit/model";
import { BAR_COLOURS, type LightsView } from "@uno/simulator/parts/light/led-groups";
import { RING_PIXELS, type RingView } from "@uno/simulator/parts/light/neopixel-ring";
import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { mixLight, type Rgb, UNLIT } from "@/features/parts/drawings/light/colours";
import { Glow, perceived } from "@/features/parts/kit/Glow";
import { Legs } from "@/features/parts/kit/Legs";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { BOARD_COLOUR, LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath, pointRing, pointRow } from "@/features/parts/kit/paths";

interface LampProps extends Point {
  radius: number;
  colour: string;
  brightness: number;
}

/** The light of a round LED seen from above. */
function Lamp({ x, y, radius, colour, brightness }: LampProps): ReactNode {
  if (brightness <= 0) return null;
  return (
    <>
      <Glow x={x} y={y} radius={radius * 2.3} colour={colour} brightness={brightness} />
      <G opacity={perceived(brightness)}>
        <Circle cx={x} cy={y} r={radius} fill={colour} />
        <Circle cx={x} cy={y} r={radius * 0.4} fill="#fff" opacity={0.55} />
      </G>
    </>
  );
}

const SIGNALS = ["red", "yellow", "green"] as const;

export function TrafficLight({ shape, view }: DrawingProps<LightsView>): ReactNode {
  return (
    <>
      <ModuleBoard width={50} height={140} colour="black" holes="none" />
      <Rect
        x={5}
        y={5}
        width={40}
        height={108}
        rx={12}
        fill="none"
        stroke={MATERIAL.silk}
        strokeWidth={1}
      />
      <PinHeader pins={shape.pins} />
      {pointRow({ x: 25, y: 25 }, 3, 0, 34).map((centre, index) => (
        <G key={centre.y}>
          <Circle
            cx={25}
            cy={centre.y}
            r={13.5}
            fill={UNLIT[SIGNALS[index]]}
            opacity={0.65}
            stroke={MATERIAL.metalDark}
          />
          <Lamp
            {...centre}
            radius={13}
            colour={LIGHT_COLOUR[SIGNALS[index]]}
            brightness={view?.lights[index] ?? 0}
          />
        </G>
      ))}
    </>
  );
}

export function LedBar({ shape, view }: DrawingProps<LightsView>): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} length={8} />
      <Plastic x={2} y={7} width={106} height={36} />
      {pointRow({ x: 6.5, y: 13 }, BAR_COLOURS.length, 10).map((corner, index) => {
        const bar = { ...corner, width: 7, height: 24, rx: 1 };
        const colour = LIGHT_COLOUR[BAR_COLOURS[index]];
        return (
          <Rect
            key={corner.x}
            {...bar}
            fill={colour}
            opacity={0.16 + 0.84 * perceived(view?.lights[index] ?? 0)}
          />
        );
      })}
    </>
  );
}

const RING_CENTRE = { x: 65, y: 65 };
const PIXELS = pointRing(RING_CENTRE, RING_PIXELS, 51);

const channelsOf = (pixel: number): Rgb => [
  (pixel >> 16) / 255,
  ((pixel >> 8) & 255) / 255,
  (pixel & 255) / 255,
];

export function NeopixelRing({ shape, view }: DrawingProps<RingView>): ReactNode {
  return (
    <>
      <ModuleBoard x={42} y={116} width={46} height={34} colour="black" holes="none" />
      <Path
        d={dotsPath([RING_CENTRE], 64) + dotsPath([RING_CENTRE], 38)}
        fillRule="evenodd"
        fill={BOARD_COLOUR.black}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.8}
      />
      <PinHeader pins={shape.pins} />
      {PIXELS.map(({ x, y }, index) => (
        <Rect
          key={`${x}-${y}`}
          x={x - 8}
          y={y - 8}
          width={16}
          height={16}
          rx={1.5}
          fill={MATERIAL.metal}
          transform={`rotate(${(360 * index) / RING_PIXELS} ${x} ${y})`}
        />
      ))}
      <Path d={dotsPath(PIXELS, 6.5)} fill="#77797a" />
      {PIXELS.map((centre, index) => {
        const { colour, brightness } = mixLight(channelsOf(view?.pixels[index] ?? 0));
        // These LEDs dazzle, so that a fifth of their light already looks bright.
        return (
          <Lamp
            key={`${centre.x}-${centre.y}`}
            {...centre}
            radius={7.5}
            colour={colour}
            brightness={perceived(brightness)}
          />
        );
      })}
    </>
  );
}
