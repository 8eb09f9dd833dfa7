import type { PlacedComponent } from "@uno/circuit/model";
import { placedBox } from "@uno/circuit/shape";
import { formatOhms } from "@uno/content/resistance";
import { definitionOf } from "@uno/simulator/parts/registry";
import { G, Rect } from "react-native-svg";
import { Label, LETTER_WIDTH } from "@/features/parts/kit/Label";
import { useTheme } from "@/lib/theme/useTheme";
import { useLanguage } from "@/lib/useStrings";

const SIZE = 7.5;

/** A resistor's value beside it, in canvas units, for those who cannot read its rings yet. */
export function ResistanceLabel({ part }: { part: PlacedComponent }) {
  const { gray } = useTheme();
  const language = useLanguage();
  const definition = definitionOf(part.defId);
  const ohms = part.props.resistanceOhm ?? definition?.defaultProps?.resistanceOhm;
  if (!definition || ohms === undefined) return null;
  const { x, y, width, height } = placedBox(part, definition.shape);
  const text = formatOhms(ohms, language);
  const length = text.length * SIZE * LETTER_WIDTH + 3;
  const place =
    height > width
      ? `translate(${x} ${y + height / 2}) rotate(-90)`
      : `translate(${x + width / 2} ${y})`;
  return (
    <G transform={place}>
      <Rect
        x={-length / 2}
        y={-4}
        width={length}
        height={7.6}
        rx={2}
        fill={gray[1]}
        opacity={0.85}
      />
      <Label x={0} y={0} size={SIZE} colour={gray[12]}>
        {text}
      </Label>
    </G>
  );
}
