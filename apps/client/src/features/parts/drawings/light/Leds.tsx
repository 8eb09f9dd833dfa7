import type { LedView } from "@uno/simulator/parts/light/led";
import type { LightsView } from "@uno/simulator/parts/light/led-groups";
import { memo } from "react";
import { Circle, G, type GProps, Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { mixLight, UNLIT } from "@/features/parts/drawings/light/colours";
import { Glow, perceived } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { Lead } from "@/features/parts/kit/Legs";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { Live } from "@/lib/live/Live";
import type { Changing } from "@/lib/live/signal";

/** The rim is cut flat on the cathode's side. */
const DOME = "M9 26V13a11 11 0 0 1 22 0v17H6.5v-4z";
const RAYS = "M3 4l-5-4M37 4l5-4M20-3v-6M1 16h-6M39 16h6M10-1l-3-5M30-1l3-5";

interface DomeProps {
  unlit: string;
  colour: string;
  brightness: Changing<number>;
}

// React passes over an element that it has seen before, so a fading LED redraws only its light.
const SHINE = (
  <>
    <Path d={DOME} />
    <Circle cx={20} cy={15} r={7.5} fill="#ffffff59" />
    <Circle cx={20} cy={15} r={4} fill="#ffffffbf" />
    {/* Rays say "on" where the colour cannot, as with white light on a white canvas. */}
    <Path d={RAYS} fill="none" stroke="#e2a412" strokeWidth={1.6} strokeLinecap="round" />
  </>
);
const GLOSS = (
  <>
    <Path d="M9 26h22" stroke="#000" strokeOpacity={0.25} strokeWidth={0.8} />
    <Path
      d="M12.5 20v-7a7.5 7.5 0 0 1 4-6.6"
      fill="none"
      stroke="#fff"
      strokeOpacity={0.5}
      strokeWidth={1.8}
      strokeLinecap="round"
    />
  </>
);

const Body = memo(function Body({ colour }: { colour: string }) {
  return (
    <>
      <Path d={DOME} fill={colour} stroke={MATERIAL.metalDark} strokeWidth={0.6} />
      <Path d="M14 26v-9h2l1 9zM26 26V15h-8l4 5v6z" fill="#000" fillOpacity={0.2} />
    </>
  );
});

// A changing `opacity` would make a browser sort the whole page into layers again.
const shineOf = (brightness: number): GProps => ({
  fillOpacity: perceived(brightness),
  strokeOpacity: perceived(brightness),
});

const Dome = memo(function Dome({ unlit, colour, brightness }: DomeProps) {
  return (
    <>
      <Glow x={20} y={15} radius={26} colour={colour} brightness={brightness} />
      <Body colour={unlit} />
      {brightness !== 0 && (
        <Live as={G} value={brightness} draw={shineOf} fill={colour}>
          {SHINE}
        </Live>
      )}
      {GLOSS}
    </>
  );
});

export function Led({ props, view, glide }: DrawingProps<LedView>) {
  const name = props.colour && props.colour in UNLIT ? props.colour : "red";
  return (
    <>
      {/* The long leg has a kink, so that both reach their holes. */}
      <Lead d="M16 30v4l-9 4v3l3 2v7M25 30v8l5 5v7" />
      <Label x={2.5} y={34} size={8} colour={MATERIAL.metalDark}>
        +
      </Label>
      <Dome
        unlit={UNLIT[name]}
        colour={LIGHT_COLOUR[name as keyof typeof LIGHT_COLOUR]}
        brightness={glide ?? view?.brightness ?? 0}
      />
    </>
  );
}

Led.glideOf = ({ brightness }: LedView): number => brightness;

export function RgbLed({ view }: DrawingProps<LightsView>) {
  const [red, green, blue] = view?.lights ?? [0, 0, 0];
  return (
    <>
      <Lead d="M17 30v7l-7 8v15M22.5 30v7l-4.5 4v4l2 3v12M27.5 30v8l2.5 7v15M33 30v7l7 8v15" />
      <G transform="translate(5 0)">
        <Dome unlit={UNLIT.white} {...mixLight([red, green, blue])} />
      </G>
      <Label x={4} y={47} size={7} colour={MATERIAL.metalDark}>
        R
      </Label>
      <Label x={46} y={47} size={7} colour={MATERIAL.metalDark}>
        B
      </Label>
    </>
  );
}
