import { type Band, resistorBands } from "@uno/content/resistance";
import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Legs } from "@/features/parts/kit/Legs";

const BAND_COLOUR: Record<Band, string> = {
  black: "#1c1c1c",
  brown: "#70401f",
  red: "#cf2e26",
  orange: "#ee7a14",
  yellow: "#f7dc1e",
  green: "#2a9142",
  blue: "#2a5fc4",
  violet: "#8546b8",
  grey: "#85888c",
  white: "#ffffff",
  gold: "#b08a22",
  silver: "#c4c8cc",
};

/** The outer bands lie on the thick ends. */
const BAND_PLACES = [
  { x: 17, height: 12 },
  { x: 24, height: 9.6 },
  { x: 30.5, height: 9.6 },
  { x: 40, height: 12 },
];

const BODY = "M13 10q0-6 4-6h4l2 1.2h14l2-1.2h4q4 0 4 6t-4 6h-4l-2-1.2H23L21 16h-4q-4 0-4-6z";

export function Resistor({ shape, props }: DrawingProps): ReactNode {
  const bands = resistorBands(Number(props.resistanceOhm));
  return (
    <>
      <Legs pins={shape.pins} length={14} />
      <Path d={BODY} fill="#e3c79a" stroke="#9c7f52" strokeWidth={0.7} />
      {BAND_PLACES.slice(0, bands.length).map(({ x, height }, index) => (
        <Rect
          key={x}
          x={x}
          y={10 - height / 2}
          width={3.6}
          height={height}
          fill={BAND_COLOUR[bands[index]]}
        />
      ))}
      <Path
        d="M17 7.3h26"
        stroke="#fff"
        strokeOpacity={0.3}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
    </>
  );
}
