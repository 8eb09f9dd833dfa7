import type { PinDef } from "@uno/circuit/shape";
import { Path } from "react-native-svg";
import { Legs } from "@/features/parts/kit/Legs";
import { MATERIAL } from "@/features/parts/kit/materials";
import { PinLabels } from "@/features/parts/kit/PinLabels";
import { behindPin, boxesPath, dotsPath } from "@/features/parts/kit/paths";

interface PinHeaderProps {
  pins: PinDef[];
  labelSize?: number;
  labelColour?: string;
}

/**
 * A module's pins with their printed names. Draw it over a circuit board whose edge is 10 units
 * from the pins; a name of three letters ends 30 units from its pin.
 */
export function PinHeader({ pins, labelSize, labelColour }: PinHeaderProps) {
  const blocks = pins.map((pin) => behindPin(pin, 12));
  return (
    <>
      <Legs pins={pins} length={10} />
      <Path
        d={boxesPath(blocks, 9)}
        fill={MATERIAL.plastic}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.5}
      />
      <Path d={dotsPath(blocks, 1.6)} fill={MATERIAL.gold} />
      <PinLabels pins={pins} inset={18.5} size={labelSize} colour={labelColour} />
    </>
  );
}
