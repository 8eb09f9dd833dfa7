import type { Language } from "@uno/content/language";
import type { ReactNode } from "react";
import { Tag } from "@/features/canvas/components/Tag";
import { dialSignals } from "@/features/controls/dialSignals";
import { formatValue } from "@/features/controls/formatValue";
import { type Turning, useTurning } from "@/features/controls/stores/turningStore";
import { formatVolts } from "@/features/parts/dialFace";
import { NO_SIGNAL, type Signal } from "@/lib/live/signal";
import { useLanguage } from "@/lib/useStrings";

const NO_READING: Signal<string> = { ...NO_SIGNAL, get: () => "" };

function readingOf({ handle }: Turning, language: Language): Signal<string> {
  // A tag that changed its width would jitter under the eye.
  const room = formatValue(handle.control, handle.control.max, language).length;
  return dialSignals(handle).text((value, volts) => {
    const shown = formatValue(handle.control, value, language).padStart(room, "\u00a0");
    return volts === null ? shown : `${shown} = ${formatVolts(volts, language)}`;
  });
}

function Readout({ dial }: { dial?: Turning }): ReactNode {
  const language = useLanguage();
  return (
    <Tag at={dial && { x: dial.area.x + dial.area.width / 2, y: dial.area.y }} lift={16}>
      {dial ? readingOf(dial, language) : NO_READING}
    </Tag>
  );
}

/**
 * The hand that turns a dial hides what is printed on it, so the value floats above. The first tag
 * waits unseen, since mounting it would cost a grab several frames.
 */
export function DialReadouts(): ReactNode {
  const [first, ...others] = useTurning((state) => state.dials);
  return (
    <>
      <Readout dial={first} />
      {others.map((dial) => (
        <Readout key={dial.handle.part.uid} dial={dial} />
      ))}
    </>
  );
}
