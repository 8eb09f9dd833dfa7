import type { ButtonView } from "@uno/simulator/parts/controls/button";
import {
  DIP_WAYS,
  type DipSwitchView,
  type SwitchView,
} from "@uno/simulator/parts/controls/switches";
import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { AT_REST, type DrawingProps } from "@/features/parts/drawing";
import { STEEL } from "@/features/parts/drawings/finishes";
import { StatusLight } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { Lead, Legs } from "@/features/parts/kit/Legs";
import { ModuleBoard } from "@/features/parts/kit/ModuleBoard";
import { BOARD_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { PinHeader } from "@/features/parts/kit/PinHeader";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath, pointRow } from "@/features/parts/kit/paths";

const RIVETS = [7.5, 22.5].flatMap((y) => pointRow({ x: 9.5, y }, 2, 21));

export function PushButton({ shape, view }: DrawingProps<ButtonView>): ReactNode {
  const down = view?.pressed ?? false;
  return (
    <>
      <Legs pins={shape.pins} length={5} width={2.8} />
      <Plastic x={5} y={3} width={30} height={24} radius={2.5} />
      <Plastic x={6.5} y={4.5} width={27} height={21} radius={1.5} {...STEEL} />
      <Path d={dotsPath(RIVETS, 1.5)} fill={MATERIAL.plastic} />
      <Circle cx={20} cy={15.6} r={9} fill={MATERIAL.plasticLight} />
      <Circle
        cx={20}
        cy={down ? 15.6 : 14.2}
        r={down ? 7.6 : 8.6}
        fill={down ? "#b9860f" : "#f0bd35"}
      />
      {!down && (
        <Path
          d="M14.5 13a6 6 0 0 1 5-4.6"
          fill="none"
          stroke="#fff"
          strokeOpacity={0.7}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

export function SlideSwitch({ shape, props, view }: DrawingProps<SwitchView>): ReactNode {
  const x = (view?.on ?? props.right === 1) ? 30 : 14;
  return (
    <>
      <Legs pins={shape.pins} length={14} />
      <Plastic x={x} y={2} width={16} height={16} />
      <Path d={`M${x + 4} 4v8m4-8v8m4-8v8`} stroke={MATERIAL.plasticEdge} />
      <Plastic x={9} y={32} width={42} height={7} radius={1} colour="#8a6440" edge="#5d4025" />
      <Plastic x={6} y={15} width={48} height={20} {...STEEL} />
      <Rect x={14} y={21} width={32} height={8} rx={2} fill={MATERIAL.plastic} />
      <Rect x={x + 1} y={22.5} width={14} height={5} rx={1.5} fill={MATERIAL.gold} />
    </>
  );
}

export function DipSwitch({ shape, props, view }: DrawingProps<DipSwitchView>): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} length={7} width={3} />
      <Plastic x={5} y={6} width={90} height={58} colour={BOARD_COLOUR.red} edge="#642624" />
      <Label x={14} y={12.5} size={7} anchor="start">
        ON
      </Label>
      {DIP_WAYS.map((way, index) => {
        const on = view?.on[index] ?? props[`switch${way}`] === 1;
        return (
          <G key={way}>
            <Rect x={way * 20 - 6} y={19} width={12} height={32} rx={1.5} fill="#471b1a" />
            <Rect
              x={way * 20 - 5}
              y={on ? 20 : 36}
              width={10}
              height={14}
              rx={1.5}
              fill={MATERIAL.white}
            />
            <Label x={way * 20} y={57.5} size={7}>{`${way}`}</Label>
          </G>
        );
      })}
    </>
  );
}

/** Drawn cut open, so that the ball shows. */
export function TiltSwitch({ props, view }: DrawingProps<SwitchView>): ReactNode {
  const tilted = view?.on ?? props.tilted === 1;
  return (
    <>
      <Lead
        d={
          tilted
            ? "M30 70V60L13 46V30q0-6 11-5M40 70V58L19 42v-6q0-4 5-3"
            : "M30 70V58l1-10M40 70V58l-1-10"
        }
      />
      <G transform={tilted ? "translate(-12 -21) rotate(100 35 50)" : AT_REST}>
        <Plastic
          x={24}
          y={10}
          width={22}
          height={40}
          radius={4}
          colour={BOARD_COLOUR.green}
          edge="#1d4c32"
        />
        <Rect x={28} y={14} width={14} height={33} rx={5} fill={MATERIAL.hole} />
        <Path d="M31 50v-6M39 50v-6" stroke={MATERIAL.gold} strokeWidth={2.4} />
        <Circle cx={35} cy={tilted ? 20.5 : 39.5} r={5.8} fill={MATERIAL.metalLight} />
      </G>
    </>
  );
}

export function ReedSwitch({ props, view }: DrawingProps<SwitchView>): ReactNode {
  const near = view?.on ?? props.magnet === 1;
  return (
    <>
      <Rect
        x={20}
        y={52}
        width={60}
        height={16}
        rx={8}
        fill="#9fd3bd"
        fillOpacity={0.5}
        stroke="#5f9b83"
        strokeWidth={0.9}
      />
      <Lead d={near ? "M0 60H28L56 59M100 60H72L44 61" : "M0 60H28L56 56M100 60H72L44 64"} />
      <G transform={`translate(26 ${near ? 31 : 4})`}>
        <Plastic x={0} y={0} width={48} height={17} colour={BOARD_COLOUR.green} />
        <Path d="M24 .4H2.4a2 2 0 0 0-2 2v12.2a2 2 0 0 0 2 2H24z" fill={BOARD_COLOUR.red} />
        <Label x={12} y={8.5} size={10}>
          N
        </Label>
        <Label x={36} y={8.5} size={10}>
          S
        </Label>
      </G>
      {!near && (
        <Path
          d="M50 28v16m-5-5l5 5l5-5"
          fill="none"
          stroke={MATERIAL.metalDark}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

export function TouchSensor({ shape, view }: DrawingProps<SwitchView>): ReactNode {
  const pad = { x: 40, y: 37 };
  return (
    <>
      <ModuleBoard width={80} height={100} />
      <Path
        d={[26, 19, 12, 5].map((radius) => dotsPath([pad], radius)).join("")}
        fill={view?.on ? MATERIAL.silk : "none"}
        fillOpacity={0.4}
        stroke={MATERIAL.silk}
        strokeWidth={2}
      />
      <Label x={40} y={71} size={6}>
        TTP223
      </Label>
      <StatusLight x={67} y={84} brightness={view?.on ? 1 : 0} />
      <PinHeader pins={shape.pins} />
    </>
  );
}
