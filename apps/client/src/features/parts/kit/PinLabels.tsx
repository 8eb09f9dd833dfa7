import type { PinDef } from "@uno/circuit/shape";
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

/** Each pin's printed name, in line with the pin. */
export function PinLabels({ pins, inset, size = 6, colour }: PinLabelsProps) {
  return pins.map((pin) => {
    const exit = pin.exit ?? "down";
    const startsAtPin = (exit === "down" || exit === "left") === inset >= 0;
    // Turned upright, a minus would read as a bar.
    if (SIGN.test(pin.label)) {
      return (
        <Label
          key={pin.id}
          {...behindPin(pin, inset + Math.sign(inset) * size * 0.4)}
          size={size * 1.3}
          colour={colour}
        >
          {pin.label}
        </Label>
      );
    }
    return (
      <Label
        key={pin.id}
        {...behindPin(pin, inset)}
        size={size}
        colour={colour}
        anchor={startsAtPin ? "start" : "end"}
        upright={exit === "up" || exit === "down"}
      >
        {pin.label}
      </Label>
    );
  });
}
