import type { ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { SmallCase } from "@/features/parts/drawings/SmallCase";
import { Label } from "@/features/parts/kit/Label";
import { Lead, Legs } from "@/features/parts/kit/Legs";
import { MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";

export function Diode({ shape }: DrawingProps): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} length={17} />
      <Plastic x={15} y={4} width={30} height={12} radius={2.5} />
      <Rect x={38} y={4.3} width={4} height={11.4} fill={MATERIAL.metalLight} />
      <Label x={26.5} y={10} size={5} colour={MATERIAL.metal}>
        1N4007
      </Label>
    </>
  );
}

/** The letter of each leg, on the body above it. */
function LegLetters({ shape, y }: Pick<DrawingProps, "shape"> & { y: number }): ReactNode {
  return shape.pins.map((pin) => (
    <Label key={pin.id} x={pin.x} y={y} size={7}>
      {pin.label}
    </Label>
  ));
}

export function Transistor({ shape }: DrawingProps): ReactNode {
  return (
    <>
      <Lead d="M10 50V40l3-4v-6M20 50V30M30 50V40l-3-4v-6" />
      <SmallCase />
      <Label x={20} y={16} size={6} colour={MATERIAL.metal}>
        PN2222
      </Label>
      <LegLetters shape={shape} y={26} />
    </>
  );
}

export function Mosfet({ shape }: DrawingProps): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} length={30} width={2.2} />
      <Lead d="M10 60v10M20 60v10M30 60v10" width={4} />
      <Path
        d="M2 28V6l4-4h28l4 4v22zM14 13a6 6 0 1 0 12 0a6 6 0 1 0-12 0z"
        fillRule="evenodd"
        fill={MATERIAL.metal}
        stroke={MATERIAL.metalDark}
        strokeWidth={0.7}
      />
      <Plastic x={2} y={26} width={36} height={35} radius={1} />
      <Label x={20} y={38} size={7} colour={MATERIAL.metal}>
        IRLZ44N
      </Label>
      <LegLetters shape={shape} y={54} />
    </>
  );
}

export function Optocoupler({ shape }: DrawingProps): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} length={6} width={3} />
      <Plastic x={4} y={4} width={22} height={22} radius={1} />
      <Circle cx={9} cy={21.5} r={1.6} fill={MATERIAL.metalLight} />
      <Label x={15} y={13} size={6} colour={MATERIAL.metalLight}>
        PC817
      </Label>
    </>
  );
}
