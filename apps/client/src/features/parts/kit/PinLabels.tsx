import type { PinDef } from "@uno/circuit/shape";
import type { ReactNode } from "react";
import { G } from "react-native-svg";
import { Label } from "@/features/parts/kit/Label";
import { behindPin } from "@/features/parts/kit/paths";

const SIGN = /^[+−-]$/;

interface PinLabelsProps {
  pins: PinDef[];
  /** From the pin to the near end of its label. Negative puts the label outside the part. */
  inset: number;
  size?: number;
  colour?: string;
}

// Turned upright, a minus would read as a bar.
const standsUpright = ({ label, exit = "down" }: PinDef): boolean =>
  !SIGN.test(label) && (exit === "up" || exit === "down");

/** Each pin's printed name, in line with the pin. */
export function PinLabels({ pins, inset, size = 6, colour }: PinLabelsProps): ReactNode {
  function labelOf(pin: PinDef): ReactNode {
    const { id, label, exit = "down" } = pin;
    if (SIGN.test(label)) {
      const middle = behindPin(pin, inset + Math.sign(inset) * size * 0.4);
      return (
        <Label key={id} {...middle} size={size * 1.3} colour={colour}>
          {label}
        </Label>
      );
    }
    const { x, y } = behindPin(pin, inset);
    const place = standsUpright(pin) ? { x: -y, y: x } : { x, y };
    const startsAtPin = (exit === "down" || exit === "left") === inset >= 0;
    return (
      <Label key={id} {...place} size={size} colour={colour} anchor={startsAtPin ? "start" : "end"}>
        {label}
      </Label>
    );
  }
  // One turn for all is cheaper to show than one for each.
  return (
    <>
      {pins.filter((pin) => !standsUpright(pin)).map(labelOf)}
      <G transform="rotate(-90)">{pins.filter(standsUpright).map(labelOf)}</G>
    </>
  );
}
