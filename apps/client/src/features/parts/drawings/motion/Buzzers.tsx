import type { BuzzerView } from "@uno/simulator/parts/motion/buzzers";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import type { DrawingProps } from "@/features/parts/drawing";
import { Label } from "@/features/parts/kit/Label";
import { Legs } from "@/features/parts/kit/Legs";
import { LIGHT_COLOUR, MATERIAL } from "@/features/parts/kit/materials";

const WAVES_PATH =
  "M5 18a29 29 0 0 0 0 28M0 13a36 36 0 0 0 0 38M55 18a29 29 0 0 1 0 28M60 13a36 36 0 0 1 0 38";

function Buzzer({
  shape,
  view,
  sealed,
}: DrawingProps<BuzzerView> & { sealed: boolean }): ReactNode {
  const pitch = view?.pitch ?? 0;
  const ink = sealed ? MATERIAL.ink : MATERIAL.silk;
  return (
    <>
      <Legs pins={shape.pins} length={22} />
      <Circle
        cx={30}
        cy={32}
        r={24}
        fill={MATERIAL.plastic}
        stroke={MATERIAL.plasticEdge}
        strokeWidth={0.8}
      />
      <Circle cx={30} cy={32} r={19} fill={sealed ? MATERIAL.white : MATERIAL.plasticLight} />
      {!sealed && <Circle cx={30} cy={22} r={3.6} fill={MATERIAL.hole} />}
      {sealed && (
        <Label x={30} y={22} size={5.5} colour={ink}>
          BEEP
        </Label>
      )}
      <Label x={21} y={43} size={9} colour={ink}>
        +
      </Label>
      {pitch > 0 && (
        <>
          <Label x={30} y={33} size={8} colour={ink}>{`${pitch} Hz`}</Label>
          <Path
            d={WAVES_PATH}
            fill="none"
            stroke={LIGHT_COLOUR.orange}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </>
      )}
    </>
  );
}

/** Active buzzers are sold with a white sticker over the sound hole. */
export const ActiveBuzzer = (props: DrawingProps<BuzzerView>): ReactNode => (
  <Buzzer {...props} sealed />
);

export const PassiveBuzzer = (props: DrawingProps<BuzzerView>): ReactNode => (
  <Buzzer {...props} sealed={false} />
);
