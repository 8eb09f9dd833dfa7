import type { Rect } from "@uno/circuit/shape";
import type { Control } from "@uno/simulator/parts/definition";
import { memo, type ReactNode } from "react";
import { Tag } from "@/features/canvas/components/Tag";
import { useShownCircuit } from "@/features/canvas/stores/canvasStore";
import type { Range } from "@/features/controls/dial";
import { useIsHeld } from "@/features/controls/dialDrag";
import { dialSignals } from "@/features/controls/dialSignals";
import { formatValue } from "@/features/controls/formatValue";
import { placedArea, type ScenePart, sceneOf } from "@/features/geometry/scene";
import { formatVolts } from "@/features/parts/dialFace";
import { useLanguage } from "@/lib/useStrings";

interface Props {
  item: ScenePart;
  control: Control & Range;
  area: Rect;
}

const Readout = memo(function Readout({ item, control, area }: Props): ReactNode {
  const language = useLanguage();
  const { x, y, width } = placedArea(item, area);
  // A tag that changed its width would jitter under the eye.
  const room = formatValue(control, control.max, language).length;
  const reading = dialSignals({ part: item.part, control }).text((value, volts) => {
    const shown = formatValue(control, value, language).padStart(room, "\u00a0");
    return volts === null ? shown : `${shown} = ${formatVolts(volts, language)}`;
  });
  return (
    <Tag at={{ x: x + width / 2, y }} lift={16} isShown={useIsHeld(item.part.uid)}>
      {reading}
    </Tag>
  );
});

/**
 * The hand that turns a dial hides what is printed on it, so the value floats above. Each tag waits
 * unseen, since mounting it would cost a grab several frames.
 */
export function DialReadouts(): ReactNode {
  return sceneOf(useShownCircuit()).flatMap((item) =>
    item.definition.controls?.map(
      (control) =>
        control.kind === "dial" &&
        control.area && (
          <Readout key={item.part.uid} item={item} control={control} area={control.area} />
        ),
    ),
  );
}
