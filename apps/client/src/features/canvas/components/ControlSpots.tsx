import { BOARD_UID } from "@uno/circuit/model";
import type { Rect } from "@uno/circuit/shape";
import { controlLabel, partName } from "@uno/content/components/catalogue";
import { type ReactNode, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { CANVAS_CURSOR, frameStyle } from "@/features/canvas/components/layers";
import { reveal } from "@/features/canvas/stores/cameraStore";
import { formatValue } from "@/features/controls/formatValue";
import {
  flip,
  hasRange,
  press,
  type RangeHandle,
  slideBy,
  slideByKey,
} from "@/features/controls/operate";
import {
  type Handle,
  letGo,
  readableValue,
  useControlValue,
} from "@/features/controls/stores/controlStore";
import { placedArea, type ScenePart } from "@/features/geometry/scene";
import { useIsOn } from "@/features/simulation/stores/simulationStore";
import { accessProps } from "@/lib/access/access";
import { useSignalProps } from "@/lib/live/useSignalProps";
import { useTheme } from "@/lib/theme/useTheme";
import { useLanguage } from "@/lib/useStrings";

interface Props<H extends Handle = Handle> {
  handle: H;
  /** On the canvas. */
  frame: Rect;
  /** How far inside the part's box the parent begins. */
  inset: number;
}

function useSpot({ handle: { part, control }, frame, inset }: Props): ViewProps {
  const language = useLanguage();
  const { accent } = useTheme();
  const isOn = useIsOn();
  const isDial = control.kind === "dial";
  // A dial speaks for itself, and the board's reset button is not part of the learner's circuit.
  const invites = isOn && !isDial && part.uid !== BOARD_UID;
  return {
    testID: isDial ? `dial:${part.uid}` : `control:${part.uid}.${control.id}`,
    "aria-label": `${controlLabel(part.defId, control.id, language)} (${partName(part.defId, language)})`,
    tabIndex: 0,
    style: [
      frameStyle({ ...frame, x: frame.x - part.x - inset, y: frame.y - part.y - inset }),
      CANVAS_CURSOR,
      {
        borderRadius: isDial ? frame.width : 6,
        borderWidth: invites ? 1 : 0,
        borderColor: accent[9],
      },
    ],
  };
}

function RangeSpot(props: Props<RangeHandle>): ReactNode {
  const { handle, frame } = props;
  const language = useLanguage();
  const spoken = useSignalProps(readableValue(handle), (value) => ({
    "aria-valuenow": value,
    "aria-valuetext": formatValue(handle.control, value, language),
  }));
  return (
    <View
      {...useSpot(props)}
      role="slider"
      aria-valuemin={handle.control.min}
      aria-valuemax={handle.control.max}
      {...spoken}
      {...accessProps({
        adjust: (direction) => slideBy(handle, direction),
        keyDown: (key, shift) => slideByKey(handle, key, shift),
        keyUp: () => letGo(handle),
        enter: () => reveal(frame),
      })}
    />
  );
}

function ButtonSpot(props: Props): ReactNode {
  const { handle, frame } = props;
  const release = useRef<() => void>(undefined);
  const isHeld = handle.control.kind === "press";
  const letUp = (): void => {
    release.current?.();
    release.current = undefined;
  };
  return (
    <View
      {...useSpot(props)}
      role="button"
      aria-pressed={useControlValue(handle) !== 0}
      {...accessProps({
        activate: () => (isHeld ? press(handle)() : flip(handle)),
        keyDown(key) {
          if (!isHeld || (key !== " " && key !== "Enter")) return false;
          release.current ??= press(handle);
          return true;
        },
        keyUp: letUp,
        leave: letUp,
        enter: () => reveal(frame),
      })}
    />
  );
}

/** One element on each control of a drawing: for keys and screen readers, and outlined while it works. */
export function ControlSpots({ item, inset }: { item: ScenePart; inset: number }): ReactNode {
  return item.definition.controls?.map((control) => {
    if (!control.area) return null;
    const handle = { part: item.part, control };
    const frame = placedArea(item, control.area);
    return hasRange(handle) ? (
      <RangeSpot key={control.id} handle={handle} frame={frame} inset={inset} />
    ) : (
      <ButtonSpot key={control.id} handle={handle} frame={frame} inset={inset} />
    );
  });
}
