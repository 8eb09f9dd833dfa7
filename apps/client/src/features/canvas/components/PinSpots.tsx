import { PITCH, type PinRef, pinRef, type Rotation } from "@uno/circuit/model";
import { type PinDef, placedPoint } from "@uno/circuit/shape";
import type { PartDefinition } from "@uno/simulator/parts/definition";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { revealPins, takePin } from "@/features/canvas/actions";
import { CANVAS_CURSOR, spotStyle } from "@/features/canvas/components/layers";
import { ARROWS } from "@/features/canvas/gestures/keys";
import { currentCircuit, useCanvas } from "@/features/canvas/stores/canvasStore";
import { pinToward } from "@/features/geometry/scene";
import { describeLevel } from "@/features/markers/describeLevel";
import { pinTitle } from "@/features/markers/pinTitle";
import { readablePin } from "@/features/simulation/stores/simulationStore";
import { accessProps, focusOn } from "@/lib/access/access";
import { NO_SIGNAL } from "@/lib/live/signal";
import { useSignalProps } from "@/lib/live/useSignalProps";
import { useLanguage } from "@/lib/useStrings";

interface Owner {
  uid: string;
  definition: PartDefinition;
  rotation: Rotation | undefined;
}

interface SpotProps extends Owner {
  pin: PinDef;
  /** Tab stops at one pin of each part, and the arrow keys go on from there. */
  isTabStop: boolean;
  onEnter(id: string): void;
}

function stepFrom(ref: PinRef, key: string): boolean {
  const arrow = ARROWS[key];
  const next = arrow && pinToward(currentCircuit(), ref, arrow);
  if (next) focusOn(`pin:${next.ref}`);
  return arrow !== undefined;
}

function pointAt(ref: PinRef): void {
  useCanvas.setState(({ pending }) => ({
    hovered: ref,
    selection: pending && { kind: "pin", ref: pending.from },
    pending: pending && { from: pending.from, toPin: ref === pending.from ? undefined : ref },
  }));
  revealPins([ref]);
}

const Spot = memo(function Spot(props: SpotProps): ReactNode {
  const { uid, definition, rotation, pin, isTabStop, onEnter } = props;
  const language = useLanguage();
  const ref = pinRef(uid, pin.id);
  const atCorner = { uid, defId: definition.id, x: 0, y: 0, rotation, props: {} };
  const name = pinTitle({ components: [atCorner], wires: [] }, ref, language);
  const hasLevel = !definition.shape.sockets;
  const spoken = useSignalProps(
    // A breadboard's hundreds of holes follow no level.
    hasLevel ? readablePin(ref) : NO_SIGNAL,
    (view) => ({ "aria-label": hasLevel ? `${name}: ${describeLevel(view, language)}` : name }),
  );
  const { x, y } = placedPoint(atCorner, definition.shape, pin);
  const frame = { x: x - PITCH / 2, y: y - PITCH / 2, width: PITCH, height: PITCH };
  return (
    <View
      testID={`pin:${ref}`}
      role="button"
      {...spoken}
      tabIndex={isTabStop ? 0 : -1}
      style={[spotStyle(frame), CANVAS_CURSOR]}
      {...accessProps({
        activate: () => takePin(ref),
        keyDown: (key) => stepFrom(ref, key),
        enter() {
          onEnter(pin.id);
          pointAt(ref);
        },
        leave: () => useCanvas.setState({ hovered: null }),
      })}
    />
  );
});

/** One unseen element on each pin, for the keyboard and for screen readers. */
export const PinSpots = memo(function PinSpots(owner: Owner): ReactNode {
  const { pins } = owner.definition.shape;
  const [tabStop, setTabStop] = useState(pins[0]?.id);
  return pins.map((pin) => (
    <Spot key={pin.id} {...owner} pin={pin} isTabStop={pin.id === tabStop} onEnter={setTabStop} />
  ));
});
