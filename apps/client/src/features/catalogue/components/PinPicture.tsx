import type { PartShape } from "@uno/circuit/shape";
import type { ComponentEntry } from "@uno/content/components/entry";
import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import { type Callout, layOutPins, NAME_SIZE } from "@/features/catalogue/pinLayout";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import type { PictureSize } from "@/features/parts/components/Picture";
import { Label } from "@/features/parts/kit/Label";
import { PinLabels } from "@/features/parts/kit/PinLabels";
import { behindPin, dotsPath } from "@/features/parts/kit/paths";
import { useTheme } from "@/lib/theme/useTheme";
import { useLanguage } from "@/lib/useStrings";

const CURVE = 16;

/** It leaves the pin and meets the name head-on. */
function leaderOf({ pin, name }: Callout): string {
  const [from, to, end] = [behindPin(pin, -CURVE), behindPin(name, CURVE), behindPin(name, 4)];
  return `M${pin.x} ${pin.y}C${from.x} ${from.y} ${to.x} ${to.y} ${end.x} ${end.y}`;
}

/** A part with a line from each pin to its name. */
export function PinPicture({
  entry,
  shape,
  ...size
}: PictureSize & { entry: ComponentEntry; shape: PartShape }): ReactNode {
  const { gray, accent } = useTheme();
  const language = useLanguage();
  const pins = shape.pins.map((pin) => ({
    ...pin,
    label: entry.pinNames?.[pin.id]?.[language] ?? pin.label,
  }));
  const { origin, scale, callouts } = layOutPins({ ...shape, pins }, size);
  const print = { size: NAME_SIZE, colour: gray[12] };
  return (
    <Svg {...size} aria-hidden>
      <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
        <PartDrawing defId={entry.id} />
      </G>
      <Path d={callouts.map(leaderOf).join("")} stroke={accent[8]} strokeWidth={1.5} fill="none" />
      <Path
        d={dotsPath(
          callouts.map(({ pin }) => pin),
          3,
        )}
        fill={accent[9]}
      />
      {callouts.map(({ name, level }) =>
        level ? (
          <Label key={name.id} {...behindPin(name, -NAME_SIZE / 2)} {...print}>
            {name.label}
          </Label>
        ) : (
          <PinLabels key={name.id} pins={[name]} inset={-1} {...print} />
        ),
      )}
    </Svg>
  );
}
