import type { PinDef } from "@uno/circuit/shape";
import { memo } from "react";
import { Path } from "react-native-svg";
import { MATERIAL } from "@/features/parts/kit/materials";
import { behindPin } from "@/features/parts/kit/paths";

/** Bare wire along any path, outlined so that it shows on a breadboard too. */
export const Lead = memo(function Lead({ d, width = 1.8 }: { d: string; width?: number }) {
  const line = { d, fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <>
      <Path {...line} stroke={MATERIAL.metalDark} strokeWidth={width + 0.9} />
      <Path {...line} stroke={MATERIAL.metalLight} strokeWidth={width - 0.5} />
    </>
  );
});

interface LegsProps {
  pins: PinDef[];
  length?: number;
  width?: number;
}

/** A straight leg from each pin towards the body. Draw it first, so that the body covers its end. */
export const Legs = memo(function Legs({ pins, length = 12, width }: LegsProps) {
  const d = pins.map((pin) => {
    const end = behindPin(pin, length);
    return `M${pin.x} ${pin.y}L${end.x} ${end.y}`;
  });
  return <Lead d={d.join("")} width={width} />;
});
