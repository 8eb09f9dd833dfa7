import type { ReactNode } from "react";
import { Circle, G } from "react-native-svg";
import { Label } from "@/features/parts/kit/Label";
import { useIsOn } from "@/features/simulation/stores/simulationStore";
import { useTheme } from "@/lib/theme/useTheme";

/** Just off the part's corner, clear of its pins. */
const MIDDLE = -6;

/** While the board is on, it ties a sensor to its controls under the circuit. An SVG fragment. */
export function PartNumber({ uid, number }: { uid: string; number: number }): ReactNode {
  const { gray } = useTheme();
  const isOn = useIsOn();
  return (
    isOn && (
      <G testID={`number:${uid}`}>
        <Circle cx={MIDDLE} cy={MIDDLE} r={11} fill={gray[12]} stroke={gray[1]} />
        <Label x={MIDDLE} y={MIDDLE} size={14} colour={gray[1]}>
          {`${number}`}
        </Label>
      </G>
    )
  );
}
