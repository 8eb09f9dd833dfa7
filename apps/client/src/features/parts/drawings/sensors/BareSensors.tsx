import type { SensorView } from "@uno/simulator/parts/sensors/sensed";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { SmallCase } from "@/features/parts/drawings/SmallCase";
import { Glow } from "@/features/parts/kit/Glow";
import { Label } from "@/features/parts/kit/Label";
import { Lead, Legs } from "@/features/parts/kit/Legs";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";
import { Plastic } from "@/features/parts/kit/Plastic";
import { dotsPath } from "@/features/parts/kit/paths";

export function Photoresistor({ shape, props, view }: DrawingProps<SensorView>): ReactNode {
  const light = view?.value ?? Number(props.light);
  return (
    <>
      <Glow
        x={20}
        y={17}
        radius={26}
        colour={LIGHT_COLOUR.yellow}
        brightness={(light / 100) ** 2}
      />
      <Legs pins={shape.pins} length={28} />
      <Path
        d="M11 4h18a16 16 0 0 1 0 26h-18a16 16 0 0 1 0-26z"
        fill="#e8d9b8"
        stroke="#a8552e"
        strokeWidth={1.4}
      />
      <Path
        d="M12 9h14a2 2 0 0 1 0 4h-12a2 2 0 0 0 0 4h12a2 2 0 0 1 0 4h-12a2 2 0 0 0 0 4h14"
        fill="none"
        stroke="#b4502a"
        strokeWidth={1.6}
      />
      <Path
        d={dotsPath(
          [
            { x: 8, y: 17 },
            { x: 32, y: 17 },
          ],
          1.5,
        )}
        fill={MATERIAL.metalDark}
      />
    </>
  );
}

export function Thermistor(_: DrawingProps): ReactNode {
  return (
    <>
      <Lead d="M10 50V38L17 22M30 50V38L23 22" />
      <Path
        d="M20 3a11 11 0 0 1 7 19.5l-1 5h-4l-2-3l-2 3h-4l-1-5A11 11 0 0 1 20 3z"
        fill={MATERIAL.plastic}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.8}
      />
      <Label x={20} y={14} size={7}>
        NTC
      </Label>
    </>
  );
}

export function Tmp36({ shape }: DrawingProps): ReactNode {
  return (
    <>
      <Legs pins={shape.pins} length={22} />
      <SmallCase />
      <Label x={20} y={20.5} size={8} colour={MATERIAL.metalLight}>
        TMP36
      </Label>
    </>
  );
}

const TRACKS_PATH = [-12, -8, -4, 0, 4, 8, 12]
  .map((rise) => {
    const half = Math.round(Math.sqrt(15 ** 2 - rise ** 2));
    return `M${20 - half} ${20 + rise}h${2 * half}`;
  })
  .join("");

export function Force({ props, view }: DrawingProps<SensorView>): ReactNode {
  const weight = view?.value ?? Number(props.weight);
  return (
    <>
      <Lead d="M10 110v-8l6-8M30 110v-8l-6-8" />
      <Plastic x={12} y={30} width={16} height={66} colour="#c9b98f" edge="#8f8158" />
      <Path d="M16 36v58M24 36v58" stroke={MATERIAL.ink} strokeWidth={2} />
      <Circle cx={20} cy={20} r={18.5} fill={MATERIAL.plastic} stroke="#c9b98f" strokeWidth={2} />
      <Path d={TRACKS_PATH} stroke={MATERIAL.metal} strokeWidth={1.4} />
      <Circle cx={20} cy={20} r={Math.sqrt(weight) / 3} fill={LIGHT_COLOUR.orange} opacity={0.7} />
    </>
  );
}
