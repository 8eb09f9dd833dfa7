import { ANALOG_MAX } from "@uno/circuit/uno";
import type { EncoderView } from "@uno/simulator/parts/controls/encoder";
import { type JoystickView, STICK_REST } from "@uno/simulator/parts/controls/joystick";
import { SLIDE_TRACK, type SlidePotView } from "@uno/simulator/parts/controls/slide-pot";
import type { ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Grip } from "@/features/parts/drawings/controls/Grip";
import { GREEN, STEEL } from "@/features/parts/drawings/finishes";
import { Label } from "@/features/parts/kit/Label";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { pointRow } from "@/features/parts/kit/paths";

const SCALE = pointRow({ x: SLIDE_TRACK.x, y: 47 }, 11, SLIDE_TRACK.width / 10)
  .map(({ x, y }) => `M${x} ${y}v-4`)
  .join("");

export function SlidePot({ shape, props, view }: DrawingProps<SlidePotView>): ReactNode {
  const x =
    SLIDE_TRACK.x + (SLIDE_TRACK.width * (view?.value ?? Number(props.position ?? 0))) / ANALOG_MAX;
  return (
    <>
      <ModuleBoard width={200} height={70} colour="red" holes="none" />
      <Plastic x={6} y={10} width={188} height={30} {...STEEL} />
      <Rect x={14} y={22} width={172} height={6} rx={3} fill={MATERIAL.hole} />
      <Path d={SCALE} stroke={MATERIAL.silk} />
      <Label x={190} y={59} size={8} anchor="end">
        10 kΩ
      </Label>
      <PinHeader pins={shape.pins} />
      <Plastic x={x - 10} y={5} width={20} height={40} radius={4} />
      <Path d={`M${x} 9v32`} stroke={MATERIAL.silk} strokeWidth={2} strokeLinecap="round" />
    </>
  );
}

const DEGREES_PER_CLICK = 18;
const TURN_ARROWS = "M25 27q-12 12-2 26m-8-2l8 2l1-8M95 27q12 12 2 26m8-2l-8 2l-1-8";

export function Encoder({ shape, view }: DrawingProps<EncoderView>): ReactNode {
  return (
    <>
      <ModuleBoard width={120} height={100} colour="black" />
      <Path
        d={TURN_ARROWS}
        fill="none"
        stroke={MATERIAL.silk}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Plastic x={36} y={16} width={48} height={48} radius={3} {...STEEL} />
      <Grip
        x={60}
        y={40}
        radius={view?.pressed ? 18 : 21}
        degrees={(view?.clicks ?? 0) * DEGREES_PER_CLICK}
      />
      <PinHeader pins={shape.pins} />
    </>
  );
}

const STICK_TRAVEL = 16;

const stickAt = (value = STICK_REST): number =>
  50 + (STICK_TRAVEL * (value - STICK_REST)) / STICK_REST;

export function Joystick({ shape, view }: DrawingProps<JoystickView>): ReactNode {
  const stick = { cx: stickAt(view?.x), cy: stickAt(view?.y) };
  return (
    <>
      <ModuleBoard width={120} height={120} colour="black" />
      <Plastic x={80} y={30} width={18} height={40} {...GREEN} />
      <Plastic x={30} y={4} width={40} height={18} {...GREEN} />
      <Plastic x={16} y={16} width={68} height={68} radius={5} {...STEEL} />
      <Circle
        cx={50}
        cy={50}
        r={35}
        fill={MATERIAL.hole}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.7}
      />
      <Circle {...stick} r={25} fill={MATERIAL.plasticLight} stroke={MATERIAL.metalDark} />
      <Circle {...stick} r={18} fill={MATERIAL.plastic} />
      <Plastic x={90} y={90} width={22} height={22} {...STEEL} />
      <Circle
        cx={101}
        cy={101}
        r={view?.pressed ? 6 : 7.5}
        fill={view?.pressed ? "#b9860f" : "#f0bd35"}
      />
      <PinHeader pins={shape.pins} />
    </>
  );
}
