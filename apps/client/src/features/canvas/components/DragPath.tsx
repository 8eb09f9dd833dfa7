import type { ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";
import { type DragStep, useDragStep } from "@/features/canvas/stores/dragStepStore";
import { Live } from "@/lib/live/Live";
import { signalOf } from "@/lib/live/signal";

interface Props extends PathProps {
  outline(step: DragStep): string;
}

/** A path that changes with each step of a drag. */
export function DragPath({ outline, ...paint }: Props): ReactNode {
  return <Live as={Path} value={signalOf(useDragStep, outline)} draw={(d) => ({ d })} {...paint} />;
}
