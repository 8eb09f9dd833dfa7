import type { ReactNode } from "react";
import { Tag } from "@/features/canvas/components/Tag";
import { formatValue, formatVolts } from "@/features/controls/formatValue";
import { currentValue, useControls } from "@/features/controls/stores/controlStore";
import { type Turning, useTurning } from "@/features/controls/stores/turningStore";
import { useReadableSnapshot } from "@/features/simulation/stores/simulationStore";
import { useLanguage } from "@/lib/useStrings";

function Reading({ handle }: Pick<Turning, "handle">): string {
  const language = useLanguage();
  const view = useReadableSnapshot(({ parts }) => parts[handle.part.uid]);
  // While the board is on, its view sets the pace, so that value and voltage change together.
  useControls((state) => (view ? undefined : state.values));
  const value = formatValue(handle.control, currentValue(handle), language);
  const volts = view && "volts" in view && typeof view.volts === "number" ? view.volts : null;
  return volts === null ? value : `${value} = ${formatVolts(volts, language)}`;
}

/** The hand that turns a dial hides what is printed on it, so the value floats above. */
export function DialReadouts(): ReactNode {
  const dials = useTurning((state) => state.dials);
  return dials.map(({ handle, area }) => (
    <Tag key={handle.part.uid} at={{ x: area.x + area.width / 2, y: area.y }} lift={16}>
      <Reading handle={handle} />
    </Tag>
  ));
}
