import type { PartShape, Side } from "@uno/circuit/shape";
import type { ComponentEntry } from "@uno/content/components/entry";
import { Path } from "react-native-svg";
import { PartDrawing } from "@/features/parts/components/PartDrawing";
import { Picture, type PictureSize } from "@/features/parts/components/Picture";
import { LETTER_WIDTH } from "@/features/parts/kit/Label";
import { PinLabels } from "@/features/parts/kit/PinLabels";
import { behindPin, dotsPath } from "@/features/parts/kit/paths";
import { useTheme } from "@/lib/theme/useTheme";
import { useLanguage } from "@/lib/useStrings";

const TEXT_SIZE = 8;
/** From a pin to its name. The board's pins lie 10 units inside its edge. */
const LEADER = 15;
const MAX_SCALE = 3;

/** A part with a line from each pin to its name. */
export function PinPicture({
  entry,
  shape,
  ...size
}: PictureSize & { entry: ComponentEntry; shape: PartShape }) {
  const { gray, accent } = useTheme();
  const language = useLanguage();
  const pins = shape.pins.map((pin) => ({
    ...pin,
    label: entry.pinNames?.[pin.id]?.[language] ?? pin.label,
  }));
  const reach = (side: Side) =>
    Math.max(
      0,
      ...pins
        .filter(({ exit }) => exit === side)
        .map(({ label }) => LEADER + label.length * TEXT_SIZE * LETTER_WIDTH),
    );
  const bounds = {
    x: -reach("left"),
    y: -reach("up"),
    width: reach("left") + shape.width + reach("right"),
    height: reach("up") + shape.height + reach("down"),
  };
  const leaders = pins.map((pin) => {
    const end = behindPin(pin, 2 - LEADER);
    return `M${pin.x} ${pin.y}L${end.x} ${end.y}`;
  });
  return (
    <Picture {...size} bounds={bounds} margin={8} maxScale={MAX_SCALE}>
      <PartDrawing defId={entry.id} />
      <Path
        d={leaders.join("") + dotsPath(pins, 1.8)}
        stroke={accent[9]}
        strokeWidth={1}
        fill={accent[9]}
      />
      <PinLabels pins={pins} inset={-LEADER} size={TEXT_SIZE} colour={gray[12]} />
    </Picture>
  );
}
